// Series over HTTP: occurrences, splits, names, own reminders, limits and what reaches a device's feed.
import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@core/days';
import { refused, type Client } from '../../__tests__/client';
import { serverForTests } from '../../__tests__/harness';

const server = serverForTests();

const MON_WED_FRI = 'FREQ=WEEKLY;BYDAY=MO,WE,FR';
const seoul = (rule: string) => ({ rule, timeZone: 'Asia/Seoul' });
const badField = (field: string, problem: string) => refused(400, 'invalid_input', { field, problem });

/** An hour from `MM-DD HH:mm` in Seoul, in 2027. */
function hourAt(when: string) {
  const start = Date.parse(`2027-${when.replace(' ', 'T')}+09:00`);
  return { start: new Date(start).toISOString(), end: new Date(start + HOUR_MS).toISOString() };
}

const clockOf = ({ start }: any) =>
  new Date(Date.parse(start) + 9 * HOUR_MS).toISOString().slice(5, 16).replace('T', ' ');
const pathOf = ({ id }: any, day: string) => `/schedules/${id}/occurrences/2027-${day}`;

async function list(reader: Client, { id }: any, to = '2027-12-31'): Promise<any[]> {
  return (await reader.ok('GET', `/schedules/${id}/occurrences?from=2027-01-01&to=${to}`)).items;
}

const clocks = async (...args: Parameters<typeof list>) => (await list(...args)).map(clockOf);

async function change(editor: Client, series: any, day: string, fields: object) {
  return editor.ok('PUT', pathOf(series, day), editor.editOf(await editor.ok('GET', pathOf(series, day)), fields));
}

const tick = (member: Client, series: any, day: string) =>
  member.ok('PUT', `${pathOf(series, day)}/done`, { done: true });

/** A family whose lessons fall on 02-22, 02-24, 02-26, 03-01, 03-03 and 03-05, at 12:00. */
async function sixLessons(fields = {}) {
  const family = await server.family();
  const repeat = seoul(`${MON_WED_FRI};COUNT=6`);
  const series = await family.mum.add({
    spaceId: family.spaceId,
    title: 'English',
    ...hourAt('02-22 12:00'),
    repeat,
    ...fields,
  });
  return { ...family, series };
}

