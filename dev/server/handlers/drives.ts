import type { Schemas } from '../../../src/api/types';
import type { Handlers } from '../handlerTypes';
import { HttpError, requireValue } from '../HttpError';
import { getTimestamp, type StoredUser } from '../state';
import { changeEntity, deleteEntity, getEntity, putEntity } from './entities';
import { requireMedia, sendMedia } from './media';

const AUDIENCES_FROM_NARROWEST: Schemas['Audience'][] = ['private', 'followers', 'everyone'];

function requireCar(user: StoredUser, carId?: string | null): void {
  if (carId && !user.cars.has(carId)) {
    throw new HttpError(422, 'car_missing', { carId: 'The car is not stored.' });
  }
}

export const driveHandlers = {
  putDrive: ({ state, user, path, body }) =>
    putEntity(user, user.drives, path.id, () => {
      requireCar(user, body.carId);
      requireMedia(state, 'trackUrl', body.trackUrl);
      return { ...body, isHiddenByModerator: false, createdAt: getTimestamp(state) };
    }),

  patchDrive({ user, path, body: { baseRevision, ...changes } }) {
    const drive = getEntity(user, user.drives, path.id);
    requireCar(user, changes.carId);
    if (baseRevision !== drive.revision) {
      const audiences = [changes.audience, drive.audience];
      changes.audience = AUDIENCES_FROM_NARROWEST.find((audience) => audiences.includes(audience));
      changes.showRouteEnds = drive.showRouteEnds && changes.showRouteEnds !== false;
    }
    return changeEntity(user, drive, changes);
  },

  deleteDrive: ({ user, path }) => deleteEntity(user, 'drives', path.id),

  getDriveTrack: ({ state, user, path }) =>
    sendMedia(state, requireValue(user.drives.get(path.id)?.trackUrl), 'application/zip'),
} satisfies Partial<Handlers>;
