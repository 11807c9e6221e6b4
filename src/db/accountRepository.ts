import type { Me } from '../api/types';
import type { Database } from './database';
import { deleteRows, updateRows } from './statements';

/** `deleted` marks an account whose wipe has started, so that a relaunch can finish it. */
type AccountState = 'signedIn' | 'signedOut' | 'deleted';

interface StoredAccount {
  me: Me;
  state: AccountState;
}

interface AccountRepository {
  listAccounts(): Promise<StoredAccount[]>;
  /** Makes `me` the only signed-in account, and keeps any data that it already has. */
  storeSignedInAccount(me: Me): Promise<void>;
  storeProfile(me: Me): Promise<void>;
  setState(accountId: string, state: AccountState): Promise<void>;
  /** Deletes every row of the account, in every table. */
  deleteAccount(accountId: string): Promise<void>;
}

export function createAccountRepository(database: Database): AccountRepository {
  return {
    async listAccounts() {
      const rows = await database.selectRows<{ profileJson: string; state: AccountState }>(
        'SELECT profileJson, state FROM accounts',
      );
      return rows.map(({ profileJson, state }) => ({ me: JSON.parse(profileJson), state }));
    },

    storeSignedInAccount: (me) =>
      database.runTransaction(async (transaction) => {
        await updateRows(transaction, 'accounts', { state: 'signedOut' }, { state: 'signedIn' });
        await transaction.executeStatement(
          `INSERT INTO accounts (id, profileJson, state) VALUES (?, ?, 'signedIn')
           ON CONFLICT (id) DO UPDATE SET profileJson = excluded.profileJson, state = 'signedIn'`,
          [me.id, JSON.stringify(me)],
        );
      }),

    storeProfile: (me) =>
      database.runTransaction((transaction) =>
        updateRows(transaction, 'accounts', { profileJson: JSON.stringify(me) }, { id: me.id }),
      ),

    setState: (id, state) =>
      database.runTransaction((transaction) =>
        updateRows(transaction, 'accounts', { state }, { id }),
      ),

    async deleteAccount(id) {
      await database.runTransaction((transaction) => deleteRows(transaction, 'accounts', { id }));
      await database.eraseFreePages();
    },
  };
}
