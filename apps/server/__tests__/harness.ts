// One server for a test file: in memory, or on a fresh PostgreSQL database when TEST_DATABASE_URL is set.
import { HOUR_MS } from '@core/days';
import { startServer, type RunningServer, type ServerOptions } from '../start';
import { Client } from './client';
import { postgresDatabase, type TestDatabase } from './databases';

export const ON_POSTGRES = Boolean(process.env.TEST_DATABASE_URL);

/** The clock stands still until a test moves it, and each test starts an hour after the last. */
export function serverForTests(options: () => ServerOptions = () => ({})) {
  let time = Date.parse('2027-03-01T00:00:00Z');
  let running: RunningServer;
  let database: TestDatabase | undefined;
  const now = () => time;
  const logs: string[] = [];
  const visitor = new Client(0, undefined, now);

  beforeAll(async () => {
    if (ON_POSTGRES) database = await postgresDatabase(process.env.TEST_DATABASE_URL!);
    const logTo = { write: (line: string) => void logs.push(line) };
    running = await startServer({
      local: true,
      databaseUrl: ':memory:',
      ...database?.settings,
      now,
      logTo,
      ...options(),
    });
    visitor.port = running.port;
  });
  beforeEach(() => void (time += HOUR_MS));
  afterAll(async () => {
    await running.close();
    await database?.drop();
  });

  return {
    visitor,
    logs,
    now,
    get db() {
      return running.db;
    },
    keepHouse: () => running.keepHouse(),
    pass: (ms: number) => void (time += ms),
    /** The instant `ms` from now. */
    instant: (ms = 0) => new Date(time + ms).toISOString(),

    /** A family space that Mum owns and Dad edits. */
    async family() {
      const [mum, dad] = await Promise.all([visitor.signIn('Mum'), visitor.signIn('Dad')]);
      const spaceId = await mum.makeSpace();
      await mum.bringIn(dad, spaceId);
      return { mum, dad, spaceId };
    },

    async removeMember(member: Client, spaceId: string) {
      await running.db
        .updateTable('memberships')
        .set({ status: 'removed' })
        .where('userId', '=', member.id)
        .where('spaceId', '=', spaceId)
        .execute();
    },

    /** A child account, linked to the guardian in that space. */
    async childOf(guardian: Client, spaceId: string) {
      const child = await visitor.signIn('Child');
      await guardian.bringIn(child, spaceId);
      const { db } = running;
      const at = new Date(time).toISOString();
      await db.updateTable('users').set({ kind: 'child' }).where('id', '=', child.id).execute();
      await db.updateTable('memberships').set({ role: 'child' }).where('userId', '=', child.id).execute();
      await db
        .insertInto('child_links')
        .values({
          id: child.id,
          code: child.id,
          spaceId,
          guardianId: guardian.id,
          childUserId: child.id,
          state: 'linked',
          childName: 'Child',
          birthYear: 2019,
          consentVersion: '1',
          consentAt: at,
          expiresAt: at,
        })
        .execute();
      return child;
    },
  };
}
