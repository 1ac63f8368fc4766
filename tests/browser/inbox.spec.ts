// The Inbox: unread dots, paging, and where a tap leads.
import { button, expect, heading, openTab, test } from './harness';
import { scrollTo } from './harness/steps';

test('the Inbox pages, marks read, shows a losing edit, and says when a target is gone', async ({ world }) => {
  const { mina, jun, space } = await world.family();
  for (let n = 0; n < 30; n++) await jun.addSchedule({ title: `Chore ${n}`, spaceId: space.id });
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

  await button(page, /^Unread, Jun deleted a schedule, Piano/).click();
  await expect(page.getByText(/^This schedule was deleted/)).toBeVisible();
  await button(page, 'Back').click();

  await scrollTo(button(page, /^Unread, Jun joined your space/));
  await button(page, 'Mark all read').click();
  await expect(button(page, /^Jun joined your space/)).toBeVisible();
  await expect(button(page, /^Unread/)).toHaveCount(0);
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});
