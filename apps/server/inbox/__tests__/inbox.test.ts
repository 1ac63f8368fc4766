// Paging the Inbox, marking it read, and reminders that rang.
import { randomUUID } from 'node:crypto';
import { serverForTests } from '../../__tests__/harness';
import { RUN_GAP_MS } from '../runs';

const server = serverForTests();
const seqsOf = (page: any) => page.items.map((item: any) => item.seq);

test('pages run newest first with no gap, even when the items were written at once', async () => {
  const { mum, dad, spaceId } = await server.family();
  await Promise.all(Array.from({ length: 32 }, () => dad.add({ spaceId })));
  const first = await mum.ok('GET', '/inbox');
  expect(seqsOf(first)).toEqual(Array.from({ length: 30 }, (_, index) => 33 - index));
  const second = await mum.ok('GET', `/inbox?before=${first.next}`);
  expect([seqsOf(second), second.next]).toEqual([[3, 2, 1], null]);
  expect(seqsOf(await mum.ok('GET', '/inbox?after=31'))).toEqual([33, 32]);
  expect((await mum.ok('GET', '/inbox?before=31')).next).toBeNull();
});

test('only its reader marks an item, one at a time or up to a point', async () => {
  const { mum, dad, spaceId } = await server.family();
  await dad.add({ spaceId });
  await dad.add({ spaceId });
  const marks = async () => (await mum.ok('GET', '/inbox')).items.map((item: any) => item.read);
  const [{ id }] = (await mum.ok('GET', '/inbox')).items;
  await dad.ok('POST', '/inbox/read', { id });
  await mum.ok('POST', '/inbox/read', { upTo: 2 });
  expect(await marks()).toEqual([false, true, true]);

  const before = await mum.sync();
  await mum.ok('POST', '/inbox/read', { id });
  const after = await mum.sync();
  expect([before.unread, after.unread]).toEqual([true, false]);
  expect(after.stamps.inbox).not.toBe(before.stamps.inbox);
});

test('a reminder is kept once, and only for a schedule that its reporter can see', async () => {
  const { mum, dad } = await server.family();
  const [own, his] = [await mum.add(), await dad.add()];
  const rangAt = server.instant(-5000);
  const report = { items: [own.id, own.id, his.id, randomUUID()].map((scheduleId) => ({ scheduleId, rangAt })) };
  await Promise.all([mum.ok('POST', '/inbox/reminders', report), mum.ok('POST', '/inbox/reminders', report)]);
  expect((await mum.ok('GET', '/inbox?after=1')).items).toMatchObject([
    {
      kind: 'reminder',
      event: 'reminder_rang',
      targetId: own.id,
      title: 'Dentist',
      actorName: null,
      createdAt: rangAt,
    },
  ]);
});

test('a run of additions is one item of the folded list, however long it is and whatever comes between', async () => {
  const { mum, dad, spaceId } = await server.family();
  const aunt = await server.visitor.signIn('Aunt');
  await mum.bringIn(aunt, spaceId);
  const folded = async () => (await mum.ok('GET', '/inbox?fold=true&after=2')).items;
  for (let n = 1; n <= 35; n++) {
    await dad.add({ spaceId, title: `Chore ${n}` });
    if (n % 15 === 0) await aunt.add({ spaceId, title: `Visit ${n}` });
    server.pass(RUN_GAP_MS - 1);
  }
  server.pass(1);
  await dad.add({ spaceId, title: 'Later' });
  const items = await folded();
  expect(items.map(({ title, run }: any) => [title, run?.count])).toEqual([
    ['Later', undefined],
    ['Chore 35', 35],
    ['Visit 30', undefined],
    ['Visit 15', undefined],
  ]);

  const { run, seq } = items[1];
  const path = `/inbox?spaceId=${spaceId}&run=${run.id}`;
  const first = await mum.ok('GET', path);
  const listed = [...first.items, ...(await mum.ok('GET', `${path}&before=${first.next}`)).items];
  expect(listed.map(({ title }) => title)).toEqual(Array.from({ length: 35 }, (_, index) => `Chore ${35 - index}`));
  await mum.ok('POST', '/inbox/read', { run: run.id, upTo: seq });
  expect((await folded()).map(({ read }: any) => read)).toEqual([false, true, false, false]);
  expect((await mum.ok('GET', path)).items.filter(({ read }: any) => !read)).toEqual([]);
});
