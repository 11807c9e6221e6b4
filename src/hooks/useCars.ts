import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { resolveMediaUrl } from '../api/media';
import type { Car } from '../models/car';
import type { DeviceServices } from '../platform/deviceServices';
import { type CarSelection, getCarSelection } from '../services/entitlements/entitlements';
import { useEntitlements } from './useEntitlements';
import { useLocalQuery } from './useLocalQuery';
import { useMe } from './useMe';
import { useAccountServices } from './useServices';

export interface CarWithPhoto extends Car {
  /** Absolute, for an image component. */
  photoUri: string | null;
  thumbnailUri: string | null;
}

interface SelectableCars extends CarSelection {
  /** The cars that are not archived. */
  cars: CarWithPhoto[];
  isLoading: boolean;
}

function attachPhotoUris(car: Car, { files, apiUrl }: DeviceServices): CarWithPhoto {
  const localUri = car.photoPath && files.getUri(car.photoPath);
  return {
    ...car,
    photoUri: localUri ?? resolveMediaUrl(apiUrl, car.photoUrl),
    thumbnailUri: localUri ?? resolveMediaUrl(apiUrl, car.photoThumbnailUrl),
  };
}

/** Oldest first, archived cars included. */
export function useCars(): UseQueryResult<CarWithPhoto[]> {
  const { cars, device } = useAccountServices();
  return useLocalQuery({
    key: ['cars'],
    topics: ['cars', 'drives', 'uploads'],
    read: async () => (await cars.listCars()).map((car) => attachPhotoUris(car, device)),
  });
}

/** Null while loading, and for an id that is null or unknown. */
export function useCar(id: string | null): CarWithPhoto | null {
  return useCars().data?.find((car) => car.id === id) ?? null;
}

export function useSelectableCars(): SelectableCars {
  const { data, isLoading } = useCars();
  const entitlements = useEntitlements();
  const { activeCarId } = useMe();
  return useMemo(() => {
    const cars = data?.filter((car) => car.archivedAt === null) ?? [];
    return { cars, isLoading, ...getCarSelection(entitlements, cars, activeCarId) };
  }, [data, isLoading, entitlements, activeCarId]);
}
