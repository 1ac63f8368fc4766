// Linking social accounts, and deleting an account.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { sql } from 'kysely';
import { LIVE_SIGNED_OUT } from '@core/sync';
import { Client, refused, statusesOf } from '../../__tests__/client';
import { serverForTests } from '../../__tests__/harness';
import { linkChild, proofOf } from '../../children/__tests__/linking';

const server = serverForTests();
const { visitor } = server;

/** The tables, by the database's own catalogue, in which any row holds any of these. */
async function tablesHolding(...texts: string[]) {
  const found = [];
  for (const { name } of await server.db.introspection.getTables()) {
    const rows = JSON.stringify((await sql`select * from ${sql.table(name)}`.execute(server.db)).rows);
    if (texts.some((text) => rows.includes(text))) found.push(name);
  }
  return found.sort();
}

const link = async (who: Client, subject: string, provider = 'google') =>
  who.send('POST', '/auth/link', await proofOf(who, subject, provider));

test('a linked account signs in to the same person, and one that is not free is refused', async () => {
  const { mum, dad } = await server.family();
  expect(statusesOf([await link(mum, 'mum'), await link(mum, 'mum')])).toEqual([204, 204]);
  const login = async () => visitor.send('POST', '/auth/login', await proofOf(mum, 'mum', 'google'));
  expect((await login()).body.user.id).toBe(mum.id);
  expect(await link(dad, 'mum')).toEqual(refused(409, 'identity_taken'));
  expect(await link(mum, 'second')).toEqual(refused(409, 'provider_linked'));
  const forged = { provider: 'apple', token: 'x' };
  expect(await mum.send('POST', '/auth/link', forged)).toEqual(refused(400, 'bad_provider_token'));

  const proof = await proofOf(mum, 'mum', 'google');
  expect((await mum.send('POST', '/auth/confirm', proof)).status).toBe(204);
  expect(await dad.send('POST', '/auth/confirm', proof)).toEqual(refused(400, 'bad_provider_token'));

  await mum.ok('DELETE', '/auth/link/google');
  expect(await login()).toEqual(refused(409, 'profile_required'));
});

test('the last social account stays, even when both are unlinked at once', async () => {
  const mum = await visitor.signIn();
  await link(mum, 'tablet');
  const { sessionToken } = await visitor.ok('POST', '/auth/login', await proofOf(mum, 'tablet', 'google'));
  const tablet = new Client(visitor.port, sessionToken);
  const answers = await Promise.all([
    mum.send('DELETE', '/auth/link/kakao'),
    tablet.send('DELETE', '/auth/link/google'),
  ]);
  expect(statusesOf(answers)).toEqual([204, 409]);
  expect(answers).toContainEqual(refused(409, 'last_identity'));
  expect((await (answers[0].status === 409 ? mum : tablet).ok('GET', '/me')).identities).toHaveLength(1);
});

