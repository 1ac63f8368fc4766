// Writing schedules: what is stored, who is told, and how conflicts end.
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@core/days';
import { refused } from '../../__tests__/client';
import { serverForTests } from '../../__tests__/harness';

const server = serverForTests();
const FIVE_PM = { start: '2027-03-02T08:00:00.000Z', end: '2027-03-02T09:00:00.000Z' };

/** Mum has added a schedule to the family space, a minute ago. */
async function shared() {
  const family = await server.family();
  const first = await family.mum.add({ spaceId: family.spaceId });
  server.pass(60_000);
  return { ...family, first, id: first.id, path: `/schedules/${first.id}` };
}

describe('writing', () => {
  test("check 2: an editor's schedule reaches the owner with an activity item", async () => {
    const { mum, dad, spaceId } = await server.family();
    const { cursor } = await mum.sync();
    const added = await dad.add({ spaceId, title: '학부모 상담 👨‍👩‍👧', start: '2027-03-02T15:00:00+09:00' });
    expect(added).toMatchObject({ ownerId: dad.id, start: '2027-03-02T06:00:00.000Z', done: false, deleted: false });
    expect((await mum.sync(cursor)).items).toEqual([added]);
    expect(await mum.newsOf(added.id)).toMatchObject([
      { kind: 'activity', event: 'schedule_added', title: '학부모 상담 👨‍👩‍👧', actorName: 'Dad', spaceId, read: false },
    ]);
    expect(await dad.newsOf(added.id)).toEqual([]);
  });

  test('C5: an edit and a tick are activity; a move and a deletion are changes', async () => {
    const { mum, dad, first, id, path } = await shared();
    await dad.edit(await dad.edit(first, { memo: 'Card' }), FIVE_PM);
    await dad.ok('PUT', `${path}/done`, { done: true });
    await dad.ok('PUT', `${path}/done`, { done: true });
    expect(await dad.ok('PUT', `${path}/done`, { done: false })).toMatchObject({ done: false, doneBy: null });
    expect([await dad.send('DELETE', path), await dad.send('DELETE', path)]).toEqual([
      { status: 204 },
      { status: 204 },
    ]);
    expect(await mum.newsOf(id)).toMatchObject([
      { kind: 'activity', event: 'schedule_edited' },
      { kind: 'change', event: 'schedule_moved', detail: { times: FIVE_PM } },
      { kind: 'activity', event: 'schedule_done' },
      { kind: 'change', event: 'schedule_deleted', title: 'Dentist' },
    ]);
    expect((await mum.send('GET', path)).status).toBe(404);
    expect((await mum.send('PUT', `${path}/done`, { done: true })).status).toBe(404);
    expect((await mum.send('DELETE', `/schedules/${randomUUID()}`)).status).toBe(404);
  });

  test('a refusal names the field, the problem and the limit', async () => {
    const mum = await server.visitor.signIn();
    const put = (fields: object) => mum.send('PUT', `/schedules/${randomUUID()}`, mum.draft(fields));
    expect(await put({ title: '가'.repeat(101) })).toEqual({
      status: 400,
      body: {
        code: 'invalid_input',
        field: 'title',
        problem: 'too_long',
        limit: 100,
        message: 'title is longer than 100 characters',
      },
    });
    for (const [fields, field, problem] of [
      [{ title: undefined }, 'title', 'required'],
      [{ title: 7 }, 'title', 'invalid'],
      [{ end: '2027-03-01T00:00:00Z' }, 'end', 'before_start'],
      [{ allDay: true }, 'start', 'bad_date'],
      [{ reminderMin: 7 }, 'reminderMin', 'invalid'],
    ] as const) {
      expect(await put(fields)).toEqual(refused(400, 'invalid_input', { field, problem }));
    }
    expect((await mum.sync()).items).toEqual([]);
  });

  test("a PUT leaves the tick and the phone's ids alone, and cannot change a read-only schedule", async () => {
    const { mum, first, id, path } = await shared();
    const row = server.db.updateTable('schedules').where('id', '=', id);
    await row.set({ externalEventId: 'e', externalCalendarId: 'c' }).execute();
    const edited = await mum.edit(first, { title: 'New', done: true, externalEventId: 'x', ownerId: 'x' });
    expect(edited).toMatchObject({
      title: 'New',
      done: false,
      externalEventId: 'e',
      externalCalendarId: 'c',
      ownerId: mum.id,
    });

    await row.set({ readOnly: 1 }).execute();
    expect(await mum.send('PUT', path, mum.editOf(edited))).toEqual(refused(403, 'not_allowed'));
    expect(await mum.send('DELETE', path)).toEqual(refused(403, 'not_allowed'));
    expect(await mum.ok('PUT', `${path}/done`, { done: true })).toMatchObject({ done: true, readOnly: true });
  });

  test('those who lose sight of a moved schedule learn nothing of its new content', async () => {
    const { mum, dad, first, id, path } = await shared();
    const { cursor } = await dad.sync();
    const moved = await mum.edit(first, { spaceId: null, title: 'Surprise party' });
    expect((await dad.sync(cursor)).items).toEqual([{ id, deleted: true }]);
    expect(await dad.ok('PUT', path, dad.editOf(first, { memo: 'Late' }))).toEqual({ id, deleted: true });
    expect(await dad.eventsOf(id)).toEqual(['schedule_added', 'schedule_deleted', 'edit_lost']);
    expect(JSON.stringify(await dad.newsOf(id))).not.toContain('Surprise');
    expect(await mum.ok('GET', path)).toEqual(moved);
  });
});

