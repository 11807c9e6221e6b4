import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { getDatabase, type Transaction } from './database';
import { migrateDatabase, MIGRATIONS } from './migrations';
import { insertRows } from './statements';

async function openDatabase() {
  const { sql } = await createFakeDevice();
  const database = getDatabase(sql);
  const listIds = async () =>
    (await database.selectRows<{ id: string }>('SELECT id FROM accounts')).map(({ id }) => id);
  return { sql, database, listIds };
}

function insertAccounts(transaction: Transaction, ids: string[]) {
  const rows = ids.map((id) => ({ id, profileJson: '{}', state: 'signedOut' }));
  return insertRows(transaction, 'accounts', rows);
}

async function insertThenFail(transaction: Transaction) {
  await insertAccounts(transaction, ['failed']);
  transaction.markChanged('cars');
  throw new Error('Failed');
}

describe('transactions', () => {
  it('shares one queue between the users of a connection', async () => {
    const { sql, database } = await openDatabase();

    expect(getDatabase(sql)).toBe(database);
  });

  it('rolls back a failed transaction without affecting an overlapping one', async () => {
    const { database, listIds } = await openDatabase();

    await Promise.allSettled([
      database.runTransaction((transaction) => insertAccounts(transaction, ['kept'])),
      database.runTransaction(insertThenFail),
    ]);

    expect(await listIds()).toEqual(['kept']);
  });

  it('does not let a read see uncommitted rows', async () => {
    const { database, listIds } = await openDatabase();
    let overlappingRead: Promise<string[]> | undefined;

    const failure = database.runTransaction(async (transaction) => {
      await insertAccounts(transaction, ['uncommitted']);
      overlappingRead = listIds();
      await insertThenFail(transaction);
    });

    await expect(failure).rejects.toThrow('Failed');
    expect(await overlappingRead).toEqual([]);
  });

  it('reports the original error when SQLite has already rolled back', async () => {
    const { database } = await openDatabase();

    const failure = database.runTransaction(async (transaction) => {
      await transaction.executeStatement('ROLLBACK');
      throw new Error('database or disk is full');
    });

    await expect(failure).rejects.toThrow('disk is full');
  });

  it('announces committed changes only', async () => {
    const { database } = await openDatabase();
    const listener = jest.fn();
    database.subscribe(listener);

    await Promise.allSettled([
      database.runTransaction(insertThenFail),
      database.runTransaction(async (transaction) => transaction.markChanged('roads')),
    ]);

    expect(listener.mock.calls).toEqual([[{ topics: new Set(['roads']), newDriveIds: [] }]]);
  });

  it('inserts more values than one statement can take', async () => {
    const { database } = await openDatabase();
    const ids = Array.from({ length: 11_000 }, (_, index) => String(index));

    const rowCount = await database.runTransaction((transaction) =>
      insertAccounts(transaction, ids),
    );

    expect(rowCount).toBe(ids.length);
  });
});

describe('migrations', () => {
  it('runs only the scripts after the stored version and keeps the rows', async () => {
    const { sql, database } = await openDatabase();
    await database.runTransaction((transaction) => insertAccounts(transaction, ['kept']));

    await migrateDatabase(sql, [...MIGRATIONS, 'ALTER TABLE accounts ADD COLUMN note TEXT;']);

    expect(await sql.selectRows('SELECT id, note FROM accounts')).toEqual([
      { id: 'kept', note: null },
    ]);
  });

  it('leaves the version and the data unchanged when a script fails', async () => {
    const { sql, database, listIds } = await openDatabase();
    await database.runTransaction((transaction) => insertAccounts(transaction, ['kept']));

    const failure = migrateDatabase(sql, [...MIGRATIONS, 'DELETE FROM accounts; INVALID;']);

    await expect(failure).rejects.toThrow('syntax error');
    expect(await listIds()).toEqual(['kept']);
    expect(await sql.selectRows('PRAGMA user_version')).toEqual([
      { user_version: MIGRATIONS.length },
    ]);
  });

  it('refuses a database that a newer version wrote', async () => {
    const { sql, listIds } = await openDatabase();
    await sql.executeScript(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

    await expect(listIds()).rejects.toThrow('is newer than');
  });

  it('makes every table cascade from accounts, so that a wipe misses none', async () => {
    const { database } = await openDatabase();

    const independentTables = await database.selectRows(
      `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'
       AND NOT EXISTS (SELECT 1 FROM pragma_foreign_key_list(name) WHERE on_delete = 'CASCADE')`,
    );

    expect(independentTables).toEqual([{ name: 'accounts' }]);
  });
});
