// The app lock in Chromium, with real WebAuthn calls answered by its virtual authenticator.
import { addressesOfRoutes } from '../route-tree';
import { expect, expectAccessible, row, test } from './harness';
import { deviceWithLock, LockDevice, SECRET } from './lock-device';

const [SECOND, MINUTE] = [1000, 60_000];

test('check 11, L2, L3, L5, L7, L9, L10, L14: away and back, failing and passing', async ({ world }) => {
  const { device, page } = await deviceWithLock(world);

  await device.stayAway(30 * SECOND, async () => expect(await device.exposed()).toEqual([]));
  await expect(row(page, SECRET)).toBeVisible();
  await device.expectPrompts(1);

  await device.heldBy('stranger');
  await device.stayAway(2 * MINUTE, () => device.expectPrompts(1));
  await expect(page.getByText('The browser did not confirm that it is you. Try again.')).toBeVisible();
  await device.expectLocked();
  await expectAccessible(page);
  await world.advance(MINUTE);
  await device.expectPrompts(2);

  await device.stayAway(0);
  await device.stayAway(0);
  await device.expectLocked();
  await device.heldBy('unverified');
  await page.reload();
  await expect(page.getByText(/did not confirm/)).toBeVisible();
  await device.expectLocked();

  await device.unlock();
  await expect(row(page, SECRET)).toBeVisible();
  await device.stayAway(60 * SECOND);
  await device.expectPrompts(3);
  await expect(row(page, SECRET)).toBeVisible();
});

test('L1, L4, L8: nothing mounts at launch, and a prompt that never ends is replaced', async ({ world }) => {
  const { device, page } = await deviceWithLock(world);
  await device.heldBy('nobody');
  await page.reload();
  await device.expectLocked();
  await device.expectPrompts(1);

  await device.stayAway(2 * MINUTE);
  await device.expectPrompts(2);
  await world.advance(5 * SECOND);
  await device.press(/^Unlock/);
  await device.expectPrompts(3);
  await device.expectLocked();
  expect((await device.watched()).mounted).toBe(false);

  await world.advance(5 * SECOND);
  await device.unlock();
  await expect(row(page, SECRET)).toBeVisible();
  expect((await device.watched()).mounted).toBe(true);
});

test('L11, L12: a clock set back locks, and so does sleep', async ({ world }) => {
  const { device, page } = await deviceWithLock(world);
  const shiftWall = async (ms: number) => page.clock.setSystemTime((await page.evaluate(() => Date.now())) + ms);
  for (const ms of [-60 * MINUTE, 60 * MINUTE]) {
    await device.heldBy('stranger');
    await device.stayAway(5 * SECOND, () => shiftWall(ms));
    await expect(page.getByText(/did not confirm/)).toBeVisible();
    await device.expectLocked();
    await device.unlock();
  }
});

test('L13: daylight saving that begins during 10 s away leaves it open', async ({ world }) => {
  await world.advanceTo('2027-03-14T01:55:00-05:00');
  const { device, page } = await deviceWithLock(world, { zone: 'America/New_York' });
  await world.advanceTo('2027-03-14T01:59:52-05:00');
  await device.heldBy('stranger');
  await device.stayAway(10 * SECOND);
  expect(await page.evaluate(() => new Date().getHours())).toBe(3);
  await device.expectOpen();
});

test('L15, L16: a corrupt or missing preference locks, and a passed check opens', async ({ world }) => {
  const { mina, device, page } = await deviceWithLock(world);
  for (const value of ['{"enabled":fa', null]) {
    await page.evaluate(
      ([key, text]) => (text ? localStorage.setItem(key!, text) : localStorage.removeItem(key!)),
      [`lock.${mina.user.id}`, value],
    );
    await device.heldBy('stranger');
    await page.reload();
    await expect(page.getByText(/did not confirm/)).toBeVisible();
    await device.expectLocked();
    await device.unlock();
    await expect(row(page, SECRET)).toBeVisible();
  }
});

