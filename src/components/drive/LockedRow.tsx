import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { TitledDrive } from '../../utils/dateFormatters';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { PressableScale } from '../common/PressableScale';
import { RouteThumbnail } from '../route/RouteThumbnail';
import { driveRowStyles } from './driveRowStyles';

interface LockedRowProps {
  drive: TitledDrive;
  onPress: () => void;
  status?: ReactNode;
}

export function LockedRow({ drive, onPress, status }: LockedRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const title = format.driveTitle(drive);
  const date = format.day(drive.startedAt, drive.timeZone);

  return (
    <PressableScale
      accessibilityLabel={t('common.lockedDrive', { title, date })}
      onPress={() => onPress()}
      style={driveRowStyles.row}
    >
      <RouteThumbnail polyline={[]} emptyIcon="lock-closed" />
      <View style={driveRowStyles.textGroup}>
        <AppText variant="strong" color="secondaryText" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption">{date}</AppText>
        {status}
      </View>
      <Badge label={t('common.pro')} tone="neutral" />
    </PressableScale>
  );
}
