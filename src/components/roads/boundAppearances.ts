import type { RangeBound } from '../../services/roads/rangeEditing';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../../theme/icons';

/** A road's start and end look the same as pins, map handles and slider handles. */
export const boundAppearances: Record<RangeBound, { icon: IconName; color: ColorName }> = {
  startM: { icon: 'play', color: 'green' },
  endM: { icon: 'flag', color: 'text' },
};
