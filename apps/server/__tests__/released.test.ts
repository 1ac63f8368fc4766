// A database that an earlier release wrote opens whole, and one from a later release is left alone.
import { RELEASES, serverRecord, storedText } from '@/tests/fixtures/releases';
import { enter } from '../children/__tests__/linking';
import { startServer, type RunningServer } from '../start';
import { Client } from './client';
import { postgresDatabase, sqliteDatabase, type TestDatabase } from './databases';

const { TEST_DATABASE_URL } = process.env;
const dialect = TEST_DATABASE_URL ? 'postgres' : 'sqlite';
const EMPTY_AT_REST = ['backup_mark', 'pending_deletions'];
const byId = (a: { id: string }, b: { id: string }) => a.id.localeCompare(b.id);

describe.each(RELEASES)(`the ${dialect} database of release %s`, (release) => {
  const dump = storedText(release, `${dialect}.sql`);
  const { at, sessions, subject, codes, lostWrite, answers } = serverRecord(release, dialect);
  const tables = [...dump.matchAll(/^CREATE TABLE (?:IF NOT EXISTS |public\.)?"?(\w+)/gim)]
    .map(([, name]) => name!)
    // PostgreSQL's writers only lock `write_turns`.
    .filter((name) => !/^(kysely_|write_turns)/.test(name));
  let database: TestDatabase;
  let server: RunningServer | undefined;

  const start = async () => (server = await startServer({ local: true, ...database.settings, now: () => at }));
  const as = (who: keyof typeof sessions) => new Client(server!.port, sessions[who], () => at);
  async function contents() {
    const found: Record<string, unknown[]> = {};
    for (const table of tables) found[table] = await database.rows(`select * from ${table}`);
    return found;
  }

  beforeEach(async () => {
    database = TEST_DATABASE_URL ? await postgresDatabase(TEST_DATABASE_URL) : sqliteDatabase();
    await database.run(dump);
  });
  afterEach(async () => {
    await server?.close();
    server = undefined;
    await database.drop();
  });

  test('keeps every row, and gives the stored sessions and cursor the answers that it gave then', async () => {
    const counts = (found: object) => Object.entries(found).map(([table, rows]) => [table, rows.length]);
    const before = await contents();
    expect(counts(before)).toContainEqual(['users', 4]);
    expect(counts(before).filter(([table, count]) => count === 0 && !EMPTY_AT_REST.includes(table))).toEqual([]);
    // Before 0.3.0, a removed member's Inbox kept the space's items. Only the notice of removal stays.
    const removedId = answers.find(({ who, path }) => who === 'sora' && path === '/me')!.body.user.id;
    const stays = ({ userId, event }: any) => userId !== removedId || event === 'you_were_removed';
    await start();
    expect(counts(await contents())).toEqual(counts({ ...before, inbox_items: before.inbox_items!.filter(stays) }));
    for (const { who, path, body } of answers) {
      const now = await as(who).ok('GET', path);
      // The entries of one day come in no set order.
      if (path.startsWith('/ledger/entries')) for (const { items } of [now, body]) items.sort(byId);
      // Release 0.1.0 went on quoting a deleted post. The quote is emptied, and devices are told.
      for (const item of body.items ?? []) if (item.title === 'Posted by mistake') item.title = '';
      if (who === 'sora' && path === '/inbox')
        body.items = body.items.filter(stays).map((item: object) => ({ ...item, spaceId: null, actorName: null }));
      if (body.stamps) body.stamps.inbox = expect.any(Number);
      expect({ who, path, body: now }).toMatchObject({ who, path, body });
    }
  });

  test('goes on from where it was: identities, open codes, repeated writes and revisions', async () => {
    await start();
    const [mina, jun] = [as('mina'), as('jun')];
    const { user, spaces } = await mina.ok('GET', '/me');
    expect((await mina.signIn('Again', subject)).id).toBe(user.id);

    const inbox = await jun.ok('GET', '/inbox');
    expect(await jun.ok('PUT', lostWrite.path, lostWrite.body)).toMatchObject({ title: 'Swim' });
    expect(await jun.ok('GET', '/inbox')).toEqual(inbox);

    const spaceId = spaces.find(({ type }: any) => type === 'family').id;
    expect((await (await mina.signIn('Guest')).redeem(codes.invite)).body).toMatchObject({ id: spaceId });
    expect((await enter(mina, codes.childLink)).body.user).toMatchObject({ displayName: 'Duri', kind: 'child' });

    const { cursor } = answers.find(({ who, path }) => who === 'mina' && path === '/schedules')!.body;
    const added = await jun.add({ spaceId });
    expect((await mina.sync(cursor)).items).toEqual([added]);
    expect(await mina.eventsOf(added.id)).toHaveLength(1);
    const post = await jun.ok('POST', '/posts', { spaceId, body: 'Still here' });
    expect((await mina.ok('GET', `/posts?spaceId=${spaceId}`)).items).toMatchObject([post, { commentCount: 1 }]);
    const stored = (await mina.ok('GET', `/posts?spaceId=${spaceId}`)).items[1];
    const quotes = async () =>
      [...(await mina.newsOf(stored.id)), ...(await jun.newsOf(stored.id))].map(({ title }) => title);
    expect(await quotes()).toEqual([stored.body, 'See you there']);
    await jun.ok('DELETE', `/posts/${stored.id}`);
    expect(await quotes()).toEqual(['', '']);
  });

  test('is refused, and not changed, once a later release has migrated it', async () => {
    await database.run(`insert into kysely_migration values ('999-later', '2199-01-01T00:00:00.000Z')`);
    const everything = async () => [await contents(), await database.rows('select * from kysely_migration')];
    const before = await everything();
    await expect(start()).rejects.toThrow(/newer release.*999-later/);
    expect(await everything()).toEqual(before);
  });
});
