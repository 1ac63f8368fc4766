// What stays hidden and what is kept while the app is locked, its settings, and the owner check for grave steps.
import { router } from 'expo-router';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, DeviceEventEmitter, Keyboard, Linking, Pressable, Text } from 'react-native';
import { addressesOfRoutes } from '../route-tree';
import { pickerDialog } from './doubles/date-picker';
import { screenCapture } from './doubles/screen-capture';
import { shareSheet } from './doubles/share';
import {
  app,
  appState,
  asyncStorage,
  clock,
  eventually,
  fill,
  fireEvent,
  hourFrom,
  linking,
  makePerson,
  makeSchedule,
  makeSpace,
  network,
  notifications,
  schedulesOf,
  screen,
  secureStore,
  see,
  seeNo,
  settle,
  sqlite,
  tap,
} from './harness';
import {
  accountFlag,
  everSeen,
  signInAgain,
  expectLocked,
  expectOpen,
  ios,
  isChecked,
  lockByAbsence,
  MINUTE,
  onScreen,
  ownerPrompt,
  phoneWithSecret,
  reasonsAsked,
  SECOND,
  SECRET,
  stayAway,
  storedPreference,
  unlock,
  unlockedPhone,
} from './lock-setup';
import { useOwnerCheck } from '@/hooks/useOwnerCheck';
import { useShowToast } from '@/contexts/ToastContext';

const BEHIND = { includeHiddenElements: true };

/** Stands where the consent and deletion screens use the owner check. */
function Probe() {
  const checkOwner = useOwnerCheck();
  const notice = useShowToast();
  const [log, setLog] = useState<string[]>([]);
  const attempt = (step: string) => async () => {
    const result = await checkOwner(step);
    setLog((before) => [...before, `${step}: ${result.passed ? 'done' : (result.message ?? 'nothing')}`]);
  };
  const actions = {
    guardianConsent: attempt('guardianConsent'),
    deleteAccount: attempt('deleteAccount'),
    toast: () => notice(`Moved ${SECRET}`),
  };
  Object.assign(probe, actions);
  return (
    <>
      {Object.entries(actions).map(([name, action]) => (
        <Pressable key={name} role="button" aria-label={name} onPress={action} />
      ))}
      <Text testID="log">{log.join('; ')}</Text>
    </>
  );
}
/** The probe's actions, for what starts with no tap. */
const probe: Record<string, () => unknown> = {};
const probeLog = () => screen.getByTestId('log', BEHIND).props.children;

async function openProbe({ lockOn }: { lockOn: boolean }) {
  await (lockOn ? unlockedPhone() : phoneWithSecret());
  await app.launch({ link: '/probe', routes: { '(signed-in)/probe': Probe } });
  if (lockOn) await ownerPrompt.pass();
  await clock.advance(3 * SECOND);
  ownerPrompt.asked = [];
}

const spies: jest.SpyInstance[] = [];
function spy<Target extends object>(target: Target, method: keyof Target) {
  spies.push(jest.spyOn(target as any, method as any).mockClear());
  return spies.at(-1)!;
}
afterEach(() => spies.splice(0).forEach((made) => made.mockClear()));

