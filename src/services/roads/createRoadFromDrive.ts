import { buildRoad } from '../../analysis/roads/buildRoad';
import type { DistanceRange } from '../../analysis/types';
import type { AccountServices } from '../account/createAccountServices';
import { findRuns } from './findRuns';

export interface NewRoad {
  id: string;
  name: string;
  driveId: string;
  range: DistanceRange;
}

/**
 * Stores a part of a drive as a road, in one transaction with that drive's runs. Idempotent on
 * `id`. The road matcher finds the runs of other drives afterwards.
 */
export async function createRoadFromDrive(
  account: AccountServices,
  { id, name, driveId, range }: NewRoad,
): Promise<void> {
  const { roads, tracks, profile, device, signal } = account;
  if (!profile.getEntitlements().canUseRoads) {
    throw new Error('Creating a road requires the canUseRoads entitlement');
  }
  if (await roads.getRoad(id)) return;

  const track = await tracks.loadTrack(driveId, signal);
  const createdAt = new Date(device.clock.getTimeMs()).toISOString();
  const road = { ...buildRoad(track, range), id, name, sourceDriveId: driveId, createdAt };
  await roads.createRoad(road, await findRuns(account, [road], driveId, track));
}
