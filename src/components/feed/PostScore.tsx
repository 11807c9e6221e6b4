import type { ReactNode } from 'react';

import type { PostCard } from '../../api/socialTypes';
import { DriveScore, type ScoredDrive } from '../drive/DriveScore';

/** Other users learn only whether the score is braking-only, never the exact motion coverage. */
export function toScoredDrive({ flowScore, unscoredReason, isBrakingOnly }: PostCard): ScoredDrive {
  return { flowScore, unscoredReason, motionCoverage: isBrakingOnly ? 0 : 1 };
}

export function PostScore({ post, size }: { post: PostCard; size: number }): ReactNode {
  return <DriveScore drive={toScoredDrive(post)} size={size} />;
}
