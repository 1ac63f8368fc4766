// Two server processes on one PostgreSQL behave as one server, and outlive a restart of the database.
import { randomUUID } from 'node:crypto';
import { LIVE_SIGNED_OUT } from '@core/sync';
import { WRONG_GUESSES } from '../codes/guesses';
import { refused, statusesOf } from './client';
import { startPostgres, type Postgres } from './postgres';
import { serverProcesses } from './processes';

const processes = serverProcesses();
let postgres: Postgres;
let servers: Awaited<ReturnType<typeof processes.start>>[];

beforeAll(async () => {
  postgres = await startPostgres();
  // Started together, so that they also race to migrate.
  servers = await Promise.all([1, 2].map(() => processes.start({ DATABASE_URL: postgres.url })));
});
afterAll(() => postgres.stop());

/** Signed in at each process in turn. */
const people = (count: number) =>
  Promise.all(Array.from({ length: count }, (_, turn) => servers[turn % 2].visitor.signIn()));

async function acrossProcesses() {
  const [mum, dad] = await people(2);
  const spaceId = await mum.makeSpace();
  await mum.bringIn(dad, spaceId);
  const line = await mum.listen();
  while ((await line.next()) !== 'ready');
  return { mum, dad, spaceId, line };
}

test('a change and a sign-out at one process reach a socket at the other', async () => {
  const { mum, dad, spaceId, line } = await acrossProcesses();
  const added = await dad.add({ spaceId });
  expect(await line.next()).toBe('changed');
  expect((await mum.sync()).items).toEqual([added]);
  await servers[1].as(mum).ok('POST', '/auth/logout');
  expect(await line.closed).toBe(LIVE_SIGNED_OUT);
});

test("one code, and a couple's last place, have one winner", async () => {
  const [owner, ...guests] = await people(5);
  for (let round = 0; round < 3; round++) {
    const code = await owner.invite(await owner.makeSpace());
    expect(statusesOf(await Promise.all(guests.map((guest) => guest.redeem(code))))).toEqual([200, 410, 410, 410]);
    const couple = await owner.makeSpace('couple');
    const codes = await Promise.all(guests.map(() => owner.invite(couple)));
    expect(statusesOf(await Promise.all(guests.map((guest, turn) => guest.redeem(codes[turn]))))).toEqual([
      200, 409, 409, 409,
    ]);
  }
});

test('the limit on guesses is shared', async () => {
  const [guesser] = await people(1);
  const answers = await Promise.all(
    Array.from({ length: 24 }, (_, turn) => servers[turn % 2].as(guesser).redeem('000000')),
  );
  expect(statusesOf(answers)).toEqual([...Array(WRONG_GUESSES.account).fill(410), ...Array(14).fill(429)]);
});

test('while the database is down they answer 503, and afterwards they wake everyone and carry on', async () => {
  const { mum, dad, spaceId, line } = await acrossProcesses();
  const [acknowledged, failures]: any[][] = [[], []];
  const writers = Array.from({ length: 6 }, async () => {
    for (;;) {
      const answer = await dad.send('PUT', `/schedules/${randomUUID()}`, dad.draft());
      if (answer.status !== 200) return failures.push(answer);
      acknowledged.push(answer.body);
    }
  });
  await dad.add();
  await postgres.restart(async () => {
    await Promise.all(writers);
    failures.push(await mum.send('GET', '/health'), await mum.send('GET', '/schedules'));
  });
  expect(failures).toEqual(Array(8).fill(refused(503, 'unavailable')));

  expect(await line.next()).toBe('changed');
  expect((await dad.sync()).items).toEqual(expect.arrayContaining(acknowledged));
  const added = await dad.add({ spaceId });
  expect(await line.next()).toBe('changed');
  expect((await mum.sync()).items).toEqual([added]);
  expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0]);
});
