// Repeating schedules: entering a rule, and changing one occurrence, the following ones or all.
import type { Page } from '@playwright/test';
import {
  addSchedule,
  answerScope,
  banner,
  button,
  checkbox,
  chip,
  dayCard,
  expect,
  field,
  fillSchedule,
  heading,
  reminders,
  ringsAt,
  row,
  save,
  saveSeries,
  seoul,
  sheet,
  startSchedule,
  test,
  tickBox,
  type ScheduleForm,
} from './harness';
import { loseAnswer } from './harness/network';
import { expectDays, inSeoul, rowOn } from './harness/series';
import { agree } from './harness/steps';

async function edit(page: Page, day: string, title: string, values: ScheduleForm = {}) {
  await (await rowOn(page, day, title)).click();
  await button(page, 'Edit').click();
  await fillSchedule(page, values);
}

async function change(page: Page, day: string, title: string, values: ScheduleForm, scope?: string) {
  await edit(page, day, title, values);
  await saveSeries(page, scope);
  await expect(heading(page, values.title ?? title)).toBeVisible();
  await button(page, 'Back').click();
}

async function remove(page: Page, day: string, title: string, scope?: string) {
  await edit(page, day, title);
  await button(page, 'Delete schedule').click();
  await answerScope(page, 'Delete', scope);
}

