// One appointment that is in several places before any sync: the app, two calendars, two phones, a partner's import.
import fc from 'fast-check';
import { ApiError } from '@core/api-error';
import { foundSpace, type Call } from '@/tests/http';
import { startServer, type RunningServer } from '../../../apps/server/start';
import { dismissImport } from '../read-only';
import type { DeletionDecision } from '../types';
import { calendarAccount } from './pretend-calendars';
import { eventOf, hourOn, killedSync, phoneWith, type Phone } from './syncing-phone';

let mockServer: RunningServer;
jest.mock('../../device/server-address', () => ({ serverAddress: () => `http://localhost:${mockServer.port}` }));
jest.mock('../../device/language', () => ({ deviceLanguage: () => 'en' }));
jest.mock('../../device/ids', () => ({ freshId: () => crypto.randomUUID() }));

beforeAll(async () => {
  mockServer = await startServer({ local: true, databaseUrl: ':memory:' });
});
afterAll(() => mockServer.close());

const eventsOn = (phone: Phone) => [...phone.calendars.events.values()];
const DAYS = new Map(Array.from({ length: 99 }, (_, day) => [hourOn(day).start, day]));
const brief = (list: { title: string; start: string }[]) =>
  list.map(({ title, start }) => `${title} ${DAYS.get(start)}`).sort();

/** Syncs, expects no question, and gives the title and day of all that the app and the phone then hold. */
async function sidesOf(phone: Phone) {
  expect(await phone.sync()).toMatchObject({ pendingDeletions: [], skipped: 0 });
  return [brief(await phone.schedules()), brief(eventsOn(phone))];
}

async function answer(phone: Phone, decision: DeletionDecision) {
  const { pendingDeletions } = await phone.sync();
  if (pendingDeletions.length > 0)
    await phone.sync(undefined, new Map(pendingDeletions.map(({ scheduleId }) => [scheduleId, decision])));
  return pendingDeletions;
}

async function couple() {
  const [mine, theirs] = [await phoneWith(), await phoneWith()];
  const space = await foundSpace(theirs.ask as Call, 'couple', 'Us', [mine.ask as Call]);
  return { mine, theirs, spaceId: space.id };
}

async function twoPhones() {
  const first = await phoneWith();
  const second = await phoneWith(undefined, first.subject);
  return { first, second, exchange: calendarAccount(first.calendars, second.calendars) };
}

describe('C49: an appointment that is already on both sides', () => {
  test.each([
    ['imported', ['a'], null],
    ['the target', [], 'a'],
    ['imported, with another target', ['a'], 'b'],
  ])('stays one when its calendar is %s, and survives the sync being turned off', async (_, importIds, exportId) => {
    const phone = await phoneWith();
    Object.assign(phone.choices, { importIds, exportId });
    phone.calendars.add(eventOf('Dentist', 1, 'Floor 3'));
    await phone.add('Dentist', 1, { memo: 'Bring the card', reminderMin: 10 });
    expect([await sidesOf(phone), phone.calendars.writes]).toEqual([[['Dentist 1'], ['Dentist 1']], 0]);
    Object.assign(eventsOn(phone)[0]!, hourOn(2), { notes: 'Floor 4' });
    expect(await sidesOf(phone)).toEqual([['Dentist 2'], ['Dentist 2']]);
    await phone.edit((await phone.schedules())[0]!, hourOn(3));
    await phone.sync();

    Object.assign(phone.choices, { importIds: [], exportId: null });
    expect(await sidesOf(phone)).toEqual([['Dentist 3'], ['Dentist 3']]);
    expect([await phone.schedules(), eventsOn(phone)]).toMatchObject([
      [{ memo: 'Bring the card', reminderMin: 10, externalEventId: null }],
      [{ notes: 'Floor 4' }],
    ]);
  });

  test('loses its export once the person has written it into the calendar themselves', async () => {
    const phone = await phoneWith();
    await phone.add('Dentist');
    await phone.sync();
    const own = phone.calendars.add(eventOf('Dentist'));
    expect([(await sidesOf(phone))[0], eventsOn(phone)]).toEqual([['Dentist 1'], [own]]);
  });

  test('stays deleted when the phone’s event cannot be deleted with it', async () => {
    const phone = await phoneWith();
    phone.calendars.add({ ...eventOf('Swim'), repeats: true });
    const { id } = await phone.add('Swim');
    await phone.sync();
    await phone.ask('DELETE', `/schedules/${id}`);
    await phone.sync();
    phone.calendars.renumber();
    expect(await sidesOf(phone)).toEqual([[], ['Swim 1']]);
  });
});

