// A device's writes to a series against the real server: scopes, lost answers, the queue, and whose phone rings.
import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@core/days';
import { contentOf, type ScheduleContent, type Scope } from '@core/schedule';
import { admit, foundSpace, heldSchedules, type Call } from '@/tests/http';
import { startServer, type RunningServer } from '../../../apps/server/start';
import { findOccurrence, occurrencesNear, type LocalOccurrence } from '../../cache/occurrences';
import { listUnsent } from '../../cache/outbox';
import { upcomingReminders } from '../../reminders/upcoming';
import { deleteOccurrence, saveOccurrence, tickOccurrence } from '../../schedule/occurrence-writes';
import { setOwnReminder, setSpaceMuted } from '../../schedule/reminder-writes';
import { droppedBy } from '../../schedule/scopes';
import { signIn, simulatedDevice, type Device } from './simulated-device';

let mockServer: RunningServer;
jest.mock('../../device/server-address', () => ({ serverAddress: () => `http://localhost:${mockServer.port}` }));
jest.mock('../../device/language', () => ({ deviceLanguage: () => 'en' }));
jest.mock('../../device/ids', () => ({ freshId: () => require('node:crypto').randomUUID() }));

beforeAll(async () => {
  mockServer = await startServer({ local: true, databaseUrl: ':memory:' });
});
afterAll(() => mockServer.close());

const seoul = (rule: string) => ({ rule, timeZone: 'Asia/Seoul' });
const SIX_LESSONS = seoul('FREQ=WEEKLY;BYDAY=MO,WE,FR;COUNT=6');
const clockOf = (instant: string | number) =>
  new Date(new Date(instant).getTime() + 9 * HOUR_MS).toISOString().slice(5, 16).replace('T', ' ');

/** An hour from `MM-DD HH:mm` in Seoul, in 2027. */
function hourAt(when: string) {
  const [start, end] = [0, HOUR_MS].map((ms) =>
    new Date(Date.parse(`2027-${when.replace(' ', 'T')}+09:00`) + ms).toISOString(),
  );
  return { start: start!, end: end!, allDay: false };
}

function save({ account }: Device, original: LocalOccurrence, change: Partial<ScheduleContent>, scope: Scope) {
  const content = contentOf({ ...original, ...change });
  return saveOccurrence(account, { id: original.id, content, original, savedAt: new Date().toISOString() }, scope);
}

async function occurrencesOn({ account }: Device) {
  return (await occurrencesNear(account.cache, '2027-01-01', '2027-06-30')).sort((a, b) =>
    a.start.localeCompare(b.start),
  );
}

/** Each occurrence as its time, with its memo and tick if it has them. */
async function shownOn(device: Device) {
  return (await occurrencesOn(device)).map(({ start, memo, done }) =>
    [clockOf(start), memo, done && 'done'].filter(Boolean).join(' '),
  );
}

async function ringsOn({ account }: Device, count: number) {
  await account.sync();
  return (await upcomingReminders(account, Date.parse('2027-02-01'), count)).map(({ at }) => clockOf(at));
}

async function lostBy({ ask }: Device) {
  return (await ask('GET', '/inbox')).items.filter(({ event }: any) => event === 'edit_lost');
}

/** Mina and Jun share a space, where Mina adds lessons on 02-22, 02-24, 02-26, 03-01, 03-03 and 03-05, at 12:00. */
async function family(fields: Partial<ScheduleContent> = {}, faults: Device['faults'] = []) {
  const [mina, jun] = [
    await simulatedDevice(await signIn(randomUUID())),
    await simulatedDevice(await signIn(randomUUID())),
  ];
  const { id: spaceId } = await foundSpace(mina.ask as Call, 'family', 'Home');
  await admit(mina.ask as Call, jun.ask as Call, spaceId);
  await mina.account.sync();
  mina.faults = faults;
  const content = contentOf({
    spaceId,
    title: 'English',
    memo: '',
    reminderMin: 0,
    ...hourAt('02-22 12:00'),
    repeat: SIX_LESSONS,
    ...fields,
  });
  const { id } = await saveOccurrence(mina.account, {
    id: randomUUID(),
    content,
    original: null,
    savedAt: new Date().toISOString(),
  });
  await jun.account.sync();
  const open = async (device: Device, day: string) => (await findOccurrence(device.account.cache, id, `2027-${day}`))!;
  return { mina, jun, spaceId, id, open };
}

