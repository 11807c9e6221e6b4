import type { Handlers } from '../handlerTypes';
import { requireValue } from '../HttpError';
import { getItemId, takePage } from '../social/pagination';
import { removeFollow, toUserSummary } from '../social/users';
import type { ServerState } from '../state';

function removeBlock({ social }: ServerState, blockerId: string, blockedId: string): void {
  social.blocks = social.blocks.filter(
    (block) => block.blockerId !== blockerId || block.blockedId !== blockedId,
  );
}

export const blockHandlers = {
  getBlockedUsers({ state, user, query }) {
    const blockedUsers = state.social.blocks
      .filter(({ blockerId }) => blockerId === user.me.id)
      .flatMap(({ blockedId }) => state.users.get(blockedId) ?? [])
      .map(toUserSummary)
      .reverse();
    return { ...takePage(state, blockedUsers, query, getItemId), totalCount: blockedUsers.length };
  },

  blockUser({ state, user, path }) {
    const blockerId = user.me.id;
    const blockedId = requireValue(state.users.get(path.userId)).me.id;
    removeBlock(state, blockerId, blockedId);
    state.social.blocks.push({ blockerId, blockedId });
    removeFollow(state, blockerId, blockedId);
    removeFollow(state, blockedId, blockerId);
  },

  unblockUser: ({ state, user, path }) => removeBlock(state, user.me.id, path.userId),
} satisfies Partial<Handlers>;
