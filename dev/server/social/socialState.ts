import type { ServerEvents } from '../../../src/api/socket';

export interface StoredFollow {
  followerId: string;
  followeeId: string;
  createdAt: string;
  /** Null while the request is pending. */
  acceptedAt: string | null;
  wasRequested: boolean;
}

export interface StoredLike {
  userId: string;
  driveId: string;
  createdAt: string;
}

export interface StoredComment extends StoredLike {
  id: string;
  body: string;
}

export interface SocialState {
  /** These lists are oldest first. */
  follows: StoredFollow[];
  likes: StoredLike[];
  comments: StoredComment[];
  blocks: { blockerId: string; blockedId: string }[];
  reports: { reporterId: string; targetId: string }[];
  deletedCommentIds: Set<string>;
  activityReadAtByUserId: Map<string, string>;
  /** How many items a page holds unless the request says otherwise. */
  pageSize: number;
  /** Sends to every connected socket. The socket endpoint sets it. */
  emitEvent<Name extends keyof ServerEvents>(
    name: Name,
    ...payload: Parameters<ServerEvents[Name]>
  ): void;
}

export function createSocialState(): SocialState {
  return {
    follows: [],
    likes: [],
    comments: [],
    blocks: [],
    reports: [],
    deletedCommentIds: new Set(),
    activityReadAtByUserId: new Map(),
    pageSize: 20,
    emitEvent: () => undefined,
  };
}