describe('behind the lock', () => {
  test('no route, opened while locked, puts anything on screen or in the accessibility tree', async () => {
    const { mina, schedule } = await unlockedPhone();
    const space = await makeSpace(mina);
    const addresses = addressesOfRoutes([schedule.id, space.id]);
    expect(addresses).toContain(`/schedule/${schedule.id}/edit`);

    for (const link of addresses) {
      await app.launch({ link });
      expectLocked();
      expect(onScreen.mounted()).toEqual(onScreen.visible());
    }
    await ownerPrompt.pass();
    await lockByAbsence();
    const mounted = new Set<string>();
    for (const address of addresses) {
      await app.open(address);
      expectLocked();
      onScreen.mounted().forEach((text) => mounted.add(text));
      if (router.canDismiss()) await app.back();
    }
    // The screens did open behind the lock, so there was something to hide.
    expect([...mounted]).toEqual(expect.arrayContaining([SECRET, 'Edit schedule', 'Lock now']));
  }, 180_000);

  test('L18, L20: a sheet and its confirmation can be neither seen, tapped nor heard', async () => {
    const { mina, schedule } = await unlockedPhone();
    await app.open(`/schedule/${schedule.id}/edit`);
    await tap('Delete schedule');
    await see('Delete this schedule?');
    await lockByAbsence();
    expectLocked();
    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
      expect.stringMatching(/^Unlock/),
    ]);

    fireEvent.press(screen.getByLabelText('Delete', BEHIND));
    await settle();
    expect(await schedulesOf(mina)).toHaveLength(1);
    await unlock();
    expectOpen('Delete this schedule?');
  });

  test('L18: an open date picker is closed', async () => {
    await unlockedPhone();
    const pickers = () => screen.UNSAFE_root.findAll(({ type }) => type === ('RNDateTimePicker' as string));
    await app.open('/schedule/new');
    await tap('Starts date');
    if (!ios) appState.focus(false);
    await settle();
    expect(ios ? pickers()[0] : pickerDialog.shown).toBeTruthy();
    expectOpen('New schedule');

    await lockByAbsence();
    expectLocked();
    expect(ios ? pickers()[0] : pickerDialog.shown).toBeFalsy();
  });

  test('L18, L31: a toast raised while locked is silent and unseen, and waits for the unlock', async () => {
    await openProbe({ lockOn: true });
    const announce = spy(AccessibilityInfo, 'announceForAccessibility');
    await lockByAbsence();
    probe.toast!();
    await clock.advance(MINUTE);
    expectLocked();
    expect(announce.mock.calls.join()).not.toContain(SECRET);
    await unlock();
    expectOpen(`Moved ${SECRET}`);
  });

  test('L19: the keyboard closes, and does so again if a hidden field takes the focus', async () => {
    await unlockedPhone();
    await app.open('/schedule/new');
    await fill('Title', 'Half a tho');
    const dismiss = spy(Keyboard, 'dismiss');
    await stayAway(10 * SECOND);
    expect(dismiss).not.toHaveBeenCalled();
    await lockByAbsence();
    expect(dismiss).toHaveBeenCalledTimes(1);

    // Testing Library does not bubble events, so the field's ancestors are called as the phone would call them.
    const click = { stopPropagation: jest.fn() };
    for (let view = screen.getByDisplayValue('Half a tho', BEHIND).parent; view; view = view.parent) {
      if (view.type !== ('View' as string)) continue;
      view.props.onFocus?.({});
      view.props.onClickCapture?.(click);
    }
    expect(dismiss).toHaveBeenCalledTimes(2);
    expect(click.stopPropagation).toHaveBeenCalled();
  });

  test('L21: a half-written form comes back on the same screen, in the same native views', async () => {
    await unlockedPhone();
    await app.open('/schedule/new');
    await fill('Title', '치과 예약');
    await fill('Memo', 'Bring the');
    const lineage = () => {
      const views = [];
      for (let view = screen.getByDisplayValue('Bring the', BEHIND).parent; view; view = view.parent) views.push(view);
      return views;
    };
    // A scroll position lives in the native view, which survives unless it is remounted or undisplayed.
    const scrollView = () => lineage().find(({ instance }) => instance?.scrollTo)!.instance;
    const before = scrollView();
    await lockByAbsence();
    for (const view of lineage().filter(({ type }) => typeof type === 'string'))
      expect(view).not.toHaveStyle({ display: 'none' });
    await unlock();
    expect(app.path).toBe('/schedule/new');
    expectOpen('치과 예약');
    expect(scrollView() === before).toBe(true);
  });

  test('L22: of the links opened while locked the last is followed, once, after the unlock', async () => {
    const { schedule } = await unlockedPhone();
    await app.leave();
    await clock.advance(2 * MINUTE);
    linking.open('/settings/lock');
    linking.open(`/schedule/${schedule.id}`);
    await app.return();
    expect(app.path).toBe('/');
    expectLocked();
    await ownerPrompt.pass();
    expect(app.path).toBe(`/schedule/${schedule.id}`);

    await app.back();
    await lockByAbsence();
    await unlock();
    expect(app.path).toBe('/');

    await app.launch({ link: `/schedule/${schedule.id}` });
    expectLocked();
    await ownerPrompt.pass();
    await see('Created by');
  });

  test.each(['running', 'closed'])(
    'L22: a tapped reminder opens its schedule after the unlock (app %s)',
    async (state) => {
      const { mina } = await unlockedPhone();
      const { id } = await makeSchedule(mina, { title: 'Pills', ...hourFrom('09:05'), reminderMin: 0 });
      await eventually(() => expect(notifications.pending).toHaveLength(1));
      await (state === 'closed' ? app.kill() : app.leave());
      await clock.advance(6 * MINUTE);
      notifications.tap(notifications.tray[0]!);
      await (state === 'closed' ? app.launch() : app.return());
      expectLocked();
      expect(app.path).toBe('/');
      await ownerPrompt.pass();
      await see('Created by');
      expect(app.path).toBe(`/schedule/${id}`);
      await app.back();
      expect(app.path).toBe('/');
    },
  );

  test('L23: going back while locked reveals nothing', async () => {
    const { schedule } = await unlockedPhone();
    await app.open(`/schedule/${schedule.id}`);
    await lockByAbsence();
    if (ios) await app.back();
    else {
      const exit = spy(BackHandler, 'exitApp').mockImplementation(() => {});
      DeviceEventEmitter.emit('hardwareBackPress');
      await settle();
      expect(exit).toHaveBeenCalledTimes(1);
      expect(app.path).toBe(`/schedule/${schedule.id}`);
    }
    expectLocked();
  });

  test('L31: 20 s in another app is open; 3 min is locked, and what was begun is there after the unlock', async () => {
    const { mina } = await unlockedPhone();
    await app.open(`/space/${(await makeSpace(mina)).id}?tab=members`);
    await tap('Create invite');
    await tap('Share code');
    expect(shareSheet.messages).toHaveLength(1);
    const code = onScreen.spoken().find((text) => text.startsWith('Invite code'))!;
    // Android's share sheet is another activity. iOS's is part of the app, until an app is picked from it.
    await stayAway(20 * SECOND);
    expectOpen(code);
    await stayAway(3 * MINUTE);
    expectLocked();
    await ownerPrompt.pass();
    expectOpen(code);
  });

  test('L31: a sign-in that is answered after 3 min away is kept, and leads to the lock', async () => {
    const mina = await makePerson('Mina', 'mina');
    await makeSchedule(mina, { title: SECRET });
    await mina.call('PATCH', '/me', { lockEnabled: true });
    await app.launch();
    const answer = network.holdAnswer(/POST \/auth\/login/);
    await fill('Name for local sign-in', mina.subject);
    await tap('Continue with Kakao');
    await app.leave();
    await clock.sleep(3 * MINUTE);
    answer();
    await settle();
    expect(ownerPrompt.asked).toHaveLength(0);
    await app.return();
    expectLocked();
    await ownerPrompt.pass();
    await see(SECRET);
  });
});

