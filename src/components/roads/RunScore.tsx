import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RoadRun } from '../../models/road';
import { AppText } from '../common/AppText';
import { ScoreRing } from '../drive/ScoreRing';

interface RunScoreProps {
  run: RoadRun;
  /** False where the parent shows "Braking only" itself. */
  hasCaption?: boolean;
}

export function RunScore({ run, hasCaption = true }: RunScoreProps): ReactNode {
  const { t } = useTranslation();

  if (run.flowScore === null) {
    return (
      <AppText variant="footnote" align="center" maxFontSizeMultiplier={1.1} style={styles.reason}>
        {t('roads.unscored')}
      </AppText>
    );
  }

  return (
    <View style={styles.score}>
      <ScoreRing score={run.flowScore} />
      {hasCaption && run.isBrakingOnly && (
        <AppText variant="tab" color="secondaryText" maxFontSizeMultiplier={1.3}>
          {t('common.score.brakingOnly')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reason: { width: 44 },
  score: { alignItems: 'center', gap: 2 },
});
