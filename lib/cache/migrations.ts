// The cache's format. Each entry runs once, in order, and `user_version` counts them. Never change a released one.
import { SEARCH_TABLES } from './search-tables';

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
  // Repeats. Release 0.2.0 skipped the exceptions and own reminders of a server that already had them, so the cursor
  // goes back to revision 0 of each feed. Unlike no cursor at all, that also brings every deletion.
  `CREATE TABLE exceptions (
     scheduleId TEXT NOT NULL,
     date TEXT NOT NULL,
     spaceId TEXT,
     startMs REAL,
     endMs REAL,
     irregular INTEGER NOT NULL,
     json TEXT NOT NULL,
     PRIMARY KEY (scheduleId, date)
   );
   CREATE INDEX exceptions_moved ON exceptions (endMs, startMs) WHERE endMs IS NOT NULL;
   CREATE INDEX exceptions_irregular ON exceptions (scheduleId) WHERE irregular = 1;
   CREATE TABLE own_reminders (scheduleId TEXT PRIMARY KEY, minutes INTEGER);
   CREATE INDEX series_by_end ON schedules (endMs, startMs) WHERE span = -1;
   UPDATE schedules SET json = json_insert(json, '$.repeat', NULL, '$.assigneeIds', json_array());
   UPDATE outbox SET json = json_insert(json, '$.repeat', NULL, '$.assigneeIds', json_array()) WHERE kind = 'schedule';
   UPDATE documents SET json = json_set(json, '$.cursor', (
     SELECT group_concat(iif(place.key = 0, value, substr(value, 1, instr(value, '.')) || '0'), '_')
     FROM json_each('["' || replace(documents.json ->> 'cursor', '_', '","') || '"]') AS place
   )) WHERE key = 'position';`,
  SEARCH_TABLES,
];
