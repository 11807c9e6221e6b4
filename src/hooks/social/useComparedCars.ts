import type { ProfileCar } from '../../api/socialTypes';
import type { ComparedCar } from '../../utils/carComparison';
import { useMediaUrl } from '../useMediaUrl';
import { convertSharedDistanceToM } from './useSharedDistance';

/** Converts another user's cars to the shape that the garage's components take. */
export function useComparedCars(cars: ProfileCar[]): ComparedCar[] {
  const resolveMediaUrl = useMediaUrl();
  return cars.map(({ totals, ...car }) => ({
    ...car,
    photoUri: resolveMediaUrl(car.photoUrl),
    avgScore: totals.avgScore,
    driveCount: totals.driveCount,
    distanceM: convertSharedDistanceToM(totals.distanceKm),
  }));
}
