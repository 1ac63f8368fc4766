// The account: a lock that a device cannot keep, the name, Devices, and being signed out from afar.
import { button, expect, field, heading } from '../harness';
import { agree } from '../harness/steps';
import type { Tour } from '../harness/tour';

export const startsSignedOut = true;

export async function show({ world, page, say, inspect, visit }: Tour) {
  const { account, auth, calendar, common, lock, settings } = say;
  const laptop = await world.account('Mina');
  const other = await world.open(laptop);
  await expect.poll(async () => (await laptop.call('GET', '/auth/sessions')).items[0].platform).toBe('web');
  await other.page.close();
  await laptop.call('PATCH', '/me', { lockEnabled: true });

  await field(page, auth.local.name).fill('Mina');
  await button(page, auth.continueWith.kakao).click();
  await expect(heading(page, lock.gap.title)).toBeVisible();
  await inspect('lock-off');
  await button(page, calendar.home.settings).click();
  await visit('settings-name', settings.changeName, common.close);

  await button(page, account.devices.title).click();
  await visit('devices-question', account.devices.all, common.cancel);
  await inspect('devices');
  await button(page, account.devices.all).click();
  await agree(page, settings.signOut.action);
  await expect(button(page, auth.continueWith.kakao)).toBeVisible();
  await inspect('owner-proof');

  await laptop.call('DELETE', '/auth/sessions');
  await expect(page.getByText(auth.ended.revoked)).toBeVisible();
  await inspect('signed-out');
}
