// Steps through questions and long lists.
import { expect, type Locator, type Page } from '@playwright/test';
import { button } from './screens';

/** Answers the question that is open. */
export async function agree(page: Page, answer: string): Promise<void> {
  await button(page.getByRole('alertdialog'), answer).click();
}

/** Turns the wheel until a list has loaded and drawn the row. */
export async function scrollTo(target: Locator): Promise<void> {
  const { mouse } = target.page();
  await expect(async () => {
    await mouse.move(10, 500);
    await mouse.wheel(0, 3000);
    await expect(target).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}
