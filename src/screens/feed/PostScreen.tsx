import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/common/IconButton';
import { MapTopBar } from '../../components/common/MapTopBar';
import { MenuRow } from '../../components/common/MenuRow';
import { NavigationBar } from '../../components/common/NavigationBar';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { StatusBanner } from '../../components/common/StatusBanner';
import { DriveCardPlaceholders } from '../../components/feed/DriveCardPlaceholders';
import { PostAuthor } from '../../components/feed/PostAuthor';
import { PostCommentPreview } from '../../components/feed/PostCommentPreview';
import { PostDetails } from '../../components/feed/PostDetails';
import { PostFooter } from '../../components/feed/PostFooter';
import { PostMap } from '../../components/feed/PostMap';
import { RemoteFallback } from '../../components/social/RemoteFallback';
import { usePost } from '../../hooks/social/usePosts';
import { useOpenSafetySheet } from '../../hooks/social/useSafetySheet';
import { useFormatters } from '../../hooks/useFormatters';
import { useMapScroll } from '../../hooks/useMapScroll';
import { useAccountServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

export function PostScreen({ navigation, route }: ScreenProps<'Post'>): ReactNode {
  const { driveId } = route.params;
  const { t } = useTranslation();
  const { accountId } = useAccountServices();
  const openSafetySheet = useOpenSafetySheet();
  const format = useFormatters();
  const { mapHeight, isMapHidden, handleScroll } = useMapScroll();
  const { post, card, ...state } = usePost(driveId);

  if (!card) {
    return (
      <Screen isScrollable={false} header={<NavigationBar title={t('feed.post.title')} />}>
        <RemoteFallback
          state={state}
          errorTitle={t('feed.post.error')}
          unavailable={t('feed.post.unavailable', { returnObjects: true })}
          placeholder={<DriveCardPlaceholders />}
        />
      </Screen>
    );
  }

  const { author } = card;
  const isOwnPost = author.id === accountId;
  const renderOptionsButton = (variant: 'plain' | 'blurred') => (
    <IconButton
      icon="ellipsis-horizontal"
      variant={variant}
      accessibilityLabel={t('feed.card.options', { nickname: author.nickname })}
      onPress={() =>
        openSafetySheet({
          targetType: 'drive',
          targetId: driveId,
          user: author,
          onHidden: navigation.goBack,
        })
      }
    />
  );

  return (
    <Screen
      isEdgeToEdge
      contentStyle={styles.content}
      onScroll={handleScroll}
      footer={<PostFooter post={card} />}
      overlay={
        <MapTopBar
          isSolid={isMapHidden}
          title={format.shortDriveTitle(card)}
          subtitle={author.nickname}
          trailing={isOwnPost ? undefined : renderOptionsButton}
        />
      }
    >
      <PostMap
        polyline={post?.polyline ?? card.thumbnailPolyline}
        car={card.car}
        height={mapHeight}
      />
      <View style={styles.body}>
        <PostAuthor post={card} style={styles.author} />
        <OfflineBanner />
        {state.status === 'error' && (
          <StatusBanner
            tone="error"
            title={t('feed.post.detailsError')}
            action={{ label: t('common.tryAgain'), onPress: () => void state.refresh() }}
          />
        )}
        {card.isHiddenByModerator && (
          <StatusBanner icon="eye-off-outline" title={t('feed.card.hiddenByModerator')} />
        )}
        <PostDetails card={card} post={post} />
        {isOwnPost && (
          <RowGroup>
            <MenuRow
              icon="analytics-outline"
              label={t('feed.post.openDriveDetail')}
              description={t('feed.post.ownPost')}
              onPress={() => navigation.navigate('DriveDetail', { driveId }, { pop: true })}
            />
          </RowGroup>
        )}
        <View>
          <PostCommentPreview post={card} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0 },
  body: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  author: { paddingVertical: 0 },
});
