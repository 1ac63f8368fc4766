// What the Inbox's migration does to the rows that release 0.2.0 stored.
import { serverRecord, storedText } from '@/tests/fixtures/releases';
import { markersIn } from '@/tests/markers';
import { Client } from '../../__tests__/client';
import { postgresDatabase, sqliteDatabase } from '../../__tests__/databases';
import { startServer } from '../../start';

const { TEST_DATABASE_URL } = process.env;
const dialect = TEST_DATABASE_URL ? 'postgres' : 'sqlite';

test('C25, C26: stored leaks go, stored runs fold, and spaces that shared a colour part', async () => {
  const database = TEST_DATABASE_URL ? await postgresDatabase(TEST_DATABASE_URL) : sqliteDatabase();
  await database.run(storedText('0.2.0', `${dialect}.sql`));
  const { at, sessions, answers } = serverRecord('0.2.0', dialect);
  const { user } = answers.find(({ who, path }) => who === 'mina' && path === '/me')!.body;
  const { stamps } = answers.find(({ who, path }) => who === 'mina' && path === '/schedules')!.body;
  const [removed] = await database.rows(`select * from memberships where status = 'removed'`);
  const item = (userId: string, seq: number, event: string, title: string) =>
    database.run(`insert into inbox_items (id, "userId", seq, kind, event, title, "spaceId", detail, "targetType", "targetId", "createdAt")
      values ('${seq}', '${userId}', ${seq}, 'activity', '${event}', '${title}', '${removed.spaceId}', '{}', 'post', '', '2030-01-01T00:00:00.000Z')`);
  await item(removed.userId, 0, 'post_added', 'Marked post');
  await item(user.id, 100, 'post_deleted', 'Marked deleted');
  for (const seq of [101, 102, 103]) await item(user.id, seq, 'schedule_added', `Chore ${seq}`);
  await database.run('update memberships set colour = 3');

  const server = await startServer({ local: true, ...database.settings, now: () => at });
  try {
    expect(markersIn(await database.rows('select * from inbox_items'))).toEqual([]);
    expect(await database.rows(`select * from inbox_items where "userId" = '${removed.userId}'`)).toMatchObject([
      { event: 'you_were_removed', actorId: null },
    ]);
    const mina = new Client(server.port, sessions.mina);
    expect((await mina.ok('GET', '/inbox?fold=true&after=100')).items).toMatchObject([
      { title: 'Chore 103', run: { count: 3 } },
    ]);
    expect((await mina.sync()).stamps.inbox).not.toBe(stamps.inbox);
    expect((await mina.ok('GET', '/spaces')).items).toMatchObject([{ colour: 3 }, { colour: 0 }]);
  } finally {
    await server.close();
    await database.drop();
  }
});