describe('an edit of all', () => {
  test('R9, R10, R11: keeps what was cancelled, moved and ticked, and each rings where it now is', async () => {
    const { mina, jun, open } = await family();
    await tickOccurrence(mina.account, await open(mina, '02-24'), true);
    await save(mina, await open(mina, '02-22'), hourAt('04-02 09:00'), 'one');
    await deleteOccurrence(mina.account, await open(mina, '03-01'), 'one');
    expect(await save(mina, await open(mina, '03-03'), hourAt('03-03 13:00'), 'all')).toMatchObject({
      won: true,
      date: '2027-03-03',
    });
    const stillOpen = ['02-26 13:00', '03-03 13:00', '03-05 13:00', '04-02 09:00'];
    expect(await shownOn(mina)).toEqual(['02-24 13:00 done', ...stillOpen]);
    expect(await ringsOn(jun, 9)).toEqual(stillOpen);
    expect(await occurrencesNear(jun.account.cache, '2027-04-02', '2027-04-02')).toMatchObject([
      { date: '2027-02-22' },
    ]);
  });

  test('passes on only what was changed, and shows in the occurrence that it was made through', async () => {
    const { mina, open } = await family({ repeat: seoul('FREQ=WEEKLY;BYDAY=MO;COUNT=2') });
    await save(mina, await open(mina, '03-01'), { ...hourAt('03-02 09:00'), memo: 'own' }, 'one');
    await save(mina, await open(mina, '03-01'), { memo: 'shared' }, 'all');
    expect(await shownOn(mina)).toEqual(['02-22 12:00 shared', '03-02 09:00 shared']);
  });

  test.each([
    ['FREQ=DAILY;INTERVAL=4;COUNT=3', '03-02', '03-03', '', ['02-23', '02-27', '03-03']],
    ['FREQ=MONTHLY;COUNT=3', '03-22', '03-05', '', ['02-05', '03-05', '04-05']],
    [
      'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO;COUNT=3',
      '03-08',
      '03-12',
      'FREQ=WEEKLY;INTERVAL=2;BYDAY=FR;COUNT=3',
      ['02-26', '03-12', '03-26'],
    ],
    ['FREQ=WEEKLY;BYDAY=MO;COUNT=3', '03-08', '03-07', 'FREQ=WEEKLY;BYDAY=SU;COUNT=3', ['02-21', '02-28', '03-07']],
  ])('moves %s from %s to %s as a whole, and only once after a lost answer', async (rule, from, to, newRule, days) => {
    const { mina, open } = await family({ repeat: seoul(rule) });
    const [form, change] = [await open(mina, from), { ...hourAt(`${to} 12:00`), repeat: seoul(newRule || rule) }];
    mina.faults = ['loseAnswer'];
    await expect(save(mina, form, change, 'all')).rejects.toThrow();
    await mina.account.sync();
    expect(await save(mina, form, change, 'all')).toMatchObject({ won: true, date: `2027-${to}` });
    expect([await shownOn(mina), await lostBy(mina)]).toEqual([days.map((day) => `${day} 12:00`), []]);
  });

  test('R15: can say beforehand which changed occurrences new weekdays would drop', async () => {
    const { mina, id, open } = await family();
    for (const day of ['02-24', '02-26']) await save(mina, await open(mina, day), { memo: 'test' }, 'one');
    const [original, repeat] = [await open(mina, '03-01'), seoul('FREQ=WEEKLY;BYDAY=MO,FR;COUNT=3')];
    const edit = { id, original, content: { ...contentOf(original), repeat } };
    expect(await droppedBy(mina.account.cache, edit, 'following')).toEqual([]);
    expect(await droppedBy(mina.account.cache, edit, 'all')).toMatchObject([{ date: '2027-02-24' }]);
    await save(mina, original, { repeat }, 'all');
    expect(await shownOn(mina)).toEqual(['02-22 12:00', '02-26 12:00 test', '03-01 12:00']);
  });
});

