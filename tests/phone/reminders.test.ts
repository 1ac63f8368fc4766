// Reminders and alerts, in the real app against the real server.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@core/days';
import {
  app,
  backgroundTasks,
  clock,
  editSchedule,
  eventually,
  hourFrom,
  language,
  linking,
  makeFamily,
  makePerson,
  makeSchedule,
  makeSpace,
  join,
  network,
  notifications,
  secureStore,
  see,
  seeNo,
  settle,
  sqlite,
  tap,
  type Person,
} from './harness';
import { IMPORTANCE } from './doubles/notifications';

const local = (moment: string) => new Date(moment).getTime();
const today = (time: string) => local(hourFrom(time).start);
const pendingTimes = () => reminders(notifications.pending).map(({ at }) => at);
const reminders = (notices: typeof notifications.tray) => notices.filter(({ id }) => id.startsWith('reminder'));
const alerts = () => notifications.shown.filter(({ id }) => id.startsWith('inbox'));
const inboxOf = async (person: Person) => (await person.call('GET', '/inbox')).items;
const rungIn = async (person: Person) => (await inboxOf(person)).filter((item: any) => item.kind === 'reminder');

/** Mina's app is open, and Jun has put "Swimming" at 15:00 in their space with a reminder 10 minutes before. */
async function withSwimming() {
  const family = await makeFamily();
  await app.launch({ as: family.mina });
  const swimming = await makeSchedule(family.jun, { spaceId: family.space.id, title: 'Swimming', reminderMin: 10 });
  await see('Swimming');
  return { ...family, swimming };
}