describe('notifications', () => {
  const texts = (list: { title: string; body: string }[]) =>
    list.map(({ title, body }) => `${title} ${body}`).join('\n');
  const PRIVATE = /Pills|Swimming|Jun|Our family/;

  test('L24: turning the lock on rewrites pending and shown ones; opting in brings the text back', async () => {
    const { mina } = await phoneWithSecret();
    await makeSchedule(mina, { title: 'Pills', ...hourFrom('09:01'), reminderMin: 0 });
    await makeSchedule(mina, { title: 'Swimming', ...hourFrom('16:00'), reminderMin: 10 });
    await app.launch({ link: '/settings/lock' });
    await clock.advance(2 * MINUTE);
    expect(texts(notifications.tray)).toContain('Pills');
    expect(texts(notifications.pending)).toContain('Swimming');

    await tap('Lock the app');
    await ownerPrompt.pass(['result']);
    expect(texts([...notifications.tray, ...notifications.pending])).not.toMatch(PRIVATE);
    expect(texts(notifications.pending)).toContain('16:00');

    await app.return();
    appState.focus(true);
    await tap('Show titles and names');
    await ownerPrompt.pass(['result']);
    expect(texts(notifications.pending)).toContain('Swimming');
  });

  test.each([false, true])('L24: the background task hides titles and names (storage failing: %s)', async (failing) => {
    const { mina } = await (failing ? phoneWithSecret() : unlockedPhone());
    const jun = await makePerson('Jun');
    const space = await makeSpace(mina, [jun]);
    await app.launch();
    await app.kill();
    const warn = spy(console, 'warn').mockImplementation(() => {});
    asyncStorage.failing.reads = failing;
    Object.assign(notifications, { shown: [], tray: [] });
    await makeSchedule(jun, { spaceId: space.id, title: 'Swimming', ...hourFrom('16:00'), reminderMin: 10 });
    await app.runBackgroundTask();
    warn.mockRestore();
    expect([notifications.shown.length, notifications.pending.length]).toEqual([1, 1]);
    expect(JSON.stringify([notifications.shown, notifications.pending])).not.toMatch(PRIVATE);
  });
});

