// What follows the phone's language and region: how dates and times are written, and Korean days.
import { DAY_MS } from '@core/days';
import { deviceConventions } from '@/lib/device/language';
import { regional } from './doubles/localization';
import { app, clock, control, language, makePerson, makeSchedule, network, notifications, see, seeNo } from './harness';

test.each([
  ['en-GB', {}, { monthFirst: false, hour12: false, firstWeekday: 1 }],
  ['en-US', {}, { monthFirst: true, hour12: true, firstWeekday: 0 }],
  ['en-US', { uses24hourClock: true, firstWeekday: 7 }, { monthFirst: true, hour12: false, firstWeekday: 6 }],
  ['en-US', { regionCode: 'AU' }, { monthFirst: false }],
  ['en-US-u-fw-mon-mu-celsius', {}, { monthFirst: true, firstWeekday: 1 }],
])('%s with the choices %j gives %j', (tag, choices, wanted) => {
  language.tag = tag;
  Object.assign(regional, choices);
  expect(deviceConventions()).toMatchObject(wanted);
});

async function changeSettings(change: () => void) {
  await app.leave();
  change();
  await app.return();
}

test("the screens and a pending reminder follow a change in the system's settings", async () => {
  const mina = await makePerson();
  await makeSchedule(mina, { reminderMin: 10 });
  await app.launch({ as: mina });
  await see('Tuesday 2 March');
  await changeSettings(() => (language.tag = 'en-US'));
  await see('Tuesday, March 2');
  await see('3:00 PM');
  expect(notifications.pending).toMatchObject([{ body: 'Today, 3:00 PM' }]);

  await app.kill();
  language.tag = 'ko-KR';
  await app.runBackgroundTask();
  expect(notifications.pending).toMatchObject([{ body: '오늘 오후 3:00' }]);
  await app.launch();
  await see('오후 3:00');
  await changeSettings(() => (regional.uses24hourClock = true));
  await see('15:00');
  expect(notifications.pending).toMatchObject([{ body: '오늘 15:00' }]);
});

test('holidays are fetched only for someone who is shown them, once a day, and are there offline', async () => {
  const fetches = () => network.count(/^GET \/holidays/);
  await app.launch({ as: await makePerson() });
  expect(fetches()).toBe(0);
  regional.regionCode = 'KR';
  network.goOffline();
  await app.launch({ link: '/calendar' });
  await see('Korean holidays could not be loaded.');

  await app.kill();
  network.goOnline();
  network.requests = [];
  for (let launches = 0; launches < 2; launches++) await app.launch();
  expect(fetches()).toBe(1);
  await app.kill();
  await clock.advance(DAY_MS);
  network.goOffline();
  await app.launch({ link: '/calendar' });
  await control(/Independence Movement Day/);
  await seeNo(/^Korean holidays/);
  await app.kill();
  network.goOnline();
  network.requests = [];
  await app.launch();
  expect(fetches()).toBe(1);
});
