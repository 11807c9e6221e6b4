import { getLocalDate } from '../../utils/calendar';
import type { AccountServices } from '../account/createAccountServices';
import { createYieldControl } from '../createYieldControl';
import { addAccountData } from './addAccountData';
import { addDrives, listAllDrives } from './addDrives';
import { ExportArchive } from './ExportArchive';
import {
  explainFailure,
  type ExportContext,
  type ExportOptions,
  type ExportProgress,
} from './exportContext';
import { ExportError } from './ExportError';

const ZIP_MIME_TYPE = 'application/zip';
/** The part of the progress bar that the drives take. */
const DRIVES_START = 0.05;
const DRIVES_END = 0.95;

export interface ExportFile {
  name: string;
  /** A FileStorage path. */
  path: string;
  byteCount: number;
  driveCount: number;
}

/** Drives, cars and roads are read locally, so other phones' changes must have arrived. */
async function pullLatestChanges({ sync, device }: AccountServices): Promise<void> {
  await sync.synchronize();
  if (sync.store.getState().hasPulled) return;
  throw new ExportError({ reason: device.network.isOnline() ? 'server' : 'connection' });
}

async function writeArchive(
  { account, archive }: ExportContext,
  onProgress: (fraction: number) => void,
): Promise<Omit<ExportFile, 'driveCount'>> {
  const { files, clock } = account.device;
  const directory = `${account.cacheDirectory}/export`;
  const name = `legato-export-${getLocalDate(clock.getTimeMs(), clock.getTimeZone())}.zip`;
  const path = `${directory}/${name}`;
  // Another app may still read a file after the share sheet closes, so only a later export removes it.
  await files.deletePath(directory);
  const writer = files.openWriter(path);
  try {
    const byteCount = await archive.writeTo(writer, onProgress).finally(() => writer.close());
    return { name, path, byteCount };
  } catch (error) {
    await files.deletePath(path);
    throw error;
  }
}

/**
 * Writes everything that is stored about the account to one ZIP in the cache. Rejects, leaving no
 * file, when `signal` aborts, and with ExportError when any part is unavailable.
 */
export async function exportAccount(
  account: AccountServices,
  options: ExportOptions,
): Promise<ExportFile> {
  if (!account.profile.getEntitlements().canExport)
    throw new ExportError({ reason: 'proRequired' });
  const yieldControl = createYieldControl(options.signal);
  const context = { ...options, account, yieldControl, archive: new ExportArchive(yieldControl) };
  let progress: ExportProgress = {
    stage: 'account',
    fraction: 0,
    exportedDriveCount: 0,
    driveCount: 0,
  };
  const reportProgress = (changes: Partial<ExportProgress>) => {
    progress = { ...progress, ...changes };
    options.onProgress?.(progress);
  };

  await pullLatestChanges(account);
  await addAccountData(context);
  const driveIds = (await listAllDrives(context)).map(({ id }) => id);
  reportProgress({ stage: 'drives', fraction: DRIVES_START, driveCount: driveIds.length });
  const driveCount = await addDrives(context, driveIds, (exportedDriveCount) => {
    const fraction =
      DRIVES_START + ((DRIVES_END - DRIVES_START) * exportedDriveCount) / driveIds.length;
    reportProgress({ fraction, exportedDriveCount });
  });
  const writing = writeArchive(context, (fraction) =>
    reportProgress({ stage: 'file', fraction: DRIVES_END + (1 - DRIVES_END) * fraction }),
  );
  return { ...(await explainFailure(writing, { reason: 'storage' })), driveCount };
}

export function shareExport({ device }: AccountServices, { path }: ExportFile): Promise<void> {
  return device.sharing.shareFile(device.files.getUri(path), ZIP_MIME_TYPE);
}
