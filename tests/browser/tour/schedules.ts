// Home, the schedule screens with a failed save and a deletion, and the Calendar.
import { button, chip, expect, field, openTab, sheet } from '../harness';
import type { Tour } from '../harness/tour';

const LONG_TITLE = '봄 소풍 준비물과 단체 사진 상담 🌻 Parent–teacher meeting about the spring trip';

export async function show({ profile, page, say: { calendar, common, schedule }, inspect, visit }: Tour) {
  await inspect('home');
  await openTab(page, common.tabs.calendar);
  await inspect('month');
  await page.getByRole('button', { name: calendar.jump.open.replace('{{title}}', '') }).click();
  await inspect('month-picker');
  await page.keyboard.press('Escape');
  await visit('schedule-new', common.add.schedule, common.close);

  await button(page, /, (15:00|오후 3:00)/).click();
  await inspect('schedule');
  const address = page.url();
  await button(page, common.edit).click();
  await field(page, schedule.form.title).fill(LONG_TITLE);
  await page.route('**/schedules/*', (route) => route.abort(), { times: 1 });
  await button(page, common.save).click();
  await expect(button(page, common.retry)).toBeVisible();
  await inspect('schedule-not-saved');
  await button(page, common.save).click();
  await expect(sheet(page)).toHaveCount(0);
  await button(page, common.back).click();
  await chip(page, calendar.week).click();
  await page.getByRole('radio', { checked: true }).last().scrollIntoViewIfNeeded();
  await inspect('week');

  await page.goto(`${address}/edit`);
  await button(page, schedule.form.delete).click();
  await inspect('schedule-delete');
  await button(page, common.delete).click();
  await expect(sheet(page)).toHaveCount(0);
  await page.goto(address);
  await expect(page.getByText(schedule.detail.goneTitle)).toBeVisible();
  await inspect('schedule-gone');

  await profile.context.clearPermissions();
  await page.goto('/nowhere');
  await expect(page.getByText(common.notFound.message)).toBeVisible();
  await inspect('not-found');
  await button(page, common.notFound.home).click();
  await expect(page.getByRole('status')).toBeVisible();
  await inspect('home-silenced');
}