test.describe('entering a rule', () => {
  test.use({ startsAt: seoul('10:00', '2027-01-20') });

  test('R1, R2: chosen weekdays, one Inbox item, and a start that moves to the first of them', async ({ world }) => {
    const { mina, jun } = await world.family();
    const { page } = await world.open(mina);
    await startSchedule(page, {
      title: 'English',
      whose: 'Our family',
      day: '2027-02-22',
      starts: '16:30',
      repeat: 'Every week',
      weekdays: ['Wednesday', 'Friday'],
    });
    await expect(sheet(page)).toContainText('Every Mon, Wed and Fri. Next: 22 Feb, 24 Feb and 26 Feb.');
    await save(page);
    await expectDays(page, 'February', [22, 24, 26]);
    await expect(await rowOn(page, '1 March', 'English')).toContainText('16:30');
    const { items } = await jun.call('GET', '/inbox');
    expect(items.filter(({ title }: any) => title === 'English')).toHaveLength(1);
    await remove(page, '1 March', 'English', 'All');

    await startSchedule(page, {
      title: 'Piano',
      day: '2027-02-23',
      repeat: 'Every week',
      weekdays: ['Tuesday', 'Monday', 'Wednesday'],
      until: '2027-03-03',
    });
    await expect(page.getByLabel('Starts date')).toHaveValue('2027-02-24');
    await expect(sheet(page)).toContainText('It starts on Wed 24 Feb');
    await save(page);
    await expectDays(page, 'February', [24]);
    await expectDays(page, 'March', [1, 3]);
  });

  test('R3, R4: the end of a month, its last Friday, and 29 February', async ({ world }) => {
    const mina = await world.account('Mina');
    const { page } = await world.open(mina);
    await addSchedule(page, { title: 'Rent', day: '2027-01-31', repeat: 'Every month' });
    await startSchedule(page, { title: 'Club', day: '2027-01-08', repeat: 'Every month' });
    await chip(page, 'On the second Friday').click();
    await expect(sheet(page)).toContainText('Next: 12 Feb, 12 Mar and 9 Apr.');
    await fillSchedule(page, { day: '2027-01-29' });
    await expect(chip(page, 'On the last Friday')).toBeChecked();
    await save(page);
    await expectDays(page, 'February', [26, 28]);
    await expectDays(page, 'March', [26, 31]);
    for (const title of ['Rent', 'Club']) await expect(await rowOn(page, '30 April', title)).toBeVisible();

    await startSchedule(page, { title: 'Birthday', allDay: true, day: '2028-02-29', repeat: 'Every year' });
    await expect(sheet(page)).toContainText('Every year on 29 Feb. Next: 29 Feb 2028, 28 Feb 2029 and 28 Feb 2030.');
    await save(page);
    await expect.poll(() => mina.schedules()).toHaveLength(3);
    const { id } = (await mina.schedules()).find(({ allDay }) => allDay)!;
    await page.goto(`/schedule/${id}?date=2032-02-29`);
    await expect(page.getByText('Sun 29 Feb 2032, All day')).toBeVisible();
  });

  test('R5, R6: a lunar date, in a short month and after a leap month', async ({ world }) => {
    const { page } = await world.open(await world.account('Mina'));
    await startSchedule(page, { title: 'Grandma', allDay: true, day: '2026-05-16', repeat: 'Every lunar year' });
    const short = 'Every lunar year on 3/30. Next: 5 May, 24 Apr 2028 and';
    await expect(sheet(page)).toContainText(short);
    await fillSchedule(page, { day: '2028-07-02' });
    await expect(sheet(page)).toContainText('Every lunar year on 5/10. Next: 2 Jul 2028, 21 Jun 2029 and');
    await field(page, 'Lunar month').fill('3');
    await field(page, 'Lunar day').fill('30');
    await expect(sheet(page)).toContainText(short);
    await fillSchedule(page, { day: '2060-01-01' });
    await expect(sheet(page)).toContainText('only up to 2050');
    await fillSchedule(page, { day: '2027-01-20' });
    await field(page, 'Lunar month').fill('1');
    await field(page, 'Lunar day').fill(' １５');
    await expect(sheet(page)).toContainText('Next: 21 Feb, 10 Feb 2028 and 27 Feb 2029.');
    await save(page);
    await expect(await rowOn(page, '21 February', 'Grandma')).toBeVisible();
  });

  test('R7, R8: a series keeps the clock time of its own zone', async ({ world }) => {
    const { mina, jun } = await world.family();
    const [{ page: there }, { page: here }] = [
      await world.open(mina, { zone: 'America/Los_Angeles' }),
      await world.open(jun),
    ];
    await addSchedule(there, {
      title: 'Call',
      whose: 'Our family',
      day: '2027-03-06',
      starts: '17:00',
      repeat: 'Every week',
    });
    await addSchedule(there, { title: 'Feed', day: '2027-03-12', starts: '02:30', repeat: 'Every day' });
    await change(here, '14 March', 'Call', { title: 'Video call' }, 'All');
    for (const day of ['13 March', '20 March'])
      await expect(await rowOn(there, day, 'Video call')).toHaveAccessibleName(/, 17:00/);
    await expect(await rowOn(there, '14 March', 'Feed')).toHaveAccessibleName(/, 03:30/);
    await expect(await rowOn(there, '15 March', 'Feed')).toHaveAccessibleName(/, 02:30/);
    await expect(await rowOn(here, '14 March', 'Video call')).toHaveAccessibleName(/, 10:00/);
    await (await rowOn(here, '21 March', 'Video call')).click();
    await expect(here.getByText('Sun 21 Mar, 09:00 – 10:00')).toBeVisible();
    await expect(here.getByText('Every Saturday (Los Angeles time)')).toBeVisible();
  });

  test('a rule past a limit, or with no dates, is refused beside its field', async ({ world }) => {
    const { page } = await world.open(await world.account('Mina'));
    async function expectRefusal(reason: RegExp) {
      await button(page, 'Save').click();
      await expect(sheet(page).getByRole('alert')).toHaveText(reason);
    }
    await startSchedule(page, { title: 'Rota', repeat: 'Every day', times: '1001' });
    await expectRefusal(/1,000/);
    await fillSchedule(page, { until: '2027-01-19' });
    await expectRefusal(/has no dates/);
    await fillSchedule(page, { times: '3' });
    await field(page, 'Days apart').fill('100');
    await expectRefusal(/99/);
    await field(page, 'Days apart').fill('4');
    await save(page);
    await expectDays(page, 'January', [20, 24, 28]);
  });
});

const MON_WED_FRI = {
  title: 'Swim',
  start: seoul('12:00', '2027-03-01'),
  repeat: inSeoul('FREQ=WEEKLY;BYDAY=MO,WE,FR;COUNT=6'),
};

