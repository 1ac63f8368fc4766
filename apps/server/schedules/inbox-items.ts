// What a change to a schedule puts in people's Inboxes.
import type { InboxDetail, InboxEvent } from '@core/inbox';
import { sameContent, type Schedule, type ScheduleContent } from '@core/schedule';
import type { Write } from '../database/write';
import { addToInboxes, type NewInboxItem } from '../inbox/add';
import { canSee, type ScheduleRow } from './rows';

export function aboutSchedule(
  event: InboxEvent,
  id: string,
  content: ScheduleContent & { date?: string | null },
  actorId: string | null,
): NewInboxItem {
  const { title, spaceId, start, end, allDay, memo, reminderMin, repeat, date } = content;
  const written = event === 'edit_lost' ? { memo, reminderMin } : undefined;
  const detail = {
    times: { start, end, allDay },
    written,
    ...(date ? { occurrence: date } : repeat && { series: true }),
  };
  return { event, title, spaceId, actorId, targetType: 'schedule', targetId: id, detail };
}

/** A version of a schedule or of one occurrence, and who could see it. */
export interface Sighting {
  schedule: Schedule;
  readerIds: readonly string[];
}

/** Tells everyone but the actor, each from their own side: a schedule that leaves their sight was deleted. */
export async function addChangeToInboxes(
  write: Write,
  actorId: string,
  before: Sighting | undefined,
  after: Sighting | undefined,
): Promise<void> {
  const [was, now] = [before?.readerIds ?? [], after?.readerIds ?? []];
  function tell(
    readerIds: readonly string[],
    event: InboxEvent,
    { schedule }: Sighting,
    more?: InboxDetail,
  ): Promise<void> {
    const others = readerIds.filter((id) => id !== actorId);
    const item = aboutSchedule(event, schedule.id, schedule, actorId);
    return addToInboxes(write, others, { ...item, detail: { ...item.detail, ...more } });
  }

  if (before)
    await tell(
      was.filter((id) => !now.includes(id)),
      'schedule_deleted',
      before,
    );
  if (after)
    await tell(
      now.filter((id) => !was.includes(id)),
      'schedule_added',
      after,
    );
  if (before && after && !sameContent(before.schedule, after.schedule)) {
    const { start, end, allDay, spaceId } = before.schedule;
    const retimed = start !== after.schedule.start || end !== after.schedule.end;
    // After a split the rule differs anyway, by the times that are left.
    const redated =
      before.schedule.id === after.schedule.id && before.schedule.repeat?.rule !== after.schedule.repeat?.rule;
    await tell(
      now.filter((id) => was.includes(id)),
      retimed || redated || spaceId !== after.schedule.spaceId ? 'schedule_moved' : 'schedule_edited',
      after,
      retimed ? { formerTimes: { start, end, allDay } } : undefined,
    );
  }
}

export function addTickToInboxes(write: Write, actorId: string, { schedule, readerIds }: Sighting): Promise<void> {
  const others = readerIds.filter((id) => id !== actorId);
  return addToInboxes(write, others, aboutSchedule('schedule_done', schedule.id, schedule, actorId));
}

/** Gives what `lost` said back to its author, the row's `updatedBy`, if they can still see the schedule. */
export async function tellOverwritten(write: Write, winnerId: string, row: ScheduleRow, lost: Schedule): Promise<void> {
  if (row.updatedBy && (await canSee(write.db, row.updatedBy, row))) {
    await addToInboxes(write, [row.updatedBy], aboutSchedule('edit_lost', row.id, lost, winnerId));
  }
}
