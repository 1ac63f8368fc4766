// Writing and reading schedules on Home and in the Calendar.
import {
  addSchedule,
  button,
  chip,
  dayCard,
  expect,
  field,
  fillSchedule,
  heading,
  openTab,
  row,
  save,
  seoul,
  sheet,
  startEditing,
  startSchedule,
  test,
  tickBox,
} from './harness';

test('check 1: a new account adds a personal schedule and finds it on Home and under Personal', async ({ world }) => {
  const mina = await world.account('Mina');
  const { page } = await world.open(mina);
  await expect(dayCard(page, 'Today')).toContainText('Nothing planned today');

  await addSchedule(page, { title: 'Dentist', starts: '15:00' });
  await expect(button(dayCard(page, 'Today'), 'Dentist, 15:00 – 16:00, Personal')).toBeVisible();
  await expect.poll(() => mina.schedules()).toMatchObject([{ title: 'Dentist', start: seoul('15:00'), spaceId: null }]);

  await openTab(page, 'Calendar');
  await chip(page, 'Personal').click();
  await expect(chip(page, 'Tuesday 2 March, Today, 1 schedule')).toBeChecked();
  await expect(row(dayCard(page, 'Tuesday 2'), 'Dentist')).toBeVisible();
});

test('the Calendar filters by space, steps through months and weeks, and adds where it stands', async ({ world }) => {
  const { mina, space } = await world.family();
  await mina.addSchedule({ title: 'Dentist' });
  await mina.addSchedule({ title: 'School run', spaceId: space.id });
  const { page } = await world.open(mina, { path: '/calendar' });
  await expect(row(page, 'Dentist')).toBeVisible();

  await chip(page, 'Our family').click();
  await expect(row(page, 'Dentist')).toHaveCount(0);
  await expect(row(page, 'School run')).toBeVisible();
  await addSchedule(page, { title: 'Piano' });
  await expect(button(page, 'Piano, 11:00 – 12:00, Our family')).toBeVisible();
  await chip(page, 'All').click();

  await button(page, 'Next month').click();
  await chip(page, 'Thursday 15 April, no schedules').click();
  await addSchedule(page, { title: 'Picnic' });
  await expect(row(dayCard(page, 'Thursday 15'), 'Picnic')).toBeVisible();

  await chip(page, 'Week').click();
  await expect(chip(page, 'Thursday 15 April, 1 schedule')).toBeVisible();
  await button(page, 'Next week').click();
  await expect(chip(page, 'Thursday 22 April, no schedules')).toBeChecked();
});

test('Home shortens a date that would take two lines', async ({ world }) => {
  await world.advanceTo(seoul('10:00', '2027-09-29'));
  const { page } = await world.open(await world.account('Mina'));
  await expect(heading(page, 'Wed 29 Sep')).toBeVisible();
});

test('a schedule is ticked, edited and, after a question, deleted', async ({ world }) => {
  const { mina, jun, space } = await world.family();
  await jun.addSchedule({ title: 'School run', spaceId: space.id });
  const { page } = await world.open(mina);

  await tickBox(page, 'School run').click();
  await expect.poll(() => jun.schedules()).toMatchObject([{ done: true, doneBy: mina.user.id }]);

  await startEditing(page, 'School run', { title: '  학교 🚌  ', memo: 'Gate B' });
  await save(page);
  await expect(heading(page, '학교 🚌')).toBeVisible();
  await expect(page.getByText('Jun', { exact: true })).toBeVisible();

  await button(page, 'Edit').click();
  await button(page, 'Delete schedule').click();
  await expect(page.getByRole('alertdialog')).toContainText('for everyone in Our family');
  expect(await jun.schedules()).toMatchObject([{ title: '학교 🚌', memo: 'Gate B', done: true }]);
  await button(page.getByRole('alertdialog'), 'Delete').click();
  await expect(dayCard(page, 'Today')).toContainText('Nothing planned today');
  expect(await jun.schedules()).toEqual([]);
});

