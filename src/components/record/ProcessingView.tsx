import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRecordingPreview, useRecordingState } from '../../hooks/record/useRecording';
import type { UnsavedRecording } from '../../models/recording';
import { ProgressBar } from '../common/ProgressBar';
import { Screen } from '../common/Screen';
import { Explanation } from './Explanation';
import { RouteProgress } from './RouteProgress';

export function ProcessingView({ recording }: { recording: UnsavedRecording }): ReactNode {
  const { t } = useTranslation();
  const preview = useRecordingPreview(recording);
  const progress = useRecordingState((state) => state.progress);

  return (
    <Screen isEdgeToEdge>
      <RouteProgress polyline={preview?.polyline} progress={progress} />
      <Explanation title={t('record.processing.title')} message={t('record.processing.message')} />
      <ProgressBar
        progress={progress}
        accessibilityLabel={t('record.processing.title')}
        style={styles.progressBar}
      />
      <View style={styles.spacer} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progressBar: { alignSelf: 'center', width: 220 },
  spacer: { flexGrow: 0.5 },
});
