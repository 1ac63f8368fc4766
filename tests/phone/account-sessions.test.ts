// Who may change the account from a phone, and what a phone keeps once its session has ended: nothing but unsent items.
import {
  app,
  asyncStorage,
  backgroundTasks,
  callerWith,
  clock,
  eventually,
  fill,
  hourFrom,
  makeFamily,
  makePerson,
  makeSchedule,
  network,
  notifications,
  ownerPrompt,
  screen,
  secureStore,
  see,
  seeNo,
  settle,
  sqlite,
  tap,
  type Person,
} from './harness';
import { MINUTE, reasonsAsked, SECOND, signInAgain } from './lock-setup';

const providersOf = async ({ call }: Pick<Person, 'call'>) =>
  (await call('GET', '/me')).identities.map(({ provider }: any) => provider);
const rowsOf = (table: string) => [...sqlite.files.values()][0]!.db.prepare(`SELECT * FROM ${table}`).all();

/** Mina's Kakao session, a second one that Google opened, and a reminder an hour from now. */
async function withGoogle(subject?: string) {
  const mina = await makePerson('Mina', subject);
  await makeSchedule(mina, { ...hourFrom(Date.now() + 60 * MINUTE), reminderMin: 0 });
  const proof = {
    provider: 'google',
    ...(await mina.call('POST', '/local/token', { provider: 'google', subject: mina.subject })),
  };
  await mina.call('POST', '/auth/link', proof);
  const signedIn = await mina.call('POST', '/auth/login', proof);
  return { mina, byGoogle: { ...mina, ...signedIn, call: callerWith(signedIn.sessionToken) } as Person };
}

async function continueWith(provider: string, name: string) {
  await fill('Name for local sign-in', name);
  await tap(`Continue with ${provider}`);
}

function expectWiped() {
  expect([rowsOf('schedules'), rowsOf('documents'), notifications.pending]).toEqual([[], [], []]);
  expect(secureStore.values.has('session')).toBe(false);
}

test('C27: linking and unlinking need the owner check and a recent sign-in, and outlast lost answers', async () => {
  const mina = await makePerson('Mina', 'owner');
  await clock.sleep(11 * MINUTE);
  await app.launch({ as: mina, link: '/settings/accounts' });
  await continueWith('Google', 'stranger');
  await ownerPrompt.cancel();
  expect(network.count(/^POST/)).toBe(0);
  await tap('Continue with Google');
  await ownerPrompt.pass();
  await continueWith('Kakao', 'stranger');
  await see(/isn’t one of your linked accounts/);
  await tap('Cancel');
  expect(await providersOf(mina)).toEqual(['kakao']);

  await continueWith('Google', 'owner');
  await ownerPrompt.pass();
  network.loseAnswer(/^POST \/auth\/confirm/);
  await continueWith('Kakao', 'owner');
  network.loseAnswer(/^POST \/auth\/link/);
  await tap('Retry');
  await tap('Retry');
  await ownerPrompt.pass();
  await see('Google is linked');

  await clock.advance(11 * MINUTE);
  for (const answer of [ownerPrompt.cancel, ownerPrompt.pass]) {
    await tap('Unlink, Google');
    await tap('Unlink');
    await answer();
    expect(await providersOf(mina)).toEqual(['kakao', 'google']);
  }
  network.loseAnswer(/^DELETE \/auth\/link/);
  await continueWith('Kakao', 'owner');
  await see('At least one social account must stay linked.');
  await seeNo('Retry');
  expect(reasonsAsked()).toEqual([...Array(4).fill('Link another account'), ...Array(2).fill('Unlink an account')]);
});

test('C27, C28: with no screen lock a sign-in stands for the check, and unlinking its own provider signs a phone out', async () => {
  const { mina, byGoogle } = await withGoogle('unlocked');
  ownerPrompt.enrolled = 'none';
  await app.launch({ as: mina, link: '/settings/accounts' });
  await tap('Unlink, Kakao');
  await see(/signed out, this one too/);
  await tap('Unlink');
  expect(await providersOf(mina)).toEqual(['kakao', 'google']);
  await continueWith('Google', mina.subject);
  await see(/This device was signed out/);
  await seeNo('Retry');
  expect(await providersOf(byGoogle)).toEqual(['google']);
});

test('C28: a phone that signed in with Google is signed out and wiped when Google is unlinked elsewhere', async () => {
  const { mina, byGoogle } = await withGoogle();
  await app.launch({ as: byGoogle });
  expect(notifications.pending).toHaveLength(1);
  await mina.call('DELETE', '/auth/link/google');
  await see(/This device was signed out, and its reminders have stopped/);
  expectWiped();
  expect(notifications.shown).toEqual([]);
});

test('a session that ends while its socket is reconnecting is found out by that reconnection', async () => {
  const { mina, byGoogle } = await withGoogle();
  await app.launch({ as: byGoogle });
  network.requests = [];
  network.goOffline();
  network.goOnline();
  await eventually(() => expect(network.count(/^GET \/schedules/)).toBeGreaterThan(0));
  await mina.call('DELETE', '/auth/sessions');
  await see(/This device was signed out/);
});

