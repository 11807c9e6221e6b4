import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { UploadState } from '../../models/upload';
import { canAddCar } from '../../services/entitlements/entitlements';
import { getEntryUploadState } from '../../services/outbox/getEntryUploadState';
import { type CarWithPhoto, useCars, useSelectableCars } from '../useCars';
import { useEntitlements } from '../useEntitlements';
import { useIsOnline } from '../useIsOnline';
import { useAccountServices } from '../useServices';
import { useSyncStatus } from '../useSync';

export interface GarageCar extends CarWithPhoto {
  /** `current` is preselected for the next drive; `inactive` cannot be chosen after a downgrade. */
  status: 'current' | 'available' | 'inactive';
}

interface Garage {
  /** The cars that are not archived, the current one first. */
  cars: GarageCar[];
  archivedCars: CarWithPhoto[];
  canAddCar: boolean;
  canCompare: boolean;
  hasInactiveCars: boolean;
  /** Also true while an empty garage may still be filled by a restore. */
  isLoading: boolean;
  isError: boolean;
  reload(): void;
}

export function useGarage(): Garage {
  const { data: allCars = [], isPending, isError, refetch } = useCars();
  const { cars, selectableCarIds, defaultCarId } = useSelectableCars();
  const entitlements = useEntitlements();
  const { isRestored, hasFailed } = useSyncStatus();
  const isRestoring = useIsOnline() && !isRestored && !hasFailed;

  function getStatus({ id }: CarWithPhoto): GarageCar['status'] {
    if (id === defaultCarId) return 'current';
    return selectableCarIds.includes(id) ? 'available' : 'inactive';
  }

  return {
    cars: cars
      .map((car) => ({ ...car, status: getStatus(car) }))
      .sort(
        (first, second) => Number(second.id === defaultCarId) - Number(first.id === defaultCarId),
      ),
    archivedCars: allCars.filter((car) => car.archivedAt !== null),
    canAddCar: canAddCar(entitlements, allCars),
    canCompare: allCars.length > 1,
    hasInactiveCars: selectableCarIds.length < cars.length,
    isLoading: isPending || (allCars.length === 0 && isRestoring),
    isError,
    reload: () => void refetch(),
  };
}

export function useCarPhotoUpload(carId: string): UploadState {
  const { queue } = useAccountServices().carPhotos;
  const entry = useStore(queue.store, ({ entries }) => entries.find(({ id }) => id === carId));
  return getEntryUploadState(entry);
}

export function useRemoveCar(): UseMutationResult<unknown, Error, string> {
  const { cars } = useAccountServices();
  return useMutation({ mutationFn: (id) => cars.removeCar(id) });
}
