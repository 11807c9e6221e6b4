import { hasErrorCode } from '../../src/api/apiError';
import { MEMBERS } from './members';
import { type MemberSession, type SeedAddresses, signInMember } from './memberSession';
import { seedInteractions } from './seedInteractions';
import { seedMember } from './seedMember';

/** This member finishes onboarding last, which marks the whole seed as complete. */
const MARKER_MEMBER = MEMBERS[MEMBERS.length - 1];

/** Resolves to null when the community is already there. */
async function signInIfUnseeded(addresses: SeedAddresses): Promise<MemberSession | null> {
  try {
    const session = await signInMember(addresses, MARKER_MEMBER);
    if (!session.account.profile.getMe().onboardingCompleted) return session;
    await session.close();
    return null;
  } catch (error) {
    // Only repeated starts of the same server exhaust the address's codes, and the first one seeded.
    if (hasErrorCode(error, 'rate_limited')) return null;
    throw error;
  }
}

/**
 * Creates a small community through the public API, with one fake phone for each member. It does
 * nothing when the community exists, and completes one that was interrupted.
 */
export async function seedCommunity(addresses: SeedAddresses): Promise<void> {
  const markerSession = await signInIfUnseeded(addresses);
  if (!markerSession) return;

  const otherSessions: MemberSession[] = [];
  try {
    await Promise.all(
      MEMBERS.filter((member) => member !== MARKER_MEMBER).map(async (member) => {
        otherSessions.push(await signInMember(addresses, member));
      }),
    );
    const sessions = [...otherSessions, markerSession];
    await Promise.all(sessions.map(seedMember));
    await seedInteractions(sessions);
    for (const { account } of sessions) await account.profile.update({ onboardingCompleted: true });
  } finally {
    await Promise.all([...otherSessions, markerSession].map((session) => session.close()));
  }
}
