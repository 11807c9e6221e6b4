import { memo, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { MapColors } from '../../../src/platform/map';
import { images } from '../../../src/theme/images';

const ROAD_PATHS = [
  'M118 -10c8 34-12 48 2 74s34 20 30 52-24 36-14 66 8 44 26 66 4 48 20 72 30 40 24 90',
  'M296 -10c-6 30-30 34-26 62s22 34 6 60-10 42 12 58 8 46 30 60 14 44 40 56 20 26 52 34',
  'M-10 96c30-6 40 18 68 12s40-26 64-42',
  'M-10 330c34 4 46-26 78-22s40 18 62 0 20-30 36-44',
  'M410 122c-30-8-44 14-70 10s-36-14-62-22',
  'M180 318c24-2 34-24 60-24s36 10 52-12 12-34 26-52',
];

/** Drawn scenery: contours and minor roads that have no relation to the coordinates shown. */
export const FakeTerrain = memo(function FakeTerrain({
  colors,
}: {
  colors: MapColors;
}): ReactElement {
  return (
    <>
      <Image
        source={images.contours}
        resizeMode="cover"
        tintColor={colors.contour}
        style={styles.layer}
      />
      <Svg viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice" style={styles.layer}>
        {ROAD_PATHS.map((path) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={colors.road}
            strokeWidth={1.4}
            vectorEffect="non-scaling-stroke"
          />
        ))}
      </Svg>
    </>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%' },
});
