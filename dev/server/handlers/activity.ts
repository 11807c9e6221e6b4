import type { Activity } from '../../../src/api/socialTypes';
import type { Handlers } from '../handlerTypes';
import { getItemId, takePage } from '../social/pagination';
import { isReported } from '../social/posts';
import { findUsers, listFollowRequests, toUserSummary } from '../social/users';
import type { ServerState, StoredUser } from '../state';

type ActivityRecord = Pick<Activity, 'kind' | 'createdAt'> &
  Partial<Pick<Activity, 'comment'>> & { userId: string; driveId?: string };

function isUnread(state: ServerState, user: StoredUser, createdAt: string): boolean {
  return createdAt > (state.social.activityReadAtByUserId.get(user.me.id) ?? '');
}

function listRecords(state: ServerState, user: StoredUser): ActivityRecord[] {
  const { likes, comments, follows } = state.social;
  const isOnOwnDrive = ({ driveId }: { driveId: string }) => user.drives.has(driveId);
  return [
    ...likes.filter(isOnOwnDrive).map((like): ActivityRecord => ({ ...like, kind: 'like' })),
    ...comments
      .filter((comment) => isOnOwnDrive(comment) && !isReported(state, user, comment.id))
      .map(({ id, body, ...rest }): ActivityRecord => ({ ...rest, kind: 'comment', comment: { id, body } })),
    ...follows.flatMap(({ followerId, followeeId, acceptedAt, wasRequested }): ActivityRecord[] => {
      if (!acceptedAt) return [];
      if (followeeId === user.me.id) {
        return [{ kind: 'follow', userId: followerId, createdAt: acceptedAt }];
      }
      const isOwnRequest = followerId === user.me.id && wasRequested;
      return isOwnRequest ? [{ kind: 'followAccepted', userId: followeeId, createdAt: acceptedAt }] : [];
    }),
  ];
}

/** Newest first. */
function listActivity(state: ServerState, user: StoredUser): Activity[] {
  return listRecords(state, user)
    .filter(({ userId }) => userId !== user.me.id)
    .flatMap(({ kind, userId, driveId = '', comment = null, createdAt }) => {
      const drive = user.drives.get(driveId);
      return findUsers(state, user, [userId]).map((actor) => ({
        id: [kind, userId, comment?.id ?? driveId].join(':'),
        kind,
        actor: toUserSummary(actor),
        createdAt,
        isUnread: isUnread(state, user, createdAt),
        drive: drive ? { id: drive.id, thumbnailPolyline: drive.thumbnailPolyline } : null,
        comment,
      }));
    })
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
}

export const activityHandlers = {
  getActivity: ({ state, user, query }) =>
    takePage(state, listActivity(state, user), query, getItemId),

  getUnreadActivity: ({ state, user }) => ({
    hasUnread: [...listActivity(state, user), ...listFollowRequests(state, user)].some(
      ({ createdAt }) => isUnread(state, user, createdAt),
    ),
  }),

  markActivityRead({ state, user, body: { readUntil } }) {
    if (isUnread(state, user, readUntil)) {
      state.social.activityReadAtByUserId.set(user.me.id, readUntil);
    }
  },
} satisfies Partial<Handlers>;