test('C50: an event in two imported calendars shows once, until its last copy goes', async () => {
  const phone = await phoneWith();
  phone.choices.importIds = ['a', 'b'];
  for (const calendarId of ['a', 'b'])
    for (const title of ['Play', 'Fair']) phone.calendars.add({ ...eventOf(title), calendarId });
  expect((await sidesOf(phone))[0]).toEqual(['Fair 1', 'Play 1']);
  Object.assign(eventsOn(phone)[2]!, hourOn(2));
  await phone.ask('DELETE', `/schedules/${(await phone.schedules()).find(({ title }) => title === 'Fair')!.id}`);
  expect(await sidesOf(phone)).toEqual([['Play 2'], ['Play 2', 'Play 2']]);
  const before = await phone.schedules();
  phone.calendars.events.delete(eventsOn(phone)[0]!.id);
  expect([(await sidesOf(phone))[1], await phone.schedules()]).toEqual([['Play 2'], before]);
  phone.calendars.events.clear();
  expect(await sidesOf(phone)).toEqual([[], []]);
});

describe('C50: an event that a partner also imported, and shared', () => {
  async function sharedByPartner() {
    const { mine, theirs, spaceId } = await couple();
    for (const phone of [mine, theirs]) {
      phone.calendars.add(eventOf('Play'));
      await phone.sync();
    }
    await mine.edit((await mine.schedules())[0]!, { reminderMin: 30 });
    const shared = await theirs.edit((await theirs.schedules())[0]!, { spaceId });
    expect(await sidesOf(mine)).toEqual([['Play 1'], ['Play 1']]);
    return { mine, theirs, spaceId, shared };
  }

  test('shows once, still rings, and keeps private notes out of the space', async () => {
    const { mine, theirs, shared } = await sharedByPartner();
    eventsOn(mine)[0]!.notes = 'Buy the surprise';
    await mine.sync();
    await theirs.sync();
    expect(await mine.schedules()).toEqual([shared]);
    expect([(await mine.pending()).length, (await theirs.pending()).length]).toEqual([1, 0]);
  });

  test.each([
    ['keep', ['Play 1']],
    ['delete', []],
  ] as const)('is not deleted from my phone by their deletion until I say: %s', async (decision, left) => {
    const { mine, theirs, shared } = await sharedByPartner();
    await theirs.ask('DELETE', `/schedules/${shared.id}`);
    expect(await answer(mine, decision)).toMatchObject([{ kind: 'leftover' }]);
    expect(await sidesOf(mine)).toEqual([left, left]);
  });

  test('becomes my own import again when I am removed from the space', async () => {
    const { mine, theirs, spaceId } = await sharedByPartner();
    await theirs.ask('DELETE', `/spaces/${spaceId}/members/${mine.account.userId}`);
    expect(await sidesOf(mine)).toEqual([['Play 1'], ['Play 1']]);
  });
});

describe.each([false, true])('C51: two phones import one calendar (read-only: %s)', (repeats) => {
  test('the one that has not seen a change does not undo it', async () => {
    const { first, second, exchange } = await twoPhones();
    first.calendars.add({ ...eventOf('Swim'), repeats });
    exchange();
    for (const phone of [first, second]) await phone.sync();
    Object.assign(eventsOn(first)[0]!, hourOn(2));
    expect((await sidesOf(first))[0]).toEqual(['Swim 2']);
    const moved = await first.schedules();
    for (const step of [second.sync, first.sync, second.sync, exchange, second.sync, first.sync]) await step();
    expect(await first.schedules()).toEqual(moved);
  });

  test('what each imported before and after a change becomes one when both have seen it', async () => {
    const { first, second, exchange } = await twoPhones();
    first.calendars.add({ ...eventOf('Swim'), repeats });
    exchange();
    Object.assign(eventsOn(first)[0]!, hourOn(2));
    for (const step of [first.sync, second.sync, exchange, second.sync, first.sync]) await step();
    for (const phone of [second, first]) expect(await sidesOf(phone)).toEqual([['Swim 2'], ['Swim 2']]);
  });
});

