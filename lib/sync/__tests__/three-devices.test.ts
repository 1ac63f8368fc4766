// Three devices edit at random over a bad network, with restarts and skewed clocks, against the real server.
import fc from 'fast-check';
import { DAY_MS, HOUR_MS, ringsAt, utcDay } from '@core/days';
import type { InboxItem } from '@core/inbox';
import { isApiError } from '@core/api-error';
import { contentOf, REMINDER_MINUTES, type Schedule } from '@core/schedule';
import { startServer, type RunningServer } from '../../../apps/server/start';
import { alertFor } from '../../inbox/alerts';
import type { Notifier } from '../../device/ports/notifier';
import { reconcileTray } from '../../notifications/tray';
import { callApi, NetworkError } from '../../api/client';
import { occurrencesNear } from '../../cache/occurrences';
import { deleteOccurrence, saveOccurrence, tickOccurrence } from '../../schedule/occurrence-writes';
import { isErased } from '@core/occurrences';
import { listUnsent } from '../../cache/outbox';
import { selectSchedules, type LocalSchedule } from '../../cache/schedules';
import { localGateway } from '../../push/gateway';
import { createMutex } from '../../util/mutex';
import { deleteSchedule, saveSchedule, tickSchedule } from '../../schedule/writes';
import { keepReconciled } from '../watch';
import { FAULTS, signIn, simulatedDevice, type Device } from './simulated-device';

let mockServer: RunningServer;
jest.mock('../../device/server-address', () => ({ serverAddress: () => `http://localhost:${mockServer.port}` }));
jest.mock('../../device/language', () => ({ deviceLanguage: () => 'en' }));
jest.mock('../../device/ids', () => ({ freshId: () => require('node:crypto').randomUUID() }));
jest.mock('../../device/wake', () => ({ onWake: () => () => {} }));

beforeAll(async () => {
  mockServer = await startServer({ local: true, databaseUrl: ':memory:' });
});
afterAll(() => mockServer.close());

const { FAULT_SEED = '2027', FAULT_RUNS = '20' } = process.env;
const SEEDED = { seed: Number(FAULT_SEED), numRuns: Number(FAULT_RUNS), endOnFailure: true };
const SKEWS = [0, -HOUR_MS, -400 * DAY_MS, HOUR_MS, 365 * DAY_MS];
const ACTIONS = [
  'create',
  'edit',
  'edit',
  'edit',
  'openForm',
  'move',
  'tick',
  'delete',
  'sync',
  'sync',
  'startSync',
  'restart',
  'skew',
] as const;