describe('a series', () => {
  test('R1: falls on its weekdays, is one item in a sync, and makes one Inbox item for each other member', async () => {
    const { mum, dad, series } = await sixLessons({ ...hourAt('02-22 16:30'), repeat: seoul(MON_WED_FRI) });
    expect(await clocks(dad, series, '2027-03-01')).toEqual([
      '02-22 16:30',
      '02-24 16:30',
      '02-26 16:30',
      '03-01 16:30',
    ]);
    expect((await dad.sync()).items).toEqual([series]);
    expect(await dad.newsOf(series.id)).toMatchObject([{ event: 'schedule_added', detail: { series: true } }]);
    expect(await mum.newsOf(series.id)).toEqual([]);
  });

  test('R2: a start on none of its weekdays moves on to the first of them', async () => {
    const { mum, series } = await sixLessons({
      ...hourAt('02-23 12:00'),
      repeat: seoul('FREQ=WEEKLY;BYDAY=MO,WE;COUNT=2'),
    });
    expect([clockOf(series), await clocks(mum, series)]).toEqual(['02-24 12:00', ['02-24 12:00', '03-01 12:00']]);
  });

  test('is stored with a tidy rule and the canonical name of its zone', async () => {
    const { series } = await sixLessons({ repeat: { rule: 'rrule:freq=daily; count=2;', timeZone: 'us/pacific' } });
    expect(series.repeat).toEqual({ rule: 'FREQ=DAILY;COUNT=2', timeZone: 'America/Los_Angeles' });
  });

  test('R9, R11, R13, R19: keeps what was cancelled, moved and ticked through a new title and a new hour', async () => {
    const { mum, dad, series, spaceId } = await sixLessons();
    await mum.edit(series, { assigneeIds: [dad.id] });
    await mum.ok('DELETE', pathOf(series, '02-24'));
    await change(dad, series, '02-26', hourAt('04-02 09:00'));
    await tick(dad, series, '03-03');

    server.pass(1000);
    const edited = await mum.ok(
      'PUT',
      `/schedules/${series.id}`,
      mum.draft({ spaceId, title: 'Maths', ...hourAt('02-22 13:00') }),
    );
    expect(edited).toMatchObject({ repeat: series.repeat, assigneeIds: [dad.id] });
    expect((await list(dad, series)).map((each) => [each.date.slice(5), clockOf(each), each.title, each.done])).toEqual(
      [
        ['02-22', '02-22 13:00', 'Maths', false],
        ['02-26', '04-02 09:00', 'Maths', false],
        ['03-01', '03-01 13:00', 'Maths', false],
        ['03-03', '03-03 13:00', 'Maths', true],
        ['03-05', '03-05 13:00', 'Maths', false],
      ],
    );
    const moved = { occurrence: '2027-02-26', times: hourAt('04-02 09:00'), formerTimes: hourAt('02-26 12:00') };
    expect(await mum.newsOf(series.id)).toMatchObject([
      { event: 'schedule_moved', detail: moved },
      { event: 'schedule_done', detail: { occurrence: '2027-03-03' } },
    ]);
  });

  test('R15: drops the exceptions that new weekdays leave out, tells devices, and does not bring them back', async () => {
    const { mum, dad, series } = await sixLessons();
    for (const day of ['02-24', '02-26']) await change(mum, series, day, { memo: 'Test day' });
    const { cursor } = await dad.sync();
    const narrowed = await mum.edit(series, { repeat: seoul('FREQ=WEEKLY;BYDAY=MO,FR') });
    expect((await dad.sync(cursor)).exceptions.map((each: any) => [each.date, each.changes])).toEqual([
      ['2027-02-24', {}],
    ]);
    await mum.edit(narrowed, { repeat: series.repeat });
    expect((await list(dad, series, '2027-02-26')).map(({ memo }) => memo)).toEqual(['', '', 'Test day']);
  });

  test('takes over the tick of the one-off that it was, and cannot be ticked as a whole', async () => {
    const { mum, series: single } = await sixLessons({ repeat: null });
    await mum.ok('PUT', `/schedules/${single.id}/done`, { done: true });
    await mum.edit(single, { repeat: seoul('FREQ=DAILY;COUNT=2') });
    expect((await list(mum, single)).map(({ done }) => done)).toEqual([true, false]);
    expect(await mum.send('PUT', `/schedules/${single.id}/done`, { done: true })).toMatchObject(
      badField('date', 'required'),
    );
  });

  test('takes its exceptions into another space, without the names of those who are not there', async () => {
    const { mum, dad, series } = await sixLessons();
    const [friend, spaceId] = [await server.visitor.signIn('Friend'), await mum.makeSpace('friends')];
    await mum.bringIn(friend, spaceId);
    await change(mum, series, '02-24', { memo: 'Bring the book', assigneeIds: [dad.id, mum.id] });
    const [dads, friends] = [await dad.sync(), await friend.sync()];
    await mum.edit(series, { spaceId });
    expect((await friend.sync(friends.cursor)).exceptions).toMatchObject([
      { spaceId, changes: { memo: 'Bring the book', assigneeIds: [mum.id] } },
    ]);
    expect((await dad.sync(dads.cursor)).items).toEqual([{ id: series.id, deleted: true }]);
    expect(await dad.sync()).not.toHaveProperty('exceptions');
  });

  test('leaves no text when deleted, and if an edit brings it back, a device that saw neither drops the exceptions', async () => {
    const { mum, dad, series } = await sixLessons();
    await change(mum, series, '02-24', { title: 'Secret' });
    const { cursor } = await dad.sync();
    await mum.ok('DELETE', `/schedules/${series.id}`);
    const rows = await server.db
      .selectFrom('schedules')
      .innerJoin('schedule_exceptions', 'scheduleId', 'id')
      .selectAll()
      .where('id', '=', series.id)
      .execute();
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toMatch(/Secret|English|FREQ|Seoul/);

    server.pass(1000);
    await mum.edit(series);
    expect((await dad.sync(cursor)).exceptions.map((each: any) => each.changes)).toEqual([{}]);
  });
});

