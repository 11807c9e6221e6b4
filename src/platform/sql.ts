export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection. Callers serialise their own transactions. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  executeStatement(sql: string, parameters?: SqlValue[]): Promise<{ changedRowCount: number }>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}
