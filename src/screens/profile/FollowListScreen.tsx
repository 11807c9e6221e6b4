import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RelatedUser } from '../../api/socialTypes';
import { EmptyView } from '../../components/common/EmptyView';
import { NavigationBar } from '../../components/common/NavigationBar';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { FollowerMenu } from '../../components/profile/FollowerMenu';
import { RelatedUserRow } from '../../components/social/RelatedUserRow';
import { RemoteList } from '../../components/social/RemoteList';
import { useFollowList } from '../../hooks/social/useFollows';
import { useProfile } from '../../hooks/social/useUsers';
import { useAccountServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

const RELATIONS = ['followers', 'following'] as const;

export function FollowListScreen({ navigation, route }: ScreenProps<'FollowList'>): ReactNode {
  const { userId, relation } = route.params;
  const { t } = useTranslation();
  const isOwnList = userId === useAccountServices().accountId;
  const profile = useProfile(userId).data;
  const users = useFollowList(userId, relation);
  const [menuFollower, setMenuFollower] = useState<RelatedUser | null>(null);
  const canRemove = isOwnList && relation === 'followers';
  const findFriends = {
    label: t('feed.findFriends'),
    icon: 'search',
    onPress: () => navigation.navigate('Search'),
  } as const;

  return (
    <Screen isScrollable={false} header={<NavigationBar title={profile?.nickname} />}>
      <SegmentedControl
        accessibilityLabel={t('social.followList.relation')}
        options={RELATIONS.map((value) => ({ value, label: t(`profile.counts.${value}`) }))}
        value={relation}
        onChange={(value) => navigation.setParams({ relation: value })}
        style={styles.relations}
      />
      <RemoteList
        key={relation}
        list={users}
        keyExtractor={(user) => user.id}
        renderItem={({ item }) => (
          <RelatedUserRow
            user={item}
            onOptionsPress={canRemove ? () => setMenuFollower(item) : undefined}
          />
        )}
        errorTitle={t('social.followList.error')}
        unavailable={t('profile.unavailable', { returnObjects: true })}
        empty={
          <EmptyView
            icon="people-outline"
            title={t(`social.followList.empty.${relation}.title`)}
            message={t(`social.followList.empty.${relation}.message`)}
            action={isOwnList ? findFriends : undefined}
          />
        }
      />
      <FollowerMenu follower={menuFollower} onClose={() => setMenuFollower(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  relations: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
