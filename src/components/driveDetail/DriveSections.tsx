import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Drive, Moment } from '../../models/drive';
import { spacing } from '../../theme/tokens';
import { InlineMessage } from '../common/InlineMessage';
import { CostPoints } from '../moments/CostPoints';
import { PerformancePanel } from '../performance/PerformancePanel';
import { DriveRoads } from '../roads/DriveRoads';
import { AudienceDropdown } from './AudienceDropdown';
import { CarDropdown } from './CarDropdown';
import { DriveHeadline } from './DriveHeadline';
import { DriveNotices } from './DriveNotices';
import { DriveStatistics } from './DriveStatistics';
import { PendingUpload } from './PendingUpload';
import { ScoreSection } from './ScoreSection';
import { SharingSection } from './SharingSection';

interface DriveSectionsProps {
  drive: Drive;
  moments: Moment[];
  isScoreAnimated: boolean;
  onEditTitle: () => void;
  onSelectMoment: (moment: Moment) => void;
}

/** Everything below the map of Drive Detail. */
export function DriveSections({
  drive,
  moments,
  isScoreAnimated,
  onEditTitle,
  onSelectMoment,
}: DriveSectionsProps): ReactNode {
  const { t } = useTranslation();
  const isScored = drive.flowScore !== null;

  return (
    <View style={styles.sections}>
      <View style={styles.overview}>
        <DriveHeadline drive={drive} isScoreAnimated={isScoreAnimated} onEditTitle={onEditTitle} />
        <DriveNotices drive={drive} />
        <PendingUpload drive={drive} />
        {!isScored && <ScoreSection drive={drive} />}
        <DriveStatistics drive={drive} />
        <View style={styles.dropdowns}>
          <CarDropdown drive={drive} />
          <AudienceDropdown drive={drive} />
        </View>
        {drive.polyline.length > 1 && (
          <InlineMessage icon="locate-outline" text={t('drives.detail.gap')} />
        )}
      </View>
      {isScored && <ScoreSection drive={drive} />}
      {isScored && (
        <CostPoints moments={moments} timeZone={drive.timeZone} onSelect={onSelectMoment} />
      )}
      <DriveRoads driveId={drive.id} />
      {drive.polyline.length > 0 && <PerformancePanel drive={drive} />}
      <SharingSection drive={drive} />
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  overview: { gap: spacing.md, marginBottom: spacing.sm },
  dropdowns: { flexDirection: 'row', gap: spacing.sm },
});
