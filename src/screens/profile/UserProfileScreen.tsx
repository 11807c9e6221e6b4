import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/common/IconButton';
import { NavigationBar } from '../../components/common/NavigationBar';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { PrivateProfile } from '../../components/profile/PrivateProfile';
import { PROFILE_AVATAR_SIZE, ProfileHeader } from '../../components/profile/ProfileHeader';
import { ProfilePlaceholder } from '../../components/profile/ProfilePlaceholder';
import { UserProfileDetails } from '../../components/profile/UserProfileDetails';
import { FollowButton } from '../../components/social/FollowButton';
import { RemoteFallback } from '../../components/social/RemoteFallback';
import { useRefreshControl } from '../../components/social/useRefreshControl';
import { UserAvatar } from '../../components/social/UserAvatar';
import { useUserPosts } from '../../hooks/social/usePosts';
import { combineRefreshes } from '../../hooks/social/useRemoteQuery';
import { createUserTarget, useOpenSafetySheet } from '../../hooks/social/useSafetySheet';
import { useProfile } from '../../hooks/social/useUsers';
import { useAccountServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

export function UserProfileScreen({ navigation, route }: ScreenProps<'UserProfile'>): ReactNode {
  const { userId } = route.params;
  const { t } = useTranslation();
  const isViewer = userId === useAccountServices().accountId;
  const openSafetySheet = useOpenSafetySheet();
  const { data: profile, ...state } = useProfile(userId);
  const details = profile?.details;
  const posts = useUserPosts(userId, Boolean(details));
  const refreshControl = useRefreshControl(details ? combineRefreshes(state, posts) : state);

  if (!profile) {
    return (
      <Screen isScrollable={false} header={<NavigationBar />}>
        <RemoteFallback
          state={state}
          errorTitle={t('profile.error')}
          unavailable={t('profile.unavailable', { returnObjects: true })}
          placeholder={<ProfilePlaceholder />}
        />
      </Screen>
    );
  }

  const optionsButton = (
    <IconButton
      icon="ellipsis-horizontal"
      iconSize={20}
      accessibilityLabel={t('social.user.options', { nickname: profile.nickname })}
      onPress={() => openSafetySheet({ ...createUserTarget(profile), onHidden: navigation.goBack })}
    />
  );
  const header = (
    <NavigationBar
      title={profile.nickname}
      subtitle={profile.isFollower ? t('social.user.followsYou') : undefined}
      trailing={!isViewer && optionsButton}
    />
  );

  return (
    <Screen header={header} refreshControl={refreshControl} contentStyle={styles.content}>
      <OfflineBanner style={styles.spaced} />
      {details ? (
        <>
          <ProfileHeader
            userId={userId}
            avatar={<UserAvatar user={profile} size={PROFILE_AVATAR_SIZE} />}
            driveCount={details.totals.driveCount}
            followerCount={details.followerCount}
            followingCount={details.followingCount}
          />
          {!isViewer && <FollowButton user={profile} size="medium" style={styles.spaced} />}
          <UserProfileDetails userId={userId} details={details} posts={posts} />
        </>
      ) : (
        <PrivateProfile profile={profile} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
  spaced: { marginBottom: spacing.lg },
});
