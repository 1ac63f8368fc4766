// What the server drops by itself, and that long work is done in steps.
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@core/days';
import { LIMITS } from '@core/limits';
import { ROWS_PER_STEP } from '../database/steps';
import { serverForTests } from './harness';

const server = serverForTests();

test('replay digests are dropped once they are old, and a lasting one is kept', async () => {
  const mum = await server.visitor.signIn();
  const digests = () => server.db.selectFrom('seen_writes').selectAll().where('userId', '=', mum.id).execute();
  await mum.add();
  const [row] = await digests();
  const copies = Array.from({ length: 2 * ROWS_PER_STEP }, () => ({ ...row!, digest: randomUUID() }));
  await server.db.insertInto('seen_writes').values(copies).execute();
  const categories = await mum.ok('GET', '/ledger/categories');

  server.pass((LIMITS.replayDays - 1) * DAY_MS);
  await server.keepHouse();
  expect(await digests()).toHaveLength(copies.length + 2);
  server.pass(DAY_MS);
  await server.keepHouse();
  expect(await digests()).toMatchObject([{ expiresAt: null }]);
  expect(await mum.ok('GET', '/ledger/categories')).toEqual(categories);
});

test('an Inbox keeps its newest items', async () => {
  const { mum, dad, spaceId } = await server.family();
  await server.db
    .updateTable('users')
    .set({ lastInboxSeq: LIMITS.inboxItemsPerPerson - 1 })
    .where('id', '=', dad.id)
    .execute();
  const afterAnother = async () => {
    await mum.add({ spaceId });
    await server.keepHouse();
    return (await dad.ok('GET', '/inbox')).items.map(({ event }: any) => event);
  };
  expect(await afterAnother()).toEqual(['schedule_added', 'you_joined']);
  expect(await afterAnother()).toEqual(['schedule_added', 'schedule_added']);
  expect(server.logs).toEqual([]);
});
