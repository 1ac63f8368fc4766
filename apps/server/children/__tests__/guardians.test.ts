// Who ends a link, how a second parent becomes a guardian, and correcting a child's details.
import { refused, type Client } from '../../__tests__/client';
import { serverForTests } from '../../__tests__/harness';
import { accept, consentFor, enter, linkChild, linksIn, register, unlink } from './linking';

const server = serverForTests();
const DEAD = refused(410, 'link_code_invalid');
const seat = (spaceId: string, { id }: Client) => `/spaces/${spaceId}/members/${id}`;
const inboxOf = async (who: Client) => (await who.ok('GET', '/inbox')).items;

async function familyWithChild() {
  const family = await server.family();
  return { ...family, ...(await linkChild(family.mum, family.spaceId)) };
}

test.each(['the child', 'the guardian', 'the space'])(
  'an owner who removes %s does not unlink another’s child',
  async (what) => {
    const { mum, dad, child, link, spaceId } = await familyWithChild();
    const own = await child.add();
    await mum.ok('PATCH', seat(spaceId, dad), { role: 'owner' });
    await dad.ok(
      'DELETE',
      what === 'the space' ? `/spaces/${spaceId}` : seat(spaceId, what === 'the child' ? child : mum),
    );

    expect(await child.ok('GET', '/me')).toMatchObject({ user: { guardianIds: [mum.id] }, spaces: [] });
    expect(await child.edit(own, { title: 'Still mine' })).toMatchObject({ title: 'Still mine' });
    expect(await inboxOf(child)).toHaveLength(1);
    expect((await mum.ok('GET', '/child-links')).items).toMatchObject([{ id: link.id, state: 'linked' }]);

    // The guardian can bring the child into a space of their own, and end either link.
    const next = await register(mum, await mum.makeSpace());
    expect((await accept(child, next.code)).status).toBe(200);
    for (const each of [link, next]) await unlink(mum, each);
    expect((await child.ok('GET', '/me')).user.guardianIds).toEqual([]);
  },
);

test('a guardian is told who removed their child, and the owner no longer sees the link', async () => {
  const { mum, dad, child, spaceId } = await familyWithChild();
  await mum.ok('PATCH', seat(spaceId, dad), { role: 'owner' });
  await dad.ok('DELETE', seat(spaceId, child));
  expect((await inboxOf(mum))[0]).toMatchObject({
    event: 'child_removed',
    kind: 'change',
    title: 'Hana',
    actorName: 'Dad',
  });
  expect([await linksIn(mum, spaceId), await linksIn(dad, spaceId)]).toMatchObject([[{ state: 'linked' }], []]);
});

test('an editor becomes a further guardian of a child who is in the space, and of no other', async () => {
  const { mum, dad, child, link, spaceId } = await familyWithChild();
  const sibling = (await linkChild(mum, spaceId, { childName: 'Duri' })).child;
  const { code } = await register(dad, spaceId);
  expect([await enter(server.visitor, code), await accept(sibling, code)]).toEqual([DEAD, DEAD]);
  await mum.ok('PATCH', seat(spaceId, dad), { role: 'viewer' });
  expect(await accept(child, code)).toEqual(DEAD);
  expect(await dad.send('POST', '/child-links', consentFor(spaceId))).toEqual(refused(403, 'not_allowed'));

  await mum.ok('PATCH', seat(spaceId, dad), { role: 'editor' });
  for (let sent = 0; sent < 2; sent++)
    expect((await accept(child, code)).body.guardianIds).toEqual([mum.id, dad.id].sort());
  expect((await inboxOf(mum)).slice(0, 2)).toMatchObject([
    { event: 'guardian_added', title: 'Hana', actorName: 'Dad' },
    { title: 'Duri' },
  ]);
  await unlink(mum, link);
  expect(await child.ok('GET', '/me')).toMatchObject({ user: { guardianIds: [dad.id] }, spaces: [{ id: spaceId }] });
});

test('C57: registering a linked child again leaves one child, under the corrected details', async () => {
  const { mum, child, subject, spaceId } = await familyWithChild();
  const details = { childName: '김하나', birthYear: 2017 };
  const { body } = await enter(server.visitor, (await register(mum, spaceId, details)).code, subject);
  expect(body.user).toMatchObject({ id: child.id, displayName: '김하나', birthYear: 2017, guardianIds: [mum.id] });
  expect(await linksIn(mum, spaceId)).toMatchObject([{ ...details, state: 'linked' }]);
  const { items } = await mum.ok('GET', `/spaces/${spaceId}/members`);
  expect(items.filter(({ role }: any) => role === 'child')).toMatchObject([{ displayName: '김하나' }]);
});

test('only a guardian corrects a child’s details, and everyone then sees them', async () => {
  const { mum, dad, child, link } = await familyWithChild();
  const correct = (who: Client, birthYear = 2017) =>
    who.send('PATCH', `/child-links/${link.id}`, { childName: ' Hanna ', birthYear });
  expect([
    await correct(dad),
    await correct(child),
    await correct(await server.visitor.signIn()),
    await correct(mum, 2012),
  ]).toEqual([
    refused(403, 'not_allowed'),
    refused(403, 'not_allowed'),
    refused(404, 'not_found'),
    refused(400, 'invalid_input', { field: 'birthYear' }),
  ]);
  const before = (await dad.sync()).stamps;
  expect((await correct(mum)).body).toMatchObject({ childName: 'Hanna', birthYear: 2017 });
  expect((await child.ok('GET', '/me')).user).toMatchObject({ displayName: 'Hanna', birthYear: 2017 });
  expect((await inboxOf(dad))[0]).toMatchObject({ event: 'child_linked', title: 'Hanna' });
  expect((await dad.sync()).stamps.household).not.toBe(before.household);
  await unlink(mum, link);
  expect(await correct(mum)).toEqual(refused(404, 'not_found'));
});