describe('one occurrence', () => {
  test('conflicts only with a change to the same one, and a write sent twice counts once', async () => {
    const { mum, dad, series } = await sixLessons();
    const [, wednesday, friday] = await list(dad, series);
    const early = dad.editOf(wednesday, { title: 'Early' });
    server.pass(1000);
    const late = mum.editOf(wednesday, { title: 'Late' });
    for (let sent = 0; sent < 2; sent++) {
      await mum.ok('PUT', pathOf(series, '02-24'), late);
      await dad.ok('PUT', pathOf(series, '02-26'), dad.editOf(friday, { title: 'Other' }));
      expect(await dad.ok('PUT', pathOf(series, '02-24'), early)).toMatchObject({ title: 'Late' });
      await dad.ok('DELETE', pathOf(series, '03-01'));
    }
    expect(await dad.eventsOf(series.id)).toEqual(['schedule_added', 'schedule_edited', 'edit_lost']);
    expect(await mum.eventsOf(series.id)).toEqual(['schedule_edited', 'schedule_deleted']);
  });

  test('stays cancelled against an earlier edit and a tick, and comes back for a later edit', async () => {
    const { mum, dad, series } = await sixLessons();
    const [, wednesday] = await list(dad, series);
    const early = dad.editOf(wednesday, { memo: 'Early' });
    server.pass(1000);
    await mum.ok('DELETE', pathOf(series, '02-24'));
    expect(await dad.ok('PUT', pathOf(series, '02-24'), early)).toMatchObject({ deleted: true });
    expect(await dad.send('PUT', `${pathOf(series, '02-24')}/done`, { done: true })).toMatchObject(
      refused(404, 'not_found'),
    );
    server.pass(1000);
    await dad.ok('PUT', pathOf(series, '02-24'), dad.editOf(wednesday));
    expect(await list(mum, series)).toHaveLength(6);
  });
});

