import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Post, PostCard } from '../../api/socialTypes';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { spacing } from '../../theme/tokens';
import { CarPhoto } from '../common/CarPhoto';
import { InlineMessage } from '../common/InlineMessage';
import { MapHeader } from '../common/MapHeader';
import { RouteMap } from '../route/RouteMap';

const HEIGHT_FRACTION = 0.42;
const BUTTON_ROW_HEIGHT = 56;

interface PostMapProps {
  card: PostCard;
  /** Undefined while only the cached card, with its coarser route, is known. */
  post: Post | undefined;
  trailing: ReactNode;
}

/** The shared route, or the car's photo when hiding the route's ends left nothing of it. */
export function PostMap({ card, post, trailing }: PostMapProps): ReactNode {
  const { t } = useTranslation();
  const resolveMediaUrl = useMediaUrl();
  const height = Math.round(useWindowDimensions().height * HEIGHT_FRACTION);
  const top = useSafeAreaInsets().top + BUTTON_ROW_HEIGHT;
  const polyline = post?.polyline ?? card.thumbnailPolyline;
  const hasRoute = polyline.length > 0;

  return (
    <View>
      <MapHeader height={height} trailing={trailing}>
        {hasRoute ? (
          <RouteMap
            polyline={polyline}
            padding={{ top, right: spacing.huge, bottom: spacing.huge, left: spacing.huge }}
          />
        ) : (
          <CarPhoto uri={resolveMediaUrl(card.car?.photoUrl ?? null)} style={styles.photo} />
        )}
      </MapHeader>
      {post?.showRouteEnds === false && (
        <InlineMessage
          icon="shield-checkmark-outline"
          text={t('feed.post.endsHidden')}
          style={styles.notice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  notice: { position: 'absolute', bottom: spacing.sm, right: spacing.gutter },
});
