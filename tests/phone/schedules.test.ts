// Making and reading schedules through the screens, online and off, in the real app against the real server.
import { HOUR_MS, MINUTE_MS } from '@core/days';
import { pickerDialog } from './doubles/date-picker';
import { systemZone } from './doubles/localization';
import {
  app,
  clock,
  control,
  editSchedule,
  eventually,
  fill,
  fireEvent,
  hourFrom,
  linking,
  makeFamily,
  makePerson,
  makeSchedule,
  network,
  notifications,
  schedulesOf,
  screen,
  see,
  seeNo,
  settle,
  sqlite,
  tap,
  type Person,
} from './harness';
import { Linking } from 'react-native';

const SAVING = /^PUT \/schedules\/[^/]+$/;

async function startNew(title: string) {
  await tap('Add schedule');
  await fill('Title', title);
}

async function add(title: string) {
  await startNew(title);
  await tap('Save');
}

async function pickStart(time: string) {
  const picked = new Date(`2001-01-15T${time}`);
  await tap('Starts time');
  if (host.platform === 'android') pickerDialog.pick(picked);
  else fireEvent(screen.UNSAFE_getByProps({ display: 'spinner' }), 'valueChange', {}, picked);
  await settle();
}

/** From a screen that lists the schedule to its form. */
async function edit(title: string) {
  await tap(new RegExp(`^${title},`));
  await tap('Edit');
}

async function reconnect() {
  network.goOnline();
  await clock.advance(20_000);
}

async function openAsMina() {
  const mina = await makePerson();
  await app.launch({ as: mina });
  return mina;
}

const titlesOf = async (person: Person) => (await schedulesOf(person)).map(({ title }) => title);
const rows = (title: string) => screen.queryAllByRole('button', { name: new RegExp(`^${title},`) });

describe('days', () => {
  test('check 1: a first schedule at 15:00 shows on Home, and in the Calendar under Personal', async () => {
    const mina = await openAsMina();
    await see(/Nothing planned today/);
    await startNew('Dentist');
    await pickStart('15:00');
    await tap('Save');
    await control(/^Dentist, 15:00.*Personal/);
    expect(app.path).toBe('/');
    await tap('Calendar');
    await tap(/^Personal$/);
    expect([app.path, rows('Dentist').length]).toEqual(['/calendar', 1]);
    expect(await schedulesOf(mina)).toMatchObject([
      { title: 'Dentist', spaceId: null, start: '2027-03-02T06:00:00.000Z' },
    ]);
  });

  test('C1: at 07:30 in Seoul it is already 2 March, and Home moves on at midnight', async () => {
    await clock.startAt('2027-03-02T07:30');
    await openAsMina();
    await see('Tuesday 2 March');
    await clock.advanceTo('2027-03-02T23:59:59');
    await see('Tuesday 2 March');
    await clock.advance(1000);
    await see('Wednesday 3 March');
  });

  test('C2: an all-day schedule keeps its date through edits and in another zone', async () => {
    clock.setZone('America/New_York');
    await clock.startAt('2027-10-07T09:00');
    const mina = await openAsMina();
    await makeSchedule(mina, { title: 'Fair', allDay: true, start: '2027-10-07', end: '2027-10-07' });
    await tap(/^Fair,/);
    for (const memo of ['one', 'two', 'three']) {
      await tap('Edit');
      await fill('Memo', memo);
      await tap('Save');
      expect(await schedulesOf(mina)).toMatchObject([{ memo, start: '2027-10-07', end: '2027-10-07' }]);
    }
    clock.setZone('Asia/Seoul');
    await app.launch();
    await see('Thursday 7 October');
    expect(rows('Fair')).toHaveLength(1);
    await tap(/^Fair,/);
    await see(/7 Oct/);
    await seeNo(/[68] Oct/);
  });

  test('when the engine has missed a change of zone the app starts again, but not under an open form', async () => {
    const reload = jest.fn();
    Object.assign(globalThis.expo, { reloadAppAsync: reload });
    await openAsMina();
    systemZone.name = 'Asia/Tokyo';
    await clock.advance(MINUTE_MS);
    await startNew('Dentist');
    systemZone.name = 'America/New_York';
    await app.leave();
    await app.return();
    expect(reload).not.toHaveBeenCalled();
    await tap('Save');
    await clock.advance(MINUTE_MS);
    expect(reload).toHaveBeenCalledTimes(1);
  });

  test('C3: 22:00 to 02:00 is on both days, and 23:00 to 00:00 on one', async () => {
    const mina = await openAsMina();
    await makeSchedule(mina, { title: 'Ferry', start: hourFrom('22:00').start, end: hourFrom('2027-03-03T01:00').end });
    await makeSchedule(mina, { title: 'Film', ...hourFrom('23:00') });
    await see('Film');
    await control(/^Ferry, (from )?22:00.*Personal/);
    await control('Ferry, until 02:00, Personal');
    expect(rows('Film')).toHaveLength(1);
  });
});

