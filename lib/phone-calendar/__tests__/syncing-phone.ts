// A signed-in phone with calendars in memory, whose sync runs when a test says so.
import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@core/days';
import { contentOf, type Schedule } from '@core/schedule';
import type { PhoneCalendars } from '../../device/ports/calendars';
import { signIn, simulatedDevice } from '../../sync/__tests__/simulated-device';
import { syncCalendars } from '../sync';
import type { Choices, DeletionDecision } from '../types';
import { pretendCalendars } from './pretend-calendars';

// Noon in Seoul, so that day 1 is hours ahead whenever the tests run.
const TODAY = Math.floor(Date.now() / DAY_MS) * DAY_MS + 3 * HOUR_MS;
export const hourOn = (day: number) => ({
  start: new Date(TODAY + day * DAY_MS).toISOString(),
  end: new Date(TODAY + day * DAY_MS + HOUR_MS).toISOString(),
  allDay: false,
});
export const eventOf = (title: string, day = 1, notes = '') => ({
  calendarId: 'a',
  title,
  notes,
  ...hourOn(day),
  repeats: false,
});

export async function phoneWith(calendars = pretendCalendars('a', 'b'), subject: string = randomUUID()) {
  const phone = await simulatedDevice(await signIn(subject));
  const maker = randomUUID().slice(0, 8);
  const choices: Choices = { importIds: ['a'], exportId: 'a' };
  const write = (id: string, body: object) =>
    phone.ask('PUT', `/schedules/${id}`, { ...body, updatedAt: new Date().toISOString() });
  return Object.assign(phone, {
    calendars,
    choices,
    subject,
    async sync(device = calendars.device, decisions = new Map<string, DeletionDecision>()) {
      await phone.account.sync();
      const { failure } = phone.account.state.getState();
      if (failure) throw failure;
      return syncCalendars({ ...choices, account: phone.account, device, maker, decisions });
    },
    async schedules(): Promise<Schedule[]> {
      const pages = [await phone.ask('GET', '/schedules')];
      while (pages.at(-1).more) pages.push(await phone.ask('GET', `/schedules?since=${pages.at(-1).cursor}`));
      return pages.flatMap(({ items }) => items);
    },
    add: (title: string, day = 1, more = {}): Promise<Schedule> =>
      write(randomUUID(), { title, ...hourOn(day), ...more }),
    edit: (schedule: Schedule, change: object) =>
      write(schedule.id, { ...contentOf(schedule), ...change, baseUpdatedAt: schedule.updatedAt }),
  });
}

/** The same calendars, for an app that is killed just after its nth write has reached them. */
export function dyingAfter(writes: number, device: PhoneCalendars, die: () => void): PhoneCalendars {
  const counted =
    (work: (...args: any[]) => Promise<any>) =>
    async (...args: any[]) => {
      const result = await work(...args);
      return writes-- > 0 ? result : new Promise(() => die());
    };
  return { ...device, create: counted(device.create), update: counted(device.update), remove: counted(device.remove) };
}

export type Phone = Awaited<ReturnType<typeof phoneWith>>;

/** A sync that is cut off after that many writes to the calendars, if it makes them, and then a restart. */
export async function killedSync(phone: Phone, writes: number) {
  await new Promise<unknown>((end, fail) =>
    phone.sync(dyingAfter(writes, phone.calendars.device, () => end(null))).then(end, fail),
  );
  await phone.restart();
}
