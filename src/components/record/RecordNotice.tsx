import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRecordingState } from '../../hooks/record/useRecording';
import { spacing } from '../../theme/tokens';
import { StatusBanner } from '../common/StatusBanner';

/** Says why Start did not begin a new recording. */
export function RecordNotice({ onReview }: { onReview: () => void }): ReactNode {
  const { t } = useTranslation();
  const isStopped = useRecordingState(({ phase }) => phase === 'stopped');
  const failure = useRecordingState((state) => state.failure);

  if (isStopped) {
    return (
      <StatusBanner
        icon="time"
        title={t('record.unsaved.title')}
        message={t('record.unsaved.message')}
        action={{ label: t('record.unsaved.open'), onPress: onReview }}
        style={styles.banner}
      />
    );
  }
  return (
    failure?.phase === 'starting' && (
      <StatusBanner
        tone="error"
        title={t(`record.failure.start.${failure.reason}.title`)}
        message={t(`record.failure.start.${failure.reason}.message`)}
        style={styles.banner}
      />
    )
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md } });
