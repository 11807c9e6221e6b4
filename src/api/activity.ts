import type { ApiClient } from './client';
import type { Activity, Page, PageRequest } from './socialTypes';

export function getActivity(
  api: ApiClient,
  { cursor, signal }: PageRequest,
): Promise<Page<Activity>> {
  return api.get('/v1/me/activity', { query: { cursor }, signal });
}

export async function hasUnreadActivity(api: ApiClient, signal?: AbortSignal): Promise<boolean> {
  return (await api.get('/v1/me/activity/unread', { signal })).hasUnread;
}

/** `readUntil` is the `createdAt` of the newest item shown, so that a later one stays unread. */
export function markActivityRead(api: ApiClient, readUntil: string): Promise<void> {
  return api.post('/v1/me/activity/read', { body: { readUntil } });
}
