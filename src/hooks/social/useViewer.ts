import { useMemo } from 'react';

import type { UserSummary } from '../../api/socialTypes';
import { useMe } from '../useMe';

/** The signed-in user, in the shape in which other users appear. */
export function useViewer(): UserSummary {
  const { id, nickname, avatarUrl } = useMe();
  return useMemo(() => ({ id, nickname: nickname ?? '', avatarUrl }), [id, nickname, avatarUrl]);
}
