import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '../../api/apiError';
import type { Car } from '../../models/car';
import { formatCarName } from '../../utils/formatCarName';
import { useAccountServices } from '../useServices';
import { useShowSnackbar } from '../useSnackbar';

interface CarActions {
  /** Makes it the one car for new drives after a downgrade. Needs a connection. */
  activateCar(car: Car): void;
  restoreCar(car: Car): void;
}

/** Actions that need no confirmation and report in a snackbar. */
export function useCarActions(): CarActions {
  const { t } = useTranslation();
  const { cars, profile } = useAccountServices();
  const showSnackbar = useShowSnackbar();

  const activation = useMutation({
    mutationFn: (car: Car) => profile.update({ activeCarId: car.id }),
    onSuccess: (_me, car) =>
      showSnackbar({ message: t('garage.actions.activated', { name: formatCarName(car) }) }),
    onError: (error) =>
      showSnackbar({
        icon: 'alert-circle',
        message: t(
          isConnectionError(error) ? 'common.error.offlineMessage' : 'common.error.message',
        ),
      }),
  });
  const restoration = useMutation({
    mutationFn: (car: Car) => cars.restoreCar(car.id),
    onError: () => showSnackbar({ icon: 'alert-circle', message: t('garage.actions.failed') }),
  });

  return { activateCar: activation.mutate, restoreCar: restoration.mutate };
}
