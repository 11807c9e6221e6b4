import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Post, PostCard } from '../../api/socialTypes';
import { usePostDistance } from '../../hooks/social/useSharedDistance';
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

/** A longer title takes the full width, and not the column beside the score. */
const MAX_SIDE_TITLE_LENGTH = 32;

interface PostDetailsProps {
  card: PostCard;
  /** Undefined while only the cached card is known. */
  post: Post | undefined;
}

/** The numbers that other people get: no speed, duration or moment. */
export function PostDetails({ card, post }: PostDetailsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const distance = usePostDistance(card);
  const isNarrow = useIsNarrowScreen();
  const statistics: Statistic[] = [
    { label: t('drives.statistics.elevGain'), ...format.elevation(card.elevGainM) },
    { label: t('drives.statistics.corners'), value: format.number(card.cornerCount) },
  ];
  if (post) {
    statistics.push({
      label: t('drives.statistics.twistIndex'),
      ...format.twistIndex(post.twistIndex),
    });
  }

  const title = format.driveTitle(card);
  const isTitleLong = title.length > MAX_SIDE_TITLE_LENGTH;
  const heading = (
    <AppText role="heading" variant="heading">
      {title}
    </AppText>
  );

  return (
    <View style={styles.details}>
      {isTitleLong && heading}
      <View style={styles.headline}>
        <View style={styles.textGroup}>
          {!isTitleLong && heading}
          <AppText variant="caption">{format.weekdayDate(card.startedAt, card.timeZone)}</AppText>
          <Numeral {...distance} size={isNarrow ? 34 : 56} />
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
