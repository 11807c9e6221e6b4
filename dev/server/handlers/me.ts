import type { Handlers } from '../handlerTypes';
import { HttpError } from '../HttpError';
import type { ServerState, StoredUser } from '../state';

function isNicknameAvailable(state: ServerState, user: StoredUser, nickname: string): boolean {
  return [...state.users.values()].every(
    (other) => other === user || other.me.nickname?.toLowerCase() !== nickname.toLowerCase(),
  );
}

export const meHandlers = {
  getMe: ({ user }) => user.me,

  patchMe({ state, user, body }) {
    if (body.nickname && !isNicknameAvailable(state, user, body.nickname)) {
      throw new HttpError(409, 'nickname_taken', { nickname: 'The nickname is taken.' });
    }
    return Object.assign(user.me, body);
  },

  deleteAccount({ state, user }) {
    state.users.delete(user.me.id);
  },

  getNicknameAvailability: ({ state, user, query }) => ({
    isAvailable: isNicknameAvailable(state, user, query.nickname),
  }),
} satisfies Partial<Handlers>;
