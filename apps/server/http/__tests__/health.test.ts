// /health says whether a change could be stored.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { sql } from 'kysely';
import { Client, refused } from '../../__tests__/client';
import { sqliteDatabase } from '../../__tests__/databases';
import { startServer, type RunningServer } from '../../start';

const database = sqliteDatabase();
let server: RunningServer;
let visitor: Client;

beforeAll(async () => {
  server = await startServer({ local: true, ...database.settings, logTo: { write: () => undefined } });
  visitor = new Client(server.port);
});
afterAll(() => server.close().then(database.drop));

test('it is 503 on a full disk, before any write has failed', async () => {
  const disk = jest.spyOn(fs, 'statfsSync').mockReturnValue({ bavail: 0, bsize: 4096 } as never);
  expect(await visitor.send('GET', '/health')).toEqual(refused(503, 'unavailable', { message: 'The disk is full' }));
  disk.mockRestore();
  expect(await visitor.ok('GET', '/health')).toEqual({ ok: true });
});

test('it is 503 for as long as the database cannot grow, while reading goes on', async () => {
  const mum = await visitor.signIn();
  await sql`pragma max_page_count = 1`.execute(server.db);
  const put = () => mum.send('PUT', `/schedules/${randomUUID()}`, mum.draft({ memo: '가'.repeat(2000) }));
  let stored = 0;
  while (stored < 100 && (await put()).status === 200) stored++;
  expect(await put()).toEqual(refused(503, 'unavailable'));
  expect(await visitor.send('GET', '/health')).toEqual(refused(503, 'unavailable'));
  expect((await mum.sync()).items).toHaveLength(stored);

  await sql`pragma max_page_count = 1000000`.execute(server.db);
  expect(await visitor.ok('GET', '/health')).toEqual({ ok: true });
  expect((await put()).status).toBe(200);
});