test('C52: a read-only import is removed from any device, and the phone that imported it leaves it so', async () => {
  const { first, second } = await twoPhones();
  first.calendars.add({ ...eventOf('Swim'), repeats: true });
  await first.sync();
  await dismissImport(second.account, (await first.schedules())[0]!.id);
  await first.sync();
  expect(await sidesOf(first)).toEqual([[], ['Swim 1']]);
});

test('C52: a series that moved and changed its id while signed out has its old occurrences asked about', async () => {
  const before = await phoneWith();
  before.calendars.add({ ...eventOf('Swim'), repeats: true });
  await before.sync();
  before.calendars.renumber();
  Object.assign(eventsOn(before)[0]!, hourOn(2));
  const phone = await phoneWith(before.calendars, before.subject);
  expect([await answer(phone, 'delete'), await sidesOf(phone)]).toMatchObject([
    [{ kind: 'personal' }],
    [['Swim 2'], ['Swim 2']],
  ]);
});

test('an import that is made to repeat keeps its event as the first occurrence', async () => {
  const phone = await phoneWith();
  const { id } = phone.calendars.add(eventOf('Swim'));
  await phone.sync();
  const repeat = { rule: 'FREQ=WEEKLY;COUNT=3', timeZone: 'UTC' };
  await phone.edit((await phone.schedules())[0]!, { ...hourOn(2), repeat });
  expect(await sidesOf(phone)).toEqual([['Swim 2'], ['Swim 16', 'Swim 2', 'Swim 9']]);
  expect(phone.calendars.events.get(id)).toMatchObject({ ...hourOn(2), notes: '' });
});

test('being told to slow down stops the sync rather than skipping the change', async () => {
  const phone = await phoneWith();
  await phone.add('Swim');
  await phone.sync();
  Object.assign(eventsOn(phone)[0]!, hourOn(2));
  const { request } = phone.account;
  phone.account.request = (method, ...rest) =>
    method === 'PUT' ? Promise.reject(new ApiError('rate_limited')) : request(method, ...rest);
  await expect(phone.sync()).rejects.toMatchObject({ status: 429 });
  phone.account.request = request;
  expect(await sidesOf(phone)).toEqual([['Swim 2'], ['Swim 2']]);
});

const PLACES = ['app', 'calendar a', 'calendar b', 'partner'] as const;
const ACTIONS = [
  ...(['editHere', 'editThere', 'sync', 'sync', 'exchange'] as const).flatMap((action) => [action, action]),
  ...(['deleteHere', 'deleteThere', 'retarget', 'killedSync'] as const),
];

