import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PostCard } from '../../api/socialTypes';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { spacing } from '../../theme/tokens';
import { CarPhoto } from '../common/CarPhoto';
import { MapHeader } from '../common/MapHeader';
import { RouteMap } from '../route/RouteMap';

const BUTTON_ROW_HEIGHT = 64;

interface PostMapProps {
  polyline: string[];
  car: PostCard['car'];
  height: number;
}

/** The shared route, or the car's photo when hiding the route's ends left nothing of it. */
export function PostMap({ polyline, car, height }: PostMapProps): ReactNode {
  const resolveMediaUrl = useMediaUrl();
  const top = useSafeAreaInsets().top + BUTTON_ROW_HEIGHT;
  return (
    <MapHeader height={height}>
      {polyline.length > 0 ? (
        <RouteMap
          polyline={polyline}
          padding={{ top, right: spacing.huge, bottom: spacing.huge, left: spacing.huge }}
        />
      ) : (
        <CarPhoto uri={resolveMediaUrl(car?.photoUrl ?? null)} style={styles.photo} />
      )}
    </MapHeader>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1 } });
