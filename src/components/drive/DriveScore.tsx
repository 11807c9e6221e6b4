import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isBrakingOnly } from '../../analysis/score';
import type { DriveSummary } from '../../analysis/types';
import { AppText } from '../common/AppText';
import { ScoreRing } from './ScoreRing';

export type ScoredDrive = Pick<DriveSummary, 'flowScore' | 'unscoredReason' | 'motionCoverage'>;

interface DriveScoreProps {
  drive: ScoredDrive;
  size?: number;
  isAnimated?: boolean;
}

/** A drive's ring, labelled when only braking was measured, or the reason that it has no score. */
export function DriveScore({ drive, size, isAnimated }: DriveScoreProps): ReactNode {
  const { t } = useTranslation();

  if (drive.flowScore === null) {
    return (
      <AppText variant="footnote" align="right" maxFontSizeMultiplier={1.3} style={styles.reason}>
        {t(`common.unscored.${drive.unscoredReason ?? 'tooShort'}`)}
      </AppText>
    );
  }

  return (
    <View style={styles.score}>
      <ScoreRing score={drive.flowScore} size={size} isAnimated={isAnimated} />
      {isBrakingOnly(drive) && (
        <AppText variant="tab" color="secondaryText" maxFontSizeMultiplier={1.3}>
          {t('common.score.brakingOnly')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reason: { maxWidth: 62 },
  score: { alignItems: 'center', gap: 2 },
});
