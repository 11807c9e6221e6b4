import type { CarRecord } from '../models/car';
import type { DriveListItem, DriveRecord, Moment } from '../models/drive';
import type { RoadRecord, RoadRun } from '../models/road';
import { pickFields } from '../utils/pickFields';
import type { Transaction } from './database';
import { type ColumnValues, insertRows } from './statements';

/*
 * Conversions between records and table rows. Columns are listed explicitly, so a field that a
 * newer server adds to its responses is ignored.
 */

export const CAR_COLUMNS = [
  'id',
  'make',
  'model',
  'year',
  'powerKw',
  'drivetrain',
  'photoUrl',
  'photoThumbnailUrl',
  'archivedAt',
  'createdAt',
  'revision',
] as const;

const DRIVE_COLUMNS = [
  'id',
  'carId',
  'title',
  'audience',
  'showRouteEnds',
  'timeZone',
  'source',
  'importHash',
  'trackUrl',
  'isHiddenByModerator',
  'revision',
  'analysisVersion',
  'startedAt',
  'endedAt',
  'distanceM',
  'movingTimeS',
  'avgSpeedKmh',
  'topSpeedKmh',
  'elevGainM',
  'cornerCount',
  'twistIndex',
  'flowScore',
  'brakeScore',
  'throttleScore',
  'cornerScore',
  'brakePointsLost',
  'throttlePointsLost',
  'cornerPointsLost',
  'motionCoverage',
  'unscoredReason',
] as const;

export const MOMENT_COLUMNS = [
  'id',
  'kind',
  'category',
  't',
  'lat',
  'lon',
  'distanceM',
  'valueG',
  'speedKmh',
  'speedBeforeKmh',
  'speedAfterKmh',
  'pointsLost',
] as const;

export const ROAD_COLUMNS = [
  'id',
  'name',
  'sourceDriveId',
  'polyline',
  'startLat',
  'startLon',
  'endLat',
  'endLon',
  'lengthM',
  'cornerCount',
  'elevGainM',
  'createdAt',
  'revision',
] as const;

export const RUN_COLUMNS = [
  'roadId',
  'driveId',
  'lapIndex',
  'startedAt',
  'durationS',
  'flowScore',
  'isBrakingOnly',
  'matchedAt',
] as const;

type DriveSummaryItem = Omit<DriveListItem, 'upload'>;

export interface DriveRow extends Omit<
  DriveSummaryItem,
  'showRouteEnds' | 'isHiddenByModerator' | 'thumbnailPolyline'
> {
  showRouteEnds: number;
  isHiddenByModerator: number;
  thumbnailPolylineJson: string;
}

/** Timestamps are compared as text, so all are stored in the format of `Date.toISOString`. */
export function normalizeTimestamp(timestamp: string): string {
  return new Date(timestamp).toISOString();
}

export function toCarRow(car: CarRecord): ColumnValues {
  return {
    ...pickFields(car, CAR_COLUMNS),
    archivedAt: car.archivedAt && normalizeTimestamp(car.archivedAt),
    createdAt: normalizeTimestamp(car.createdAt),
  };
}

/** The columns that can change after a drive is created. */
export function toDriveChanges(drive: DriveRecord): ColumnValues {
  const { carId, title, audience, showRouteEnds, trackUrl, isHiddenByModerator, revision } = drive;
  return { carId, title, audience, showRouteEnds, trackUrl, isHiddenByModerator, revision };
}

export function toRoadRow(road: RoadRecord): ColumnValues {
  return { ...pickFields(road, ROAD_COLUMNS), createdAt: normalizeTimestamp(road.createdAt) };
}

export function toRunRow(run: RoadRun): ColumnValues {
  return {
    ...pickFields(run, RUN_COLUMNS),
    startedAt: normalizeTimestamp(run.startedAt),
    matchedAt: normalizeTimestamp(run.matchedAt),
  };
}

export function fromDriveRow(row: DriveRow): DriveSummaryItem {
  return {
    ...pickFields(row, DRIVE_COLUMNS),
    showRouteEnds: row.showRouteEnds === 1,
    isHiddenByModerator: row.isHiddenByModerator === 1,
    thumbnailPolyline: JSON.parse(row.thumbnailPolylineJson),
  };
}

export async function insertDriveRows(
  transaction: Transaction,
  accountId: string,
  drive: DriveRecord,
  moments: readonly Moment[],
): Promise<void> {
  await insertRows(transaction, 'drives', [
    {
      ...pickFields(drive, DRIVE_COLUMNS),
      accountId,
      startedAt: normalizeTimestamp(drive.startedAt),
      endedAt: normalizeTimestamp(drive.endedAt),
      thumbnailPolylineJson: JSON.stringify(drive.thumbnailPolyline),
    },
  ]);
  await insertRows(transaction, 'drive_routes', [
    {
      driveId: drive.id,
      polylineJson: JSON.stringify(drive.polyline),
      sharedPolylineJson: JSON.stringify(drive.sharedPolyline),
      sharedThumbnailPolylineJson: JSON.stringify(drive.sharedThumbnailPolyline),
    },
  ]);
  await insertRows(
    transaction,
    'moments',
    moments.map((moment) => ({ ...pickFields(moment, MOMENT_COLUMNS), driveId: drive.id })),
  );
  transaction.markDriveAdded(drive.id);
}
