import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode } from '../../api/apiError';
import { requestSignInCode, revokeSession, signInWithCode } from '../../api/auth';
import { createHttpClient } from '../../api/client';
import { deleteMe } from '../../api/me';
import { createRequestSender } from '../../api/requestSender';
import type { Me } from '../../api/types';
import { createAccountRepository } from '../../db/accountRepository';
import { getDatabase } from '../../db/database';
import type { DeviceServices } from '../../platform/deviceServices';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { type AccountServices, createAccountServices } from '../account/createAccountServices';
import { reportBackgroundError } from '../reportBackgroundError';
import { removeTokens, saveTokens } from './tokenStore';
import { wipeAccount } from './wipeAccount';

type SignOutReason = 'expired' | 'deleted';

export interface SessionState {
  /** `failed` means that the local database could not be opened. */
  status: 'restoring' | 'signedOut' | 'signedIn' | 'failed';
  account: AccountServices | null;
  /** Null after a voluntary sign-out. */
  signOutReason: SignOutReason | null;
}

export interface SessionService {
  store: StoreApi<SessionState>;
  /** Reopens the signed-in account from local data, with no network and no keychain. */
  restore(): Promise<void>;
  waitUntilRestored(): Promise<void>;
  /** Mails a code and resolves to the id of its challenge. */
  requestCode(email: string): Promise<string>;
  signIn(challengeId: string, code: string): Promise<AccountServices>;
  /** Keeps the account's local data for its next sign-in. Works offline. */
  signOut(): Promise<void>;
  /** Wipes the phone only after the server has confirmed the deletion. */
  deleteAccount(): Promise<void>;
  /** Stops all work and leaves the stored session as it is. */
  dispose(): Promise<void>;
}

export function createSessionService(device: DeviceServices): SessionService {
  const http = createHttpClient(createRequestSender(device));
  const accounts = createAccountRepository(getDatabase(device.sql));
  const enqueueTransition = createSerialQueue();
  const store = createStore<SessionState>(() => ({
    status: 'restoring',
    account: null,
    signOutReason: null,
  }));

  function openAccount(me: Me): AccountServices {
    const account = createAccountServices(device, me);
    let isExpiring = false;
    account.subscribeToAccountEvents((event) => {
      if (event === 'deleted') void closeAccount(account, 'deleted');
      if (event === 'expired' && !isExpiring) {
        isExpiring = true;
        void account.waitUntilIdle().then(() => closeAccount(account, 'expired'));
      }
    });
    store.setState({ status: 'signedIn', account, signOutReason: null });
    return account;
  }

  async function forgetSession(accountId: string): Promise<void> {
    await accounts.setState(accountId, 'signedOut');
    await removeTokens(device.secureStorage, accountId);
  }

  function closeAccount(account: AccountServices, reason: SignOutReason | null): Promise<void> {
    return enqueueTransition(async () => {
      if (account.signal.aborted) return;
      await account.dispose();
      const { accountId } = account;
      const cleanup =
        reason === 'deleted' ? wipeAccount(device, accountId) : forgetSession(accountId);
      await cleanup.catch(reportBackgroundError);
      store.setState({ status: 'signedOut', account: null, signOutReason: reason });
    });
  }

  async function restoreStoredSession(): Promise<void> {
    const storedAccounts = await accounts.listAccounts();
    for (const { me, state } of storedAccounts) {
      if (state === 'deleted') await wipeAccount(device, me.id).catch(reportBackgroundError);
    }
    const signedInAccount = storedAccounts.find(({ state }) => state === 'signedIn');
    if (signedInAccount) openAccount(signedInAccount.me);
    else store.setState({ status: 'signedOut' });
  }

  async function signOut(): Promise<void> {
    const { account } = store.getState();
    if (!account) return;
    // The collector outlives the account's services, so it would keep tracking with no Stop button.
    await account.recording.stop();
    // Without a connection the server's session expires by itself; the tokens are erased anyway.
    await revokeSession(account.api).catch(() => undefined);
    await closeAccount(account, null);
  }

  return {
    store,
    signOut,

    restore: () =>
      enqueueTransition(async () => {
        if (store.getState().account) return;
        store.setState({ status: 'restoring' });
        await restoreStoredSession().catch(() => store.setState({ status: 'failed' }));
      }),

    waitUntilRestored: () => enqueueTransition(async () => undefined),

    requestCode: async (email) => (await requestSignInCode(http, email)).challengeId,

    async signIn(challengeId, code) {
      const { user: me, ...tokens } = await signInWithCode(http, challengeId, code);
      await signOut();
      return enqueueTransition(async () => {
        await saveTokens(device.secureStorage, me.id, tokens);
        await accounts.storeSignedInAccount(me);
        return openAccount(me);
      });
    },

    async deleteAccount() {
      const { account } = store.getState();
      if (!account) return;
      await deleteMe(account.api).catch((error: unknown) => {
        // The answer to a repeated request, after the first response was lost.
        if (!hasErrorCode(error, 'account_deleted')) throw error;
      });
      await closeAccount(account, 'deleted');
    },

    dispose: () => enqueueTransition(async () => store.getState().account?.dispose()),
  };
}
