import type { Handlers } from '../handlerTypes';

export const syncHandlers = {
  getSyncPage({ state, user, query }) {
    const cursor = Number(query.cursor ?? 0);
    const cars = [...user.cars.values()];
    const drives = [...user.drives.values()];
    const roads = [...user.roads.values()];
    const tombstones = [...user.tombstones].map(([id, tombstone]) => ({ id, ...tombstone }));

    const revisions = [...cars, ...drives, ...roads, ...user.roadRuns, ...tombstones]
      .map(({ revision }) => revision)
      .filter((revision) => revision > cursor)
      .sort((first, second) => first - second);
    const nextCursor = revisions.slice(0, state.syncPageSize).at(-1) ?? cursor;
    const remainingCount = Math.max(revisions.length - state.syncPageSize, 0);

    const isOnPage = ({ revision }: { revision: number }) =>
      revision > cursor && revision <= nextCursor;
    const listDeletedIds = (name: string) =>
      tombstones.filter((item) => isOnPage(item) && item.collection === name).map(({ id }) => id);

    return {
      cars: cars.filter(isOnPage),
      drives: drives.filter(isOnPage),
      roads: roads.filter(isOnPage),
      roadRuns: user.roadRuns.filter(isOnPage),
      deletedCarIds: listDeletedIds('cars'),
      deletedDriveIds: listDeletedIds('drives'),
      deletedRoadIds: listDeletedIds('roads'),
      cursor: String(nextCursor),
      hasMore: remainingCount > 0,
      remainingCount,
    };
  },
} satisfies Partial<Handlers>;
