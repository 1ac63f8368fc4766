// The cursor's guarantees: a device that follows it ends with exactly what it may see.
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { DAY_MS } from '@core/days';
import { changesSchema } from '@core/sync';
import { refused, type Client } from '../../__tests__/client';
import { serverForTests } from '../../__tests__/harness';
import { readChanges } from '../changes';
import { readCursor } from '../cursor';

const server = serverForTests();

/** Keeps a copy as the app does, a page at a time. */
function deviceOf(person: Client, pageBytes?: number) {
  const copy = new Map<string, any>();
  let cursor = '';
  async function step() {
    const page = JSON.parse(String(await readChanges(server.db, person.id, readCursor(cursor), pageBytes)));
    for (const item of page.items) {
      if (item.deleted) copy.delete(item.id);
      else copy.set(item.id, item);
    }
    for (const { id, spaceId } of copy.values()) if (spaceId && !page.spaceIds.includes(spaceId)) copy.delete(id);
    cursor = page.cursor;
    return page.more;
  }
  async function reconcile() {
    while (await step());
    return copy;
  }
  return { step, reconcile };
}

test('with no changes the answer is small and the same', async () => {
  const { mum, spaceId } = await server.family();
  await mum.add({ spaceId });
  const first = await mum.sync();
  expect(changesSchema.parse(first)).toEqual(first);
  const again = await mum.sync(first.cursor);
  expect(again).toEqual({ ...first, items: [], more: false, spaceIds: [spaceId] });
  expect(JSON.stringify(again).length).toBeLessThan(260);
});

test('a late write from an offline phone, and a tick, are not missed', async () => {
  const { mum, dad, spaceId } = await server.family();
  const early = await mum.add({ spaceId });
  const { cursor } = await mum.sync();
  const late = await dad.add({ spaceId, updatedAt: server.instant(-30 * DAY_MS) });
  const ticked = await dad.ok('PUT', `/schedules/${early.id}/done`, { done: true });
  expect((await mum.sync(cursor)).items).toEqual([late, ticked]);
});

test('a first sync, and a space just joined, bring the older schedules and no tombstones', async () => {
  const { mum, spaceId } = await server.family();
  const [kept, gone] = [await mum.add({ spaceId }), await mum.add({ spaceId })];
  await mum.ok('DELETE', `/schedules/${gone.id}`);
  expect((await mum.sync()).items).toEqual([kept]);

  const guest = await server.visitor.signIn();
  const { cursor } = await guest.sync();
  await mum.bringIn(guest, spaceId, 'viewer');
  const joined = await guest.sync(cursor);
  expect(joined).toMatchObject({ items: [kept], spaceIds: [spaceId] });

  await server.removeMember(guest, spaceId);
  await mum.add({ spaceId });
  expect(await guest.sync(joined.cursor)).toMatchObject({ items: [], spaceIds: [] });
});

test('a member removed and let back in between two syncs learns what was deleted meanwhile', async () => {
  const { mum, dad, spaceId } = await server.family();
  const { id } = await mum.add({ spaceId });
  const { cursor } = await dad.sync();
  await server.removeMember(dad, spaceId);
  await mum.ok('DELETE', `/schedules/${id}`);
  await mum.bringIn(dad, spaceId);
  expect((await dad.sync(cursor)).items).toEqual([{ id, deleted: true }]);
});

test('an instant gives what was updated or deleted after it', async () => {
  const mum = await server.visitor.signIn();
  const [, gone, old] = [await mum.add(), await mum.add(), await mum.add()];
  await mum.ok('DELETE', `/schedules/${old.id}`);
  const since = server.instant();
  server.pass(1000);
  const added = await mum.add();
  await mum.ok('DELETE', `/schedules/${gone.id}`);
  const page = await mum.sync(since);
  expect(page.items).toEqual([added, { id: gone.id, deleted: true }]);
  expect((await mum.sync(page.cursor)).items).toEqual([]);
  expect((await mum.ok('GET', '/schedules?since=1999-01-01T09:00:00+09:00')).items).toHaveLength(4);
  expect(await mum.send('GET', '/schedules?since=yesterday')).toEqual(
    refused(400, 'invalid_input', { field: 'since' }),
  );
});

