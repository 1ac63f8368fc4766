// Signing in and out, spaces and the Inbox, through the screens.
import Constants from 'expo-constants';
import { randomUUID } from 'node:crypto';
import { providers } from './doubles/providers';
import { shareSheet } from './doubles/share';
import {
  app,
  clock,
  control,
  editSchedule,
  fill,
  fireEvent,
  linking,
  makeFamily,
  makePerson,
  makeSchedule,
  makeSpace,
  network,
  screen,
  see,
  seeNo,
  settle,
  sqlite,
  tap,
} from './harness';

const buttonsNamed = (name: string | RegExp) => screen.queryAllByRole('button', { name });

async function finishProfile(birthYear: string) {
  await fill('Display name', 'Mina');
  await fill('Birth year', birthYear);
  await tap('Get started');
}

describe('signing in', () => {
  /** The server presents itself as a real one, and its local issuer signs what the providers hand back. */
  async function launchWithProviders() {
    const [issuer, subject, send] = [await makePerson(), randomUUID(), fetch];
    const sign = jest.fn((provider: string, nonce?: string) =>
      issuer.call('POST', '/local/token', { provider, subject, nonce }),
    );
    providers.issue = async (provider, nonce) => (await sign(provider, nonce)).token;
    Object.assign(Constants.expoConfig!.extra!, {
      kakaoNativeAppKey: 'key',
      googleWebClientId: 'w',
      googleIosClientId: 'i',
    });
    const options = { ok: true, json: async () => ({ local: false, providers: ['kakao', 'apple'] }) } as Response;
    globalThis.fetch = async (url, init) => (String(url).endsWith('/auth/options') ? options : send(url, init));
    await app.launch();
    return sign;
  }

  test('a real server offers what it shares with the phone, and backing out says nothing', async () => {
    await launchWithProviders();
    await control('Continue with Kakao');
    expect(buttonsNamed(/^Continue with/)).toHaveLength(host.platform === 'ios' ? 2 : 1);
    await seeNo(/local sign-in|sample/);
    providers.failure = 'cancel';
    await tap('Continue with Kakao');
    expect([network.count(/login/), buttonsNamed('Retry').length]).toEqual([0, 0]);

    providers.failure = 'Misconfigured';
    await tap('Continue with Kakao');
    await see(/Kakao.*Misconfigured/);
    providers.failure = null;
    await tap('Retry');
    await see('Nice to meet you');
  });

  if (host.platform === 'ios') {
    test('coming back from KakaoTalk without answering frees the buttons, and a slow answer is waited for', async () => {
      await launchWithProviders();
      providers.kakaoTalk = 'waiting';
      await tap('Continue with Kakao');
      await app.leave();
      await app.return();
      await clock.advance(2000);
      expect(buttonsNamed('Retry')).toEqual([]);

      await tap('Continue with Kakao');
      expect(providers.kakaoLogins).toEqual(['talk', 'talk']);
      await app.leave();
      await app.return();
      linking.open('kakaokey://oauth?code=granted');
      await clock.advance(10_000);
      expect(app.path).toBe('/sign-in');
      providers.answerKakaoTalk();
      await see('Nice to meet you');
    });
  }

  test('a token that runs out while the profile is open is renewed, and the form is kept', async () => {
    const sign = await launchWithProviders();
    await tap('Continue with Kakao');
    await see('Nice to meet you');
    await clock.sleep(2 * 60 * 60_000);
    await finishProfile('１９８５년');
    await tap('Settings');
    await see('Signed in with Kakao');
    expect(sign).toHaveBeenCalledTimes(2);
  });

  test('a local name brings the same account back however it is typed', async () => {
    const mina = await makePerson('Mina', 'mina kim');
    await makeSchedule(mina);
    await app.launch();
    await tap('Continue with Kakao');
    await see('This can’t be empty.');
    await fill('Name for local sign-in', '  ＭINA   Kim ');
    await tap('Continue with Kakao');
    await see('Dentist');
  });

  test('a year that is no birth year is refused beside its field, and going back asks first', async () => {
    await app.launch();
    await fill('Name for local sign-in', 'Newcomer');
    await tap('Continue with Google');
    await finishProfile('2031');
    await see(/in four digits/);
    await tap('Back');
    await tap('Keep editing');
    expect(screen.getByDisplayValue('2031')).toBeTruthy();
  });

  test('signing out says how many unsent items would be lost', async () => {
    await app.launch({ as: await makePerson() });
    network.goOffline();
    await tap('Add schedule');
    await fill('Title', 'Unsent');
    await tap('Save');
    await tap('Settings');
    await tap('Sign out');
    await see(/^1 item hasn’t been sent/);
    await tap('Cancel');
    expect(app.path).toBe('/settings');
  });
});

