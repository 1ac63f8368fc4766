// Reminders, as the browser's own notifications.
import { MINUTE_MS } from '@core/days';
import {
  addSchedule,
  banner,
  button,
  chip,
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
import { inSeoul } from './harness/series';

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
  await expect(row(profile.page, 'Step 0')).toBeVisible();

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

test('C47: what was ticked or moved while the page was closed leaves no reminder in the Inbox', async ({ world }) => {
  const mina = await world.account('Mina');
  const add = (title: string) => mina.addSchedule({ title, start: seoul('15:30'), reminderMin: 0 });
  const [ticked, moved] = [await add('Bank'), await add('Piano'), await add('Dentist')];
  const profile = await world.open(mina);
  const { page } = profile;
  await expect(row(page, 'Dentist')).toBeVisible();
  await profile.settled();
  await page.goto('about:blank');
  await mina.call('PUT', `/schedules/${ticked.id}/done`, { done: true });
  await mina.editSchedule(moved, { start: seoul('19:00'), end: seoul('20:00') });
  await world.advanceTo(seoul('16:00'));
  await page.goto('/inbox');
  await expect(button(page, /Reminder/)).toHaveText([/Dentist/]);
});

test('R16: of ten daily reminders the soonest ring in order, and an open page never runs out', async ({ world }) => {
  const mina = await world.account('Mina');
  const titles = Array.from({ length: 10 }, (_, index) => `Dose ${index}`);
  for (const [index, title] of titles.entries()) {
    await mina.addSchedule({ title, start: seoul(`15:0${index}`), reminderMin: 0, repeat: inSeoul('FREQ=DAILY') });
  }
  const profile = await world.open(mina, { path: '/settings' });
  await expect(heading(profile.page, 'Settings')).toBeVisible();
  await ringsAt(world, profile, 'Dose 0', seoul('15:00'));
  await ringsAt(world, profile, 'Dose 1', seoul('15:01'));
  for (let days = 1; days <= 7; days++) {
    await world.advanceTo(Date.parse(seoul('15:09', `2027-03-0${days + 1}`)) + 1000);
    await expect.poll(() => reminders(profile)).toHaveLength(days * 10);
  }
  expect(await profile.notifications()).toHaveLength(70);
});

test('R17: it rings for who is named, and for a viewer at the time that they chose for themselves', async ({
  world,
}) => {
  const { mina, space } = await world.family();
  const sora = await world.account('Sora');
  await sora.join(await mina.invite(space, 'viewer'));
  const [named, viewer] = [await world.open(mina), await world.open(sora)];
  await startSchedule(named.page, {
    title: 'Pick-up',
    whose: 'Our family',
    who: ['Mina', 'Jun'],
    starts: '16:00',
    repeat: 'Every week',
    reminder: '10 min',
  });
  await expect(sheet(named.page)).toContainText('Rings today at 15:50 for Mina and Jun');
  await save(named.page);
  await row(viewer.page, 'Pick-up').click();
  await viewer.settled();
  await ringsAt(world, named, 'Pick-up', seoul('15:50'));

  await button(viewer.page, /^My reminder/).click();
  await chip(viewer.page, '1 day').click();
  await expect(button(viewer.page, 'My reminder, 1 day before')).toBeVisible();
  expect(await reminders(viewer)).toEqual([]);
  await ringsAt(world, viewer, 'Pick-up', seoul('16:00', '2027-03-08'));
  await ringsAt(world, named, 'Pick-up', seoul('15:50', '2027-03-09'));
  expect([(await reminders(named)).length, (await reminders(viewer)).length]).toEqual([2, 1]);
  await row(named.page, 'Pick-up').click();
  await expect(button(named.page, 'My reminder, As the schedule says')).toBeVisible();
});

test('R18: once the only one named has left it rings for everyone, unless they mute the space', async ({ world }) => {
  const { mina, jun, space } = await world.family();
  await mina.addSchedule({
    title: 'Bins',
    spaceId: space.id,
    start: seoul('16:00'),
    reminderMin: 0,
    assigneeIds: [jun.user.id],
    repeat: inSeoul('FREQ=DAILY'),
  });
  await mina.addSchedule({ title: 'Walk', start: seoul('16:05', '2027-03-03'), reminderMin: 0 });
  const profile = await world.open(mina);
  const { page } = profile;
  await expect(row(page, 'Bins').first()).toContainText('Jun');
  await jun.call('DELETE', `/spaces/${space.id}/members/${jun.user.id}`);
  await expect(row(page, 'Bins').first()).not.toContainText('Jun');
  await ringsAt(world, profile, 'Bins', seoul('16:00'));

  await page.goto('/settings/notifications');
  const mute = page.getByRole('switch', { name: 'Mute Our family' });
  await mute.click();
  await expect(mute).toBeChecked();
  await ringsAt(world, profile, 'Walk', seoul('16:05', '2027-03-03'));
  expect(await reminders(profile)).toEqual(['Walk']);
  await button(page, 'Back').click();
  await row(page, 'Bins').last().click();
  await expect(page.getByText('You have muted this space')).toBeVisible();
});
