// Sends imports to the server in batches, and keeps its answers.
import { v5 } from 'uuid';
import { IMPORTS_PER_BATCH, importItem, type ImportItem, type ImportAnswer } from '@core/imports';
import { LIMITS } from '@core/limits';
import type { Schedule, ScheduleContent } from '@core/schedule';
import { storeSchedules } from '../cache/schedules';
import { i18n } from '../i18n/instance';
import type { Account } from '../sync/types';
import { likenessOf, timesIn } from './fields';
import { writeLinks } from './links';
import { linkOf } from './merge';
import type { Fields, Link, SeenEvent } from './types';

export interface Upload {
  item: ImportItem;
  /** The link of a new import. */
  link?: Link;
}

const ID_NAMESPACE = '7f1c2d0e-5b0a-4c52-9a55-3c6f0d8e41b7';
// No UTF-16 unit takes more than three bytes in UTF-8, and the rest is room for the commas and brackets.
const BATCH_UNITS = LIMITS.requestBytes / 4;

export function contentWith(base: ScheduleContent | null, { title, when, memo }: Partial<Fields>): ScheduleContent {
  return {
    ...({ spaceId: null, reminderMin: null, ...base } as ScheduleContent),
    ...(title !== undefined && { title: title || i18n.t('phoneCalendar.untitled') }),
    ...(when !== undefined && timesIn(when)),
    ...(memo !== undefined && { memo }),
  };
}

export function saveOf(id: string, content: ScheduleContent, origin: Origin, base?: Schedule): ImportItem {
  const schedule = { ...content, updatedAt: new Date().toISOString(), baseUpdatedAt: base?.updatedAt };
  return { action: 'save', id, ...origin, schedule } as ImportItem;
}

type Origin = Pick<Schedule, 'externalEventId' | 'externalCalendarId' | 'readOnly'>;

export function originOf({ id, calendarId }: SeenEvent, readOnly: boolean): Origin {
  return { externalEventId: id, externalCalendarId: calendarId, readOnly };
}

/**
 * Names new imports after their content, so that two phones that import one event at the same moment make one
 * schedule. `taken` holds the ids that the server has refused.
 */
export async function newImports(
  account: Account,
  events: readonly [event: SeenEvent, readOnly: boolean][],
  taken: ReadonlySet<string>,
): Promise<Upload[]> {
  const uploads: Upload[] = [];
  const tries = new Map<string, number>();
  const nextId = ({ fields }: SeenEvent): string => {
    const name = `${account.userId} ${likenessOf(fields)}`;
    tries.set(name, (tries.get(name) ?? 0) + 1);
    return v5(`${name} ${tries.get(name)}`, ID_NAMESPACE);
  };
  for (let unnamed = events; unnamed.length > 0;) {
    const ids = unnamed.map(([event]) => nextId(event));
    const rows = await account.cache.all<{ value: string }>(
      `SELECT value FROM json_each(?) WHERE value IN (SELECT id FROM schedules)
         OR value IN (SELECT scheduleId FROM phone_links)`,
      JSON.stringify(ids),
    );
    const used = new Set([...taken, ...rows.map(({ value }) => value)]);
    for (const [index, [event, readOnly]] of unnamed.entries()) {
      const id = ids[index]!;
      if (used.has(id)) continue;
      const item = saveOf(id, contentWith(null, event.fields), originOf(event, readOnly));
      uploads.push({ item, link: linkOf(id, event, event.calendarId) });
    }
    unnamed = unnamed.filter((_, index) => used.has(ids[index]!));
  }
  return uploads;
}

function inBatches(uploads: readonly Upload[]): Upload[][] {
  const batches: Upload[][] = [];
  let units = Infinity;
  for (const upload of uploads) {
    const size = JSON.stringify(upload.item).length;
    if (units + size > BATCH_UNITS || batches.at(-1)!.length === IMPORTS_PER_BATCH) {
      batches.push([]);
      units = 0;
    }
    batches.at(-1)!.push(upload);
    units += size;
  }
  return batches;
}

/** Gives the ids of the items that cannot be stored: `invalid` ones were never sent. */
export async function upload(
  account: Account,
  uploads: readonly Upload[],
): Promise<{ invalid: string[]; refused: string[] }> {
  const invalid = new Set(uploads.filter(({ item }) => !importItem.validate(item)));
  const refused: string[] = [];
  for (const batch of inBatches(uploads.filter((each) => !invalid.has(each)))) {
    const intents = batch.flatMap(({ link }): Link[] => (link ? [{ ...link, pending: true }] : []));
    await writeLinks(account.cache, intents);
    await account.exclusive('imports', async () => {
      const body = { items: batch.map(({ item }) => item) };
      const { items } = await account.request<{ items: ImportAnswer[] }>('POST', '/imports', body);
      refused.push(...batch.flatMap(({ item }, index) => (items[index]!.refusal ? item.id : [])));
      const schedules = items.flatMap(({ schedule }) => schedule ?? []);
      const links = batch.flatMap(({ link }, index) => (link && items[index]!.schedule ? link : []));
      await account.cache.transaction(async (sql) => {
        await storeSchedules(sql, schedules);
        await writeLinks(sql, links);
      });
    });
    account.invalidate('schedules');
  }
  return { invalid: [...invalid].map(({ item }) => item.id), refused };
}
