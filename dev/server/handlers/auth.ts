import { randomInt, randomUUID } from 'node:crypto';

import { getSessionUser } from '../authentication';
import type { Handlers } from '../handlerTypes';
import { HttpError } from '../HttpError';
import { addUser } from '../state';

export const authHandlers = {
  requestCode({ state, body }) {
    const challengeId = randomUUID();
    const email = body.email.trim().toLowerCase();
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    state.challenges.set(challengeId, { email, code });
    state.mailCode(email, code);
    return { challengeId };
  },

  signIn({ state, body }) {
    const challenge = state.challenges.get(body.challengeId);
    if (!challenge) throw new HttpError(422, 'code_expired');
    if (challenge.code !== body.code) throw new HttpError(422, 'code_incorrect');
    state.challenges.delete(body.challengeId);

    const { email } = challenge;
    const { me } =
      [...state.users.values()].find((user) => user.me.email === email) ??
      addUser(state, { email });
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    state.sessions.push({ userId: me.id, ...tokens });
    return { ...tokens, user: me };
  },

  refreshSession({ state, body }) {
    const session = state.sessions.find(({ refreshToken }) => refreshToken === body.refreshToken);
    if (!session) throw new HttpError(401, 'unauthorized');
    getSessionUser(state, session);
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    Object.assign(session, tokens);
    return tokens;
  },

  signOut({ state, accessToken }) {
    state.sessions = state.sessions.filter((session) => session.accessToken !== accessToken);
  },
} satisfies Partial<Handlers>;
