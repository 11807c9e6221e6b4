import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { useEntitlements } from '../../hooks/useEntitlements';
import { useMapScroll } from '../../hooks/useMapScroll';
import type { Drive, Moment } from '../../models/drive';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ActionSheet } from '../common/ActionSheet';
import type { MenuRowProps } from '../common/MenuRow';
import { MomentSheet } from '../moments/MomentSheet';
import { useMomentSelection } from '../moments/useMomentSelection';
import { DeleteDriveSheet } from './DeleteDriveSheet';
import { ACTION_BAR_HEIGHT, DriveActionBar } from './DriveActionBar';
import { DriveMapHeader } from './DriveMapHeader';
import { DriveSections } from './DriveSections';
import { DriveTopBar } from './DriveTopBar';
import { TitleSheet } from './TitleSheet';

interface DriveDetailProps {
  drive: Drive;
  moments: Moment[];
  isScoreAnimated: boolean;
}

export function DriveDetail({ drive, moments, isScoreAnimated }: DriveDetailProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const { canUseRoads } = useEntitlements();
  const { mapHeight, isMapHidden, scrollRef, handleScroll, scrollToMap } = useMapScroll();
  const { selectedMoment, selectMoment, clearSelection } = useMomentSelection(moments);
  const [openSheet, setOpenSheet] = useState<'menu' | 'title' | 'delete' | null>(null);
  const driveId = drive.id;
  const hasRoute = drive.polyline.length > 0;

  const closeSheet = () => setOpenSheet(null);
  const editTitle = () => setOpenSheet('title');
  const shareCard = () => navigation.navigate('ShareCard', { driveId });
  const expandMap = () => navigation.navigate('DriveMap', { driveId });
  const makeRoad = () =>
    canUseRoads ? navigation.navigate('NewRoad', { driveId }) : navigation.navigate('Paywall');

  function showMoment(moment: Moment) {
    scrollToMap();
    selectMoment(moment);
  }

  const makeRoadAction: MenuRowProps = {
    icon: 'map-outline',
    label: t('drives.detail.makeRoad'),
    badge: canUseRoads ? undefined : t('common.pro'),
    onPress: makeRoad,
  };
  const menuActions: MenuRowProps[] = [
    { icon: 'create-outline', label: t('drives.detail.editTitle'), onPress: editTitle },
    ...(hasRoute ? [makeRoadAction] : []),
    {
      icon: 'trash-outline',
      label: t('drives.detail.delete'),
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  return (
    <View style={styles.screen}>
      <ScrollView
        ref={scrollRef}
        onScroll={handleScroll}
        scrollEventThrottle={32}
        contentContainerStyle={{ paddingBottom: bottomInset + ACTION_BAR_HEIGHT }}
      >
        <DriveMapHeader
          height={mapHeight}
          polyline={drive.polyline}
          moments={moments}
          selectedMoment={selectedMoment}
          onSelect={showMoment}
          isAnimated={isScoreAnimated}
        />
        <View collapsable={false} style={selectedMoment && styles.hiddenSections}>
          <DriveSections
            drive={drive}
            moments={moments}
            isScoreAnimated={isScoreAnimated}
            onEditTitle={editTitle}
            onSelectMoment={showMoment}
          />
        </View>
      </ScrollView>
      <DriveTopBar
        drive={drive}
        isSolid={isMapHidden}
        onExpandMap={hasRoute ? expandMap : undefined}
        onShare={shareCard}
        onOpenMenu={() => setOpenSheet('menu')}
      />
      {!isMapHidden && (
        <DriveActionBar onMakeRoad={hasRoute ? makeRoad : undefined} onShare={shareCard} />
      )}
      {selectedMoment && (
        <MomentSheet
          drive={drive}
          moments={moments}
          moment={selectedMoment}
          onSelect={selectMoment}
          onClose={clearSelection}
        />
      )}
      {openSheet === 'title' && <TitleSheet drive={drive} onClose={closeSheet} />}
      <ActionSheet isOpen={openSheet === 'menu'} onClose={closeSheet} actions={menuActions} />
      <DeleteDriveSheet driveId={driveId} isOpen={openSheet === 'delete'} onClose={closeSheet} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // The moment sheet has no scrim, so the top of the sections would show between it and the map.
  hiddenSections: { opacity: 0 },
}));
