import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UnsavedRecording } from '../../models/recording';
import { spacing } from '../../theme/tokens';
import { Screen } from '../common/Screen';
import { ElapsedTimer } from './ElapsedTimer';
import { RecordingBanner } from './RecordingBanner';
import { StopButton } from './StopButton';

interface ActiveRecordingViewProps {
  recording: UnsavedRecording;
  isStopping: boolean;
  onStop: () => void;
}

export function ActiveRecordingView(props: ActiveRecordingViewProps): ReactNode {
  return (
    <Screen>
      <View style={styles.bannerArea}>
        <RecordingBanner />
      </View>
      <View style={styles.half}>
        <ElapsedTimer recording={props.recording} />
      </View>
      <View style={styles.half}>
        <StopButton isStopping={props.isStopping} onPress={props.onStop} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Reserved, so that a banner appearing does not move anything in the driver's view.
  bannerArea: { minHeight: 80, paddingTop: spacing.md },
  half: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
