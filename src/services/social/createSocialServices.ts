import type { AccountScope } from '../account/accountScope';
import type { Outbox } from '../outbox/outbox';
import { type CommentService, createCommentService } from './commentService';
import { createEngagementStore, type EngagementStore } from './engagementStore';
import { createLikeService, type LikeService } from './likeService';
import { createLiveUpdates, type LiveUpdates } from './liveUpdates';

export interface SocialServices {
  engagement: EngagementStore;
  likes: LikeService;
  comments: CommentService;
  liveUpdates: LiveUpdates;
}

export function createSocialServices(scope: AccountScope, outbox: Outbox): SocialServices {
  const engagement = createEngagementStore();
  return {
    engagement,
    likes: createLikeService(scope, outbox, engagement),
    comments: createCommentService(scope, outbox, engagement),
    liveUpdates: createLiveUpdates(scope, engagement),
  };
}
