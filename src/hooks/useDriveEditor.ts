import { useTranslation } from 'react-i18next';

import type { DriveFields } from '../models/drive';
import { useUpdateDrive } from './useDrives';
import { useShowSnackbar } from './useSnackbar';

/** Returns a function that saves changes to a drive and reports a failure in a snackbar. */
export function useDriveEditor(driveId: string): (changes: Partial<DriveFields>) => void {
  const { t } = useTranslation();
  const { mutate } = useUpdateDrive();
  const showSnackbar = useShowSnackbar();

  return (changes) =>
    mutate(
      { id: driveId, changes },
      {
        onError: () =>
          showSnackbar({ icon: 'alert-circle-outline', message: t('drives.detail.saveFailed') }),
      },
    );
}
