import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../sql';

const DATABASE_NAME = 'legato.db';

/**
 * Opens the file on first use. The transaction helpers of expo-sqlite are not exposed: one lets
 * overlapping calls roll each other back, and the other opens a connection without our pragmas.
 */
export function createExpoSqlConnection(): SqlConnection {
  let opening: Promise<SQLiteDatabase> | null = null;
  const getDatabase = () => {
    opening ??= openDatabaseAsync(DATABASE_NAME).catch((error: unknown) => {
      opening = null;
      throw error;
    });
    return opening;
  };

  return {
    executeScript: async (sql) => (await getDatabase()).execAsync(sql),
    async executeStatement(sql, parameters = []) {
      const { changes } = await (await getDatabase()).runAsync(sql, parameters);
      return { changedRowCount: changes };
    },
    selectRows: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      (await getDatabase()).getAllAsync<Row>(sql, parameters),
  };
}
