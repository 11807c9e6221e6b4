/** A `recordings` row exists from Start until the drive is saved or discarded. */
export const RECORDING_TABLES = `
CREATE TABLE recordings (
  id TEXT PRIMARY KEY,
  accountId TEXT NOT NULL UNIQUE REFERENCES accounts (id) ON DELETE CASCADE,
  state TEXT NOT NULL CHECK (state IN ('recording', 'stopped', 'processing')),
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
  recordingId TEXT NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
  startT INTEGER NOT NULL,
  endT INTEGER NOT NULL,
  samples BLOB NOT NULL,
  PRIMARY KEY (recordingId, startT)
);
`;
