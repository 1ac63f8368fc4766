// Drives each write through a lost answer, a double tap and a correction, and compares what everyone can then read with
// a household in which nothing went wrong. A route that changes something and has no row fails the test.
import { NetworkError } from '@/lib/api/client';
import { callerWith, network } from '../harness';
import { household, readAll } from './household';
import { WITHOUT_A_ROW, WRITES, type Row } from './table';

async function begin({ route, prepare, write }: Row) {
  const made = await household();
  const home = { ...made, ...(await prepare?.(made)) };
  await home.account.sync();
  const send = (value: unknown) => write(home, value);
  return {
    send,
    read: () => readAll(home),
    async sendAndLoseAnswer(value: unknown) {
      network.loseAnswer(new RegExp(`^${route.replace(/{\w+}/g, '[^/]+')}(\\?|$)`));
      await expect(send(value)).rejects.toThrow(NetworkError);
    },
  };
}

test('every route that changes something has a row', async () => {
  const { paths } = await callerWith()('GET', '/openapi.json');
  const routes = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).flatMap((method) => (method === 'get' ? [] : `${method.toUpperCase()} ${path}`)),
  );
  const known = [...Object.values(WRITES).map(({ route }) => route), ...Object.keys(WITHOUT_A_ROW)];
  expect(routes.sort()).toEqual([...new Set(known)].sort());
});

test.each(Object.entries(WRITES))('%s', async (_name, row) => {
  const [first, correction] = row.values ?? [];
  const clean = await begin(row);
  const before = await clean.read();
  await clean.send(first);
  const once = await clean.read();
  if (!row.unseen) expect(once).not.toEqual(before);

  const retried = await begin(row);
  await retried.sendAndLoseAnswer(first);
  await retried.send(first);
  expect(await retried.read()).toEqual(once);

  const tappedTwice = await begin(row);
  await Promise.all([tappedTwice.send(first), tappedTwice.send(first)]);
  expect(await tappedTwice.read()).toEqual(once);

  if (!row.values) return;
  const meant = await begin(row);
  if (row.adds) await meant.send(first);
  await meant.send(correction);
  const corrected = await begin(row);
  await corrected.sendAndLoseAnswer(first);
  await corrected.send(correction);
  const { records, inboxes } = await corrected.read();
  expect(records).toEqual((await meant.read()).records);
  expect(JSON.stringify(inboxes)).not.toContain('edit_lost');
});
