import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';
import { fontFamilies } from '../../theme/typography';

// The paths of assets/logo.svg.
const ROAD_PATH =
  'M17 83C36 75.5 55 68 55 59.5C55 52 27 53 27 40C27 28 54 21.5 79 18C60 24 42.5 30 42.5 37C42.5 45 82 41.5 82 61.5C82 70.5 76.5 77.5 69 83Z';
const CENTRE_LINE_PATH =
  'M39.3 88.92L41.08 87.8L42.85 86.69L44.62 85.59L46.36 84.5L48.08 83.41L49.78 82.33L51.44 81.25L53.07 80.18L54.65 79.1L56.19 78.03L54.22 75.12L52.68 76.1L51.09 77.09L49.45 78.08L47.77 79.08L46.06 80.08L44.31 81.1L42.53 82.12L40.73 83.16L38.92 84.2L37.09 85.25ZM61.77 73.74L62.94 72.71L64.04 71.68L65.07 70.64L66.02 69.59L66.89 68.53L67.67 67.46L68.35 66.38L68.94 65.28L69.42 64.16L69.78 63.03L67.4 62.31L67.05 63.19L66.6 64.06L66.06 64.94L65.41 65.83L64.68 66.72L63.86 67.62L62.95 68.52L61.96 69.43L60.89 70.33L59.75 71.24ZM69.67 57.67L69.26 56.83L68.75 56.06L68.14 55.34L67.46 54.67L66.7 54.05L65.87 53.48L64.99 52.93L64.04 52.42L63.05 51.94L62.01 51.48L61.3 53.06L62.27 53.53L63.18 54.03L64.02 54.53L64.79 55.05L65.49 55.59L66.09 56.14L66.61 56.7L67.04 57.27L67.38 57.85L67.63 58.44ZM57.28 49.76L56.53 49.52L55.78 49.29L55.02 49.06L54.25 48.83L53.48 48.6L52.71 48.38L51.94 48.16L51.17 47.93L50.41 47.71L49.65 47.49L49.27 48.69L50.03 48.94L50.79 49.19L51.55 49.44L52.31 49.69L53.07 49.94L53.82 50.19L54.57 50.44L55.32 50.7L56.05 50.96L56.78 51.22Z';

interface LogoProps {
  /** The height of the mark. */
  size?: number;
  hasWordmark?: boolean;
  tileColor?: string;
  roadColor?: string;
  wordmarkColor?: string;
}

export function Logo({
  size = 30,
  hasWordmark = true,
  tileColor,
  roadColor,
  wordmarkColor,
}: LogoProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tileFill = tileColor ?? colors.accent;
  const roadFill = roadColor ?? colors.onAccent;
  const fontSize = size * 0.82;

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('common.appName')}
      style={[styles.row, { gap: size * 0.3 }]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={26} fill={tileFill} />
        <Path
          d={ROAD_PATH}
          fill={roadFill}
          stroke={roadFill}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Path d={CENTRE_LINE_PATH} fill={tileFill} />
      </Svg>
      {hasWordmark && (
        <Text
          allowFontScaling={false}
          style={[
            styles.wordmark,
            { fontSize, letterSpacing: fontSize * -0.03, color: wordmarkColor ?? colors.text },
          ]}
        >
          {t('common.appName')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wordmark: { fontFamily: fontFamilies.black },
});
