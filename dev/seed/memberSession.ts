import type { AccountServices } from '../../src/services/account/createAccountServices';
import { createAppServices } from '../../src/services/createAppServices';
import { createFakeDevice, type FakeDevice } from '../fakes/createFakeDevice';
import { receiveCode } from '../mail/inboxClient';
import type { SeedMember } from './members';

export interface SeedAddresses {
  apiUrl: string;
  inboxUrl: string;
}

/** A member's own phone, running the app's real services. */
export interface MemberSession {
  member: SeedMember;
  device: FakeDevice;
  account: AccountServices;
  close(): Promise<void>;
}

export async function signInMember(
  { apiUrl, inboxUrl }: SeedAddresses,
  member: SeedMember,
): Promise<MemberSession> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const device = await createFakeDevice({ apiUrl, timeZone });
  const { session, dispose } = createAppServices(device);
  await session.waitUntilRestored();

  let challengeId = '';
  const code = await receiveCode(inboxUrl, member.email, async () => {
    challengeId = await session.requestCode(member.email);
  });
  return { member, device, account: await session.signIn(challengeId, code), close: dispose };
}
