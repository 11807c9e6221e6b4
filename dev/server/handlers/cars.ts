import type { Handlers } from '../handlerTypes';
import { getTimestamp } from '../state';
import { changeEntity, deleteEntity, getEntity, putEntity } from './entities';
import { getThumbnailUrl, requireMedia } from './media';

export const carHandlers = {
  putCar: ({ state, user, path, body }) =>
    putEntity(user, user.cars, path.id, () => {
      const { powerKw = null, drivetrain = null, photoUrl = null, archivedAt = null } = body;
      requireMedia(state, 'photoUrl', photoUrl);
      const photoThumbnailUrl = getThumbnailUrl(photoUrl);
      const createdAt = body.createdAt ?? getTimestamp(state);
      return { ...body, powerKw, drivetrain, photoUrl, photoThumbnailUrl, archivedAt, createdAt };
    }),

  patchCar({ state, user, path, body }) {
    const car = getEntity(user, user.cars, path.id);
    const { photoUrl = car.photoUrl } = body;
    requireMedia(state, 'photoUrl', body.photoUrl);
    return changeEntity(user, car, { ...body, photoThumbnailUrl: getThumbnailUrl(photoUrl) });
  },

  deleteCar({ state, user, path }) {
    const car = user.cars.get(path.id);
    const hasDrives = [...user.drives.values()].some(({ carId }) => carId === path.id);
    if (car && hasDrives) changeEntity(user, car, { archivedAt: getTimestamp(state) });
    else deleteEntity(user, 'cars', path.id);
  },
} satisfies Partial<Handlers>;