test('R9, R10: a tick is for one occurrence, and a moved one shows and rings once, at its new time', async ({
  world,
}) => {
  const mina = await world.account('Mina');
  await mina.addSchedule({ ...MON_WED_FRI, repeat: inSeoul('FREQ=WEEKLY;BYDAY=MO,WE,FR;COUNT=4'), reminderMin: 10 });
  const profile = await world.open(mina);
  const { page } = profile;
  await tickBox(page, 'Swim').click();
  await expect(tickBox(page, 'Swim')).toBeChecked();
  await rowOn(page, '5 March', 'Swim');
  await expect(tickBox(page, 'Swim')).not.toBeChecked();
  await change(page, '8 March', 'Swim', { day: '2027-04-06' });
  await expectDays(page, 'March', [1, 3, 5]);
  await expectDays(page, 'April', [6]);

  await ringsAt(world, profile, 'Swim', seoul('11:50', '2027-03-05'));
  await ringsAt(world, profile, 'Swim', seoul('11:50', '2027-04-06'));
  expect(await reminders(profile)).toHaveLength(2);
  await profile.tapNotification('Swim');
  await expect(page.getByText('Tue 6 Apr, 12:00 – 13:00')).toBeVisible();
});

test('R11, R13, R15: exceptions outlive a new time for all, and the form names those that a new rule drops', async ({
  world,
}) => {
  const { mina, space } = await world.family();
  await mina.addSchedule({ ...MON_WED_FRI, spaceId: space.id });
  const { page } = await world.open(mina);
  await remove(page, '3 March', 'Swim');
  await expectDays(page, 'March', [1, 5, 8, 10, 12]);
  await change(page, '5 March', 'Swim', { day: '2027-03-06', starts: '09:00' });
  await rowOn(page, '8 March', 'Swim');
  await tickBox(page, 'Swim').click();

  await change(page, '10 March', 'Swim', { starts: '13:00' }, 'All');
  await expectDays(page, 'March', [1, 6, 8, 10, 12]);
  await expect(await rowOn(page, '6 March', 'Swim')).toHaveAccessibleName(/, 09:00/);
  await expect(await rowOn(page, '8 March', 'Swim')).toHaveAccessibleName(/, 13:00/);
  await expect(tickBox(page, 'Swim')).toBeChecked();

  await edit(page, '10 March', 'Swim', { weekdays: ['Friday'] });
  await button(page, 'Save').click();
  await chip(page, 'All').click();
  await expect(chip(page, 'Only this')).toHaveCount(0);
  await expect(page.getByRole('alertdialog')).toContainText('no longer fit, and will go: Sat 6 Mar.');
  await answerScope(page, 'Save');
  await button(page, 'Back').click();
  await expectDays(page, 'March', [1, 8, 10, 15, 17]);
});

test('R12: this and following, sent again after a lost answer, leaves three old and three new', async ({ world }) => {
  const { mina, space } = await world.family();
  await mina.addSchedule({ ...MON_WED_FRI, spaceId: space.id });
  const profile = await world.open(mina);
  const { page } = profile;
  await edit(page, '8 March', 'Swim', { title: 'Dive' });
  await loseAnswer(page, /POST .*split/);
  await button(page, 'Save').click();
  await answerScope(page, 'Save', 'This and following');
  await expect(page.getByRole('alert')).toBeVisible();
  await profile.settled();
  await button(page.getByRole('alert'), 'Retry').click();
  await expect(heading(page, 'Dive')).toBeVisible();
  await expect(page.getByText('Every Mon, Wed and Fri, 3 times')).toBeVisible();
  await button(page, 'Back').click();
  await expectDays(page, 'March', [1, 3, 5, 8, 10, 12]);
  await expect(await rowOn(page, '5 March', 'Swim')).toBeVisible();
  expect(await mina.schedules()).toHaveLength(2);
});