describe('settings', () => {
  const shielded = () => (ios ? screenCapture.switcherBlur : screenCapture.prevented);

  test('the lock is offered once, and a cancelled check leaves the offer standing', async () => {
    await phoneWithSecret();
    await app.launch();
    await tap('Turn on lock');
    await ownerPrompt.cancel();
    await tap('Not now');
    await seeNo('Keep it private');
    await app.launch();
    expectOpen();
    await seeNo('Keep it private');
  });

  test('L25: turning it on needs a passed check, and then reaches all three copies', async () => {
    const { mina } = await phoneWithSecret();
    await app.launch({ link: '/settings/lock' });
    await tap('Lock the app');
    await ownerPrompt.fail('lockout');
    await see(/Too many tries/);
    expect([await isChecked('Lock the app'), shielded()]).toEqual([false, false]);

    await tap('Lock the app');
    await ownerPrompt.pass();
    expect([await isChecked('Lock the app'), shielded(), await isChecked('1 min')]).toEqual([true, true, true]);
    const copies = [
      storedPreference(mina).enabled,
      JSON.parse(secureStore.values.get('session')!).lockEnabled,
      await accountFlag(mina),
    ];
    expect(copies).toEqual([true, true, true]);
  });

  test('L25: with no screen lock it explains and links to Settings', async () => {
    await phoneWithSecret();
    ownerPrompt.enrolled = 'none';
    const intent = spy(Linking, 'sendIntent').mockResolvedValue(undefined);
    await app.launch();
    await seeNo('Keep it private');
    await app.open('/settings/lock');
    await tap('Lock the app');
    await see(/no screen lock/);
    expect(await isChecked('Lock the app')).toBe(false);
    await tap('Open Settings');
    expect(ios ? linking.settingsOpened : intent.mock.calls.length).toBe(1);

    ownerPrompt.enrolled = 'secret';
    await stayAway(MINUTE);
    await seeNo('Open Settings');
  });

  test('L26: each weakening needs its own fresh check, and tightening needs none', async () => {
    const { mina } = await unlockedPhone();
    await app.open('/settings/lock');
    for (const name of ['5 min', 'Show titles and names', 'Lock the app']) {
      const before = await isChecked(name);
      await tap(name);
      await ownerPrompt.cancel();
      expect(await isChecked(name)).toBe(before);
      await tap(name);
      await ownerPrompt.pass();
      expect(await isChecked(name)).toBe(!before);
      if (name === '5 min') await tap('30 sec');
    }
    const reasons = ['Wait longer before locking', 'Show details in notifications', 'Turn off the app lock'];
    expect(reasonsAsked()).toEqual(reasons.flatMap((reason) => [reason, reason]));
    expect(storedPreference(mina)).toMatchObject({ enabled: false, delaySeconds: 30, showText: false });
    expect(shielded()).toBe(false);
  });

  test('L26: turned off while offline it stays off, and the account hears later', async () => {
    const { mina } = await phoneWithSecret();
    await mina.call('PATCH', '/me', { lockEnabled: true });
    await app.launch({ link: '/settings/lock' });
    await ownerPrompt.pass();
    network.goOffline();
    await tap('Lock the app');
    await ownerPrompt.pass();
    await app.launch();
    expectOpen();
    expect(await accountFlag(mina)).toBe(true);
    network.goOnline();
    await stayAway(SECOND);
    expect(await accountFlag(mina)).toBe(false);
    await app.launch();
    expectOpen();
  });

  test('L26: another device can turn the lock on here, but not off', async () => {
    const { mina } = await phoneWithSecret();
    await app.launch();
    await mina.call('PATCH', '/me', { lockEnabled: true });
    await eventually(expectLocked);
    await mina.call('PATCH', '/me', { lockEnabled: false });
    await settle();
    expectLocked();
    await app.launch();
    expectLocked();
  });

  test('a change that cannot be saved says so, and leaves the lock on', async () => {
    await unlockedPhone();
    await app.open('/settings/lock');
    const warn = spy(console, 'warn').mockImplementation(() => {});
    asyncStorage.failing.writes = true;
    await tap('Lock the app');
    await ownerPrompt.pass();
    await see(/could not be saved/);
    await app.launch();
    expectLocked();
    warn.mockRestore();
  });

  test('L34: a chosen delay outlasts a relaunch, and Lock now waits for the button', async () => {
    await unlockedPhone();
    await app.open('/settings/lock');
    await tap('Immediately');
    await tap('Lock now');
    await clock.advance(MINUTE);
    expectLocked();
    expect(ownerPrompt.asked).toHaveLength(0);
    await app.launch();
    await ownerPrompt.pass();
    await clock.advance(3 * SECOND);
    await stayAway(0);
    expectLocked();
  });

  test('L27: with the screen lock removed it stays locked; signing in again gets in, with unsent items', async () => {
    const { mina } = await unlockedPhone();
    await mina.call('PATCH', '/me', { lockEnabled: true });
    network.goOffline();
    await app.open('/schedule/new');
    await fill('Title', 'Written offline');
    await tap('Save');
    ownerPrompt.enrolled = 'none';
    await stayAway(2 * MINUTE);
    expectLocked();
    await see(/no screen lock/);
    await see('Open Settings');

    await tap('Sign in again');
    network.goOnline();
    network.requests = [];
    expect(await everSeen(onScreen.visible, () => tap('Sign out'))).not.toMatch(/Divorce|Written/);
    expect([app.path, network.count(/^PUT/)]).toEqual(['/sign-in', 0]);
    await signInAgain(mina);
    await see(SECRET);
    expect((await schedulesOf(await makePerson('Mina', mina.subject))).map(({ title }) => title)).toContain(
      'Written offline',
    );
    await app.launch();
    expectOpen();

    ownerPrompt.enrolled = 'biometric';
    await app.launch();
    expectLocked();
  });

  test('L27: signing in again is no way round a check that the device can still make', async () => {
    const { mina, schedule } = await unlockedPhone();
    await app.open(`/schedule/${schedule.id}/edit`);
    await tap('Delete schedule');
    await stayAway(2 * MINUTE);
    await ownerPrompt.fail('not_available');
    await tap('Sign in again');
    // The question that was open names the schedule, and must not be left standing over Sign-in.
    expect(await everSeen(onScreen.visible, () => tap('Sign out'))).not.toContain(SECRET);
    await signInAgain(mina);
    expectLocked();
  });

  test('L33: the cache is keyed from secure storage; with the key lost it is dropped and fetched again', async () => {
    await unlockedPhone();
    const key = secureStore.values.get('cache-key')!;
    expect(key).toMatch(/^[0-9a-f]{64}$/);
    expect([...sqlite.files.values()].map((file) => file.key)).toEqual([`"x'${key}'"`]);

    secureStore.values.delete('cache-key');
    await app.launch();
    await ownerPrompt.pass();
    await see(SECRET);
    expect(sqlite.files.get('cache.db')!.key).toBe(`"x'${secureStore.values.get('cache-key')}'"`);
    expect(secureStore.values.get('cache-key')).not.toBe(key);
  });

  test('L33: a key that cannot be read just now costs no data, and a build without SQLCipher stores none', async () => {
    await phoneWithSecret();
    const warn = spy(console, 'warn').mockImplementation(() => {});
    await app.launch();
    network.goOffline();
    secureStore.failing.reads = /cache-key/;
    await app.launch();
    secureStore.failing.reads = false;
    await tap('Retry');
    await see(SECRET);

    await app.kill();
    sqlite.files.clear();
    Object.assign(sqlite, { cipher: false, log: [] });
    await app.launch();
    await see('Retry');
    expect(sqlite.log).toEqual([]);
    warn.mockRestore();
  });
});

