import type { ApiClient } from './client';
import type { Schemas } from './types';

export function putRoad(
  api: ApiClient,
  roadId: string,
  body: Schemas['RoadCreate'],
): Promise<Schemas['Road']> {
  return api.put('/v1/roads/{roadId}', { path: { roadId }, body });
}

export function patchRoad(
  api: ApiClient,
  roadId: string,
  body: Schemas['RoadUpdate'],
): Promise<Schemas['Road']> {
  return api.patch('/v1/roads/{roadId}', { path: { roadId }, body });
}

export function deleteRoad(api: ApiClient, roadId: string): Promise<void> {
  return api.delete('/v1/roads/{roadId}', { path: { roadId } });
}

export function putRoadRuns(
  api: ApiClient,
  roadId: string,
  runs: Schemas['RoadRunCreate'][],
): Promise<void> {
  return api.put('/v1/roads/{roadId}/runs', { path: { roadId }, body: { runs } });
}
