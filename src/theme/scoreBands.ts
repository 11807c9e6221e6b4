import type { ColorName } from './colors';

export interface ScoreBand {
  name: 'silky' | 'smooth' | 'uneven' | 'rough';
  color: ColorName;
}

export function getScoreBand(score: number): ScoreBand {
  if (score >= 90) return { name: 'silky', color: 'green' };
  if (score >= 75) return { name: 'smooth', color: 'blue' };
  if (score >= 50) return { name: 'uneven', color: 'amber' };
  return { name: 'rough', color: 'red' };
}
