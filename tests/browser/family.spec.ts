// Children, notification toggles, linked accounts and deleting an account, through the screens.
import type { Page } from '@playwright/test';
import { banner, button, expect, field, heading, openTab, row, sheet, signUp, test } from './harness';
import { agree } from './harness/steps';
import { LockDevice } from './lock-device';

async function enterLinkCode(page: Page, code: string) {
  await field(page, 'Link code').fill(code);
  await button(page, 'Link my account').click();
}

test('check 6, L29: a guardian consents, the child links, is unlinked, and comes back', async ({ world }) => {
  const { mina, space } = await world.family();
  await mina.addSchedule({ title: 'Swimming', spaceId: space.id });
  const links = async () => (await mina.call('GET', `/child-links?spaceId=${space.id}`)).items;
  const device = await LockDevice.blank(world, mina);
  const { page } = device;
  await page.goto(`/space/${space.id}?tab=members`);

  await button(page, 'Register child').click();
  const consent = button(page, 'Consent and get a code');
  await field(page, 'Child’s name').fill('Hana');
  await field(page, 'Birth year').fill('2012');
  await consent.click();
  await expect(page.getByText(/^Enter a year from 2013 to 2027/)).toBeVisible();
  await field(page, 'Birth year').fill('2018년');
  const boxes = await sheet(page).getByRole('checkbox').all();
  for (const box of boxes.slice(1)) await box.click();
  await consent.click();
  await expect(page.getByText('Tick each statement to continue.')).toBeVisible();
  await device.expectPrompts(0);

  await boxes[0]!.click();
  await device.heldBy('stranger');
  await consent.click();
  await expect(page.getByText(/did not confirm/)).toBeVisible();
  expect(await links()).toEqual([]);
  await device.heldBy('owner');
  await world.advance(6000);
  await consent.click();
  await expect(heading(sheet(page), 'Link code')).toBeVisible();
  await device.expectPrompts(2);
  const code = await sheet(page)
    .getByText(/^[2-9A-Z]{6}$/)
    .innerText();
  await button(sheet(page), 'Done').click();

  const child = (await world.open()).page;
  await signUp(child, 'Hana', '2018');
  await enterLinkCode(child, '000000');
  await expect(child.getByText('Link code no longer valid')).toBeVisible();
  // By now the provider's token has run out.
  await world.advance(2 * 3_600_000);
  await enterLinkCode(child, code.toLowerCase());
  await expect(row(child, 'Swimming')).toBeVisible();
  await expect(child.getByRole('tab')).toHaveText(['Home', 'Calendar', 'Spaces', 'Inbox']);
  await expect(child.getByText(/ledger/i)).toHaveCount(0);
  await openTab(child, 'Spaces');
  await expect(button(child, /^Our family.*Child$/)).toBeVisible();
  await expect(button(child, /Create space|Enter code|Add space/)).toHaveCount(0);
  await expect(page.getByText('You are their guardian')).toBeVisible();
  await expect(page.getByText('Child', { exact: true })).toBeVisible();

  await button(page, 'Unlink, Hana').click();
  await agree(page, 'Unlink');
  await expect(heading(child, 'Ask a guardian')).toBeVisible();
  await child.goto('/calendar');
  await expect(button(child, 'Delete account')).toBeVisible();
  await expect(child.getByRole('tab')).toHaveCount(0);

  const again = { spaceId: space.id, childName: 'Hana', birthYear: 2018, consentVersion: '1' };
  await enterLinkCode(child, (await mina.call('POST', '/child-links', again)).code);
  await openTab(child, 'Home');
  await expect(row(child, 'Swimming')).toBeVisible();
});

test('toggles silence alerts by kind, accounts link and unlink, and deletion wipes the device', async ({ world }) => {
  const { mina, jun, space } = await world.family();
  const device = await LockDevice.blank(world, mina);
  const { page, profile } = device;
  await page.goto('/');
  await button(page, 'Not now').click();
  await button(page, 'Settings').click();

  await button(page, 'Notifications').click();
  const toggle = page.getByRole('switch', { name: 'Activity' });
  const alerts = async () => (await profile.notifications()).map(({ title }) => title);
  // What the Inbox holds at the first sync raises no alert.
  await profile.settled();
  await jun.addSchedule({ title: 'Heard', spaceId: space.id });
  await expect.poll(alerts).toEqual(['Heard']);
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await jun.addSchedule({ title: 'Silent', spaceId: space.id });
  await (await world.account('Sora')).join(await mina.invite(space));
  await expect.poll(alerts).toEqual(['Heard', 'Sora joined your space']);
  expect((await mina.call('GET', '/inbox')).items).toContainEqual(expect.objectContaining({ title: 'Silent' }));
  await button(page, 'Back').click();

  const { token } = await jun.call('POST', '/local/token', { provider: 'google', subject: 'jun' });
  await jun.call('POST', '/auth/link', { provider: 'google', token });
  await button(page, 'Linked accounts').click();
  await field(page, 'Name for local sign-in').fill('Jun');
  await button(page, 'Continue with Google').click();
  await expect(page.getByText('That social account is linked to someone else.')).toBeVisible();
  await field(page, 'Name for local sign-in').fill('Mina');
  await button(page, 'Continue with Google').click();
  await button(page, 'Unlink, Google').click();
  await agree(page, 'Unlink');
  await expect(page.getByText('At least one social account must stay linked.')).toBeVisible();
  await expect(button(page, /^Unlink/)).toHaveCount(0);
  await button(page, 'Back').click();

  await button(page, 'Delete account').click();
  await expect(button(page, /^Our family, Hand this space/)).toBeVisible();
  await world.server.db
    .updateTable('spaces')
    .set({ deletedAt: new Date(world.now()).toISOString() })
    .execute();
  await mina.call('PATCH', '/me', {});
  await device.heldBy('stranger');
  await button(page, 'Delete my account').click();
  await agree(page, 'Delete');
  await expect(page.getByText(/did not confirm/)).toBeVisible();
  await mina.call('GET', '/me');

  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  expect(await stored()).toContain(`lock.${mina.user.id}`);
  await device.heldBy('owner');
  await world.advance(6000);
  await button(page, 'Delete my account').click();
  await agree(page, 'Delete');
  await expect(button(page, 'Look around a sample household')).toBeVisible();
  await expect.poll(stored).not.toContain(mina.user.id);
  await expect(mina.call('GET', '/me')).rejects.toThrow('401');
});

test('a device with no screen lock gives no consent, and deletes after a fresh sign-in', async ({ world }) => {
  const { mina, jun, space } = await world.family();
  const owners = (await world.open(mina, { path: `/space/${space.id}/child/new` })).page;
  await expect(banner(owners, 'cannot check that it is you')).toBeVisible();

  const { page } = await world.open(jun, { notifications: 'denied', path: '/settings/notifications' });
  await expect(banner(page, 'none of these will show here')).toBeVisible();
  await page.goto('/settings/delete');
  await button(page, 'Delete my account').click();
  await agree(page, 'Delete');
  await field(page, 'Name for local sign-in').fill('Mina');
  await button(page, 'Continue with Kakao').click();
  await expect(page.getByText(/isn’t one of your linked accounts/)).toBeVisible();
  await field(page, 'Name for local sign-in').fill('Jun');
  await button(page, 'Continue with Kakao').click();
  await expect(button(page, 'Look around a sample household')).toBeVisible();
  await expect(jun.call('GET', '/me')).rejects.toThrow('401');
});
