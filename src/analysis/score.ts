import type { DriveScores, DriveSummary, Moment, PenaltyCategory } from './types';
import { clamp, roundTo } from './units';

export type ScoreBand = 'silky' | 'smooth' | 'uneven' | 'rough';

export const MIN_FULL_MOTION_COVERAGE = 0.8;
const SECONDS_PER_HOUR = 3600;

export const NO_SCORES: DriveScores = {
  flowScore: null,
  brakeScore: null,
  throttleScore: null,
  cornerScore: null,
  brakePointsLost: null,
  throttlePointsLost: null,
  cornerPointsLost: null,
};

export function getScoreBand(score: number): ScoreBand {
  if (score >= 90) return 'silky';
  if (score >= 75) return 'smooth';
  if (score >= 50) return 'uneven';
  return 'rough';
}

/** True for a score that lacks motion samples for more than 20% of the moving time. */
export function isBrakingOnly(drive: Pick<DriveSummary, 'flowScore' | 'motionCoverage'>): boolean {
  return drive.flowScore !== null && drive.motionCoverage < MIN_FULL_MOTION_COVERAGE;
}

/** Returns null when the category was not measured or `movingTimeS` is 0. */
export function computePointsPerHour(
  pointsLost: number | null,
  movingTimeS: number,
): number | null {
  if (pointsLost === null || movingTimeS <= 0) return null;
  return (pointsLost * SECONDS_PER_HOUR) / movingTimeS;
}

export function sumPointsLost(moments: readonly Pick<Moment, 'pointsLost'>[]): number {
  return roundTo(
    moments.reduce((sum, moment) => sum + moment.pointsLost, 0),
    1,
  );
}

export function computeScore(pointsLost: number): number {
  return clamp(Math.round(100 - pointsLost), 0, 100);
}

export function computeScores(moments: readonly Moment[], motionCoverage: number): DriveScores {
  const sumCategory = (category: PenaltyCategory) =>
    sumPointsLost(moments.filter((moment) => moment.category === category));
  const isFullyMeasured = motionCoverage >= MIN_FULL_MOTION_COVERAGE;
  return {
    flowScore: computeScore(sumPointsLost(moments)),
    brakeScore: computeScore(sumCategory('braking')),
    throttleScore: isFullyMeasured ? computeScore(sumCategory('throttle')) : null,
    cornerScore: isFullyMeasured ? computeScore(sumCategory('cornering')) : null,
    brakePointsLost: sumCategory('braking'),
    throttlePointsLost: isFullyMeasured ? sumCategory('throttle') : null,
    cornerPointsLost: isFullyMeasured ? sumCategory('cornering') : null,
  };
}
