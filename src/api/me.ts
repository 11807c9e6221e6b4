import type { ApiClient } from './client';
import type { Me, Schemas } from './types';

export type ProfileChanges = Partial<Schemas['MeUpdate']>;

export function getMe(api: ApiClient): Promise<Me> {
  return api.get('/v1/me');
}

export function updateMe(api: ApiClient, body: ProfileChanges): Promise<Me> {
  return api.patch('/v1/me', { body });
}

export function deleteMe(api: ApiClient): Promise<void> {
  return api.delete('/v1/me');
}

export function getNicknameAvailability(
  api: ApiClient,
  nickname: string,
  signal?: AbortSignal,
): Promise<Schemas['NicknameAvailability']> {
  return api.get('/v1/nicknames/availability', { query: { nickname }, signal });
}
