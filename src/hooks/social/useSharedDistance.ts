import type { Quantity } from '../../utils/quantityFormatters';
import { useFormatters } from '../useFormatters';

export function convertSharedDistanceToM(distanceKm: number): number {
  return distanceKm * 1000;
}

/** Other people get whole kilometres, so a decimal would claim a precision that is not there. */
export function useFormatSharedDistance(): (distanceKm: number) => Quantity {
  const format = useFormatters();
  return (distanceKm) => format.distance(convertSharedDistanceToM(distanceKm), 0);
}
