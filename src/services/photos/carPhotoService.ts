import { uploadMedia } from '../../api/media';
import type { CarRepository } from '../../db/carRepository';
import { createSerialQueue } from '../../utils/createSerialQueue';
import type { AccountScope } from '../account/accountScope';
import type { Outbox } from '../outbox/outbox';
import type { OutboxQueue } from '../outbox/outboxQueue';
import { reportBackgroundError } from '../reportBackgroundError';
import { CAR_PHOTO_MAX_EDGE_PX, createPhotoFiles } from './photoFiles';

const FILE_GROUP = 'cars';

export interface CarPhotoService {
  /** Its entries have the id of their car. */
  queue: OutboxQueue<{ path: string }>;
  /** Resolves to the path of a draft, or null when the picker is cancelled. */
  pickPhoto(): Promise<string | null>;
  /** Shows the draft on the car at once and queues its upload. Null removes the photo. */
  setPhoto(carId: string, draftPath: string | null): Promise<void>;
}

export function createCarPhotoService(
  scope: AccountScope,
  cars: CarRepository,
  outbox: Outbox,
): CarPhotoService {
  const photoFiles = createPhotoFiles(scope);
  const enqueueJob = createSerialQueue();
  const queue = outbox.createQueue<{ path: string }>({
    kind: 'carPhoto',
    async send({ path }, carId) {
      const { url } = await uploadMedia(scope.api, scope.device.files, 'image', path);
      await cars.setPhotoUrl(carId, path, url);
    },
  });

  /**
   * Makes the queue and the files agree with the cars in SQLite. The three share no transaction,
   * and sync can delete a car or replace its photo at any time.
   */
  async function reconcileWithCars(): Promise<void> {
    if (scope.signal.aborted) return;
    // Read first: an upload that ends between the two reads must not be queued again.
    const entries = await queue.listEntries();
    const storedCars = await cars.listCars();

    for (const { id, payload } of entries) {
      const isCurrent = storedCars.some((car) => car.id === id && car.photoPath === payload.path);
      if (!isCurrent) await queue.remove(id);
    }
    for (const { id, photoPath: path, uploadedPhotoUrl } of storedCars) {
      const isQueued = entries.some(({ payload }) => payload.path === path);
      if (path !== null && uploadedPhotoUrl === null && !isQueued)
        await queue.enqueue(id, { path });
    }
    const usedPaths = storedCars.map(({ photoPath }) => photoPath);
    await photoFiles.deleteUnusedFiles(FILE_GROUP, usedPaths);
  }

  function requestReconciliation(): Promise<void> {
    return enqueueJob(reconcileWithCars).catch(reportBackgroundError);
  }

  scope.addCleanup(
    scope.database.subscribe(({ topics }) => {
      if (topics.has('cars')) void requestReconciliation();
    }),
  );
  scope.addCleanup(() => enqueueJob(async () => undefined));
  void requestReconciliation();

  return {
    queue,
    pickPhoto: () => photoFiles.pickDraft(CAR_PHOTO_MAX_EDGE_PX),

    setPhoto: (carId, draftPath) =>
      enqueueJob(async () => {
        const path = draftPath && (await photoFiles.keepDraft(draftPath, FILE_GROUP));
        await cars.setPhotoPath(carId, path);
        await reconcileWithCars();
        if (draftPath) await scope.device.files.deletePath(draftPath);
      }),
  };
}
