/** Every other table cascades from `accounts`, so deleting one row erases an account's data. */
export const ACCOUNT_TABLES = `
CREATE TABLE accounts (
  id TEXT PRIMARY KEY,
  profileJson TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('signedIn', 'signedOut', 'deleted')),
  syncCursor TEXT NOT NULL DEFAULT '0',
  isRestored INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE pending_mutations (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  accountId TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
  entityType TEXT NOT NULL CHECK (entityType IN ('car', 'drive', 'road')),
  entityId TEXT NOT NULL,
  operation TEXT NOT NULL CHECK (operation IN ('create', 'update', 'delete', 'addRuns')),
  subject TEXT NOT NULL,
  baseRevision INTEGER NOT NULL,
  errorCode TEXT,
  UNIQUE (entityId, operation, subject)
);
CREATE INDEX pending_mutations_by_account ON pending_mutations (accountId, sequence);
CREATE INDEX pending_mutations_by_subject ON pending_mutations (subject);
`;
