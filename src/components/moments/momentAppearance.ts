import type { Moment } from '../../models/drive';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../../theme/icons';

type MomentType = 'braking' | 'throttle' | 'cornering' | 'topSpeed' | 'peakCorner';

export const momentAppearances: Record<MomentType, { icon: IconName; color: ColorName }> = {
  braking: { icon: 'disc', color: 'red' },
  throttle: { icon: 'flash', color: 'amber' },
  cornering: { icon: 'return-up-forward', color: 'violet' },
  topSpeed: { icon: 'speedometer', color: 'secondaryText' },
  peakCorner: { icon: 'return-up-forward', color: 'violet' },
};

/** Combines a moment's kind and category into the one key that selects its icon and text. */
export function getMomentType({ kind, category }: Pick<Moment, 'kind' | 'category'>): MomentType {
  if (kind === 'topSpeed' || kind === 'peakCorner') return kind;
  return category ?? 'braking';
}
