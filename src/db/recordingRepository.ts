import type { UnsavedRecording } from '../models/recording';
import type { Database } from './database';
import { deleteRows, insertRows, selectFirstRow, updateRows } from './statements';

export type RecordingChanges = Partial<
  Pick<UnsavedRecording, 'carId' | 'audience' | 'stoppedAtMs'>
>;

export interface RecordingRepository {
  getRecordingOfAccount(accountId: string): Promise<UnsavedRecording | null>;
  /** Looks across accounts, because the location task runs without a session. */
  getActiveRecording(): Promise<UnsavedRecording | null>;
  createRecording(recording: UnsavedRecording): Promise<void>;
  updateRecording(id: string, changes: RecordingChanges): Promise<void>;
  /** Deletes its samples too. */
  deleteRecording(id: string): Promise<void>;
}

export function createRecordingRepository(database: Database): RecordingRepository {
  return {
    getRecordingOfAccount: (accountId) =>
      selectFirstRow(database, 'SELECT * FROM recordings WHERE accountId = ?', [accountId]),

    getActiveRecording: () =>
      selectFirstRow(
        database,
        'SELECT * FROM recordings WHERE stoppedAtMs IS NULL ORDER BY startedAtMs DESC LIMIT 1',
      ),

    createRecording: (recording) =>
      database.runTransaction(async (transaction) => {
        await insertRows(transaction, 'recordings', [{ ...recording }]);
      }),

    updateRecording: (id, changes) =>
      database.runTransaction((transaction) =>
        updateRows(transaction, 'recordings', changes, { id }),
      ),

    deleteRecording: (id) =>
      database.runTransaction((transaction) => deleteRows(transaction, 'recordings', { id })),
  };
}
