import { randomUUID } from 'node:crypto';

import { analyzeDrive } from '../../src/analysis/analyzeDrive';
import type { Recording } from '../../src/analysis/samples';
import type { DriveAnalysis } from '../../src/analysis/types';
import type { AccountServices } from '../../src/services/account/createAccountServices';
import { createRoadFromDrive } from '../../src/services/roads/createRoadFromDrive';
import { addDrive } from './factories';
import { DEFAULT_ORIGIN } from '../simulator/sensors';
import { type ScenarioOptions, simulateCruise, simulateHardStop } from '../simulator/scenarios';

/* Every drive here goes east from the simulator's origin, and the road lies along them. */

export const ROAD_RANGE = { startM: 200, endM: 1100 };
export const DISTANT_ORIGIN = { ...DEFAULT_ORIGIN, lat: DEFAULT_ORIGIN.lat + 1 };

const SCENARIOS = { smooth: simulateCruise, rough: simulateHardStop };
const analysesByKey = new Map<string, Promise<DriveAnalysis>>();

/** Analyses each scenario once per process, because that dominates a test's time. */
async function addScenario(
  account: AccountServices,
  name: keyof typeof SCENARIOS,
  dayOfJune: number,
  options?: ScenarioOptions,
) {
  const key = JSON.stringify([name, dayOfJune, options]);
  const startedAt = Date.UTC(2025, 5, dayOfJune, 9);
  const analysis =
    analysesByKey.get(key) ?? analyzeDrive(SCENARIOS[name]({ startedAt, ...options }));
  analysesByKey.set(key, analysis);
  return addDrive(account, { analysis: await analysis });
}

export async function addRecording(account: AccountServices, recording: Recording) {
  return addDrive(account, { analysis: await analyzeDrive(recording) });
}

/** 2 km that score 100. */
export function addSmoothDrive(account: AccountServices, dayOfJune = 1, options?: ScenarioOptions) {
  return addScenario(account, 'smooth', dayOfJune, options);
}

/** A drive with one hard stop inside ROAD_RANGE. */
export function addRoughDrive(account: AccountServices, dayOfJune = 1) {
  return addScenario(account, 'rough', dayOfJune);
}

/** Saves ROAD_RANGE of the drive as a road and resolves to the road's id. */
export async function addRoadFromDrive(account: AccountServices, driveId: string) {
  const id = randomUUID();
  await createRoadFromDrive(account, { id, name: 'Larch Pass', driveId, range: ROAD_RANGE });
  return id;
}
