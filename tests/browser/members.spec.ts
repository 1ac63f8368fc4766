// A space's members and invites, and the space's own actions.
import { button, chip, enterCode, expect, field, heading, openTab, row, save, sheet, test } from './harness';
import { agree } from './harness/steps';

const GONE = 'This space was deleted, or you are no longer a member.';

test('an invite has a role and can be revoked; a role change and a removal reach the member', async ({ world }) => {
  const [mina, jun] = [await world.account('Mina'), await world.account('Jun')];
  const space = await mina.createSpace('The two of us', { type: 'couple' });
  await mina.addSchedule({ title: 'Concert', spaceId: space.id });
  const owner = (await world.open(mina, { path: `/space/${space.id}?tab=members` })).page;
  const { page } = await world.open(jun);
  const codes = heading(owner, /^Invite code/);

  await button(owner, 'Create invite').click();
  const spare = await codes.innerText();
  await chip(owner, 'Viewer').click();
  await button(owner, 'Create invite').click();
  await expect(codes).toHaveCount(2);
  await enterCode(page, await codes.filter({ hasNotText: spare }).innerText());
  await expect(button(owner, 'Jun, Viewer')).toBeVisible();

  // The couple is full, and the invite that is left over can still be revoked.
  await expect(button(owner, 'Create invite')).toHaveCount(0);
  await expect(codes).toHaveText([spare]);
  await button(owner, 'Revoke').click();
  await agree(owner, 'Revoke');
  await expect(codes).toHaveCount(0);

  await expect(heading(page, 'The two of us')).toBeVisible();
  await expect(button(page, 'New schedule')).toHaveCount(0);
  await button(owner, 'Jun, Viewer').click();
  await chip(sheet(owner), 'Editor').click();
  await save(owner);
  await expect(button(page, 'New schedule')).toBeVisible();
  const otherDevice = (await world.open(jun, { path: '/inbox' })).page;
  await expect(button(otherDevice, /^Unread, Mina changed your role, .*Editor/)).toBeVisible();

  await button(owner, 'Jun, Editor').click();
  await button(owner, 'Remove from space').click();
  await agree(owner, 'Remove');
  await expect(page.getByText(GONE)).toBeVisible();
  await button(page, 'See your spaces').click();
  await openTab(page, 'Home');
  await expect(row(page, 'Concert')).toHaveCount(0);
  await openTab(page, 'Inbox, unread items');
  await expect(button(page, /^Unread, You were removed from a space, The two of us/)).toBeVisible();
  await expect(button(page, /^Unread/)).toHaveCount(1);
  await enterCode(page, spare);
  await expect(sheet(page).getByRole('alert')).toHaveText('Invite no longer valid');
});

test('a space is renamed, handed over, left and deleted', async ({ world }) => {
  const { mina, jun, space } = await world.family();
  const sora = await world.account('Sora');
  await sora.join(await mina.invite(space));
  const path = `/space/${space.id}?tab=members`;
  const [first, heir, third] = (await Promise.all([mina, jun, sora].map((who) => world.open(who, { path })))).map(
    ({ page }) => page,
  );

  await button(first, 'Rename space').click();
  await field(first, 'Name').fill('  우리 집 🏠 ');
  await save(first);
  await expect(heading(heir, '우리 집 🏠')).toBeVisible();
  await expect(button(heir, /^(Rename|Delete) space$/)).toHaveCount(0);

  await expect(button(first, 'Leave space')).toHaveCount(0);
  await button(first, 'Jun, Editor').click();
  await button(first, 'Make owner').click();
  await agree(first, 'Make owner');
  await button(first, 'Leave space').click();
  await agree(first, 'Leave');
  await expect(first.getByText('Better together')).toBeVisible();
  await expect(heir.getByText('Family · 2 members')).toBeVisible();
  const events = async () => (await sora.call('GET', '/inbox')).items.map(({ event }) => event);
  expect(await events()).toEqual(['member_left', 'owner_changed', 'space_renamed', 'you_joined']);

  await button(heir, 'Delete space').click();
  await agree(heir, 'Delete');
  await expect(heir.getByText('Better together')).toBeVisible();
  await expect(third.getByText(GONE)).toBeVisible();
  expect(await events()).toEqual(['space_deleted']);
});
