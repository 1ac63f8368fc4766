// Registering, linking and unlinking children.
import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@core/days';
import { refused, statusesOf, type Client } from '../../__tests__/client';
import { serverForTests } from '../../__tests__/harness';
import { WRONG_GUESSES } from '../../codes/guesses';
import { accept, consentFor, enter, linkChild, linksIn, register, unlink } from './linking';

const server = serverForTests();
const { visitor } = server;
const DEAD = refused(410, 'link_code_invalid');

test('check 6: consent is stored, the code links a child, and the space is told', async () => {
  const { mum, dad, spaceId } = await server.family();
  const link = await register(mum, spaceId, { childName: ' 하나 ', locationEnabled: true });
  expect(link).toMatchObject({
    childName: '하나',
    guardianId: mum.id,
    consentVersion: '1',
    consentAt: server.instant(),
    expiresAt: server.instant(24 * HOUR_MS),
    state: 'pending',
    locationEnabled: false,
  });

  const { body } = await enter(visitor, ` ${link.code.toLowerCase().replace(/^.../, '$&-')} `);
  expect(body.user).toMatchObject({ displayName: '하나', birthYear: 2018, kind: 'child', guardianIds: [mum.id] });
  const { items } = await dad.ok('GET', `/spaces/${spaceId}/members`);
  expect(items).toContainEqual(expect.objectContaining({ userId: body.user.id, role: 'child' }));
  expect(await linksIn(mum, spaceId)).toMatchObject([{ state: 'linked', childUserId: body.user.id }]);
  expect(await linksIn(dad, spaceId)).toEqual([]);
  expect((await mum.newsOf(spaceId)).at(-1)).toMatchObject({ event: 'child_linked', title: '하나', kind: 'change' });
});

test('a child has no ledger, makes and joins no space, and neither unlinks nor deletes themselves', async () => {
  const { mum, spaceId } = await server.family();
  const { child, link } = await linkChild(mum, spaceId);
  const answers = [
    await child.send('GET', '/ledger/summary?month=2027-03'),
    await child.send('POST', '/spaces', { type: 'friends', name: 'Mine' }),
    await child.redeem(await mum.invite(await mum.makeSpace('friends'))),
    await child.send('POST', '/child-links', consentFor(spaceId)),
    await unlink(child, link),
    await child.send('DELETE', '/account'),
  ];
  expect(answers).toEqual(answers.map(() => refused(403, 'not_allowed')));
});

test('C31: only the owner of a family space registers a new child, who may be turning 14 this year', async () => {
  const { mum, dad, spaceId } = await server.family();
  const tried = (who: Client, fields = {}) => who.send('POST', '/child-links', consentFor(spaceId, fields));
  expect(await tried(dad)).toEqual(refused(403, 'not_allowed'));
  expect(await tried(await visitor.signIn())).toEqual(refused(404, 'not_found'));
  expect(await tried(mum, { spaceId: await mum.makeSpace('couple') })).toEqual(refused(403, 'not_allowed'));
  for (const fields of [{ birthYear: 2012 }, { birthYear: 2028 }, { consentVersion: '0' }, { childName: ' ' }]) {
    expect(await tried(mum, fields)).toEqual(refused(400, 'invalid_input', { field: Object.keys(fields)[0] }));
  }
  expect(await linksIn(mum, spaceId)).toEqual([]);

  const id = randomUUID();
  const { code } = await register(mum, spaceId, { id, birthYear: 2013 });
  await register(mum, spaceId, { id, childName: 'Duri' });
  expect(await linksIn(mum, spaceId)).toMatchObject([{ code, childName: 'Duri' }]);
  expect(await tried(dad, { id, spaceId: await dad.makeSpace() })).toEqual(refused(400, 'invalid_input'));
});

