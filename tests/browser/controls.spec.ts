// The shared controls, where a browser differs from a phone: the keyboard, Back, the clipboard.
import { button, chip, expect, field, heading, row, save, sheet, startSchedule, test } from './harness';

test('the browser’s Back keeps a half-written sheet, and works as usual afterwards', async ({ world }) => {
  const { page } = await world.open(await world.account('Mina'));
  await startSchedule(page, { title: 'Keep me' });
  for (let tries = 0; tries < 2; tries++) {
    await page.evaluate(() => history.back());
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Title')).toHaveValue('Keep me');
    await expect(page).toHaveURL('/schedule/new');
  }
  await save(page);
  await row(page, 'Keep me').click();
  await expect(heading(page, 'Keep me')).toBeVisible();
  await page.goBack();
  await expect(row(page, 'Keep me')).toBeVisible();
});

test('a sheet can be worked by keyboard, and a refused field is brought into view', async ({ world }) => {
  const mina = await world.account('Mina');
  const { page } = await world.open(mina, { viewport: { width: 320, height: 568 } });
  await startSchedule(page, {});
  await button(page, 'Close').press('Shift+Tab');
  await expect(page.locator('[role=tablist] ~ :focus')).toHaveCount(0);
  await page.getByLabel('Starts date').pressSequentially('05052028');
  await page.getByRole('switch', { name: 'All day' }).press('Space');
  await chip(page, 'The day before').press('Space');
  await field(page, 'Memo').fill('Bring a kite');
  await button(page, 'Save').press('Enter');
  await expect(field(page, 'Title')).toBeFocused();
  await expect(sheet(page).getByRole('alert')).toBeInViewport();

  await button(page, 'Close').press('Enter');
  await expect(button(page, 'Keep editing')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Close')).toBeFocused();
  await field(page, 'Title').fill('Children’s Day');
  await save(page);
  const saved = { allDay: true, start: '2028-05-05', end: '2028-05-05', reminderMin: 1440 };
  await expect.poll(() => mina.schedules()).toMatchObject([saved]);
});

test('with no share sheet, an invite goes to the clipboard', async ({ world }) => {
  const { mina, space } = await world.family();
  const { page, context } = await world.open(mina, { path: `/space/${space.id}?tab=members` });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Create invite').click();
  await button(page, 'Share code').click();
  await expect(page.getByRole('alert')).toContainText('Copied');
  const code = await heading(page, /^Invite code/).innerText();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(`type ${code}.`);
});

test('facing a real server, a browser says that signing in needs the phone app', async ({ world }) => {
  const { page } = await world.blank();
  await page.route('**/auth/options', (route) => route.fulfill({ json: { local: false, providers: ['kakao'] } }));
  await page.goto('/');
  await expect(page.getByRole('status')).toContainText('Signing in needs the phone app');
  await expect(page.getByRole('button')).toHaveCount(0);
});
