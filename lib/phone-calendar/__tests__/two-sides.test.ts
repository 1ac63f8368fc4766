// A phone's calendars and the real server, edited at random with interruptions, changing ids and a changing target.
import fc from 'fast-check';
import { startServer, type RunningServer } from '../../../apps/server/start';
import { NetworkError } from '../../api/client';
import { FAULTS } from '../../sync/__tests__/simulated-device';
import { fieldsOf, seeEvent } from '../fields';
import { dyingAfter, eventOf, hourOn, killedSync, phoneWith, type Phone } from './syncing-phone';

let mockServer: RunningServer;
jest.mock('../../device/server-address', () => ({ serverAddress: () => `http://localhost:${mockServer.port}` }));
jest.mock('../../device/language', () => ({ deviceLanguage: () => 'en' }));
jest.mock('../../device/ids', () => ({ freshId: () => crypto.randomUUID() }));

beforeAll(async () => {
  mockServer = await startServer({ local: true, databaseUrl: ':memory:' });
});
afterAll(() => mockServer.close());

const ACTIONS = [
  ...(['addHere', 'addThere', 'editHere', 'editThere', 'sync'] as const).flatMap((action) => [action, action]),
  ...(['deleteHere', 'deleteThere', 'renumber', 'retarget', 'killedSync', 'killedSync', 'cutSync'] as const),
];

test('random edits on both sides converge, with no duplicate and no deletion that nobody made', async () => {
  const moves = fc.array(fc.tuple(fc.constantFrom(...ACTIONS), fc.nat(59)), { minLength: 15, maxLength: 40 });
  const property = fc.asyncProperty(moves, async (steps) => {
    const phone = await phoneWith();
    const { calendars } = phone;
    // Each thing keeps its name, the first word of its title, through every edit.
    const nameOf = ({ title }: { title: string }) => title.split(' ')[0]!;
    const [made, deleted] = [new Set<string>(), new Set<string>()];

    for (const [turn, [action, pick]] of steps.entries()) {
      const [schedules, events] = [await phone.schedules(), [...calendars.events.values()]];
      const [schedule, event] = [schedules[pick % schedules.length], events[pick % events.length]];
      const change = (thing: { title: string }, memo: object) =>
        [{ title: `${nameOf(thing)} ${turn}` }, hourOn(turn + 2), memo][turn % 3]!;
      if (action.startsWith('add')) made.add(`n${turn}`);
      if (action === 'addHere') await phone.add(`n${turn}`, pick);
      if (action === 'addThere') calendars.add(eventOf(`n${turn}`, pick));
      if (action === 'editHere' && schedule) await phone.edit(schedule, change(schedule, { memo: `m${turn}` }));
      if (action === 'editThere' && event) Object.assign(event, change(event, { notes: `m${turn} ${event.notes}` }));
      if (action === 'deleteHere' && schedule) {
        deleted.add(nameOf(schedule));
        await phone.ask('DELETE', `/schedules/${schedule.id}`);
      }
      if (action === 'deleteThere' && event) {
        deleted.add(nameOf(event));
        calendars.events.delete(event.id);
      }
      if (action === 'renumber') calendars.renumber();
      if (action === 'retarget') phone.choices.exportId = ['a', 'b', null][pick % 3]!;
      if (action === 'sync') await phone.sync();
      if (action === 'killedSync') await killedSync(phone, pick % 3);
      if (action === 'cutSync') {
        phone.faults = [...Array(1 + (pick % 2)).fill('none'), FAULTS[pick % 3]];
        await phone.sync().catch((error) => expect(error).toBeInstanceOf(NetworkError));
        phone.faults = [];
      }
    }

    phone.choices.exportId ??= 'a';
    const { pendingDeletions } = await phone.sync();
    const agreed = new Map(pendingDeletions.map(({ scheduleId }) => [scheduleId, 'delete' as const]));
    expect(await phone.sync(undefined, agreed)).toEqual({
      pendingDeletions: [],
      skipped: 0,
      unreadableIds: [],
      untidy: false,
    });

    const schedules = await phone.schedules();
    const inOrder = (list: object[]) => list.map((fields) => JSON.stringify(fields)).sort();
    const onPhone = [...calendars.events.values()].map((event) => seeEvent(event).fields);
    expect(inOrder(onPhone)).toEqual(inOrder(schedules.map(fieldsOf)));
    const names = schedules.map(nameOf);
    expect(names).toEqual([...new Set(names)]);
    expect([...made].filter((name) => !deleted.has(name) && !names.includes(name))).toEqual([]);
  });
  await fc.assert(property, { seed: 20270302, numRuns: 40, endOnFailure: true });
});

test('2,000 long events go up in batches, and once unchanged they write nothing', async () => {
  const phone = await phoneWith();
  for (let n = 0; n < 2000; n += 1)
    phone.calendars.add(eventOf(`Event ${n}`, n % 300, n < 250 ? '가'.repeat(2000) : ''));
  await phone.sync();
  expect(await phone.schedules()).toHaveLength(2000);
  await phone.account.sync();

  await phone.pending();
  const spies = (['run', 'transaction'] as const).map((method) => jest.spyOn(phone.account.cache, method));
  const request = jest.spyOn(phone.account, 'request');
  await phone.sync();
  expect(spies.flatMap((spy) => spy.mock.calls as unknown[])).toEqual([]);
  expect(request.mock.calls.map(([method]) => method)).toEqual(['GET']);
  expect(phone.calendars.writes).toBe(0);
});

