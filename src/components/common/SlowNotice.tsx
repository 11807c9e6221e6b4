import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../theme/tokens';
import { Snackbar } from './Snackbar';

const DELAY_MS = 5000;

/** Mount it while a request is pending. It offers a retry once the request has taken `DELAY_MS`. */
export function SlowNotice({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    if (isVisible) return;
    const timer = setTimeout(() => setIsVisible(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, [isVisible]);

  function handleRetry() {
    setIsVisible(false);
    onRetry();
  }

  return (
    isVisible && (
      <Snackbar
        icon="time-outline"
        message={t('common.slowNotice')}
        action={{ label: t('common.tryAgain'), onPress: handleRetry }}
        bottom={bottomInset + spacing.md}
      />
    )
  );
}
