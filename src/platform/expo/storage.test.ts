import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';

import { createExpoSqlConnection } from './sql';
import { expoSecureStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const database = { execAsync: jest.fn(), runAsync: jest.fn(async () => ({ changes: 2 })) };

beforeEach(() => {
  jest.mocked(openDatabaseAsync).mockReset();
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as never);
});

describe('the keychain', () => {
  test('stores items so that they are readable while the phone is locked', async () => {
    await expoSecureStorage.setItem('tokens', 'secret');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', 'secret', {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });

  test('does not report a failed read as an absent item', async () => {
    jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('locked'));

    await expect(expoSecureStorage.getItem('tokens')).rejects.toThrow('locked');
  });
});

describe('the SQLite connection', () => {
  test('opens once for concurrent calls', async () => {
    const connection = createExpoSqlConnection();

    await Promise.all([connection.executeScript('BEGIN'), connection.executeScript('COMMIT')]);

    expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
  });

  test('opens again after a failure', async () => {
    jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('unable to open'));
    const connection = createExpoSqlConnection();
    await expect(connection.executeScript('BEGIN')).rejects.toThrow('unable to open');

    const result = await connection.executeStatement('DELETE FROM cars');

    expect(result).toEqual({ changedRowCount: 2 });
  });
});
