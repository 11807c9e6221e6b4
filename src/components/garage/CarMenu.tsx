import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Car } from '../../models/car';
import { formatCarName } from '../../utils/formatCarName';
import { ActionSheet } from '../common/ActionSheet';
import type { MenuRowProps } from '../common/MenuRow';
import { useCarSpecification } from './useCarSpecification';

interface CarMenuProps {
  car: Car;
  isInactive: boolean;
  onClose(): void;
  onEdit(): void;
  onActivate(): void;
  onRestore(): void;
  onRemove(): void;
}

export function CarMenu({ car, isInactive, onClose, ...handlers }: CarMenuProps): ReactNode {
  const { t } = useTranslation();
  const specification = useCarSpecification(car);
  const actions: MenuRowProps[] = [];

  if (isInactive) {
    const label = t('garage.actions.activate');
    actions.push({ icon: 'checkmark-circle-outline', label, onPress: handlers.onActivate });
  }
  if (car.archivedAt !== null) {
    const label = t('garage.actions.restore');
    actions.push({ icon: 'arrow-undo-outline', label, onPress: handlers.onRestore });
  }
  actions.push({
    icon: 'create-outline',
    label: t('garage.actions.edit'),
    onPress: handlers.onEdit,
  });
  if (car.statistics.driveCount === 0) {
    const label = t('garage.actions.delete');
    actions.push({ icon: 'trash-outline', label, isDestructive: true, onPress: handlers.onRemove });
  } else if (car.archivedAt === null) {
    const label = t('garage.actions.archive');
    actions.push({ icon: 'archive-outline', label, onPress: handlers.onRemove });
  }

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={formatCarName(car)}
      subtitle={specification}
      actions={actions}
    />
  );
}
