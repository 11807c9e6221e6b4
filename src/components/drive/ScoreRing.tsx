import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getScoreBand } from '../../analysis/score';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { getScoreColor } from '../../theme/scoreBands';
import { useTheme } from '../../theme/ThemeProvider';
import { SCORE_REVEAL_DURATION_MS } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Numeral } from '../common/Numeral';

const MIN_LABELLED_SIZE = 100;

interface ScoreRingProps {
  score: number;
  size?: number;
  /** Fills the ring and counts up, once the route above it has drawn. */
  isAnimated?: boolean;
}

export function ScoreRing({ score, size = 44, isAnimated = false }: ScoreRingProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const shownScore =
    score * useEntranceProgress(isAnimated, SCORE_REVEAL_DURATION_MS, SCORE_REVEAL_DURATION_MS);
  const color = getScoreColor(score);
  const band = t(`common.scoreBand.${getScoreBand(score)}`);
  const hasLabels = size >= MIN_LABELLED_SIZE;
  const strokeWidth = size * 0.075;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const numeralSize = Math.round(size * (score >= 100 ? 0.32 : 0.37));

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('common.score.description', { score: Math.round(score), band })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.border} />
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[(circumference * shownScore) / 100, circumference]}
          />
        </Svg>
      </View>
      {hasLabels && (
        <AppText variant="label" allowFontScaling={false}>
          {t('common.score.label')}
        </AppText>
      )}
      <Numeral
        value={Math.round(shownScore)}
        size={numeralSize}
        allowFontScaling={false}
        style={hasLabels && styles.labelledNumeral}
      />
      {hasLabels && (
        <AppText variant="label" color={color} allowFontScaling={false}>
          {band}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  labelledNumeral: { marginVertical: -4 },
});
