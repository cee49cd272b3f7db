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
    `CREATE TABLE quizSession (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      session TEXT NOT NULL CHECK (json_type(session) = 'object')
    ) STRICT`,
    `CREATE TABLE quizAttempts (
      id TEXT PRIMARY KEY,
      category TEXT NOT NULL,
      title TEXT NOT NULL,
      isExam INTEGER NOT NULL CHECK (isExam IN (0, 1)),
      total INTEGER NOT NULL CHECK (total > 0),
      correct INTEGER NOT NULL CHECK (correct BETWEEN 0 AND total),
      misses TEXT NOT NULL CHECK (json_type(misses) = 'array'),
      finishedAt TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE reviewCards (
      key TEXT PRIMARY KEY,
      stability REAL NOT NULL CHECK (stability >= 0.001),
      difficulty REAL NOT NULL CHECK (difficulty BETWEEN 1 AND 10),
      firstReviewDay INTEGER NOT NULL,
      lastReviewDay INTEGER NOT NULL,
      lastGrade TEXT NOT NULL CHECK (lastGrade IN ('again', 'hard', 'good')),
      reviewCount INTEGER NOT NULL,
      dueDay INTEGER NOT NULL,
      isRetired INTEGER NOT NULL CHECK (isRetired IN (0, 1))
    ) STRICT`,
    `CREATE INDEX reviewCardsByDueDay ON reviewCards (isRetired, dueDay)`,
    `CREATE TABLE reviewLogs (
      cardKey TEXT NOT NULL,
      reviewNumber INTEGER NOT NULL,
      day INTEGER NOT NULL,
      grade TEXT NOT NULL CHECK (grade IN ('again', 'hard', 'good')),
      PRIMARY KEY (cardKey, reviewNumber)
    ) STRICT, WITHOUT ROWID`,
    `CREATE INDEX reviewLogsByDay ON reviewLogs (day)`,
    `CREATE TABLE noteDrafts (
      key TEXT PRIMARY KEY,
      value TEXT NOT NULL CHECK (json_type(value) = 'object')
    ) STRICT`,
  ],
];
