import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasUnreadActivity } from '../../hooks/social/useActivity';
import { IconButton } from '../common/IconButton';
import { TabHeader } from '../common/TabHeader';
import { HeaderActions } from '../social/HeaderActions';

export function FeedHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnreadActivity = useHasUnreadActivity();

  return (
    <TabHeader title={t('feed.title')}>
      <HeaderActions>
        <IconButton
          icon="search-outline"
          accessibilityLabel={t('feed.openSearch')}
          onPress={() => navigation.navigate('Search')}
        />
        <IconButton
          icon="podium-outline"
          accessibilityLabel={t('feed.openLeaderboard')}
          onPress={() => navigation.navigate('Leaderboard')}
        />
        <IconButton
          icon="notifications-outline"
          hasDot={hasUnreadActivity}
          accessibilityLabel={t(
            hasUnreadActivity ? 'feed.openUnreadActivity' : 'feed.openActivity',
          )}
          onPress={() => navigation.navigate('Activity')}
        />
      </HeaderActions>
    </TabHeader>
  );
}
