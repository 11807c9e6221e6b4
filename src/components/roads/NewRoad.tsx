import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_ROAD_LENGTH_M } from '../../analysis/roads/buildRoad';
import { findTwistiestRange } from '../../analysis/roads/findTwistiestRange';
import { useTrack } from '../../hooks/useDrives';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Drive } from '../../models/drive';
import { radii, spacing } from '../../theme/tokens';
import { EmptyView } from '../common/EmptyView';
import { ErrorView } from '../common/ErrorView';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { NavigationBar } from '../common/NavigationBar';
import { Screen } from '../common/Screen';
import { MIN_MAP_HEIGHT, RoadEditor } from './RoadEditor';

interface NewRoadProps {
  drive: Drive;
  backIcon: 'back' | 'close';
  onSaved: (roadId: string) => void;
}

/** Loads the drive's track, then opens the editor on its twistiest stretch. */
export function NewRoad({ drive, backIcon, onSaved }: NewRoadProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatters();
  const isOnline = useIsOnline();
  const trackQuery = useTrack(drive.id);
  const track = trackQuery.data;
  const initialRange = useMemo(() => track && findTwistiestRange(track), [track]);

  function renderStatus() {
    if (track) {
      return (
        <EmptyView
          icon="map-outline"
          title={t('roads.editor.unusable.title')}
          message={t('roads.editor.unusable.message', {
            distance: format.distance(MIN_ROAD_LENGTH_M).text,
          })}
          action={{ label: t('common.goBack'), onPress: navigation.goBack }}
        />
      );
    }
    if (trackQuery.isError && !trackQuery.isFetching) {
      return (
        <ErrorView
          message={t(isOnline ? 'drives.track.failed' : 'drives.track.offline')}
          onRetry={() => void trackQuery.refetch()}
        />
      );
    }
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('drives.track.loading')}
        style={styles.placeholders}
      >
        <LoadingPlaceholder
          height={MIN_MAP_HEIGHT}
          radius={radii.card}
          style={styles.mapPlaceholder}
        />
        <LoadingPlaceholder width="30%" height={34} />
        <LoadingPlaceholder height={60} radius={radii.thumbnail} />
        <LoadingPlaceholder width="55%" height={22} />
        <LoadingPlaceholder height={56} radius={radii.pill} />
      </View>
    );
  }

  const header = (
    <NavigationBar
      backIcon={backIcon}
      title={t('roads.editor.title')}
      subtitle={t('roads.editor.subtitle', { title: format.driveTitle(drive) })}
      hasDivider
    />
  );

  return track && initialRange ? (
    <Screen header={header} isScrollable={false} contentStyle={styles.editor}>
      <RoadEditor drive={drive} track={track} initialRange={initialRange} onSaved={onSaved} />
    </Screen>
  ) : (
    <Screen header={header} contentStyle={styles.status}>
      {renderStatus()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The editor's panel extends under the home indicator.
  editor: { paddingBottom: 0 },
  status: { paddingTop: spacing.xl },
  placeholders: { flexGrow: 1, gap: spacing.xl },
  mapPlaceholder: { flexGrow: 1 },
});
