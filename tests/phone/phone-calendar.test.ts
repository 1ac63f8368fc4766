// Calendar sync in the running app, against each platform's calendars.
import { DAY_MS } from '@core/days';
import { phoneCalendar } from './doubles/calendar';
import { systemZone } from './doubles/localization';
import {
  app,
  clock,
  editSchedule,
  hourFrom,
  join,
  linking,
  makeFamily,
  makePerson,
  makeSchedule,
  makeSpace,
  network,
  schedulesOf,
  screen,
  see,
  seeNo,
  settle,
  sqlite,
  tap,
  fireEvent,
  type Person,
} from './harness';

const ios = host.platform === 'ios';
const PAUSED = 'Calendar sync is paused';

function addEvent(title: string | null, inDays = 1, more = {}) {
  const { start, end } = hourFrom(Date.now() + inDays * DAY_MS);
  return phoneCalendar.add({ calendarId: '1', title, startDate: start, endDate: end, ...more });
}

const addEvents = (count: number, name = 'Event') =>
  Array.from({ length: count }, (_, n) => addEvent(`${name} ${n}`, n + 1));

async function press(role: 'switch' | 'radio', name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

async function turnOn(person: Person, { from, to }: { from?: string; to?: string }) {
  phoneCalendar.permission = 'granted';
  await app.launch({ as: person });
  await app.open('/settings/calendar');
  await see('Import from');
  if (from) await press('switch', from);
  if (to) await press('radio', to);
}

async function comeBack() {
  await app.leave();
  await app.return();
}

const titlesOf = async (person: Person) => (await schedulesOf(person)).map(({ title }) => title).sort();
const writes = () => [phoneCalendar.writes, network.count(/^(POST|PUT|DELETE) \/(imports|schedules)/)];
const titlesOnPhone = () => phoneCalendar.events.map(({ title }) => title).sort();

test('check 12: denied permission is explained with a link to Settings, and no sync runs', async () => {
  phoneCalendar.answer = 'denied';
  addEvent('Private');
  await app.launch({ as: await makePerson() });
  await comeBack();
  expect(phoneCalendar.calls).toBe(0);

  await app.open('/settings/calendar');
  await tap('Allow calendar access');
  await see('Calendar access is off');
  await tap(/Open Settings/i);
  expect(linking.settingsOpened).toBe(1);
  await comeBack();
  expect([phoneCalendar.reads, network.count(/imports/)]).toEqual([0, 0]);

  // C21: with permission but no calendar toggled, still nothing is read or uploaded.
  phoneCalendar.permission = 'granted';
  await comeBack();
  await see('Import from');
  expect(screen.queryByRole('radio', { name: 'Holidays' })).toBeNull();
  expect([phoneCalendar.reads, network.count(/imports/)]).toEqual([0, 0]);
});

test('C15, C17: an all-day export keeps its day, and a calendar that is both ends makes no duplicates', async () => {
  const mina = await makePerson();
  const holiday = await makeSchedule(mina, {
    title: 'Holiday',
    allDay: true,
    start: '2027-03-01',
    end: '2027-03-01',
    reminderMin: 10,
  });
  addEvent('Theirs');
  addEvent('Not toggled', 1, { calendarId: '2' });
  await turnOn(mina, { from: 'Household', to: 'Household' });
  await see('Today, 09:00');
  const exported = phoneCalendar.events.at(-1)!;
  expect(exported).toMatchObject({
    allDay: true,
    alarms: [],
    ...(ios
      ? { startDate: '2027-02-28T15:00:00.000Z', endDate: '2027-03-01T14:59:59.000Z' }
      : { startDate: '2027-03-01T00:00:00.000Z', endDate: '2027-03-02T00:00:00.000Z', timeZone: 'UTC' }),
  });

  const before = writes();
  await comeBack();
  await app.kill();
  // iOS gives an all-day event at the midnights of whatever zone the phone is in.
  clock.setZone('America/New_York');
  if (ios) Object.assign(exported, { startDate: '2027-03-01T05:00:00.000Z', endDate: '2027-03-02T04:59:59.000Z' });
  await app.launch();
  expect(writes()).toEqual(before);
  expect(await schedulesOf(mina)).toMatchObject([
    holiday,
    { title: 'Theirs', externalCalendarId: '1', reminderMin: null },
  ]);

  const { start, end } = hourFrom('15:00');
  await editSchedule(mina, holiday, { allDay: false, start, end });
  await settle();
  expect(exported).toMatchObject({ allDay: false, startDate: start, endDate: end, timeZone: 'America/New_York' });
});

test('nothing is synced between a change of zone and the restart, so an all-day schedule keeps its day', async () => {
  const mina = await makePerson();
  const holiday = await makeSchedule(mina, { title: 'Holiday', allDay: true, start: '2027-03-01', end: '2027-03-01' });
  await turnOn(mina, { from: 'Household', to: 'Household' });
  const { reads } = phoneCalendar;
  systemZone.name = 'America/New_York';
  const midnights = { startDate: '2027-03-01T05:00:00.000Z', endDate: '2027-03-02T04:59:59.000Z' };
  if (ios) Object.assign(phoneCalendar.events[0]!, midnights);
  addEvent('Landing');
  await comeBack();
  expect([phoneCalendar.reads, await schedulesOf(mina)]).toEqual([reads, [holiday]]);

  await app.kill();
  clock.setZone('America/New_York');
  await app.launch();
  expect(await schedulesOf(mina)).toMatchObject([holiday, { title: 'Landing' }]);
});

test('C16: a new phone sees 100 exports under new ids; with 2 more there are 102 on each side', async () => {
  const mina = await makePerson();
  for (let n = 0; n < 100; n += 1)
    await makeSchedule(mina, { title: `Plan ${n}`, ...hourFrom(Date.now() + (n + 3) * DAY_MS) });
  await turnOn(mina, { to: 'Household' });
  expect(phoneCalendar.events).toHaveLength(100);
  await app.uninstall();
  phoneCalendar.renumber();
  addEvents(2);
  await turnOn(mina, { from: 'Household', to: 'Household' });
  await comeBack();
  expect(phoneCalendar.events).toHaveLength(102);
  expect(await titlesOf(mina)).toEqual(titlesOnPhone());
});

test('C18: months without permission pause the sync; then 12 are imported and none deleted', async () => {
  const mina = await makePerson();
  addEvents(3, 'Old');
  await turnOn(mina, { from: 'Household' });
  await app.kill();
  phoneCalendar.permission = 'denied';
  await clock.sleep(120 * DAY_MS);
  addEvents(12);
  await app.launch();
  await see(PAUSED);
  expect(await schedulesOf(mina)).toHaveLength(3);
  phoneCalendar.permission = 'granted';
  await comeBack();
  await seeNo(PAUSED);
  expect(await titlesOf(mina)).toEqual(titlesOnPhone());
  expect(phoneCalendar.events).toHaveLength(15);

  phoneCalendar.permission = 'denied';
  await comeBack();
  await tap('Review');
  await tap('Turn calendar sync off');
  await app.back();
  await seeNo(PAUSED);
  phoneCalendar.permission = 'granted';
  await comeBack();
  expect(await schedulesOf(mina)).toHaveLength(15);
});

test('C19: 40 stay when the query throws, the calendar is hidden, the cache is lost or all vanish', async () => {
  const mina = await makePerson();
  const events = addEvents(40);
  await turnOn(mina, { from: 'Household' });
  const all = await schedulesOf(mina);
  expect(all).toHaveLength(40);
  const survives = async (fault: () => unknown) => {
    await fault();
    await comeBack();
    expect(await schedulesOf(mina)).toEqual(all);
  };
  await survives(() => (phoneCalendar.queriesThrow = true));
  await see(/Hidden or unreadable/);
  await survives(() => (phoneCalendar.queriesThrow = false));
  await survives(() => (phoneCalendar.calendars[0]!.isVisible = false));
  await survives(() => (phoneCalendar.calendars[0]!.isVisible = true));
  await survives(phoneCalendar.renumber);
  await survives(async () => {
    await app.kill();
    sqlite.files.clear();
    await app.launch();
  });
  await survives(() => (phoneCalendar.events = []));
  await see(/deletions for you to review/);
  await survives(() => (phoneCalendar.events = events.slice(2)));
  expect(phoneCalendar.writes).toBe(0);

  await tap('Review');
  await tap('Delete here too');
  await seeNo('Delete here too?');
  expect(await titlesOf(mina)).toEqual(titlesOnPhone());
});

test('C20, C22: series and odd events are imported, and the phone’s own are left as they were', async () => {
  const mina = await makePerson();
  const series = addEvent('Swimming', 1, { weeks: 6 });
  addEvent(null, 2);
  const long = addEvent('가'.repeat(300), 3, { notes: 'n'.repeat(3000) });
  addEvent('Since the Romans', 4, { startDate: '1500-01-01T00:00:00.000Z' });
  await turnOn(mina, { from: 'Household' });
  await see('Events that could not be synced: 1');
  expect(await titlesOf(mina)).toEqual(['(No title)', ...Array(6).fill('Swimming'), `${'가'.repeat(99)}…`]);

  const swims = async () =>
    (await schedulesOf(mina)).filter(({ readOnly }) => readOnly).sort((a, b) => a.start.localeCompare(b.start));
  const before = await swims();
  expect(before.map(({ start }) => (Date.parse(start) - Date.now()) / DAY_MS)).toEqual([1, 8, 15, 22, 29, 36]);
  await mina.call('PUT', `/schedules/${before[0]!.id}/done`, { done: true });
  await expect(mina.call('DELETE', `/schedules/${before[1]!.id}`)).rejects.toThrow('403');
  await settle();
  expect(phoneCalendar.writes).toBe(0);

  const shortened = (await schedulesOf(mina)).find(({ title }) => title.endsWith('…'))!;
  const moved = hourFrom('20:00');
  await editSchedule(mina, shortened, { ...moved, memo: `x${shortened.memo.slice(1)}` });
  await settle();
  expect(long).toMatchObject({ title: '가'.repeat(300), notes: 'n'.repeat(3000), startDate: moved.start });

  const { start, end } = hourFrom(Date.now() + 2 * DAY_MS);
  Object.assign(series, { startDate: start, endDate: end, weeks: 5 });
  await comeBack();
  expect((await swims()).map(({ id }) => id)).toEqual(before.slice(0, 5).map(({ id }) => id));

  const kept = titlesOnPhone();
  await press('switch', 'Household');
  await tap('Stop importing');
  expect([await titlesOf(mina), titlesOnPhone()]).toEqual([[], kept]);
});

test('edits and deletions cross both ways, also in the background task and out of the window', async () => {
  const mina = await makePerson();
  const [, far, doomed] = addEvents(3);
  const ours = await makeSchedule(mina);
  await turnOn(mina, { from: 'Household', to: 'Work' });
  await app.kill();
  const exported = phoneCalendar.events.at(-1)!;
  const { start, end } = hourFrom(Date.now() + 500 * DAY_MS);
  for (const event of [far!, exported]) Object.assign(event, { startDate: start, endDate: end });
  exported.id = '9999';
  phoneCalendar.events = phoneCalendar.events.filter((event) => event !== doomed);
  await mina.call('DELETE', `/schedules/${(await schedulesOf(mina)).find(({ title }) => title === 'Event 0')!.id}`);
  await app.runBackgroundTask();
  expect(titlesOnPhone()).toEqual(['Dentist', 'Event 1']);
  expect(await schedulesOf(mina)).toMatchObject([
    { id: ours.id, start },
    { title: 'Event 1', start },
  ]);

  await app.launch();
  await app.open('/settings');
  await tap(/^Sign out/);
  await tap(/^Sign out/);
  const calls = phoneCalendar.calls;
  await app.launch({ as: await makePerson('Mina', mina.subject) });
  expect([phoneCalendar.calls, titlesOnPhone()]).toEqual([calls, ['Dentist', 'Event 1']]);
});

test('a space’s schedule is deleted for everyone only when told to, and follows a new target', async () => {
  const { mina, jun, space } = await makeFamily();
  const picnic = await makeSchedule(mina, { spaceId: space.id, title: 'Picnic' });
  await turnOn(jun, { to: 'Household' });
  await press('radio', 'Work');
  await tap('Take them out');
  expect(phoneCalendar.events).toMatchObject([{ title: 'Picnic', calendarId: '2' }]);

  // Mina exports to the same shared calendar, and imports it.
  await app.uninstall();
  await turnOn(mina, { from: 'Work', to: 'Work' });
  expect([titlesOnPhone(), await schedulesOf(mina)]).toEqual([['Picnic'], [picnic]]);
  phoneCalendar.events = [];
  await comeBack();

  for (const [answer, left] of [
    ['Keep', ['Picnic']],
    ['Delete for everyone', []],
  ] as const) {
    phoneCalendar.events = [];
    await comeBack();
    await see('Delete for everyone?');
    expect(await schedulesOf(jun)).toEqual([picnic]);
    await tap(answer);
    expect([titlesOnPhone(), await titlesOf(jun)]).toEqual([left, left]);
  }
});

test('a viewer’s edit or deletion is put back, and a removed member’s exports go', async () => {
  const [mina, jun] = [await makePerson('Mina'), await makePerson('Jun')];
  const space = await makeSpace(mina);
  await join(mina, space, jun, 'viewer');
  const picnic = await makeSchedule(mina, { spaceId: space.id, title: 'Picnic' });
  await turnOn(jun, { to: 'Household' });
  for (const meddle of [() => (phoneCalendar.events[0]!.title = 'Mine'), () => (phoneCalendar.events = [])]) {
    meddle();
    await comeBack();
    expect([titlesOnPhone(), await schedulesOf(mina)]).toEqual([['Picnic'], [picnic]]);
  }
  await clock.sleep(40 * DAY_MS);
  await mina.call('DELETE', `/spaces/${space.id}/members/${jun.user.id}`);
  await comeBack();
  expect(phoneCalendar.events).toEqual([]);
});

test('C49: an appointment already on both sides stays one on each, whichever side moves or deletes it', async () => {
  const mina = await makePerson();
  const inDays = (days: number) => hourFrom(Date.now() + days * DAY_MS);
  const [dentist, vet] = [addEvent('Dentist'), addEvent('Vet')];
  for (const title of ['Imported', 'Kept']) addEvent(title);
  const written = await makeSchedule(mina, { title: 'Dentist', ...inDays(1) });
  await makeSchedule(mina, { title: 'Vet', ...inDays(1) });
  await turnOn(mina, { from: 'Household', to: 'Household' });
  const { start, end } = inDays(2);
  Object.assign(vet, { startDate: start, endDate: end });
  await editSchedule(mina, written, { start, end });
  await comeBack();
  const all = ['Dentist', 'Imported', 'Kept', 'Vet'];
  expect([await titlesOf(mina), titlesOnPhone(), dentist.startDate]).toEqual([all, all, start]);
  const schedules = await schedulesOf(mina);
  expect(schedules.find(({ title }) => title === 'Vet')).toMatchObject({ start });

  for (const { id } of schedules.filter(({ title }) => ['Dentist', 'Imported'].includes(title))) {
    await app.open(`/schedule/${id}/edit`);
    await tap(/^Delete/);
    await see(/Its event in the phone’s calendar is deleted too/);
    await tap('Delete');
  }
  phoneCalendar.events = phoneCalendar.events.filter((event) => event !== vet);
  await comeBack();
  await comeBack();
  expect([await titlesOf(mina), titlesOnPhone()]).toEqual([['Kept'], ['Kept']]);
});

test('C52: a series that moved while the phone had no links is not doubled, and no import is beyond deleting', async () => {
  const mina = await makePerson();
  const series = addEvent('Swimming', 1, { weeks: 6 });
  await turnOn(mina, { from: 'Household' });
  await app.uninstall();
  const { start, end } = hourFrom(Date.now() + 10 * DAY_MS);
  Object.assign(series, { startDate: start, endDate: end, weeks: 4 });
  await turnOn(mina, { from: 'Household' });
  const swims = (await schedulesOf(mina)).sort((a, b) => a.start.localeCompare(b.start));
  expect(swims.map((swim) => (Date.parse(swim.start) - Date.now()) / DAY_MS)).toEqual([10, 17, 24, 31]);

  await app.open(`/schedule/${swims.pop()!.id}`);
  await tap('Remove from this app');
  await tap('Delete');
  await comeBack();
  expect(await schedulesOf(mina)).toHaveLength(3);

  phoneCalendar.permission = 'denied';
  await comeBack();
  await tap('Turn calendar sync off');
  for (const { id } of swims) await mina.call('DELETE', `/schedules/${id}`);
  expect([await schedulesOf(mina), phoneCalendar.writes]).toEqual([[], 0]);
});

test('R21: of an exported series, only the occurrence that is moved or deleted on the phone changes', async () => {
  const mina = await makePerson();
  const series = await makeSchedule(mina, { title: 'Piano', repeat: { rule: 'FREQ=WEEKLY', timeZone: 'Asia/Seoul' } });
  await turnOn(mina, { from: 'Household', to: 'Household' });
  const events = [...phoneCalendar.events].sort((a, b) => a.startDate.localeCompare(b.startDate));
  expect([events.length, events.at(-1)!.startDate]).toEqual([53, '2028-02-29T06:00:00.000Z']);

  const moved = hourFrom('2027-03-10T17:00');
  Object.assign(events[1]!, { startDate: moved.start, endDate: moved.end });
  phoneCalendar.events = events.filter((event) => event !== events[2]);
  await comeBack();
  const march = await mina.call('GET', `/schedules/${series.id}/occurrences?from=2027-03-01&to=2027-03-24`);
  expect(march.items).toMatchObject([
    { date: '2027-03-02', start: series.start },
    { date: '2027-03-09', start: moved.start },
    { date: '2027-03-23', start: '2027-03-23T06:00:00.000Z' },
  ]);
  expect(await schedulesOf(mina)).toEqual([series]);

  const before = writes();
  for (let syncs = 0; syncs < 3; syncs += 1) await comeBack();
  expect([writes(), phoneCalendar.events.length]).toEqual([before, 52]);

  await clock.sleep(7 * DAY_MS);
  await editSchedule(mina, series, { title: 'Violin' });
  await comeBack();
  expect(titlesOnPhone()).toEqual(Array(53).fill('Violin'));
  await mina.call('DELETE', `/schedules/${series.id}`);
  await comeBack();
  expect(phoneCalendar.events).toEqual([]);
});

test('an import that the server tells to slow down is sent again by itself', async () => {
  const [mina, send] = [await makePerson(), fetch];
  const slowDown = {
    ok: false,
    status: 429,
    json: async () => ({ code: 'rate_limited', message: 'Too many requests' }),
  };
  let limited = true;
  globalThis.fetch = async (url, init) =>
    limited && String(url).endsWith('/imports') ? (slowDown as Response) : send(url, init);
  addEvents(2);
  await turnOn(mina, { from: 'Household' });
  expect(await titlesOf(mina)).toEqual([]);
  limited = false;
  await clock.advance(10_000);
  await seeNo(/did not finish|could not be synced/);
  expect(await titlesOf(mina)).toEqual(titlesOnPhone());
});
