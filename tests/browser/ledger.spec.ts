// The ledger through its screens: totals, amounts, recurring items and categories.
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import {
  button,
  chip,
  dayCard,
  expect,
  expectToFit,
  field,
  heading,
  openTab,
  row,
  save,
  seoul,
  sheet,
  test,
} from './harness';

const total = (page: Page, words: string) => page.getByRole('group', { name: words, exact: true });

async function addEntry(page: Page, amount: string, chips: string[], memo = '') {
  await button(page, 'Add entry').click();
  await field(page, 'Amount').fill(amount);
  for (const name of chips) await chip(sheet(page), name).click();
  await field(page, 'Memo').fill(memo);
  await save(page);
}

async function expectTotals(page: Page, income: string, spend: string, net: string) {
  for (const words of [`Income, ${income}`, `Spend, ${spend}`, `Net, ${net}`])
    await expect(total(page, words)).toBeVisible();
}

async function confirmDeletion(page: Page, opener: string) {
  await button(page, opener).click();
  await button(page, 'Delete').click();
  await expect(sheet(page)).toHaveCount(0);
}

test('check 8: a month adds up, a planned entry is confirmed in one tap, and bad amounts are refused', async ({
  world,
}) => {
  const profile = await world.open(await world.account('Mina'), { viewport: { width: 320, height: 568 } });
  const { page } = profile;
  await openTab(page, 'Ledger');
  await expect(page.getByText('Nothing is written down for this month yet.')).toBeVisible();
  await profile.screenshot('ledger-empty');
  for (const tab of await page.getByRole('tab').all())
    expect((await tab.boundingBox())!.width).toBeGreaterThanOrEqual(44);

  await addEntry(page, '₩3,000,000', ['Income', 'Salary']);
  await addEntry(page, '500,000원', ['Food'], 'Groceries');
  await addEntry(page, '２０００００', ['Health', 'Planned'], 'Insurance');
  await expectTotals(page, '₩3,000,000', '₩500,000', '₩2,500,000');
  await expect(page.getByText('Upcoming ₩200,000, not in the totals')).toBeVisible();
  await expect(dayCard(page, 'By category').getByRole('img')).toHaveAccessibleName('Food, ₩500,000, 100% of spending');
  await openTab(page, 'Home');
  await button(page, 'March ledger, income less spending, +₩2,500,000').click();

  await button(page, 'Confirm Insurance').click();
  await expectTotals(page, '₩3,000,000', '₩700,000', '₩2,300,000');
  await row(page, 'Groceries').click();
  const refusals = {
    '': 'This can’t be empty.',
    '0': 'Enter 1 or more.',
    '12.5': 'Enter a whole number.',
    '-300': 'Enter 1 or more.',
    '1,000,000,001': 'Enter 1,000,000,000 or less.',
    lots: 'This isn’t valid.',
  };
  for (const [typed, message] of Object.entries(refusals)) {
    await field(page, 'Amount').fill(typed);
    await button(page, 'Save').click();
    await expect(sheet(page).getByRole('alert')).toHaveText(message);
  }
  await field(page, 'Amount').fill('1000000000');
  await save(page);
  await addEntry(page, '1000000000', ['Income', 'Salary', 'Planned'], 'A bonus with a long story that goes on and on');
  await expect(page.getByText('Planned income ₩1,000,000,000')).toBeVisible();
  await page.reload();
  await expectTotals(page, '₩3,000,000', '₩1,000,200,000', '−₩997,200,000');
  await expectToFit(page);
  await profile.screenshot('ledger-large-sums');
  await row(page, 'Salary').scrollIntoViewIfNeeded();
  await profile.screenshot('ledger-large-entries');

  await row(page, 'Groceries').click();
  await page.getByLabel('When date').fill('2027-02-14');
  await save(page);
  await expect(page.getByText('Saved in February 2027.')).toBeVisible();
  await expectTotals(page, '₩3,000,000', '₩200,000', '₩2,800,000');
  await button(page, 'Previous month').click();
  await addEntry(page, '1', ['Other'], 'Late note');
  await expect(row(dayCard(page, 'Sunday 28 February'), 'Late note')).toBeVisible();
  await row(page, 'Groceries').click();
  await confirmDeletion(page, 'Delete entry');
  await expectTotals(page, '₩0', '₩1', '−₩1');
});

