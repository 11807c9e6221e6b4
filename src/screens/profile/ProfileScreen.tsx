import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/common/IconButton';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { PressableScale } from '../../components/common/PressableScale';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { AvatarUploadNotice } from '../../components/profile/AvatarUploadNotice';
import { EditableAvatar } from '../../components/profile/EditableAvatar';
import { OwnCars } from '../../components/profile/OwnCars';
import { OwnRecentDrives } from '../../components/profile/OwnRecentDrives';
import { ProfileHeader } from '../../components/profile/ProfileHeader';
import { TotalsSummary } from '../../components/profile/TotalsSummary';
import { VisibilitySwitch } from '../../components/profile/VisibilitySwitch';
import { HeaderActions } from '../../components/social/HeaderActions';
import { useRefreshControl } from '../../components/social/useRefreshControl';
import { useOwnFollowCounts } from '../../hooks/social/useUsers';
import { useViewer } from '../../hooks/social/useViewer';
import { useDriveTotals } from '../../hooks/useDrives';
import { useEntitlements } from '../../hooks/useEntitlements';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const viewer = useViewer();
  const { isPro } = useEntitlements();
  const totals = useDriveTotals().data;
  const followCounts = useOwnFollowCounts();
  const refreshControl = useRefreshControl(followCounts);

  const header = (
    <TabHeader title={viewer.nickname} badge={isPro ? t('common.pro') : undefined}>
      <HeaderActions>
        <IconButton
          icon="person-add-outline"
          iconSize={22}
          accessibilityLabel={t('feed.findFriends')}
          onPress={() => navigation.navigate('Search')}
        />
        <IconButton
          icon="stats-chart-outline"
          iconSize={21}
          accessibilityLabel={t('profile.totals.insights')}
          onPress={() => navigation.navigate('Insights')}
        />
        <IconButton
          icon="menu-outline"
          iconSize={27}
          accessibilityLabel={t('profile.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </HeaderActions>
    </TabHeader>
  );

  return (
    <Screen header={header} refreshControl={refreshControl}>
      <OfflineBanner style={styles.banner} />
      <AvatarUploadNotice />
      <ProfileHeader
        userId={viewer.id}
        avatar={<EditableAvatar />}
        driveCount={totals?.driveCount}
        followerCount={followCounts.data?.followerCount}
        followingCount={followCounts.data?.followingCount}
        onDrivesPress={() => navigation.navigate('DriveList')}
      />
      <RowGroup>
        <PressableScale
          accessibilityHint={t('profile.totals.insightsHint')}
          onPress={() => navigation.navigate('Insights')}
        >
          <TotalsSummary
            label={t('profile.totals.allTime')}
            distance={format.distance(totals?.distanceM ?? 0, 0)}
            avgScore={totals?.avgScore ?? null}
          />
        </PressableScale>
        <VisibilitySwitch />
      </RowGroup>
      <OwnCars />
      <OwnRecentDrives />
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md } });
