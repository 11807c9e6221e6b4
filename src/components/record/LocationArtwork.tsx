import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { applyOpacity } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { MapBackdrop } from './MapBackdrop';

const DISC_SIZE = 88;
const SLASH = { x1: 26, y1: 26, x2: 60, y2: 60, strokeLinecap: 'round' } as const;
const LOST_ROUTE_PATH =
  'M-5 238C30 232 62 216 84 200S90 170 94 146S126 88 134 100S126 148 140 144S152 98 162 104' +
  'S150 138 186 146S226 112 236 128S226 176 242 172S262 134 268 150S250 200 282 202S322 194 334 178' +
  'S366 164 395 160';

/** A route that cannot be drawn, under a location pin. */
export function LocationArtwork({ isCrossedOut }: { isCrossedOut: boolean }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <MapBackdrop style={styles.backdrop}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 390 300" preserveAspectRatio="xMidYMax slice">
          <Path
            d={LOST_ROUTE_PATH}
            fill="none"
            stroke={colors.controlStroke}
            strokeWidth={3}
            strokeDasharray="0.1 7"
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.disc}>
        <Icon name="location" size={42} color="accentText" />
        {isCrossedOut && (
          <Svg width={DISC_SIZE} height={DISC_SIZE} style={StyleSheet.absoluteFill}>
            <Line {...SLASH} stroke={colors.selectedSurface} strokeWidth={9} />
            <Line {...SLASH} stroke={colors.accentText} strokeWidth={3.5} />
          </Svg>
        )}
      </View>
    </MapBackdrop>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: spacing.lg },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: applyOpacity(colors.accent, 0.35),
    backgroundColor: colors.selectedSurface,
  },
}));
