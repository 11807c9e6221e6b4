import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { EmptyView } from './EmptyView';

interface ErrorViewProps {
  onRetry: () => void;
  title?: string;
  message?: string;
  style?: StyleProp<ViewStyle>;
}

export function ErrorView({ onRetry, title, message, style }: ErrorViewProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <EmptyView
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={title ?? t('common.error.title')}
      message={message ?? t(isOnline ? 'common.error.message' : 'common.error.offlineMessage')}
      action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry }}
      style={style}
    />
  );
}
