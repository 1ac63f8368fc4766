// The /live socket: who is woken, and when it is closed.
import { once } from 'node:events';
import { randomUUID } from 'node:crypto';
import { LIVE_SIGNED_OUT } from '@core/sync';
import type { Client } from '../../__tests__/client';
import { serverForTests } from '../../__tests__/harness';

const server = serverForTests();
const tokensOf = ({ id }: Client) =>
  server.db.selectFrom('push_tokens').select('token').where('userId', '=', id).execute();

async function ready(person: Client, hello?: object) {
  const line = await person.listen(hello);
  expect(await line.next()).toBe('ready');
  return line;
}

test('a committed change wakes those who can see it and nobody else', async () => {
  const { mum, dad, spaceId } = await server.family();
  const stranger = await server.visitor.signIn();
  const { cursor } = await mum.sync();
  const [hers, his, theirs] = [await ready(mum), await ready(dad), await ready(stranger)];

  const adding = dad.add({ spaceId });
  expect(await hers.next()).toBe('changed');
  expect((await mum.sync(cursor)).items).toEqual([await adding]);
  expect(await his.next()).toBe('changed');

  await mum.add();
  expect(await hers.next()).toBe('changed');
  for (const { socket, frames } of [his, theirs]) {
    socket.ping();
    await once(socket, 'pong');
    expect(frames).toEqual([]);
  }
});

test("signing out closes that session's socket and drops its push token", async () => {
  const [phone, tablet] = [await server.visitor.signIn('Mum', 'mum'), await server.visitor.signIn('Mum', 'mum')];
  const token = randomUUID();
  const ending = await ready(phone);
  await ready(tablet);
  const staying = await ready(tablet, { sessionToken: tablet.token, pushToken: token, platform: 'android' });
  expect(await tokensOf(phone)).toHaveLength(2);

  await phone.ok('POST', '/auth/logout');
  expect(await ending.closed).toBe(LIVE_SIGNED_OUT);
  expect(await tokensOf(phone)).toEqual([{ token }]);
  await tablet.add();
  expect(await staying.next()).toBe('changed');
  expect(await (await phone.listen()).closed).toBe(LIVE_SIGNED_OUT);
});

test('a first frame that is not a hello, or is too large, closes the socket', async () => {
  expect(await (await server.visitor.listen(['hello'])).closed).toBe(1008);
  expect([1006, 1009]).toContain(await (await server.visitor.listen('x'.repeat(5000))).closed);
});
