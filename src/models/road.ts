import type { RoadGeometry, RoadMatch } from '../analysis/types';
import type { UploadState } from './upload';

export interface RoadRecord extends RoadGeometry {
  id: string;
  name: string;
  /** Kept after that drive is deleted. */
  sourceDriveId: string | null;
  createdAt: string;
  /** 0 until the server has stored the road. */
  revision: number;
}

export interface Road extends RoadRecord {
  upload: UploadState;
}

export interface RoadRun extends RoadMatch {
  roadId: string;
  driveId: string;
  matchedAt: string;
}
