import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PostCard } from '../../api/socialTypes';
import { useOpenSafetySheet } from '../../hooks/social/useSafetySheet';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useAccountServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { InlineMessage } from '../common/InlineMessage';
import { OptionsButton } from '../social/OptionsButton';
import { DriveCardPhoto } from './DriveCardPhoto';
import { PostActions } from './PostActions';
import { PostAuthor } from './PostAuthor';

export const DriveCard = memo(function DriveCard({ post }: { post: PostCard }): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const navigation = useNavigation();
  const { accountId } = useAccountServices();
  const openSafetySheet = useOpenSafetySheet();
  const isNarrow = useIsNarrowScreen();
  const { id: driveId, author } = post;
  const corners = t('feed.card.cornerCount', {
    count: post.cornerCount,
    corners: format.number(post.cornerCount),
  });
  const climb = t('feed.card.elevationGain', { elevation: format.elevation(post.elevGainM).text });

  return (
    <Card isPadded={false}>
      <PostAuthor post={post} style={styles.author}>
        {author.id !== accountId && (
          <OptionsButton
            accessibilityLabel={t('feed.card.options', { nickname: author.nickname })}
            onPress={() =>
              openSafetySheet({ targetType: 'drive', targetId: driveId, user: author })
            }
          />
        )}
      </PostAuthor>
      {post.title ? (
        <AppText variant="subheading" numberOfLines={2} style={styles.title}>
          {post.title}
        </AppText>
      ) : null}
      <DriveCardPhoto post={post} onPress={() => navigation.navigate('Post', { driveId })} />
      {post.isHiddenByModerator && (
        <InlineMessage
          icon="eye-off-outline"
          text={t('feed.card.hiddenByModerator')}
          style={styles.notice}
        />
      )}
      <PostActions post={post} style={styles.actions}>
        <AppText variant="caption" align="right" numberOfLines={2} style={styles.terrain}>
          {isNarrow ? corners : joinDetails([corners, climb])}
        </AppText>
      </PostActions>
    </Card>
  );
});

const styles = StyleSheet.create({
  author: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  title: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  notice: { marginTop: spacing.md, marginHorizontal: spacing.lg },
  actions: { paddingHorizontal: spacing.lg, paddingVertical: 2 },
  terrain: { flex: 1 },
});
