/** The SQL statements that raise the schema version by one. */
export type Migration = string[];

/** `MIGRATIONS[n]` migrates `user_version` n to n + 1. A released migration is never edited. */
export const MIGRATIONS: Migration[] = [
  [
    `CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT`,
    `CREATE TABLE flightData (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT`,
    `CREATE TABLE checklistRuns (
      id TEXT PRIMARY KEY,
      checklistId TEXT NOT NULL UNIQUE,
      status TEXT NOT NULL CHECK (status IN ('notStarted', 'inProgress', 'complete')),
      updatedAt TEXT NOT NULL,
      tickedItemIds TEXT NOT NULL CHECK (json_type(tickedItemIds) = 'array'),
      skippedStepIds TEXT NOT NULL CHECK (json_type(skippedStepIds) = 'array'),
      branchSelections TEXT NOT NULL CHECK (json_type(branchSelections) = 'object')
    ) STRICT`,
    `CREATE TABLE bookmarks (
      id TEXT PRIMARY KEY,
      contentKind TEXT NOT NULL,
      contentId TEXT NOT NULL,
      itemId TEXT,
      contentTitle TEXT NOT NULL,
      createdAt TEXT NOT NULL
    ) STRICT`,
    `CREATE UNIQUE INDEX bookmarksByContent ON bookmarks (contentKind, contentId, ifnull(itemId, ''))`,
    `CREATE TABLE notes (
      id TEXT PRIMARY KEY,
      contentKind TEXT NOT NULL,
      contentId TEXT NOT NULL,
      itemId TEXT,
      contentTitle TEXT NOT NULL,
      itemTitle TEXT,
      text TEXT NOT NULL CHECK (length(text) <= 2000),
      updatedAt TEXT NOT NULL
    ) STRICT`,
    `CREATE UNIQUE INDEX notesByContent ON notes (contentKind, contentId, ifnull(itemId, ''))`,
    `CREATE TABLE practiceResults (
      id TEXT PRIMARY KEY,
      contentKind TEXT NOT NULL,
      contentId TEXT NOT NULL,
      itemId TEXT,
      isGuided INTEGER NOT NULL CHECK (isGuided IN (0, 1)),
      durationMs INTEGER NOT NULL,
      stepCount INTEGER NOT NULL,
      errorRefs TEXT NOT NULL CHECK (json_type(errorRefs) = 'array'),
      finishedAt TEXT NOT NULL
    ) STRICT`,
  ],
  [
    `CREATE TABLE entitlement (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      pro INTEGER NOT NULL CHECK (pro IN (0, 1)),
      source TEXT NOT NULL CHECK (source IN ('store', 'restore')),
      verifiedAt TEXT NOT NULL
    ) STRICT`,
  ],
];
