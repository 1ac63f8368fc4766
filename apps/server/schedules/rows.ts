// Stored schedules: reading them, and who may.
import type { Selectable } from 'kysely';
import { ApiError } from '@core/api-error';
import type { Repeat } from '@core/repeat-rule';
import type { SpaceAction } from '@core/roles';
import type { Schedule, ScheduleContent, SeriesBounds } from '@core/schedule';
import { flag } from '../database/flag';
import { prepared } from '../database/prepared';
import type { Db } from '../database/store';
import type { Tables } from '../database/tables';
import { requireRole, spaceSeenBy } from '../spaces/access';

export type ScheduleRow = Selectable<Tables['schedules']>;

/** All that `scheduleOf` needs. A sync reads thousands of rows, and no column in vain. */
export const SHOWN_COLUMNS = [
  ...(['id', 'ownerId', 'spaceId', 'title', 'start', 'end', 'allDay', 'reminderMin', 'memo', 'assigneeIds'] as const),
  ...(['rule', 'timeZone', 'localStart', 'localEnd', 'lastDate', 'done', 'doneBy', 'updatedAt'] as const),
  ...(['externalEventId', 'externalCalendarId', 'readOnly'] as const),
];

export function scheduleOf(row: Pick<ScheduleRow, (typeof SHOWN_COLUMNS)[number]>): Schedule {
  return {
    id: row.id,
    ownerId: row.ownerId,
    spaceId: row.spaceId,
    title: row.title,
    start: row.start,
    end: row.end,
    allDay: row.allDay === 1,
    reminderMin: row.reminderMin,
    memo: row.memo,
    repeat: row.rule === null ? null : { rule: row.rule, timeZone: row.timeZone! },
    bounds:
      row.rule === null ? undefined : { localStart: row.localStart!, localEnd: row.localEnd!, lastDate: row.lastDate },
    assigneeIds: row.assigneeIds === '[]' ? [] : (JSON.parse(row.assigneeIds) as string[]),
    done: row.done === 1,
    doneBy: row.doneBy,
    externalEventId: row.externalEventId,
    externalCalendarId: row.externalCalendarId,
    readOnly: row.readOnly === 1,
    updatedAt: row.updatedAt,
    deleted: false,
  };
}

type Written = Omit<ScheduleContent, 'spaceId'> & Pick<Schedule, 'bounds'>;
type WrittenColumn = Exclude<keyof Written, 'repeat' | 'bounds'> | keyof Repeat | keyof SeriesBounds;

export function columnsOf(content: Written): Pick<ScheduleRow, WrittenColumn> {
  const { title, start, end, reminderMin, memo } = content;
  const { rule = null, timeZone = null } = content.repeat ?? {};
  const { localStart = null, localEnd = null, lastDate = null } = content.bounds ?? {};
  const [allDay, assigneeIds] = [flag(content.allDay), JSON.stringify(content.assigneeIds)];
  return { title, start, end, allDay, reminderMin, memo, assigneeIds, rule, timeZone, localStart, localEnd, lastDate };
}

const rowById = prepared((db, { id }: { id: string }) => db.selectFrom('schedules').selectAll().where('id', '=', id));

export async function findRow(db: Db, id: string): Promise<ScheduleRow | undefined> {
  return (await rowById(db, { id }))[0];
}

export async function canSee(db: Db, userId: string, row: ScheduleRow): Promise<boolean> {
  return row.spaceId ? Boolean(await spaceSeenBy(db, userId, row.spaceId)) : row.ownerId === userId;
}

export async function scheduleSeenBy(db: Db, userId: string, id: string): Promise<Schedule | undefined> {
  const row = await findRow(db, id);
  return row && !row.deleted && (await canSee(db, userId, row)) ? scheduleOf(row) : undefined;
}

/** The row, deleted or not, if this person may do that to it. What they cannot see is not found. */
export async function requireRow(db: Db, userId: string, id: string, action: SpaceAction): Promise<ScheduleRow> {
  const row = await findRow(db, id);
  if (row?.spaceId) await requireRole(db, userId, row.spaceId, action);
  else if (row?.ownerId !== userId) throw new ApiError('not_found');
  return row;
}

export function requireWritable(row: ScheduleRow): void {
  if (row.readOnly)
    throw new ApiError('not_allowed', { message: "Only the phone's calendar can change this schedule" });
}

export function requireMovable(row: ScheduleRow, userId: string): void {
  if (row.ownerId !== userId) throw new ApiError('not_allowed', { message: 'Only its creator can move a schedule' });
}

/** Stored `updatedAt` strictly rises, so that it also names a version. */
export function nextVersion(row: { updatedAt: string } | undefined, wanted: string): string {
  return !row || wanted > row.updatedAt ? wanted : new Date(Date.parse(row.updatedAt) + 1).toISOString();
}
