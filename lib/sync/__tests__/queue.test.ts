// The queue at its edges: what the server refuses or fails on, and saves made before the first sync.
import { randomUUID } from 'node:crypto';
import { ApiError } from '@core/api-error';
import type { ScheduleContent } from '@core/schedule';
import { admit, foundSpace, heldSchedules, type Call } from '@/tests/http';
import { startServer, type RunningServer } from '../../../apps/server/start';
import { listUnsent } from '../../cache/outbox';
import { selectSchedules } from '../../cache/schedules';
import { deleteSchedule, saveSchedule } from '../../schedule/writes';
import { signIn, simulatedDevice, type Device } from './simulated-device';

let mockServer: RunningServer;
jest.mock('../../device/server-address', () => ({ serverAddress: () => `http://localhost:${mockServer.port}` }));
jest.mock('../../device/language', () => ({ deviceLanguage: () => 'en' }));

beforeAll(async () => {
  mockServer = await startServer({ local: true, databaseUrl: ':memory:' });
});
afterAll(() => mockServer.close());

const newDevice = async () => simulatedDevice(await signIn(randomUUID()));
const callOf = (device: Device) => device.ask as Call;
const shownOn = ({ account }: Device) => selectSchedules(account.cache, 'SELECT json FROM schedules');
const titlesIn = (schedules: { title: string }[]) => schedules.map(({ title }) => title).sort();

async function add({ account }: Device, title: string, spaceId: string | null = null) {
  const day = { allDay: true, start: '2027-03-02', end: '2027-03-02' };
  const content: ScheduleContent = {
    spaceId,
    title,
    ...day,
    reminderMin: null,
    memo: '',
    repeat: null,
    assigneeIds: [],
  };
  const id = randomUUID();
  await saveSchedule(account, { id, content, savedAt: new Date().toISOString(), original: null });
  return id;
}

/** Jun edits in Mina's space until `demote` makes him a viewer. */
async function sharedSpace() {
  const [mina, jun] = [await newDevice(), await newDevice()];
  const { id: spaceId } = await foundSpace(callOf(mina), 'family', 'Home');
  await admit(callOf(mina), callOf(jun), spaceId);
  const demote = () => mina.ask('PATCH', `/spaces/${spaceId}/members/${jun.account.userId}`, { role: 'viewer' });
  await jun.account.sync();
  return { jun, spaceId, demote };
}

const goOffline = (device: Device) => void (device.faults = Array(99).fill('loseRequest'));

describe('a refused deletion', () => {
  test('throws, and the schedule stays', async () => {
    const { jun, spaceId, demote } = await sharedSpace();
    const id = await add(jun, 'Picnic', spaceId);
    await demote();
    await expect(deleteSchedule(jun.account, id)).rejects.toMatchObject({ code: 'not_allowed' });
    expect([titlesIn(await shownOn(jun)), await listUnsent(jun.account.cache)]).toEqual([['Picnic'], []]);
  });

  test('that was queued leaves the queue, shows the schedule again and holds nothing else up', async () => {
    const { jun, spaceId, demote } = await sharedSpace();
    jun.faults = ['loseAnswer', ...Array(99).fill('loseRequest')];
    const id = await add(jun, 'Picnic');
    await jun.account.sync();
    await deleteSchedule(jun.account, id);
    await add(jun, 'Dentist');
    await jun.account.sync();
    expect(titlesIn(await shownOn(jun))).toEqual(['Dentist']);

    // Meanwhile his other device shares it, and he loses the right to delete it.
    const [stored] = await heldSchedules(callOf(jun));
    await jun.ask('PUT', `/schedules/${id}`, { ...stored, spaceId, baseUpdatedAt: stored!.updatedAt });
    await demote();
    jun.faults = [];
    await jun.account.sync();
    expect(jun.account.state.getState().failure).toBeNull();
    expect([titlesIn(await shownOn(jun)), await listUnsent(jun.account.cache)]).toEqual([['Dentist', 'Picnic'], []]);
  });
});

test('an item that the server fails on stays queued, and the one behind it is still sent', async () => {
  const device: Device = await simulatedDevice(await signIn(randomUUID()), (method, path, body: any) =>
    body?.title === 'Poison' ? Promise.reject(new ApiError('server_error')) : device.ask(method, path, body),
  );
  await add(device, 'Poison');
  await add(device, 'Dentist');
  await device.account.sync();
  expect(titlesIn(await heldSchedules(callOf(device)))).toEqual(['Dentist']);
  expect(await listUnsent(device.account.cache)).toMatchObject([{ body: { title: 'Poison' }, refusal: null }]);
  expect(device.account.state.getState().failure).toMatchObject({ code: 'server_error' });
});

describe('a save made before the first sync', () => {
  test('shows at once, outlives a restart, and is there once beside what the server held', async () => {
    const device = await newDevice();
    const earlier = { title: 'Earlier', allDay: true, start: '2027-03-01', end: '2027-03-01', updatedAt: new Date() };
    await device.ask('PUT', `/schedules/${randomUUID()}`, earlier);
    goOffline(device);
    await add(device, 'Dentist');
    await device.restart();
    expect(await shownOn(device)).toMatchObject([{ title: 'Dentist', unsent: { refusal: null } }]);

    device.faults = [];
    await device.account.sync();
    expect(titlesIn(await shownOn(device))).toEqual(['Dentist', 'Earlier']);
    expect(titlesIn(await heldSchedules(callOf(device)))).toEqual(['Dentist', 'Earlier']);
    expect(await listUnsent(device.account.cache)).toEqual([]);
  });

  test('goes if it was deleted elsewhere in between, although a first page names no deletions', async () => {
    const device = await newDevice();
    device.faults = ['none', ...Array(99).fill('loseRequest')];
    const id = await add(device, 'Dentist');
    await device.account.sync();
    expect([titlesIn(await shownOn(device)), await listUnsent(device.account.cache)]).toEqual([['Dentist'], []]);
    expect(device.account.state.getState().loaded).toBe(false);

    await device.ask('DELETE', `/schedules/${id}`);
    device.faults = [];
    await device.account.sync();
    expect(await shownOn(device)).toEqual([]);
  });
});
