// Spaces, their colours and limits, and what each role may do.
import { randomUUID } from 'node:crypto';
import { LIMITS } from '@core/limits';
import { refused, statusesOf, type Client } from '../../__tests__/client';
import { serverForTests } from '../../__tests__/harness';

const server = serverForTests();
const { visitor } = server;

test("the same request makes one space, and nobody else's id can be taken", async () => {
  const { mum, dad, spaceId } = await server.family();
  const body = { id: randomUUID(), type: 'friends', name: ' Book  club ' };
  const [first, second] = await Promise.all([mum.ok('POST', '/spaces', body), mum.ok('POST', '/spaces', body)]);
  expect(first).toMatchObject({ id: body.id, name: 'Book club', ownerId: mum.id, role: 'owner' });
  expect(second).toEqual(first);
  expect((await mum.ok('GET', '/spaces')).items.map((space: any) => space.id)).toEqual([spaceId, body.id]);
  for (const id of [body.id, spaceId, mum.id]) {
    expect(await dad.send('POST', '/spaces', { ...body, id })).toEqual(refused(400, 'invalid_input', { field: 'id' }));
  }
});

test("a space takes its member's least used colour, and keeps it", async () => {
  const { mum, dad, spaceId } = await server.family();
  const colours = async () => (await dad.ok('GET', '/spaces')).items.map((space: any) => space.colour);
  for (let made = 0; made < 3; made++) await dad.makeSpace();
  await mum.bringIn(dad, await mum.makeSpace());
  expect(await colours()).toEqual([0, 1, 2, 3, 4]);
  await server.removeMember(dad, spaceId);
  await dad.makeSpace();
  expect(await colours()).toEqual([1, 2, 3, 4, 0]);
});

test('simultaneous requests cannot pass the limit of spaces', async () => {
  const mum = await visitor.signIn();
  const make = () => mum.send('POST', '/spaces', { type: 'friends', name: 'Club' });
  const answers = await Promise.all(Array.from({ length: LIMITS.spacesPerPerson + 2 }, make));
  expect(statusesOf(answers)).toEqual([...Array(LIMITS.spacesPerPerson).fill(200), 409, 409]);
  expect((await mum.sync()).cursor.length).toBeLessThan(300);
});

test('each role can do what the spec allows and no more', async () => {
  const { mum: owner, dad: editor, spaceId } = await server.family();
  const [viewer, removed, stranger] = [await visitor.signIn(), await visitor.signIn(), await visitor.signIn()];
  await owner.bringIn(viewer, spaceId, 'viewer');
  await owner.bringIn(removed, spaceId);
  await server.removeMember(removed, spaceId);
  const child = await server.childOf(owner, spaceId);

  async function row(act: (who: Client, schedule: any) => Promise<{ status: number }>) {
    const statuses = [];
    for (const who of [owner, editor, viewer, child, removed, stranger, visitor]) {
      statuses.push((await act(who, await owner.add({ spaceId }))).status);
    }
    return statuses;
  }
  expect({
    members: await row((who) => who.send('GET', `/spaces/${spaceId}/members`)),
    invite: await row((who) => who.send('POST', '/invites', { spaceId, role: 'viewer' })),
    read: await row((who, { id }) => who.send('GET', `/schedules/${id}`)),
    add: await row((who) => who.send('PUT', `/schedules/${randomUUID()}`, who.draft({ spaceId }))),
    edit: await row((who, seen) => who.send('PUT', `/schedules/${seen.id}`, who.editOf(seen, { title: 'New' }))),
    take: await row((who, seen) => who.send('PUT', `/schedules/${seen.id}`, who.editOf(seen, { spaceId: null }))),
    tick: await row((who, { id }) => who.send('PUT', `/schedules/${id}/done`, { done: true })),
    delete: await row((who, { id }) => who.send('DELETE', `/schedules/${id}`)),
    addPersonal: await row((who) => who.send('PUT', `/schedules/${randomUUID()}`, who.draft())),
    makeSpace: await row((who) => who.send('POST', '/spaces', { type: 'friends', name: 'Club' })),
    redeem: await row(async (who) => who.redeem('222222')),
  }).toEqual({
    // owner, editor, viewer, child, removed, stranger, signed out
    members: [200, 200, 200, 200, 404, 404, 401],
    invite: [200, 403, 403, 403, 404, 404, 401],
    read: [200, 200, 200, 200, 404, 404, 401],
    add: [200, 200, 403, 403, 404, 404, 401],
    edit: [200, 200, 403, 403, 404, 404, 401],
    take: [200, 403, 403, 403, 404, 404, 401],
    tick: [200, 200, 403, 200, 404, 404, 401],
    delete: [204, 204, 403, 403, 404, 404, 401],
    addPersonal: [200, 200, 200, 200, 200, 200, 401],
    makeSpace: [200, 200, 200, 403, 200, 200, 401],
    redeem: [410, 410, 410, 403, 410, 410, 401],
  });
  expect((await owner.ok('GET', `/spaces/${spaceId}/members`)).items).toHaveLength(4);
});

test('a personal schedule is hidden even from family', async () => {
  const { mum, dad, spaceId } = await server.family();
  const own = await mum.add();
  const path = `/schedules/${own.id}`;
  const answers = [
    await dad.send('GET', path),
    await dad.send('PUT', path, dad.editOf(own)),
    await dad.send('PUT', path, dad.draft({ spaceId })),
    await dad.send('PUT', `${path}/done`, { done: true }),
    await dad.send('DELETE', path),
  ];
  expect(statusesOf(answers)).toEqual([404, 404, 404, 404, 404]);
  expect((await dad.sync()).items).toEqual([]);
  expect(await mum.ok('GET', path)).toEqual(own);
});

test('a child whose last link is revoked can read and sign out, but not write', async () => {
  const { mum, spaceId } = await server.family();
  const child = await server.childOf(mum, spaceId);
  expect((await child.ok('GET', '/me')).user.guardianIds).toEqual([mum.id]);
  await server.db.updateTable('child_links').set({ state: 'revoked' }).where('childUserId', '=', child.id).execute();
  expect((await child.ok('GET', '/me')).user.guardianIds).toEqual([]);
  expect(await child.send('PUT', `/schedules/${randomUUID()}`, child.draft())).toEqual(
    refused(403, 'link_code_required'),
  );
  expect((await child.send('POST', '/auth/logout')).status).toBe(204);
});
