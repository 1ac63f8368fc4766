// A second parent, a corrected name, a pasted invite and a name of stacked marks, through the screens.
import { button, expect, field, sheet, test } from './harness';
import { agree } from './harness/steps';
import { LockDevice } from './lock-device';

test('a second parent becomes a guardian, corrects the name, and stays one when the owner removes them', async ({
  world,
}) => {
  const { mina, jun, space } = await world.family();
  const consent = { spaceId: space.id, childName: '김하나', birthYear: 2013, consentVersion: '1' };
  async function enterAsChild(code: string) {
    const { token } = await mina.call('POST', '/local/token', { provider: 'kakao', subject: 'hana' });
    return (await mina.call('POST', '/child-links/redeem', { provider: 'kakao', token, code })).user;
  }
  const child = await enterAsChild((await mina.call('POST', '/child-links', consent)).code);

  const device = await LockDevice.blank(world, jun);
  const { page, profile } = device;
  await page.goto(`/space/${space.id}?tab=members`);
  await button(page, 'Become a guardian of 김하나').click();
  await field(page, 'Birth year').fill('2013');
  for (const box of await sheet(page).getByRole('checkbox').all()) await box.click();
  await button(page, 'Consent and get a code').click();
  await enterAsChild(
    await sheet(page)
      .getByText(/^[2-9A-Z]{6}$/)
      .innerText(),
  );
  await expect(page.getByText('김하나 entered the code. You are now their guardian.')).toBeVisible();
  await expect(button(page, 'Share code')).toHaveCount(0);
  await button(sheet(page), 'Done').click();

  await button(page, 'Edit, 김하나').click();
  await field(page, 'Child’s name').fill('김한나');
  await button(page, 'Save').click();
  await expect(button(page, 'Unlink, 김한나')).toBeVisible();
  await expect(page.getByText('한나', { exact: true })).toBeVisible();

  const owner = (await world.open(mina, { path: '/inbox' })).page;
  await expect(button(owner, /^Unread, Jun is now also your child’s guardian, 김한나/)).toBeVisible();
  await mina.call('DELETE', `/spaces/${space.id}/members/${child.id}`);
  await expect(page.getByText('No longer in this space. You are still their guardian.')).toBeVisible();
  await mina.call('DELETE', `/spaces/${space.id}/members/${jun.user.id}`);
  await button(page, 'See your spaces').click();
  await expect(button(page, 'Edit, 김한나')).toBeVisible();
  await profile.screenshot('children-elsewhere');
  await button(page, 'Unlink, 김한나').click();
  await agree(page, 'Unlink');
  await expect(page.getByText('Your children')).toHaveCount(0);
});

test('C56, C58: a pasted share message joins, and a name of stacked marks stays in its row', async ({ world }) => {
  const [mina, guest] = [await world.account('Mina'), await world.account('Guest')];
  const space = await mina.createSpace('FAMILY');
  const owner = await world.open(mina, { path: `/space/${space.id}?tab=members` });
  await owner.context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(owner.page, 'Create invite').click();
  await button(owner.page, 'Share code').click();
  await expect(owner.page.getByText(/^Copied/)).toBeVisible();
  const message = await owner.page.evaluate(() => navigator.clipboard.readText());

  const { page } = await world.open(guest, { path: '/space/join' });
  await field(page, 'Invite code').fill('222222');
  await button(page, 'Join').click();
  await expect(page.getByText('Invite no longer valid', { exact: true })).toBeVisible();
  await expect(page.getByText(/^If it is a child’s link code/)).toBeVisible();
  await field(page, 'Invite code').fill(message);
  await button(page, 'Join').click();
  await expect(page.getByText('You joined FAMILY')).toBeVisible();

  const row = button(owner.page, /Editor$/).first();
  await expect(row).toContainText('Guest');
  const clip = { x: 0, y: 0, width: 390, height: Math.floor((await row.boundingBox())!.y) };
  await owner.page.evaluate(() => document.fonts.ready);
  const above = await owner.page.screenshot({ clip });
  await guest.call('PATCH', '/me', { displayName: `X${'\u030a'.repeat(479)}` });
  await expect(row).not.toContainText('Guest');
  expect((await owner.page.screenshot({ clip })).equals(above)).toBe(true);
});