describe('spaces', () => {
  test('a retry after a lost answer makes one space, and its invite is shared with its role', async () => {
    const [mina, jun] = [await makePerson(), await makePerson('Jun')];
    await app.launch({ as: mina, link: '/spaces' });
    await tap('Create space');
    await fill('Name', ' Our  family ');
    network.loseAnswer(/POST \/spaces/);
    await tap('Save');
    await tap('Retry');
    await see('Mina (you)');
    expect((await mina.call('GET', '/spaces')).items).toMatchObject([{ name: 'Our family' }]);

    await tap('Viewer');
    await tap('Create invite');
    shareSheet.ending = 'broken';
    await tap('Share code');
    await see(/couldn’t be shared/);
    shareSheet.ending = 'dismissed';
    await tap('Retry');
    await seeNo(/couldn’t be shared/);
    const code = /type (\w{6})\./.exec(shareSheet.messages[0]!)![1];
    expect(await jun.call('POST', '/invites/redeem', { code })).toMatchObject({ role: 'viewer' });
    await see('Jun');
  });

  test('a code is accepted however it is typed, and only the owner may invite', async () => {
    const mina = await makePerson();
    const { code } = await mina.call('POST', '/invites', { spaceId: (await makeSpace(mina)).id, role: 'editor' });
    await app.launch({ as: await makePerson('Jun'), link: '/space/join' });
    await fill('Invite code', ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase());
    await tap('Join');
    await tap('Members');
    await see('Jun (you)');
    await seeNo('Invite someone');
  });

  test('a link to someone else’s space shows nothing of it', async () => {
    const { space } = await makeFamily();
    await app.launch({ as: await makePerson('Stranger'), link: `/space/${space.id}` });
    await seeNo('Our family');
    await tap('See your spaces');
    expect(app.path).toBe('/spaces');
  });
});

describe('the Inbox', () => {
  test('a tap reads one item and opens it; Mark all read clears the rest and the tab’s dot', async () => {
    const { mina, jun, space } = await makeFamily();
    const { id } = await makeSchedule(jun, { spaceId: space.id });
    await app.launch({ as: mina });
    await tap('Inbox, unread items');
    await tap(/^Unread, Dentist, Jun added a schedule/);
    expect(app.path).toBe(`/schedule/${id}`);
    await app.back();
    await control(/^Dentist, Jun added a schedule/);
    expect(buttonsNamed(/^Unread/)).toHaveLength(1);
    await tap('Mark all read');
    await see('you’re all caught up');
    expect([buttonsNamed(/^Unread/), screen.queryByLabelText('Inbox, unread items')]).toEqual([[], null]);
  });

  test('older items load at the end of the list, and the first page can be read offline', async () => {
    const { mina, jun, space } = await makeFamily();
    const schedule = await makeSchedule(jun, { spaceId: space.id, title: 'Plan 0' });
    for (let count = 1; count < 60; count++)
      await jun.call('POST', '/posts', { spaceId: space.id, body: `News ${count}` });
    await editSchedule(jun, schedule, { title: 'Newest' });
    await app.launch({ as: mina, link: '/inbox' });
    await see(/^Newest/);
    const list = () => screen.UNSAFE_root.find(({ type, props }) => String(type) === 'RCTScrollView' && props.data);
    expect(list().props.data.length).toBeLessThan(62);
    for (let page = 0; page < 3; page++) {
      fireEvent(list(), 'endReached');
      await settle();
    }
    expect(list().props.data).toHaveLength(62);

    network.goOffline();
    await app.launch({ link: '/inbox' });
    await see(/^Newest/);
  });
});

test('a cache from a newer release asks for an update, and is left as it is', async () => {
  await app.launch({ as: await makePerson() });
  await app.kill();
  const { db } = sqlite.files.get('cache.db')!;
  db.pragma('user_version = 999');
  const stored = () => sqlite.files.get('cache.db')!.db.serialize().toString('hex');
  const before = stored();

  await app.launch();
  await see('Update the app');
  expect(stored()).toBe(before);
});
