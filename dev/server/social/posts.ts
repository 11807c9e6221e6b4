import { isBrakingOnly } from '../../../src/analysis/score';
import type { Post, PostCard } from '../../../src/api/socialTypes';
import type { Schemas } from '../../../src/api/types';
import { requireValue } from '../HttpError';
import type { ServerState, StoredUser } from '../state';
import { findUsers, listFollowees, toUserSummary } from './users';

export interface StoredPost {
  owner: StoredUser;
  drive: Schemas['Drive'];
}

export function isReported(state: ServerState, viewer: StoredUser, targetId: string): boolean {
  return state.social.reports.some(
    (report) => report.reporterId === viewer.me.id && report.targetId === targetId,
  );
}

/** Newest first. Only "only me" and reported drives are left out: audiences are not told apart. */
export function listPosts(state: ServerState, viewer: StoredUser, owners: StoredUser[]): StoredPost[] {
  return owners
    .flatMap((owner) => [...owner.drives.values()].map((drive) => ({ owner, drive })))
    .filter(({ drive }) => drive.audience !== 'private' && !isReported(state, viewer, drive.id))
    .sort((first, second) => second.drive.startedAt.localeCompare(first.drive.startedAt));
}

export function listFeedPosts(state: ServerState, viewer: StoredUser): StoredPost[] {
  return listPosts(state, viewer, [viewer, ...listFollowees(state, viewer)]);
}

export function requirePost(state: ServerState, viewer: StoredUser, driveId: string): StoredPost {
  const owners = findUsers(state, viewer, [...state.users.keys()]);
  return requireValue(listPosts(state, viewer, owners).find(({ drive }) => drive.id === driveId));
}

export function countByDrive(rows: { driveId: string }[], driveId: string): number {
  return rows.filter((row) => row.driveId === driveId).length;
}

const toWholeKilometres = (distanceM: number) => Math.round(distanceM / 1000);

export function sumTotals(posts: StoredPost[]): Schemas['DriveTotals'] {
  const scores = posts.flatMap(({ drive }) => drive.flowScore ?? []);
  const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
  return {
    driveCount: posts.length,
    distanceKm: sumValues(posts.map(({ drive }) => toWholeKilometres(drive.distanceM))),
    avgScore: scores.length > 0 ? Math.round(sumValues(scores) / scores.length) : null,
  };
}

export function toPostCar(car: Schemas['Car']): Schemas['PostCar'] {
  const { id, make, model, photoUrl, photoThumbnailUrl } = car;
  return { id, make, model, photoUrl, photoThumbnailUrl };
}

export function toPostCard(
  { social }: ServerState,
  viewer: StoredUser,
  { owner, drive }: StoredPost,
): PostCard {
  const car = drive.carId ? owner.cars.get(drive.carId) : undefined;
  return {
    id: drive.id,
    author: toUserSummary(owner),
    car: car ? toPostCar(car) : null,
    title: drive.title,
    startedAt: drive.startedAt,
    timeZone: drive.timeZone,
    source: drive.source,
    distanceKm: toWholeKilometres(drive.distanceM),
    flowScore: drive.flowScore,
    unscoredReason: drive.unscoredReason,
    isBrakingOnly: isBrakingOnly(drive),
    cornerCount: drive.cornerCount,
    elevGainM: Math.round(drive.elevGainM),
    thumbnailPolyline: drive.showRouteEnds ? drive.thumbnailPolyline : drive.sharedThumbnailPolyline,
    likeCount: countByDrive(social.likes, drive.id),
    commentCount: countByDrive(social.comments, drive.id),
    isLiked: social.likes.some((like) => like.driveId === drive.id && like.userId === viewer.me.id),
    isHiddenByModerator: drive.isHiddenByModerator,
  };
}

export function toPost(state: ServerState, viewer: StoredUser, post: StoredPost): Post {
  const { showRouteEnds, brakeScore, throttleScore, cornerScore, twistIndex } = post.drive;
  return {
    ...toPostCard(state, viewer, post),
    polyline: showRouteEnds ? post.drive.polyline : post.drive.sharedPolyline,
    showRouteEnds,
    brakeScore,
    throttleScore,
    cornerScore,
    twistIndex,
  };
}
