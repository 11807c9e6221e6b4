import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCountdown } from '../../hooks/useCountdown';
import { useDevice } from '../../hooks/useDevice';
import { useFormatters } from '../../hooks/useFormatters';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { TextLink } from '../common/TextLink';

const RESEND_DELAY_MS = 30_000;

/** Counts down from when it mounts, then offers to send another code. */
export function ResendCodeLink({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const { clock } = useDevice();
  const [deadlineMs] = useState(() => clock.getTimeMs() + RESEND_DELAY_MS);
  const remainingS = useCountdown(deadlineMs);

  return (
    <View style={styles.row}>
      {remainingS > 0 ? (
        <AppText variant="caption">
          {t('auth.code.resendCountdown', { time: format.timer(remainingS) })}
        </AppText>
      ) : (
        <TextLink label={t('auth.code.resend')} onPress={onPress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
});
