import { useCallback } from 'react';

import { resolveMediaUrl } from '../api/media';
import { useDevice } from './useDevice';

/** Returns a function that makes a server-relative media path absolute. */
export function useMediaUrl(): (path: string | null) => string | null {
  const { apiUrl } = useDevice();
  return useCallback((path) => resolveMediaUrl(apiUrl, path), [apiUrl]);
}
