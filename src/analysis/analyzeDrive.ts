import { findMoments } from './events/findMoments';
import { buildGpsTrack } from './fixes/buildGpsTrack';
import { computeSpeedCoverage, createMotionCoverage } from './motion/coverage';
import { estimateAcceleration } from './motion/estimateAcceleration';
import { buildRoutes } from './route/buildRoutes';
import type { Recording } from './samples';
import { continueImmediately } from './scheduling';
import { computeScores, MIN_FULL_MOTION_COVERAGE, NO_SCORES } from './score';
import { computeStatistics, isTooShortToScore } from './statistics/computeStatistics';
import { buildSegments } from './track/buildSegments';
import type { DriveAnalysis, PenaltyCategory, Track, UnscoredReason, YieldControl } from './types';

/** Stored with each drive. Increment it when the same samples would give a different result. */
const ANALYSIS_VERSION = 1;
/** With less, most of the drive would count as smooth only because it was not measured. */
const MIN_SPEED_COVERAGE = 0.5;
/** The share of the total time that has elapsed after each stage. */
const PROGRESS = { fixes: 0.15, statistics: 0.25, acceleration: 0.85, moments: 0.95 };

export interface AnalysisOptions {
  yieldControl?: YieldControl;
  /** Receives increasing fractions from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

function getScoredCategories(reason: UnscoredReason | null, coverage: number): PenaltyCategory[] {
  if (reason !== null) return [];
  return coverage < MIN_FULL_MOTION_COVERAGE ? ['braking'] : ['braking', 'throttle', 'cornering'];
}

/** Turns raw samples into a drive. docs/scoring.md describes each stage. */
export async function analyzeDrive(
  recording: Recording,
  { yieldControl = continueImmediately, onProgress = () => {} }: AnalysisOptions = {},
): Promise<DriveAnalysis> {
  const gpsTrack = await buildGpsTrack(recording, yieldControl);
  onProgress(PROGRESS.fixes);
  const statistics = await computeStatistics(gpsTrack, yieldControl);
  onProgress(PROGRESS.statistics);

  await yieldControl();
  const hasSpeedData = computeSpeedCoverage(gpsTrack) >= MIN_SPEED_COVERAGE;
  const signals = hasSpeedData
    ? await estimateAcceleration(gpsTrack, recording.motion, yieldControl, (fraction) =>
        onProgress(PROGRESS.statistics + fraction * (PROGRESS.acceleration - PROGRESS.statistics)),
      )
    : [];
  const { fixes, gapIndices, hasReportedSpeed } = gpsTrack;
  const track: Track = { fixes, gapIndices, hasReportedSpeed, acceleration: [] };
  for (const signal of signals)
    track.acceleration.push(...(await buildSegments(signal, yieldControl)));

  const motionCoverage = createMotionCoverage(track)(-Infinity, Infinity);
  const speedReason = hasSpeedData ? null : 'noSpeedData';
  const unscoredReason: UnscoredReason | null = isTooShortToScore(statistics)
    ? 'tooShort'
    : speedReason;
  const categories = getScoredCategories(unscoredReason, motionCoverage);
  const moments = await findMoments(track, signals, categories, yieldControl);
  onProgress(PROGRESS.moments);

  const routes = await buildRoutes(track, yieldControl);
  onProgress(1);
  const summary = {
    analysisVersion: ANALYSIS_VERSION,
    startedAt: new Date(fixes.t.at(0) ?? recording.startedAt).toISOString(),
    endedAt: new Date(fixes.t.at(-1) ?? recording.startedAt).toISOString(),
    ...statistics,
    ...(unscoredReason === null ? computeScores(moments, motionCoverage) : NO_SCORES),
    motionCoverage,
    unscoredReason,
    ...routes,
  };
  return { summary, moments, track };
}
