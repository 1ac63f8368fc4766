// The cache's side of repeats: the upgrade of an older one, and the indexes behind its readers.
import Database from 'better-sqlite3';
import { serverForTests } from '../../../apps/server/__tests__/harness';
import { readDocument } from '../documents';
import { CACHE_MIGRATIONS } from '../migrations';
import { findOccurrence, occurrencesNear } from '../occurrences';
import { upcomingRings } from '../rings';
import { storeChanges } from '../schedules';
import { memoryCache } from './memory-cache';

const server = serverForTests();
const repeat = { rule: 'FREQ=DAILY;COUNT=3', timeZone: 'Asia/Seoul' };

test('a cache that 0.2.0 filled from this server gets the exceptions and reminders that it skipped, and later deletions', async () => {
  const { mum, spaceId } = await server.family();
  const [series, single] = [await mum.add({ spaceId, repeat }), await mum.add()];
  await mum.ok('DELETE', `/schedules/${series.id}/occurrences/2027-03-03`);
  await mum.ok('PUT', `/schedules/${series.id}/reminder`, { reminderMin: 5 });
  const { items, cursor } = await mum.sync();
  await mum.ok('DELETE', `/schedules/${single.id}`);

  const file = new Database(':memory:').exec(`${CACHE_MIGRATIONS[0]} PRAGMA user_version = 1`);
  for (const [key, value] of Object.entries({ owner: mum.id, position: { cursor } })) {
    file.prepare('INSERT INTO documents VALUES (?, NULL, ?)').run(key, JSON.stringify(value));
  }
  for (const item of items) {
    const row = [item.id, item.spaceId, Date.parse(item.start), Date.parse(item.end), JSON.stringify(item)];
    file.prepare('INSERT INTO schedules VALUES (?, ?, 0, 0, ?, ?, NULL, ?)').run(row);
  }

  const cache = await memoryCache(mum.id, file);
  await storeChanges(cache, await mum.sync((await readDocument<{ cursor: string }>(cache, 'position'))!.cursor));
  expect(await occurrencesNear(cache, '2027-03-01', '2027-03-07')).toMatchObject([
    { date: '2027-03-02', ownReminderMin: 5 },
    { date: '2027-03-04', ownReminderMin: 5 },
  ]);
});

test("a one-off's own reminder rings in a muted space, and outlives an edit of the schedule", async () => {
  const { mum, dad, spaceId } = await server.family();
  const [chosen] = [await mum.add({ spaceId, assigneeIds: [dad.id] }), await mum.add({ spaceId, reminderMin: 0 })];
  const [cache, first] = [await memoryCache(mum.id), await mum.sync()];
  await storeChanges(cache, first);
  await mum.ok('PUT', `/schedules/${chosen.id}/reminder`, { reminderMin: 60 });
  await storeChanges(cache, await mum.sync(first.cursor));
  const expected = [{ schedule: { id: chosen.id }, at: Date.parse('2027-03-02T05:00Z') }];
  expect(await upcomingRings(cache, 0, 9, [spaceId])).toMatchObject(expected);
  await storeChanges(cache, { items: [await dad.edit(chosen, { title: 'Renamed' })] });
  expect(await upcomingRings(cache, 0, 9, [spaceId])).toMatchObject(expected);
});

test('reading some days, one occurrence or the next rings scans no table', async () => {
  const { mum } = await server.family();
  const { id } = await mum.add({ repeat });
  const file = new Database(':memory:');
  const cache = await memoryCache(mum.id, file);
  await storeChanges(cache, await mum.sync());
  const reads = jest.spyOn(cache, 'all');
  await occurrencesNear(cache, '2027-03-01', '2027-03-07');
  await findOccurrence(cache, id);
  await upcomingRings(cache, server.now(), 60, []);
  const steps = reads.mock.calls.flatMap(([source, ...values]) =>
    file
      .prepare<unknown[], { detail: string }>(`EXPLAIN QUERY PLAN ${source}`)
      .all(values)
      .map(({ detail }) => detail),
  );
  expect(steps).toContainEqual(expect.stringContaining('(scheduleId=? AND date>? AND date<?)'));
  expect(steps.filter((step) => /^SCAN (schedules|exceptions|own_reminders)/.test(step))).toEqual([]);
});
