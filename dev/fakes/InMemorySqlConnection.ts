import type { Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/platform/sql';
import { assertFreeSpace, type FakeDisk } from './FakeDisk';

const GROWING_STATEMENT = /^\s*(INSERT|REPLACE|UPDATE|CREATE)\b/i;
const TRANSACTION_START = /^\s*BEGIN\b[^;]*;?\s*$/i;
const TRANSACTION_END = /^\s*(COMMIT|ROLLBACK)\s*;?\s*$/i;

/** Real SQLite, compiled to WebAssembly by sql.js. */
export class InMemorySqlConnection implements SqlConnection {
  commitCount = 0;
  isInTransaction = false;
  onWrite?: () => void;
  private isTerminated = false;

  constructor(
    private readonly database: Database,
    private readonly disk: FakeDisk,
  ) {}

  executeScript(sql: string): Promise<void> {
    return this.runWrite(sql, () => void this.database.exec(sql));
  }

  executeStatement(sql: string, parameters: SqlValue[] = []): Promise<{ changedRowCount: number }> {
    return this.runWrite(sql, () => ({
      changedRowCount: this.database.run(sql, parameters).getRowsModified(),
    }));
  }

  selectRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.runOperation(() => {
      const statement = this.database.prepare(sql);
      try {
        statement.bind(parameters);
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    });
  }

  /** Returns the database file. No transaction may be open. sql.js resets the pragmas. */
  exportBytes(): Uint8Array {
    const foreignKeysSetting = this.database.exec('PRAGMA foreign_keys')[0].values[0][0];
    const bytes = this.database.export();
    this.database.exec(`PRAGMA foreign_keys = ${Number(foreignKeysSetting)}`);
    return bytes;
  }

  /** Simulates the end of the process: later calls never settle. Returns the committed data. */
  terminate(): Uint8Array {
    if (this.isInTransaction) this.database.exec('ROLLBACK');
    const bytes = this.exportBytes();
    this.isTerminated = true;
    this.database.close();
    return bytes;
  }

  private runWrite<Result>(sql: string, write: () => Result): Promise<Result> {
    return this.runOperation(() => {
      if (GROWING_STATEMENT.test(sql)) assertFreeSpace(this.disk);
      const result = write();
      if (TRANSACTION_START.test(sql)) this.isInTransaction = true;
      if (TRANSACTION_END.test(sql)) this.isInTransaction = false;
      if (!this.isInTransaction) {
        this.commitCount += 1;
        this.onWrite?.();
      }
      return result;
    });
  }

  private async runOperation<Result>(operation: () => Result): Promise<Result> {
    return this.isTerminated ? new Promise<never>(() => {}) : operation();
  }
}
