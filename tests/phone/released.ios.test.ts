// A phone that an earlier release left offline, with a queue, is opened by today's app against that release's database.
import { sqliteDatabase, type TestDatabase } from '../../apps/server/__tests__/databases';
import { phoneRecord, RELEASES, serverRecord, storedText } from '../fixtures/releases';
import { phoneCalendar } from './doubles/calendar';
import {
  app,
  asyncStorage,
  callerWith,
  clock,
  eventually,
  network,
  notifications,
  ownerPrompt,
  screen,
  secureStore,
  see,
  sqlite,
} from './harness';
import { server } from './harness/server';
import { listUnsent } from '@/lib/cache/outbox';

jest.mock('better-sqlite3', () => globalThis.host.require('better-sqlite3'));
jest.mock('pg', () => globalThis.host.require('pg'));

// The recorded events are in the form that iOS gives.
describe.each(RELEASES)('the phone of release %s', (release) => {
  const { at, sessions, answers } = serverRecord(release, 'sqlite');
  const answerTo = (start: string) => answers.find(({ path }) => path.startsWith(start))!;
  // Since 0.3.0 there is a stored series and a queued one, each with two occurrences and the first of them ticked.
  const series = ['0.1.0', '0.2.0'].includes(release) ? [] : ['태권도', 'Unsent 산책'];
  let database: TestDatabase;
  let cache: import('better-sqlite3').Database;

  const onServer = async (path: string): Promise<any[]> => (await callerWith(sessions.mina)('GET', path)).items;

  beforeEach(async () => {
    database = sqliteDatabase();
    await database.run(storedText(release, 'sqlite.sql'));
    await server.startOn({ DATA_DIR: database.settings.dataDir! });
    await clock.startAt(at);

    const { keychain, preferences, events, pending, tray } = phoneRecord(release);
    for (const [key, value] of Object.entries(keychain)) secureStore.values.set(key, value);
    for (const [key, value] of Object.entries(preferences)) asyncStorage.values.set(key, value);
    Object.assign(notifications, { pending, tray });
    Object.assign(phoneCalendar, { events, permission: 'granted' });
    cache = new (host.require('better-sqlite3'))(':memory:').exec(storedText(release, 'cache.sql'));
    sqlite.files.set('cache.db', { db: cache, key: `"x'${keychain['cache-key']}'"` });
  });
  afterEach(() => database.drop());

  test('opens locked, shows everything offline, then sends its queue and goes on from its cursor', async () => {
    network.goOffline();
    await app.launch();
    await see('Locked');
    await ownerPrompt.pass();
    for (const title of ['Dentist', 'Vitamins', 'Bins', 'Picnic', 'Swim', 'Unsent 요가']) await see(title);
    for (const title of series) expect(screen.getAllByRole('checkbox', { name: new RegExp(title) })[0]).toBeChecked();
    expect(screen.queryByText('Regretted')).toBeNull();
    expect([notifications.pending.length, notifications.tray.length]).toEqual([3, 1]);

    await app.open('/ledger');
    await eventually(() => screen.getByLabelText('Income, ₩3,000,000'));
    for (const memo of ['병원', 'Unsent 점심', 'Refused']) await see(memo);
    await app.open('/inbox');
    await see(new RegExp(series[0] ?? 'Swim'));
    await app.open(`/post/${answerTo('/posts').body.items[0].id}`);
    await see(/할머니/);
    await see('See you there');

    network.requests = [];
    network.goOnline();
    await clock.advance(20_000);
    const titles = ['Bins', 'Book club', 'Cinema', 'Dentist', 'Piano', 'Swim', 'Unsent 요가', 'Vitamins', '제주 여행'];
    const sorted = (things: { title: string | null }[]) => things.map(({ title }) => title).sort();
    expect(sorted(await onServer('/schedules'))).toEqual([...titles, 'Piano', ...series].sort());
    expect(sorted(phoneCalendar.events)).toEqual([...titles, ...series, ...series].sort());
    // Picnic's event is removed, and Cinema and what was queued are exported.
    const writes = series.length > 0 ? 5 : 3;
    expect([phoneCalendar.writes, network.count(/^GET \/schedules$|^POST \/imports$/)]).toEqual([writes, 0]);
    for (const { id } of (await onServer('/schedules')).filter(({ repeat }) => repeat)) {
      const occurrences = await onServer(`/schedules/${id}/occurrences?from=2027-03-01&to=2027-03-31`);
      expect(occurrences.map(({ done }) => done)).toEqual([true, false]);
    }
    const memos = (await onServer('/ledger/entries?month=2027-03')).map(({ memo }) => memo);
    expect(memos.filter(Boolean).sort()).toEqual(['Unsent 점심', '병원']);
    expect(await onServer('/inbox')).toContainEqual(expect.objectContaining({ kind: 'reminder', title: 'Vitamins' }));

    const account = await app.runtime.accounts.current();
    expect(await listUnsent(account.cache)).toMatchObject([
      { body: { memo: 'Refused' }, refusal: { field: 'categoryId' } },
    ]);
  });

  test('is refused, and not changed, once a later release has migrated it', async () => {
    cache.pragma('user_version = 999');
    const stored = () => [cache.serialize().toString('hex'), secureStore.values.get('cache-key'), phoneCalendar.writes];
    const before = stored();
    await app.launch();
    await ownerPrompt.pass();
    await see('Update the app');
    await app.runBackgroundTask();
    expect(sqlite.log.filter(({ sql }) => sql.includes('journal_mode'))).toHaveLength(1);
    expect(sqlite.files.get('cache.db')!.db).toBe(cache);
    expect(stored()).toEqual(before);
    expect([notifications.pending.length, secureStore.values.has('session')]).toEqual([3, true]);
  });
});
