import type { SqlValue } from '../platform/sql';
import type { SqlReader, Transaction } from './database';

/** Values by column name. Table and column names come from code and are never user input. */
export type ColumnValues = Record<string, SqlValue | boolean>;

/** SQLite's default limit on the parameters of one statement is 32,766. */
const MAX_PARAMETER_COUNT = 30_000;

export function toSqlValue(value: SqlValue | boolean): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}

function listValues(values: ColumnValues): SqlValue[] {
  return Object.values(values).map(toSqlValue);
}

function buildCondition(where: ColumnValues): string {
  return Object.keys(where)
    .map((column) => `${column} = ?`)
    .join(' AND ');
}

export async function selectFirstRow<Row>(
  reader: SqlReader,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row | null> {
  const rows = await reader.selectRows<Row>(sql, parameters);
  return rows[0] ?? null;
}

export async function hasRow(
  reader: SqlReader,
  table: string,
  where: ColumnValues,
): Promise<boolean> {
  const sql = `SELECT 1 FROM ${table} WHERE ${buildCondition(where)} LIMIT 1`;
  return (await selectFirstRow(reader, sql, listValues(where))) !== null;
}

/** Inserts rows that have the columns of the first row, and returns how many were stored. */
export async function insertRows(
  transaction: Transaction,
  table: string,
  rows: readonly ColumnValues[],
  onConflict: 'ABORT' | 'IGNORE' | 'REPLACE' = 'ABORT',
): Promise<number> {
  if (rows.length === 0) return 0;
  const columns = Object.keys(rows[0]);
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  let insertedRowCount = 0;
  for (let start = 0; start < rows.length; start += batchSize) {
    const batch = rows.slice(start, start + batchSize);
    const { changedRowCount } = await transaction.executeStatement(
      `INSERT OR ${onConflict} INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => placeholders).join(', ')}`,
      batch.flatMap((row) => columns.map((column) => toSqlValue(row[column]))),
    );
    insertedRowCount += changedRowCount;
  }
  return insertedRowCount;
}

export async function updateRows(
  transaction: Transaction,
  table: string,
  changes: ColumnValues,
  where: ColumnValues,
): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  await transaction.executeStatement(
    `UPDATE ${table} SET ${assignments.join(', ')} WHERE ${buildCondition(where)}`,
    [...listValues(changes), ...listValues(where)],
  );
}

export async function deleteRows(
  transaction: Transaction,
  table: string,
  where: ColumnValues,
): Promise<void> {
  await transaction.executeStatement(
    `DELETE FROM ${table} WHERE ${buildCondition(where)}`,
    listValues(where),
  );
}
