import type { SqlConnection } from '../platform/sql';
import type { Unsubscribe } from '../platform/subscription';
import { createSerialQueue } from '../utils/createSerialQueue';
import { migrateDatabase } from './migrations';
import { runAtomically } from './runAtomically';

/** `uploads` is any change to `pending_mutations`; `localEdits` is a new row that needs sending. */
export type ChangeTopic = 'cars' | 'drives' | 'roads' | 'uploads' | 'localEdits';

export interface ChangeEvent {
  topics: ReadonlySet<ChangeTopic>;
  /** Drives that were saved, imported or pulled. */
  newDriveIds: readonly string[];
}

export type SqlReader = Pick<SqlConnection, 'selectRows'>;

export interface Transaction extends Pick<SqlConnection, 'selectRows' | 'executeStatement'> {
  markChanged(...topics: ChangeTopic[]): void;
  markDriveAdded(driveId: string): void;
}

/**
 * Reads and transactions share one queue, so neither sees uncommitted rows. Code inside
 * `runTransaction` must therefore use its `transaction`: a call on the database would deadlock.
 */
export interface Database extends SqlReader {
  runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Rewrites the database file and empties the WAL, so that no deleted content remains in them. */
  eraseFreePages(): Promise<void>;
  /** The listener is called after each commit that marked a change. */
  subscribe(listener: (event: ChangeEvent) => void): Unsubscribe;
}

const databasesByConnection = new WeakMap<SqlConnection, Database>();

/** Returns one instance per connection, so the location task and the app share a queue. */
export function getDatabase(connection: SqlConnection): Database {
  const database = databasesByConnection.get(connection) ?? createDatabase(connection);
  databasesByConnection.set(connection, database);
  return database;
}

function createDatabase(connection: SqlConnection): Database {
  const enqueueJob = createSerialQueue();
  const listeners = new Set<(event: ChangeEvent) => void>();
  let isMigrated = false;

  function runExclusively<Result>(job: () => Promise<Result>): Promise<Result> {
    return enqueueJob(async () => {
      if (!isMigrated) {
        await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
        await migrateDatabase(connection);
        isMigrated = true;
      }
      return job();
    });
  }

  return {
    selectRows: (sql, parameters) => runExclusively(() => connection.selectRows(sql, parameters)),

    async runTransaction(work) {
      const topics = new Set<ChangeTopic>();
      const newDriveIds: string[] = [];
      const transaction: Transaction = {
        selectRows: (sql, parameters) => connection.selectRows(sql, parameters),
        executeStatement: (sql, parameters) => connection.executeStatement(sql, parameters),
        markChanged: (...changedTopics) => changedTopics.forEach((topic) => topics.add(topic)),
        markDriveAdded(driveId) {
          topics.add('drives');
          newDriveIds.push(driveId);
        },
      };
      const result = await runExclusively(() => runAtomically(connection, () => work(transaction)));
      if (topics.size > 0) listeners.forEach((listener) => listener({ topics, newDriveIds }));
      return result;
    },

    eraseFreePages: () =>
      runExclusively(() => connection.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);')),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
