import type { ApiClient } from './client';
import type { BlockedUserPage, PageRequest } from './socialTypes';
import type { Schemas } from './types';

export type ReportSubmission = Schemas['ReportSubmission'];
export type ReportReason = ReportSubmission['reason'];

export const MAX_REPORT_NOTE_LENGTH = 500;

export async function createReport(api: ApiClient, report: ReportSubmission): Promise<void> {
  await api.post('/v1/reports', { body: report });
}

export function getBlockedUsers(
  api: ApiClient,
  { cursor, signal }: PageRequest,
): Promise<BlockedUserPage> {
  return api.get('/v1/me/blocks', { query: { cursor }, signal });
}

export function blockUser(api: ApiClient, userId: string): Promise<void> {
  return api.put('/v1/me/blocks/{userId}', { path: { userId } });
}

export function unblockUser(api: ApiClient, userId: string): Promise<void> {
  return api.delete('/v1/me/blocks/{userId}', { path: { userId } });
}
