import type { CardFormat, CardStyle } from '../../models/shareCard';
import type { PixelSize } from '../../platform/photos';
import type { Entitlements } from '../entitlements/entitlements';

export const CARD_PIXEL_SIZES: Record<CardFormat, PixelSize> = {
  story: { width: 1080, height: 1920 },
  post: { width: 1080, height: 1350 },
  square: { width: 1080, height: 1080 },
};

const PRO_STYLES: readonly CardStyle[] = ['poster', 'atlas'];

export function isCardStyleLocked(entitlements: Entitlements, style: CardStyle): boolean {
  return PRO_STYLES.includes(style) && !entitlements.canUseAllShareStyles;
}

/** Width divided by height. */
export function getCardAspectRatio(format: CardFormat): number {
  const { width, height } = CARD_PIXEL_SIZES[format];
  return width / height;
}
