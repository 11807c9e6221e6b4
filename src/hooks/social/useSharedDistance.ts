import type { PostCard } from '../../api/socialTypes';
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

/** A drive that rounds to 0 km did move, so it reads "<1 km". */
export function usePostDistance({ distanceKm }: PostCard): Quantity {
  const { value, unit, text } = useFormatSharedDistance()(Math.max(1, distanceKm));
  const prefix = distanceKm === 0 ? '<' : '';
  return { value: prefix + value, unit, text: prefix + text };
}
