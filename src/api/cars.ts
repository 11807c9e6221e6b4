import type { ApiClient } from './client';
import type { Schemas } from './types';

export function putCar(
  api: ApiClient,
  carId: string,
  body: Schemas['CarCreate'],
): Promise<Schemas['Car']> {
  return api.put('/v1/cars/{carId}', { path: { carId }, body });
}

export function patchCar(
  api: ApiClient,
  carId: string,
  body: Schemas['CarUpdate'],
): Promise<Schemas['Car']> {
  return api.patch('/v1/cars/{carId}', { path: { carId }, body });
}

export function deleteCar(api: ApiClient, carId: string): Promise<void> {
  return api.delete('/v1/cars/{carId}', { path: { carId } });
}
