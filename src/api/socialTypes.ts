import type { Schemas } from './types';

export type UserSummary = Schemas['UserSummary'];
export type RelatedUser = Schemas['RelatedUser'];
export type FollowStatus = RelatedUser['followStatus'];
export type FollowRelation = 'followers' | 'following';
export type FollowRequest = Schemas['FollowRequest'];
export type Profile = Schemas['Profile'];
export type ProfileDetails = NonNullable<Profile['details']>;
export type ProfileCar = Schemas['ProfileCar'];
export type PublicExposure = Schemas['PublicExposure'];
export type Activity = Schemas['Activity'];

export type PostCard = Schemas['PostCard'];
export type Post = Schemas['Post'];
export type Comment = Schemas['Comment'];
export type LikeState = Schemas['LikeState'];
export type LikeEvent = Schemas['LikeEvent'];
export type CommentAdded = Schemas['CommentAdded'];
export type CommentDeleted = Schemas['CommentDeleted'];

export type LeaderboardEntry = Schemas['LeaderboardEntry'];
export type AllTimeLeaderboard = Schemas['Leaderboard'];
export type WeeklyLeaderboard = Schemas['WeeklyLeaderboard'];
export type BlockedUserPage = Schemas['BlockedUserPage'];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PageRequest {
  /** Absent for the first page. */
  cursor?: string;
  signal?: AbortSignal;
}
