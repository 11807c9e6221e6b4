/**
 * `drives.carId` has no foreign key: sync pages are in revision order, so a drive can arrive
 * before its car. Routes and tracks have their own tables to keep list queries small, and
 * `drives_by_start` covers the totals.
 */
export const DRIVE_TABLES = `
CREATE TABLE cars (
  id TEXT PRIMARY KEY,
  accountId TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
  make TEXT NOT NULL,
  model TEXT NOT NULL,
  year INTEGER NOT NULL,
  powerKw REAL,
  drivetrain TEXT,
  photoUrl TEXT,
  photoThumbnailUrl TEXT,
  photoPath TEXT,
  uploadedPhotoUrl TEXT,
  archivedAt TEXT,
  createdAt TEXT NOT NULL,
  revision INTEGER NOT NULL
);
CREATE INDEX cars_by_account ON cars (accountId);

CREATE TABLE drives (
  id TEXT PRIMARY KEY,
  accountId TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
  carId TEXT,
  title TEXT,
  audience TEXT NOT NULL,
  showRouteEnds INTEGER NOT NULL,
  timeZone TEXT NOT NULL,
  source TEXT NOT NULL,
  importHash TEXT,
  trackUrl TEXT,
  isHiddenByModerator INTEGER NOT NULL,
  revision INTEGER NOT NULL,
  analysisVersion INTEGER NOT NULL,
  startedAt TEXT NOT NULL,
  endedAt TEXT NOT NULL,
  distanceM REAL NOT NULL,
  movingTimeS INTEGER NOT NULL,
  avgSpeedKmh REAL NOT NULL,
  topSpeedKmh REAL NOT NULL,
  elevGainM REAL NOT NULL,
  cornerCount INTEGER NOT NULL,
  twistIndex REAL NOT NULL,
  flowScore INTEGER,
  brakeScore INTEGER,
  throttleScore INTEGER,
  cornerScore INTEGER,
  brakePointsLost REAL,
  throttlePointsLost REAL,
  cornerPointsLost REAL,
  motionCoverage REAL NOT NULL,
  unscoredReason TEXT,
  thumbnailPolylineJson TEXT NOT NULL
);
CREATE INDEX drives_by_start ON drives (accountId, startedAt, id, distanceM, movingTimeS, flowScore);
CREATE INDEX drives_by_car ON drives (carId);
CREATE INDEX drives_by_import_hash ON drives (importHash) WHERE importHash IS NOT NULL;

CREATE TABLE drive_routes (
  driveId TEXT PRIMARY KEY REFERENCES drives (id) ON DELETE CASCADE,
  polylineJson TEXT NOT NULL,
  sharedPolylineJson TEXT NOT NULL,
  sharedThumbnailPolylineJson TEXT NOT NULL
);

CREATE TABLE moments (
  driveId TEXT NOT NULL REFERENCES drives (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  kind TEXT NOT NULL,
  category TEXT,
  t INTEGER NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  distanceM REAL NOT NULL,
  valueG REAL NOT NULL,
  speedKmh REAL NOT NULL,
  speedBeforeKmh REAL NOT NULL,
  speedAfterKmh REAL NOT NULL,
  pointsLost REAL NOT NULL,
  PRIMARY KEY (driveId, id)
) WITHOUT ROWID;

CREATE TABLE tracks (
  driveId TEXT PRIMARY KEY REFERENCES drives (id) ON DELETE CASCADE,
  bytes BLOB NOT NULL
);
`;
