import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PostCard } from '../../api/socialTypes';
import { useEngagement } from '../../hooks/social/useEngagement';
import { usePostDistance } from '../../hooks/social/useSharedDistance';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CarPhoto } from '../common/CarPhoto';
import { Icon } from '../common/Icon';
import { PostScore } from './PostScore';

/** A compact link to the post, above its comments. */
export function PostSummaryCard({ post }: { post: PostCard }): ReactNode {
  const { t } = useTranslation();
  const relativeTime = useRelativeTime(post.startedAt);
  const distance = usePostDistance(post);
  const resolveMediaUrl = useMediaUrl();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const { isLiked, likeCount } = useEngagement(post);

  return (
    <Card
      isPadded={false}
      onPress={() => navigation.navigate('Post', { driveId: post.id }, { pop: true })}
      style={styles.card}
    >
      <CarPhoto
        uri={resolveMediaUrl(post.car?.photoThumbnailUrl ?? null)}
        style={[styles.photo, isNarrow && styles.narrowPhoto]}
      />
      <View style={styles.textGroup}>
        <AppText variant="strong" numberOfLines={1}>
          {post.author.nickname}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {`${distance.text} · ${relativeTime}`}
        </AppText>
        <View style={styles.likes}>
          <Icon
            name={isLiked ? 'heart' : 'heart-outline'}
            size={14}
            color={isLiked ? 'route' : 'secondaryText'}
          />
          <AppText variant="caption" color="secondaryText">
            {t('feed.card.likeCount', { count: likeCount })}
          </AppText>
        </View>
      </View>
      <PostScore post={post} size={50} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    paddingRight: 14,
  },
  photo: { width: 88, height: 64, borderRadius: radii.thumbnail },
  narrowPhoto: { width: 64 },
  textGroup: { flex: 1 },
  likes: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
