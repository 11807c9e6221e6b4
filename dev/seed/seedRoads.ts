import { findTwistiestRange } from '../../src/analysis/roads/findTwistiestRange';
import { createRoadFromDrive } from '../../src/services/roads/createRoadFromDrive';
import type { MemberSession } from './memberSession';

/** Consecutive drives follow different routes, so each of the newest drives gives another road. */
const ROAD_NAMES = ['Larch Pass', 'Reservoir road', 'Old quarry climb'];

/** Saves the roads that a Pro member does not have yet, and uploads the runs of all drives. */
export async function seedRoads({ member, account, device }: MemberSession): Promise<void> {
  if (!member.isPro) return;
  const storedNames = (await account.roads.listRoads()).map(({ name }) => name);
  const drives = await account.drives.listDrives({ limit: ROAD_NAMES.length });

  for (const [index, { id: driveId }] of drives.entries()) {
    const name = ROAD_NAMES[index];
    if (storedNames.includes(name)) continue;
    const range = findTwistiestRange(await account.tracks.loadTrack(driveId));
    if (!range) throw new Error(`Drive ${driveId} has no range that is long enough for a road`);
    await createRoadFromDrive(account, { id: device.crypto.createUuid(), name, driveId, range });
  }
  await account.roadMatcher.matchPendingDrives();
  await account.sync.synchronize();
}
