// What a change to a schedule puts in people's Inboxes.
import type { InboxEvent } from '@core/inbox';
import { sameContent, type Schedule, type ScheduleContent } from '@core/schedule';
import type { Write } from '../database/write';
import { addToInboxes, type NewInboxItem } from '../inbox/add';

export function aboutSchedule(
  event: InboxEvent,
  id: string,
  content: ScheduleContent,
  actorId: string | null,
): NewInboxItem {
  const { title, spaceId, start, end, allDay, memo, reminderMin } = content;
  const written = event === 'edit_lost' ? { memo, reminderMin } : undefined;
  const detail = { times: { start, end, allDay }, written };
  return { event, title, spaceId, actorId, targetType: 'schedule', targetId: id, detail };
}

/** A version of a schedule, and who could see it. */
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
  const tell = (readerIds: readonly string[], event: InboxEvent, { schedule }: Sighting): Promise<void> =>
    addToInboxes(
      write,
      readerIds.filter((id) => id !== actorId),
      aboutSchedule(event, schedule.id, schedule, actorId),
    );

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
    const moved = (['start', 'end', 'spaceId'] as const).some((key) => before.schedule[key] !== after.schedule[key]);
    await tell(
      now.filter((id) => was.includes(id)),
      moved ? 'schedule_moved' : 'schedule_edited',
      after,
    );
  }
}