test.describe('in January', () => {
  test.use({ startsAt: seoul('10:00', '2027-01-06') });

  test('check 9, C23, C24: recurring items keep to the end of the month and make each entry once', async ({
    world,
  }) => {
    const mina = await world.account('Mina');
    const { page } = await world.open(mina, { path: '/ledger/categories' });
    await expect(button(page, 'Food')).toBeVisible();
    await button(page, 'Add category').click();
    await field(page, 'Name').fill(' food ');
    await button(page, 'Save').click();
    await expect(sheet(page).getByRole('alert')).toHaveText('That name is already in use.');
    await field(page, 'Name').fill('Flat');
    await save(page);
    await button(page, 'Flat').click();
    await field(page, 'Name').fill('Rent');
    await save(page);
    await expect(button(page, 'Rent')).toBeVisible();

    await page.goto('/ledger/recurring');
    for (const [category, day] of [
      ['Rent', '31'],
      ['Bills', '30'],
    ]) {
      await button(page, 'Add recurring item').click();
      await field(page, 'Amount').fill('700,000');
      await chip(page, category).click();
      await field(page, 'Day of the month').fill(day);
      await save(page);
    }
    await expect(button(page, 'Rent, Next due Sun 31 Jan, −₩700,000')).toBeVisible();

    async function expectPlanned(month: string, days: Record<string, string>, on = page) {
      await on.goto(`/ledger?month=${month}`);
      for (const [title, day] of Object.entries(days))
        await expect(button(dayCard(on, day), `${title}, Planned · ₩700,000`)).toBeVisible();
      await expect(button(on, /^Confirm /)).toHaveCount(Object.keys(days).length);
    }
    await expectPlanned('2027-01', { Rent: 'Sunday 31 January', Bills: 'Saturday 30 January' });
    await expectPlanned('2027-02', { Rent: 'Sunday 28 February', Bills: 'Sunday 28 February' });
    await expectPlanned('2028-02', { Rent: 'Tuesday 29 February 2028', Bills: 'Tuesday 29 February 2028' });
    await expectPlanned('2027-03', { Rent: 'Wednesday 31 March', Bills: 'Tuesday 30 March' });
    await button(page, 'Next month').click();
    await expect(heading(page, 'April 2027')).toBeVisible();
    await row(dayCard(page, 'Friday 30 April'), 'Bills').click();
    await confirmDeletion(page, 'Delete entry');
    await expectPlanned('2027-04', { Rent: 'Friday 30 April' });
    const { page: reinstalled } = await world.open(await world.account('Mina'));
    await expectPlanned('2027-04', { Rent: 'Friday 30 April' }, reinstalled);
    await expectPlanned('2027-05', { Rent: 'Monday 31 May', Bills: 'Sunday 30 May' }, reinstalled);

    await button(page, 'Recurring items').click();
    await row(page, 'Rent').click();
    await page.getByRole('switch', { name: 'End month' }).click();
    await chip(page, 'Apr').click();
    await save(page);
    await expect(button(page, /Until April 2027,/)).toBeVisible();
    await expect(button(reinstalled, 'Confirm Rent')).toHaveCount(0);
    await expect(button(reinstalled, 'Confirm Bills')).toBeVisible();
    await row(page, 'Bills').click();
    await confirmDeletion(page, 'Delete recurring item');
    await expect(reinstalled.getByText('No upcoming spending')).toBeVisible();

    await button(page, 'Back').click();
    await button(page, 'Categories').click();
    await button(page, 'Rent').click();
    await button(page, 'Archive').click();
    await button(reinstalled, 'Add entry').click();
    await expect(chip(reinstalled, 'Food')).toBeVisible();
    await expect(chip(reinstalled, 'Rent')).toHaveCount(0);
    await button(page, 'Rent, Expense').click();
    await button(page, 'Bring back').click();
    await expect(chip(reinstalled, 'Rent')).toBeVisible();

    await page.goto(`/ledger/entry/${randomUUID()}/edit`);
    await expect(page.getByText('This is no longer in your ledger.')).toBeVisible();
  });
});
