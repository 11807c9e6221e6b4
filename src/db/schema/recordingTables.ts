/** A `recordings` row exists from Start until the drive is saved or discarded. */
export const RECORDING_TABLES = `
CREATE TABLE recordings (
  id TEXT PRIMARY KEY,
  accountId TEXT NOT NULL UNIQUE REFERENCES accounts (id) ON DELETE CASCADE,
  carId TEXT,
  audience TEXT,
  timeZone TEXT NOT NULL,
  startedAtMs INTEGER NOT NULL,
  stoppedAtMs INTEGER
);

CREATE TABLE recording_fixes (
  recordingId TEXT NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
  t INTEGER NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  altM REAL,
  speedMs REAL,
  headingDeg REAL,
  accuracyM REAL,
  PRIMARY KEY (recordingId, t)
) WITHOUT ROWID;

CREATE TABLE recording_motion_blocks (
  id INTEGER PRIMARY KEY,
  recordingId TEXT NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
  endT INTEGER NOT NULL,
  samples BLOB NOT NULL
);
CREATE INDEX recording_motion_blocks_by_recording ON recording_motion_blocks (recordingId);
`;
