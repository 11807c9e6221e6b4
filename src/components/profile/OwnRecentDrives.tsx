import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDriveList } from '../../hooks/useDrives';
import { LoadingRows } from '../common/LoadingRows';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { DriveRow } from '../drive/DriveRow';
import { DriveRowStatus } from '../driveList/DriveRowStatus';

/** Fewer than the free tier's history, so none of them is locked. */
const RECENT_DRIVE_COUNT = 5;

export function OwnRecentDrives(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: drives, isLoading } = useDriveList();
  const allDrives = {
    label: t('profile.drives.all'),
    onPress: () => navigation.navigate('DriveList'),
  };

  return (
    <>
      <SectionHeader title={t('profile.drives.title')} action={isLoading ? undefined : allDrives} />
      {isLoading && <LoadingRows rowCount={3} />}
      {drives && (
        <RowGroup>
          {drives.length === 0 && (
            <MenuRow
              icon="radio-button-on"
              label={t('profile.drives.record')}
              description={t('profile.drives.recordDescription')}
              onPress={() => navigation.navigate('Tabs', { screen: 'RecordTab' }, { pop: true })}
            />
          )}
          {drives.slice(0, RECENT_DRIVE_COUNT).map((drive) => (
            <DriveRow
              key={drive.id}
              drive={drive}
              status={<DriveRowStatus drive={drive} />}
              onPress={() => navigation.navigate('DriveDetail', { driveId: drive.id })}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
