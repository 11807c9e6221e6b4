import { isAffectingAllRequests, isRefusal } from '../../api/apiError';
import { createRoadMatchRepository } from '../../db/roadMatchRepository';
import type { RoadRepository } from '../../db/roadRepository';
import type { AccountScope } from '../account/accountScope';
import { createBackgroundTask } from '../account/backgroundTask';
import type { ProfileService } from '../account/profileService';
import type { DriveService } from '../drives/driveService';
import type { TrackService } from '../drives/trackService';
import type { SyncService } from '../sync/syncService';
import { findRuns } from './findRuns';
import { screenDrives } from './screenDrives';

export interface RoadMatcher {
  /** Resolves when all that can be matched now is matched, and never rejects. */
  matchPendingDrives(): Promise<void>;
  /** How many drives pass both ends of the road and are not matched yet. */
  countPendingDrives(roadId: string): Promise<number>;
}

interface MatcherContext extends AccountScope {
  profile: ProfileService;
  drives: DriveService;
  tracks: TrackService;
  roads: RoadRepository;
  sync: SyncService;
}

/** Keeps the runs complete as drives and roads are saved or pulled. Its progress is in SQLite. */
export function createRoadMatcher(context: MatcherContext): RoadMatcher {
  const { database, accountId, signal, addCleanup, profile, drives, tracks, roads, sync } = context;
  const repository = createRoadMatchRepository(database, accountId);
  const canMatch = () => !signal.aborted && profile.getEntitlements().canUseRoads;

  async function matchDrive(driveId: string): Promise<void> {
    const pendingRoads = await repository.listPendingRoads(driveId);
    if (pendingRoads.length === 0) return;
    const track = await tracks.loadTrack(driveId, signal);
    await roads.addRuns(await findRuns(context, pendingRoads, driveId, track));
    const roadIds = pendingRoads.map(({ id }) => id);
    await repository.removePendingMatches(driveId, roadIds);
  }

  /** A drive that fails stays pending and does not block the others. */
  async function matchDrives(filter: { hasStoredTrack: boolean }): Promise<void> {
    const failures: unknown[] = [];
    for (const driveId of await repository.listPendingDriveIds(filter)) {
      if (!canMatch()) return;
      try {
        await matchDrive(driveId);
      } catch (error) {
        if (isAffectingAllRequests(error)) throw error;
        // A refusal waits for the next pass, because a retry with backoff would not change it.
        if (!isRefusal(error)) failures.push(error);
      }
    }
    if (failures.length > 0) throw failures[0];
  }

  const matchStoredTracks = createBackgroundTask(
    context,
    async () => {
      if (!canMatch()) return;
      await screenDrives(repository, drives, signal);
      await matchDrives({ hasStoredTrack: true });
    },
    { needsNetwork: false },
  );

  // The rest of an unfinished pull can hold the runs that make a download unnecessary.
  const matchRemoteTracks = createBackgroundTask(context, async () => {
    const { isSyncing, hasPulled } = sync.store.getState();
    if (canMatch() && hasPulled && !isSyncing) await matchDrives({ hasStoredTrack: false });
  });

  async function matchPendingDrives(): Promise<void> {
    await matchStoredTracks();
    await matchRemoteTracks();
  }

  addCleanup(
    database.subscribe(({ topics, newDriveIds }) => {
      if (topics.has('roads') || newDriveIds.length > 0) void matchPendingDrives();
    }),
  );
  addCleanup(
    sync.store.subscribe(({ isSyncing }, previous) => {
      if (previous.isSyncing && !isSyncing) void matchPendingDrives();
    }),
  );
  addCleanup(profile.store.subscribe(() => void matchPendingDrives()));
  void matchPendingDrives();

  return { matchPendingDrives, countPendingDrives: repository.countPendingDrives };
}