describe('pending reminders', () => {
  test('C5: they follow another member moving and then deleting the schedule', async () => {
    const { jun, swimming } = await withSwimming();
    expect(notifications.pending).toMatchObject([
      { at: today('14:50'), title: 'Swimming', body: 'Today, 15:00 · Our family' },
    ]);
    await editSchedule(jun, swimming, hourFrom('17:00'));
    await see('17:00');
    expect(pendingTimes()).toEqual([today('16:50')]);
    await jun.call('DELETE', `/schedules/${swimming.id}`);
    await seeNo('Swimming');
    expect(pendingTimes()).toEqual([]);
  });

  test('C4: a day before is 24 real hours, across the start of daylight saving', async () => {
    clock.setZone('America/New_York');
    const mina = await makePerson();
    await makeSchedule(mina, { ...hourFrom('2027-03-14T09:00'), reminderMin: 1440 });
    await app.launch({ as: mina });
    expect(notifications.pending).toMatchObject([{ at: local('2027-03-13T08:00-05:00'), body: 'Tomorrow, 09:00' }]);
  });

  test('C45: an all-day reminder rings at 09:00 in the device’s zone, and the words follow the language', async () => {
    const mina = await makePerson();
    await makeSchedule(mina, { allDay: true, start: '2027-03-04', end: '2027-03-04', reminderMin: 1440 });
    await app.launch({ as: mina });
    expect(pendingTimes()).toEqual([local('2027-03-03T09:00+09:00')]);
    clock.setZone('America/New_York');
    await clock.advance(MINUTE_MS);
    expect(pendingTimes()).toEqual([local('2027-03-03T09:00-05:00')]);
    await app.leave();
    language.tag = 'ko-KR';
    await app.return();
    expect(notifications.pending).toMatchObject([{ body: '내일 종일' }]);
    expect(notifications.channels.get('reminders')?.name).toBe(host.platform === 'android' ? '일정 알림' : undefined);
  });

  test('C7: of 600 the soonest 60 are pending, topped up as they ring, and left alone otherwise', async () => {
    const mina = await makePerson();
    const times = Array.from({ length: 600 }, (_, index) => today('10:00') + index * 6 * HOUR_MS);
    for (const start of times.toReversed()) await makeSchedule(mina, { ...hourFrom(start), reminderMin: 0 });
    await app.launch({ as: mina });
    expect(pendingTimes()).toEqual(times.slice(0, 60));

    notifications.writes = 0;
    await makeSchedule(mina, { title: 'No reminder' });
    await see('No reminder');
    await app.leave();
    await app.return();
    expect(notifications.writes).toBe(0);
    await app.launch();
    expect(notifications.writes).toBe(host.platform === 'android' ? 61 : 0);
    notifications.writes = 0;

    await clock.advanceTo(times[0]!);
    expect(pendingTimes()).toEqual(times.slice(1, 61));
    // The next reminder, and the request to open the app that follows the last.
    expect(notifications.writes).toBe(2);
  });

  test('finding them reads only an index', async () => {
    await withSwimming();
    const { sql, params } = sqlite.log.findLast((statement) => statement.sql.includes('ringMs >'))!;
    const plan = [...sqlite.files.values()][0]!.db.prepare(`EXPLAIN QUERY PLAN ${sql}`).all(...params);
    const steps = plan.map(({ detail }: any) => detail).filter((detail) => /schedules|B-TREE/.test(detail));
    expect(steps).toEqual(Array(3).fill(expect.stringMatching(/^SEARCH .*schedules_by_ring \(allDay=\? AND ringMs>/)));
  });

  test('one that is due but not yet delivered is not cancelled', async () => {
    await withSwimming();
    clock.shiftWall(today('14:50') - Date.now() + 500);
    await app.leave();
    await app.return();
    notifications.deliverDue();
    await settle();
    expect(reminders(notifications.shown)).toHaveLength(1);
  });

  test('one that is reworded while it is due rings once, in the new words', async () => {
    const { jun, swimming } = await withSwimming();
    clock.shiftWall(today('14:50') - Date.now() + 500);
    await editSchedule(jun, swimming, { title: 'Diving' });
    await see('Diving');
    await clock.advance(1000);
    expect(reminders(notifications.shown)).toMatchObject([{ title: 'Diving' }]);
  });

  test('one that the system delivers a moment early rings once, and reaches the Inbox', async () => {
    const { mina } = await withSwimming();
    notifications.pending[0]!.at -= 500;
    await clock.advanceTo(today('14:50') - 500);
    await clock.advance(1000);
    await app.launch();
    expect([reminders(notifications.shown).length, (await rungIn(mina)).length]).toEqual([1, 1]);
  });

  test('signing out leaves none', async () => {
    await withSwimming();
    await tap('Settings');
    await tap('Sign out');
    await tap('Sign out');
    expect([app.path, notifications.pending, notifications.tray]).toEqual(['/sign-in', [], []]);
  });

  test('after a force stop, opening the app is enough for the next one to ring', async () => {
    await withSwimming();
    await app.kill();
    notifications.dropAlarms();
    await app.launch();
    await app.kill();
    await clock.advanceTo(today('14:50'));
    expect(reminders(notifications.shown)).toMatchObject([{ title: 'Swimming' }]);
  });

  test('the Reminders toggle cancels and restores them', async () => {
    const { mina } = await withSwimming();
    await mina.call('PATCH', '/me', { prefs: { reminders: false } });
    await settle();
    expect(pendingTimes()).toEqual([]);
    await mina.call('PATCH', '/me', { prefs: { reminders: true } });
    await settle();
    expect(pendingTimes()).toEqual([today('14:50')]);
  });

  test('a keychain that cannot be read cancels nothing', async () => {
    await withSwimming();
    await app.kill();
    secureStore.failing.reads = true;
    await app.runBackgroundTask();
    expect(pendingTimes()).toEqual([today('14:50')]);
  });

  test('a lost session leaves no reminder, no notification and no background task', async () => {
    const { mina } = await withSwimming();
    expect([notifications.tray.length, backgroundTasks.registered.size]).toEqual([1, 1]);
    await mina.call('POST', '/auth/logout');
    await seeNo('Swimming');
    expect([notifications.pending, notifications.tray, [...backgroundTasks.registered]]).toEqual([[], [], []]);
  });

  test('Home warns of a reminder set by another member until notifications are allowed', async () => {
    notifications.permission = 'undetermined';
    const { mina, jun, space } = await makeFamily();
    await app.launch({ as: mina });
    await seeNo(/will not ring/);
    await makeSchedule(jun, { spaceId: space.id, reminderMin: 10 });
    await see('Reminders will not ring until you allow notifications.');
    expect(notifications.asked).toBe(0);
    await tap('Allow');
    await seeNo(/will not ring/);
    expect(pendingTimes()).toEqual([today('14:50')]);

    await app.leave();
    notifications.permission = 'denied';
    await app.return();
    await tap('Open Settings');
    expect(linking.settingsOpened).toBe(1);
  });
});

const DAILY = { rule: 'FREQ=DAILY', timeZone: 'Asia/Seoul' };

describe('what the system holds back', () => {
  test('a reminder rings through a Focus, and one that an earlier release set is taken over, not doubled', async () => {
    await withSwimming();
    await app.kill();
    const [earlier] = notifications.pending;
    delete earlier!.interruptionLevel;
    delete (earlier!.data.notice as any).timeSensitive;
    await app.launch();
    await app.kill();
    notifications.focus = true;
    await clock.advanceTo(today('14:50'));
    expect(reminders(notifications.shown)).toMatchObject([{ id: earlier!.id }]);
    expect(alerts()[0]!.interruptionLevel).not.toBe('timeSensitive');
  });

  if (host.platform === 'android') {
    test.each(['NONE', 'LOW'] as const)(
      'a channel turned down to %s is named wherever a ring is promised',
      async (level) => {
        const { swimming } = await withSwimming();
        notifications.channels.get('reminders')!.importance = IMPORTANCE[level];
        await app.launch();
        await see(/is silenced in this phone’s settings/);
        for (const path of ['/settings/notifications', `/schedule/${swimming.id}`, `/schedule/${swimming.id}/edit`]) {
          await app.open(path);
          await see(/is silenced in this phone’s settings/);
          await seeNo(/for everyone/);
        }
        await tap('Open Settings');
        await app.leave();
        notifications.channels.get('reminders')!.importance = IMPORTANCE.HIGH;
        await app.return();
        await see('Rings today at 14:50 for everyone');
        expect([linking.settingsOpened, pendingTimes()]).toEqual([1, [today('14:50')]]);
      },
    );
  }
});

describe('reminders of a series', () => {
  test('R9, R10: a ticked occurrence is silent, a moved one rings there, and a tap opens the one that rang', async () => {
    const mina = await makePerson();
    const series = await makeSchedule(mina, { reminderMin: 0, repeat: { ...DAILY, rule: 'FREQ=DAILY;COUNT=3' } });
    await app.launch({ as: mina });
    await tap('Done: Dentist');
    const moved = { ...series, ...hourFrom('2027-04-06T09:00'), updatedAt: new Date() };
    await mina.call('PUT', `/schedules/${series.id}/occurrences/2027-03-04`, moved);
    await eventually(() => expect(pendingTimes()).toEqual([today('15:00'), local('2027-04-06T09:00')]));

    await app.kill();
    await clock.sleep(2 * DAY_MS);
    notifications.tap(reminders(notifications.tray)[0]!);
    await app.launch();
    await see('Tue 2 Mar, 15:00 – 16:00');
    expect(await rungIn(mina)).toMatchObject([{ detail: { occurrence: '2027-03-02' } }]);
  });

  test('R16: with the app closed the soonest ring in order, and a last notification asks to open it', async () => {
    const mina = await makePerson();
    const titles = [...'0123456789'];
    for (const title of titles.toReversed())
      await makeSchedule(mina, { title, ...hourFrom(`1${title}:30`), reminderMin: 0, repeat: DAILY });
    await app.launch({ as: mina });
    await app.kill();
    await clock.sleep(local('2027-03-08T10:00') - Date.now());
    expect(notifications.shown.map(({ title }) => title)).toEqual([
      ...Array(6).fill(titles).flat(),
      'Open the app to keep your reminders',
    ]);
    await app.launch();
    expect([pendingTimes()[0], pendingTimes().length]).toEqual([today('10:30'), 60]);
    expect(notifications.tray).toEqual(reminders(notifications.tray));
  });
});

describe('whose phone rings', () => {
  test('R17, R18: those named, anyone at a time of their own, and everyone once nobody is named', async () => {
    const { mina, jun, space } = await makeFamily();
    const { id } = await makeSchedule(mina, {
      spaceId: space.id,
      ...hourFrom('2027-03-05T15:00'),
      reminderMin: 10,
      assigneeIds: [jun.user.id],
    });
    await app.launch({ as: mina });
    await app.open(`/schedule/${id}`);
    await see('Rings on Fri 5 Mar at 14:50 for Jun');
    expect(pendingTimes()).toEqual([]);
    await tap(/^My reminder/);
    await tap('1 day');
    expect(pendingTimes()).toEqual([local('2027-03-04T15:00')]);

    await app.launch({ as: jun });
    expect(pendingTimes()).toEqual([local('2027-03-05T14:50')]);
    await app.launch({ as: mina });
    await app.open(`/schedule/${id}`);
    await tap('My reminder, 1 day before');
    await tap('As the schedule says');
    expect(pendingTimes()).toEqual([]);
    await jun.call('DELETE', `/spaces/${space.id}/members/${jun.user.id}`);
    await eventually(() => expect(pendingTimes()).toEqual([local('2027-03-05T14:50')]));
  });

  test('a muted space is silent, apart from the person’s own reminders', async () => {
    const { swimming } = await withSwimming();
    await app.open('/settings/notifications');
    await tap('Mute Our family');
    expect(pendingTimes()).toEqual([]);
    await app.open(`/schedule/${swimming.id}`);
    await see(/You have muted this space/);
    await tap(/^My reminder/);
    await tap('1 hour');
    expect(pendingTimes()).toEqual([today('14:00')]);
  });
});

describe('a reminder that has rung', () => {
  test('a tap opens its schedule, also when that launches the app, and only once', async () => {
    const { swimming } = await withSwimming();
    await clock.advanceTo(today('14:50'));
    const [rung] = reminders(notifications.tray);
    expect(rung!.channelId).toBe('reminders');
    notifications.tap(rung!);
    await settle();
    expect(app.path).toBe(`/schedule/${swimming.id}`);

    await app.kill();
    notifications.tap(rung!);
    await app.launch();
    expect(app.path).toBe(`/schedule/${swimming.id}`);
    await app.back();
    expect(app.path).toBe('/');
  });

  test('C6: a sync clears it when its schedule is deleted, and an earlier tap says so', async () => {
    const { mina, jun, swimming } = await withSwimming();
    const dentist = await makeSchedule(mina, { reminderMin: 10 });
    await see('Dentist');
    await app.kill();
    await clock.sleep(6 * HOUR_MS);
    await jun.call('DELETE', `/schedules/${swimming.id}`);
    await mina.call('DELETE', `/schedules/${dentist.id}`);
    expect(reminders(notifications.tray)).toHaveLength(2);
    notifications.tap(reminders(notifications.tray)[0]!);
    await app.launch();
    await see(/was deleted/);
    expect(notifications.tray).toMatchObject([{ title: 'Swimming', body: expect.stringMatching(/Jun deleted/) }]);
  });

  test('it reaches the Inbox once, although the app was closed, then offline, and an answer was lost', async () => {
    const { mina } = await withSwimming();
    await app.kill();
    await clock.sleep(DAY_MS);
    network.goOffline();
    await app.launch();
    await app.kill();
    network.goOnline();
    network.loseAnswer(/POST \/inbox\/reminders/);
    await app.launch();
    await clock.advance(30_000);
    expect(await rungIn(mina)).toMatchObject([{ title: 'Swimming' }]);
    await app.launch();
    expect(network.count(/POST \/inbox\/reminders/)).toBe(2);
    expect(alerts()).toHaveLength(1);
  });

  test('C47: once ticked it reaches the Inbox only if the app saw it ring', async () => {
    const { mina, swimming } = await withSwimming();
    const dentist = await makeSchedule(mina, { reminderMin: 0 });
    await see('Dentist');
    await clock.advanceTo(today('14:49'));
    network.goOffline();
    await clock.advanceTo(today('14:50'));
    await app.kill();
    for (const { id } of [swimming, dentist]) await mina.call('PUT', `/schedules/${id}/done`, { done: true });
    await clock.sleep(HOUR_MS);
    network.goOnline();
    await app.launch();
    expect(await rungIn(mina)).toMatchObject([{ title: 'Swimming' }]);
  });

  test('one that the toggle silences is still kept', async () => {
    const { mina } = await withSwimming();
    await mina.call('PATCH', '/me', { prefs: { reminders: false } });
    await settle();
    await clock.advanceTo(today('15:00'));
    await app.launch();
    expect(reminders(notifications.shown)).toEqual([]);
    expect(await rungIn(mina)).toMatchObject([{ title: 'Swimming' }]);
  });

  test('one that was cancelled in time is not reported', async () => {
    const { mina, jun, swimming } = await withSwimming();
    await jun.call('PUT', `/schedules/${swimming.id}/done`, { done: true });
    await clock.advanceTo(today('15:00'));
    await app.launch();
    expect([reminders(notifications.shown), await rungIn(mina)]).toEqual([[], []]);
  });
});

describe('alerts', () => {
  test('a new item rings once and opens its target; the backlog at sign-in never rings', async () => {
    const { mina, swimming } = await withSwimming();
    expect((await inboxOf(mina)).map(({ event }: any) => event)).toEqual(['schedule_added', 'member_joined']);
    await app.launch();
    expect(alerts()).toMatchObject([{ title: 'Swimming', body: 'Jun added a schedule · Tue 2 Mar, 15:00 – 16:00' }]);
    notifications.tap(alerts()[0]!);
    await settle();
    expect(app.path).toBe(`/schedule/${swimming.id}`);
  });

  test('each toggle silences its own kind, and the Inbox keeps both', async () => {
    const mina = await makePerson();
    const space = await makeSpace(mina);
    await app.launch({ as: mina });
    for (const activity of [false, true]) {
      await mina.call('PATCH', '/me', { prefs: { activity, invites: !activity } });
      const guest = await makePerson(activity ? 'Sora' : 'Jun');
      await join(mina, space, guest);
      await makeSchedule(guest, { spaceId: space.id });
      await settle();
    }
    expect(alerts().map(({ title, body }) => `${title} ${body}`)).toEqual([
      expect.stringMatching(/Jun joined/),
      expect.stringMatching(/Sora added/),
    ]);
    expect(await inboxOf(mina)).toHaveLength(4);
  });
});

describe('the background task', () => {
  test('with no screen and the phone locked, it corrects reminders and announces the newest five items', async () => {
    const { jun, space, swimming } = await withSwimming();
    await app.kill();
    secureStore.screenLocked = true;
    await editSchedule(jun, swimming, hourFrom('17:00'));
    for (const body of 'ABCDEF') await jun.call('POST', '/posts', { spaceId: space.id, body });
    expect(await app.runBackgroundTask()).toEqual([1]);
    expect(pendingTimes()).toEqual([today('16:50')]);
    expect(alerts().map(({ body }) => body.split(' ')[0])).toEqual(['Jun', ...'BCDEF']);
    await app.launch();
    expect(alerts()).toHaveLength(6);
  });

  test('from its third addition a run is one notification, which each later addition replaces', async () => {
    const { jun, space } = await withSwimming();
    await app.kill();
    for (const title of ['Piano', 'Judo', 'Choir']) {
      await makeSchedule(jun, { spaceId: space.id, title });
      await app.runBackgroundTask();
    }
    expect(notifications.tray.map(({ title }) => title)).toEqual(['Swimming', 'Piano', 'Choir and 3 more']);
  });

  test('offline it reports failure and leaves the reminders as they are', async () => {
    await withSwimming();
    await app.kill();
    network.goOffline();
    expect(await app.runBackgroundTask()).toEqual([2]);
    expect(pendingTimes()).toEqual([today('14:50')]);
  });

  test('it finds a revoked session and clears the device', async () => {
    const { mina } = await withSwimming();
    await app.kill();
    await mina.call('POST', '/auth/logout');
    await app.runBackgroundTask();
    expect([notifications.pending, secureStore.values.has('session')]).toEqual([[], false]);
    expect(notifications.tray).toMatchObject([{ title: 'Reminders have stopped' }]);
  });
});
