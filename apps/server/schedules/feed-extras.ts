// What a feed holds beside schedules: exceptions and, in a personal feed, that person's own reminders.
import type { OwnReminder, ScheduleException } from '@core/schedule';
import { prepared } from '../database/prepared';
import type { Db } from '../database/store';
import { exceptionOf } from './exceptions';

export type FeedExtra = { position: number } & (
  { list: 'exceptions'; value: ScheduleException } | { list: 'ownReminders'; value: OwnReminder }
);

type Range = { feedId: string; afterRev: number; limit: number };

const exceptionsAfter = prepared((db, { feedId, afterRev, limit }: Range) =>
  db
    .selectFrom('schedule_exceptions')
    .selectAll()
    .where('feedId', '=', feedId)
    .where('rev', '>', afterRev)
    .orderBy('rev')
    .limit(limit),
);

const ownRemindersAfter = prepared((db, { feedId, afterRev, limit }: Range) =>
  db
    .selectFrom('own_reminders')
    .selectAll()
    .where('userId', '=', feedId)
    .where('rev', '>', afterRev)
    .orderBy('rev')
    .limit(limit),
);

export async function readFeedExtras(db: Db, feedId: string, afterRev: number, limit: number): Promise<FeedExtra[]> {
  const range = { feedId, afterRev, limit };
  const exceptions = (await exceptionsAfter(db, range)).map((row): FeedExtra => ({
    position: row.rev!,
    list: 'exceptions',
    value: exceptionOf(row),
  }));
  const reminders = (await ownRemindersAfter(db, range)).map(({ rev, scheduleId, chosen, reminderMin }): FeedExtra => ({
    position: rev,
    list: 'ownReminders',
    value: { scheduleId, chosen: chosen === 1, reminderMin },
  }));
  return [...exceptions, ...reminders].sort((a, b) => a.position - b.position).slice(0, limit);
}
