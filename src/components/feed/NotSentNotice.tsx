import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durationsMs } from '../../theme/tokens';
import { InlineMessage } from '../common/InlineMessage';

/** The line under a failed like or comment. Its parent is the control that retries. */
export function NotSentNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Animated.View entering={FadeIn.duration(durationsMs.normal)}>
      <InlineMessage tone="error" text={t('feed.notSent')} />
    </Animated.View>
  );
}
