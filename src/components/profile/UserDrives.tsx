import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostCard } from '../../api/socialTypes';
import type { PagedList } from '../../hooks/social/usePagedQuery';
import { convertSharedDistanceToM, usePostDistance } from '../../hooks/social/useSharedDistance';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { LoadingRows } from '../common/LoadingRows';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { StatusBanner } from '../common/StatusBanner';
import { DriveRow } from '../drive/DriveRow';
import { toScoredDrive } from '../feed/PostScore';
import { PageFooter } from '../social/PageFooter';

function PostRow({ post }: { post: PostCard }) {
  const format = useFormatters();
  const navigation = useNavigation();
  const distance = usePostDistance(post);
  return (
    <DriveRow
      drive={{
        ...post,
        ...toScoredDrive(post),
        distanceM: convertSharedDistanceToM(post.distanceKm),
      }}
      subtitle={`${format.day(post.startedAt, post.timeZone)} · ${distance.text}`}
      onPress={() => navigation.navigate('Post', { driveId: post.id })}
    />
  );
}

export function UserDrives({ posts }: { posts: PagedList<PostCard> }): ReactNode {
  const { t } = useTranslation();

  function renderContent() {
    if (posts.status === 'loading') return <LoadingRows rowCount={3} />;
    if (posts.status !== 'ready') {
      return (
        <StatusBanner
          tone="error"
          title={t('profile.drives.error')}
          action={{ label: t('common.tryAgain'), onPress: () => void posts.refresh() }}
        />
      );
    }
    if (posts.items.length === 0) {
      return (
        <Card>
          <AppText align="center">{t('profile.drives.noneShared')}</AppText>
        </Card>
      );
    }
    return (
      <RowGroup>
        {posts.items.map((post) => (
          <PostRow key={post.id} post={post} />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      <SectionHeader title={t('profile.drives.title')} />
      {renderContent()}
      <PageFooter pagination={posts} loadMoreLabel={t('profile.drives.more')} />
    </>
  );
}
