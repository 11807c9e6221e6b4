import type { ApiClient } from './client';
import type {
  Comment,
  CommentAdded,
  CommentDeleted,
  LikeState,
  Page,
  PageRequest,
  Post,
  PostCard,
} from './socialTypes';

export interface CommentPath {
  driveId: string;
  commentId: string;
}

export function getFeed(api: ApiClient, { cursor, signal }: PageRequest): Promise<Page<PostCard>> {
  return api.get('/v1/feed', { query: { cursor }, signal });
}

export function getUserPosts(
  api: ApiClient,
  userId: string,
  { cursor, signal }: PageRequest,
): Promise<Page<PostCard>> {
  return api.get('/v1/users/{userId}/drives', { path: { userId }, query: { cursor }, signal });
}

export function getPost(api: ApiClient, driveId: string, signal?: AbortSignal): Promise<Post> {
  return api.get('/v1/posts/{driveId}', { path: { driveId }, signal });
}

export function setLike(api: ApiClient, driveId: string, isLiked: boolean): Promise<LikeState> {
  return isLiked
    ? api.put('/v1/posts/{driveId}/like', { path: { driveId } })
    : api.delete('/v1/posts/{driveId}/like', { path: { driveId } });
}

/** Newest first. */
export function getComments(
  api: ApiClient,
  driveId: string,
  { cursor, signal }: PageRequest,
): Promise<Page<Comment>> {
  return api.get('/v1/posts/{driveId}/comments', { path: { driveId }, query: { cursor }, signal });
}

export function putComment(api: ApiClient, path: CommentPath, body: string): Promise<CommentAdded> {
  return api.put('/v1/posts/{driveId}/comments/{commentId}', { path, body: { body } });
}

export function deleteComment(api: ApiClient, path: CommentPath): Promise<CommentDeleted> {
  return api.delete('/v1/posts/{driveId}/comments/{commentId}', { path });
}
