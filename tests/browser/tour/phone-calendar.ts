// Calendar sync, which in a browser says that there are no phone calendars.
import { expect } from '@playwright/test';
import { button, openTab } from '../harness';
import type { Tour } from '../harness/tour';

export async function show({ page, say: { common, phoneCalendar, schedule, settings }, inspect }: Tour) {
  await openTab(page, common.tabs.home);
  await button(page, schedule.home.settings).click();
  await button(page, new RegExp(`^${settings.calendar}`)).click();
  await expect(page.getByText(phoneCalendar.browser.message)).toBeVisible();
  await inspect('settings-calendar');
}
