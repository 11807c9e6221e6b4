import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { StatusBanner } from './StatusBanner';

/** Renders nothing while the device is online. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;

  return (
    <StatusBanner
      icon="cloud-offline-outline"
      title={t('common.offline.title')}
      message={t('common.offline.message')}
      style={style}
    />
  );
}
