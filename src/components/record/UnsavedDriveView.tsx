import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRecordingPreview, useRecordingState } from '../../hooks/record/useRecording';
import { useFormatters } from '../../hooks/useFormatters';
import type { UnsavedRecording } from '../../models/recording';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { FloatingBar } from '../common/FloatingBar';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { StatusBanner } from '../common/StatusBanner';
import { Explanation } from './Explanation';
import { RouteProgress } from './RouteProgress';
import { useRecordingSummaryText } from './useRecordingSummaryText';

interface UnsavedDriveViewProps {
  recording: UnsavedRecording;
  onClose: () => void;
  onSave: () => void;
  onRetry: () => void;
  onResume: () => void;
  onDiscard: () => void;
}

/** A stopped drive: after a dismissed save sheet, a kill, or failed processing. */
export function UnsavedDriveView({ recording, ...handlers }: UnsavedDriveViewProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const preview = useRecordingPreview(recording);
  const summaryText = useRecordingSummaryText(recording);
  const { phase, failure, isRecovered } = useRecordingState((state) => state);

  const saveFailure = failure?.phase === 'processing' ? failure.reason : null;
  const textKey = saveFailure
    ? (`record.failure.save.${saveFailure}` as const)
    : (`record.${isRecovered ? 'recovered' : 'stopped'}` as const);

  const footer = (
    <>
      <PillButton
        label={t(saveFailure ? 'common.tryAgain' : 'record.save.review')}
        onPress={saveFailure ? handlers.onRetry : handlers.onSave}
      />
      <View style={styles.secondaryActions}>
        <PillButton
          label={t('record.save.resume')}
          variant="secondary"
          size="medium"
          isLoading={phase === 'resuming'}
          onPress={handlers.onResume}
          style={styles.secondaryAction}
        />
        <PillButton
          label={t('record.save.discard')}
          variant="secondary"
          size="medium"
          onPress={handlers.onDiscard}
          style={styles.secondaryAction}
        />
      </View>
    </>
  );

  return (
    <View style={styles.view}>
      <Screen isEdgeToEdge footer={footer}>
        <RouteProgress polyline={preview?.polyline} progress={1} />
        <AppText variant="caption" align="center">
          {`${format.day(recording.startedAtMs, recording.timeZone)} · ${summaryText}`}
        </AppText>
        <Explanation title={t(`${textKey}.title`)} message={t(`${textKey}.message`)} />
        {failure?.phase === 'resuming' && (
          <StatusBanner
            tone="error"
            title={t(`record.failure.start.${failure.reason}.title`)}
            message={t(`record.failure.start.${failure.reason}.message`)}
          />
        )}
      </Screen>
      <FloatingBar backIcon="close" onBack={handlers.onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  secondaryActions: { flexDirection: 'row', gap: spacing.sm },
  secondaryAction: { flex: 1 },
});
