// Home, the schedule screens, the Calendar and the lock's settings.
import { button, chip, openTab } from '../harness';
import type { Tour } from '../harness/tour';

export async function show({ page, say: { common, schedule, settings }, inspect, visit }: Tour) {
  await inspect('home');
  await visit('schedule-new', common.add.schedule, common.close);
  await button(page, /, 15:00,/).click();
  await inspect('schedule');
  await visit('schedule-edit', common.edit, common.close);
  await button(page, common.back).click();

  await openTab(page, common.tabs.calendar);
  await inspect('month');
  await chip(page, schedule.calendar.week).click();
  await inspect('week');

  await openTab(page, common.tabs.home);
  await button(page, schedule.home.settings).click();
  await inspect('settings');
  await button(page, new RegExp(`^${settings.lock}`)).click();
  await inspect('settings-lock');
}