const step = fc.record({
  device: fc.nat(2),
  action: fc.constantFrom(...ACTIONS),
  pick: fc.nat(999),
  faults: fc.array(fc.constantFrom('none' as const, ...FAULTS), { maxLength: 3 }),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

const heldBy = ({ account }: Device) => selectSchedules(account.cache, 'SELECT json FROM schedules');
const byId = <Item extends { id: string }>(items: Item[]) => Object.fromEntries(items.map((item) => [item.id, item]));

async function inboxOf({ ask }: Device, before?: number): Promise<InboxItem[]> {
  const { items, next } = await ask('GET', before ? `/inbox?before=${before}` : '/inbox');
  return next ? [...items, ...(await inboxOf({ ask } as Device, next))] : items;
}

async function shareSpace(owner: Device, guest: Device): Promise<string> {
  const { id: spaceId } = await owner.ask('POST', '/spaces', { type: 'family', name: 'Home' });
  await guest.ask('POST', '/invites/redeem', await owner.ask('POST', '/invites', { spaceId, role: 'editor' }));
  return spaceId;
}

/** Mina on two devices and Jun on one, sharing a space. Each edit has a title of its own, by which it is traced. */
async function playOut(steps: Step[]) {
  const [mina, jun] = [crypto.randomUUID(), crypto.randomUUID()];
  const sessions = [await signIn(mina), await signIn(mina), await signIn(jun)];
  /** The device that made each edit that was queued, confirmed or reached the server. */
  const edits = new Map<string, Device>();
  /** Edits that someone went on from, or that a deletion took. */
  const superseded = new Set<string>();
  const parents = new Map<string, string>();
  const made = (title: string, device: Device) => {
    edits.set(title, device);
    superseded.add(parents.get(title)!);
  };

  // Requests arrive one by one, so that a deletion takes the version that was read just before it.
  const mutex = createMutex();
  const devices: Device[] = [];
  for (const session of sessions) {
    const device: Device = await simulatedDevice(session, (method, path, body: any) =>
      mutex(async () => {
        const id = path.split('/')[2]!;
        if (method === 'DELETE') {
          const row = await mockServer.db
            .selectFrom('schedules')
            .select('title')
            .where('id', '=', id)
            .executeTakeFirst();
          if (row) superseded.add(row.title);
        }
        const answer = await callApi(method, path, body, session.sessionToken);
        if (body?.title) made(body.title, device);
        return answer;
      }),
    );
    devices.push(device);
  }
  const shared = await shareSpace(devices[0]!, devices[2]!);

  const skews = new Map<Device, number>();
  const failedSaves = new Map<string, string>();
  const openForms = new Map<Device, LocalSchedule | undefined>();

  async function save(device: Device, original: LocalSchedule | null, spaceId: string | null, pick: number) {
    const title = `edit ${parents.size}`;
    parents.set(title, original?.title ?? '');
    const instant = new Date(Date.now() + (pick % 9 === 0 ? -3 : 3 + pick) * DAY_MS).toISOString();
    const start = pick % 4 === 0 ? instant.slice(0, 10) : instant;
    const reminderMin = REMINDER_MINUTES[pick % 7] ?? null;
    const content = { spaceId, title, start, end: start, allDay: start !== instant, reminderMin, memo: '' };
    const savedAt = new Date(Date.now() + (skews.get(device) ?? 0)).toISOString();
    const id = original?.id ?? crypto.randomUUID();
    // A save that the person was told had failed is theirs to replace, even if it did arrive.
    const slot = `${devices.indexOf(device)} ${id}`;
    superseded.add(failedSaves.get(slot)!);
    failedSaves.set(slot, title);
    openForms.delete(device);
    await saveSchedule(device.account, { id, content, savedAt, original });
    failedSaves.delete(slot);
    made(title, device);
  }

  async function act(device: Device, { action, pick }: Step) {
    const held = (await heldBy(device)).sort((a, b) => a.title.localeCompare(b.title));
    const target = held[pick % held.length];
    if (action === 'sync') return device.account.sync();
    if (action === 'startSync') return void device.account.sync();
    if (action === 'restart') return device.restart();
    if (action === 'skew') return skews.set(device, SKEWS[pick % SKEWS.length]!);
    if (action === 'openForm') return openForms.set(device, target);
    if (action === 'create' || !target) return save(device, null, pick % 2 ? shared : null, pick);
    if (action === 'move') return save(device, target, target.spaceId ? null : shared, pick);
    if (action === 'tick') return tickSchedule(device.account, target.id, !target.done);
    if (action === 'delete') return superseded.add(target.title) && deleteSchedule(device.account, target.id);
    const original = openForms.get(device) ?? target;
    return save(device, original, original.spaceId, pick);
  }

  for (const next of steps) {
    const device = devices[next.device]!;
    device.faults = [...next.faults];
    // The person sees these, and the form keeps what they wrote.
    await act(device, next).catch((error) => {
      if (!(error instanceof NetworkError || isApiError(error, 'not_found', 'not_allowed'))) throw error;
    });
  }
  for (const device of devices) device.faults = [];
  for (const device of [...devices, ...devices]) await device.account.sync();
  return { devices, edits, superseded };
}

test('all end equal to the server, every losing edit is in an Inbox, and reminders match the schedules', async () => {
  const seen = { lost: 0, reminders: 0 };
  const property = fc.asyncProperty(fc.array(step, { minLength: 60, maxLength: 60 }), async (steps) => {
    const { devices, edits, superseded } = await playOut(steps);
    const accounted = new Set(superseded);
    for (const device of devices) {
      const stored: Schedule[] = (await device.ask('GET', '/schedules')).items;
      expect(device.account.state.getState().failure).toBeNull();
      expect(await listUnsent(device.account.cache)).toEqual([]);
      expect(byId(await heldBy(device))).toEqual(byId(stored));

      const due = stored.filter((schedule) => !schedule.done && ringsAt(schedule)! > Date.now());
      const pending = (await device.pending()).map(({ title, at }) => `${title} ${at}`);
      expect(pending.sort()).toEqual(due.map((schedule) => `${schedule.title} ${ringsAt(schedule)}`).sort());

      const lost = (await inboxOf(device)).filter(({ event }) => event === 'edit_lost').map(({ title }) => title);
      expect(lost).toEqual([...new Set(lost)]);
      for (const title of lost) expect(edits.get(title)?.account.userId).toBe(device.account.userId);
      for (const title of [...lost, ...stored.map((schedule) => schedule.title)]) accounted.add(title);
      seen.lost += lost.length;
      seen.reminders += due.length;
    }
    expect([...edits.keys()].filter((title) => !accounted.has(title))).toEqual([]);
  });
  await fc.assert(property, SEEDED);
  expect(Math.min(seen.lost, seen.reminders)).toBeGreaterThan(10);
}, 600_000);

describe('with series', () => {
  const RULES = ['FREQ=DAILY;COUNT=6', 'FREQ=DAILY;INTERVAL=2;COUNT=5', 'FREQ=WEEKLY;COUNT=4'];
  const SCOPES = ['one', 'one', 'following', 'following', 'all'] as const;
  const today = Date.parse(utcDay(Date.now()));
  const [from, to] = [utcDay(today - 100 * DAY_MS), utcDay(today + 400 * DAY_MS)];
  const shownOn = async ({ account }: Device) =>
    (await occurrencesNear(account.cache, from, to)).sort((a, b) =>
      (a.title + a.start).localeCompare(b.title + b.start),
    );
  const byKey = (items: any[]) =>
    Object.fromEntries(items.map((item) => [item.key ?? item.scheduleId + item.date, item]));
  const at = (ms: number) => ({
    start: new Date(ms).toISOString(),
    end: new Date(ms + HOUR_MS).toISOString(),
    allDay: false,
  });

  async function act(device: Device, { action, pick }: Step, title: string, shared: string) {
    const { account } = device;
    if (action === 'sync') return account.sync();
    if (action === 'startSync') return void account.sync();
    if (action === 'restart') return device.restart();
    const shown = await shownOn(device);
    const original = action === 'create' ? null : (shown[pick % shown.length] ?? null);
    const [scope, repeat] = [SCOPES[pick % 5]!, { rule: RULES[pick % 3]!, timeZone: 'Asia/Seoul' }];
    const save = (content: any, reach = scope) =>
      saveOccurrence(
        account,
        {
          id: original?.id ?? crypto.randomUUID(),
          content: contentOf(content),
          original,
          savedAt: new Date().toISOString(),
        },
        reach,
      );
    if (!original)
      return save({
        spaceId: pick % 4 ? shared : null,
        title,
        memo: '',
        reminderMin: 10,
        repeat,
        ...at(today + 40 * DAY_MS),
      });
    if (action === 'tick') return tickOccurrence(account, original, !original.done);
    if (action === 'delete') return deleteOccurrence(account, original, scope);
    const wide = scope === 'one' ? 'all' : scope;
    if (action === 'move') return save({ ...original, spaceId: original.spaceId ? null : shared }, wide);
    if (pick % 7 === 0) return save({ ...original, repeat }, wide);
    return save({ ...original, title, ...at(Date.parse(original.start) + [0, 0, HOUR_MS, DAY_MS][pick % 4]!) });
  }

  test('all end with the occurrences and exceptions of the server after splits, moves and ticks, and ring for them', async () => {
    const seen = { splits: 0, changed: 0, cancelled: 0, ticked: 0 };
    const property = fc.asyncProperty(fc.array(step, { minLength: 60, maxLength: 60 }), async (steps) => {
      const [mina, jun] = [crypto.randomUUID(), crypto.randomUUID()];
      const devices: Device[] = [];
      for (const subject of [mina, mina, jun]) devices.push(await simulatedDevice(await signIn(subject)));
      const shared = await shareSpace(devices[0]!, devices[2]!);
      for (const [index, next] of steps.entries()) {
        const device = devices[next.device]!;
        device.faults = [...next.faults];
        await act(device, next, `edit ${index}`, shared).catch((error) => {
          // Another device took the date away, or the move goes past the series' last day.
          const isOvertaken =
            isApiError(error, 'not_found', 'not_allowed') ||
            ['no_occurrence', 'no_dates'].includes(error.body?.problem);
          if (!(error instanceof NetworkError || isOvertaken)) throw error;
        });
      }
      for (const device of devices) device.faults = [];
      for (const device of [...devices, ...devices]) await device.account.sync();

      for (const device of devices) {
        const { items, exceptions = [] } = await device.ask('GET', '/schedules');
        const lists = await Promise.all(
          items.map(({ id }: Schedule) => device.ask('GET', `/schedules/${id}/occurrences?from=${from}&to=${to}`)),
        );
        const stored = lists.flatMap((list) => list.items);
        expect([device.account.state.getState().failure, await listUnsent(device.account.cache)]).toEqual([null, []]);
        expect(byKey(await shownOn(device))).toEqual(byKey(stored));
        const inEffect = exceptions.filter((exception: any) => !isErased(exception));
        const held = await device.account.cache.all<{ json: string }>('SELECT json FROM exceptions');
        // The answer to a cancellation has no body, so a device that queued one keeps its own time for it.
        const comparable = (exception: any) => (exception.cancelled ? { ...exception, updatedAt: null } : exception);
        expect(byKey(held.map(({ json }) => comparable(JSON.parse(json))))).toEqual(byKey(inEffect.map(comparable)));

        const due = stored
          .filter(({ done }) => !done)
          .map(ringsAt)
          .sort()
          .slice(0, 60);
        expect((await device.pending()).flatMap(({ scheduleId, at }) => (scheduleId ? at : [])).sort()).toEqual(due);
        seen.splits += items.filter(({ repeat }: Schedule) => repeat?.rule.includes('UNTIL')).length;
        for (const { cancelled, done } of inEffect) seen[cancelled ? 'cancelled' : done ? 'ticked' : 'changed'] += 1;
      }
    });
    await fc.assert(property, { ...SEEDED, numRuns: SEEDED.numRuns / 2 });
    expect(Object.entries(seen).filter(([, count]) => count < 3)).toEqual([]);
  }, 600_000);
});

test("a removed member's device loses the space's schedules, reminders and notifications", async () => {
  const mina = await simulatedDevice(await signIn(crypto.randomUUID()));
  const jun = await simulatedDevice(await signIn(crypto.randomUUID()));
  const spaceId = await shareSpace(mina, jun);
  const day = { allDay: true, start: '2199-01-01', end: '2199-01-01', reminderMin: 0, updatedAt: new Date() };
  await mina.ask('PUT', `/schedules/${crypto.randomUUID()}`, { ...day, spaceId, title: 'Swimming' });
  await jun.ask('PUT', `/schedules/${crypto.randomUUID()}`, { ...day, title: 'Dentist' });
  await jun.account.sync();
  const tray = await Promise.all((await inboxOf(jun)).map((item) => alertFor(jun.account, item, true)));
  const dismiss = jest.fn();
  const notifier = { shown: async () => tray, dismiss } as unknown as Notifier;
  await reconcileTray(jun.account, notifier, true);
  expect([(await jun.pending()).length, tray.length, dismiss.mock.calls.length]).toEqual([2, 2, 0]);

  const { userId } = jun.account;
  await mockServer.db.updateTable('memberships').set({ status: 'removed' }).where('userId', '=', userId).execute();
  await mockServer.db.updateTable('users').set({ householdStamp: 1000 }).where('id', '=', userId).execute();
  await jun.account.sync();
  await reconcileTray(jun.account, notifier, true);
  expect(await heldBy(jun)).toMatchObject([{ title: 'Dentist' }]);
  expect(await jun.pending()).toMatchObject([{ title: 'Dentist' }]);
  expect(dismiss).toHaveBeenCalledTimes(2);
});

test('the local PushGateway makes a device sync while it is registered, and not after', async () => {
  const subject = crypto.randomUUID();
  const device = await simulatedDevice(await signIn(subject));
  const gateway = localGateway();
  const stop = keepReconciled(device.account, gateway);
  await device.account.sync();
  expect(gateway.register(device.account.userId)).toBe(`local-${device.account.userId}`);

  const content = { title: 'Market', allDay: true, start: '2027-03-02', end: '2027-03-02' };
  const market = await device.ask('PUT', `/schedules/${crypto.randomUUID()}`, { ...content, updatedAt: new Date() });
  const changed = new Promise((resolve) => device.account.onChange(resolve));
  gateway.deliver();
  await changed;
  expect((await heldBy(device)).map(contentOf)).toEqual([contentOf(market)]);

  stop();
  const sync = jest.spyOn(device.account, 'sync');
  gateway.deliver();
  expect(sync).not.toHaveBeenCalled();
});
