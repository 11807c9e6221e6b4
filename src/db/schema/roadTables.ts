/** `road_runs` has no foreign key to its road or drive: sync can deliver the run first. */
export const ROAD_TABLES = `
CREATE TABLE roads (
  id TEXT PRIMARY KEY,
  accountId TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  sourceDriveId TEXT,
  polyline TEXT NOT NULL,
  startLat REAL NOT NULL,
  startLon REAL NOT NULL,
  endLat REAL NOT NULL,
  endLon REAL NOT NULL,
  lengthM REAL NOT NULL,
  cornerCount INTEGER NOT NULL,
  elevGainM REAL NOT NULL,
  createdAt TEXT NOT NULL,
  revision INTEGER NOT NULL
);
CREATE INDEX roads_by_account ON roads (accountId);

CREATE TABLE road_runs (
  accountId TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
  roadId TEXT NOT NULL,
  driveId TEXT NOT NULL,
  lapIndex INTEGER NOT NULL,
  startedAt TEXT NOT NULL,
  durationS INTEGER NOT NULL,
  flowScore INTEGER,
  isBrakingOnly INTEGER NOT NULL,
  matchedAt TEXT NOT NULL,
  PRIMARY KEY (roadId, driveId, lapIndex)
);
CREATE INDEX road_runs_by_drive ON road_runs (driveId);
`;