describe('the owner check for grave steps', () => {
  test('L29: with the lock off consent still asks; cancelling does nothing, and a double tap asks once', async () => {
    await openProbe({ lockOn: false });
    await tap('guardianConsent');
    await ownerPrompt.cancel();
    expect(probeLog()).toBe('guardianConsent: nothing');
    await tap('guardianConsent');
    await tap('guardianConsent');
    await ownerPrompt.pass();
    expect(probeLog().match(/done/g)).toHaveLength(1);
    expect(reasonsAsked()).toEqual(['Give consent as the guardian', 'Give consent as the guardian']);

    ownerPrompt.enrolled = 'none';
    await tap('deleteAccount');
    expect(probeLog()).toMatch(/deleteAccount: This device has no screen lock/);
  });

  test('L29: asked while another prompt is open, it waits and gets a check of its own', async () => {
    await openProbe({ lockOn: true });
    await stayAway(2 * MINUTE);
    probe.guardianConsent!();
    await ownerPrompt.pass();
    expect(probeLog()).toBe('');
    probe.deleteAccount!();
    await ownerPrompt.cancel();
    await ownerPrompt.pass();
    expect(reasonsAsked()).toEqual(['Unlock your calendar', 'Give consent as the guardian', 'Delete your account']);
    expect(probeLog()).toBe('guardianConsent: nothing; deleteAccount: done');
  });

  test.each(['is cancelled', 'passes late', 'never ends'])(
    'L30: 2 min away during a consent prompt that %s locks',
    async (ending) => {
      await openProbe({ lockOn: true });
      await tap('guardianConsent');
      await app.leave();
      if (ending === 'is cancelled') await ownerPrompt.fail(ios ? 'system_cancel' : 'user_cancel', ['result']);
      await clock.advance(2 * MINUTE);
      if (ending === 'passes late') await ownerPrompt.pass(['result']);
      await app.return();
      expectLocked();
      expect(reasonsAsked().at(-1)).toBe('Unlock your calendar');
      await ownerPrompt.pass();
      expect(probeLog()).toMatch(/^guardianConsent: (?!done)/);
    },
  );
});
