import type { Road, RoadRun } from '../../models/road';
import type { AccountServices } from '../account/createAccountServices';
import { compareWithEarlierRuns, type RankedRun, rankRuns, type RunComparison } from './runRanking';

export interface DatedRun extends RankedRun {
  /** The drive's, so that a run shows the same date as its drive. */
  timeZone: string | undefined;
}

export interface RoadWithRuns extends Road {
  /** In rank order. */
  runs: DatedRun[];
}

export interface DriveRoad {
  road: Road;
  /** The drive's best lap. */
  run: RoadRun;
  lapCount: number;
  comparison: RunComparison;
}

async function attachRuns(
  account: AccountServices,
  roads: Road[],
  runs: RoadRun[],
): Promise<RoadWithRuns[]> {
  const drives = runs.length > 0 ? await account.drives.listDriveStatistics() : [];
  const timeZonesByDriveId = new Map(drives.map(({ id, timeZone }) => [id, timeZone]));
  const runsByRoadId = new Map<string, RoadRun[]>(roads.map(({ id }) => [id, []]));
  for (const run of runs) runsByRoadId.get(run.roadId)?.push(run);

  return roads.map((road) => ({
    ...road,
    runs: rankRuns(runsByRoadId.get(road.id) ?? []).map((run) => ({
      ...run,
      timeZone: timeZonesByDriveId.get(run.driveId),
    })),
  }));
}

/** Newest road first. */
export async function listRoadsWithRuns(account: AccountServices): Promise<RoadWithRuns[]> {
  return attachRuns(account, await account.roads.listRoads(), await account.roads.listRuns());
}

export async function getRoadWithRuns(
  account: AccountServices,
  roadId: string,
): Promise<RoadWithRuns | null> {
  const road = await account.roads.getRoad(roadId);
  if (!road) return null;
  return (await attachRuns(account, [road], await account.roads.listRunsOfRoad(roadId)))[0];
}

/** The roads that a drive ran, in the order in which it reached them. */
export async function listDriveRoads(
  { roads }: AccountServices,
  driveId: string,
): Promise<DriveRoad[]> {
  const driveRuns = (await roads.listRunsOfDrive(driveId)).reverse();
  const driveRoads: DriveRoad[] = [];
  for (const roadId of new Set(driveRuns.map((run) => run.roadId))) {
    const road = await roads.getRoad(roadId);
    if (!road) continue;
    const laps = rankRuns(driveRuns.filter((run) => run.roadId === roadId));
    const comparison = compareWithEarlierRuns(laps[0], await roads.listRunsOfRoad(roadId));
    driveRoads.push({ road, run: laps[0], lapCount: laps.length, comparison });
  }
  return driveRoads;
}
