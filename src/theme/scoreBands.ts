import { getScoreBand } from '../analysis/score';
import type { ColorName } from './colors';

const BAND_COLORS = { silky: 'green', smooth: 'blue', uneven: 'amber', rough: 'red' } as const;

export function getScoreColor(score: number): ColorName {
  return BAND_COLORS[getScoreBand(score)];
}
