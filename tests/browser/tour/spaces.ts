// Spaces, their news and members, and the Inbox.
import { button, chip, expect, field, heading, openTab } from '../harness';
import type { Tour } from '../harness/tour';

export async function show({ world, profile, page, say: { common, inbox, news, space }, inspect, visit }: Tour) {
  await openTab(page, common.tabs.spaces);
  await inspect('spaces');
  await button(page, new RegExp(`${space.role.owner}$`))
    .first()
    .click();
  await inspect('space');
  await chip(page, space.tabs.news).click();
  await inspect('news');
  await visit('post-new', news.add, common.close);
  await button(page, new RegExp(`${news.comments_other.replace('{{count}}', '2')}$`)).click();
  await expect(button(page, news.comment.delete)).toHaveCount(2);
  await inspect('post');
  await button(page, common.back).click();
  await button(page, new RegExp(`${news.comments_other.replace('{{count}}', '0')}$`)).click();
  await visit('post-edit', common.edit, common.close);
  await field(page, news.comment.label).fill('👍');
  await world.server.db.updateTable('posts').set({ deleted: 1 }).execute();
  await world.server.db.updateTable('users').set('newsStamp', -1).execute();
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect(field(page, news.comment.unsent)).toBeVisible();
  await inspect('post-gone');
  await field(page, news.comment.unsent).clear();
  await button(page, common.back).click();
  await inspect('news-empty');

  await chip(page, space.tabs.members).click();
  await inspect('members');
  await button(page, space.invite.create).click();
  await heading(page, new RegExp(`^${space.join.code}`)).scrollIntoViewIfNeeded();
  await inspect('invite');
  await visit('space-rename', space.rename.action, common.close);
  await visit('space-delete', space.delete.action, common.cancel);
  await visit('member', new RegExp(`${space.role.editor}$`), common.close);
  await button(page, common.back).click();
  await visit('space-new', space.create, common.close);
  await visit('space-join', space.enterCode, common.close);

  await openTab(page, common.tabs.inbox);
  await inspect('inbox');
  const run = button(page, new RegExp(inbox.run.added.replace(/{{\w+}}/g, '.+'))).first();
  await run.scrollIntoViewIfNeeded();
  await inspect('inbox-folded');
  await run.click();
  await expect(heading(page, inbox.run.title)).toBeVisible();
  await inspect('inbox-run');

  await page.goto('/space/gone');
  await expect(page.getByText(space.gone.message)).toBeVisible();
  await inspect('space-gone');
  await button(page, space.gone.action).click();
  await profile.context.setOffline(true);
  await button(page, new RegExp(`${space.role.owner}$`))
    .last()
    .click();
  await chip(page, space.tabs.news).click();
  await expect(button(page, common.retry)).toBeVisible();
  await inspect('news-offline');
}
