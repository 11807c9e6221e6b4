import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Post, PostCard } from '../../api/socialTypes';
import { useFormatSharedDistance } from '../../hooks/social/useSharedDistance';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { InlineMessage } from '../common/InlineMessage';
import { Numeral } from '../common/Numeral';
import { type Statistic, StatRow } from '../common/StatRow';
import { ScoreBreakdown } from '../drive/ScoreBreakdown';
import { PostCarCard } from './PostCarCard';
import { PostScore } from './PostScore';

interface PostDetailsProps {
  card: PostCard;
  /** Undefined while only the cached card is known. */
  post: Post | undefined;
}

/** The numbers that other people get: no speed, duration or moment. */
export function PostDetails({ card, post }: PostDetailsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const distance = useFormatSharedDistance()(card.distanceKm);
  const isNarrow = useIsNarrowScreen();
  const statistics: Statistic[] = [
    { label: t('feed.post.elevationGain'), ...format.elevation(card.elevGainM) },
    { label: t('feed.post.corners'), value: format.number(card.cornerCount) },
  ];
  if (post) {
    statistics.push({ label: t('feed.post.twistIndex'), ...format.twistIndex(post.twistIndex) });
  }

  return (
    <View style={styles.details}>
      <View style={styles.headline}>
        <View style={styles.textGroup}>
          <AppText role="heading" variant="heading">
            {format.driveTitle(card)}
          </AppText>
          <AppText variant="caption">{format.weekdayDate(card.startedAt, card.timeZone)}</AppText>
          <Numeral {...distance} size={isNarrow ? 44 : 56} />
        </View>
        <PostScore post={card} size={isNarrow ? 100 : 116} />
      </View>
      <Card isPadded={false}>
        <StatRow statistics={statistics} />
      </Card>
      {post && post.flowScore !== null && <ScoreBreakdown drive={post} />}
      {card.car && <PostCarCard car={card.car} />}
      {post?.showRouteEnds === false && (
        <InlineMessage icon="shield-checkmark-outline" text={t('feed.post.endsHidden')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  textGroup: { flex: 1, gap: 2 },
});
