import type { ApiClient } from './client';
import type { Schemas } from './types';

export function putRoad(
  api: ApiClient,
  id: string,
  body: Schemas['RoadCreate'],
): Promise<Schemas['Road']> {
  return api.put('/v1/roads/{id}', { path: { id }, body });
}

export function patchRoad(
  api: ApiClient,
  id: string,
  body: Schemas['RoadUpdate'],
): Promise<Schemas['Road']> {
  return api.patch('/v1/roads/{id}', { path: { id }, body });
}

export function deleteRoad(api: ApiClient, id: string): Promise<void> {
  return api.delete('/v1/roads/{id}', { path: { id } });
}

export function putRoadRuns(
  api: ApiClient,
  id: string,
  runs: Schemas['RoadRunCreate'][],
): Promise<Schemas['RoadRunList']> {
  return api.put('/v1/roads/{id}/runs', { path: { id }, body: { runs } });
}
