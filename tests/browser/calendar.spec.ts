// Reading a busy family's month, week and day, and getting about in them.
import type { Locator, Page } from '@playwright/test';
import { busyFamily } from './busy-family';
import {
  addSchedule,
  button,
  chip,
  dayCard,
  expect,
  expectAccessible,
  expectToFit,
  openTab,
  row,
  save,
  seoul,
  sheet,
  startSchedule,
  test,
  tickBox,
} from './harness';

test.use({ startsAt: seoul('13:42', '2027-02-22') });

const daysOf = (page: Page, name: string) => page.getByRole('radiogroup', { name, exact: true });
const boxOf = async (target: Locator) => (await target.boundingBox())!;

/** What is written over a day of the month, from the top down. */
function writtenIn(day: Locator): Promise<string[]> {
  return day.evaluate((cell) => {
    const { left, width } = cell.getBoundingClientRect();
    return [...cell.parentElement!.querySelectorAll('[data-testid="month-titles"] > *')]
      .map((piece) => ({ words: piece.textContent, box: piece.getBoundingClientRect() }))
      .filter(({ box }) => box.left < left + width / 2 && left + width / 2 < box.right)
      .sort((a, b) => a.box.top - b.box.top)
      .map(({ words }) => words);
  });
}

async function swipe(page: Page, right: number, down = 0): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  for (let step = 0; step <= 6; step++) {
    const touchPoints = [{ x: 195 + right * (step / 6 - 0.5), y: 400 + (down * step) / 6 }];
    await devtools.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('the month shows titles, bars and what is left over, and turns by swipe, by jump and back to today', async ({
  world,
}) => {
  const { page } = await world.open(await busyFamily(world, 'en'), { path: '/calendar' });
  const tuesday = chip(page, 'Tuesday 23 February, 7 schedules');
  expect(await writtenIn(tuesday)).toEqual(['Dentist', 'School run', 'Pilates', '+4']);
  const trip = daysOf(page, 'February 2027').getByText('Work trip to Jeju');
  expect((await boxOf(trip)).width / (await boxOf(tuesday)).width).toBeCloseTo(3, 0);
  await expect(trip).toHaveCSS('background-color', 'rgb(61, 95, 158)');
  await expect(chip(page, 'Sunday 7 February, 1 schedule')).toBeVisible();

  await swipe(page, -240);
  await expect(chip(page, /^Monday 1 March/)).toBeChecked();
  await expect(daysOf(page, 'March 2027').getByText('New term')).toBeInViewport();
  await expect(row(dayCard(page, 'Monday 1'), 'School run')).toBeVisible();
  await swipe(page, 30, -120);
  await expect(chip(page, /^Monday 1 March/)).toBeChecked();

  await button(page, 'March 2027, choose a month').click();
  await button(page, 'Next year').click();
  await chip(page, 'October 2028').click();
  await expect(chip(page, /^Sunday 1 October 2028/)).toBeChecked();
  await page.mouse.move(60, 450);
  await page.mouse.down();
  await page.mouse.move(330, 450, { steps: 6 });
  await page.mouse.up();
  await expect(chip(page, /^Friday 1 September 2028/)).toBeChecked();

  await button(page, 'Back to today').click();
  await expect(chip(page, 'Monday 22 February, Today, 8 schedules')).toBeChecked();
});

test('Korean days: red Sundays, named holidays, the lunar date, and a year that has no data', async ({ world }) => {
  const { page } = await world.open(await busyFamily(world, 'ko'), {
    path: '/calendar',
    language: 'ko',
    viewport: { width: 360, height: 640 },
  });
  const seollal = chip(page, '2월 7일 일요일, 설날, 일정 1개');
  expect(await writtenIn(seollal)).toEqual(['설날', '부산 할머니 댁']);
  expect((await writtenIn(chip(page, /^2월 9일 화요일, 대체/)))[0]).toBe('대체공휴일');
  const inkOf = (day: number) =>
    chip(page, new RegExp(`^2월 ${day}일`))
      .getByText(String(day))
      .evaluate((number) => getComputedStyle(number).color);
  const red = 'rgb(190, 42, 42)';
  expect([await inkOf(8), await inkOf(14), await inkOf(15)]).toEqual([red, red, 'rgb(26, 26, 46)']);
  await expectAccessible(page);

  await seollal.click();
  const list = dayCard(page, '7일 일요일');
  await expect(list).toContainText('설날음력 1.1');
  const pillTop = (await boxOf(page.getByRole('tablist'))).y;
  await expect.poll(() => boxOf(row(list, '부산 할머니 댁')).then(({ y, height }) => y + height)).toBeLessThan(pillTop);

  await chip(page, '주').click();
  await expect(button(page, /^책 읽기, 오후 8:30 – 9:00, 우리 가족, 서연, 도윤$/)).toHaveCount(5);
  await expectToFit(page);
  await page.goto('/calendar?day=2040-05-05');
  await expect(page.getByText(/2040년.*공휴일/)).toBeVisible();
});

test('Home and the week give times, names and done state, and Mine leaves out what is for others', async ({
  world,
}) => {
  const mum = await busyFamily(world, 'en');
  await mum.addSchedule({ title: 'Half term', allDay: true, start: '2027-02-15', end: '2027-02-22' });
  const { page } = await world.open(mum);
  const today = dayCard(page, 'Today');
  await expect(row(today, 'English')).toHaveText('16:3018:00EnglishOur familySeoyeon');
  await expect(page.getByText('good afternoon, six things left')).toBeVisible();
  await expect(button(page, /^February ledger/)).toBeInViewport({ ratio: 1 });
  await tickBox(today, 'Piano').click();
  await expect(page.getByText('good afternoon, five things left')).toBeVisible();

  await openTab(page, 'Calendar');
  await chip(page, 'Week').click();
  const week = daysOf(page, '22 – 28 Feb');
  await expect(week.getByRole('button')).toHaveCount(39);
  await expect(button(week, 'Piano, 14:00 – 14:50, Our family, Seoyeon, done')).toHaveCount(1);
  await expect(row(week, 'Night shift')).toHaveText(['22:00 – 07:00Night shiftDad', 'until 07:00Night shiftDad']);
  await expectAccessible(page);

  await chip(page, 'Mine').click();
  await expect(row(week, 'Piano')).toHaveCount(0);
  for (const title of ['Pilates', 'Dentist', 'Recycling']) await expect(row(week, title).first()).toBeVisible();
  await swipe(page, -240);
  await expect(row(daysOf(page, '1 – 7 Mar'), 'Pick-up')).toHaveCount(5);
  await row(page, 'Pick-up').nth(2).click();
  await expect(page).toHaveURL(/date=2027-03-03/);
});

test('Home offers a space to someone who has none, and ten spaces each have a colour', async ({ world }) => {
  const mina = await world.account('Mina');
  const { page } = await world.open(mina);
  await button(page, 'I have a code').click();
  await expect(page).toHaveURL(/space\/join/);
  await button(sheet(page), 'Close').click();
  await button(page, 'Start a space').click();
  await expect(page).toHaveURL(/space\/new/);
  await button(sheet(page), 'Close').click();

  for (let day = 10; day < 20; day++) {
    const { id } = await mina.createSpace(`Club ${day}`, { type: 'friends' });
    await mina.addSchedule({ title: 'Outing', spaceId: id, allDay: true, start: `2027-02-${day}` });
  }
  await expect(button(page, 'Start a space')).toHaveCount(0);
  await openTab(page, 'Calendar');
  const bars = daysOf(page, 'February 2027').getByText('Outing');
  await expect
    .poll(() => bars.evaluateAll((all) => new Set(all.map((bar) => getComputedStyle(bar).backgroundColor)).size))
    .toBe(10);
});

test('the largest text gets marks for titles, and a very full day is listed a portion at a time', async ({ world }) => {
  const mina = await world.account('Mina');
  for (let count = 0; count < 25; count++) await mina.addSchedule({ title: 'Errand' });
  const { page } = await world.open(mina, { path: '/calendar', textScale: 2 });
  expect(await writtenIn(chip(page, /Today, 25 schedules$/))).toEqual(['', '', '', '+22']);
  await expect(row(page, 'Errand')).toHaveCount(20);
  await button(page, 'Show more (5 left)').click();
  await expect(row(page, 'Errand')).toHaveCount(25);
});

test('C44: a Calendar left on today overnight adds to the new day', async ({ world }) => {
  const mina = await world.account('Mina');
  const { page } = await world.open(mina, { path: '/calendar' });
  await chip(page, /^Friday 26/).click();
  await chip(page, /^Monday 22 February, Today/).click();
  await world.advanceTo(seoul('07:10', '2027-02-23'));
  await expect(chip(page, /^Tuesday 23 February, Today/)).toBeChecked();
  await addSchedule(page, { title: 'Dentist' });
  await expect.poll(() => mina.schedules()).toMatchObject([{ start: seoul('08:00', '2027-02-23') }]);
});

test('C48: what a viewer adds under a space’s filter stays in sight; + shares only while a space is on screen', async ({
  world,
}) => {
  const { mina, space } = await world.family();
  const sora = await world.account('Sora');
  await sora.join(await mina.invite(space, 'viewer'));
  await sora.createSpace('Book club', { type: 'friends' });
  const { page } = await world.open(sora, { path: '/calendar' });
  await chip(page, 'Our family').click();
  await startSchedule(page, { title: 'Haircut' });
  await expect(sheet(page).getByText(/Our family.*personal/i)).toBeVisible();
  await save(page);
  await expect(button(page, /^Haircut, .*Personal/)).toBeVisible();

  await chip(page, 'Book club').click();
  await openTab(page, 'Home');
  await addSchedule(page, { title: 'Doctor' });
  await expect(button(page, /^Doctor, .*Personal/)).toBeVisible();
});
