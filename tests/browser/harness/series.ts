// Setting up a repeating schedule, and reading its days off the Calendar of the year that journeys start in.
import { expect, type Page } from '@playwright/test';
import { button, chip, openTab, row } from './screens';

export const inSeoul = (rule: string) => ({ rule, timeZone: 'Asia/Seoul' });

async function showMonth(page: Page, month: string) {
  await openTab(page, 'Calendar');
  const title = button(page, /, choose a month$/);
  if (!(await title.getAttribute('aria-label'))!.startsWith(month)) {
    await title.click();
    await chip(page, `${month} 2027`).click();
  }
  return page.getByRole('radiogroup', { name: `${month} 2027` });
}

/** Exactly these days of the month hold a schedule, and each holds one. */
export async function expectDays(page: Page, month: string, days: number[]): Promise<void> {
  const busy = chip(await showMonth(page, month), new RegExp(` ${month}.*\\d schedule`));
  const read = () =>
    busy.evaluateAll((cells) =>
      cells.map(({ ariaLabel }) => /(\d+) .*?(\d+) schedule/.exec(ariaLabel!)!.slice(1).map(Number)),
    );
  await expect.poll(read).toEqual(days.map((day) => [day, 1]));
}

/** Shows the list of a day such as `3 March`, and gives the row with that title. */
export async function rowOn(page: Page, day: string, title: string) {
  const [number, month] = day.split(' ');
  await chip(await showMonth(page, month!), new RegExp(`day ${day}`)).click();
  return row(page.getByRole('region', { name: new RegExp(`day ${number}$`) }), title);
}
