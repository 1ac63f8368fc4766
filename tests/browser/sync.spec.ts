// Staying in sync with the server through failures, conflicts and time offline.
import type { Page } from '@playwright/test';
import { DAY_MS } from '@core/days';
import {
  addSchedule,
  banner,
  button,
  dayCard,
  expect,
  field,
  heading,
  openTab,
  row,
  save,
  sheet,
  startEditing,
  startSchedule,
  test,
  tickBox,
} from './harness';

const SCHEDULE_WRITE = /\/schedules\/[\w-]+$/;
const SYNC = /\/schedules(\?|$)/;

/** The server carries out the next such request, but its answer is lost. */
function loseNextAnswer(page: Page, url: RegExp) {
  return page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}

test('a failed save keeps the form and offers a retry, which makes one schedule', async ({ world }) => {
  const { mina, jun } = await world.family();
  const { page } = await world.open(mina);
  await startSchedule(page, { title: 'Picnic', whose: 'Our family', memo: 'Bring kimbap' });
  await loseNextAnswer(page, SCHEDULE_WRITE);
  await button(page, 'Save').click();

  const toast = page.getByRole('alert').filter({ hasText: 'Can’t reach the server' });
  await expect(toast).toBeVisible();
  await expect(field(page, 'Memo')).toHaveValue('Bring kimbap');
  await button(toast, 'Retry').click();
  await expect(sheet(page)).toHaveCount(0);
  await expect(row(page, 'Picnic')).toHaveCount(1);
  expect(await jun.schedules()).toMatchObject([{ title: 'Picnic', memo: 'Bring kimbap' }]);
  const { items } = await jun.call('GET', '/inbox');
  expect(items.map(({ event }: any) => event)).toEqual(['schedule_added', 'you_joined']);
});

test('offline: the cache is read-only, and a new personal schedule waits through a restart', async ({ world }) => {
  const { mina, space } = await world.family();
  await mina.addSchedule({ title: 'School run', spaceId: space.id });
  const { page, context } = await world.open(mina);
  await expect(tickBox(page, 'School run')).toBeEnabled();

  await context.setOffline(true);
  await expect(banner(page, 'Offline')).toBeVisible();
  await expect(tickBox(page, 'School run')).toBeDisabled();
  await addSchedule(page, { title: 'Dentist' });
  await expect(row(page, 'Dentist')).toContainText('Not sent yet');

  // A phone has the app itself installed; a browser needs the connection for that much.
  await page.route(/\/(schedules|me|inbox)\b/, (route) => route.abort());
  await context.setOffline(false);
  await page.reload();
  await expect(banner(page, '1 item will be sent')).toBeVisible();
  await expect(row(page, 'School run')).toBeVisible();
  expect(await mina.schedules()).toHaveLength(1);

  await page.unrouteAll();
  await expect(banner(page, 'Offline')).toHaveCount(0);
  await expect(row(page, 'Dentist')).not.toContainText('Not sent yet');
  expect(await mina.schedules()).toHaveLength(2);
});

test('C10: a queued schedule whose answer is lost is stored once', async ({ world }) => {
  const mina = await world.account('Mina');
  const { page } = await world.open(mina);
  await loseNextAnswer(page, SCHEDULE_WRITE);
  const secondTry = page.waitForResponse(SCHEDULE_WRITE);
  await addSchedule(page, { title: 'Dentist' });
  await secondTry;

  await expect(row(page, 'Dentist')).not.toContainText('Not sent yet');
  expect(await mina.schedules()).toHaveLength(1);
  expect((await mina.call('GET', '/inbox')).items).toEqual([]);
});

test('C11: tapping Save twice makes one schedule', async ({ world }) => {
  const { mina } = await world.family();
  const profile = await world.open(mina);
  for (const whose of ['Personal', 'Our family']) {
    await startSchedule(profile.page, { title: `For ${whose}`, whose });
    await button(profile.page, 'Save').dblclick();
    await expect(row(dayCard(profile.page, 'Today'), `For ${whose}`)).toHaveCount(1);
  }
  await profile.settled();
  expect(await mina.schedules()).toHaveLength(2);
});

test('C12: one member’s new title and another’s tick both hold', async ({ world }) => {
  const { mina, jun, space } = await world.family();
  await mina.addSchedule({ title: 'Piano', spaceId: space.id });
  const [editing, ticking] = [await world.open(mina), await world.open(jun)];

  await startEditing(editing.page, 'Piano', { title: 'Violin' });
  await tickBox(ticking.page, 'Piano').click();
  await expect.poll(() => mina.schedules()).toMatchObject([{ done: true }]);
  await save(editing.page);

  await expect(tickBox(ticking.page, 'Violin')).toBeChecked();
  await expect(editing.page.getByRole('switch', { name: 'Done' })).toBeChecked();
});

test('C13: a clock a year fast does not win over a later edit, and the loser finds theirs in the Inbox', async ({
  world,
}) => {
  const { mina, jun, space } = await world.family();
  const { id } = await mina.addSchedule({ title: 'Piano', spaceId: space.id });
  const fast = await world.open(jun, { clockAheadMs: 365 * DAY_MS, path: `/schedule/${id}` });
  const { page } = await world.open(mina);

  await startEditing(page, 'Piano', { title: 'Cello' });
  await button(fast.page, 'Edit').click();
  await field(fast.page, 'Title').fill('Violin');
  await save(fast.page);
  await world.advance(10_000);
  await save(page);

  await expect(heading(fast.page, 'Cello')).toBeVisible();
  await button(fast.page, 'Back').click();
  await openTab(fast.page, 'Inbox');
  await expect(button(fast.page, /A newer change replaced your edit/)).toContainText('Violin');
});

test('C14: a sync that began before a save and ends after it does not bring back the old title', async ({ world }) => {
  const { mina, jun, space } = await world.family();
  const piano = await mina.addSchedule({ title: 'Piano', spaceId: space.id });
  const profile = await world.open(mina);
  const { page } = profile;
  await startEditing(page, 'Piano', { title: 'Violin' });
  await profile.settled();

  let answerLate!: () => Promise<void>;
  await page.route(
    SYNC,
    async (route) => {
      const response = await route.fetch();
      answerLate = () => route.fulfill({ response });
    },
    { times: 1 },
  );
  await jun.call('PUT', `/schedules/${piano.id}/done`, { done: true });
  await expect.poll(() => Boolean(answerLate)).toBe(true);
  await save(page);
  await expect(heading(page, 'Violin')).toBeVisible();

  const watch = await page.evaluateHandle(() => {
    const seen = { oldTitle: false };
    const look = () => (seen.oldTitle ||= document.body.innerText.includes('Piano'));
    new MutationObserver(look).observe(document.body, { subtree: true, childList: true, characterData: true });
    return seen;
  });
  await answerLate();
  await profile.settled();
  expect(await watch.jsonValue()).toEqual({ oldTitle: false });
});

test('a second tab says that the app is open elsewhere, and takes over once the first closes', async ({ world }) => {
  const mina = await world.account('Mina');
  await mina.addSchedule({ title: 'Dentist' });
  const { page, context } = await world.open(mina);
  await expect(row(page, 'Dentist')).toBeVisible();

  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Already open in another tab')).toBeVisible();
  await page.close();
  await button(second, 'Retry').click();
  await expect(row(second, 'Dentist')).toBeVisible();
});