describe('this and following', () => {
  const splitOf = (editor: Client, spaceId: string | null, when: string) => ({
    date: `2027-${when.slice(0, 5)}`,
    id: randomUUID(),
    schedule: editor.draft({ spaceId, ...hourAt(when) }),
  });

  test('R12: sent twice, leaves three old and three new, with later exceptions and own reminders carried over', async () => {
    const { mum, dad, series, spaceId } = await sixLessons();
    await tick(mum, series, '03-03');
    await mum.ok('PUT', `/schedules/${series.id}/reminder`, { reminderMin: 60 });
    const split = splitOf(dad, spaceId, '03-01 13:00');
    const started = await dad.ok('POST', `/schedules/${series.id}/split`, split);
    const { cursor, ownReminders } = await mum.sync();
    expect(await dad.ok('POST', `/schedules/${series.id}/split`, split)).toEqual(started);

    expect(await clocks(mum, series)).toEqual(['02-22 12:00', '02-24 12:00', '02-26 12:00']);
    expect((await list(mum, split)).map((each) => [clockOf(each), each.done])).toEqual([
      ['03-01 13:00', false],
      ['03-03 13:00', true],
      ['03-05 13:00', false],
    ]);
    expect([started.ownerId, (await mum.sync(cursor)).cursor]).toEqual([mum.id, cursor]);
    expect(ownReminders).toContainEqual({ scheduleId: split.id, chosen: true, reminderMin: 60 });
    expect([...(await mum.newsOf(series.id)), ...(await mum.newsOf(split.id))]).toMatchObject([
      { event: 'schedule_moved', detail: { series: true, formerTimes: hourAt('03-01 12:00') } },
    ]);
  });

  test('is not undone by an edit of the whole series that was made without seeing it', async () => {
    const { mum, dad, series, spaceId } = await sixLessons();
    await dad.ok('POST', `/schedules/${series.id}/split`, splitOf(dad, spaceId, '03-01 13:00'));
    server.pass(1000);
    const renamed = await mum.edit(series, { title: 'Maths' });
    expect((await list(mum, series)).map(({ title }) => title)).toEqual(['Maths', 'Maths', 'Maths']);
    await mum.edit(renamed, { repeat: series.repeat });
    expect(await list(mum, series)).toHaveLength(6);
  });

  test('keeps the 31st when it begins on 28 February, and replaces a series when it begins on its first date', async () => {
    const repeat = seoul('RSCALE=GREGORIAN;FREQ=MONTHLY;SKIP=BACKWARD');
    const { mum, series, spaceId } = await sixLessons({ ...hourAt('01-31 12:00'), repeat });
    const second = await mum.ok('POST', `/schedules/${series.id}/split`, splitOf(mum, spaceId, '02-28 12:00'));
    const third = await mum.ok('POST', `/schedules/${second.id}/split`, splitOf(mum, spaceId, '02-28 13:00'));
    expect(await clocks(mum, third, '2027-04-30')).toEqual(['02-28 13:00', '03-31 13:00', '04-30 13:00']);
    expect((await mum.sync()).items.map(({ id }: any) => id)).toEqual([series.id, third.id]);
  });

  test('changes nothing when refused: a move by someone else, an id in use, or a date that was already split off', async () => {
    const { mum, dad, series, spaceId } = await sixLessons();
    const path = `/schedules/${series.id}/split`;
    expect(await dad.send('POST', path, splitOf(dad, null, '03-01 13:00'))).toMatchObject(refused(403, 'not_allowed'));
    const taken = { ...splitOf(dad, spaceId, '03-01 13:00'), id: (await mum.add()).id };
    for (let sent = 0; sent < 2; sent++)
      expect(await dad.send('POST', path, taken)).toMatchObject(badField('id', 'invalid'));
    expect(await list(mum, series)).toHaveLength(6);
    await mum.ok('POST', path, splitOf(mum, spaceId, '03-01 13:00'));
    expect(await dad.send('POST', path, splitOf(dad, spaceId, '03-01 14:00'))).toMatchObject(
      badField('date', 'no_occurrence'),
    );
  });

  test('R14: deleted, twice over, takes a later moved one along and leaves the past', async () => {
    const { mum, dad, series } = await sixLessons();
    await change(dad, series, '03-05', hourAt('02-23 12:00'));
    for (let sent = 0; sent < 2; sent++) await mum.ok('DELETE', `${pathOf(series, '03-01')}/following`);
    expect(await clocks(dad, series)).toEqual(['02-22 12:00', '02-24 12:00', '02-26 12:00']);
    expect((await dad.sync()).exceptions.map((each: any) => each.changes)).toEqual([{}]);
    expect(await dad.eventsOf(series.id)).toEqual(['schedule_added', 'schedule_deleted']);
  });
});

describe('whose phone rings', () => {
  test('R18: a member who leaves is no longer named, in a series or in one occurrence', async () => {
    const { mum, dad, series, spaceId } = await sixLessons();
    const named = await mum.edit(series, { assigneeIds: [dad.id] });
    await change(mum, series, '02-24', { assigneeIds: [dad.id, mum.id] });
    const { cursor } = await mum.sync();
    await dad.ok('DELETE', `/spaces/${spaceId}/members/${dad.id}`);
    expect(await mum.sync(cursor)).toMatchObject({
      items: [{ ...named, assigneeIds: [] }],
      exceptions: [{ changes: { assigneeIds: [mum.id] } }],
    });
  });

  test('an own reminder and a mute reach that person and nobody else', async () => {
    const { mum, series, spaceId } = await sixLessons();
    const child = await server.childOf(mum, spaceId);
    const seenByMum = async () => [await mum.sync(), await mum.ok('GET', '/me')];
    const [before, { cursor, stamps }] = [await seenByMum(), await child.sync()];

    await child.ok('PUT', `/schedules/${series.id}/reminder`, { reminderMin: null });
    await child.ok('PUT', `/spaces/${spaceId}/muted`, { muted: true });
    const chosen = await child.sync(cursor);
    expect(chosen.ownReminders).toEqual([{ scheduleId: series.id, chosen: true, reminderMin: null }]);
    expect(chosen.stamps.household).not.toBe(stamps.household);
    expect((await child.ok('GET', '/me')).spaces).toMatchObject([{ muted: true }]);
    expect(await seenByMum()).toEqual(before);

    await child.ok('DELETE', `/schedules/${series.id}/reminder`);
    await child.ok('PUT', `/spaces/${spaceId}/muted`, { muted: false });
    expect((await child.sync(chosen.cursor)).ownReminders).toMatchObject([{ chosen: false }]);
    expect((await child.ok('GET', '/me')).spaces[0]).not.toHaveProperty('muted');
  });
});

