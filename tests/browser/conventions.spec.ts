// What follows the browser's language: how dates and times are written, and Korean days.
import { button, expect, heading, openTab, seoul, test } from './harness';

test('the clock, the order of day and month and the first weekday follow the language', async ({ world }) => {
  const mina = await world.account('Mina');
  const { id } = await mina.addSchedule({ title: 'Dentist', start: seoul('15:00') });
  for (const [locale, date, time, tab, firstDay] of [
    ['en-US', 'Tuesday, March 2', '3:00 PM', 'Calendar', /^Sunday, February 28/],
    ['en-AU', 'Tuesday 2 March', '3:00 PM', 'Calendar', /^Monday 1 March, no/],
    ['ko-KR', '3월 2일 화요일', '오후 3:00', '달력', /^2월 28일 일요일/],
  ] as const) {
    const { page } = await world.open(mina, { locale });
    await expect(heading(page, date)).toBeVisible();
    await expect(page.getByRole('region').getByText(time, { exact: true })).toBeVisible();
    await openTab(page, tab);
    await expect(page.getByRole('radio', { name: /\d/ }).first()).toHaveAccessibleName(firstDay);
    if (locale === 'ko-KR') await expect(page.getByRole('radio', { name: /^3월 1일.*삼일절/ })).toBeVisible();
    await page.goto(`/schedule/${id}/edit`);
    await expect(page.getByRole('dialog').getByText(time, { exact: true })).toBeVisible();
  }
});

test('one switch shows Korean days, which stay offline, and a year without data says so', async ({ world }) => {
  const profile = await world.open(await world.account('Mina'), { path: '/settings' });
  const { page, context } = profile;
  const toggle = page.getByRole('switch', { name: 'Korean holidays and lunar dates' });
  await expect(toggle).not.toBeChecked();
  await toggle.click();
  await expect(toggle).toBeChecked();

  await page.goto('/calendar?day=2018-01-15');
  await expect(page.getByRole('radio', { name: /New Year’s Day/ })).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Next month').click();
  await expect(page.getByRole('radio', { name: /Seollal/ })).toHaveCount(3);
  await expect(page.getByText(/^Korean holidays for/)).toHaveCount(0);
  for (let months = 0; months < 2; months++) await button(page, 'Previous month').click();
  await expect(page.getByText('Korean holidays for 2017 are not available.')).toBeVisible();
});
