// The cache migration that adds the search index, which lib/search fills. Like any other, it never changes once released.
// The browser's SQLite has no FTS5, whose trigrams could not find a word of two syllables either.

/** One-offs of up to a day are grouped by the fortnight that they start in. A period is named by its first instant. */
export const PERIOD_MS = 14 * 86_400_000;

/** The one period of series and longer schedules, which are placed by their end. It sorts before all others. */
export const LASTING = Number.MIN_SAFE_INTEGER;

// Whole periods are added so that the remainder is not negative before 1970.
const periodOf = (row: string): string =>
  `iif(${row}.span = 0, CAST(${row}.startMs - (${row}.startMs + ${2000 * PERIOD_MS}) % ${PERIOD_MS} AS INTEGER), ${LASTING})`;

/**
 * A period's `words` are the distinct words of its `search_texts`, or null until it is indexed again. The triggers take
 * a schedule's text out in the statement that replaces or deletes it, whoever runs that. REPLACE by itself fires no
 * DELETE trigger, so the old row is deleted first.
 */
export const SEARCH_TABLES = `
  CREATE TABLE search_periods (period INTEGER PRIMARY KEY, words TEXT);
  CREATE INDEX search_periods_stale ON search_periods (period) WHERE words IS NULL;
  CREATE TABLE search_texts (
    period INTEGER NOT NULL,
    atMs REAL NOT NULL,
    id TEXT NOT NULL,
    words TEXT NOT NULL,
    PRIMARY KEY (period, atMs, id)
  ) WITHOUT ROWID;
  INSERT INTO search_periods SELECT DISTINCT ${periodOf('schedules')}, NULL FROM schedules;
  CREATE TRIGGER search_on_insert BEFORE INSERT ON schedules BEGIN
    DELETE FROM schedules WHERE id = new.id;
    REPLACE INTO search_periods VALUES (${periodOf('new')}, NULL);
  END;
  CREATE TRIGGER search_on_delete AFTER DELETE ON schedules BEGIN
    DELETE FROM search_texts
      WHERE period = ${periodOf('old')} AND atMs = iif(old.span = 0, old.startMs, old.endMs) AND id = old.id;
    REPLACE INTO search_periods VALUES (${periodOf('old')}, NULL);
  END;`;
