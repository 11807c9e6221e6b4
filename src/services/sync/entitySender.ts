import type { ApiError } from '../../api/apiError';
import type { SqlReader } from '../../db/database';
import type { PendingMutation } from '../../db/pendingMutations';
import type { WriteResult } from '../../db/syncRepository';
import { pickFields } from '../../utils/pickFields';

export type FieldName<Entity> = keyof Entity & string;

/** The requests for one type of entity. The order and the error handling are in pushEntity. */
export interface EntitySender<Entity> {
  /** Nullable fields that a create can leave out when the server refuses them. */
  optionalFields: readonly FieldName<Entity>[];
  selectEntity(reader: SqlReader, id: string): Promise<Entity | null>;
  /** Fields that refer to an entity that the server does not have yet. */
  findWaitingFields?(reader: SqlReader, entity: Entity): Promise<FieldName<Entity>[]>;
  /** `readAgain` follows a preparing request, so that the create has the newest values. */
  sendCreate(entity: Entity): Promise<WriteResult | 'readAgain'>;
  sendUpdate(entity: Entity, mutations: PendingMutation[]): Promise<WriteResult>;
  sendDelete(id: string): Promise<void>;
  /** Called after a refusal has been stored. */
  handleRefusal?(entity: Entity, error: ApiError): Promise<void>;
}

export function pickEditedFields<Entity, Name extends keyof Entity>(
  entity: Entity,
  editableFields: readonly Name[],
  mutations: readonly PendingMutation[],
): Partial<Pick<Entity, Name>> {
  const names = editableFields.filter((name) => mutations.some(({ subject }) => subject === name));
  return pickFields(entity, names);
}
