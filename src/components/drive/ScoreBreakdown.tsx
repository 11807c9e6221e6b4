import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { computePointsPerHour } from '../../analysis/score';
import type { DriveSummary, PenaltyCategory } from '../../analysis/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { getScoreColor } from '../../theme/scoreBands';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Numeral } from '../common/Numeral';
import { ProgressBar } from '../common/ProgressBar';

/** Points and moving time are optional, because only the drive's owner has them. */
type BreakdownDrive = Pick<DriveSummary, 'brakeScore' | 'throttleScore' | 'cornerScore'> &
  Partial<
    Pick<
      DriveSummary,
      'brakePointsLost' | 'throttlePointsLost' | 'cornerPointsLost' | 'movingTimeS'
    >
  >;

interface CategoryScoreProps {
  category: PenaltyCategory;
  score: number | null;
  pointsLost?: number | null;
  movingTimeS?: number;
}

function CategoryScore({ category, score, pointsLost = null, movingTimeS }: CategoryScoreProps) {
  const { t } = useTranslation();
  const format = useFormatters();
  const isCompact = useIsNarrowScreen();
  const pointsPerHour =
    movingTimeS === undefined ? null : computePointsPerHour(pointsLost, movingTimeS);

  return (
    <View accessible style={styles.category}>
      <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
        {t(`common.category.${category}`)}
      </AppText>
      <View style={[styles.scoreLine, !isCompact && styles.inlineScoreLine]}>
        {score === null ? (
          <AppText variant="caption" style={styles.notMeasured}>
            {t('common.score.notMeasured')}
          </AppText>
        ) : (
          <Numeral value={score} size={28} />
        )}
        {pointsLost !== null && pointsLost > 0 && (
          <AppText variant="footnote">
            {t(pointsLost === 1 ? 'common.score.onePoint' : 'common.score.points', {
              points: format.points(pointsLost),
            })}
          </AppText>
        )}
      </View>
      <ProgressBar progress={(score ?? 0) / 100} color={getScoreColor(score ?? 0)} height={5} />
      {movingTimeS !== undefined && (
        <AppText variant="footnote" style={styles.rate}>
          {pointsPerHour !== null &&
            t('common.score.pointsPerHour', { rate: format.points(pointsPerHour) })}
        </AppText>
      )}
    </View>
  );
}

export function ScoreBreakdown({
  drive,
  style,
}: {
  drive: BreakdownDrive;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { movingTimeS } = drive;

  return (
    <Card style={[styles.card, style]}>
      <CategoryScore
        category="braking"
        score={drive.brakeScore}
        pointsLost={drive.brakePointsLost}
        movingTimeS={movingTimeS}
      />
      <CategoryScore
        category="throttle"
        score={drive.throttleScore}
        pointsLost={drive.throttlePointsLost}
        movingTimeS={movingTimeS}
      />
      <CategoryScore
        category="cornering"
        score={drive.cornerScore}
        pointsLost={drive.cornerPointsLost}
        movingTimeS={movingTimeS}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 10, paddingVertical: 14 },
  category: { flex: 1, gap: spacing.xs },
  scoreLine: {
    flexGrow: 1,
    minHeight: 34,
  },
  inlineScoreLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  notMeasured: { marginTop: 10, flexShrink: 1 },
  // An empty line keeps the bar of an unmeasured category level with the others.
  rate: { minHeight: 14, marginTop: spacing.xs },
});
