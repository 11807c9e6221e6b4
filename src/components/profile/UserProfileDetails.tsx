import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostCard, ProfileDetails } from '../../api/socialTypes';
import { useComparedCars } from '../../hooks/social/useComparedCars';
import type { PagedList } from '../../hooks/social/usePagedQuery';
import { useFormatSharedDistance } from '../../hooks/social/useSharedDistance';
import { useAccountServices } from '../../hooks/useServices';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { CarTiles } from './CarTiles';
import { TotalsSummary } from './TotalsSummary';
import { UserDrives } from './UserDrives';

interface UserProfileDetailsProps {
  userId: string;
  details: ProfileDetails;
  posts: PagedList<PostCard>;
}

/** The totals, cars and drives of a profile that the viewer may see. */
export function UserProfileDetails({ userId, details, posts }: UserProfileDetailsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDistance = useFormatSharedDistance();
  const isViewer = userId === useAccountServices().accountId;
  const cars = useComparedCars(details.cars);
  const openComparison = () => navigation.navigate('CompareUserCars', { userId });
  const comparison = { label: t('profile.cars.compare'), onPress: openComparison };

  return (
    <>
      <Card isPadded={false}>
        <TotalsSummary
          label={t(isViewer ? 'profile.totals.allTime' : 'profile.totals.sharedDrives')}
          distance={formatDistance(details.totals.distanceKm)}
          avgScore={details.totals.avgScore}
        />
      </Card>
      {cars.length > 0 && (
        <>
          <SectionHeader
            title={t('profile.cars.title')}
            action={cars.length > 1 ? comparison : undefined}
          />
          <CarTiles cars={cars} onPress={openComparison} />
        </>
      )}
      <UserDrives posts={posts} />
    </>
  );
}
