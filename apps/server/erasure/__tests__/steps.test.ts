// Deletions that take many steps: access ends with the first, and housekeeping finishes one that was cut short.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { refused } from '../../__tests__/client';
import { serverForTests } from '../../__tests__/harness';
import * as steps from '../../database/steps';

const server = serverForTests();
const MANY = 2 * steps.ROWS_PER_STEP + 1;

async function countOf(table: string, column: string, value: string) {
  return (await sql`select 1 from ${sql.table(table)} where ${sql.ref(column)} = ${value}`.execute(server.db)).rows
    .length;
}

/** Dad has added MANY schedules to the space, and both have MANY items about it. */
async function busyFamily() {
  const family = await server.family();
  const { db } = server;
  const copiesOf = <Row>(row: Row, counter: string) =>
    Array.from({ length: MANY }, (_, n) => ({ ...row, id: randomUUID(), [counter]: -1 - n }));
  const { id } = await family.dad.add({ spaceId: family.spaceId });
  const schedule = await db.selectFrom('schedules').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  await db.insertInto('schedules').values(copiesOf(schedule, 'rev')).execute();
  for (const item of await db.selectFrom('inbox_items').selectAll().where('targetId', '=', family.spaceId).execute()) {
    await db.insertInto('inbox_items').values(copiesOf(item, 'seq')).execute();
  }
  return family;
}

/** The next request stops after the write that ends access, as when the process dies there. */
function crashAfterFirstWrite() {
  jest.spyOn(steps, 'continueDeletion').mockResolvedValueOnce();
}

afterEach(async () => {
  jest.restoreAllMocks();
  expect(await server.db.selectFrom('pending_deletions').selectAll().execute()).toEqual([]);
});

test('a space is out of reach before its rows are gone', async () => {
  const { mum, dad, spaceId } = await busyFamily();
  const code = await mum.invite(spaceId);
  crashAfterFirstWrite();
  await mum.ok('DELETE', `/spaces/${spaceId}`);
  expect(await countOf('schedules', 'spaceId', spaceId)).toBeGreaterThan(MANY);
  expect(await dad.sync()).toMatchObject({ items: [], spaceIds: [] });
  expect((await dad.ok('GET', '/inbox')).items).toMatchObject([{ event: 'space_deleted' }]);
  expect(await dad.redeem(code)).toEqual(refused(410, 'invite_invalid'));

  await server.keepHouse();
  expect([await countOf('schedules', 'spaceId', spaceId), await countOf('inbox_items', 'spaceId', spaceId)]).toEqual([
    0, 0,
  ]);
});

test('an account is signed out and nameless before its rows are gone', async () => {
  const { mum, dad, spaceId } = await busyFamily();
  crashAfterFirstWrite();
  await dad.ok('DELETE', '/account');
  expect([await countOf('users', 'id', dad.id), await countOf('identities', 'userId', dad.id)]).toEqual([1, 0]);
  expect((await dad.send('GET', '/me')).status).toBe(401);
  expect(JSON.stringify([await mum.ok('GET', '/inbox'), await mum.ok('GET', '/me')])).not.toContain('Dad');

  await server.keepHouse();
  expect(await countOf('users', 'id', dad.id)).toBe(0);
  expect(await countOf('schedules', 'spaceId', spaceId)).toBe(MANY + 1);
});

test('a removed member’s Inbox hides the space at once, and keeps what arrives after they join again', async () => {
  const { mum, dad, spaceId } = await busyFamily();
  await mum.ok('DELETE', `/spaces/${spaceId}/members/${dad.id}`);
  expect(await countOf('inbox_items', 'userId', dad.id)).toBeGreaterThan(steps.ROWS_PER_STEP);
  expect(await dad.eventsOf(spaceId)).toEqual(['you_were_removed']);
  await mum.bringIn(dad, spaceId);
  await server.keepHouse();
  expect(await dad.eventsOf(spaceId)).toEqual(['you_were_removed', 'you_joined']);
});