describe.each([
  ['one', 1],
  ['following', 3],
  ['all', 6],
] as const)('with the scope %s', (scope, reached) => {
  test('C34, R12: a retry and then a correction after lost answers hold once, and nobody is told of a conflict', async () => {
    const { mina, jun, open } = await family();
    const form = await open(jun, '03-01');
    for (const faults of [['loseAnswer'], scope === 'following' ? ['loseAnswer'] : ['none', 'loseAnswer']] as const) {
      jun.faults = [...faults];
      await expect(save(jun, form, { memo: 'tpyo' }, scope)).rejects.toThrow();
      await jun.account.sync();
    }
    expect(await save(jun, form, { memo: 'typo' }, scope)).toMatchObject({ won: true, date: '2027-03-01' });
    const memos = (await occurrencesOn(jun)).map(({ memo }) => memo);
    expect([memos.length, memos.filter(Boolean)]).toEqual([6, Array(reached).fill('typo')]);
    expect([await lostBy(mina), await lostBy(jun)]).toEqual([[], []]);
  });

  test("C35: a memo saved from an open form keeps another member's move", async () => {
    const { mina, jun, open } = await family();
    const form = await open(jun, '03-01');
    await save(mina, await open(mina, '03-01'), hourAt('03-01 14:00'), 'all');
    await jun.account.sync();
    await save(jun, form, { memo: 'book' }, scope);
    expect(await shownOn(jun)).toContain('03-01 14:00 book');
    expect([await lostBy(mina), await lostBy(jun)]).toEqual([[], []]);
  });

  test('R13, R14: a deletion whose answer is lost can be sent again', async () => {
    const { jun, open } = await family();
    const occurrence = await open(jun, '03-01');
    jun.faults = ['loseAnswer'];
    await expect(deleteOccurrence(jun.account, occurrence, scope)).rejects.toThrow();
    await deleteOccurrence(jun.account, occurrence, scope);
    expect(await shownOn(jun)).toHaveLength(6 - reached);
  });

  test('C35: an occurrence that another member deleted comes back alone', async () => {
    const { mina, jun, open } = await family();
    const form = await open(jun, '03-01');
    await deleteOccurrence(mina.account, form, scope);
    await jun.account.sync();
    const { id, date } = await save(jun, form, { memo: 'back' }, 'one');
    expect(await findOccurrence(jun.account.cache, id, date)).toMatchObject({ start: form.start, memo: 'back' });
    expect(await shownOn(jun)).toHaveLength(6 - reached + 1);
  });
});

test('R20: a series that is made, ticked, changed and split offline outlives a restart, and arrives once', async () => {
  const { mina, open } = await family({ spaceId: null }, Array(99).fill('loseRequest'));
  const ticked = [await open(mina, '02-22'), await open(mina, '03-03')];
  await Promise.all(ticked.map((occurrence) => tickOccurrence(mina.account, occurrence, true)));
  await deleteOccurrence(mina.account, await open(mina, '02-24'), 'one');
  await save(mina, await open(mina, '02-26'), { memo: 'test' }, 'one');
  await deleteOccurrence(mina.account, await open(mina, '03-05'), 'following');
  await save(mina, await open(mina, '03-01'), hourAt('03-01 13:00'), 'following');
  await mina.restart();
  const expected = ['02-22 12:00 done', '02-26 12:00 test', '03-01 13:00', '03-03 13:00 done'];
  expect(await shownOn(mina)).toEqual(expected);

  for (const faults of [['none', 'loseAnswer'], ['none', 'none', 'none', 'loseAnswer'], []] as const) {
    mina.faults = [...faults];
    await mina.account.sync();
  }
  expect([await shownOn(mina), await listUnsent(mina.account.cache), await lostBy(mina)]).toEqual([expected, [], []]);
  expect(await heldSchedules(mina.ask as Call)).toHaveLength(2);
});

test('R17, R18: it rings for those named, an own reminder outranks that and a mute, and with nobody named for all', async () => {
  const { mina, jun, id, spaceId, open } = await family({ reminderMin: 30 });
  const firstRings = async () => [await ringsOn(mina, 1), await ringsOn(jun, 1)];
  await save(mina, await open(mina, '02-22'), { assigneeIds: [jun.account.userId] }, 'all');
  expect(await firstRings()).toEqual([[], ['02-22 11:30']]);
  await setOwnReminder(mina.account, id, 1440);
  expect(await firstRings()).toEqual([['02-21 12:00'], ['02-22 11:30']]);
  for (const { account } of [mina, jun]) await setSpaceMuted(account, spaceId, true);
  expect(await firstRings()).toEqual([['02-21 12:00'], []]);

  await setOwnReminder(mina.account, id, 'inherit');
  await setSpaceMuted(mina.account, spaceId, false);
  await jun.ask('DELETE', `/spaces/${spaceId}/members/${jun.account.userId}`);
  expect(await firstRings()).toEqual([['02-22 11:30'], []]);
});

test('a series opened with no date gives its next occurrence that stands, or else its last', async () => {
  const { mina, id, open } = await family();
  for (const day of ['02-26', '03-01', '03-05']) await deleteOccurrence(mina.account, await open(mina, day), 'one');
  const opened = [];
  for (const today of ['2027-01-01', '2027-02-24', '2027-02-25', '2028-01-01']) {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(`${today}T20:00+09:00`));
    opened.push((await findOccurrence(mina.account.cache, id))?.date);
    clock.mockRestore();
  }
  expect(opened).toEqual(['2027-02-22', '2027-02-24', '2027-03-03', '2027-03-03']);
});
