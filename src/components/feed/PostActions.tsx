import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import type { PostCard } from '../../api/socialTypes';
import { useEngagement, useLikeActions } from '../../hooks/social/useEngagement';
import { useFailureHaptic } from '../../hooks/social/useFailureHaptic';
import { useFormatters } from '../../hooks/useFormatters';
import { durationsMs, MIN_TOUCH_SIZE, spacing, spring } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { NotSentNotice } from './NotSentNotice';

const LIKED_HEART_SCALE = 1.15;

interface PostActionsProps {
  post: PostCard;
  /** Fills the rest of the row. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The like and comment buttons. It subscribes to the counts, so a like re-renders nothing else. */
export function PostActions({ post, children, style }: PostActionsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const navigation = useNavigation();
  const { isLiked, likeCount, commentCount, hasLikeFailed } = useEngagement(post);
  const { toggleLike, retryLike } = useLikeActions(post);
  useFailureHaptic(post.id, hasLikeFailed);
  const heartScale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: heartScale.get() }] }));

  function handleLikePress() {
    toggleLike();
    if (isLiked) return;
    // Reanimated skips both steps with Reduce Motion.
    const growth = withTiming(LIKED_HEART_SCALE, { duration: durationsMs.fast });
    heartScale.set(withSequence(growth, withSpring(1, spring)));
  }

  return (
    <View style={style}>
      <View style={styles.row}>
        <PressableScale
          accessibilityLabel={t(isLiked ? 'feed.card.unlike' : 'feed.card.like', {
            count: likeCount,
          })}
          onPress={handleLikePress}
          style={styles.button}
        >
          <Animated.View style={heartStyle}>
            <Icon
              name={isLiked ? 'heart' : 'heart-outline'}
              size={24}
              color={isLiked ? 'route' : 'text'}
            />
          </Animated.View>
          <AppText variant="strong" style={styles.count}>
            {format.number(likeCount)}
          </AppText>
        </PressableScale>
        <PressableScale
          accessibilityLabel={t('feed.card.commentCount', { count: commentCount })}
          onPress={() => navigation.navigate('Comments', { driveId: post.id })}
          style={styles.button}
        >
          <Icon name="chatbubble-outline" size={22} />
          <AppText variant="strong" style={styles.count}>
            {format.number(commentCount)}
          </AppText>
        </PressableScale>
        {children}
      </View>
      {hasLikeFailed && (
        <PressableScale onPress={retryLike} style={styles.retry}>
          <NotSentNotice />
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: 50,
    minHeight: MIN_TOUCH_SIZE,
  },
  count: { fontVariant: ['tabular-nums'] },
  retry: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, marginTop: -spacing.xs },
});
