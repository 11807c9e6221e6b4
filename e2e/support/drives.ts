import type { Page } from '@playwright/test';

import type { DriveOptions } from '../../dev/simulator/simulateDrive';
import type { NewDrive } from '../../src/services/drives/driveService';

const DAY_MS = 24 * 3600 * 1000;

export interface SimulatedDrive extends DriveOptions {
  daysAgo?: number;
  fields?: Partial<Omit<NewDrive, 'analysis'>>;
}

/** Saves simulated drives without the recording screens, and resolves to their ids. */
export function saveDrives(page: Page, drives: SimulatedDrive[]): Promise<string[]> {
  const datedDrives = drives.map(({ daysAgo = 0.1, ...drive }) => ({
    startedAt: Date.now() - Math.round(daysAgo * DAY_MS),
    ...drive,
  }));

  return page.evaluate(async (simulatedDrives) => {
    const { saveDrive, simulator } = window.legato;
    const ids = [];
    for (const { fields, ...options } of simulatedDrives) {
      ids.push(await saveDrive(simulator.simulateDrive(options), fields));
    }
    return ids;
  }, datedDrives);
}
