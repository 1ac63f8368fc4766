// Opens the sample household's schedule screens in each language, theme and size: each fits, and passes axe.
import type { Page } from '@playwright/test';
import en from '@/locales/en';
import ko from '@/locales/ko';
import { expect, expectAccessible, test } from './harness';

const PHONE = { width: 390, height: 844 };
const SMALL = { width: 320, height: 568 };
const LOOKS = [
  { language: 'en', scheme: 'light', viewport: PHONE },
  { language: 'ko', scheme: 'dark', viewport: PHONE },
  { language: 'en', scheme: 'dark', viewport: SMALL },
  { language: 'ko', scheme: 'light', viewport: SMALL },
] as const;

test.use({ startsAt: '2027-01-06T13:42:00+09:00' });

async function expectToFit(page: Page) {
  const overflow = await page.evaluate(() => document.documentElement.scrollWidth - window.innerWidth);
  expect(overflow, 'pixels beyond the right edge').toBeLessThanOrEqual(0);
}

for (const look of LOOKS) {
  const name = `${look.language}-${look.scheme}-${look.viewport.width}`;
  const say = { en, ko }[look.language];

  test(`the schedule screens, ${name}`, async ({ world }) => {
    const body = JSON.stringify({ language: look.language, today: '2027-01-06', utcOffsetMinutes: 540 });
    const headers = { 'content-type': 'application/json' };
    const sample = await (await fetch(`${world.url}/local/sample`, { method: 'POST', headers, body })).json();
    const profile = await world.open(sample, look);
    const { page } = profile;
    const inspect = async (screen: string) => {
      await profile.screenshot(`${screen}-${name}`);
      await expectToFit(page);
      await expectAccessible(page);
    };

    await expect(page.getByRole('checkbox').first()).toBeVisible();
    await inspect('home');

    await page.getByRole('button', { name: /15:00/ }).first().click();
    await expect(page.getByText(say.schedule.detail.createdBy)).toBeVisible();
    await inspect('detail');

    await page.getByRole('button', { name: say.common.edit, exact: true }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await inspect('edit');

    await page.goto('/calendar');
    await expect(page.getByRole('checkbox').first()).toBeVisible();
    await inspect('month');

    await page.getByRole('radio', { name: say.schedule.calendar.week, exact: true }).click();
    await expect(page.getByRole('button', { name: say.schedule.calendar.nextWeek })).toBeVisible();
    await expect(page.getByRole('checkbox').first()).toBeVisible();
    await inspect('week');
  });
}
