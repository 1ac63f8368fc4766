// An app that meets a server newer than itself.
import { addSchedule, banner, button, expect, openTab, row, startSchedule, test } from './harness';

const SCHEDULE_WRITE = /\/schedules\/[\w-]+$/;

test('C39: an unknown error code shows its message, and sync goes on', async ({ world }) => {
  const { mina, jun, space } = await world.family();
  const { page } = await world.open(mina);
  const json = { code: 'quiet_hours', message: 'Nothing can be added during quiet hours', problem: 'too_loud' };
  await page.route(SCHEDULE_WRITE, (route) => route.fulfill({ status: 422, json }));

  await addSchedule(page, { title: 'Dentist' });
  await expect(row(page, 'Dentist')).toContainText('Not saved');
  await jun.addSchedule({ title: 'Piano', spaceId: space.id });
  await expect(row(page, 'Piano')).toBeVisible();
  await button(page, 'Review').click();
  await expect(page.getByText(json.message)).toBeVisible();
  await button(page, 'Back').click();

  await startSchedule(page, { title: 'Picnic', whose: 'Our family' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: json.message })).toBeVisible();
  await expect(page.getByText(/offline/i)).toHaveCount(0);
});

test('an app that is too old is told to update, and its queue is sent afterwards', async ({ world }) => {
  const mina = await world.account('Mina');
  await mina.addSchedule({ title: 'Piano' });
  const { page } = await world.open(mina);
  await expect(row(page, 'Piano')).toBeVisible();
  await page.route(/\/schedules/, (route) => {
    const headers = route.request().headers();
    expect(headers['app-protocol']).toMatch(/^\d+$/);
    return route.continue({ headers: { ...headers, 'app-protocol': '0' } });
  });

  await addSchedule(page, { title: 'Dentist' });
  await expect(banner(page, 'Update the app')).toBeVisible();
  await expect(row(page, 'Dentist')).toContainText('Not sent yet');
  expect(await mina.schedules()).toHaveLength(1);

  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await expect.poll(() => mina.schedules()).toHaveLength(2);
});

test('a screen that throws offers Retry and a way back', async ({ world }) => {
  const { mina, jun, space } = await world.family();
  await jun.call('POST', '/posts', { spaceId: space.id, body: 'Picnic on Sunday' });
  const { page } = await world.open(mina);
  await page.route(/\/comments\?/, (route) => route.fulfill({ json: { items: [null], next: null } }));
  await openTab(page, 'Inbox, unread items');
  await button(page, /Picnic on Sunday/).click();
  await expect(page.getByText('This screen ran into a problem')).toBeVisible();
  await button(page, 'Back').click();
  await world.advance(1000);
  await button(page, /Picnic on Sunday/).click();
  await expect(page.getByText('This screen ran into a problem')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await button(page, 'Retry').click();
  await expect(button(page, 'Send')).toBeVisible();
});
