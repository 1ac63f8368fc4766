// Saving through lost answers, slow answers, double taps and other people's changes.
import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  addSchedule,
  button,
  chip,
  enterCode,
  expect,
  field,
  heading,
  openTab,
  row,
  save,
  seoul,
  sheet,
  startEditing,
  startSchedule,
  test,
  type Account,
} from './harness';
import { holdAnswer, loseAnswer } from './harness/network';
import { agree } from './harness/steps';
import { doubleTap } from './harness/taps';

const failure = (page: Page) => page.getByRole('alert').filter({ hasText: 'Can’t reach the server' });
const question = (page: Page) => page.getByRole('alertdialog');
const listed = async (person: Account, path: string) => (await person.call('GET', path)).items;
const eventsOf = async (person: Account) => (await listed(person, '/inbox')).map(({ event }: any) => event);

async function retry(page: Page) {
  await button(failure(page), 'Retry').click();
}

test('C32 and C38: a comment is never overwritten by the next, nor lost to a notification', async ({ world }) => {
  const { mina, jun, space } = await world.family();
  const post = await jun.call('POST', '/posts', { spaceId: space.id, body: 'Picnic on Sunday' });
  const profile = await world.open(mina, { path: `/post/${post.id}` });
  const { page } = profile;
  await loseAnswer(page, /^POST \/comments/);
  await field(page, 'Your comment').fill('I will bring kimbap');
  await button(page, 'Send').click();
  await expect(failure(page)).toBeVisible();
  await field(page, 'Your comment').fill('And a mat');
  await button(page, 'Send').click();
  await expect(field(page, 'Your comment')).toHaveValue('');
  expect(await listed(jun, `/comments?postId=${post.id}`)).toMatchObject([
    { body: 'And a mat' },
    { body: 'I will bring kimbap' },
  ]);

  await field(page, 'Your comment').fill('What time shall');
  await jun.call('POST', '/posts', { spaceId: space.id, body: 'New school term' });
  await expect.poll(() => profile.notifications()).toHaveLength(1);
  await profile.tapNotification((await profile.notifications())[0]!.title);
  await expect(page.getByText('New school term')).toBeVisible();
  await button(page, 'Back').click();
  await expect(field(page, 'Your comment')).toHaveValue('What time shall');
});

test('C33 and C34: creating, inviting, joining and handing over a space each outlive a lost answer', async ({
  world,
}) => {
  const [mina, jun] = [await world.account('Mina'), await world.account('Jun')];
  const { page } = await world.open(mina, { path: '/space/new' });
  await loseAnswer(page, /^POST \/spaces/);
  await sheet(page).getByRole('textbox').fill('Hikres');
  await button(page, 'Save').click();
  await expect(failure(page)).toBeVisible();
  await sheet(page).getByRole('textbox').fill('Hikers');
  await chip(page, 'Friends').click();
  await save(page);
  const spaces = await listed(mina, '/spaces');
  expect(spaces).toMatchObject([{ name: 'Hikers', type: 'friends' }]);

  await loseAnswer(page, /^POST \/invites/);
  await button(page, 'Create invite').click();
  await retry(page);
  await expect(button(page, 'Create invite')).toHaveAttribute('aria-busy', 'false');
  const invites = await listed(mina, `/invites?spaceId=${spaces[0].id}`);
  expect(invites).toHaveLength(1);

  const guest = (await world.open(jun)).page;
  await loseAnswer(guest, /^POST \/invites\/redeem/);
  await enterCode(guest, invites[0].code);
  await retry(guest);
  await expect(heading(guest, 'Hikers')).toBeVisible();

  await loseAnswer(page, /^PATCH .*members/);
  await button(page, /^Jun/).click();
  await button(sheet(page), 'Make owner').click();
  await agree(page, 'Make owner');
  await retry(page);
  await expect(sheet(page)).toHaveCount(0);
  expect(await eventsOf(jun)).toEqual(['role_changed', 'you_joined']);
});

test('C34: an edit corrected after a lost answer holds, and nobody hears of a conflict', async ({ world }) => {
  const { mina, jun, space } = await world.family();
  await jun.addSchedule({ title: 'Piano', spaceId: space.id });
  const { page } = await world.open(mina);
  await startEditing(page, 'Piano', { title: 'Voilin' });
  await loseAnswer(page, /^PUT \/schedules/);
  await button(page, 'Save').click();
  await expect(failure(page)).toBeVisible();
  await button(page, 'Close').click();
  await expect(question(page)).toContainText('It may or may not have been saved');
  await agree(page, 'Stay');
  await field(page, 'Title').fill('Violin');
  await save(page);
  expect(await jun.schedules()).toMatchObject([{ title: 'Violin' }]);
  expect([...(await eventsOf(mina)), ...(await eventsOf(jun))]).not.toContain('edit_lost');
});

