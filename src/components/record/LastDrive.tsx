import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDriveList } from '../../hooks/useDrives';
import { useFormatters } from '../../hooks/useFormatters';
import { radii } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { DriveRow } from '../drive/DriveRow';
import { driveRowStyles } from '../drive/driveRowStyles';
import { RouteThumbnail } from '../route/RouteThumbnail';

const ROW_HEIGHT = 78;

export function LastDrive(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader
        title={t('record.lastDrive.title')}
        action={{
          label: t('record.lastDrive.all'),
          onPress: () => navigation.navigate('DriveList'),
        }}
      />
      <LastDriveRow onOpen={(driveId) => navigation.navigate('DriveDetail', { driveId })} />
    </>
  );
}

function LastDriveRow({ onOpen }: { onOpen: (driveId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const { data: drives } = useDriveList();
  if (!drives) return <LoadingPlaceholder height={ROW_HEIGHT} radius={radii.card} />;

  const drive = drives.at(0);
  return (
    <RowGroup>
      {drive ? (
        <DriveRow
          drive={drive}
          subtitle={t('record.lastDrive.summary', {
            day: format.day(drive.startedAt, drive.timeZone),
            time: format.time(drive.startedAt, drive.timeZone),
            distance: format.distance(drive.distanceM).text,
          })}
          onPress={() => onOpen(drive.id)}
        />
      ) : (
        <View style={driveRowStyles.row}>
          <RouteThumbnail polyline={[]} />
          <View style={driveRowStyles.textGroup}>
            <AppText variant="strong">{t('record.lastDrive.emptyTitle')}</AppText>
            <AppText variant="caption">{t('record.lastDrive.emptyMessage')}</AppText>
          </View>
        </View>
      )}
    </RowGroup>
  );
}
