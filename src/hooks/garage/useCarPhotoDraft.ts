import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccountServices } from '../useServices';

export interface CarPhotoDraft {
  /** What the form shows: the picked file, or else the saved photo. */
  uri: string | null;
  /** Undefined while the photo is unchanged, and null when it was removed. */
  draftPath: string | null | undefined;
  isPicking: boolean;
  hasPickFailed: boolean;
  pickPhoto(): void;
  removePhoto(): void;
}

export function useCarPhotoDraft(savedUri: string | null): CarPhotoDraft {
  const { carPhotos, device } = useAccountServices();
  const [draftPath, setDraftPath] = useState<string | null>();
  const pick = useMutation({
    mutationFn: () => carPhotos.pickPhoto(),
    onSuccess(path) {
      if (path) setDraftPath(path);
    },
  });

  return {
    uri: draftPath === undefined ? savedUri : draftPath && device.files.getUri(draftPath),
    draftPath,
    isPicking: pick.isPending,
    hasPickFailed: pick.isError,
    pickPhoto: () => pick.mutate(),
    removePhoto: () => setDraftPath(savedUri ? null : undefined),
  };
}