describe('conflicts', () => {
  test('C10: a retry, even a simultaneous one, makes one schedule and one item', async () => {
    const { mum, dad, spaceId } = await server.family();
    const [id, body] = [randomUUID(), dad.draft({ spaceId })];
    const answers = await Promise.all(Array.from({ length: 5 }, () => dad.ok('PUT', `/schedules/${id}`, body)));
    expect(answers).toEqual(Array(5).fill(answers[0]));
    expect((await mum.sync()).items).toEqual([answers[0]]);
    expect(await mum.eventsOf(id)).toEqual(['schedule_added']);
  });

  test('C12: an edit and a tick both hold', async () => {
    const { mum, dad, first, id, path } = await shared();
    expect((await dad.ok('PUT', `${path}/done`, { done: true })).updatedAt).toBe(first.updatedAt);
    expect(await mum.edit(first, { title: 'New' })).toMatchObject({ title: 'New', done: true, doneBy: dad.id });
    expect(await mum.eventsOf(id)).toEqual(['schedule_done']);

    const other = await mum.add({ spaceId: first.spaceId });
    await Promise.all([
      mum.edit(other, { title: 'New' }),
      dad.ok('PUT', `/schedules/${other.id}/done`, { done: true }),
    ]);
    expect(await mum.ok('GET', `/schedules/${other.id}`)).toMatchObject({ title: 'New', done: true });
  });

  test('C13: a clock that is a year fast does not outlast the next edit', async () => {
    const { mum, dad, first } = await shared();
    const fast = await mum.edit(first, { title: 'Fast', updatedAt: server.instant(365 * DAY_MS) });
    expect(fast.updatedAt).toBe(server.instant());
    server.pass(1000);
    expect((await dad.edit(first, { title: 'Next' })).title).toBe('Next');
  });

  test('an edit on top of the stored version wins from a slow clock, and updatedAt still rises', async () => {
    const { mum, dad, first, id } = await shared();
    const slow = await dad.edit(first, { title: 'Slow', updatedAt: server.instant(-DAY_MS) });
    expect(slow.title).toBe('Slow');
    expect(slow.updatedAt > first.updatedAt).toBe(true);
    expect(await mum.eventsOf(id)).toEqual(['schedule_edited']);
  });

  test.each(['first', 'last'])("the older edit goes to its author's Inbox when it arrives %s", async (order) => {
    const { mum, dad, first, id, path } = await shared();
    const older = () =>
      dad.edit(first, { title: 'Older', memo: 'Mine', reminderMin: 5, updatedAt: server.instant(-2000) });
    const newer = () => mum.edit(first, { title: 'Newer', updatedAt: server.instant(-1000) });
    for (const write of order === 'first' ? [older, newer] : [newer, older]) await write();
    expect((await dad.ok('GET', path)).title).toBe('Newer');
    expect((await dad.newsOf(id)).filter((item) => item.event === 'edit_lost')).toMatchObject([
      { kind: 'change', title: 'Older', actorName: 'Mum', detail: { written: { memo: 'Mine', reminderMin: 5 } } },
    ]);
    expect(await mum.eventsOf(id)).not.toContain('edit_lost');
  });

  test("with no base, a later write over one's own is an ordinary edit, and over another's a conflict", async () => {
    const { mum, dad, first, id } = await shared();
    await mum.edit(first, { title: 'Second', baseUpdatedAt: undefined });
    expect(await mum.eventsOf(id)).toEqual([]);
    server.pass(1000);
    await dad.edit(first, { title: 'Third', baseUpdatedAt: undefined });
    expect((await mum.newsOf(id)).at(-1)).toMatchObject({ event: 'edit_lost', title: 'Second' });
  });

  test('two people who write the same thing have no conflict', async () => {
    const { mum, dad, first, id } = await shared();
    await mum.edit(first, { title: 'Same' });
    await dad.edit(first, { title: 'Same', updatedAt: server.instant(-1000) });
    await dad.edit(first, { title: 'Same' });
    expect(await mum.eventsOf(id)).toEqual([]);
    expect(await dad.eventsOf(id)).toEqual(['schedule_added', 'schedule_edited']);
  });

  test('a deletion beats an earlier edit, and a later edit brings the schedule back', async () => {
    const { mum, dad, first, id, path } = await shared();
    await mum.ok('DELETE', path);
    expect(await dad.edit(first, { title: 'Earlier', updatedAt: server.instant(-1000) })).toEqual({
      id,
      deleted: true,
    });
    expect((await dad.newsOf(id)).at(-1)).toMatchObject({ event: 'edit_lost', title: 'Earlier' });

    const { cursor } = await mum.sync();
    server.pass(1000);
    const back = await dad.edit(first, { title: 'Later' });
    expect(back).toMatchObject({ title: 'Later', ownerId: mum.id });
    expect((await mum.sync(cursor)).items).toEqual([back]);
    expect(await mum.eventsOf(id)).toEqual(['schedule_added']);
  });

  test('replays of winning, losing and future-dated writes change and announce nothing, even after deletion', async () => {
    const { mum, dad, first, path } = await shared();
    const writes = [
      dad.editOf(first, { title: 'Future', updatedAt: server.instant(DAY_MS) }),
      dad.editOf(first, { title: 'Loser', updatedAt: server.instant(-DAY_MS) }),
    ];
    const replay = async () => {
      for (const body of writes) await dad.ok('PUT', path, body);
    };
    await replay();
    for (const change of [() => mum.edit(first, { title: 'Last' }), () => mum.ok('DELETE', path)]) {
      server.pass(1000);
      await change();
      const before = [await mum.sync(), await dad.sync()];
      server.pass(1000);
      await replay();
      expect([await mum.sync(), await dad.sync()]).toEqual(before);
    }
  });

  test("of many simultaneous edits the latest stands, and each of the others is in its author's Inbox", async () => {
    const { dad, first, id, path } = await shared();
    const order = [3, 7, 0, 5, 9, 1, 8, 2, 6, 4];
    await Promise.all(
      order.map((turn) => dad.edit(first, { title: `${turn}`, updatedAt: server.instant(turn * 100 - 5000) })),
    );
    expect((await dad.ok('GET', path)).title).toBe('9');
    const lost = (await dad.newsOf(id)).filter((item) => item.event === 'edit_lost');
    expect(
      lost
        .map((item) => item.title)
        .sort()
        .join(''),
    ).toBe('012345678');
  });

  test('moves in opposite directions between two spaces do not deadlock', async () => {
    const { mum, dad, spaceId } = await server.family();
    const spaces = [spaceId, await dad.makeSpace()];
    await dad.bringIn(mum, spaces[1]);
    const moves = [0, 1, 0, 1, 0, 1, 0, 1].map(async (side) => {
      const who = [mum, dad][side];
      return (await who.edit(await who.add({ spaceId: spaces[side] }), { spaceId: spaces[1 - side] })).spaceId;
    });
    expect(await Promise.all(moves)).toEqual([1, 0, 1, 0, 1, 0, 1, 0].map((side) => spaces[side]));
  });
});
