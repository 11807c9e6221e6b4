import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenRecordScreen } from '../../hooks/useOpenRecordScreen';
import { EmptyView } from '../common/EmptyView';
import { RouteArtwork } from '../route/RouteArtwork';

export function EmptyHistory(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRecordScreen = useOpenRecordScreen();

  return (
    <EmptyView
      artwork={<RouteArtwork />}
      title={t('drives.list.empty.title')}
      message={t('drives.list.empty.message')}
      action={{
        label: t('drives.list.empty.action'),
        icon: 'radio-button-on',
        onPress: openRecordScreen,
      }}
      secondaryAction={{
        label: t('drives.list.import'),
        onPress: () => navigation.navigate('Import'),
      }}
    />
  );
}
