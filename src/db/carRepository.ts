import type { Car, CarFields, CarStatistics, StoredCar } from '../models/car';
import type { DeviceServices } from '../platform/deviceServices';
import type { Database, SqlReader } from './database';
import { deleteEntity, editEntity, writeEntityColumns } from './entities';
import { attachUploadStates, type EntityKey, recordMutation } from './pendingMutations';
import { CAR_COLUMNS } from './rows';
import { hasRow, insertRows, selectFirstRow } from './statements';

export interface CarRepository {
  /** Oldest first, archived cars included. */
  listCars(): Promise<Car[]>;
  getCar(id: string): Promise<StoredCar | null>;
  /** Resolves to the new car's id. */
  createCar(fields: CarFields): Promise<string>;
  updateCar(id: string, changes: Partial<CarFields>): Promise<void>;
  /** Archives a car that has drives, so that they keep it, and deletes any other. */
  removeCar(id: string): Promise<'archived' | 'deleted'>;
  restoreCar(id: string): Promise<void>;
  /** Shows a local file as the car's photo. Null removes the photo, on the server too. */
  setPhotoPath(id: string, photoPath: string | null): Promise<void>;
  /** Queues the URL of an uploaded photo, unless `photoPath` was replaced during the upload. */
  setPhotoUrl(id: string, photoPath: string, photoUrl: string): Promise<void>;
}

const STORED_COLUMNS = [...CAR_COLUMNS, 'photoPath', 'uploadedPhotoUrl']
  .map((column) => `cars.${column}`)
  .join(', ');

export function selectCar(
  reader: SqlReader,
  accountId: string,
  id: string,
): Promise<StoredCar | null> {
  const sql = `SELECT ${STORED_COLUMNS} FROM cars WHERE id = ? AND accountId = ?`;
  return selectFirstRow(reader, sql, [id, accountId]);
}

export function createCarRepository(
  database: Database,
  accountId: string,
  { clock, crypto }: Pick<DeviceServices, 'clock' | 'crypto'>,
): CarRepository {
  const getKey = (entityId: string): EntityKey => ({ accountId, entityType: 'car', entityId });
  const getTimestamp = (): string => new Date(clock.getTimeMs()).toISOString();

  return {
    async listCars() {
      const rows = await database.selectRows<StoredCar & CarStatistics>(
        `SELECT ${STORED_COLUMNS}, COUNT(drives.id) AS driveCount, TOTAL(distanceM) AS distanceM,
           ROUND(AVG(flowScore)) AS avgScore, MAX(startedAt) AS lastDrivenAt
         FROM cars LEFT JOIN drives ON carId = cars.id
         WHERE cars.accountId = ? GROUP BY cars.id ORDER BY createdAt, cars.rowid`,
        [accountId],
      );
      const cars = rows.map(({ driveCount, distanceM, avgScore, lastDrivenAt, ...car }) => ({
        ...car,
        statistics: { driveCount, distanceM, avgScore, lastDrivenAt },
      }));
      return attachUploadStates(database, cars);
    },

    getCar: (id) => selectCar(database, accountId, id),

    createCar: (fields) =>
      database.runTransaction(async (transaction) => {
        const id = crypto.createUuid();
        const row = { ...fields, id, accountId, createdAt: getTimestamp(), revision: 0 };
        await insertRows(transaction, 'cars', [row]);
        await recordMutation(transaction, getKey(id), 'create');
        transaction.markChanged('cars');
        return id;
      }),

    updateCar: (id, changes) =>
      database.runTransaction((transaction) => editEntity(transaction, getKey(id), changes)),

    removeCar: (id) =>
      database.runTransaction(async (transaction) => {
        if (await hasRow(transaction, 'drives', { carId: id })) {
          await editEntity(transaction, getKey(id), { archivedAt: getTimestamp() });
          return 'archived';
        }
        await deleteEntity(transaction, getKey(id));
        return 'deleted';
      }),

    restoreCar: (id) =>
      database.runTransaction((transaction) =>
        editEntity(transaction, getKey(id), { archivedAt: null }),
      ),

    setPhotoPath: (id, photoPath) =>
      database.runTransaction(async (transaction) => {
        await writeEntityColumns(transaction, getKey(id), { photoPath, uploadedPhotoUrl: null });
        if (photoPath !== null) return;
        await writeEntityColumns(transaction, getKey(id), { photoThumbnailUrl: null });
        await editEntity(transaction, getKey(id), { photoUrl: null });
      }),

    setPhotoUrl: (id, photoPath, photoUrl) =>
      database.runTransaction(async (transaction) => {
        if ((await selectCar(transaction, accountId, id))?.photoPath !== photoPath) return;
        await writeEntityColumns(transaction, getKey(id), { uploadedPhotoUrl: photoUrl });
        await editEntity(transaction, getKey(id), { photoUrl });
      }),
  };
}