test('after deletion no table holds anything of the person, and what they shared stays with no author', async () => {
  const mum = await visitor.signIn('Mum');
  const spaceId = await mum.makeSpace();
  const [leaver, otherPhone] = [
    await visitor.signIn('Zebedee', 'zeb-kakao'),
    await visitor.signIn('Zebedee', 'zeb-kakao'),
  ];
  await mum.bringIn(leaver, spaceId);
  await link(leaver, 'zeb-google');
  const line = await otherPhone.listen();
  await line.next();

  const personal = await leaver.add({ title: 'Therapy' });
  const shared = await leaver.edit(await leaver.add({ title: 'Picnic' }), { spaceId });
  const withdrawn = await leaver.add({ spaceId, title: 'Outing' });
  const { cursor } = await mum.sync();
  await leaver.edit(withdrawn, { spaceId: null, title: 'Therapy', memo: 'Therapy' });
  await leaver.ok('PUT', `/schedules/${shared.id}/done`, { done: true });
  const { id: categoryId } = await leaver.ok('PUT', `/ledger/categories/${randomUUID()}`, {
    name: 'Debts',
    kind: 'expense',
  });
  const money = { type: 'expense', amount: 7000, categoryId };
  await leaver.ok('PUT', `/ledger/entries/${randomUUID()}`, { ...money, date: '2027-03-01', memo: 'Debts' });
  const rent = await leaver.ok('PUT', `/ledger/recurring/${randomUUID()}`, {
    ...money,
    dayOfMonth: 5,
    startMonth: '2027-03',
  });
  await leaver.ok('GET', '/ledger/entries?month=2027-03');

  const traces = [leaver.id, 'Zebedee', 'zeb-', 'Therapy', 'Debts', personal.id, rent.id];
  expect(await tablesHolding(...traces)).toEqual(
    expect.arrayContaining([
      'identities',
      'ledger_entries',
      'push_tokens',
      'recurring_months',
      'schedules',
      'sessions',
    ]),
  );
  await leaver.ok('DELETE', '/account');
  expect(await tablesHolding(...traces)).toEqual([]);

  expect(await line.closed).toBe(LIVE_SIGNED_OUT);
  expect(await otherPhone.send('GET', '/me')).toEqual(refused(401, 'signed_out'));
  expect((await mum.sync()).items).toMatchObject([{ title: 'Picnic', ownerId: null, done: true, doneBy: null }]);
  expect((await mum.sync(cursor)).items).toContainEqual({ id: withdrawn.id, deleted: true });
  expect((await mum.newsOf(spaceId)).at(-1)).toMatchObject({ event: 'member_left', actorName: null });
});

test('an owner is refused, and an unlinked child leaves no name behind', async () => {
  const { mum, spaceId } = await server.family();
  const { child, link: consent } = await linkChild(mum, spaceId, { childName: 'Ottilie' });
  expect(await mum.send('DELETE', '/account')).toEqual(refused(409, 'transfer_first'));
  await mum.ok('POST', `/child-links/${consent.id}/revoke`);
  expect(await tablesHolding('Ottilie')).toEqual(['child_links', 'inbox_items', 'users']);
  await child.ok('DELETE', '/account');
  expect(await tablesHolding('Ottilie', child.id)).toEqual([]);
});

test('a write that was let in just before the deletion is told to sign in, and stores nothing', async () => {
  const writes = [
    ['PUT', `/schedules/${randomUUID()}`, visitor.draft()],
    ['POST', '/spaces', { type: 'family', name: 'Ours' }],
    ['PUT', `/ledger/categories/${randomUUID()}`, { name: 'Food', kind: 'expense' }],
    ['POST', '/auth/link', await proofOf(visitor, randomUUID(), 'apple')],
  ] as const;
  for (const [method, path, body] of writes) {
    const leaver = await visitor.signIn();
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${leaver.token}` };
    // The session is checked when the headers arrive, and the write runs once the body has.
    const slow = request({ host: '127.0.0.1', port: leaver.port, method, path, headers });
    const answered = once(slow, 'response');
    slow.write(' ');
    await leaver.ok('GET', '/me');
    await leaver.ok('DELETE', '/account');
    slow.end(JSON.stringify(body));
    const [response] = await answered;
    expect([path, response.resume().statusCode]).toEqual([path, 401]);
    expect(await tablesHolding(leaver.id)).toEqual([]);
  }
  expect(server.logs).toEqual([]);
});

test('a guardian who has handed the space over unlinks first, and their post stays with no author', async () => {
  const { mum, dad, spaceId } = await server.family();
  const { link: consent } = await linkChild(mum, spaceId);
  const post = await mum.ok('POST', '/posts', { id: randomUUID(), spaceId, body: 'Picnic on Sunday' });
  await mum.ok('PATCH', `/spaces/${spaceId}/members/${dad.id}`, { role: 'owner' });
  expect(await mum.send('DELETE', '/account')).toEqual(refused(409, 'unlink_children_first'));
  await mum.ok('POST', `/child-links/${consent.id}/revoke`);
  await mum.ok('DELETE', '/account');
  expect(await tablesHolding(mum.id)).toEqual([]);
  expect(await dad.ok('GET', `/posts/${post.id}`)).toMatchObject({ body: 'Picnic on Sunday', authorId: null });
});
