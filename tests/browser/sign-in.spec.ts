// Getting in, being refused, and being signed out.
import { addSchedule, button, chip, dayCard, expect, field, heading, row, signIn, signUp, test } from './harness';

test('C31: someone under 14 is told to ask a guardian, and nothing about them is stored', async ({ world }) => {
  const { page } = await world.open();
  await signUp(page, 'Hana', '2014');
  await expect(heading(page, 'Ask a guardian')).toBeVisible();
  expect(await world.server.db.selectFrom('users').selectAll().execute()).toEqual([]);

  await button(page, 'Back to sign-in').click();
  await signUp(page, 'Duri', '2013');
  await expect(page.getByText('Choose one of the two.')).toBeVisible();
  await chip(page, 'Not yet').click();
  await button(page, 'Get started').click();
  await expect(heading(page, 'Ask a guardian')).toBeVisible();
  expect(await world.server.db.selectFrom('users').selectAll().execute()).toEqual([]);

  await button(page, 'Back').click();
  await signUp(page, 'Duri', '2013');
  await chip(page, 'Yes, I’m 14').click();
  await button(page, 'Get started').click();
  await expect(dayCard(page, 'Today')).toBeVisible();
});

test('an unreachable server keeps the sign-in form and offers a retry', async ({ world }) => {
  await world.account('Mina');
  const { page } = await world.open();
  await page.route('/auth/login', (route) => route.abort(), { times: 1 });
  await signIn(page, 'Mina');

  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
  await expect(field(page, 'Name for local sign-in')).toHaveValue('Mina');
  await button(page, 'Retry').click();
  await expect(dayCard(page, 'Today')).toBeVisible();
});

test('a 401 returns to Sign-in, and an unsent schedule waits for the same account', async ({ world }) => {
  const mina = await world.account('Mina');
  const { page, context } = await world.open(mina);
  await expect(dayCard(page, 'Today')).toContainText('Nothing planned today');
  await context.setOffline(true);
  await addSchedule(page, { title: 'Dentist' });

  await mina.call('POST', '/auth/logout');
  await context.setOffline(false);
  await signIn(page, 'Mina');
  await expect(button(page, /^Dentist, 11:00.*Personal$/)).toBeVisible();
  expect(await (await world.account('Mina')).schedules()).toMatchObject([{ title: 'Dentist' }]);
});

test('after signing out, the next person on the device sees nothing of the last', async ({ world }) => {
  const mina = await world.account('Mina');
  await mina.addSchedule({ title: 'Dentist' });
  const { page } = await world.open(mina);
  await expect(row(page, 'Dentist')).toBeVisible();

  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('alertdialog'), 'Sign out').click();
  await signUp(page, 'Jun');
  await expect(dayCard(page, 'Today')).toContainText('Nothing planned today');
  await expect(mina.schedules()).rejects.toThrow('401');
});
