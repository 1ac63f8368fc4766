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

  test('C53, C54, C55: named bills fall overdue and lead the month, and ending one takes the right entries', async ({
    world,
  }) => {
    const profile = await world.open(await world.account('Mina'), { path: '/ledger' });
    const { page } = profile;
    await addEntry(page, '9000', ['Food'], 'Lunch');
    await button(page, 'Recurring items').click();
    for (const [memo, day] of Object.entries({ Rent: '5', Swimming: '25', Piano: '20' })) {
      await button(page, 'Add recurring item').click();
      await field(page, 'Amount').fill('700,000');
      await chip(page, 'Bills').click();
      await field(page, 'Day of the month').fill(day);
      await field(page, 'Memo').fill(memo);
      await save(page);
    }
    await expect(row(page, 'Piano')).toBeVisible();
    await world.advanceTo(seoul('10:00', '2027-01-07'));
    await expect(
      button(page, 'Rent, Bills, Next due Fri 5 Feb, Tuesday 5 January is overdue, −₩700,000'),
    ).toBeVisible();
    await profile.screenshot('recurring-overdue');
    await button(page, 'Back').click();
    await expect(page.getByRole('heading', { level: 2 })).toContainText([
      'Overdue',
      'Wednesday 6',
      'Later this month',
      'Wednesday 20',
      'Monday 25',
    ]);
    await expect(button(dayCard(page, 'Overdue'), 'Rent, Tue 5 Jan · Bills, Planned · ₩700,000')).toBeVisible();
    await profile.screenshot('ledger-overdue');

    await button(page, 'Next month').click();
    await row(dayCard(page, 'Saturday 20 February'), 'Piano').click();
    await page.getByLabel('When date').fill('2027-01-29');
    await save(page);
    // No page is loaded from here on: after a leap of weeks, Playwright's clock runs no timers in a new one.
    await world.advanceTo(seoul('10:00', '2027-02-10'));
    await button(page, 'Recurring items').click();
    await row(page, 'Piano').click();
    await confirmDeletion(page, 'Delete recurring item');
    await world.advanceTo(seoul('10:00', '2027-05-10'));
    await row(page, 'Rent').click();
    await page.getByRole('switch', { name: 'End month' }).click();
    await chip(page, 'Feb').click();
    await save(page);

    await button(page, 'Back').click();
    await button(page, 'Previous month').click();
    const planned = {
      January: ['Rent', 'Piano', 'Swimming', 'Piano'],
      February: ['Rent', 'Swimming'],
      March: ['Swimming'],
      April: ['Swimming'],
      May: ['Swimming'],
    };
    for (const [month, titles] of Object.entries(planned)) {
      await expect(heading(page, `${month} 2027`)).toBeVisible();
      await expect(button(page, /Planned · /)).toHaveText(titles.map((title) => new RegExp(`^${title}`)));
      await button(page, 'Next month').click();
    }
  });

  test('C44: left overnight on this month, the Ledger and its + move on to the new day', async ({ world }) => {
    await world.advanceTo(seoul('23:40', '2027-01-31'));
    const { page } = await world.open(await world.account('Mina'), { path: '/ledger' });
    async function expectNextMorning(day: string, month: string) {
      await world.advanceTo(seoul('07:00', day));
      await expect(heading(page, month)).toBeVisible();
      await button(page, 'Add entry').click();
      await expect(page.getByLabel('When date')).toHaveValue(day);
      await button(page, 'Close').click();
    }
    await button(page, 'Previous month').click();
    await expect(heading(page, 'December 2026')).toBeVisible();
    await button(page, 'Next month').click();
    await expect(heading(page, 'January 2027')).toBeVisible();
    await expectNextMorning('2027-02-01', 'February 2027');

    await button(page, 'Previous month').click();
    await openTab(page, 'Home');
    await button(page, /^February ledger/).click();
    await expect(heading(page, 'February 2027')).toBeVisible();
    await expectNextMorning('2027-03-01', 'March 2027');
  });
});

test('a crowded month draws what is on screen, long names stay whole, and an archived name is offered back', async ({
  world,
}) => {
  const mina = await world.account('Mina');
  const names = ['Lessons for Seoyeon', 'Lessons for Doyun'];
  const ids = names.map(() => randomUUID());
  for (const [index, name] of names.entries()) {
    await mina.call('PUT', `/ledger/categories/${ids[index]}`, { name, kind: 'expense', archived: index === 1 });
  }
  for (let n = 0; n < 150; n++) {
    const entry = { type: 'expense', amount: 1000 + n, categoryId: ids[n % 2], memo: `Thing ${n}` };
    await mina.call('PUT', `/ledger/entries/${randomUUID()}`, { ...entry, date: n ? '2027-03-02' : '2027-03-01' });
  }
  const profile = await world.open(mina, { path: '/ledger' });
  const { page } = profile;
  for (const name of names) {
    const label = dayCard(page, 'By category').getByText(name);
    expect(await label.evaluate((text) => `${text.scrollHeight}px` === getComputedStyle(text).lineHeight)).toBe(true);
  }
  await profile.settled();
  await profile.screenshot('ledger-crowded');
  expect(await button(page, /^Thing /).count()).toBeLessThan(75);
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(row(dayCard(page, 'Monday 1 March'), 'Thing 0')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await profile.screenshot('ledger-crowded-end');

  await button(page, 'Categories').click();
  await button(page, 'Add category').click();
  await field(page, 'Name').fill(' lessons for DOYUN');
  await button(page, 'Save').click();
  await expect(sheet(page).getByText(/^An archived category has this name/)).toBeVisible();
  await profile.screenshot('category-archived-twin');
  await button(page, 'Bring back').click();
  await expect(sheet(page)).toHaveCount(0);
  await expect(button(page, /doyun/i)).toHaveAccessibleName('Lessons for Doyun');
});
