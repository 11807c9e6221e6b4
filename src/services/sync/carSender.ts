import { deleteCar, patchCar, putCar } from '../../api/cars';
import { createCarRepository, selectCar } from '../../db/carRepository';
import { toCarRow } from '../../db/rows';
import type { WriteResult } from '../../db/syncRepository';
import type { CarRecord, StoredCar } from '../../models/car';
import { pickFields } from '../../utils/pickFields';
import type { AccountScope } from '../account/accountScope';
import { type EntitySender, pickEditedFields } from './entitySender';

const EDITABLE_FIELDS = [
  'make',
  'model',
  'year',
  'powerKw',
  'drivetrain',
  'photoUrl',
  'archivedAt',
] as const;

function toWriteResult(car: CarRecord): WriteResult {
  return { columns: toCarRow(car), revision: car.revision, hasConflict: false };
}

export function createCarSender(scope: AccountScope): EntitySender<StoredCar> {
  const { api, database, accountId, device } = scope;
  const cars = createCarRepository(database, accountId, device);

  return {
    optionalFields: ['photoUrl'],
    selectEntity: (reader, id) => selectCar(reader, accountId, id),

    sendCreate: (car) =>
      putCar(api, car.id, pickFields(car, [...EDITABLE_FIELDS, 'createdAt'])).then(toWriteResult),

    sendUpdate: (car, mutations) =>
      patchCar(api, car.id, pickEditedFields(car, EDITABLE_FIELDS, mutations)).then(toWriteResult),

    sendDelete: (id) => deleteCar(api, id),

    // The server removes a file that stays unreferenced. Setting the path again queues the file.
    async handleRefusal({ id }, error) {
      const photoPath = error.code === 'media_missing' && (await cars.getCar(id))?.photoPath;
      if (photoPath) await cars.setPhotoPath(id, photoPath);
    },
  };
}
