// What a person sees when the server refuses them for a limit, is slow to reach, or is started on other data.
import { mkdirSync } from 'node:fs';
import { MINUTE_MS } from '@core/days';
import { backUp } from '@/apps/server/database/backup';
import { sqlitePath } from '@/apps/server/database/open';
import {
  addSchedule,
  banner,
  button,
  expect,
  field,
  openTab,
  row,
  sheet,
  signIn,
  startSchedule,
  test,
  tickBox,
} from './harness';

function folder(name: string) {
  const dataDir = test.info().outputPath(name);
  mkdirSync(dataDir);
  return { dataDir, databaseUrl: undefined };
}

test('a device that meets another database keeps its session, cache and queue, and says so', async ({ world }) => {
  const home = folder('data');
  await world.restart(home);
  const mina = await world.account('Mina');
  await mina.addSchedule({ title: 'School run' });
  const profile = await world.open(mina);
  const { page } = profile;
  await expect(tickBox(page, 'School run')).toBeEnabled();

  await world.restart(folder('dtaa'));
  await expect(banner(page, 'The server has different data')).toBeVisible();
  await addSchedule(page, { title: 'Dentist' });
  await profile.settled();
  await page.goto('/');
  await expect(banner(page, 'The server has different data')).toBeVisible();
  await expect(tickBox(page, 'School run')).toBeDisabled();
  await expect(row(page, 'Dentist')).toContainText('Not sent yet');
  await profile.screenshot('other-database');

  await world.restart(home);
  await world.advance(MINUTE_MS);
  await expect(row(page, 'Dentist')).not.toContainText('Not sent yet');
  await expect(banner(page, 'The server has different data')).toHaveCount(0);
  expect(await mina.schedules()).toHaveLength(2);
});

test('after a restore a device signs in again, holds what the backup held, and is told the time', async ({ world }) => {
  const [live, restored] = [folder('live'), folder('restored')];
  await world.restart(live);
  const mina = await world.account('Mina');
  await mina.addSchedule({ title: 'School run' });
  backUp(live, sqlitePath(restored.dataDir));
  await mina.addSchedule({ title: 'Dentist' });
  const profile = await world.open(mina);
  const { page } = profile;
  await expect(row(page, 'Dentist')).toBeVisible();

  await world.restart(restored);
  await signIn(page, 'Mina');
  await expect(row(page, 'School run')).toBeVisible();
  await expect(row(page, 'Dentist')).toHaveCount(0);
  await openTab(page, 'Inbox');
  await expect(page.getByText(/It went back to .*\d:\d\d/)).toBeVisible();
  await profile.screenshot('restored');
});

test('past the rate limit the form and the queue are kept, and both are saved once it lifts', async ({ world }) => {
  const burst = 100;
  // Tokens come back only when the test moves the clock.
  await world.restart({ limits: { rate: { burst, perSecond: 1 / 600 } } });
  const { mina } = await world.family();
  const profile = await world.open(mina);
  const { page } = profile;
  await expect(page.getByText('Nothing planned today')).toBeVisible();
  await profile.settled();
  await Promise.allSettled(Array.from({ length: burst }, () => mina.call('GET', '/me')));

  await addSchedule(page, { title: 'Dentist' });
  await expect(banner(page, 'slow down')).toBeVisible();
  await expect(row(page, 'Dentist')).toContainText('Not sent yet');
  await profile.screenshot('slowed');
  await startSchedule(page, { title: 'Picnic', whose: 'Our family' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Too much was sent' })).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Picnic');

  await world.advance(600 * MINUTE_MS);
  await button(page, 'Save').click();
  await expect(sheet(page)).toHaveCount(0);
  await expect(banner(page, 'slow down')).toHaveCount(0);
  await expect(row(page, 'Dentist')).not.toContainText('Not sent yet');
  expect(await mina.schedules()).toHaveLength(2);
});

test('a full account keeps what it could not add, with the reason', async ({ world }) => {
  await world.restart({ limits: { storedMegabytes: 0.001 } });
  const mina = await world.account('Mina');
  await mina.addSchedule({ title: 'School run', memo: 'a'.repeat(1000) });
  const { page } = await world.open(mina);
  await addSchedule(page, { title: 'Dentist' });
  await button(banner(page, 'could not be saved'), 'Review').click();
  await expect(page.getByText(/Your account has used its/)).toBeVisible();
});

test('no day is called empty while the first sync has not ended', async ({ world }) => {
  const mina = await world.account('Mina');
  const longAgo = { title: 'Diary', memo: '가'.repeat(2000), start: '2020-01-01T00:00:00.000Z' };
  for (let count = 0; count < 60; count++) await mina.addSchedule(longAgo);
  await mina.addSchedule({ title: 'Dentist' });
  const profile = await world.blank(mina);
  const { page } = profile;
  await page.route(/\/schedules\?since=/, (route) => route.abort('timedout'));
  await page.goto('/');
  await expect(banner(page, 'Offline')).toBeVisible();
  for (const tab of ['Calendar', 'Home']) {
    await openTab(page, tab);
    await profile.settled();
    await profile.screenshot(`first-sync-${tab}`);
    await expect(page.getByText(/Nothing/)).toHaveCount(0);
  }

  await page.unrouteAll();
  await world.advance(MINUTE_MS);
  await expect(row(page, 'Dentist')).toBeVisible();
});
