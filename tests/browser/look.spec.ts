// Every screen of the sample household, in both languages and themes and on a small phone: accessible, and no wider
// than the window. With SCREENSHOT_DIR set, it also saves a picture of each.
import en from '@/locales/en';
import ko from '@/locales/ko';
import { button, chip, expect, expectAccessible, expectToFit, openTab, seoul, test } from './harness';

const [PHONE, SMALL] = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const LOOKS = [
  { language: 'en', scheme: 'light', viewport: PHONE },
  { language: 'ko', scheme: 'dark', viewport: PHONE },
  { language: 'en', scheme: 'dark', viewport: SMALL },
  { language: 'ko', scheme: 'light', viewport: SMALL },
] as const;

test.use({ startsAt: seoul('13:42') });

for (const look of LOOKS) {
  const name = `${look.language}-${look.scheme}-${look.viewport.width}`;

  test(`every screen is accessible and fits: ${name}`, async ({ world }) => {
    test.slow();
    const { common, auth, schedule, space, settings } = { en, ko }[look.language];
    const profile = await world.open(undefined, look);
    const { page } = profile;

    async function inspect(screen: string) {
      await profile.settled();
      await profile.screenshot(`${screen}-${name}`);
      await expectToFit(page);
      await expectAccessible(page);
    }
    async function visit(screen: string, opener: string | RegExp, closer: string) {
      await button(page, opener).first().click();
      await expect(button(page, closer)).toBeVisible();
      await inspect(screen);
      await button(page, closer).click();
    }

    await expect(button(page, auth.local.sample)).toBeVisible();
    await inspect('sign-in');
    await button(page, auth.local.sample).click();
    await expect(page.getByRole('checkbox').first()).toBeVisible();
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

    await openTab(page, common.tabs.spaces);
    await inspect('spaces');
    await visit('space', new RegExp(`${space.role.owner}$`), common.back);
    await visit('space-new', space.create, common.close);
    await visit('space-join', space.enterCode, common.close);

    await openTab(page, common.tabs.inbox);
    await inspect('inbox');

    await openTab(page, common.tabs.home);
    await button(page, schedule.home.settings).click();
    await inspect('settings');
    await button(page, new RegExp(`^${settings.lock}`)).click();
    await inspect('settings-lock');
  });
}
