import type { ApiClient } from './client';
import type { Schemas } from './types';

export function putCar(
  api: ApiClient,
  id: string,
  body: Schemas['CarCreate'],
): Promise<Schemas['Car']> {
  return api.put('/v1/cars/{id}', { path: { id }, body });
}

export function patchCar(
  api: ApiClient,
  id: string,
  body: Schemas['CarUpdate'],
): Promise<Schemas['Car']> {
  return api.patch('/v1/cars/{id}', { path: { id }, body });
}

export function deleteCar(api: ApiClient, id: string): Promise<void> {
  return api.delete('/v1/cars/{id}', { path: { id } });
}
