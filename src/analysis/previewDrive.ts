import { buildGpsTrack } from './fixes/buildGpsTrack';
import { buildOwnerRoutes } from './route/buildRoutes';
import type { Recording } from './samples';
import { continueImmediately } from './scheduling';
import { computeDriveLength, isTooShortToScore } from './statistics/computeStatistics';
import type { DriveSummary, YieldControl } from './types';

export interface DrivePreview extends Pick<
  DriveSummary,
  'distanceM' | 'movingTimeS' | 'polyline' | 'thumbnailPolyline'
> {
  isTooShort: boolean;
}

/** The values of the final summary that need no motion samples, for the save sheet. */
export async function previewDrive(
  recording: Omit<Recording, 'motion'>,
  yieldControl: YieldControl = continueImmediately,
): Promise<DrivePreview> {
  const track = await buildGpsTrack(recording, yieldControl);
  const length = computeDriveLength(track);
  return {
    ...length,
    ...(await buildOwnerRoutes(track, yieldControl)),
    isTooShort: isTooShortToScore(length),
  };
}
