import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PostCard } from '../../api/socialTypes';
import { AppText } from '../../components/common/AppText';
import { EmptyView } from '../../components/common/EmptyView';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { TextLink } from '../../components/common/TextLink';
import { DriveCard } from '../../components/feed/DriveCard';
import { DriveCardPlaceholders } from '../../components/feed/DriveCardPlaceholders';
import { FeedHeader } from '../../components/feed/FeedHeader';
import { useRevealNewItems } from '../../components/feed/useRevealNewItems';
import { RouteArtwork } from '../../components/route/RouteArtwork';
import { RemoteList } from '../../components/social/RemoteList';
import { useFeed } from '../../hooks/social/usePosts';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

const renderCard = ({ item }: { item: PostCard }) => <DriveCard post={item} />;

function CardSeparator() {
  return <View style={styles.separator} />;
}

export function FeedScreen({ navigation }: ScreenProps<'Feed'>): ReactNode {
  const { t } = useTranslation();
  const feed = useFeed();
  const listRef = useRef<FlashListRef<PostCard>>(null);
  const handleScroll = useRevealNewItems(listRef, feed.items.at(0)?.id);
  useScrollToTop(listRef);

  return (
    <Screen isScrollable={false} header={<FeedHeader />}>
      {feed.status === 'ready' && <OfflineBanner style={styles.banner} />}
      <RemoteList
        listRef={listRef}
        list={feed}
        renderItem={renderCard}
        keyExtractor={(post) => post.id}
        ItemSeparatorComponent={CardSeparator}
        maintainVisibleContentPosition={{ disabled: false }}
        onScroll={handleScroll}
        errorTitle={t('feed.error')}
        placeholder={<DriveCardPlaceholders />}
        empty={
          <EmptyView
            artwork={<RouteArtwork variant="friends" />}
            title={t('feed.empty.title')}
            message={t('feed.empty.message')}
            action={{
              label: t('feed.findFriends'),
              icon: 'search',
              onPress: () => navigation.navigate('Search'),
            }}
          />
        }
        endOfList={
          <View style={styles.end}>
            <AppText variant="caption">{t('feed.end')}</AppText>
            <TextLink label={t('feed.findFriends')} onPress={() => navigation.navigate('Search')} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  separator: { height: spacing.md },
  end: { alignItems: 'center', marginTop: spacing.xxl, marginBottom: spacing.sm },
});
