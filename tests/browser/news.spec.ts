// A space's news and members, and what they put in the Inbox.
import { button, chip, expect, expectAccessible, field, heading, openTab, save, sheet, test } from './harness';

test('a post and its comment stay text; a role change and a removal reach the member', async ({ world }) => {
  const { mina, jun, space } = await world.family();
  const markup = '<script>alert(1)</script> 소풍';
  const owner = await world.open(mina, { path: `/space/${space.id}?tab=news` });
  const { page } = await world.open(jun);

  await button(owner.page, 'New post').click();
  await field(owner.page, 'Your news').fill(markup);
  await save(owner.page);

  await openTab(page, 'Inbox, unread items');
  await button(page, /^Unread, .*<script>/).click();
  await field(page, 'Your comment').fill('See you there');
  await button(page, 'Send').click();
  await expect(button(page, /^Delete comment/)).toBeVisible();
  await expectAccessible(page);
  const [post] = (await mina.call('GET', `/posts?spaceId=${space.id}`)).items;
  expect(post).toMatchObject({ body: markup, commentCount: 1 });

  await chip(owner.page, 'Members').click();
  await button(owner.page, 'Jun, Editor').click();
  await chip(sheet(owner.page), 'Viewer').click();
  await save(owner.page);
  await button(owner.page, 'Jun, Viewer').click();
  await button(owner.page, 'Remove from space').click();
  await button(owner.page.getByRole('alertdialog'), 'Remove').click();
  await expect(heading(owner.page, 'Our family')).toBeVisible();

  await expect(page.getByText('This post was deleted, or is no longer shared with you.')).toBeVisible();
  const events = (await jun.call('GET', '/inbox')).items.map(({ event }) => event);
  expect(events.slice(0, 2)).toEqual(['you_were_removed', 'role_changed']);
});
