import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRecordingService, useRecordingState } from '../../hooks/record/useRecording';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import type { UnsavedRecording } from '../../models/recording';
import { spacing } from '../../theme/tokens';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Screen } from '../common/Screen';
import { ElapsedTimer } from './ElapsedTimer';
import { SaveSheet } from './SaveSheet';
import { UnsavedDriveView } from './UnsavedDriveView';

/** The sheet opens where Stop was, so a double tap could otherwise pick an audience. */
const DOUBLE_TAP_INTERVAL_MS = 300;

export function StoppedRecordingView({ recording }: { recording: UnsavedRecording }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const service = useRecordingService();
  const { requestAccess } = useLocationAccess();
  const { phase, failure, isRecovered } = useRecordingState((state) => state);
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(!isRecovered && !failure);
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);
  const [isDoubleTapPossible, setIsDoubleTapPossible] = useState(true);
  const { carId, audience } = recording;

  useEffect(() => {
    const timeout = setTimeout(() => setIsDoubleTapPossible(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);

  async function resumeRecording() {
    const problem = await requestAccess();
    if (problem) navigation.navigate('LocationAccess');
    else await service.resume();
    setIsSaveSheetOpen(false);
  }

  return (
    <>
      {isSaveSheetOpen ? (
        <Screen contentStyle={styles.timerBehindSheet}>
          <ElapsedTimer recording={recording} />
        </Screen>
      ) : (
        <UnsavedDriveView
          recording={recording}
          onClose={() => navigation.goBack()}
          onSave={() => setIsSaveSheetOpen(true)}
          onRetry={() => (audience ? service.save({ carId, audience }) : setIsSaveSheetOpen(true))}
          onResume={resumeRecording}
          onDiscard={() => setIsDiscardSheetOpen(true)}
        />
      )}
      <SaveSheet
        isOpen={isSaveSheetOpen && !isDoubleTapPossible}
        recording={recording}
        onClose={() => setIsSaveSheetOpen(false)}
        onSave={(choices) => service.save(choices)}
        onKeepRecording={resumeRecording}
        onDiscard={() => setIsDiscardSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isDiscardSheetOpen}
        onClose={() => setIsDiscardSheetOpen(false)}
        onConfirm={() => service.discard()}
        icon="trash-outline"
        title={t('record.discard.title')}
        message={t('record.discard.message')}
        confirmLabel={t('record.discard.confirm')}
        cancelLabel={t('record.discard.cancel')}
        isLoading={phase === 'discarding'}
        error={failure?.phase === 'discarding' ? t('record.discard.failed') : null}
      />
    </>
  );
}

const styles = StyleSheet.create({ timerBehindSheet: { paddingTop: spacing.xxl } });