test('C35: an open form follows a partner’s move, and asks before undoing their deletion', async ({ world }) => {
  const { mina, jun, space } = await world.family();
  const lunch = await jun.addSchedule({ title: 'Lunch', spaceId: space.id, start: seoul('12:00') });
  const { page } = await world.open(mina);
  await startEditing(page, 'Lunch', { memo: 'Table by the window' });
  await jun.editSchedule(lunch, { start: seoul('14:00'), end: seoul('15:00') });
  await expect(page.getByLabel('Starts time')).toHaveValue('14:00');
  await save(page);
  expect(await jun.schedules()).toMatchObject([{ start: seoul('14:00'), memo: 'Table by the window' }]);
  expect([...(await eventsOf(mina)), ...(await eventsOf(jun))]).not.toContain('edit_lost');

  await world.advance(2000);
  await button(page, 'Edit').click();
  await field(page, 'Memo').fill('Table for four');
  const synced = page.waitForResponse(
    async (answer) => /\/schedules\?/.test(answer.url()) && (await answer.text()).includes('"deleted":true'),
  );
  await jun.call('DELETE', `/schedules/${lunch.id}`);
  await synced;
  await world.advance(2000);
  await button(page, 'Save').click();
  await agree(page, 'Cancel');
  expect(await jun.schedules()).toEqual([]);
  await button(page, 'Save').click();
  await agree(page, 'Bring it back');
  await expect.poll(() => jun.schedules()).toMatchObject([{ memo: 'Table for four' }]);
});

test('C36: a slow save takes no further typing, and closing does not call it discarded', async ({ world }) => {
  const { mina, jun } = await world.family();
  const { page } = await world.open(mina);
  await startSchedule(page, { title: 'Picnic', whose: 'Our family' });
  const answer = await holdAnswer(page, /^PUT \/schedules/);
  await button(page, 'Save').click();
  await expect(field(page, 'Memo')).not.toBeEditable();
  await button(page, 'Close').click();
  await expect(question(page)).toContainText('Leave before it is confirmed?');
  answer();
  await expect(question(page)).toHaveCount(0);
  await expect(row(page, 'Picnic')).toBeVisible();
  expect(await jun.schedules()).toHaveLength(1);
});

test('a queued item that hangs holds up no other save', async ({ world }) => {
  const { mina, jun } = await world.family();
  const { page } = await world.open(mina);
  await expect(page.getByText('Nothing planned today')).toBeVisible();
  const answer = await holdAnswer(page, /^PUT \/schedules/);
  await addSchedule(page, { title: 'Dentist' });
  // The queue is sent in the background, and the answer that is held must be its own.
  await expect.poll(() => mina.schedules()).toHaveLength(1);
  await addSchedule(page, { title: 'Picnic', whose: 'Our family' });
  await expect(row(page, 'Dentist')).toContainText('Not sent yet');
  expect(await jun.schedules()).toMatchObject([{ title: 'Picnic' }]);
  answer();
  await expect(row(page, 'Dentist')).not.toContainText('Not sent yet');
});

for (const apartMs of [80, 800]) {
  test(`C37: two taps ${apartMs} ms apart on Edit, Save or Confirm are one`, async ({ world }) => {
    const mina = await world.account('Mina');
    await mina.addSchedule({ title: 'Piano' });
    const category = (await listed(mina, '/ledger/categories')).find(({ kind }: any) => kind === 'expense');
    for (const memo of ['Gas', 'Water']) {
      const bill = {
        type: 'expense',
        amount: 1000,
        categoryId: category.id,
        date: '2027-03-02',
        status: 'planned',
        memo,
      };
      await mina.call('PUT', `/ledger/entries/${randomUUID()}`, bill);
    }
    const profile = await world.open(mina);
    const { page } = profile;
    const closed = () => expect(sheet(page)).toHaveCount(0);

    await startSchedule(page, { title: 'Dentist' });
    await doubleTap(button(page, 'Save'), apartMs, closed);
    await expect(row(page, 'Dentist')).toHaveCount(1);

    await row(page, 'Piano').click();
    await doubleTap(button(page, 'Edit'), apartMs, () => expect(field(page, 'Title')).toBeVisible());
    await profile.settled();
    await field(page, 'Title').fill('Violin');
    await doubleTap(button(page, 'Save'), apartMs, closed);
    await profile.settled();
    await closed();
    await button(page, 'Back').click();

    await openTab(page, 'Ledger');
    const confirms = button(page, /^Confirm/);
    await doubleTap(confirms.first(), apartMs, () => expect(confirms).toHaveCount(1));
    await profile.settled();
    await closed();
    await expect(confirms).toHaveCount(1);
  });
}
