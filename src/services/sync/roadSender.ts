import { deleteRoad, patchRoad, putRoad } from '../../api/roads';
import { selectRoad } from '../../db/roadRepository';
import { toRoadRow } from '../../db/rows';
import type { WriteResult } from '../../db/syncRepository';
import type { RoadRecord } from '../../models/road';
import type { AccountScope } from '../account/accountScope';
import type { EntitySender } from './entitySender';

function toWriteResult(road: RoadRecord): WriteResult {
  return { columns: toRoadRow(road), revision: road.revision, hasConflict: false };
}

export function createRoadSender({ api, accountId }: AccountScope): EntitySender<RoadRecord> {
  return {
    optionalFields: [],
    selectEntity: (reader, id) => selectRoad(reader, accountId, id),
    sendCreate: ({ id, revision, ...fields }) => putRoad(api, id, fields).then(toWriteResult),
    sendUpdate: ({ id, name }) => patchRoad(api, id, { name }).then(toWriteResult),
    sendDelete: (id) => deleteRoad(api, id),
  };
}
