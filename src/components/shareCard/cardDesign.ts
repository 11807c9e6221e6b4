import type { ComponentType } from 'react';

import type { CardContent, CardFormat } from '../../models/shareCard';

/** Designs are written in card units: a card is this many units wide at any size. */
export const CARD_WIDTH = 360;
export const CARD_HEIGHTS: Record<CardFormat, number> = { story: 640, post: 450, square: 360 };
const CARD_MARGIN = 24;

/** The least opacities of black that keep light text and a white route legible on a white photo. */
export const TEXT_SCRIM_OPACITY = 0.8;
export const ROUTE_SCRIM_OPACITY = 0.45;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PhotoFrame extends Box {
  /** Where the photo's focus goes, from the top of the card, as far as the photo allows. */
  focusY: number;
  cornerRadius?: number;
}

export interface OverlayProps {
  content: CardContent;
  format: CardFormat;
}

/** One style of card. Its overlay is drawn over the background and the photo. */
export interface CardDesign {
  backgroundColor: string;
  getPhotoFrame(format: CardFormat): PhotoFrame;
  Overlay: ComponentType<OverlayProps>;
}

/** A box that is centred horizontally, with `margin` on each side. */
export function createRowBox(y: number, height: number, margin = CARD_MARGIN): Box {
  return { x: margin, y, width: CARD_WIDTH - 2 * margin, height };
}

export function getBottom({ y, height }: Box): number {
  return y + height;
}
