import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { reportBackgroundError } from '../../services/reportBackgroundError';
import { useAccountServices } from '../useServices';

export interface LibraryPhoto {
  /** The last photo that was picked, if any. */
  uri: string | null;
  isPicking: boolean;
  hasPickFailed: boolean;
  pickPhoto(): void;
}

/** A picked photo is never uploaded. Its copy is deleted when it is replaced or the screen closes. */
export function useLibraryPhoto(onPicked: (uri: string) => void): LibraryPhoto {
  const { carPhotos, device } = useAccountServices();
  const { files } = device;
  const [path, setPath] = useState<string | null>(null);
  const pick = useMutation({
    mutationFn: () => carPhotos.pickPhoto(),
    onSuccess(pickedPath) {
      if (pickedPath === null) return;
      setPath(pickedPath);
      onPicked(files.getUri(pickedPath));
    },
  });

  useEffect(() => {
    if (path === null) return;
    return () => void files.deletePath(path).catch(reportBackgroundError);
  }, [files, path]);

  return {
    uri: path && files.getUri(path),
    isPicking: pick.isPending,
    hasPickFailed: pick.isError,
    pickPhoto: () => pick.mutate(),
  };
}