test('two phones on one calendar make no duplicates, and one switching off deletes nothing for the other', async () => {
  const first = await phoneWith();
  const second = await phoneWith(first.calendars, first.subject);
  const titles = async () =>
    [await first.schedules(), [...first.calendars.events.values()]].map((side) =>
      side.map(({ title }) => title).sort(),
    );
  first.calendars.add(eventOf('Theirs'));
  await first.add('Ours');
  await Promise.all([first.sync(), second.sync()]);
  for (const phone of [first, second, first]) await phone.sync();
  const both = ['Ours', 'Theirs'];
  expect(await titles()).toEqual([both, both]);

  for (const [leaver, other] of [[first, second] as const, [second, first] as const]) {
    Object.assign(leaver.choices, { importIds: [], exportId: null });
    await leaver.sync();
    const { pendingDeletions } = await other.sync();
    await other.sync(undefined, new Map(pendingDeletions.map(({ scheduleId }) => [scheduleId, 'keep'])));
    expect(await titles()).toEqual([both, both]);
    Object.assign(leaver.choices, { importIds: ['a'], exportId: 'a' });
    await leaver.sync();
  }
});

test('a server that was put back to an older backup deletes no event', async () => {
  const phone = await phoneWith();
  phone.calendars.add(eventOf('Theirs'));
  await phone.add('Ours');
  await phone.sync();
  await phone.account.sync();
  await mockServer.db.deleteFrom('schedules').where('ownerId', '=', phone.account.userId).execute();
  await mockServer.db.updateTable('users').set({ rev: 0 }).where('id', '=', phone.account.userId).execute();

  const { pendingDeletions } = await phone.sync();
  expect(pendingDeletions).toMatchObject([{ kind: 'leftover', fields: { title: 'Ours' } }]);
  await phone.sync(undefined, new Map([[pendingDeletions[0]!.scheduleId, 'keep']]));
  expect(phone.calendars.events.size).toBe(2);
  expect((await phone.schedules()).map(({ title }) => title).sort()).toEqual(['Ours', 'Theirs']);
});

test('edits to different fields both hold; in one field the app wins and the other edit goes to the Inbox', async () => {
  const phone = await phoneWith();
  const { id } = phone.calendars.add(eventOf('Swim'));
  await phone.sync();
  Object.assign(phone.calendars.events.get(id)!, { title: 'Swim there', notes: 'Goggles' });
  await phone.edit((await phone.schedules())[0]!, { title: 'Swim here', ...hourOn(3) });
  await phone.sync();
  expect(await phone.schedules()).toMatchObject([{ title: 'Swim here', memo: 'Goggles', ...hourOn(3) }]);
  expect(phone.calendars.events.get(id)).toMatchObject({ title: 'Swim here', notes: 'Goggles', ...hourOn(3) });
  expect((await phone.ask('GET', '/inbox')).items).toMatchObject([{ event: 'edit_lost', title: 'Swim there' }]);
});

test.each(['before', 'after'])(
  'killed just %s an export is made, the next sync deletes nothing and exports once',
  async (when) => {
    const phone = await phoneWith();
    const { device, events } = phone.calendars;
    const swim = await phone.add('Swim');
    await new Promise<void>((die, fail) => {
      const killed =
        when === 'after' ? dyingAfter(0, device, die) : { ...device, create: () => new Promise<never>(() => die()) };
      phone.sync(killed).catch(fail);
    });
    await phone.restart();
    expect([events.size, await phone.account.cache.all('SELECT eventId FROM phone_links')]).toEqual([
      when === 'after' ? 1 : 0,
      [{ eventId: '' }],
    ]);

    expect((await phone.sync()).pendingDeletions).toEqual([]);
    expect([await phone.schedules(), [...events.values()]]).toMatchObject([[swim], [{ title: 'Swim' }]]);
    // The link is whole again, so now a deletion does cross.
    events.clear();
    await phone.sync();
    expect(await phone.schedules()).toEqual([]);
  },
);

describe('events deleted while the phone had no links', () => {
  const titlesOf = async (phone: Phone) => (await phone.schedules()).map(({ title }) => title).sort();

  test('are asked about once, and one that comes back is linked again', async () => {
    const before = await phoneWith();
    const { calendars } = before;
    const [, ...lost] = ['Stays', 'Delete', 'Keep', 'Returns'].map((title, day) => calendars.add(eventOf(title, day)));
    lost.push(calendars.add({ ...eventOf('Series', 5), repeats: true }));
    await before.sync();
    for (const { id } of lost) calendars.events.delete(id);

    const phone = await phoneWith(calendars, before.subject);
    expect((await phone.sync()).pendingDeletions).toHaveLength(4);
    expect(await titlesOf(phone)).toHaveLength(5);
    calendars.add(eventOf('Returns', 3));
    await phone.restart();
    const { pendingDeletions } = await phone.sync();
    expect(pendingDeletions.map(({ fields }) => fields.title).sort()).toEqual(['Delete', 'Keep', 'Series']);
    const decisions = pendingDeletions.map(
      ({ scheduleId, fields }) => [scheduleId, fields.title === 'Keep' ? 'keep' : 'delete'] as const,
    );
    await phone.sync(undefined, new Map(decisions));
    expect((await phone.sync()).pendingDeletions).toEqual([]);
    expect([await titlesOf(phone), calendars.writes]).toEqual([['Keep', 'Returns', 'Stays'], 0]);
  });

  test('are not confused with the imports of another phone that uses the same ids', async () => {
    const first = await phoneWith();
    const second = await phoneWith(undefined, first.subject);
    first.calendars.add(eventOf('Here', 1));
    second.calendars.add(eventOf('There', 2));
    for (const phone of [first, second, first, second]) expect((await phone.sync()).pendingDeletions).toEqual([]);
    expect(await titlesOf(first)).toEqual(['Here', 'There']);
  });
});
