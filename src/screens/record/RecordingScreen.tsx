import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';

import { Screen } from '../../components/common/Screen';
import { ActiveRecordingView } from '../../components/record/ActiveRecordingView';
import { ProcessingView } from '../../components/record/ProcessingView';
import { StoppedRecordingView } from '../../components/record/StoppedRecordingView';
import { useRecordingService, useRecordingState } from '../../hooks/record/useRecording';
import { useDevice } from '../../hooks/useDevice';
import type { ScreenProps } from '../../navigation/routes';
import { ForcedTheme } from '../../theme/ThemeProvider';

/** Everything between Start and Drive Detail. It is always dark. */
export function RecordingScreen({ navigation }: ScreenProps<'Recording'>): ReactNode {
  const isFocused = useIsFocused();
  const phase = useRecordingState((state) => state.phase);
  const savedDriveId = useRecordingState((state) => state.savedDriveId);

  // Android's back button must not hide a recording that is still running.
  usePreventRemove(phase !== 'idle' && phase !== 'stopped', () => {});

  useEffect(() => {
    if (phase !== 'idle') return;
    if (savedDriveId) navigation.replace('DriveDetail', { driveId: savedDriveId, isNew: true });
    else navigation.goBack();
  }, [navigation, phase, savedDriveId]);

  return (
    <ForcedTheme scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <PhaseView />
    </ForcedTheme>
  );
}

function PhaseView(): ReactNode {
  const { haptics } = useDevice();
  const service = useRecordingService();
  const phase = useRecordingState((state) => state.phase);
  const recording = useRecordingState((state) => state.recording);

  if (!recording) return <Screen>{null}</Screen>;
  if (phase === 'processing') return <ProcessingView recording={recording} />;
  if (phase !== 'recording' && phase !== 'stopping') {
    return <StoppedRecordingView recording={recording} />;
  }
  return (
    <ActiveRecordingView
      recording={recording}
      isStopping={phase === 'stopping'}
      onStop={() => {
        haptics.playFeedback('medium');
        void service.stop();
      }}
    />
  );
}
