import { matchRoads } from '../../analysis/roads/matchRoad';
import type { Track } from '../../analysis/types';
import type { RoadRecord, RoadRun } from '../../models/road';
import type { AccountScope } from '../account/accountScope';
import { createYieldControl } from '../createYieldControl';
import type { DriveService } from '../drives/driveService';

/** Resolves to the drive's runs of `roads`, or to none when the drive was deleted. */
export async function findRuns(
  { drives, device, signal }: AccountScope & { drives: DriveService },
  roads: readonly Pick<RoadRecord, 'id' | 'polyline'>[],
  driveId: string,
  track: Track,
): Promise<RoadRun[]> {
  const drive = await drives.getDrive(driveId);
  if (!drive) return [];
  const moments = await drives.listMoments(driveId);
  const matchableDrive = { track, moments, flowScore: drive.flowScore };
  const matches = await matchRoads(roads, matchableDrive, createYieldControl(signal));
  const matchedAt = new Date(device.clock.getTimeMs()).toISOString();
  return matches.map((match) => ({ ...match, driveId, matchedAt }));
}