test('R14: a move for all changes the weekday, and deleting the following takes a moved one too', async ({ world }) => {
  const mina = await world.account('Mina');
  await mina.addSchedule(MON_WED_FRI);
  const { page } = await world.open(mina);
  await edit(page, '10 March', 'Swim', { day: '2027-03-11' });
  await button(page, 'Save').click();
  await expect(chip(page, 'Only this')).toBeChecked();
  await chip(page, 'All').click();
  await expect(page.getByRole('alertdialog')).toContainText('The new rule: Every Mon, Thu and Fri.');
  await answerScope(page, 'Save');
  await expect(page.getByText('Thu 11 Mar, 12:00 – 13:00')).toBeVisible();
  await button(page, 'Back').click();
  await expectDays(page, 'March', [1, 4, 5, 8, 11, 12]);

  await change(page, '12 March', 'Swim', { day: '2027-03-06' });
  await remove(page, '8 March', 'Swim', 'This and following');
  await expectDays(page, 'March', [1, 4, 5]);
});

test('C35, R19: an occurrence’s form follows a partner’s changes, and asks before undoing their deletion', async ({
  world,
}) => {
  const { mina, jun, space } = await world.family();
  const series = await jun.addSchedule({ ...MON_WED_FRI, spaceId: space.id, assigneeIds: [jun.user.id] });
  const { repeat, assigneeIds, bounds, ...older } = series;
  const path = `/schedules/${series.id}`;
  const put = (to: string, body: object) =>
    jun.call('PUT', to, { ...older, ...body, updatedAt: new Date(world.now()) });
  const { page } = await world.open(mina, { path: `/schedule/${series.id}?date=2027-03-03` });
  await button(page, 'Edit').click();
  await fillSchedule(page, { memo: 'Towels' });
  await put(`${path}/occurrences/2027-03-03`, {
    start: seoul('14:00', '2027-03-03'),
    end: seoul('15:00', '2027-03-03'),
  });
  await put(path, { title: 'Dive' });
  await expect(field(page, 'Title')).toHaveValue('Dive');
  await expect(checkbox(page, 'Jun')).toBeChecked();
  await saveSeries(page);
  for (const text of ['Wed 3 Mar, 14:00 – 15:00', 'Towels', 'Every Mon, Wed and Fri, 6 times'])
    await expect(page.getByText(text)).toBeVisible();

  await button(page, 'Edit').click();
  await fillSchedule(page, { memo: 'Goggles' });
  await jun.call('DELETE', `${path}/occurrences/2027-03-03`);
  await expect(sheet(page)).toContainText('Next: 5 Mar');
  await button(page, 'Save').click();
  await answerScope(page, 'Save');
  await agree(page, 'Bring it back');
  await expect(sheet(page)).toHaveCount(0);
  await expect(page.getByText('Goggles')).toBeVisible();
  await expect(page.getByText('Wed 3 Mar, 14:00 – 15:00')).toBeVisible();
});

test('R20: a series made offline, and a tick on it, outlive a restart and arrive once', async ({ world }) => {
  const mina = await world.account('Mina');
  const profile = await world.open(mina);
  const { page } = profile;
  await expect(page.getByText(/Nothing planned today/)).toBeVisible();
  await page.route(/\/schedules/, (route) => route.abort());
  await addSchedule(page, { title: 'Vitamins', repeat: 'Every day', times: '3' });
  await tickBox(dayCard(page, 'Today'), 'Vitamins').click();
  await profile.settled();
  await page.reload();
  await expect(tickBox(dayCard(page, 'Today'), 'Vitamins')).toBeChecked();
  await expect(row(page, 'Vitamins').first()).toContainText('Not sent yet');
  await page.unrouteAll();
  await page.reload();
  await expect(row(page, 'Vitamins').first()).not.toContainText('Not sent yet');
  await expect(banner(page, 'Offline')).toHaveCount(0);
  const [series, ...others] = await mina.schedules();
  const { items } = await mina.call('GET', `/schedules/${series!.id}/occurrences?from=2027-03-01&to=2027-03-31`);
  expect([others, items.map(({ done }: any) => done)]).toEqual([[], [true, false, false]]);
});
