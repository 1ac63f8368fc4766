// The links between schedules and phone events. They live and die with the cached schedules, in the same transactions.
import { IN_LIST } from '../cache/schedules';
import type { Sql } from '../cache/types';
import { timesIn } from './fields';
import type { Link } from './types';

export interface Reach {
  fromMs: number;
  chosenIds: string[];
  eventIds: string[];
  scheduleIds: string[];
}

/** What the column `scheduleId` holds: the id, then `_` and a date for an occurrence, then a space and a match's tag. */
function rowKeyOf({ scheduleId, match }: Link): string {
  return match ? `${scheduleId} ${match.tag}` : scheduleId;
}
export const LINKED_ID = 'substr(scheduleId, 1, 36)';
const IS_ONE_OFF = `substr(scheduleId, 37, 1) <> '_'`;

async function selectLinks(sql: Sql, source: string, ...values: (string | number)[]): Promise<Link[]> {
  const rows = await sql.all<{ json: string }>(source, ...values);
  return rows.map(({ json }) => JSON.parse(json) as Link);
}

/** Every link but those of the past whose two sides are both still there, out of the window. */
export function readLinks(sql: Sql, { fromMs, chosenIds, eventIds, scheduleIds }: Reach): Promise<Link[]> {
  return selectLinks(
    sql,
    `SELECT links.json FROM phone_links AS links LEFT JOIN schedules ON id = ${LINKED_ID}
     WHERE links.endMs >= ? OR (schedules.endMs >= ? AND ${IS_ONE_OFF}) OR id IS NULL
       OR via NOT ${IN_LIST} OR eventId ${IN_LIST} OR scheduleId ${IN_LIST}`,
    fromMs,
    fromMs,
    ...[chosenIds, eventIds, scheduleIds].map((ids) => JSON.stringify(ids)),
  );
}

export async function writeLinks(sql: Sql, links: readonly Link[]): Promise<void> {
  if (links.length === 0) return;
  const rows = links.map((link) => {
    const endMs = Date.parse(timesIn(link.phone.when).end) || 0;
    return [rowKeyOf(link), link.eventId, link.via, endMs, JSON.stringify(link)];
  });
  await sql.run(
    `REPLACE INTO phone_links SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
    JSON.stringify(rows),
  );
}

export async function dropAllLinks(sql: Sql): Promise<void> {
  await sql.run('DELETE FROM phone_links');
}

export async function dropLinks(sql: Sql, links: readonly Link[]): Promise<void> {
  if (links.length === 0) return;
  await sql.run(`DELETE FROM phone_links WHERE scheduleId ${IN_LIST}`, JSON.stringify(links.map(rowKeyOf)));
}

/** Whether deleting this schedule here would delete an event that the person made on this phone. */
export async function hasMatchedEvent(sql: Sql, id: string): Promise<boolean> {
  const links = await selectLinks(sql, 'SELECT json FROM phone_links WHERE scheduleId BETWEEN ? AND ?', id, `${id}~`);
  return links.some(({ match, unwritable }) => match && !unwritable);
}
