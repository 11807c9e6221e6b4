import { type ReactNode, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { decodeRoute } from '../../analysis/polyline';
import type { Coordinate } from '../../analysis/samples';
import { useDevice } from '../../hooks/useDevice';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import type { MapLine, MapMarker, MapViewport } from '../../platform/map';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { SCORE_REVEAL_DURATION_MS } from '../../theme/tokens';
import { AttributionInsetContext } from './AttributionInsetContext';
import { ContourBackdrop } from './ContourBackdrop';
import { createDotMarker } from './MapDot';
import { truncateRoute } from './truncateRoute';

const ROUTE_WIDTH = 3.5;
const CASING_WIDTH = 7.5;
const DEFAULT_PADDING = { top: 40, right: 40, bottom: 40, left: 40 };

interface RouteMapProps {
  polyline: string[];
  markers?: MapMarker[];
  /** Drawn over the route. */
  lines?: MapLine[];
  /** Fits these coordinates instead of the whole route. Memoise it: each new array moves the map. */
  focus?: Coordinate[];
  padding?: MapViewport['padding'];
  hasEnds?: boolean;
  /** Joins the parts of the route with dashed lines. Only the owner's map shows GPS gaps. */
  hasGapLines?: boolean;
  color?: ColorName;
  isInteractive?: boolean;
  /** Draws the route from its start on mounting. */
  isAnimated?: boolean;
  style?: StyleProp<ViewStyle>;
}

function createGapLines(route: Coordinate[][], color: string): MapLine[] {
  return route.slice(1).map((line, index) => ({
    id: `gap-${index}`,
    coordinates: [...route[index].slice(-1), ...line.slice(0, 1)],
    color,
    width: 2,
    isDashed: true,
  }));
}

export function RouteMap({
  polyline,
  markers = [],
  lines = [],
  focus,
  padding: { top, right, bottom, left } = DEFAULT_PADDING,
  hasEnds = true,
  hasGapLines = false,
  color = 'route',
  isInteractive = false,
  isAnimated = false,
  style = styles.fill,
}: RouteMapProps): ReactNode {
  const { t } = useTranslation();
  const { Map } = useDevice();
  const { colors, mapColors, scheme } = useTheme();
  const route = useMemo(() => decodeRoute(polyline), [polyline]);
  const drawnFraction = useEntranceProgress(isAnimated, SCORE_REVEAL_DURATION_MS);
  const attributionInset = useContext(AttributionInsetContext);

  const viewport = useMemo(
    () => ({ coordinates: focus ?? route.flat(), padding: { top, right, bottom, left } }),
    [focus, route, top, right, bottom, left],
  );

  const routeLines = useMemo(
    () => [
      ...route.map((coordinates, index) => ({
        id: `casing-${index}`,
        coordinates,
        color: mapColors.land,
        width: CASING_WIDTH,
      })),
      ...(hasGapLines ? createGapLines(route, colors.mutedText) : []),
      ...truncateRoute(route, drawnFraction).map((coordinates, index) => ({
        id: `route-${index}`,
        coordinates,
        color: colors[color],
        width: ROUTE_WIDTH,
      })),
    ],
    [route, drawnFraction, hasGapLines, color, colors, mapColors],
  );

  const start = route.at(0)?.at(0);
  const end = route.at(-1)?.at(-1);
  if (!start || !end) {
    return (
      <View style={style}>
        <ContourBackdrop hasLand />
      </View>
    );
  }

  const endMarkers = [
    createDotMarker({
      id: 'start',
      coordinate: start,
      color: 'text',
      isHollow: true,
      accessibilityLabel: t('common.routeStart'),
    }),
    createDotMarker({
      id: 'end',
      coordinate: end,
      color: 'text',
      accessibilityLabel: t('common.routeEnd'),
    }),
  ];

  return (
    <Map
      // A native marker is rasterised once, so a theme change needs new markers.
      key={scheme}
      lines={[...routeLines, ...lines]}
      markers={hasEnds ? [...endMarkers, ...markers] : markers}
      viewport={viewport}
      attributionInset={attributionInset}
      colorScheme={scheme}
      colors={mapColors}
      isInteractive={isInteractive}
      style={style}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
