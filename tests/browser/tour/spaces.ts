// Spaces and the Inbox.
import { button, chip, openTab } from '../harness';
import type { Tour } from '../harness/tour';

export async function show({ page, say: { common, news, space }, inspect, visit }: Tour) {
  await openTab(page, common.tabs.spaces);
  await inspect('spaces');
  await button(page, new RegExp(`${space.role.owner}$`))
    .first()
    .click();
  await inspect('space');
  await chip(page, space.tabs.news).click();
  await inspect('news');
  await visit('post-new', news.add, common.close);
  await chip(page, space.tabs.members).click();
  await inspect('members');
  await visit('member', new RegExp(`${space.role.editor}$`), common.close);
  await button(page, common.back).click();
  await visit('space-new', space.create, common.close);
  await visit('space-join', space.enterCode, common.close);

  await openTab(page, common.tabs.inbox);
  await inspect('inbox');
}
