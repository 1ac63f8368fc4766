// A write's answer is shown before the cache is read again, and must show what that reading will.
import { QueryClient } from '@tanstack/react-query';
import { memoryCache } from '../../cache/__tests__/memory-cache';
import { storeChanges, storeSchedules } from '../../cache/schedules';
import { daysQuery, showInDays } from '../days-query';

const DAILY = { rule: 'FREQ=DAILY', timeZone: 'Asia/Seoul' };

function scheduleAt(id: string, time: string, fields = {}): any {
  const start = new Date(`2027-03-${time}`).toISOString();
  return {
    id,
    title: id,
    spaceId: 'family',
    allDay: false,
    start,
    end: start,
    repeat: null,
    reminderMin: null,
    assigneeIds: [],
    done: false,
    deleted: false,
    ...fields,
  };
}

test.each([
  ['is added', scheduleAt('judo', '02T13:00')],
  ['is added on another day', scheduleAt('judo', '09T13:00')],
  ['moves past another, with the person’s own reminder', scheduleAt('piano', '02T19:00')],
  ['moves out of these days', scheduleAt('piano', '09T12:00')],
  ['is deleted', { id: 'piano', deleted: true }],
  ['stops repeating', scheduleAt('pills', '02T18:00')],
  ['is deleted with all its occurrences', { id: 'pills', deleted: true }],
])('the days are right at once when a schedule %s', async (_, saved) => {
  const cache = await memoryCache('mina');
  await storeChanges(cache, {
    items: [scheduleAt('piano', '02T12:00'), scheduleAt('pills', '01T18:00', { repeat: DAILY })],
    ownReminders: [{ scheduleId: 'piano', chosen: true, reminderMin: 30 }],
  });
  const queries = new QueryClient();
  const query = daysQuery({ cache } as any, '2027-03-02', '2027-03-03');
  expect(await queries.fetchQuery(query)).toHaveLength(3);

  showInDays(queries, saved);
  await storeSchedules(cache, [saved]);
  expect(queries.getQueryData(query.queryKey)).toEqual(await query.queryFn());
});
