import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoveCar } from '../../hooks/garage/useGarage';
import type { Car } from '../../models/car';
import { formatCarName } from '../../utils/formatCarName';
import { ConfirmSheet } from '../common/ConfirmSheet';

/** Confirms archiving a car that has drives, or deleting one that has none. */
export function RemoveCarSheet({ car, onClose }: { car: Car; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const removeCar = useRemoveCar();
  const name = formatCarName(car);
  const { driveCount } = car.statistics;
  const content =
    driveCount > 0
      ? {
          icon: 'archive-outline' as const,
          title: t('garage.remove.archiveTitle', { name }),
          message: t('garage.remove.archiveMessage', { count: driveCount }),
          confirmLabel: t('garage.remove.archiveConfirm'),
          isDestructive: false,
        }
      : {
          icon: 'trash-outline' as const,
          title: t('garage.remove.deleteTitle', { name }),
          message: t('garage.remove.deleteMessage'),
          confirmLabel: t('common.delete'),
        };

  return (
    <ConfirmSheet
      {...content}
      isOpen
      cancelLabel={t('garage.remove.cancel')}
      isLoading={removeCar.isPending}
      error={removeCar.error && t('garage.actions.failed')}
      onConfirm={() => removeCar.mutate(car.id, { onSuccess: () => onClose() })}
      onClose={onClose}
    />
  );
}