test('a code works for 24 hours, for one child, and again only for that child', async () => {
  const { mum, spaceId } = await server.family();
  const [raced, late, cancelled] = await Promise.all([1, 2, 3].map(() => register(mum, spaceId)));
  await unlink(mum, cancelled);
  expect(await enter(visitor, cancelled.code)).toEqual(DEAD);

  server.pass(24 * HOUR_MS - 1);
  const subjects = [randomUUID(), randomUUID(), randomUUID()];
  const answers = await Promise.all(subjects.map((subject) => enter(visitor, raced.code, subject)));
  expect(statusesOf(answers)).toEqual([200, 410, 410]);
  const won = answers.findIndex(({ status }) => status === 200);
  expect((await enter(visitor, raced.code, subjects[won])).body.user).toEqual(answers[won]!.body.user);

  server.pass(1);
  expect(await enter(visitor, late.code)).toEqual(DEAD);
  expect(await linksIn(mum, spaceId)).toContainEqual({ ...late, state: 'expired' });
});

test('an adult is refused without using the code up', async () => {
  const { mum, dad, spaceId } = await server.family();
  const { code } = await register(mum, spaceId);
  await visitor.signIn('Aunt', 'aunt');
  expect(await enter(visitor, code, 'aunt')).toEqual(refused(409, 'adult_account'));
  expect(await accept(dad, code)).toEqual(refused(409, 'adult_account'));
  expect((await enter(visitor, code)).status).toBe(200);
});

test('wrong guesses are limited, with one count for both of a child’s routes', async () => {
  const { mum, spaceId } = await server.family();
  const { child, subject } = await linkChild(mum, spaceId);
  const { code } = await register(mum, await mum.makeSpace());
  for (let guess = 0; guess < WRONG_GUESSES.account; guess++) {
    expect(await enter(visitor, '000000', 'newcomer')).toEqual(DEAD);
    expect(await (guess % 2 ? accept(child, '000000') : enter(visitor, '000000', subject))).toEqual(DEAD);
  }
  expect(await enter(visitor, code, 'newcomer')).toEqual(refused(429, 'too_many_tries'));
  expect(await accept(child, code)).toEqual(refused(429, 'too_many_tries'));
  server.pass(HOUR_MS);
  expect((await accept(child, code)).status).toBe(200);
});

test('a further guardian must already share a space with the child', async () => {
  const { mum, dad, spaceId } = await server.family();
  const { child, link } = await linkChild(mum, spaceId);
  const stranger = await visitor.signIn('Stranger');
  const lure = await register(stranger, await stranger.makeSpace());
  expect(await accept(child, lure.code)).toEqual(refused(403, 'guardian_unknown'));
  expect(await accept(child, (await register(mum, spaceId)).code)).toEqual(refused(409, 'already_member'));

  const dadsSpace = await dad.makeSpace();
  const { body } = await accept(child, (await register(dad, dadsSpace)).code);
  expect(body.guardianIds).toEqual([mum.id, dad.id].sort());
  await unlink(mum, link);
  expect(await child.ok('GET', '/me')).toMatchObject({ user: { guardianIds: [dad.id] }, spaces: [{ id: dadsSpace }] });
});

test('with the last link revoked a child loses the space, writes nothing, and comes back with a new code', async () => {
  const { mum, dad, spaceId } = await server.family();
  const { child, link } = await linkChild(mum, spaceId);
  const own = await child.add();
  expect(await unlink(dad, link)).toEqual(refused(403, 'not_allowed'));
  expect(await unlink(await visitor.signIn(), link)).toEqual(refused(404, 'not_found'));
  expect(statusesOf([await unlink(mum, link), await unlink(mum, link)])).toEqual([204, 204]);

  expect(await child.eventsOf(spaceId)).toEqual(['child_unlinked']);
  expect(await child.sync()).toMatchObject({ spaceIds: [], items: [{ id: own.id }] });
  expect(await child.send('DELETE', `/schedules/${own.id}`)).toEqual(refused(403, 'link_code_required'));
  expect(await accept(child, link.code)).toEqual(DEAD);
  expect((await accept(child, (await register(mum, spaceId)).code)).body.guardianIds).toEqual([mum.id]);
  expect((await child.sync()).spaceIds).toEqual([spaceId]);
});
