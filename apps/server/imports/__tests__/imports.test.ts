// The batch of imports: each item by itself, on the caller's own personal schedules only.
import { randomUUID } from 'node:crypto';
import { IMPORTS_PER_BATCH } from '@core/imports';
import { refused, type Client } from '../../__tests__/client';
import { serverForTests } from '../../__tests__/harness';

const server = serverForTests();

const origin = { externalEventId: '7', externalCalendarId: '1', readOnly: true };
const save = (by: Client, fields = {}, id: string = randomUUID()) => ({
  action: 'save',
  id,
  ...origin,
  schedule: by.draft(fields),
});
const withdraw = ({ id, updatedAt }: any) => ({ action: 'withdraw', id, baseUpdatedAt: updatedAt });
const send = async (by: Client, ...items: unknown[]): Promise<any[]> =>
  (await by.ok('POST', '/imports', { items })).items;

test('odd items are refused by name and the rest are stored, once however often they arrive', async () => {
  const mum = await server.visitor.signIn();
  const items = [save(mum), save(mum, { start: '1700-01-01T00:00:00Z' }), {}, save(mum, { title: 'a\0' }), save(mum)];
  const answers = await send(mum, ...items);
  expect(answers).toMatchObject([
    { schedule: { ...origin, title: 'Dentist', spaceId: null } },
    { refusal: { code: 'invalid_input', field: 'schedule.start' } },
    { refusal: { code: 'invalid_input', field: 'action' } },
    { refusal: { code: 'invalid_input', field: 'schedule.title' } },
    { schedule: origin },
  ]);
  const before = await mum.sync();
  expect(before.items).toHaveLength(2);
  expect(await send(mum, ...items)).toEqual(answers);
  expect((await mum.sync(before.cursor)).items).toEqual([]);
  const tooMany = { items: Array(IMPORTS_PER_BATCH + 1).fill({}) };
  expect(await mum.send('POST', '/imports', tooMany)).toEqual(refused(400, 'invalid_input', { field: 'items' }));
});

test('an item counts only on top of the version that it names, and keeps the tick', async () => {
  const mum = await server.visitor.signIn();
  const [{ schedule: first }] = await send(mum, save(mum));
  await mum.ok('PUT', `/schedules/${first.id}/done`, { done: true });
  const onFirst = (title: string) => save(mum, { title, baseUpdatedAt: first.updatedAt }, first.id);
  const answers = await send(mum, onFirst('Second'), onFirst('Stale'), withdraw(first));
  expect(answers).toMatchObject(Array(3).fill({ schedule: { title: 'Second', done: true } }));
});

test('nothing of another person’s or of a space can be written or withdrawn', async () => {
  const { mum, dad, spaceId } = await server.family();
  const [personal, shared] = [await mum.add(), await mum.add({ spaceId })];
  const overwrite = (by: Client, { id, updatedAt }: any) => save(by, { title: 'Taken', baseUpdatedAt: updatedAt }, id);
  const byDad = await send(dad, ...[personal, shared].flatMap((each) => [overwrite(dad, each), withdraw(each)]));
  expect(byDad).toEqual(Array(4).fill({ refusal: { code: 'not_found', message: 'Not found' } }));
  const byMum = await send(mum, overwrite(mum, shared), withdraw(shared), save(mum, { spaceId }));
  expect(byMum).toMatchObject(Array(3).fill({ refusal: { code: 'not_allowed' } }));
  expect((await mum.sync()).items).toEqual(expect.arrayContaining([personal, shared]));
  expect(await server.visitor.send('POST', '/imports', { items: [save(mum)] })).toEqual(refused(401, 'signed_out'));
});

test('only a person’s deletion is reported, and only to the importer; a withdrawn import can come back', async () => {
  const { mum, dad } = await server.family();
  const saves = [0, 1, 2].map(() => ({ ...save(mum), readOnly: false }));
  const [byHand, withdrawn] = (await send(mum, ...saves)).map(({ schedule }) => schedule);
  await mum.ok('DELETE', `/schedules/${byHand.id}`);
  expect(await send(mum, withdraw(withdrawn))).toEqual([{ schedule: { id: withdrawn.id, deleted: true } }]);
  const items = [...saves.map(({ id }) => id), randomUUID()];
  expect(await mum.ok('POST', '/imports/deleted', { items })).toEqual({ items: [byHand.id] });
  expect(await dad.ok('POST', '/imports/deleted', { items })).toEqual({ items: [] });
  expect(await send(mum, saves[1])).toMatchObject([{ schedule: { title: 'Dentist', externalEventId: '7' } }]);
});

test('only its importer dismisses an import, only a read-only one, and that never speaks for the event', async () => {
  const { mum, dad } = await server.family();
  const [fixed, editable] = [save(mum), { ...save(mum), readOnly: false }];
  await send(mum, fixed, editable);
  const dismissals = [fixed, fixed, editable].map(({ id }) => ({ action: 'dismiss', id }));
  expect(await send(dad, ...dismissals)).toMatchObject(Array(3).fill({ refusal: { code: 'not_found' } }));
  const gone = { schedule: { id: fixed.id, deleted: true } };
  expect(await send(mum, ...dismissals)).toMatchObject([gone, gone, { refusal: { code: 'not_allowed' } }]);
  expect(await mum.ok('POST', '/imports/deleted', { items: [fixed.id] })).toEqual({ items: [], dismissed: [fixed.id] });
});

test('a matched schedule speaks only for the event of whoever deleted it, and an outsider learns nothing', async () => {
  const { mum, dad, spaceId } = await server.family();
  const { id } = await mum.add({ spaceId });
  await dad.ok('DELETE', `/schedules/${id}`);
  const askers = [dad, mum, await server.visitor.signIn()];
  expect(
    await Promise.all(askers.map((by) => by.ok('POST', '/imports/deleted', { items: [id], matched: true }))),
  ).toEqual([{ items: [id] }, { items: [], dismissed: [id] }, { items: [] }]);
});
