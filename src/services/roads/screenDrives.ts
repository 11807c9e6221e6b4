import { decodeRoute } from '../../analysis/polyline';
import { isRoadCandidate } from '../../analysis/roads/candidates';
import type { DriveRepository } from '../../db/driveRepository';
import type { RoadMatchRepository, Screening } from '../../db/roadMatchRepository';
import { createYieldControl } from '../createYieldControl';

/**
 * Tests new drives against every road, and new roads against every drive, by the drives' routes
 * alone. The result is stored in one transaction, so an interrupted screening is repeated.
 */
export async function screenDrives(
  repository: RoadMatchRepository,
  drives: DriveRepository,
  signal: AbortSignal,
): Promise<void> {
  const roads = await repository.listRoadEnds();
  if (roads.length === 0) return;
  const newRoads = roads.filter(({ isScreened }) => !isScreened);
  const driveRows = await repository.listDrives({ includeScreened: newRoads.length > 0 });
  if (driveRows.length === 0) return;

  const yieldControl = createYieldControl(signal);
  const candidates: Screening['candidates'] = [];
  for (const { id: driveId, isScreened } of driveRows) {
    const route = decodeRoute((await drives.getDrive(driveId))?.polyline ?? []);
    for (const road of isScreened ? newRoads : roads) {
      if (isRoadCandidate(road, route)) candidates.push({ roadId: road.id, driveId });
      await yieldControl();
    }
  }
  await repository.storeScreening({
    roadIds: newRoads.map(({ id }) => id),
    driveIds: driveRows.map(({ id }) => id),
    candidates,
  });
}
