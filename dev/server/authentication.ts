import { HttpError } from './HttpError';
import type { ServerState, StoredSession, StoredUser } from './state';

export function getSessionUser(state: ServerState, session: StoredSession | undefined): StoredUser {
  if (!session) throw new HttpError(401, 'unauthorized');
  const user = state.users.get(session.userId);
  if (!user) throw new HttpError(401, 'account_deleted');
  return user;
}

export function authenticate(state: ServerState, accessToken: string): StoredUser {
  const session = state.sessions.find((candidate) => candidate.accessToken === accessToken);
  return getSessionUser(state, session);
}