async function signIn(device: LockDevice) {
  await device.page.getByLabel('Name for local sign-in').fill('Mina');
  await device.press('Continue with Kakao');
}

test('L17: a fresh sign-in to an account with the lock on is checked before any content', async ({ world }) => {
  const mina = await world.account('Mina');
  await mina.addSchedule({ title: SECRET });
  await mina.call('PATCH', '/me', { lockEnabled: true });
  const device = await LockDevice.blank(world);
  await device.heldBy('stranger');
  await device.page.goto('/');
  await signIn(device);
  await expect(device.page.getByText(/did not confirm/)).toBeVisible();
  await device.expectLocked();
  expect((await device.watched()).mounted).toBe(false);
  await device.unlock();
  await expect(row(device.page, SECRET)).toBeVisible();
});

test('L18, L19, L20, L21, L23, L31: a draft and its confirmation are out of reach, then as they were', async ({
  world,
}) => {
  const { device, page } = await deviceWithLock(world);
  await page.setViewportSize({ width: 320, height: 480 });
  await device.press('Add schedule');
  const memo = page.locator('textarea');
  await page.getByLabel('Title', { exact: true }).fill('치과 예약');
  await memo.fill('Bring the');
  await memo.scrollIntoViewIfNeeded();
  const scrolled = () =>
    memo.evaluate((field) => {
      let total = 0;
      for (let box = field.parentElement; box; box = box.parentElement) total += box.scrollTop;
      return total;
    });
  const before = await scrolled();
  expect(before).toBeGreaterThan(0);

  await device.stayAway(20 * SECOND);
  await expect(memo).toBeFocused();

  await device.lockByAbsence();
  await page.keyboard.type('xyz');
  await page.keyboard.press('Escape');
  for (let presses = 0; presses < 6; presses += 1) {
    await page.keyboard.press('Tab');
    expect(
      await page.evaluate(
        () => document.activeElement === document.body || !!document.activeElement!.closest('[data-testid=curtain]'),
      ),
    ).toBe(true);
  }
  await device.expectLocked();
  await device.unlock();
  await expect(memo).toHaveValue('Bring the');
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('치과 예약');
  expect(await scrolled()).toBe(before);

  await device.press('Close');
  const question = page.getByRole('alertdialog');
  const discard = (await question.getByRole('button', { name: 'Discard' }).boundingBox())!;
  await device.lockByAbsence();
  await page.mouse.click(discard.x + 4, discard.y + discard.height / 2);
  await page.keyboard.press('Escape');
  await device.expectLocked();
  await device.unlock();
  await question.getByRole('button', { name: 'Keep editing' }).click();

  await device.lockByAbsence();
  await page.goBack();
  await device.expectLocked();
  await device.unlock();
  await expect(memo).toHaveValue('Bring the');
});

test('L22: no route opened while locked shows anything, and the last is there after the unlock', async ({ world }) => {
  const { schedule, device, page } = await deviceWithLock(world);
  await device.heldBy('stranger');
  for (const address of [...addressesOfRoutes([schedule.id]), `/schedule/${schedule.id}`]) {
    await page.goto(address);
    await expect(page.getByText(/did not confirm/)).toBeVisible();
    await device.expectLocked();
    expect((await device.watched()).mounted).toBe(false);
  }
  await device.unlock();
  await expect(page.getByText('Created by')).toBeVisible();
});

test('L22, L24: a reminder shows only a time, and opens its schedule after the unlock', async ({ world }) => {
  const { mina, device, page } = await deviceWithLock(world);
  const start = new Date('2027-03-02T10:05:00+09:00').toISOString();
  const { id } = await mina.addSchedule({ title: 'Pills', start, reminderMin: 0 });
  await expect(row(page, 'Pills')).toBeVisible();
  await device.lockByAbsence();
  await world.advance(4 * MINUTE);
  await expect
    .poll(() => device.profile.notifications())
    .toMatchObject([{ title: 'Reminder', body: expect.stringMatching(/10:05$/) }]);

  await device.profile.tapNotification('Reminder');
  await device.expectLocked();
  await expect(page).toHaveURL('/');
  await device.unlock();
  await expect(page).toHaveURL(`/schedule/${id}`);
});

