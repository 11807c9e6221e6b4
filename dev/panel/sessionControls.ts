import type { AccountServices } from '../../src/services/account/createAccountServices';
import type { AppServices } from '../../src/services/createAppServices';
import { receiveCode } from '../mail/inboxClient';

export interface SessionControls {
  inboxUrl: string;
  setServices(services: AppServices): void;
  /** Resolves once the app has mounted and restored its session. */
  getServices(): Promise<AppServices>;
  /** Rejects when nobody is signed in. */
  getAccount(): Promise<AccountServices>;
  /** Requests a code, reads it from the dev inbox and submits it, as a user would. */
  signIn(email: string): Promise<void>;
}

export function createSessionControls(inboxUrl: string): SessionControls {
  let resolveFirstServices: (services: AppServices) => void;
  let servicesPromise = new Promise<AppServices>((resolve) => (resolveFirstServices = resolve));

  async function getServices(): Promise<AppServices> {
    const services = await servicesPromise;
    await services.session.waitUntilRestored();
    return services;
  }

  return {
    inboxUrl,
    getServices,

    setServices(services) {
      resolveFirstServices(services);
      // Fast Refresh mounts the app again, with new services.
      servicesPromise = Promise.resolve(services);
    },

    async getAccount() {
      const { account } = (await getServices()).session.store.getState();
      if (!account) throw new Error('No account is signed in');
      return account;
    },

    async signIn(email) {
      const { session } = await getServices();
      let challengeId = '';
      const code = await receiveCode(inboxUrl, email, async () => {
        challengeId = await session.requestCode(email);
      });
      await session.signIn(challengeId, code);
    },
  };
}
