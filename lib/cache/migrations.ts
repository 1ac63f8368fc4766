// The cache's format. Each entry runs once, in order, and `user_version` counts them. Never change a released one.
export const CACHE_MIGRATIONS: readonly string[] = [
  `CREATE TABLE schedules (
     id TEXT PRIMARY KEY,
     spaceId TEXT,
     allDay INTEGER NOT NULL,
     span INTEGER NOT NULL,
     startMs REAL NOT NULL,
     endMs REAL NOT NULL,
     ringMs REAL,
     json TEXT NOT NULL
   );
   CREATE INDEX schedules_by_start ON schedules (span, startMs);
   CREATE INDEX schedules_by_ring ON schedules (allDay, ringMs) WHERE ringMs IS NOT NULL;
   CREATE INDEX schedules_by_space ON schedules (spaceId) WHERE spaceId IS NOT NULL;
   CREATE TABLE entries (id TEXT PRIMARY KEY, month TEXT NOT NULL, json TEXT NOT NULL);
   CREATE INDEX entries_by_month ON entries (month);
   CREATE TABLE documents (key TEXT PRIMARY KEY, spaceId TEXT, json TEXT NOT NULL);
   CREATE TABLE phone_links (
     scheduleId TEXT PRIMARY KEY,
     eventId TEXT NOT NULL,
     via TEXT NOT NULL,
     endMs REAL NOT NULL,
     json TEXT NOT NULL
   );
   CREATE TABLE outbox (
     id TEXT PRIMARY KEY,
     userId TEXT NOT NULL,
     kind TEXT NOT NULL,
     json TEXT NOT NULL,
     removed INTEGER NOT NULL,
     refusal TEXT
   );`,
];