test('C49 to C51: from overlapping sides, random edits on two phones and a partner’s settle with one of each', async () => {
  const beginning = fc.array(fc.subarray([...PLACES], { minLength: 1 }), { minLength: 3, maxLength: 5 });
  const moves = fc.array(fc.tuple(fc.constantFrom(...ACTIONS), fc.nat(2), fc.nat(59)), {
    minLength: 10,
    maxLength: 30,
  });
  const property = fc.asyncProperty(
    beginning,
    fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
    moves,
    async (things, order, steps) => {
      const { mine: first, theirs: partner, spaceId } = await couple();
      const second = await phoneWith(undefined, first.subject);
      const phones = [first, second, partner];
      const exchange = calendarAccount(first.calendars, second.calendars);
      for (const phone of phones) phone.choices.importIds = ['a', 'b'];
      // Each thing keeps its name, the first word of its title, through every edit.
      const nameOf = ({ title }: { title: string }) => title.split(' ')[0]!;
      const [deleted, deletedAlone, editedThere] = [new Set<string>(), new Set<string>(), new Set<string>()];

      for (const [n, places] of things.entries()) {
        if (places.includes('partner')) partner.calendars.add(eventOf(`n${n}`));
        else if (places.includes('app')) await first.add(`n${n}`);
        for (const calendarId of ['a', 'b'] as const)
          if (places.includes(`calendar ${calendarId}`)) first.calendars.add({ ...eventOf(`n${n}`), calendarId });
      }
      exchange();
      for (const index of order) await phones[index]!.sync();
      for (const imported of await partner.schedules()) await partner.edit(imported, { spaceId });
      for (const index of order) await phones[index]!.sync();

      for (const [turn, [action, who, pick]] of steps.entries()) {
        const phone = phones[who]!;
        const [schedules, events] = [
          (await phone.schedules()).sort((a, b) => a.title.localeCompare(b.title)),
          eventsOn(phone),
        ];
        const [schedule, event] = [schedules[pick % schedules.length], events[pick % events.length]];
        const change = (thing: { title: string }) =>
          turn % 2 ? { title: `${nameOf(thing)} ${turn}` } : hourOn(turn + 2);
        if (action === 'editHere' && schedule) await phone.edit(schedule, change(schedule));
        if (action === 'editThere' && event && editedThere.add(nameOf(event))) Object.assign(event, change(event));
        if (action === 'deleteHere' && schedule && deleted.add(nameOf(schedule)))
          await phone.ask('DELETE', `/schedules/${schedule.id}`);
        if (action === 'deleteHere' && schedule?.spaceId === null) deletedAlone.add(nameOf(schedule));
        if (action === 'deleteThere' && event && deleted.add(nameOf(event))) phone.calendars.events.delete(event.id);
        if (action === 'retarget') phone.choices.exportId = ['a', 'b', null][pick % 3]!;
        if (action === 'exchange') exchange();
        if (action === 'sync') await phone.sync();
        if (action === 'killedSync') await killedSync(phone, pick % 3);
      }

      const asked = new Set<string>();
      const round = async () => {
        for (const phone of phones) {
          for (const { fields } of await answer(phone, 'keep')) asked.add(nameOf(fields));
          exchange();
        }
        return [await first.schedules(), await partner.schedules(), phones.map(({ calendars }) => calendars.writes)];
      };
      for (const phone of phones) phone.choices.exportId = 'a';
      for (let rounds = 0; rounds < 2; rounds += 1) await round();
      expect(await round()).toEqual(await round());

      for (const phone of phones) {
        const [schedules, events] = [await phone.schedules(), eventsOn(phone)];
        // An edit outlives a deletion, after which nothing says that the edited copy and the others were one.
        const isWhole = (thing: { title: string }) => !deleted.has(nameOf(thing)) || !editedThere.has(nameOf(thing));
        const places = [
          ...schedules.filter(isWhole).map(nameOf),
          ...events.filter(isWhole).map((event) => `${nameOf(event)} in ${event.calendarId}`),
        ];
        expect(places).toEqual([...new Set(places)]);
        // An import whose event was deleted, and which the person chose to keep, is not written back.
        const due = schedules.filter((each) => !each.externalEventId || !deleted.has(nameOf(each)));
        expect(brief(events)).toEqual(expect.arrayContaining(brief(due)));
        expect(brief(schedules)).toEqual(expect.arrayContaining(brief(events)));
      }
      const kept = things.map((_, n) => `n${n}`).filter((name) => !deleted.has(name));
      const names = (await first.schedules()).map(nameOf);
      expect(names).toEqual(expect.arrayContaining(kept));
      const gone = things.flatMap((places, n) =>
        deletedAlone.has(`n${n}`) && !places.includes('partner') ? `n${n}` : [],
      );
      expect(gone.filter((name) => names.includes(name) && !editedThere.has(name) && !asked.has(name))).toEqual([]);
    },
  );
  await fc.assert(property, {
    seed: Number(process.env.S ?? 20270302),
    numRuns: Number(process.env.N ?? 20),
    endOnFailure: !process.env.SHRINK,
  });
});
