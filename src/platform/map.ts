import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinate } from '../analysis/samples';

export interface MapLine {
  id: string;
  coordinates: Coordinate[];
  color: string;
  width: number;
  isDashed?: boolean;
}

export interface MapMarker {
  /** Change the id when `content` changes: a native marker is rasterised once. */
  id: string;
  coordinate: Coordinate;
  /** The point of `content` that lies on `coordinate`, as fractions of its size. */
  anchor: { x: number; y: number };
  content: ReactNode;
  accessibilityLabel: string;
  zIndex?: number;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDrag?: (coordinate: Coordinate) => void;
}

export interface MapViewport {
  coordinates: Coordinate[];
  padding: { top: number; right: number; bottom: number; left: number };
}

export interface MapColors {
  land: string;
  contour: string;
  road: string;
  water: string;
}

export interface MapProps {
  lines: MapLine[];
  markers: MapMarker[];
  /** The map animates to fit each new viewport object, so memoise it. */
  viewport: MapViewport;
  /** Raises the provider's logo and legal link from the bottom edge, in points. */
  attributionInset?: number;
  colorScheme: 'light' | 'dark';
  colors: MapColors;
  isInteractive: boolean;
  style?: StyleProp<ViewStyle>;
}

export type MapComponent = ComponentType<MapProps>;

/** About 110 m of latitude. */
const MIN_VIEWPORT_RADIUS_DEG = 0.001;

/** Adds points north and south of the viewport's middle, so that a map never zooms in fully. */
export function getCoordinatesToFit({ coordinates }: MapViewport): Coordinate[] {
  if (coordinates.length === 0) return [];
  const { lat, lon } = coordinates[Math.floor(coordinates.length / 2)];
  const marginPoints = [-1, 1].map((sign) => ({ lat: lat + sign * MIN_VIEWPORT_RADIUS_DEG, lon }));
  return [...coordinates, ...marginPoints];
}
