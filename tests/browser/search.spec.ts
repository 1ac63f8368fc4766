// Search through its screen, from Calendar and offline.
import { button, dayCard, expect, field, heading, openTab, addSchedule, row, seoul, test } from './harness';

test('search finds titles and memos offline, coming first and a series once, and follows what others change', async ({
  world,
}) => {
  const { mina, jun, space } = await world.family();
  const add = (title: string, day: string, fields = {}) =>
    jun.addSchedule({ spaceId: space.id, title, start: seoul('16:30', day), ...fields });
  for (let year = 2016; year <= 2026; year++) await add(`Dentist ${year}`, `${year}-10-07`);
  const next = await add('도윤 치과검진', '2027-04-08', { memo: 'Second floor, ask for the new DENTIST. 50% is paid' });
  await add('Orthodontist', '2027-01-06', {
    memo: 'Not the dentist',
    repeat: { rule: 'FREQ=WEEKLY', timeZone: 'Asia/Seoul' },
  });
  await add('Swimming', '2027-03-02');
  const profile = await world.open(mina);
  const { page, context } = profile;
  await expect(row(page, 'Swimming')).toBeVisible();
  await profile.settled();
  await context.setOffline(true);
  await addSchedule(page, { title: 'Call the dentist' });

  await openTab(page, 'Calendar');
  await button(page, 'Search').click();
  const box = field(page, 'Title or memo');
  await expect(box).toBeFocused();
  await page.keyboard.type('entis');
  const [coming, past] = ['From today', 'Past'].map((name) => dayCard(page, name).getByRole('button'));
  await expect(coming!).toHaveText([
    /Call the dentist.*Not sent yet/,
    /^Wed 3 Mar, 16:30 – 17:30Orthodontist.*Every /,
    /도윤 치과검진…the new DENTIST/,
  ]);
  await expect(past!).toHaveCount(11);
  await expect(past!.first()).toContainText('Dentist 2026');
  await profile.screenshot('search-offline');
  await button(page, 'Show more from the past').click();
  await row(page, 'Dentist 2016').click();
  await expect(heading(page, 'Dentist 2016')).toBeVisible();
  await button(page, 'Back').click();
  await expect(past!.last()).toContainText('Dentist 2016');

  for (const typed of ['치과', '%']) {
    await box.fill('d_nt');
    await expect(page.getByText(/^No schedule matches/)).toBeVisible();
    await box.fill(typed);
    await expect(coming!).toHaveText([/도윤 치과검진/]);
  }
  await jun.call('DELETE', `/schedules/${next.id}`);
  await context.setOffline(false);
  await expect(page.getByText(/^No schedule matches/)).toBeVisible();
});