describe('bad input', () => {
  test('is refused with the field and the reason', async () => {
    const { mum, dad, series, spaceId } = await sixLessons();
    const outsider = await server.visitor.signIn('Outsider');
    const cases: [object, string, string][] = [
      [{ repeat: seoul(' ') }, 'repeat.rule', 'required'],
      [{ repeat: seoul('FREQ=HOURLY') }, 'repeat.rule', 'bad_rule'],
      [{ repeat: seoul('FREQ=DAILY;INTERVAL=100') }, 'repeat.rule', 'interval_too_large'],
      [{ repeat: seoul('FREQ=DAILY;COUNT=1001') }, 'repeat.rule', 'too_many_times'],
      [{ repeat: seoul('FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30') }, 'repeat.rule', 'no_dates'],
      [{ repeat: seoul('FREQ=DAILY;UNTIL=20270301') }, 'repeat.rule', 'no_dates'],
      [{ repeat: { rule: 'FREQ=DAILY', timeZone: 'Mars/Olympus' } }, 'repeat.timeZone', 'bad_zone'],
      [{ repeat: { rule: 'FREQ=DAILY', timeZone: '+09:00' } }, 'repeat.timeZone', 'bad_zone'],
      [{ spaceId, assigneeIds: [outsider.id] }, 'assigneeIds', 'not_member'],
      [{ assigneeIds: [dad.id] }, 'assigneeIds', 'not_member'],
    ];
    for (const [fields, field, problem] of cases) {
      expect(await mum.send('PUT', `/schedules/${randomUUID()}`, mum.draft(fields))).toMatchObject(
        badField(field, problem),
      );
    }
    for (const day of ['02-19', '02-23', '03-08']) {
      expect(await mum.send('DELETE', pathOf(series, day))).toMatchObject(badField('date', 'no_occurrence'));
    }
    const window = (to: string) => mum.send('GET', `/schedules/${series.id}/occurrences?from=2027-01-01&to=${to}`);
    expect((await window('2032-01-01')).status).toBe(200);
    expect(await window('2032-01-02')).toMatchObject(badField('to', 'window_too_long'));
    expect(await window('2026-12-31')).toMatchObject(badField('to', 'before_start'));
  });

  test('past 500 running series a new one is refused, while edits, one-offs and finished series still pass', async () => {
    const { mum, series, spaceId } = await sixLessons({ repeat: seoul('FREQ=DAILY') });
    const row = await server.db
      .selectFrom('schedules')
      .selectAll()
      .where('id', '=', series.id)
      .executeTakeFirstOrThrow();
    await server.db
      .insertInto('schedules')
      .values(Array.from({ length: 498 }, () => ({ ...row, id: randomUUID() })))
      .execute();
    const running = { spaceId, repeat: series.repeat };
    await mum.add(running);
    expect(await mum.send('PUT', `/schedules/${randomUUID()}`, mum.draft(running))).toMatchObject(
      badField('repeat', 'too_many_series'),
    );
    await mum.edit(series, { title: 'Renamed' });
    await mum.add({ spaceId });
    await mum.add({ spaceId, ...hourAt('01-01 12:00'), repeat: seoul('FREQ=DAILY;COUNT=3') });
  });
});