test.each(['kill', 'leave'] as const)(
  'signed out in the background, it says once that reminders stopped (%s)',
  async (way) => {
    const { mina, byGoogle } = await withGoogle();
    await app.launch({ as: byGoogle });
    await app[way]();
    await mina.call('DELETE', '/auth/sessions');
    for (let runs = 0; runs < 2; runs += 1) await app.runBackgroundTask();
    await settle();
    expectWiped();
    await app.launch();
    const said = [{ title: 'Reminders have stopped' }];
    expect([notifications.shown, notifications.tray]).toMatchObject([said, said]);
    await signInAgain(mina);
    expect([notifications.tray.length, notifications.pending.length]).toEqual([0, 1]);
  },
);

test('Devices signs out one device or all the others, behind the owner check and through lost answers', async () => {
  const { mina, byGoogle: lost } = await withGoogle();
  await app.launch({ as: lost });
  await app.kill();
  await clock.sleep(24 * 60 * MINUTE);
  await app.launch({ as: mina, link: '/settings/devices' });
  for (const answer of [ownerPrompt.cancel, ownerPrompt.pass]) {
    await tap(`Sign out, ${host.platform === 'ios' ? 'iPhone or iPad' : 'Android device'}, Last used: Yesterday`);
    await tap('Sign out');
    expect(network.count(/^DELETE/)).toBe(0);
    network.loseAnswer(/^DELETE \/auth\/sessions\//);
    await answer();
  }
  await seeNo(/Last used/);
  await expect(lost.call('GET', '/me')).rejects.toThrow('401');

  const laptop = await makePerson('Mina', mina.subject);
  await see('Other device');
  network.loseAnswer(/^DELETE \/auth\/sessions$/);
  await tap('Sign out all other devices');
  await tap('Sign out');
  await ownerPrompt.pass();
  await tap('Retry');
  await ownerPrompt.pass();
  await seeNo(/Retry|Other device|Sign out all/);
  await expect(laptop.call('GET', '/me')).rejects.toThrow('401');
  expect(app.path).toBe('/settings/devices');
});

const RECONNECTIONS = {
  'with the app open': () => clock.advance(15 * SECOND),
  'at the next launch': () => app.launch(),
  'in the background task': () => app.kill().then(app.runBackgroundTask),
};
test.each(Object.entries(RECONNECTIONS))(
  'C29: a sign-out made offline reaches the server %s',
  async (_when, reconnect) => {
    const { mina } = await withGoogle();
    await app.launch({ as: mina, link: '/settings' });
    network.goOffline();
    await tap('Sign out');
    await tap('Sign out');
    expectWiped();
    await mina.call('GET', '/me');

    network.goOnline();
    await reconnect();
    await expect(mina.call('GET', '/me')).rejects.toThrow('401');
    expect(JSON.stringify([...secureStore.values])).not.toContain(mina.sessionToken);
    expect([[...backgroundTasks.registered], notifications.shown]).toEqual([[], []]);
  },
);

describe('C33: a deletion with no answer', () => {
  /** The phone hears nothing, not even from its socket. */
  async function deleteUnheard(arrives: boolean) {
    const { mina, byGoogle } = await withGoogle();
    await app.launch({ as: mina });
    await tap('Not now');
    await app.open('/settings/delete');
    await tap('Delete my account');
    await tap('Delete');
    network.goOffline();
    await ownerPrompt.pass();
    if (arrives) await mina.call('DELETE', '/account');
    const stored = () => JSON.stringify([...asyncStorage.values, ...secureStore.values]).includes(mina.user.id);
    return { byGoogle, stored };
  }

  test.each(['Retry', 'a restart'])('ends as deleted after %s', async (way) => {
    const { stored } = await deleteUnheard(true);
    network.goOnline();
    await (way === 'Retry' ? tap('Retry').then(() => ownerPrompt.pass()) : app.launch());
    await see('Your account was deleted');
    expectWiped();
    expect([stored(), screen.queryByText('Retry')]).toEqual([false, null]);
  });

  test('is not called done when it never arrived and the session ended another way', async () => {
    const { byGoogle, stored } = await deleteUnheard(false);
    await byGoogle.call('DELETE', '/auth/sessions');
    network.goOnline();
    await clock.advance(15 * SECOND);
    await see(/This device was signed out/);
    expect(stored()).toBe(true);
  });
});

test('C31: someone who turns 14 this year is asked about their birthday, and before it joins through a guardian', async () => {
  const { mina, space } = await makeFamily();
  const consent = { spaceId: space.id, childName: 'Duri', birthYear: 2013, consentVersion: '1' };
  const { code } = await mina.call('POST', '/child-links', consent);
  await app.launch();
  await continueWith('Kakao', 'Duri');
  await fill('Birth year', '2013');
  await tap('Get started');
  await see('Choose one of the two.');
  await tap('Not yet');
  await tap('Get started');
  await fill('Link code', code);
  await tap('Link my account');
  expect(app.runtime.session.state.getState().record?.user).toMatchObject({ kind: 'child', birthYear: 2013 });
});

test('a person corrects their display name, and their spaces see it', async () => {
  const { mina, jun } = await makeFamily();
  await app.launch({ as: mina, link: '/settings' });
  await tap('Change name');
  await fill('Display name', ' ');
  await tap('Save');
  await see('This can’t be empty.');
  await fill('Display name', ' 김민아 ');
  await tap('Save');
  await see('김민아');
  expect((await jun.call('GET', '/me')).spaces[0].members).toContainEqual(
    expect.objectContaining({ displayName: '김민아' }),
  );
});
