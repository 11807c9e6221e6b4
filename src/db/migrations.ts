import type { SqlConnection } from '../platform/sql';
import { runAtomically } from './runAtomically';
import { ACCOUNT_TABLES } from './schema/accountTables';
import { DRIVE_TABLES } from './schema/driveTables';
import { RECORDING_TABLES } from './schema/recordingTables';
import { ROAD_MATCH_TABLES } from './schema/roadMatchTables';
import { ROAD_TABLES } from './schema/roadTables';

/** The script at index n migrates `user_version` n to n + 1. Never edit a released script. */
export const MIGRATIONS: readonly string[] = [
  ACCOUNT_TABLES + DRIVE_TABLES + ROAD_TABLES + RECORDING_TABLES,
  ROAD_MATCH_TABLES,
];

export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [{ user_version: storedVersion }] = await connection.selectRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database user_version ${storedVersion} is newer than the supported ${migrations.length}`,
    );
  }
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await runAtomically(connection, () =>
      connection.executeScript(`${migrations[version]}\nPRAGMA user_version = ${version + 1};`),
    );
  }
}
