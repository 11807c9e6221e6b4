import type { Coordinate } from '../analysis/samples';
import type { ScoreBand } from '../analysis/score';
import type { Quantity } from '../utils/quantityFormatters';

export const CARD_STYLES = ['classic', 'ring', 'print', 'poster', 'atlas'] as const;
export const CARD_FORMATS = ['story', 'post', 'square'] as const;

export type CardStyle = (typeof CARD_STYLES)[number];
export type CardFormat = (typeof CARD_FORMATS)[number];

export interface CardStatistic {
  label: string;
  value: string;
  unit?: string;
  /** `value` is a phrase such as "Not measured", not a number. */
  isPhrase?: boolean;
}

export interface DistanceMark {
  /** In the user's unit of distance. */
  distance: number;
  coordinate: Coordinate;
}

export interface ElevationPoint {
  distanceM: number;
  altM: number;
}

/**
 * Everything that a card can show, formatted for the user. Designs receive this and never a Drive,
 * so they have no access to speeds, durations or the hidden ends of the route.
 */
export interface CardContent {
  title: string;
  longDate: string;
  weekdayDate: string;
  carName: string | null;
  polyline: string[];
  distanceMarks: DistanceMark[];
  elevationProfile: ElevationPoint[];
  distance: CardStatistic & Quantity;
  /** "kilometres" or "miles". */
  distanceUnitName: string;
  corners: CardStatistic;
  cornerCount: number;
  climb: CardStatistic & Quantity;
  twistIndex: CardStatistic;
  /** Its value is the reason when `score` is null. */
  smoothness: CardStatistic;
  score: { value: number; band: ScoreBand; isBrakingOnly: boolean } | null;
  categoryScores: CardStatistic[];
}

/** A point of a photo, as fractions of its width and height. */
export interface PhotoFocus {
  x: number;
  y: number;
}
