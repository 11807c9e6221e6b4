import { analyzeDrive } from '../../src/analysis/analyzeDrive';
import type { Recording } from '../../src/analysis/samples';
import type { NewDrive } from '../../src/services/drives/driveService';
import type { DevAddresses } from '../addresses';
import type { BrowserDevice } from '../fakes/browser/createBrowserDevice';
import { replayRecording } from '../fakes/replayRecording';
import { simulateCruise, simulateHardStop, simulateManoeuvres } from '../simulator/scenarios';
import { simulateDrive } from '../simulator/simulateDrive';
import { createSessionControls, type SessionControls } from './sessionControls';

const simulator = { simulateCruise, simulateDrive, simulateHardStop, simulateManoeuvres };

/** `window.legato`, for end-to-end tests and the browser's console. */
export interface BrowserControls extends SessionControls {
  device: BrowserDevice;
  simulator: typeof simulator;
  /** Feeds the sensors at once. Call it between Start and Stop. */
  replay(recording: Recording): Promise<void>;
  /** Analyses and stores a drive without the recording screens, and resolves to its id. */
  saveDrive(recording: Recording, fields?: Partial<Omit<NewDrive, 'analysis'>>): Promise<string>;
}

declare global {
  interface Window {
    legato: BrowserControls;
    /** Set by end-to-end tests, before the page loads. It also hides the dev panel. */
    legatoAddresses?: DevAddresses;
  }
}

export function createBrowserControls(device: BrowserDevice, inboxUrl: string): BrowserControls {
  const sessionControls = createSessionControls(inboxUrl);
  return {
    ...sessionControls,
    device,
    simulator,
    replay: (recording) => replayRecording(device, recording),

    async saveDrive(recording, fields) {
      const { drives, profile } = await sessionControls.getAccount();
      const drive: NewDrive = {
        id: device.crypto.createUuid(),
        analysis: await analyzeDrive(recording),
        carId: null,
        audience: profile.getMe().defaultAudience,
        timeZone: device.clock.getTimeZone(),
        source: 'recorded',
        ...fields,
      };
      await drives.saveDrive(drive);
      return drive.id;
    },
  };
}
