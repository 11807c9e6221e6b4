import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../../hooks/useDevice';
import { useFormatters } from '../../hooks/useFormatters';
import { useMapScroll } from '../../hooks/useMapScroll';
import { useShowSnackbar } from '../../hooks/useSnackbar';
import type { RoadWithRuns } from '../../services/roads/roadQueries';
import { spacing } from '../../theme/tokens';
import { ActionSheet } from '../common/ActionSheet';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { MapHeader } from '../common/MapHeader';
import { MapTopBar } from '../common/MapTopBar';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { DeleteRoadSheet } from './DeleteRoadSheet';
import { RenameRoadSheet } from './RenameRoadSheet';
import { RoadMap } from './RoadMap';
import { RoadRuns } from './RoadRuns';
import { RoadUploadNotice } from './RoadUploadNotice';

export function RoadDetail({ road }: { road: RoadWithRuns }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatters();
  const { links } = useDevice();
  const showSnackbar = useShowSnackbar();
  const { mapHeight, isMapHidden, handleScroll } = useMapScroll();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function openDirections() {
    links
      .openDirections({ lat: road.startLat, lon: road.startLon })
      .catch(() => showSnackbar({ message: t('roads.detail.directionsFailed') }));
  }

  const topBar = (
    <MapTopBar
      isSolid={isMapHidden}
      title={road.name}
      trailing={(variant) => (
        <IconButton
          icon="ellipsis-horizontal"
          variant={variant}
          accessibilityLabel={t('common.moreOptions')}
          onPress={() => setOpenSheet('menu')}
        />
      )}
    />
  );

  return (
    <Screen isEdgeToEdge contentStyle={styles.content} onScroll={handleScroll} overlay={topBar}>
      <MapHeader height={mapHeight}>
        <RoadMap road={road} />
      </MapHeader>
      <View style={styles.sections}>
        <View>
          <AppText role="heading" variant="title">
            {road.name}
          </AppText>
          <AppText color="mutedText">
            {t('roads.detail.summary', {
              distance: format.distance(road.lengthM).text,
              count: road.cornerCount,
              elevation: format.elevation(road.elevGainM).text,
            })}
          </AppText>
        </View>
        <RoadUploadNotice road={road} />
        <View>
          <PillButton
            label={t('roads.detail.directions')}
            icon="navigate"
            iconColor="accentText"
            variant="secondary"
            size="medium"
            onPress={openDirections}
          />
          <RoadRuns road={road} />
        </View>
      </View>

      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        actions={[
          {
            icon: 'create-outline',
            label: t('roads.detail.rename'),
            onPress: () => setOpenSheet('rename'),
          },
          {
            icon: 'trash-outline',
            label: t('roads.delete.action'),
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      {openSheet === 'rename' && <RenameRoadSheet road={road} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <DeleteRoadSheet road={road} onClose={closeSheet} onDeleted={navigation.goBack} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0 },
  sections: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
