// A space's news: posts and their comments.
import { banner, button, expect, field, openTab, save, sheet, test } from './harness';
import { agree, scrollTo } from './harness/steps';

const GONE = 'This post was deleted, or is no longer shared with you.';

test('a post is written, commented on, edited and deleted; its text stays text', async ({ world }) => {
  const { mina, jun, space } = await world.family();
  const markup = '<script>alert(1)</script> 소풍';
  const owner = (await world.open(mina, { path: `/space/${space.id}?tab=news` })).page;
  const { page } = await world.open(jun);

  await button(owner, 'Write a post').click();
  await field(owner, 'Your news').fill('가'.repeat(2001));
  await button(sheet(owner), 'Save').click();
  await expect(sheet(owner).getByRole('alert')).toContainText('2,000');
  await field(owner, 'Your news').fill(markup);
  await save(owner);

  await openTab(page, 'Inbox, unread items');
  await button(page, /^Unread, .*<script>/).click();
  for (const body of ['Oops', 'See you there']) {
    await field(page, 'Your comment').fill(body);
    await button(page, 'Send').click();
    await expect(field(page, 'Your comment')).toHaveValue('');
  }
  await expect(button(page, 'Delete comment')).toHaveCount(2);
  await expect(button(page, /^(Edit|Delete post)$/)).toHaveCount(0);
  await button(page, 'Delete comment').last().click();
  await agree(page, 'Delete');

  await button(owner, /소풍.*1 comment$/).click();
  await expect(owner.getByText('See you there')).toBeVisible();
  await button(owner, 'Edit').click();
  await expect(field(owner, 'Your news')).toHaveValue(markup);
  await field(owner, 'Your news').fill('Picnic on Sunday');
  await save(owner);
  await expect(page.getByText(/· edited$/)).toBeVisible();

  await field(page, 'Your comment').fill('I can bring kimbap');
  await button(owner, 'Delete post').click();
  await agree(owner, 'Delete');
  await expect(button(owner, 'Write a post')).toBeVisible();
  await expect(page.getByText(GONE)).toBeVisible();
  await expect(field(page, 'Your comment, not sent')).toHaveValue('I can bring kimbap');
  await button(page, 'Back').click();
  await agree(page, 'Discard');
  await button(page, /^Mina posted news, No longer available/).click();
  await expect(page.getByText(GONE)).toBeVisible();
});

test('posts and comments are paged, and a post that was listed opens offline', async ({ world }) => {
  const { mina, jun, space } = await world.family();
  const post = (body: string) => mina.call('POST', '/posts', { spaceId: space.id, body });
  const oldest = await post('Oldest post');
  for (let n = 0; n < 31; n++) {
    await jun.call('POST', '/comments', { postId: oldest.id, body: n ? 'Me too' : 'Oldest comment' });
    await post(`Post ${n}`);
  }
  const profile = await world.open(jun, { path: `/space/${space.id}?tab=news` });
  const { page, context } = profile;
  await scrollTo(button(page, /Oldest post.*31 comments$/));
  await button(page, /Oldest post/).click();
  await scrollTo(page.getByText('Oldest comment'));
  await button(page, 'Back').click();

  await context.setOffline(true);
  await button(page, /Post 0/).click();
  await expect(banner(page, 'Offline')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(page.getByText('Post 0', { exact: true }).filter({ visible: true }).last()).toBeVisible();
});
