// The Inbox: unread dots, paging, folded runs, what it forgets, and where a tap leads.
import { button, expect, heading, openTab, seoul, test } from './harness';
import { agree, scrollTo } from './harness/steps';
import { plantMarkers } from '../markers';

test('the Inbox pages, marks read, shows a losing edit, and says when a target is gone', async ({ world }) => {
  const { mina, jun, space } = await world.family();
  for (let n = 0; n < 30; n++) await jun.call('POST', '/posts', { body: `Note ${n}`, spaceId: space.id });
  const doomed = await jun.addSchedule({ title: 'Piano', spaceId: space.id });
  await jun.call('DELETE', `/schedules/${doomed.id}`);
  const contested = await mina.addSchedule({ title: 'Dinner', spaceId: space.id });
  await mina.editSchedule(contested, { title: 'Dinner at ours', memo: 'I will cook' });
  await world.advance(1000);
  await jun.editSchedule(contested, { title: 'Dinner out' });

  const profile = await world.open(mina);
  const { page } = profile;
  await openTab(page, 'Inbox, unread items');
  await button(page, /^Unread, A newer change replaced your edit, You wrote: Dinner at ours.*I will cook/s).click();
  await expect(heading(page, 'Dinner out')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^A newer change replaced your edit/)).toBeVisible();

  await button(page, /^Unread, Piano, Jun deleted a schedule/).click();
  await expect(page.getByText(/^This schedule was deleted/)).toBeVisible();
  await button(page, 'Back').click();

  await scrollTo(button(page, /^Unread, Jun joined your space/));
  await button(page, 'Mark all read').click();
  await expect(button(page, /^Jun joined your space/)).toBeVisible();
  await expect(button(page, /^Unread/)).toHaveCount(0);
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});

test('a run longer than a page is one row that opens, and a moved occurrence shows old → new and opens itself', async ({
  world,
}) => {
  const { mina, jun, space } = await world.family();
  for (let n = 1; n <= 40; n++) await jun.addSchedule({ title: `Chore ${n}`, spaceId: space.id });
  const repeat = { rule: 'FREQ=DAILY', timeZone: 'Asia/Seoul' };
  const piano = await jun.addSchedule({ title: 'Piano', spaceId: space.id, start: seoul('15:00'), repeat });
  const moved = {
    ...piano,
    start: '2027-03-05T17:00:00+09:00',
    end: '2027-03-05T18:00:00+09:00',
    baseUpdatedAt: piano.updatedAt,
  };
  await jun.call('PUT', `/schedules/${piano.id}/occurrences/2027-03-05`, moved);

  const profile = await world.open(mina, { path: '/inbox' });
  const { page } = profile;
  await expect(button(page, /^Unread/)).toHaveCount(3);
  await profile.screenshot('inbox-folded');
  await button(page, /^Unread, Piano, Jun moved a schedule · Fri 5 Mar, 15:00 – 16:00 →\s17:00 – 18:00/).click();
  await expect(page).toHaveURL(`/schedule/${piano.id}?date=2027-03-05`);
  await button(page, 'Back').click();

  await button(page, /^Unread, Piano and 40 more, Jun added 41 schedules/).click();
  await expect(button(page, /^Piano, Jun added a repeating schedule/)).toBeVisible();
  await scrollTo(button(page, /^Chore 1,/));
  await button(page, /^Chore 1,/).click();
  await expect(heading(page, 'Chore 1')).toBeVisible();
});

test('C25, C26: an open Inbox loses a deleted post’s words, and then all but the notice of removal', async ({
  world,
}) => {
  const { mina, jun, space } = await world.family();
  await plantMarkers(mina.call, space.id, world.now());
  const post = await jun.call('POST', '/posts', { spaceId: space.id, body: 'The door code is 4821' });
  const owner = (await world.open(mina, { path: `/post/${post.id}` })).page;
  const { page } = await world.open(jun, { path: '/inbox' });
  await button(owner, 'Delete post').click();
  await agree(owner, 'Delete');
  await expect(button(page, /^Unread, Marked owner deleted your post, No longer available/)).toBeVisible();

  await owner.goto(`/space/${space.id}/member/${jun.user.id}/edit`);
  await button(owner, 'Remove from space').click();
  await agree(owner, 'Remove');
  for (const device of [page, (await world.open(jun, { path: '/inbox' })).page]) {
    await expect(button(device, /^Unread/)).toHaveText([/^You were removed from a spaceOur family/]);
    await expect(device.getByText(/Marked|4821/)).toHaveCount(0);
  }
});
