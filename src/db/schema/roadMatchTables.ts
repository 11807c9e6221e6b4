/**
 * The progress of road matching on this phone; it is not synced. Each pair of a screened road and
 * a screened drive was either ruled out, matched, or is in `pending_matches`.
 */
export const ROAD_MATCH_TABLES = `
CREATE TABLE screened_roads (
  roadId TEXT PRIMARY KEY REFERENCES roads (id) ON DELETE CASCADE
) WITHOUT ROWID;

CREATE TABLE screened_drives (
  driveId TEXT PRIMARY KEY REFERENCES drives (id) ON DELETE CASCADE
) WITHOUT ROWID;

CREATE TABLE pending_matches (
  roadId TEXT NOT NULL REFERENCES roads (id) ON DELETE CASCADE,
  driveId TEXT NOT NULL REFERENCES drives (id) ON DELETE CASCADE,
  PRIMARY KEY (roadId, driveId)
) WITHOUT ROWID;
CREATE INDEX pending_matches_by_drive ON pending_matches (driveId);
`;