test('L25, L26, L28, L30, L32, L34, L38: settings need the owner, and the lock needs no server', async ({ world }) => {
  const device = await LockDevice.blank(world, await world.account('Mina'));
  const { page } = device;
  await device.removeAuthenticator();
  await page.goto('/settings/lock');
  await expect(page.getByText(/This browser cannot check that it is you/)).toBeVisible();
  await device.addAuthenticator();

  const change = async (name: string, role: 'switch' | 'radio', checked: boolean) => {
    await device.heldBy('stranger');
    await device.press(name, role);
    await expect(page.getByText(/did not confirm/)).toBeVisible();
    await expect(page.getByRole(role, { name })).toBeChecked({ checked: !checked });
    await device.heldBy('owner');
    await device.press('Retry');
    await expect(page.getByRole(role, { name })).toBeChecked({ checked });
  };
  await change('Lock the app', 'switch', true);
  await change('Show titles and names', 'switch', true);
  await change('5 min', 'radio', true);
  await expectAccessible(page);

  await world.advance(3 * SECOND);
  await device.heldBy('stranger');
  for (const [name, seconds] of [
    ['5 min', 300],
    ['1 min', 60],
    ['30 sec', 30],
    ['Immediately', 0],
  ] as const) {
    await device.press(name, 'radio');
    await expect(page.getByRole('radio', { name })).toBeChecked();
    if (seconds > 0) await device.stayAway((seconds - 15) * SECOND);
    await device.expectOpen();
    await device.stayAway(seconds * SECOND);
    await expect(page.getByText(/did not confirm/)).toBeVisible();
    await device.unlock();
    await device.heldBy('stranger');
  }

  await device.stayAway(0);
  await expect(page.getByText(/did not confirm/)).toBeVisible();
  await device.heldBy('owner');
  await device.press(/^Unlock/);
  await device.expectOpen();
  await device.heldBy('stranger');
  await device.stayAway(0);
  await expect(page.getByText(/did not confirm/)).toBeVisible();
  await device.unlock();

  await device.heldBy('nobody');
  await device.press('Lock the app', 'switch');
  await device.stayAway(2 * MINUTE);
  await device.expectLocked();
  await world.advance(5 * SECOND);
  await device.unlock();
  await expect(page.getByRole('switch', { name: 'Lock the app' })).toBeChecked();

  await device.profile.context.setOffline(true);
  await device.press('Lock now');
  await device.expectLocked();
  await device.press('Unlock with this device');
  await device.expectOpen();
  await change('Lock the app', 'switch', false);
});

test('L27, L37: a lost credential stays locked; signing in again makes a new one and keeps unsent items', async ({
  world,
}) => {
  const { device, page } = await deviceWithLock(world);
  await page.route('**/schedules/*', (route) => route.abort());
  await device.press('Add schedule');
  await page.getByLabel('Title', { exact: true }).fill('Written offline');
  await device.press('Save');
  await expect(row(page, 'Written offline')).toContainText('Not sent yet');

  await device.loseCredential();
  await device.stayAway(2 * MINUTE);
  await expect(page.getByText(/did not confirm/)).toBeVisible();
  await device.expectLocked();
  await device.press('Sign in again');
  await expect(page.getByRole('alertdialog')).toContainText('Anything half-written is lost');
  await page.route('/auth/options', (route) => route.abort(), { times: 1 });
  await device.press('Sign out');
  await expect(page.getByText(/Nothing was removed/)).toBeVisible();
  await device.press('Sign out');
  await expect(page.getByLabel('Name for local sign-in')).toBeVisible();
  await page.unrouteAll();
  await device.heldBy('stranger');
  await signIn(device);
  await expect(page.getByText(/did not confirm/)).toBeVisible();
  await device.unlock();
  await expect(row(page, 'Written offline')).toBeVisible();
});
