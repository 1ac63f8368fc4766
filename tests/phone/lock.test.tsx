// When the app locks and what opens it: launch, absence, clocks, the prompt and failing storage.
import type { PromptStep } from './doubles/local-authentication';
import {
  app,
  appState,
  asyncStorage,
  clock,
  control,
  haptics,
  makePerson,
  network,
  screen,
  secureStore,
  see,
  settle,
  sqlite,
  tap,
} from './harness';
import { nextTurn } from './harness/process';
import {
  everSeen,
  expectCovered,
  expectLocked,
  expectOpen,
  ios,
  lockByAbsence,
  MINUTE,
  onScreen,
  ownerPrompt,
  phoneWithSecret,
  preferenceKey,
  SECOND,
  SECRET,
  stayAway,
  storedPreference,
  unlock,
  UNLOCK,
  UNLOCK_BY_CODE,
  unlockedPhone,
} from './lock-setup';

let warnings: jest.SpyInstance;
beforeEach(() => {
  warnings = jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => warnings.mockRestore());

describe('launch and absence', () => {
  test('check 11: after two minutes in the background the prompt comes before any content', async () => {
    await phoneWithSecret();
    await app.launch();
    await tap('Turn on lock');
    await ownerPrompt.pass();
    expectOpen();

    await app.leave();
    await clock.advance(2 * MINUTE);
    expect(await everSeen(onScreen.visible, app.return)).not.toContain(SECRET);
    expect(ownerPrompt.open).not.toBeNull();
    expectLocked();

    await ownerPrompt.pass();
    expectOpen();
    expect(haptics.at(-1)).toBe('success');
  });

  test('L1: with slow storage no frame of the launch holds content, and one prompt opens by itself', async () => {
    await unlockedPhone();
    await app.kill();
    const mounted = await everSeen(onScreen.mounted, async () => {
      const releases = [secureStore.hold(), asyncStorage.hold()];
      await app.launch();
      for (const release of releases) {
        expectCovered();
        await clock.advance(2 * SECOND);
        release();
        await settle();
      }
      await clock.advance(5 * SECOND);
    });
    expect(mounted).not.toMatch(new RegExp(`${SECRET}|Calendar`));
    expect(ownerPrompt.asked).toHaveLength(1);
    await ownerPrompt.pass();
    expectOpen();
  });

  test('L2: 59 s away is open; 60 s and 2 min are locked', async () => {
    await unlockedPhone();
    await stayAway(59 * SECOND);
    expectOpen();
    expect(ownerPrompt.asked).toHaveLength(0);
    for (const ms of [60 * SECOND, 2 * MINUTE]) {
      await stayAway(ms);
      expectLocked();
      await ownerPrompt.pass();
      expectOpen();
    }
  });

  test('L9: no prompt opens in the background, even when the system launches the app there', async () => {
    await unlockedPhone();
    await app.leave();
    await clock.advance(10 * MINUTE);
    await app.runBackgroundTask();
    expect(ownerPrompt.asked).toHaveLength(0);
    await app.return();
    expect(ownerPrompt.asked).toHaveLength(1);

    await app.launch({ wait: false });
    await app.leave();
    expect(ownerPrompt.asked).toHaveLength(1);
    await app.return();
    expect(ownerPrompt.asked).toHaveLength(2);
  });

  test('L10: a system panel draws the cover at once, and coming straight back asks nothing', async () => {
    await unlockedPhone(0);
    const panel = (open: boolean) => (ios ? appState.set(open ? 'inactive' : 'active') : appState.focus(!open));
    panel(true);
    await nextTurn();
    expectCovered();
    await clock.advance(3 * SECOND);
    panel(false);
    await settle();
    expectOpen();
    expect(ownerPrompt.asked).toHaveLength(0);

    panel(true);
    await clock.advance(MINUTE);
    panel(false);
    await settle();
    expectLocked();
  });

  test('L14: leaving and returning at once, or killing the app, does not lift a lock', async () => {
    await unlockedPhone();
    await lockByAbsence();
    for (let round = 0; round < 2; round += 1) {
      await stayAway(0);
      expectLocked();
    }
    await app.launch();
    expectLocked();
    await ownerPrompt.pass();
    await app.launch();
    expectLocked();
  });

  test.each([0, 30, 60, 300])('L34: a delay of %i s is obeyed', async (seconds) => {
    await unlockedPhone(seconds);
    if (seconds > 0) {
      await stayAway(seconds * SECOND - 1);
      expectOpen();
    }
    await stayAway(seconds * SECOND);
    expectLocked();
  });

  test('with the lock off nothing is covered or asked', async () => {
    await phoneWithSecret();
    await app.launch();
    await app.leave();
    await clock.advance(10 * MINUTE);
    expectOpen();
    await app.return();
    expectOpen();
    expect(ownerPrompt.asked).toHaveLength(0);
  });
});

describe('clocks', () => {
  test.each([
    ['before the moment of leaving', 5 * SECOND, -60 * MINUTE],
    ['so that two minutes look like ten seconds', 2 * MINUTE, -110 * SECOND],
    ['by less than the time away', 30 * SECOND, -10 * SECOND],
  ])('L11: a clock set back %s locks', async (_how, awayMs, shiftMs) => {
    await unlockedPhone();
    await app.leave();
    await clock.advance(awayMs);
    clock.shiftWall(shiftMs);
    await app.return();
    expectLocked();
  });

  test('L12: an hour of sleep locks, though the monotonic clock moved 5 s', async () => {
    await unlockedPhone();
    await app.leave();
    await clock.advance(5 * SECOND);
    await clock.sleep(60 * MINUTE);
    await app.return();
    expectLocked();
  });

  test('L13: a new zone, or daylight saving, during 10 s away leaves it open', async () => {
    await unlockedPhone();
    await app.leave();
    clock.setZone('America/New_York');
    await clock.advance(10 * SECOND);
    await app.return();
    expectOpen('Calendar');

    await clock.startAt('2027-03-14T01:59:55');
    await stayAway(10 * SECOND);
    expect(new Date().getHours()).toBe(3);
    expectOpen('Calendar');
    expect(ownerPrompt.asked).toHaveLength(0);
  });
});

describe('the prompt', () => {
  test.each(ios ? [false] : [false, true])(
    'L3: cancelling stays locked with no loop (old Android: %s)',
    async (old) => {
      await unlockedPhone();
      ownerPrompt.oldAndroid = old;
      await lockByAbsence();
      await clock.advance(MINUTE);
      expectLocked();
      expect(ownerPrompt.asked).toHaveLength(1);

      await tap(UNLOCK);
      await tap(UNLOCK);
      expect(ownerPrompt.asked).toHaveLength(2);
      await ownerPrompt.pass();
      expectOpen();
    },
  );

  test('L4: a prompt that the system interrupts comes back on the next return', async () => {
    await unlockedPhone();
    await stayAway(2 * MINUTE);
    await app.leave();
    await ownerPrompt.fail(ios ? 'system_cancel' : 'user_cancel', ['result']);
    await clock.advance(10 * SECOND);
    expect(ownerPrompt.asked).toHaveLength(1);
    await app.return();
    expect(ownerPrompt.asked).toHaveLength(2);

    // A suspended app hears of the interruption only after it is back.
    await stayAway(10 * SECOND);
    await ownerPrompt.fail(ios ? 'system_cancel' : 'app_cancel', ['result']);
    expect(ownerPrompt.asked).toHaveLength(3);
    await ownerPrompt.pass();
    expectOpen();
  });

  const ORDERS: PromptStep[][] = [
    ['away', 'result', 'back'],
    ['away', 'back', 'result'],
    ['result', 'away', 'back'],
  ];
  test.each([0, 30, 60, 300])(
    'L5: at %i s, its own app-state events in any order bring no second prompt',
    async (seconds) => {
      await unlockedPhone(seconds);
      ownerPrompt.movesApp = false;
      for (const oldAndroid of ios ? [false] : [false, true]) {
        for (const order of ORDERS) {
          Object.assign(ownerPrompt, { oldAndroid, asked: [] });
          await stayAway(5 * MINUTE);
          await ownerPrompt.pass(order);
          await clock.advance(3 * SECOND);
          expectOpen();
          expect(ownerPrompt.asked).toHaveLength(1);
        }
      }
    },
  );

  test('L5: at Immediately, taking 15 s over the passcode for a setting does not lock', async () => {
    await unlockedPhone(0);
    await app.open('/settings/lock');
    ownerPrompt.oldAndroid = !ios;
    for (const order of ORDERS.slice(0, 2)) {
      await tap('Show titles and names');
      await clock.advance(15 * SECOND);
      await ownerPrompt.pass(order.slice(1));
      expectOpen('Anyone who sees a notification can read it.');
      await tap('Show titles and names');
    }
    expect(ownerPrompt.asked).toHaveLength(2);
  });

  test('L6: every prompt offers the passcode, and after a lockout the screen leads with it', async () => {
    await unlockedPhone();
    for (const error of ['lockout', ios ? 'authentication_failed' : 'unable_to_process']) {
      await stayAway(2 * MINUTE);
      await control(UNLOCK);
      await ownerPrompt.fail(error);
      expect(haptics.at(-1)).toBe('error');
      await tap(UNLOCK_BY_CODE);
      await ownerPrompt.pass();
      expectOpen();
    }
    expect(ownerPrompt.asked.map((options) => options.disableDeviceFallback)).toEqual([false, false, false, false]);
  });

  const ERRORS: [string, RegExp][] = [
    ['user_cancel', /cancelled\. Try again/],
    ['app_cancel', /interrupted\. Try again/],
    ['lockout', /Too many tries\. Use your device passcode/],
    ['not_available', /not available right now\. Try again with your device passcode/],
    ['a_string_from_a_later_release', /could not run the check\. Try again/],
    ...((ios
      ? [
          ['system_cancel', /interrupted\. Try again/],
          ['user_fallback', /enter your device passcode/],
          ['authentication_failed', /not recognised\. Try again/],
          ['not_enrolled', /Try again with your device passcode/],
          ['passcode_not_set', /no screen lock.*Set one in Settings/],
          ['invalid_context', /could not run the check\. Try again/],
          ['missing_usage_description', /Try again with your device passcode/],
          ['unknown: -1000, UI activation timed out', /could not run the check\. Try again/],
        ]
      : [
          ['not_enrolled', /no screen lock.*Set one in Settings/],
          ['timeout', /timed out\. Try again/],
          ['no_space', /Try again with your device passcode/],
          ['unable_to_process', /not recognised\. Try again/],
          ['unknown', /could not run the check\. Try again/],
        ]) as [string, RegExp][]),
  ];
  test('L7: each error, an unknown one and a rejection stay locked and say what to do', async () => {
    await unlockedPhone();
    await lockByAbsence();
    for (const [error, advice] of ERRORS) {
      await tap(/^Unlock/);
      await ownerPrompt.fail(error);
      await see(advice);
      expectLocked();
      expect(ownerPrompt.open).toBeNull();
    }
    await tap(/^Unlock/);
    await ownerPrompt.reject();
    await see(/could not run the check\. Try again/);
    expectLocked();
    await unlock();
    expectOpen();
  });

  test('L8: the button recovers from a prompt that never settles, whose late result is ignored', async () => {
    await unlockedPhone();
    await stayAway(2 * MINUTE);
    const answerLate = await ownerPrompt.vanish();
    await clock.advance(5 * SECOND);
    await tap(UNLOCK);
    answerLate({ success: true });
    await settle();
    expectLocked();
    await ownerPrompt.pass();
    expectOpen();
  });

  test.each([[['result', 'back']], [['back', 'result']]])(
    'L8: a success that reaches a suspended app an hour late opens nothing (%j)',
    async (order) => {
      await unlockedPhone();
      await stayAway(2 * MINUTE);
      const { resolve } = ownerPrompt.open!;
      ownerPrompt.open = null;
      await app.leave();
      await clock.sleep(60 * MINUTE);
      for (const step of order) await (step === 'back' ? app.return() : (resolve({ success: true }), settle()));
      expectLocked();
      await ownerPrompt.pass();
      expectOpen();
    },
  );

  test('L28: the button names the method that the device has', async () => {
    await unlockedPhone();
    const devices = [
      // A passcode-only phone, and an iPhone that was denied Face ID: the sensor is there but may not be used.
      { enrolled: 'secret', sensors: [], label: UNLOCK_BY_CODE },
      { enrolled: 'secret', sensors: [2], label: UNLOCK_BY_CODE },
      { enrolled: 'biometric', sensors: [1], label: ios ? 'Unlock with Touch ID' : 'Unlock with fingerprint' },
      { enrolled: 'biometric', sensors: [2], label: ios ? 'Unlock with Face ID' : 'Unlock with your face' },
      ...(ios ? [] : [{ enrolled: 'biometric', sensors: [1, 2], label: 'Unlock with biometrics' }]),
    ];
    for (const { label, ...device } of devices) {
      Object.assign(ownerPrompt, device);
      await lockByAbsence();
      await tap(label);
      await ownerPrompt.pass();
      expectOpen();
    }
  });

  test.each(['goOffline', 'hang'] as const)('L32: locking and unlocking need no server (%s)', async (fault) => {
    await unlockedPhone();
    await app.open('/settings/lock');
    network[fault]();
    await settle();
    network.requests = [];
    await tap('Lock now');
    expectLocked();
    await tap(UNLOCK);
    await ownerPrompt.pass(['result']);
    expectOpen('Lock now');
    expect(network.requests).toEqual([]);

    await app.launch();
    await ownerPrompt.pass();
    expectOpen();
  });

  test('unlocking shows the same screen before the prompt has faded, with no query and no render of it', async () => {
    await unlockedPhone();
    await stayAway(2 * MINUTE);
    const drawn = () => screen.getAllByText(SECRET, { includeHiddenElements: true })[0]!.props;
    const before = drawn();
    sqlite.log = [];
    ownerPrompt.open!.resolve({ success: true });
    ownerPrompt.open = null;
    await nextTurn();
    await nextTurn();
    expectOpen();
    expect(drawn()).toBe(before);
    expect(sqlite.log).toEqual([]);
  });
});

describe('storage', () => {
  const FAULTS = {
    fails: () => (asyncStorage.failing.reads = true),
    'is not JSON': (key: string) => asyncStorage.values.set(key, '{"enabled":fa'),
    'has the wrong shape': (key: string) => asyncStorage.values.set(key, '{"enabled":0}'),
    'never answers': () => asyncStorage.hold(),
  };
  test.each(Object.entries(FAULTS))(
    'L15: a preference that %s locks, and a passed check opens',
    async (_how, spoil) => {
      const { mina } = await phoneWithSecret();
      await app.launch();
      expectOpen();
      await app.kill();
      spoil(preferenceKey(mina));
      await app.launch();
      await clock.advance(10 * SECOND);
      expectLocked();
      expect(warnings).toHaveBeenCalled();
      await ownerPrompt.pass();
      expectOpen();
    },
  );

  test('L15: a read that failed once leaves the stored choices as they were', async () => {
    const { mina } = await unlockedPhone(30);
    asyncStorage.failing.reads = true;
    await app.launch();
    await ownerPrompt.pass();
    expect(storedPreference(mina)).toMatchObject({ enabled: true, delaySeconds: 30 });
  });

  test('L15: a session that cannot be read shows nothing, and is locked once it can', async () => {
    await unlockedPhone();
    secureStore.failing.reads = true;
    await app.launch();
    expect(onScreen.mounted()).not.toContain(SECRET);
    secureStore.failing.reads = false;
    expect(await everSeen(onScreen.mounted, () => tap('Retry'))).not.toContain(SECRET);
    expectLocked();
  });

  test('L16: with the keychain kept and AsyncStorage gone it is locked, though the account never heard', async () => {
    const { mina } = await unlockedPhone();
    await mina.call('PATCH', '/me', { lockEnabled: false });
    await settle();
    expect((await mina.call('GET', '/me')).user.lockEnabled).toBe(false);
    asyncStorage.values.clear();
    await app.launch();
    expectLocked();

    // Android's uninstall takes the session too, which makes it a fresh sign-in.
    if (ios) await app.uninstall();
    await app.launch();
    expectLocked();
    await ownerPrompt.pass();
    await see(SECRET);
  });

  test('L17: signing in afresh to an account with the lock on asks before any content', async () => {
    const { mina } = await phoneWithSecret();
    await mina.call('PATCH', '/me', { lockEnabled: true });
    await app.uninstall();
    secureStore.values.clear();
    await app.launch();
    const again = await makePerson('Mina', mina.subject);
    const mounted = await everSeen(onScreen.mounted, async () => {
      await app.runtime.session.begin(again);
      await settle();
    });
    expect(mounted).not.toContain(SECRET);
    expectLocked();
    await ownerPrompt.pass();
    await see(SECRET);
    expect(storedPreference(mina).enabled).toBe(true);
  });
});
