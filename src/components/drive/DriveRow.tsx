import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DriveSummary } from '../../analysis/types';
import { useFormatters } from '../../hooks/useFormatters';
import type { TitledDrive } from '../../utils/dateFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { PressableScale } from '../common/PressableScale';
import { RouteThumbnail } from '../route/RouteThumbnail';
import { driveRowStyles } from './driveRowStyles';
import { DriveScore, type ScoredDrive } from './DriveScore';

interface DriveRowProps {
  drive: TitledDrive & ScoredDrive & Pick<DriveSummary, 'distanceM' | 'thumbnailPolyline'>;
  onPress: () => void;
  /** Replaces the day and distance. */
  subtitle?: string;
  /** An extra line, such as the upload status. */
  status?: ReactNode;
}

export function DriveRow({ drive, onPress, subtitle, status }: DriveRowProps): ReactNode {
  const format = useFormatters();

  return (
    <PressableScale onPress={() => onPress()} style={driveRowStyles.row}>
      <RouteThumbnail polyline={drive.thumbnailPolyline} />
      <View style={driveRowStyles.textGroup}>
        <AppText variant="strong" numberOfLines={2}>
          {format.driveTitle(drive)}
        </AppText>
        <AppText variant="caption">
          {subtitle ??
            joinDetails([
              format.day(drive.startedAt, drive.timeZone),
              format.distance(drive.distanceM).text,
            ])}
        </AppText>
        {status}
      </View>
      <DriveScore drive={drive} />
    </PressableScale>
  );
}
