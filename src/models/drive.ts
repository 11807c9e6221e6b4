import type { DriveSummary, Moment as AnalyzedMoment } from '../analysis/types';
import type { UploadState } from './upload';

/** The server enforces the same limit. */
export const MAX_TITLE_LENGTH = 80;

export type Audience = 'private' | 'followers' | 'everyone';

export interface Moment extends AnalyzedMoment {
  id: string;
}

/** The fields that the owner can edit after saving. */
export interface DriveFields {
  title: string | null;
  carId: string | null;
  audience: Audience;
  showRouteEnds: boolean;
}

export interface DriveOrigin {
  /** IANA name. */
  timeZone: string;
  source: 'recorded' | 'imported';
  importHash: string | null;
}

export interface DriveRecord extends DriveSummary, DriveFields, DriveOrigin {
  id: string;
  /** Null until the track file is uploaded. */
  trackUrl: string | null;
  isHiddenByModerator: boolean;
  /** 0 until the server has stored the drive. */
  revision: number;
}

export interface Drive extends DriveRecord {
  upload: UploadState;
}

/** A drive without its full-size routes. */
export type DriveListItem = Omit<Drive, 'polyline' | 'sharedPolyline' | 'sharedThumbnailPolyline'>;

/** The sort key of the history, which is newest first. */
export type DriveCursor = Pick<DriveRecord, 'startedAt' | 'id'>;

/** The columns that charts over many drives need. */
export type DriveMeasurements = Pick<
  DriveRecord,
  | 'id'
  | 'carId'
  | 'source'
  | 'startedAt'
  | 'timeZone'
  | 'distanceM'
  | 'movingTimeS'
  | 'elevGainM'
  | 'cornerCount'
  | 'twistIndex'
  | 'flowScore'
  | 'brakePointsLost'
  | 'throttlePointsLost'
  | 'cornerPointsLost'
  | 'motionCoverage'
>;

export interface DriveTotals {
  driveCount: number;
  distanceM: number;
  movingTimeS: number;
  /** The rounded mean over scored drives; null when there is none. */
  avgScore: number | null;
}

/** Bounds on `startedAt`, as ISO 8601 UTC: `from` is inclusive and `to` is exclusive. */
export interface TimeRange {
  from?: string;
  to?: string;
}