test('a bad title is named beside its field, and typed text is not lost without a question', async ({ world }) => {
  const { page } = await world.open(await world.account('Mina'));
  await startSchedule(page, { title: '   ', memo: 'Keep me' });
  await button(page, 'Save').click();
  await expect(sheet(page).getByRole('alert')).toHaveText('This can’t be empty.');

  await fillSchedule(page, { title: '가'.repeat(101) });
  await expect(sheet(page).getByRole('alert')).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(sheet(page).getByRole('alert')).toHaveText('Use 100 characters or fewer.');

  await button(sheet(page), 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Memo')).toHaveValue('Keep me');

  await page.evaluate(() => history.back());
  await button(page, 'Discard').click();
  await expect(dayCard(page, 'Today')).toContainText('Nothing planned today');
});

test('markup in a title, a memo or a name stays text', async ({ world }) => {
  const markup = '<script>throw 1</script>';
  const [mina, jun] = [await world.account('Mina'), await world.account('<img src=x> {{name}}')];
  const space = await mina.createSpace('<b>$t(common.save)</b>', { editors: [jun] });
  await jun.addSchedule({ title: markup, memo: '<a href="/">link</a>', spaceId: space.id });
  const { page } = await world.open(mina);

  await expect(tickBox(page, markup)).toBeVisible();
  await row(page, markup).click();
  await expect(heading(page, markup)).toBeVisible();
  await expect(page.getByText('<a href="/">link</a>')).toBeVisible();
  await page.goto('/inbox');
  await expect(button(page, /added a schedule/)).toContainText(`${markup}<img src=x> {{name}} added a schedule`);
  await expect(button(page, /added a schedule/)).toContainText('<b>$t(common.save)</b>');
});

test('C3: an overnight schedule is on both days, and one that ends at midnight on one', async ({ world }) => {
  const { page } = await world.open(await world.account('Mina'));
  await addSchedule(page, { title: 'Night shift', starts: '22:00', ends: '02:00' });
  await addSchedule(page, { title: 'Late film', starts: '23:00', ends: '00:00' });

  await expect(dayCard(page, 'Today').getByRole('button')).toHaveText([/22:0002:00Night shift/, /23:0000:00Late film/]);
  await expect(dayCard(page, 'Tomorrow').getByRole('button')).toHaveText([/until 02:00Night shift/]);
});

test('C2: an all-day date holds through three edits in New York and when read in Seoul', async ({ world }) => {
  const mina = await world.account('Mina');
  const path = '/calendar?day=2027-10-07';
  const { page } = await world.open(mina, { zone: 'America/New_York', path });
  await addSchedule(page, { title: 'Anniversary', allDay: true });
  await row(page, 'Anniversary').click();
  for (const memo of ['one', 'two', 'three']) {
    await button(page, 'Edit').click();
    await fillSchedule(page, { memo });
    await save(page);
    await expect.poll(() => mina.schedules()).toMatchObject([{ memo, start: '2027-10-07', end: '2027-10-07' }]);
  }

  const inSeoul = await world.open(mina, { path });
  await expect(chip(inSeoul.page, /1 schedule$/)).toHaveAccessibleName('Thursday 7 October, 1 schedule');
});

test.describe('in Seoul before 09:00, when it is still yesterday in UTC', () => {
  test.use({ startsAt: seoul('07:30') });

  test('C1: today is the local day, and Home moves on at midnight', async ({ world }) => {
    const mina = await world.account('Mina');
    await mina.addSchedule({ title: 'Swimming', start: seoul('08:00', '2027-03-03') });
    const { page } = await world.open(mina);
    await expect(heading(page, 'Tuesday 2 March')).toBeVisible();
    await expect(row(dayCard(page, 'Tomorrow'), 'Swimming')).toBeVisible();

    await world.advanceTo(seoul('00:00', '2027-03-03'));
    await expect(heading(page, 'Wednesday 3 March')).toBeVisible();
    await expect(row(dayCard(page, 'Today'), 'Swimming')).toBeVisible();
  });
});