test('a number in a memo is dialled, and a device that cannot says so', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('Unable to open URL'));
  await makeSchedule(await openAsMina(), { memo: '접수 02-123-4567로 전화' });
  await tap(/^Dentist,/);
  await tap('02-123-4567');
  expect(openURL).toHaveBeenCalledWith('tel:021234567');
  await see('No app on this device can open that.');
});

describe('choosing a reminder', () => {
  test('check 3 and C8: it rings at the start and not before; once done, a fresh one does not', async () => {
    await clock.startAt('2027-03-02T14:58');
    notifications.permission = 'undetermined';
    await openAsMina();
    await startNew('Dentist');
    await tap('10 min');
    await see(/That time has passed/);
    await tap('At start');
    await see('Rings today at 15:00');
    await tap('Save');
    await clock.advance(2 * MINUTE_MS - 1000);
    expect([notifications.asked, notifications.shown]).toEqual([1, []]);
    await clock.advance(1000);
    expect(notifications.tray).toMatchObject([{ title: 'Dentist', body: 'Today, 15:00' }]);

    await edit('Dentist');
    await pickStart('15:02');
    await tap('Save');
    expect(notifications.pending).toHaveLength(1);
    await app.back();
    await tap('Done: Dentist');
    await clock.advance(5 * MINUTE_MS);
    expect([notifications.pending.length, notifications.shown.length]).toEqual([0, 1]);
  });

  test('C8: one whose time has passed never rings', async () => {
    await clock.startAt('2027-03-02T14:58');
    await openAsMina();
    await startNew('Dentist');
    await tap('10 min');
    await tap('Save');
    await clock.advance(HOUR_MS);
    expect([rows('Dentist').length, notifications.shown]).toEqual([1, []]);
  });

  test('C9: with permission denied the schedule saves, and the app says so and links to Settings', async () => {
    Object.assign(notifications, { permission: 'undetermined', answer: 'denied' });
    const mina = await openAsMina();
    await startNew('Dentist');
    await tap('10 min');
    await see(/so reminders will not ring/);
    await tap('Open Settings');
    expect(linking.settingsOpened).toBe(1);
    await tap('Save');
    expect(await schedulesOf(mina)).toMatchObject([{ reminderMin: 10 }]);

    await app.leave();
    notifications.permission = 'granted';
    await app.return();
    await seeNo(/will not ring/);
    expect(notifications.pending).toHaveLength(1);
  });

  test('with reminders switched off, the form says so', async () => {
    await (await openAsMina()).call('PATCH', '/me', { prefs: { reminders: false } });
    await startNew('Dentist');
    await tap('10 min');
    await see(/Reminders are switched off/);
  });
});

describe('saving', () => {
  test('C10: a lost answer and a retry make one schedule', async () => {
    const mina = await openAsMina();
    network.loseAnswer(SAVING);
    await add('Dentist');
    await clock.advance(20_000);
    await seeNo(/Not sent yet|Offline/);
    expect([await titlesOf(mina), rows('Dentist').length, network.count(SAVING)]).toEqual([['Dentist'], 1, 2]);
  });

  test.each([/^Personal$/, /^Our family$/])('C11: tapping Save twice makes one schedule in %s', async (whose) => {
    const { mina } = await makeFamily();
    await app.launch({ as: mina });
    await startNew('Dentist');
    await tap(whose);
    const save = await control('Save');
    fireEvent.press(save);
    fireEvent.press(save);
    await settle();
    expect([await titlesOf(mina), rows('Dentist').length, app.path]).toEqual([['Dentist'], 1, '/']);
  });

  test('C14: a fetch that began before a save and ends after it does not undo it', async () => {
    const { mina, jun, space } = await makeFamily();
    const swimming = await makeSchedule(jun, { spaceId: space.id, title: 'Swimming' });
    await app.launch({ as: mina });
    const answerOldFetch = network.holdAnswer(/^GET \/schedules/);
    await editSchedule(jun, swimming, { memo: 'Bring towels' });
    await edit('Swimming');
    await clock.advance(2000);
    await fill('Title', 'Diving');
    await tap('Save');
    await see('Diving');
    const answerNextFetch = network.holdAnswer(/^GET \/schedules/);
    answerOldFetch();
    await settle();
    expect(screen.queryByText('Swimming')).toBeNull();
    answerNextFetch();
    await see('Diving');
  });

  test('a shared save that fails keeps the form, and Retry saves it once', async () => {
    const { mina } = await makeFamily();
    await app.launch({ as: mina });
    await startNew('Picnic');
    await tap(/^Our family$/);
    network.loseAnswer(SAVING);
    await tap('Save');
    expect(screen.getByDisplayValue('Picnic')).toBeOnTheScreen();
    await tap('Retry');
    expect([await titlesOf(mina), app.path]).toEqual([['Picnic'], '/']);
  });

  test('a sync with no changes is one request', async () => {
    await openAsMina();
    await app.leave();
    network.requests = [];
    await app.return();
    expect(network.requests).toEqual([expect.stringMatching(/^GET \/schedules\?since=/)]);
  });
});

