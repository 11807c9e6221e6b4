import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteRoad } from '../../hooks/roads/useRoads';
import { useShowSnackbar } from '../../hooks/useSnackbar';
import type { Road } from '../../models/road';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface DeleteRoadSheetProps {
  road: Road;
  onClose: () => void;
  /** `onClose` by default. */
  onDeleted?: () => void;
}

/** Open for as long as it is mounted. */
export function DeleteRoadSheet({
  road,
  onClose,
  onDeleted = onClose,
}: DeleteRoadSheetProps): ReactNode {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const deleteRoad = useDeleteRoad();

  function handleDeleted() {
    showSnackbar({ icon: 'trash-outline', message: t('roads.delete.done') });
    onDeleted();
  }

  // The deletion can unmount this sheet, which would drop a callback passed to `mutate`.
  // A failure shows through `isError`.
  const confirmDeletion = () =>
    deleteRoad.mutateAsync(road.id).then(handleDeleted, () => undefined);

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      onConfirm={() => void confirmDeletion()}
      icon="trash-outline"
      title={t('roads.delete.title', { name: road.name })}
      message={t('roads.delete.message')}
      confirmLabel={t('common.delete')}
      cancelLabel={t('roads.delete.cancel')}
      isLoading={deleteRoad.isPending}
      error={deleteRoad.isError ? t('roads.delete.failed') : undefined}
    />
  );
}
