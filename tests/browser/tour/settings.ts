// Settings, Calendar sync as a browser shows it, a second tab, and the lock from its switch to a failed check.
import { button, expect, expectAccessible, expectToFit } from '../harness';
import { addAuthenticator } from '../harness/authenticator';
import type { Tour } from '../harness/tour';

export async function show({ profile, page, say, inspect, visit }: Tour) {
  const { common, lock, calendar, sync, settings } = say;
  await button(page, calendar.home.settings).click();
  await inspect('settings');
  await visit('settings-calendar', settings.calendar, common.back);
  await visit('settings-no-screen-lock', new RegExp(`^${settings.lock}`), common.back);

  const second = await profile.context.newPage();
  await second.goto('/');
  await expect(second.getByText(sync.otherTab)).toBeVisible();
  await expectToFit(second);
  await expectAccessible(second);
  await second.close();

  const devtools = await profile.context.newCDPSession(page);
  const authenticatorId = await addAuthenticator(devtools);
  await page.goto('/settings/lock');
  await page.getByRole('switch').click();
  await expect(button(page, lock.settings.lockNow)).toBeVisible();
  await inspect('settings-lock');

  await devtools.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified: false });
  await button(page, lock.settings.lockNow).click();
  await inspect('locked');
  await button(page, lock.unlockWith.browser).click();
  await expect(page.getByText(lock.failure.unconfirmed)).toBeVisible();
  await inspect('lock-failed');
  await visit('lock-sign-in-again', lock.signInAgain, common.cancel);
}
