import { useStore } from 'zustand';

import { resolveMediaUrl } from '../api/media';
import type { UploadState } from '../models/upload';
import { getEntryUploadState } from '../services/outbox/getEntryUploadState';
import type { AvatarService } from '../services/photos/avatarService';
import { useMe } from './useMe';
import { useAccountServices } from './useServices';

interface OwnAvatar extends Omit<AvatarService, 'queue'> {
  /** The picked file while its upload is pending or refused, otherwise the server's image. */
  uri: string | null;
  upload: UploadState;
}

export function useAvatar(): OwnAvatar {
  const { avatar, device } = useAccountServices();
  const { queue, ...actions } = avatar;
  const { avatarUrl } = useMe();
  const entry = useStore(queue.store, ({ entries }) => entries.at(0));
  const uri = entry
    ? entry.payload.path && device.files.getUri(entry.payload.path)
    : resolveMediaUrl(device.apiUrl, avatarUrl);
  return { ...actions, uri, upload: getEntryUploadState(entry) };
}
