// Reminders, as the browser's own notifications.
import { MINUTE_MS } from '@core/days';
import {
  addSchedule,
  banner,
  button,
  expect,
  fillSchedule,
  heading,
  reminders,
  ringsAt,
  row,
  save,
  seoul,
  sheet,
  startSchedule,
  test,
  tickBox,
} from './harness';

test.use({ startsAt: seoul('14:50') });

test('check 3, C8: a reminder rings at the start and no sooner, and a done schedule stays silent', async ({
  world,
}) => {
  const profile = await world.open(await world.account('Mina'));
  const { page } = profile;
  await addSchedule(page, { title: 'Post office', starts: '15:02', reminder: 'At start' });
  await addSchedule(page, { title: 'Bakery', starts: '15:04', reminder: 'At start' });

  await world.advanceTo(seoul('14:58'));
  await startSchedule(page, { title: 'Dentist', starts: '15:00', reminder: '10 min' });
  await expect(sheet(page)).toContainText('That time has passed');
  await fillSchedule(page, { reminder: 'At start' });
  await expect(sheet(page)).toContainText('Rings today at 15:00');
  await save(page);
  await ringsAt(world, profile, 'Dentist', seoul('15:00'));

  await tickBox(page, 'Post office').click();
  await expect(tickBox(page, 'Post office')).toBeChecked();
  await ringsAt(world, profile, 'Bakery', seoul('15:04'));
  expect(await reminders(profile)).toEqual(['Dentist', 'Bakery']);

  await profile.tapNotification('Dentist');
  await expect(heading(page, 'Dentist')).toBeVisible();
  await expect(page.getByText(/will not ring/)).toHaveCount(0);
});

test('C5: a reminder follows another member’s move, and goes with their deletion', async ({ world }) => {
  const { mina, jun, space } = await world.family();
  const shared = { spaceId: space.id, reminderMin: 10, start: seoul('15:30') } as const;
  const moved = await jun.addSchedule({ ...shared, title: 'Piano' });
  const deleted = await jun.addSchedule({ ...shared, title: 'Swimming' });
  const profile = await world.open(mina);
  await expect(row(profile.page, 'Swimming')).toBeVisible();
  await profile.settled();

  await jun.editSchedule(moved, { start: seoul('17:00'), end: seoul('18:00') });
  await jun.call('DELETE', `/schedules/${deleted.id}`);
  await expect(row(profile.page, 'Swimming')).toHaveCount(0);
  await ringsAt(world, profile, 'Piano', seoul('16:50'));
  expect(await reminders(profile)).toEqual(['Piano']);
});

test('C6: a shown reminder is cleared when its schedule is deleted, and an open one says so', async ({ world }) => {
  const { mina, jun, space } = await world.family();
  const shared = { spaceId: space.id, reminderMin: 0 } as const;
  const tapped = await jun.addSchedule({ ...shared, title: 'Piano', start: seoul('15:00') });
  const left = await jun.addSchedule({ ...shared, title: 'Swimming', start: seoul('15:05') });
  const profile = await world.open(mina);
  await expect(row(profile.page, 'Swimming')).toBeVisible();
  await ringsAt(world, profile, 'Piano', tapped.start);
  await ringsAt(world, profile, 'Swimming', left.start);
  await profile.tapNotification('Piano');
  expect(await profile.notifications()).toContainEqual(expect.objectContaining({ title: 'Swimming', closed: false }));

  for (const { id } of [tapped, left]) await jun.call('DELETE', `/schedules/${id}`);
  await expect(profile.page.getByText('This schedule was deleted')).toBeVisible();
  await expect
    .poll(() => profile.notifications())
    .toContainEqual(expect.objectContaining({ title: 'Swimming', closed: true }));
});

test('C7: reminders beyond the soonest 60 are topped up as those ring', async ({ world }) => {
  const mina = await world.account('Mina');
  const startOf = (index: number) => new Date(Date.parse(seoul('15:00')) + index * MINUTE_MS).toISOString();
  for (let index = 0; index < 70; index++) {
    await mina.addSchedule({ title: `Step ${index}`, start: startOf(index), reminderMin: 0 });
  }
  const profile = await world.open(mina);
  await expect(row(profile.page, 'Step 69')).toBeVisible();

  await ringsAt(world, profile, 'Step 20', startOf(20));
  await ringsAt(world, profile, 'Step 69', startOf(69));
  expect(await reminders(profile)).toHaveLength(70);
});

test('C4: a day’s notice across the change to summer time is 24 real hours', async ({ world }) => {
  const profile = await world.open(await world.account('Mina'), { zone: 'America/New_York' });
  await startSchedule(profile.page, { title: 'Flight', day: '2027-03-14', starts: '09:00', reminder: '1 day' });
  await expect(sheet(profile.page)).toContainText('Rings on Sat 13 Mar at 08:00');
  await save(profile.page);
  await ringsAt(world, profile, 'Flight', '2027-03-13T08:00:00-05:00');
});

test('C9: with notifications blocked the schedule saves, and the app says that it will not ring', async ({ world }) => {
  const mina = await world.account('Mina');
  const { page } = await world.open(mina, { notifications: 'denied' });
  await startSchedule(page, { title: 'Dentist', starts: '16:00', reminder: '10 min' });
  await expect(sheet(page)).toContainText('reminders will not ring. Allow them in its site settings.');
  await save(page);

  await expect(button(page, /^Dentist, 16:00/)).toBeVisible();
  await expect(banner(page, 'reminders will not ring')).toBeVisible();
  await expect.poll(() => mina.schedules()).toMatchObject([{ reminderMin: 10 }]);
});
