import { createAccountRepository } from '../../db/accountRepository';
import { getDatabase } from '../../db/database';
import type { DeviceServices } from '../../platform/deviceServices';
import { createAccountStorage, getAccountDirectories } from '../account/accountStorage';
import { removeTokens } from './tokenStore';

/**
 * Erases one account from the phone; other accounts keep their unsent data. The account's row
 * goes last and is marked first, so the next launch finishes a wipe that was interrupted.
 */
export async function wipeAccount(device: DeviceServices, accountId: string): Promise<void> {
  const accounts = createAccountRepository(getDatabase(device.sql));
  await accounts.setState(accountId, 'deleted');

  const storage = createAccountStorage(device.keyValueStorage, accountId);
  for (const key of await storage.getAllKeys()) await storage.removeItem(key);

  const { documentDirectory, cacheDirectory } = getAccountDirectories(accountId);
  await device.files.deletePath(documentDirectory);
  await device.files.deletePath(cacheDirectory);
  await device.photos.clearImageCache();

  await removeTokens(device.secureStorage, accountId);
  await accounts.deleteAccount(accountId);
}
