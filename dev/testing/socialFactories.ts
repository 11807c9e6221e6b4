import type { Comment, PostCard, UserSummary } from '../../src/api/socialTypes';

export function createUser(nickname: string): UserSummary {
  return { id: `id-${nickname}`, nickname, avatarUrl: null };
}

export function createComment(id: string): Comment {
  return {
    id,
    driveId: 'drive',
    author: createUser('mara_k'),
    body: `Comment ${id}`,
    createdAt: '2025-06-14T10:00:00Z',
    isHiddenByModerator: false,
  };
}

export function createPostCard(overrides: Partial<PostCard> = {}): PostCard {
  return {
    id: 'drive',
    author: createUser('mara_k'),
    car: null,
    title: null,
    startedAt: '2025-06-14T09:00:00Z',
    timeZone: 'UTC',
    source: 'recorded',
    distanceKm: 12,
    flowScore: 94,
    unscoredReason: null,
    isBrakingOnly: false,
    cornerCount: 8,
    elevGainM: 120,
    thumbnailPolyline: [],
    likeCount: 0,
    commentCount: 0,
    isLiked: false,
    isHiddenByModerator: false,
    ...overrides,
  };
}
