// The Ledger tab, its editors, Recurring items and Categories.
import { randomUUID } from 'node:crypto';
import { button, expect, openTab, sheet } from '../harness';
import type { Tour } from '../harness/tour';

export async function show({ page, say: { common, ledger }, inspect, visit }: Tour) {
  await openTab(page, common.tabs.ledger);
  await inspect('ledger');
  await visit('entry-new', common.add.entry, common.close);
  await visit('entry-edit', /, −₩?176,000원?$/, common.close);

  await button(page, ledger.recurring.title).click();
  await inspect('recurring');
  await button(page, /, −₩?700,000원?$/).click();
  await sheet(page).getByRole('switch').click();
  await inspect('recurring-edit');
  await button(page, common.save).click();
  await button(page, common.back).click();

  await button(page, ledger.categories.title).click();
  await inspect('categories');
  await visit('category-edit', /^(Food|식비)$/, common.close);
  await visit('category-new', ledger.categories.add, common.close);

  await page.goto(`/ledger/entry/${randomUUID()}/edit`);
  await expect(page.getByText(ledger.gone)).toBeVisible();
  await inspect('entry-gone');
}
