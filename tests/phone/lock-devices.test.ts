// The lock across a person's devices, a screen lock that goes and comes back, and quick or partial absences.
import { Dimensions } from 'react-native';
import type { PromptStep } from './doubles/local-authentication';
import {
  app,
  appState,
  asyncStorage,
  clock,
  makePerson,
  network,
  screenCapture,
  see,
  seeNo,
  settle,
  tap,
} from './harness';
import {
  accountFlag,
  expectCovered,
  expectLocked,
  expectOpen,
  ios,
  MINUTE,
  onScreen,
  ownerPrompt,
  phoneWithSecret,
  preferenceKey,
  SECOND,
  SECRET,
  signInAgain,
  stayAway,
  unlockedPhone,
} from './lock-setup';

test('L35: turned off here it stays off whatever another device does, and a fresh sign-in is locked', async () => {
  const { mina } = await phoneWithSecret();
  const other = await makePerson('Mina', mina.subject);
  await other.call('PATCH', '/me', { lockEnabled: true });
  await app.launch({ link: '/settings/lock' });
  await ownerPrompt.pass();
  await other.call('PATCH', '/me', { lockEnabled: false });
  expect(await accountFlag(other)).toBe(true);

  await tap('Lock the app');
  await ownerPrompt.pass();
  for (const lockEnabled of [true, false, true]) {
    await other.call('PATCH', '/me', { lockEnabled });
    await see(lockEnabled ? /off here and on for another of your devices/ : /While any of them has it on/);
    expectOpen('Lock the app');
  }
  await app.launch();
  await stayAway(2 * MINUTE);
  expectOpen();

  await app.runtime.accounts.leave({ keepUnsent: false });
  await signInAgain(mina);
  expectLocked();
});

test('L35: a device that had the lock on in release 0.2.0 counts as having it on', async () => {
  const { mina } = await phoneWithSecret();
  const stored = { enabled: true, delaySeconds: 60, showText: false, offered: true, unsent: false };
  asyncStorage.values.set(preferenceKey(mina), JSON.stringify(stored));
  await app.launch();
  await (await makePerson('Mina', mina.subject)).call('PATCH', '/me', { lockEnabled: false });
  expect(await accountFlag(mina)).toBe(true);
});

test.each(['before leaving', 'while away'])(
  'L36: it says that it is off, until a screen lock is set %s',
  async (when) => {
    const { mina } = await unlockedPhone();
    ownerPrompt.enrolled = 'none';
    await stayAway(2 * MINUTE);
    await tap('Sign in again');
    await tap('Sign out');
    await signInAgain(mina);
    await stayAway(2 * MINUTE);
    expectOpen('App lock is off');
    await tap('Open Settings');
    await see(/lock is off until this device has a screen lock/);

    if (when === 'while away') await app.leave();
    ownerPrompt.enrolled = 'secret';
    await stayAway(2 * MINUTE);
    expectLocked();
    await ownerPrompt.pass();
    expectOpen('Lock now');
    await seeNo(/lock is off/);
  },
);

test('L37: Sign in again asks first, and offline or cancelled it removes nothing', async () => {
  await unlockedPhone();
  ownerPrompt.enrolled = 'none';
  await stayAway(2 * MINUTE);
  await tap('Sign in again');
  await see(/half-written is lost.*reminders stop/);
  expect(onScreen.visible()).not.toContain(SECRET);
  const answer = network.holdAnswer(/^GET \/auth\/options/);
  await tap('Sign out');
  await tap('Cancel');
  answer();
  await settle();
  expectLocked();

  network.goOffline();
  await tap('Sign in again');
  await tap('Sign out');
  await see(/Nothing was removed/);
  ownerPrompt.enrolled = 'secret';
  await stayAway(MINUTE);
  await ownerPrompt.pass();
  expectOpen();
});

test('L38: at Immediately, really leaving within 2 s of an unlock locks', async () => {
  await unlockedPhone(0);
  await stayAway(SECOND);
  // With no `back`, the person leaves while the prompt is still fading.
  const orders: PromptStep[][] = [['result', 'back'], ['back', 'result'], ['result']];
  for (const order of orders) {
    await ownerPrompt.pass(order);
    expectOpen();
    await stayAway(SECOND);
    expectLocked();
  }

  // Before Android 11 the passcode screen makes one such absence of its own, and only that one is forgiven.
  ownerPrompt.oldAndroid = !ios;
  await ownerPrompt.pass(['away', 'result', 'back']);
  expectOpen();
  await stayAway(SECOND);
  expectLocked();
});

if (!ios) {
  const whole = { window: Dimensions.get('window'), screen: Dimensions.get('screen') };
  afterEach(() => Dimensions.set(whole));

  test('L39: in a split screen it stays in view while the other pane is used, and hidden in the switcher', async () => {
    await unlockedPhone(0);
    // A split screen is made from the switcher.
    appState.focus(false);
    await settle();
    expectCovered();
    Dimensions.set({ ...whole, window: { ...whole.window, height: whole.window.height / 2 } });
    await settle();
    expectOpen();

    for (const focused of [true, false, true]) {
      appState.focus(focused);
      await clock.advance(2 * MINUTE);
      expectOpen();
    }
    expect(screenCapture.prevented).toBe(true);
    await app.leave();
    expectCovered();
    await app.return();
    expectLocked();
  });
}
