import type { Handlers } from '../handlerTypes';
import { HttpError } from '../HttpError';
import { allocateRevision, getTimestamp } from '../state';
import { changeEntity, deleteEntity, getEntity, putEntity } from './entities';

export const roadHandlers = {
  putRoad: ({ state, user, path, body }) =>
    putEntity(user, user.roads, path.id, () => ({ createdAt: getTimestamp(state), ...body })),

  patchRoad: ({ user, path, body }) =>
    changeEntity(user, getEntity(user, user.roads, path.id), body),

  deleteRoad: ({ user, path }) => deleteEntity(user, 'roads', path.id),

  putRoadRuns({ user, path, body }) {
    const { id: roadId } = getEntity(user, user.roads, path.id);
    const listRuns = () => user.roadRuns.filter((run) => run.roadId === roadId);
    for (const run of body.runs.filter(({ driveId }) => !user.tombstones.has(driveId))) {
      if (!user.drives.has(run.driveId)) throw new HttpError(422, 'drive_missing');
      const isStored = listRuns().some(
        ({ driveId, lapIndex }) => driveId === run.driveId && lapIndex === run.lapIndex,
      );
      if (!isStored) user.roadRuns.push({ ...run, roadId, revision: allocateRevision(user) });
    }
    return { runs: listRuns() };
  },
} satisfies Partial<Handlers>;
