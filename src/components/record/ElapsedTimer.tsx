import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useElapsedTimeS } from '../../hooks/record/useRecording';
import { useFormatters } from '../../hooks/useFormatters';
import type { UnsavedRecording } from '../../models/recording';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Numeral } from '../common/Numeral';
import { StatusDot } from './StatusDot';

const SECONDS_PER_HOUR = 3600;

/** Reads the clock itself, so that nothing else on the screen renders each second. */
export function ElapsedTimer({ recording }: { recording: UnsavedRecording }): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const elapsedTimeS = useElapsedTimeS(recording);
  const isStopped = recording.stoppedAtMs !== null;

  return (
    <View
      accessible
      role="timer"
      accessibilityLabel={t('record.active.elapsed', { duration: format.duration(elapsedTimeS) })}
      style={styles.timer}
    >
      <View style={styles.status}>
        <StatusDot color={isStopped ? 'mutedText' : 'accent'} size={10} />
        <AppText variant="label" color="secondaryText" style={styles.statusText}>
          {t(isStopped ? 'record.active.stoppedStatus' : 'record.active.status')}
        </AppText>
      </View>
      <Numeral
        value={format.timer(elapsedTimeS)}
        size={elapsedTimeS < SECONDS_PER_HOUR ? 96 : 72}
        allowFontScaling={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { alignItems: 'center', gap: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusText: { fontSize: 13, lineHeight: 18, letterSpacing: 2 },
});
