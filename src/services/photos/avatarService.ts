import { uploadMedia } from '../../api/media';
import { createSerialQueue } from '../../utils/createSerialQueue';
import type { AccountScope } from '../account/accountScope';
import type { ProfileService } from '../account/profileService';
import type { Outbox } from '../outbox/outbox';
import type { OutboxQueue } from '../outbox/outboxQueue';
import { reportBackgroundError } from '../reportBackgroundError';
import { AVATAR_MAX_EDGE_PX, createPhotoFiles } from './photoFiles';

const FILE_GROUP = 'avatar';
const ENTRY_ID = 'avatar';

export interface AvatarService {
  /** Holds at most one entry. A null `path` removes the avatar. */
  queue: OutboxQueue<{ path: string | null }>;
  /** Opens the library and queues the choice. Does nothing when the picker is cancelled. */
  pickAvatar(): Promise<void>;
  removeAvatar(): Promise<void>;
  retry(): Promise<void>;
}

export function createAvatarService(
  scope: AccountScope,
  profile: ProfileService,
  outbox: Outbox,
): AvatarService {
  const { files } = scope.device;
  const photoFiles = createPhotoFiles(scope);
  const enqueueJob = createSerialQueue();
  const queue = outbox.createQueue<{ path: string | null }>({
    kind: 'avatar',
    async send({ path }) {
      const avatarUrl = path && (await uploadMedia(scope.api, files, 'image', path)).url;
      await profile.update({ avatarUrl });
    },
  });

  async function deleteUnqueuedFiles(): Promise<void> {
    const queuedPaths = (await queue.listEntries()).map(({ payload }) => payload.path);
    await photoFiles.deleteUnusedFiles(FILE_GROUP, queuedPaths);
  }

  scope.addCleanup(
    queue.store.subscribe(() => void enqueueJob(deleteUnqueuedFiles).catch(reportBackgroundError)),
  );

  return {
    queue,

    async pickAvatar() {
      const draftPath = await photoFiles.pickDraft(AVATAR_MAX_EDGE_PX);
      if (!draftPath) return;
      await enqueueJob(async () => {
        await queue.enqueue(ENTRY_ID, { path: await photoFiles.keepDraft(draftPath, FILE_GROUP) });
        await files.deletePath(draftPath);
      });
    },

    removeAvatar: () => queue.enqueue(ENTRY_ID, { path: null }),
    retry: () => queue.retry(ENTRY_ID),
  };
}
