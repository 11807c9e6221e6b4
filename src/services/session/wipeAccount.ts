import { createAccountRepository } from '../../db/accountRepository';
import { getDatabase } from '../../db/database';
import { createRecordingRepository } from '../../db/recordingRepository';
import type { DeviceServices } from '../../platform/deviceServices';
import { createAccountStorage, getAccountDirectories } from '../account/accountStorage';
import { getSampleCollector } from '../recording/SampleCollector';
import { removeTokens } from './tokenStore';

async function stopRecording(device: DeviceServices, accountId: string): Promise<void> {
  const recordings = createRecordingRepository(getDatabase(device.sql));
  const recording = await recordings.getRecordingOfAccount(accountId);
  if (!recording) return;
  const collector = getSampleCollector(device);
  await collector.stopCollecting();
  collector.releaseSamples(recording.id);
}

/**
 * Erases one account from the phone; other accounts keep their unsent data. The account's row
 * goes last and is marked first, so the next launch finishes a wipe that was interrupted.
 */
export async function wipeAccount(device: DeviceServices, accountId: string): Promise<void> {
  const accounts = createAccountRepository(getDatabase(device.sql));
  await accounts.setState(accountId, 'deleted');
  await stopRecording(device, accountId);

  const storage = createAccountStorage(device.keyValueStorage, accountId);
  for (const key of await storage.getAllKeys()) await storage.removeItem(key);

  const { documentDirectory, cacheDirectory } = getAccountDirectories(accountId);
  await device.files.deletePath(documentDirectory);
  await device.files.deletePath(cacheDirectory);
  await device.photos.clearImageCache();

  await removeTokens(device.secureStorage, accountId);
  await accounts.deleteAccount(accountId);
}
