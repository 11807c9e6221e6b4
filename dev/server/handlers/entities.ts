import { HttpError, requireValue } from '../HttpError';
import { allocateRevision, type StoredUser } from '../state';

/* The life cycle that cars, drives and roads share. */

type Entity = { id: string; revision: number };

function rejectDeletedId(user: StoredUser, id: string): void {
  if (user.tombstones.has(id)) throw new HttpError(410, 'gone');
}

export function getEntity<Stored>(
  user: StoredUser,
  collection: Map<string, Stored>,
  id: string,
): Stored {
  rejectDeletedId(user, id);
  return requireValue(collection.get(id));
}

/** A repeat returns the stored entity and does not call `createFields`. */
export function putEntity<Stored extends Entity>(
  user: StoredUser,
  collection: Map<string, Stored>,
  id: string,
  createFields: () => Omit<Stored, keyof Entity>,
): Stored {
  rejectDeletedId(user, id);
  const entity =
    collection.get(id) ?? ({ ...createFields(), id, revision: allocateRevision(user) } as Stored);
  collection.set(id, entity);
  return entity;
}

export function changeEntity<Stored extends Entity>(
  user: StoredUser,
  entity: Stored,
  changes: Partial<Stored>,
): Stored {
  return Object.assign(entity, changes, { revision: allocateRevision(user) });
}

export function deleteEntity(
  user: StoredUser,
  collection: 'cars' | 'drives' | 'roads',
  id: string,
): void {
  user[collection].delete(id);
  user.roadRuns = user.roadRuns.filter((run) => run.roadId !== id && run.driveId !== id);
  user.tombstones.set(id, { collection, revision: allocateRevision(user) });
}
