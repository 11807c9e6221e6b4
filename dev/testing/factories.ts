import { randomUUID } from 'node:crypto';

import { simulateHardStop } from '../simulator/scenarios';
import { analyzeDrive } from '../../src/analysis/analyzeDrive';
import type { DriveAnalysis, DriveSummary } from '../../src/analysis/types';
import type { Me } from '../../src/api/types';
import type { CarFields } from '../../src/models/car';
import type { RoadRun } from '../../src/models/road';
import type { AccountServices } from '../../src/services/account/createAccountServices';
import type { NewDrive } from '../../src/services/drives/driveService';

export const PRO_SUBSCRIPTION = {
  tier: 'pro',
  proExpiresAt: '2099-01-01T00:00:00.000Z',
  proProductId: 'legato.pro.annual',
} satisfies Partial<Me>;

const CAR_FIELDS: CarFields = {
  make: 'Mazda',
  model: 'MX-5',
  year: 2019,
  powerKw: 135,
  drivetrain: 'rwd',
};

const SAMPLE_STARTED_AT_MS = Date.parse('2025-06-14T09:00:00Z');
let sampleAnalysis: Promise<DriveAnalysis> | undefined;

/** A short drive with one hard stop, analysed once per process. */
export function getSampleAnalysis(): Promise<DriveAnalysis> {
  sampleAnalysis ??= analyzeDrive(simulateHardStop({ startedAt: SAMPLE_STARTED_AT_MS }));
  return sampleAnalysis;
}

type DriveOverrides = Partial<NewDrive> & { summary?: Partial<DriveSummary> };

/** Saves the sample drive and resolves to its id. `summary` overrides computed values. */
export async function addDrive(
  account: AccountServices,
  { summary, ...overrides }: DriveOverrides = {},
): Promise<string> {
  const analysis = overrides.analysis ?? (await getSampleAnalysis());
  const durationMs = Date.parse(analysis.summary.endedAt) - Date.parse(analysis.summary.startedAt);
  const startedAt = summary?.startedAt ?? analysis.summary.startedAt;
  const endedAt = new Date(Date.parse(startedAt) + durationMs).toISOString();
  const drive: NewDrive = {
    id: randomUUID(),
    carId: null,
    audience: 'followers',
    timeZone: 'UTC',
    source: 'recorded',
    ...overrides,
    analysis: { ...analysis, summary: { ...analysis.summary, endedAt, ...summary } },
  };
  await account.drives.saveDrive(drive);
  return drive.id;
}

export function addCar(account: AccountServices, fields: Partial<CarFields> = {}): Promise<string> {
  return account.cars.createCar({ ...CAR_FIELDS, ...fields });
}

export function createRun(roadId: string, driveId: string, lapIndex = 0): RoadRun {
  return {
    roadId,
    driveId,
    lapIndex,
    startedAt: '2025-06-14T09:00:10.000Z',
    durationS: 60,
    flowScore: 95,
    isBrakingOnly: false,
    matchedAt: '2025-06-14T10:00:00.000Z',
  };
}

/** Saves a road with one run of `driveId` and resolves to the road's id. */
export async function addRoad(account: AccountServices, driveId: string): Promise<string> {
  const road = {
    id: randomUUID(),
    name: 'Quarry Pass',
    sourceDriveId: driveId,
    polyline: '_p~iF~ps|U_ibE?',
    startLat: 38.5,
    startLon: -120.2,
    endLat: 39.5,
    endLon: -120.2,
    lengthM: 111_000,
    cornerCount: 0,
    elevGainM: 0,
    createdAt: '2025-06-14T10:00:00.000Z',
  };
  await account.roads.createRoad(road, [createRun(road.id, driveId)]);
  return road.id;
}
