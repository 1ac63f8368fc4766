// One household cannot hurt another: each limit refuses quickly, harms nobody else, and lifts again.
import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@core/days';
import { IMPORTS_PER_BATCH } from '@core/imports';
import { LIMITS } from '@core/limits';
import { refused, statusesOf, type Client } from '../../__tests__/client';
import { serverForTests } from '../../__tests__/harness';
import { TRY_AGAIN } from '../../live/connections';
import { RateLimiter } from '../rate';
import { createTurns } from '../turns';

const times = <Item>(count: number, make: () => Item) => Array.from({ length: count }, make);
const put = (person: Client, fields = {}) => person.send('PUT', `/schedules/${randomUUID()}`, person.draft(fields));

function importBatchOf(person: Client) {
  const event = () => ({
    action: 'save',
    id: randomUUID(),
    externalEventId: randomUUID(),
    externalCalendarId: randomUUID(),
    readOnly: false,
    schedule: person.draft({ memo: 'Bring the permission slip and a snack' }),
  });
  return { items: times(IMPORTS_PER_BATCH, event) };
}

describe('the rate', () => {
  const server = serverForTests(() => ({ limits: { rate: { burst: 30, perSecond: 1 } } }));

  test('a flood is refused with the time to wait, stores nothing, and slows only its own account', async () => {
    const [flooder, neighbour] = [await server.visitor.signIn(), await server.visitor.signIn()];
    const answers = await Promise.all(times(40, () => put(flooder)));
    expect(statusesOf(answers)).toEqual([...Array(30).fill(200), ...Array(10).fill(429)]);
    expect(await flooder.send('GET', '/me')).toEqual(refused(429, 'rate_limited'));
    const headers = { authorization: `Bearer ${flooder.token}` };
    expect((await fetch(`http://127.0.0.1:${flooder.port}/me`, { headers })).headers.get('retry-after')).toBe('1');
    expect(await (await flooder.listen()).closed).toBe(TRY_AGAIN);
    await neighbour.add();

    server.pass(1000);
    expect((await flooder.sync()).items).toHaveLength(30);
  });

  test('large requests and answers count for more', async () => {
    const person = await server.visitor.signIn();
    expect(await person.send('POST', '/imports', importBatchOf(person))).toEqual(refused(429, 'rate_limited'));
    for (let turn = 0; turn < 4; turn++) await person.add({ memo: '가'.repeat(2000) });
    server.pass(MINUTE_MS);
    for (let turn = 0; turn < 10; turn++) await person.sync();
    expect(await person.send('GET', '/me')).toEqual(refused(429, 'rate_limited'));
  });

  test('requests with no session are counted by address, apart from /health', async () => {
    const ask = () => server.visitor.send('POST', '/local/token', { provider: 'kakao', subject: 'someone' });
    expect(statusesOf(await Promise.all(times(31, ask)))).toEqual([...Array(30).fill(200), 429]);
    await server.visitor.ok('GET', '/health');
  });

  test('a clock that is set back locks nobody out', async () => {
    const person = await server.visitor.signIn();
    await person.sync();
    server.pass(-30 * MINUTE_MS);
    expect((await person.send('GET', '/me')).status).toBe(200);
  });

  test('the stated burst holds a first import of 20,000 events, with a sync after each batch', () => {
    const limiter = new RateLimiter(() => 0);
    const kilobytes = JSON.stringify(importBatchOf(server.visitor)).length / 1000;
    const importAll = () => times(20_000 / IMPORTS_PER_BATCH, () => limiter.take('mum', 2 + kilobytes * 1.2));
    expect(importAll).not.toThrow();
    expect(importAll).toThrow('Too many requests');
  });
});

describe('what is held', () => {
  const server = serverForTests(() => ({ limits: { storedMegabytes: 0.05 } }));

  test('a full account can read, tick and delete, but adds nothing until it has made room', async () => {
    const { mum, dad, spaceId } = await server.family();
    const stored = [];
    for (let turn = 0; turn < 8; turn++) stored.push(await mum.add({ spaceId, memo: '가'.repeat(2000) }));
    const full = refused(409, 'storage_full', { limit: 0.05 });
    expect(await put(mum)).toEqual(full);
    expect(await mum.send('POST', '/posts', { spaceId, body: 'Hello' })).toEqual(full);
    await dad.add({ spaceId });

    await mum.ok('PUT', `/schedules/${stored[0].id}/done`, { done: true });
    await mum.ok('DELETE', `/schedules/${stored[0].id}`);
    expect((await mum.sync()).items).toHaveLength(8);
    server.pass(MINUTE_MS);
    expect((await put(mum)).status).toBe(200);
  });

  test('a session holds only so many sockets, and those that it has keep working', async () => {
    const person = await server.visitor.signIn();
    const lines = await Promise.all(times(LIMITS.socketsPerSession, () => person.listen()));
    await Promise.all(lines.map((line) => line.next()));
    expect(await (await person.listen()).closed).toBe(TRY_AGAIN);
    await person.add();
    expect(await Promise.all(lines.map((line) => line.next()))).toEqual(lines.map(() => 'changed'));
  });
});

describe('turns', () => {
  test('someone else is served ahead of the requests that one person has piled up', async () => {
    const [inTurn, served] = [createTurns(() => false), [] as string[]];
    const send = (userId: string) => inTurn(userId, async () => served.push(userId));
    await Promise.all([...times(3, () => send('flooder')), send('neighbour')]);
    expect(served).toEqual(['flooder', 'neighbour', 'flooder', 'flooder']);
  });

  test('someone who works without pause has the whole server while alone, and a fifth of it beside others', async () => {
    let time = 0;
    const pass = async (ms: number) => (time += ms);
    const inTurn = createTurns(() => false, { now: () => time, sleep: pass });
    async function shareOfTime(others: string[]) {
      const began = time;
      for (let turn = 0; turn < 1000; turn++) {
        await inTurn('importer', () => pass(50));
        const asked = time;
        for (const other of others) expect(await inTurn(other, () => pass(0))).toBe(asked);
      }
      return 50_000 / (time - began);
    }
    expect(await shareOfTime([])).toBe(1);
    expect(await shareOfTime(['neighbour'])).toBeCloseTo(0.2, 1);
  });

  test('a refusal concerns one request, and an outage all that wait behind it', async () => {
    const inTurn = createTurns(({ message }) => message === 'outage');
    const behind = async (message: string) => {
      const turns = [inTurn(message, () => Promise.reject(new Error(message))), inTurn(message, async () => 'done')];
      return (await Promise.allSettled(turns))[1]!.status;
    };
    expect([await behind('refusal'), await behind('outage')]).toEqual(['fulfilled', 'rejected']);
  });
});
