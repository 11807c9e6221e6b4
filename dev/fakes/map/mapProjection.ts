import type { Coordinate } from '../../../src/analysis/samples';
import { getCoordinatesToFit, type MapViewport } from '../../../src/platform/map';
import { createProjection, type Point } from '../../../src/utils/routeProjection';

export interface MapProjection {
  toPoint(coordinate: Coordinate): Point;
  moveCoordinate(coordinate: Coordinate, offset: Point): Coordinate;
}

const PROBE_DEG = 0.001;

export function createMapProjection(
  viewport: MapViewport,
  size: { width: number; height: number },
): MapProjection {
  const { top, right, bottom, left } = viewport.padding;
  const project = createProjection(getCoordinatesToFit(viewport), {
    width: Math.max(1, size.width - left - right),
    height: Math.max(1, size.height - top - bottom),
    padding: 0,
  });

  return {
    toPoint(coordinate) {
      const { x, y } = project(coordinate);
      return { x: x + left, y: y + top };
    },
    moveCoordinate({ lat, lon }, offset) {
      // The projection is linear, so one nearby point gives both of its scales.
      const start = project({ lat, lon });
      const probe = project({ lat: lat + PROBE_DEG, lon: lon + PROBE_DEG });
      return {
        lat: lat + (offset.y * PROBE_DEG) / (probe.y - start.y),
        lon: lon + (offset.x * PROBE_DEG) / (probe.x - start.x),
      };
    },
  };
}
