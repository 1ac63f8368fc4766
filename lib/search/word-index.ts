// Fills and reads the search index. A search skims each period's distinct words, and opens only the periods that hold
// all of its terms. Writes merely mark a period as stale, so nothing but searching pays for the index.
import { DAY_MS } from '@core/days';
import { replaceRows, selectSchedules, type LocalSchedule } from '../cache/schedules';
import { LASTING, PERIOD_MS } from '../cache/search-tables';
import type { Cache, Sql } from '../cache/types';
import { wordsOf } from './terms';

/** Between two batches the cache is free for the screens and for sync. */
const PERIODS_AT_ONCE = 50;

const TEXT = `(schedules.json ->> 'title') || ' ' || (schedules.json ->> 'memo')`;
const TEXTS_IN_PERIODS = `
  WITH wanted (period) AS (SELECT value FROM json_each(?))
  SELECT json_group_array(json_array(period, atMs, id, text)) AS list FROM (
    SELECT period, CAST(startMs AS INTEGER) AS atMs, id, ${TEXT} AS text FROM wanted CROSS JOIN schedules
      WHERE span = 0 AND startMs >= period AND startMs < period + ${PERIOD_MS}
    UNION ALL SELECT period, CAST(endMs AS INTEGER), id, ${TEXT} FROM wanted CROSS JOIN schedules
      WHERE period = ${LASTING} AND (span < 0 OR span > 0))`;

async function indexPeriods(sql: Sql, periods: readonly number[]): Promise<void> {
  const [found] = await sql.all<{ list: string }>(TEXTS_IN_PERIODS, JSON.stringify(periods));
  const vocabulary = new Map(periods.map((period) => [period, new Set<string>()]));
  const texts = (JSON.parse(found!.list) as [number, number, string, string][]).map(([period, atMs, id, text]) => {
    const words = wordsOf(text);
    for (const word of words) vocabulary.get(period)!.add(word);
    return [period, atMs, id, words.join(' ')];
  });
  await replaceRows(sql, 'search_texts', texts);
  await replaceRows(
    sql,
    'search_periods',
    [...vocabulary].map(([period, words]) => [period, [...words].join(' ')]),
  );
}

/** Indexes the periods that have changed since the last search. */
export async function updateIndex(cache: Cache): Promise<void> {
  const stale = async (sql: Sql): Promise<number[]> =>
    (
      await sql.all<{ period: number }>(
        `SELECT period FROM search_periods WHERE words IS NULL LIMIT ${PERIODS_AT_ONCE}`,
      )
    ).map(({ period }) => period);
  // They are read again in the transaction, so that searches which overlap share the work.
  while ((await stale(cache)).length > 0) await cache.transaction(async (sql) => indexPeriods(sql, await stale(sql)));
}

const holdsTerms = (table: string): string => `NOT EXISTS (SELECT 1 FROM terms WHERE instr(${table}.words, term) = 0)`;

/** The ids that match, from `from` up to but not including `to`. A `limit` of -1 is none. */
function matching(kind: 'short' | 'lasting', from: number, to: number, order: 'ASC' | 'DESC', limit = -1): string {
  const [first, last] = kind === 'lasting' ? [LASTING, LASTING] : [from - PERIOD_MS, to];
  return `SELECT * FROM (
    SELECT id FROM search_periods AS periods CROSS JOIN search_texts AS texts ON texts.period = periods.period
    WHERE periods.period BETWEEN ${first} AND ${last} AND ${holdsTerms('periods')}
      AND atMs >= ${from} AND atMs < ${to} AND ${holdsTerms('texts')}
    ORDER BY periods.period ${order}, atMs ${order}, id ${order} LIMIT ${limit})`;
}

const [EARLIEST_MS, LATEST_MS] = [-1e15, 1e16];

/**
 * The matches that may be on either side of today in some zone, the first `coming` after those, and the last `past`
 * before them. Every unsent schedule comes too, whether it matches or not.
 */
export function indexedMatches(
  sql: Sql,
  terms: readonly string[],
  today: string,
  { coming, past }: { coming: number; past: number },
): Promise<LocalSchedule[]> {
  const [from, to] = [Date.parse(today) - 2 * DAY_MS, Date.parse(today) + DAY_MS];
  const parts = [
    matching('short', EARLIEST_MS, from, 'DESC', past),
    matching('short', from, to, 'ASC'),
    matching('short', to, LATEST_MS, 'ASC', coming),
    matching('lasting', EARLIEST_MS, from, 'DESC', past),
    matching('lasting', from, LATEST_MS, 'ASC'),
  ];
  const source = `WITH terms (term) AS MATERIALIZED (SELECT value FROM json_each(?))
    SELECT json FROM schedules WHERE id IN (${parts.join(' UNION ALL ')})`;
  return selectSchedules(sql, source, JSON.stringify(terms));
}
