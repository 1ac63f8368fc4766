// Spaces and the Inbox.
import { openTab } from '../harness';
import type { Tour } from '../harness/tour';

export async function show({ page, say: { common, space }, inspect, visit }: Tour) {
  await openTab(page, common.tabs.spaces);
  await inspect('spaces');
  await visit('space', new RegExp(`${space.role.owner}$`), common.back);
  await visit('space-new', space.create, common.close);
  await visit('space-join', space.enterCode, common.close);

  await openTab(page, common.tabs.inbox);
  await inspect('inbox');
}
