// Finds what does not fit a screen, as large text, long words and a narrow window bring about.
import { expect, type Page } from '@playwright/test';

/** Runs in the page. */
function findMisfits(): string[] {
  // Only a person's own long title may end in an ellipsis, and only a word longer than any of ours may be broken.
  const [LONG_TEXT, LONG_WORD, SLACK] = [24, 14, 2];
  const faults: string[] = [];
  const widthInLetters = (text: string) => text.replace(/\p{Script=Hangul}/gu, '..').length;
  const shown = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility({ visibilityProperty: true }) && !element.closest('[inert]'),
    );
  const scrolls = (element: Element, axis: 'overflowX' | 'overflowY') => getComputedStyle(element)[axis] === 'auto';
  const around = (element: Element | null): Element[] => (element ? [element, ...around(element.parentElement)] : []);
  const linesOf = (node: Node, from: number, to: number) => {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()];
  };

  for (const element of shown('#root [dir], #root [role], #root input')) {
    const { left, right } = element.getBoundingClientRect();
    const slides = around(element).some((outer) => scrolls(outer, 'overflowX'));
    if (!slides && (left < -SLACK || right > innerWidth + SLACK)) faults.push(`off screen: ${element.textContent}`);
  }

  for (const element of shown('#root [dir="auto"]:not(input, textarea)')) {
    // A day of the month holds only a title's first letters.
    if (element.closest('[data-testid="month-titles"]')) continue;
    const text = element.textContent;
    const clips = getComputedStyle(element).overflowX !== 'visible';
    const tooTall = element.scrollHeight > element.clientHeight + parseFloat(getComputedStyle(element).fontSize) / 2;
    const tooWide = element.scrollWidth > element.clientWidth;
    if ((tooTall || tooWide) && !(clips && widthInLetters(text) >= LONG_TEXT)) faults.push(`cut short: ${text}`);

    const box = element.getBoundingClientRect();
    const control = element.closest('[role][tabindex]')?.getBoundingClientRect() ?? box;
    const beyond = [
      control.left - box.left,
      box.right - control.right,
      control.top - box.top,
      box.bottom - control.bottom,
    ];
    if (Math.max(...beyond) > SLACK) faults.push(`spills out of its control: ${text}`);

    for (const node of [...element.childNodes].filter((child) => child instanceof Text)) {
      for (const { 0: word, index } of node.data.matchAll(/\S+@\S+|[\p{L}\p{N}₩]+([,:]\d+)*/gu)) {
        const tops = new Set(linesOf(node, index, index + word.length).map(({ bottom }) => Math.round(bottom / 10)));
        if (tops.size > 1 && widthInLetters(word) <= LONG_WORD) faults.push(`broken word: ${word} in ${text}`);
      }
    }
  }

  for (const element of shown('#root div').filter((one) => scrolls(one, 'overflowY'))) {
    const squeezed = element.scrollHeight > element.clientHeight && element.clientHeight < innerHeight / 2;
    if (squeezed) faults.push(`only ${element.clientHeight} of ${innerHeight} points scroll`);
  }
  return faults;
}

/** Fails on anything off a side of the window, on text that is cut, broken or spilt, and on bars that fill the screen. */
export async function expectToFit(page: Page): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  expect.soft(await page.evaluate(findMisfits), `what does not fit on ${page.url()}`).toEqual([]);
}