describe('offline', () => {
  test('a launch shows the cache without waiting, read-only, and the banner goes on reconnecting', async () => {
    const mina = await openAsMina();
    await makeSchedule(mina);
    await see('Dentist');
    network.hang();
    await app.launch();
    expect(rows('Dentist')).toHaveLength(1);
    await clock.advance(16_000);
    await see('Offline');
    expect(await control('Done: Dentist')).toBeDisabled();
    network.goOnline();
    await clock.advance(MINUTE_MS);
    await seeNo('Offline');
    expect(await control('Done: Dentist')).toBeEnabled();
  });

  test('new schedules ring, outlive a restart, and can be edited, ticked and deleted until they are sent', async () => {
    const mina = await openAsMina();
    network.goOffline();
    for (const title of ['Dentist', 'Bank', 'Mistake']) await add(title);
    await app.launch();
    await see(/3 items will be sent/);
    await tap('Done: Bank');
    await edit('Dentist');
    await fill('Title', 'Doctor');
    await tap('10 min');
    await tap('Save');
    await app.back();
    await edit('Mistake');
    await tap('Delete schedule');
    await tap(/^Delete$/);
    expect(notifications.pending).toMatchObject([{ title: 'Doctor' }]);

    await reconnect();
    await seeNo(/Offline|Not sent yet/);
    expect(await schedulesOf(mina)).toMatchObject([
      { title: 'Bank', done: true },
      { title: 'Doctor', done: false },
    ]);
    expect((await mina.call('GET', '/inbox')).items).toEqual([]);
  });

  test("the queue outlives a 401 for its own account, and another account sees nothing of the first's", async () => {
    const [mina, jun] = [await openAsMina(), await makePerson('Jun')];
    await makeSchedule(mina, { title: 'Therapy', reminderMin: 10 });
    await see('Therapy');
    network.goOffline();
    await add('Lawyer');
    await mina.call('POST', '/auth/logout');
    await reconnect();
    expect(app.path).toBe('/sign-in');
    expect([...sqlite.files.values()][0]!.db.serialize().includes('Therapy')).toBe(false);

    await app.launch({ as: jun });
    await see(/Nothing planned today/);
    expect([await titlesOf(jun), notifications.pending]).toEqual([[], []]);

    const again = await makePerson('Mina', mina.subject);
    await app.launch({ as: again });
    await see('Lawyer');
    expect(await titlesOf(again)).toEqual(['Therapy', 'Lawyer']);
  });

  test('a queued schedule that the server refuses is shown with the reason, and goes once corrected', async () => {
    const mina = await openAsMina();
    network.goOffline();
    await add('Dentist');
    await app.kill();
    // As a release with looser rules than the server's would have queued it.
    const { db } = [...sqlite.files.values()][0]!;
    db.prepare(`UPDATE outbox SET json = json_set(json, '$.memo', ?)`).run('x'.repeat(2001));
    network.goOnline();
    await app.launch();
    await tap('Review');
    await see(/2,000/);
    await tap('Edit');
    await fill('Memo', 'Short');
    await tap('Save');
    await eventually(async () => expect(await schedulesOf(mina)).toMatchObject([{ memo: 'Short' }]));
    await seeNo(/could not be saved/);
  });

  test("a late retry keeps another device's tick, and puts its overwritten edit in the Inbox", async () => {
    const mina = await openAsMina();
    const answer = network.holdAnswer(SAVING);
    await add('Dentist');
    await app.kill();
    answer();
    network.goOffline();
    const [stored] = await schedulesOf(mina);
    await editSchedule(mina, stored!, { title: 'From the tablet' });
    await mina.call('PUT', `/schedules/${stored!.id}/done`, { done: true });
    await app.launch();
    await clock.advance(MINUTE_MS);
    await edit('Dentist');
    await fill('Title', 'From the phone');
    await tap('Save');
    await reconnect();
    expect(await schedulesOf(mina)).toMatchObject([{ title: 'From the phone', done: true }]);
    expect((await mina.call('GET', '/inbox')).items).toMatchObject([{ event: 'edit_lost', title: 'From the tablet' }]);
  });
});
