// Every screen is accessible and fits a small phone, also with text at twice its size. Each file in tour/ shows one
// area. With SCREENSHOT_DIR set, it tries three more looks and saves a picture of each screen.
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import en from '@/locales/en';
import ko from '@/locales/ko';
import { button, expect, expectAccessible, expectToFit, seoul, test } from './harness';
import type { Tour } from './harness/tour';

const PHONE = { width: 390, height: 844 };
const SMALL = { width: 320, height: 568 };
const LOOKS = [
  { language: 'en', scheme: 'dark', viewport: SMALL, textScale: 2 },
  { language: 'ko', scheme: 'light', viewport: SMALL, textScale: 1 },
  { language: 'ko', scheme: 'dark', viewport: SMALL, textScale: 2 },
  { language: 'en', scheme: 'light', viewport: PHONE, textScale: 1 },
  { language: 'ko', scheme: 'dark', viewport: PHONE, textScale: 1 },
] as const;
const AREAS = readdirSync(path.join(__dirname, 'tour')).map((file) => path.parse(file).name);

test.use({ startsAt: seoul('13:42') });

for (const look of process.env.SCREENSHOT_DIR ? LOOKS : LOOKS.slice(0, 2)) {
  const name = `${look.language}-${look.scheme}-${look.viewport.width}-x${look.textScale}`;

  for (const area of AREAS) {
    test(`${area} screens are accessible and fit: ${name}`, async ({ world }) => {
      const say = { en, ko }[look.language];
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

      await expect(page.getByText(say.auth.local.sample)).toHaveCSS('line-height', `${20 * look.textScale}px`);
      const { show, startsSignedOut } = createRequire(__filename)(`./tour/${area}`);
      if (!startsSignedOut) {
        await button(page, say.auth.local.sample).click();
        await expect(page.getByRole('checkbox').first()).toBeVisible();
      }
      await show({ world, profile, page, say, inspect, visit } satisfies Tour);
    });
  }
}
