import type { FollowRelation } from '../../api/socialTypes';

/** Query keys of everything about other people. Lists of one item type share a prefix. */
export const socialKeys = {
  all: ['social'],

  postLists: ['social', 'postLists'],
  feed: ['social', 'postLists', 'feed'],
  userPosts: (userId: string) => ['social', 'postLists', 'user', userId],
  posts: ['social', 'posts'],
  post: (driveId: string) => ['social', 'posts', driveId],
  commentLists: ['social', 'commentLists'],
  comments: (driveId: string) => ['social', 'commentLists', driveId],

  userLists: ['social', 'userLists'],
  search: (query: string) => ['social', 'userLists', 'search', query],
  followList: (userId: string, relation: FollowRelation) => [
    'social',
    'userLists',
    relation,
    userId,
  ],
  profiles: ['social', 'profiles'],
  profile: (userId: string) => ['social', 'profiles', userId],
  ownFollowCounts: ['social', 'profiles', 'ownFollowCounts'],

  notifications: ['social', 'notifications'],
  activity: ['social', 'notifications', 'activity'],
  followRequests: ['social', 'notifications', 'followRequests'],
  hasUnreadActivity: ['social', 'notifications', 'hasUnread'],

  leaderboards: ['social', 'leaderboards'],
  leaderboard: (period: string, timeZone: string) => ['social', 'leaderboards', period, timeZone],
  blockedUsers: ['social', 'blockedUsers'],
} as const;
