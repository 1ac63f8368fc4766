// Once access ends, marked text is in no answer; once its space or author is deleted, it is not in the database either.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { markersIn, plantMarkers } from '@/tests/markers';
import type { Client } from '../../__tests__/client';
import { serverForTests } from '../../__tests__/harness';
import { linkChild, unlink } from '../../children/__tests__/linking';

const server = serverForTests();
const SHARED = [
  'comment',
  'deleted',
  'memo',
  'occurrence',
  'occurrencememo',
  'owner',
  'post',
  'series',
  'time',
  'title',
];

/** The answer of every GET route in the OpenAPI document, with each of `ids` wherever an id goes. */
async function everyAnswer(who: Client, ids: string[], cursor: string) {
  const { paths } = await who.ok('GET', '/openapi.json');
  const routes = Object.keys(paths).filter((path) => paths[path].get);
  const addresses = routes.flatMap((route) =>
    ids.map((id) => `${route.replace(/{\w+}/g, id)}?spaceId=${id}&postId=${id}&from=2031-01-01&to=2031-12-31`),
  );
  const runs = Array.from({ length: 6 }, (_, run) => `/inbox?spaceId=${ids[0]}&run=${run}`);
  const answers = [];
  for (const address of [...addresses, ...runs, '/inbox?fold=true', '/child-links', `/schedules?since=${cursor}`]) {
    answers.push((await who.send('GET', address)).body);
  }
  return answers;
}

async function everyRow() {
  const rows = [];
  for (const { name } of await server.db.introspection.getTables()) {
    rows.push(...(await sql`select * from ${sql.table(name)}`.execute(server.db)).rows);
  }
  return rows.map((row) => JSON.stringify(row));
}

/** Gives a way to find the markers in rows written from now on, since the tests share a database. */
async function watchDatabase() {
  const before = new Set(await everyRow());
  return async () => markersIn((await everyRow()).filter((row) => !before.has(row)));
}

async function markedFamily() {
  const { mum, dad, spaceId } = await server.family();
  const { child, link } = await linkChild(mum, spaceId);
  const seat = ({ id }: Client) => `/spaces/${spaceId}/members/${id}`;
  return { mum, dad, child, link, spaceId, seat, ids: await plantMarkers(mum.ok, spaceId, server.now()) };
}

type Family = Awaited<ReturnType<typeof markedFamily>>;

async function removedByNewOwner({ mum, dad, seat }: Family, who: Client) {
  await mum.ok('PATCH', seat(dad), { role: 'owner' });
  await dad.ok('DELETE', seat(who));
}

test.each<[string, 'dad' | 'child', string[], (family: Family) => Promise<unknown>]>([
  ['a member is removed', 'dad', ['you_were_removed'], ({ mum, dad, seat }) => mum.ok('DELETE', seat(dad))],
  ['a member leaves', 'dad', [], ({ dad, seat }) => dad.ok('DELETE', seat(dad))],
  [
    'a member’s space is deleted',
    'dad',
    ['space_deleted'],
    ({ mum, spaceId }) => mum.ok('DELETE', `/spaces/${spaceId}`),
  ],
  [
    'a child’s space is deleted',
    'child',
    ['space_deleted'],
    ({ mum, spaceId }) => mum.ok('DELETE', `/spaces/${spaceId}`),
  ],
  ['a child is unlinked', 'child', ['child_unlinked'], ({ mum, link }) => unlink(mum, link)],
  [
    'a child is removed by their guardian',
    'child',
    ['child_unlinked'],
    ({ mum, child, seat }) => mum.ok('DELETE', seat(child)),
  ],
  [
    'a child is removed by another owner',
    'child',
    ['you_were_removed'],
    (family) => removedByNewOwner(family, family.child),
  ],
  ['a child’s guardian is removed', 'child', ['you_were_removed'], (family) => removedByNewOwner(family, family.mum)],
])('C25: when %s, no answer to them holds anything of the space', async (_way, who, notices, end) => {
  const family = await markedFamily();
  const reader = family[who];
  const rung = { items: family.ids.map((scheduleId) => ({ scheduleId, rangAt: server.instant() })) };
  await reader.ok('POST', '/inbox/reminders', rung);
  const { cursor, stamps } = await reader.sync();
  expect(markersIn(await everyAnswer(reader, family.ids, cursor))).toEqual(SHARED);

  await end(family);
  // A device that was offline reports its reminders late.
  await reader.ok('POST', '/inbox/reminders', {
    items: rung.items.map((item) => ({ ...item, rangAt: server.instant(-1) })),
  });
  expect(markersIn(await everyAnswer(reader, family.ids, cursor))).toEqual([]);
  expect((await reader.ok('GET', '/inbox')).items).toMatchObject(notices.map((event) => ({ event, actorName: null })));
  expect((await reader.sync()).stamps.inbox).not.toBe(stamps.inbox);
});

test('C26: a post that the owner deletes leaves no word in the database, not even for its author', async () => {
  const { mum, dad, spaceId } = await server.family();
  const stored = await watchDatabase();
  const post = await dad.ok('POST', '/posts', { spaceId, body: 'Marked post' });
  await mum.ok('POST', '/comments', { postId: post.id, body: 'Marked comment' });
  expect(await stored()).toEqual(['comment', 'post']);
  await mum.ok('DELETE', `/posts/${post.id}`);
  expect(await stored()).toEqual([]);
  expect(await dad.eventsOf(post.id)).toEqual(['comment_added', 'post_deleted']);
});

test('a deleted space, and then a deleted account, leave no marker in any table', async () => {
  const stored = await watchDatabase();
  const { mum, spaceId } = await markedFamily();
  const elsewhere = await mum.makeSpace();
  // A schedule that has moved leaves a row behind for its former feed.
  await mum.edit(await mum.add({ title: 'Marked moved' }), { spaceId });
  await mum.edit(await mum.add({ spaceId: elsewhere }), {
    spaceId: null,
    title: 'Marked personal',
    memo: 'Marked personal',
  });
  const categoryId = randomUUID();
  await mum.ok('PUT', `/ledger/categories/${categoryId}`, { name: 'Marked category', kind: 'expense' });
  const money = { type: 'expense', amount: 1000, categoryId, memo: 'Marked ledger' };
  await mum.ok('PUT', `/ledger/entries/${randomUUID()}`, {
    ...money,
    date: '2027-03-01',
    status: 'actual',
    updatedAt: server.instant(),
  });
  await mum.ok('PUT', `/ledger/recurring/${randomUUID()}`, { ...money, dayOfMonth: 5, startMonth: '2027-03' });
  const own = ['category', 'ledger', 'owner', 'personal'];
  expect(new Set(await stored())).toEqual(new Set([...SHARED, ...own, 'child', 'lost', 'lostmemo', 'moved']));

  await mum.ok('DELETE', `/spaces/${spaceId}`);
  expect(await stored()).toEqual(own);
  const heir = await server.visitor.signIn('Heir');
  await mum.bringIn(heir, elsewhere);
  await mum.ok('PATCH', `/spaces/${elsewhere}/members/${heir.id}`, { role: 'owner' });
  await mum.ok('DELETE', '/account');
  expect(await stored()).toEqual([]);
});
