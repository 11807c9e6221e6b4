import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteDrive } from '../../hooks/useDrives';
import { useShowSnackbar } from '../../hooks/useSnackbar';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface DeleteDriveSheetProps {
  driveId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Leaves the screen once the drive is deleted. */
export function DeleteDriveSheet({ driveId, isOpen, onClose }: DeleteDriveSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const deleteDrive = useDeleteDrive();

  function handleDeleted() {
    showSnackbar({ icon: 'trash-outline', message: t('drives.delete.done') });
    navigation.goBack();
  }

  function confirmDeletion() {
    // The deletion unmounts this sheet, which would drop a callback passed to `mutate`.
    // A failure shows through `isError`.
    deleteDrive.mutateAsync(driveId).then(handleDeleted, () => undefined);
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      onConfirm={confirmDeletion}
      icon="trash-outline"
      title={t('drives.delete.title')}
      message={t('drives.delete.message')}
      confirmLabel={t('common.delete')}
      cancelLabel={t('drives.delete.cancel')}
      isLoading={deleteDrive.isPending}
      error={deleteDrive.isError ? t('drives.delete.failed') : undefined}
    />
  );
}
