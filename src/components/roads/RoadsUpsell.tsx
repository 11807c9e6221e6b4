import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../common/EmptyView';
import { RouteArtwork } from '../route/RouteArtwork';

export function RoadsUpsell(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyView
      artwork={<RouteArtwork variant="road" />}
      title={t('roads.empty.title')}
      message={t('roads.empty.message')}
      action={{ label: t('common.seePro'), onPress: () => navigation.navigate('Paywall') }}
    />
  );
}
