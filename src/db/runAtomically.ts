import type { SqlConnection } from '../platform/sql';

/** Runs `work` between BEGIN and COMMIT. The caller must have exclusive use of `connection`. */
export async function runAtomically<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on SQLITE_FULL; ROLLBACK then fails and must not replace `error`.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
