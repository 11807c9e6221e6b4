import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLayoutSize } from '../../../src/hooks/useLayoutSize';
import type { MapProps } from '../../../src/platform/map';
import { createSvgPath } from '../../../src/utils/routeProjection';
import { FakeMarker } from './FakeMarker';
import { FakeTerrain } from './FakeTerrain';
import { createMapProjection } from './mapProjection';

/** Draws lines and markers to scale over made-up terrain. It cannot be panned or zoomed. */
export function FakeMap({ lines, markers, viewport, colors, style }: MapProps): ReactElement {
  const [size, onLayout] = useLayoutSize();
  const projection = useMemo(() => createMapProjection(viewport, size), [viewport, size]);

  return (
    <View onLayout={onLayout} style={[styles.map, { backgroundColor: colors.land }, style]}>
      <FakeTerrain colors={colors} />
      <Svg width={size.width} height={size.height} style={styles.lines}>
        {lines.map((line) => (
          <Path
            key={line.id}
            d={createSvgPath(line.coordinates.map(projection.toPoint))}
            fill="none"
            stroke={line.color}
            strokeWidth={line.width}
            strokeDasharray={line.isDashed ? [1, line.width * 2] : undefined}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {markers.map((marker) => (
        <FakeMarker key={marker.id} {...marker} projection={projection} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  lines: { position: 'absolute' },
});