test('a cursor that is ahead of the server starts the device again', async () => {
  const mum = await server.visitor.signIn();
  const added = await mum.add();
  const { cursor } = await mum.sync();
  for (const ahead of [
    cursor.replace(/1$/, '2'),
    cursor.replace(/1$/, 'zzzzzzzzz'),
    cursor.replace(/1$/, '0.zzzzzzzzz'),
  ]) {
    expect(await mum.sync(ahead)).toMatchObject({ items: [added], cursor, reset: true });
  }
});

test('a long history comes in compressed pages', async () => {
  const mum = await server.visitor.signIn();
  const { id } = await mum.add();
  const row = await server.db.selectFrom('schedules').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  for (const from of [2, 1002]) {
    await server.db
      .insertInto('schedules')
      .values(Array.from({ length: 1000 }, (_, offset) => ({ ...row, id: randomUUID(), rev: from + offset })))
      .execute();
  }
  await server.db.updateTable('users').set({ rev: 2001 }).where('id', '=', mum.id).execute();

  const headers = { authorization: `Bearer ${mum.token}`, 'accept-encoding': 'gzip' };
  const response = await fetch(`http://127.0.0.1:${mum.port}/schedules`, { headers });
  expect(response.headers.get('content-encoding')).toBe('gzip');
  const first: any = await response.json();
  expect(first.more).toBe(true);
  expect((await deviceOf(mum).reconcile()).size).toBe(2001);
});

test('a page of the longest memos arrives at 400 kbit/s in half the time that the app waits', async () => {
  const { mum, spaceId } = await server.family();
  const added = [];
  for (let turn = 0; turn < 140; turn++)
    added.push((await mum.add({ spaceId: turn % 2 ? spaceId : null, memo: '가'.repeat(2000) })).id);

  const received = [];
  for (let page: any = { more: true }; page.more;) {
    page = await mum.sync(page.cursor);
    expect((Buffer.byteLength(JSON.stringify(page)) * 8) / 400_000).toBeLessThan(7.5);
    received.push(...page.items.map(({ id }: any) => id));
  }
  expect(received.sort()).toEqual(added.sort());
});

test('syncing while others write misses nothing', async () => {
  const { mum, dad, spaceId } = await server.family();
  const device = deviceOf(mum);
  let writing = true;
  const writes = Promise.all(Array.from({ length: 40 }, (_, turn) => [mum, dad][turn % 2].add({ spaceId }))).finally(
    () => (writing = false),
  );
  while (writing) await Promise.all([device.step(), mum.ok('GET', '/health')]);
  expect(await device.reconcile()).toEqual(new Map((await writes).map((item) => [item.id, item])));
});

test('any mix of writes, moves, deletions, leaving, rejoining and part-read pages converges', async () => {
  const action = fc.record({
    kind: fc.constantFrom('put', 'put', 'put', 'delete', 'tick', 'toggle', 'step', 'step'),
    which: fc.nat(3),
    where: fc.nat(2),
  });
  const property = fc.asyncProperty(fc.array(action, { minLength: 30, maxLength: 40 }), async (actions) => {
    const { mum, dad, spaceId } = await server.family();
    const targets = [spaceId, await mum.makeSpace(), null];
    const ids = Array.from({ length: 4 }, () => randomUUID());
    const [live, joined] = [new Map<string, any>(), new Set<string | null>([spaceId])];
    const [hers, his] = [deviceOf(mum, 1), deviceOf(dad, 1)];

    for (const [turn, { kind, which, where }] of actions.entries()) {
      server.pass(10);
      const [id, target] = [ids[which], targets[where]];
      if (kind === 'put')
        live.set(id, await mum.ok('PUT', `/schedules/${id}`, mum.draft({ spaceId: target, title: `${turn}` })));
      if (kind === 'delete' && live.delete(id)) await mum.ok('DELETE', `/schedules/${id}`);
      if (kind === 'tick' && live.has(id))
        live.set(id, await mum.ok('PUT', `/schedules/${id}/done`, { done: where > 0 }));
      if (kind === 'step') await Promise.all([hers.step(), his.step()]);
      if (kind === 'toggle' && target) {
        if (joined.delete(target)) await server.removeMember(dad, target);
        else joined.add((await mum.bringIn(dad, target)).id);
      }
    }
    expect(await hers.reconcile()).toEqual(live);
    expect(await his.reconcile()).toEqual(new Map([...live].filter(([, item]) => joined.has(item.spaceId))));
  });
  await fc.assert(property, { seed: 2027, numRuns: 15, endOnFailure: true });
});
