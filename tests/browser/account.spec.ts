// Keeping hold of the account: linked accounts, other devices, signing out offline, the name and deletion.
import { MINUTE_MS } from '@core/days';
import { button, expect, field, heading, row, signIn, test } from './harness';
import { loseAnswer } from './harness/network';
import { agree } from './harness/steps';
import { deviceWithLock, LockDevice, SECRET } from './lock-device';

const NAME = 'Name for local sign-in';

test('C27, C28: only the owner links and unlinks, and unlinking wipes the device that used it', async ({ world }) => {
  const { mina, device, page } = await deviceWithLock(world);
  const linked = async () => (await mina.call('GET', '/me')).identities.length;
  const confirmAs = async (name: string) => {
    await expect(heading(page, 'Confirm that it’s you')).toBeVisible();
    await signIn(page, name);
  };
  await world.advance(11 * MINUTE_MS);
  await device.press('Settings');
  await device.press('Linked accounts');
  await device.heldBy('stranger');
  await field(page, NAME).fill('Mina');
  await device.press('Continue with Google');
  await expect(page.getByText(/did not confirm/)).toBeVisible();
  await device.heldBy('owner');
  await device.press('Continue with Google');
  await confirmAs('Stranger');
  await expect(page.getByText(/isn’t one of your linked accounts/)).toBeVisible();
  expect(await linked()).toBe(1);
  await confirmAs('Mina');
  await expect(page.getByText('Google is linked')).toBeVisible();

  const second = (await world.open()).page;
  await field(second, NAME).fill('Mina');
  await button(second, 'Continue with Google').click();
  await expect(row(second, SECRET)).toBeVisible();

  await world.advance(11 * MINUTE_MS);
  await device.heldBy('stranger');
  await device.press('Unlink, Google');
  await agree(page, 'Unlink');
  await expect(page.getByText(/did not confirm/)).toBeVisible();
  await device.heldBy('owner');
  await device.press('Unlink, Google');
  await agree(page, 'Unlink');
  expect(await linked()).toBe(2);
  await confirmAs('Mina');
  await expect(second.getByText(/This device was signed out/)).toBeVisible();
  expect(await second.evaluate(() => localStorage.getItem('session'))).toBeNull();
});

test('L35, L36, C29: two devices with their own locks, one signed out from the other, which leaves offline', async ({
  world,
}) => {
  const { mina, device, page } = await deviceWithLock(world);
  const lost = await LockDevice.blank(world);
  await lost.removeAuthenticator();
  await lost.page.goto('/');
  await signIn(lost.page, 'Mina');
  await expect(heading(lost.page, 'App lock is off')).toBeVisible();
  await lost.addAuthenticator();
  await lost.lockByAbsence();

  await device.press('Settings');
  await device.press(/^App lock/);
  await device.press('Lock the app', 'switch');
  await expect(page.getByText(/off here and on for another of your devices/)).toBeVisible();
  await device.press('Back');

  await device.press('Devices');
  await device.press('Sign out, Web browser, Last used: Today');
  await agree(page, 'Sign out');
  await expect(lost.page.getByText(/This device was signed out/)).toBeVisible();
  await expect(page.getByText(/Last used/)).toHaveCount(0);
  await device.press('Back');

  await device.profile.context.setOffline(true);
  await device.press('Sign out');
  await agree(page, 'Sign out');
  await expect(page).toHaveURL('/sign-in');
  await mina.call('GET', '/me');
  await device.profile.context.setOffline(false);
  await expect.poll(() => mina.call('GET', '/me').catch(String)).toContain('401');
});

test('C33: a corrected name and a deletion both hold when their answers are lost', async ({ world }) => {
  const { mina, jun } = await world.family();
  const device = await LockDevice.blank(world, jun);
  const { page } = device;
  await page.goto('/settings');
  await device.press('Change name');
  await field(page, 'Display name').fill('박준호');
  await loseAnswer(page, /^PATCH \/me/);
  await device.press('Save');
  await device.press('Retry');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('박준호')).toBeVisible();

  await device.press('Delete account');
  await device.press('Delete my account');
  await loseAnswer(page, /^DELETE \/account/);
  await agree(page, 'Delete');
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(button(page, 'Retry')).toHaveCount(0);
  expect((await mina.call('GET', '/me')).spaces[0].members).toHaveLength(1);
});
