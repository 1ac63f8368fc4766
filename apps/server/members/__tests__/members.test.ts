// Roles, ownership, leaving, and renaming and deleting a space.
import { refused, statusesOf } from '../../__tests__/client';
import { serverForTests } from '../../__tests__/harness';

const server = serverForTests();
const membership = (spaceId: string, { id }: { id: string }) => `/spaces/${spaceId}/members/${id}`;

test('two transfers at once leave one owner, who cannot leave', async () => {
  const { mum, dad, spaceId } = await server.family();
  const aunt = await server.visitor.signIn('Aunt');
  await mum.bringIn(aunt, spaceId);
  expect(await mum.send('DELETE', membership(spaceId, mum))).toEqual(refused(409, 'transfer_first'));
  expect(await mum.send('PATCH', membership(spaceId, mum), { role: 'editor' })).toEqual(refused(409, 'transfer_first'));
  const answers = await Promise.all(
    [dad, aunt].map((heir) => mum.send('PATCH', membership(spaceId, heir), { role: 'owner' })),
  );
  expect(statusesOf(answers)).toEqual([200, 403]);
  const [space] = (await mum.ok('GET', '/me')).spaces;
  expect(space.members.filter(({ role }: any) => role === 'owner')).toMatchObject([{ userId: space.ownerId }]);
  expect(space.role).toBe('editor');
});

test('a child keeps their role, cannot leave, and goes with their only guardian', async () => {
  const { mum, dad, spaceId } = await server.family();
  const child = await server.childOf(mum, spaceId);
  expect((await mum.send('PATCH', membership(spaceId, child), { role: 'owner' })).status).toBe(403);
  expect((await mum.send('PATCH', membership(spaceId, dad), { role: 'child' })).status).toBe(400);
  expect((await child.send('DELETE', membership(spaceId, child))).status).toBe(403);
  await mum.ok('PATCH', membership(spaceId, dad), { role: 'owner' });
  await mum.ok('DELETE', membership(spaceId, mum));
  expect((await dad.ok('GET', `/spaces/${spaceId}/members`)).items).toMatchObject([{ userId: dad.id }]);
  expect((await dad.eventsOf(spaceId)).slice(-3)).toEqual(['role_changed', 'child_unlinked', 'member_left']);
});

test('an invite dies when it is revoked, and with its space', async () => {
  const { mum, dad, spaceId } = await server.family();
  const guest = await server.visitor.signIn('Guest');
  const revoked = await mum.ok('POST', '/invites', { spaceId, role: 'viewer' });
  const code = await mum.invite(spaceId);
  await mum.ok('POST', `/invites/${revoked.id}/revoke`);
  expect(await guest.redeem(revoked.code)).toEqual(refused(410, 'invite_invalid'));
  expect((await mum.ok('GET', `/invites?spaceId=${spaceId}`)).items).toMatchObject([{ code }]);
  expect((await dad.send('GET', `/invites?spaceId=${spaceId}`)).status).toBe(403);

  expect((await dad.send('DELETE', `/spaces/${spaceId}`)).status).toBe(403);
  await mum.ok('PATCH', `/spaces/${spaceId}`, { name: 'Home' });
  expect(await dad.eventsOf(spaceId)).toEqual(['you_joined', 'space_renamed']);
  await mum.ok('DELETE', `/spaces/${spaceId}`);
  expect(await guest.redeem(code)).toEqual(refused(410, 'invite_invalid'));
  expect((await dad.sync()).spaceIds).toEqual([]);
  expect(await dad.eventsOf(spaceId)).toEqual(['space_deleted']);
});
