// The schedule form never changes what was chosen; and what the detail screen offers besides it.
import type { Page } from '@playwright/test';
import {
  button,
  checkbox,
  chip,
  expect,
  field,
  fillSchedule,
  heading,
  ringsAt,
  row,
  save,
  seoul,
  sheet,
  startEditing,
  startSchedule,
  test,
  tickBox,
} from './harness';
import { inSeoul } from './harness/series';

async function expectTimes(page: Page, ...values: string[]) {
  await field(page, 'Title').focus();
  const inputs = sheet(page).locator('input[type=date], input[type=time]');
  await expect
    .poll(() => inputs.evaluateAll((all: HTMLInputElement[]) => all.map(({ value }) => value)))
    .toEqual(values);
}

test('C40, C41, C42: an end stays where it was put', async ({ world }) => {
  const mina = await world.account('Mina');
  const { id } = await mina.addSchedule({
    title: 'Camp',
    start: seoul('18:00', '2027-03-05'),
    end: seoul('10:00', '2027-03-06'),
  });
  const { page } = await world.open(mina, { path: `/schedule/${id}/edit` });
  await fillSchedule(page, { ends: '19:00' });
  await save(page);

  await startSchedule(page, { title: 'Trip', allDay: true, endDay: '2028-01-22' });
  await fillSchedule(page, { day: '2028-01-20' });
  await save(page);

  await startSchedule(page, { title: 'Lunch', starts: '15:00', ends: '14:00' });
  await fillSchedule(page, { starts: '13:00' });
  await save(page);
  await expect
    .poll(() => mina.schedules())
    .toMatchObject([
      { start: seoul('18:00', '2027-03-05'), end: seoul('19:00', '2027-03-06') },
      { start: '2028-01-20', end: '2028-01-22' },
      { start: seoul('13:00'), end: seoul('14:00') },
    ]);
});

test('C43: a night on which the clocks change keeps its clock times, and a skipped time shows what it becomes', async ({
  world,
}) => {
  const mina = await world.account('Mina');
  const { page } = await world.open(mina, { zone: 'America/Los_Angeles' });
  await startSchedule(page, { title: 'Shift', starts: '22:00', ends: '06:00' });
  await fillSchedule(page, { day: '2027-03-13' });
  await expectTimes(page, '2027-03-13', '22:00', '2027-03-14', '06:00');
  await fillSchedule(page, { day: '2027-03-14', starts: '02:30' });
  await expect(sheet(page)).toContainText('02:30 becomes 03:30');
  await expectTimes(page, '2027-03-14', '03:30', '2027-03-14', '06:00');
  await save(page);
  await expect.poll(() => mina.schedules()).toMatchObject([{ start: '2027-03-14T10:30:00.000Z' }]);
});

test('C44: + late at night, or on a Calendar left open overnight, suggests no time that has passed', async ({
  world,
}) => {
  await world.advanceTo(seoul('23:40'));
  const { page } = await world.open(await world.account('Mina'), { path: '/calendar' });
  await startSchedule(page, {});
  await expectTimes(page, '2027-03-03', '00:00', '2027-03-03', '01:00');
  await button(page, 'Close').click();
  await expect(sheet(page)).toHaveCount(0);
  await world.advanceTo(seoul('07:10', '2027-03-03'));
  await startSchedule(page, {});
  await expectTimes(page, '2027-03-03', '08:00', '2027-03-03', '09:00');
});

test('C45: an all-day reminder rings at 09:00, and a new schedule starts with the reminder last chosen', async ({
  world,
}) => {
  const { mina } = await world.family();
  const profile = await world.open(mina);
  const { page } = profile;
  await startSchedule(page, { title: 'Fair', day: '2027-03-04', reminder: '30 min' });
  await fillSchedule(page, { allDay: true });
  await expect(chip(page, 'That day')).toBeChecked();
  await expect(sheet(page)).toContainText('Rings on Thu 4 Mar at 09:00');
  await save(page);

  await profile.settled();
  await page.reload();
  await startSchedule(page, { title: 'Picnic', whose: 'Our family' });
  await expect(chip(page, '30 min')).toBeChecked();
  await fillSchedule(page, { allDay: true, day: '2027-03-04', reminder: 'The day before' });
  await expect(sheet(page)).toContainText('Rings tomorrow at 09:00 for everyone');
  await save(page);
  await startSchedule(page, {});
  for (const name of ['Personal', '1 day']) await expect(chip(page, name)).toBeChecked();
  await ringsAt(world, profile, 'Picnic', seoul('09:00', '2027-03-03'));
  await ringsAt(world, profile, 'Fair', seoul('09:00', '2027-03-04'));
});

test('C46: a ticked schedule that is moved later promises no ring until it is reopened', async ({ world }) => {
  const mina = await world.account('Mina');
  await mina.addSchedule({ title: 'Bank', reminderMin: 10 });
  const profile = await world.open(mina);
  const { page } = profile;
  await tickBox(page, 'Bank').click();
  await startEditing(page, 'Bank', { starts: '16:00' });
  await expect(sheet(page)).toContainText('no reminder will ring');
  await expect(sheet(page)).not.toContainText('Rings');
  await button(page, 'Reopen').click();
  await expect(sheet(page)).toContainText('Rings today at 15:50');
  await save(page);
  await expect(page.getByRole('switch', { name: 'Done' })).not.toBeChecked();
  await ringsAt(world, profile, 'Bank', seoul('15:50'));
});

test('C48: a viewer who adds from that space’s filter is told that it is personal, and still sees it', async ({
  world,
}) => {
  const { mina, space } = await world.family();
  const sora = await world.account('Sora');
  await sora.join(await mina.invite(space, 'viewer'));
  const { page } = await world.open(sora, { path: '/calendar' });
  await chip(page, 'Our family').click();
  await startSchedule(page, { title: 'Haircut' });
  await expect(sheet(page)).toContainText('You can only read Our family, so this schedule is personal.');
  await save(page);
  await expect(row(page, 'Haircut')).toContainText('Personal');
});

test('Duplicate opens a copy to change, and a memo’s addresses and numbers are links', async ({ world }) => {
  const { mina, jun, space } = await world.family();
  const memo = 'Call 010-1234-5678, see https://school.example/a. javascript:alert(1)';
  const shared = { spaceId: space.id, memo, reminderMin: 30 as const, assigneeIds: [jun.user.id] };
  await mina.addSchedule({ ...shared, title: 'Piano', repeat: inSeoul('FREQ=WEEKLY;BYDAY=TU') });
  const { page } = await world.open(mina);
  await tickBox(page, 'Piano').click();
  await row(page, 'Piano').click();
  await expect(page.getByRole('link')).toHaveText(['010-1234-5678', 'https://school.example/a']);
  await expect(page.getByRole('link').first()).toHaveAttribute('href', 'tel:01012345678');

  await button(page, 'Duplicate').click();
  await expect(checkbox(page, 'Jun')).toBeChecked();
  await fillSchedule(page, { title: 'Violin', day: '2027-03-04' });
  await save(page);
  await expect(heading(page, 'Violin')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Done' })).not.toBeChecked();
  expect(await mina.schedules()).toMatchObject([
    { title: 'Piano', repeat: inSeoul('FREQ=WEEKLY;BYDAY=TU') },
    { ...shared, title: 'Violin', repeat: inSeoul('FREQ=WEEKLY;BYDAY=TH') },
  ]);
});
