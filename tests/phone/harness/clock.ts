// The phone's two clocks. Each test starts in Seoul on Tuesday 2027-03-02 at 09:00, and time moves only when told to.
import { notifications } from '../doubles/notifications';
import { server } from './server';
import { settle } from './settle';

const START = Date.parse('2027-03-02T09:00:00+09:00');
const MOST_STEPS = 12;
let wallAheadOfMonotonic = 0;
let wallAheadOfServer = 0;

/** Milliseconds since 1970, or text for `new Date`: with no offset it is the phone's local time. */
type Moment = number | string;

function jumpWall(ms: number) {
  jest.setSystemTime(Date.now() + ms);
  wallAheadOfMonotonic += ms;
}

async function catchUp() {
  await server.setClock(Date.now() - wallAheadOfServer);
  notifications.deliverDue();
  await settle();
}

export const clock = {
  /** Time passes with the phone awake: both clocks move, timers run and notifications are delivered. */
  async advance(ms: number) {
    await settle();
    const step = Math.max(1000, Math.ceil(ms / MOST_STEPS));
    for (let left = ms; left > 0; left -= step) {
      jest.advanceTimersByTime(Math.min(step, left));
      await catchUp();
    }
  },
  advanceTo: (moment: Moment) => clock.advance(new Date(moment).getTime() - Date.now()),
  /** Time passes with the phone asleep: the monotonic clock and timers stand still. */
  async sleep(ms: number) {
    jumpWall(ms);
    await catchUp();
  },
  /** Makes it that moment, for the server too. Use it before a launch. */
  startAt: (moment: Moment) => clock.sleep(new Date(moment).getTime() - Date.now()),
  /** Someone sets the phone's clock forward or back. No time passes, and the server's clock is left alone. */
  shiftWall(ms: number) {
    jumpWall(ms);
    wallAheadOfServer += ms;
  },
  setZone: (zone: string) => setTimeZone(zone),
};

/** Drops the timers of a process that has ended. */
export function dropTimers() {
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}

beforeEach(async () => {
  setTimeZone();
  jest.useFakeTimers({ now: START, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'] });
  wallAheadOfMonotonic = START - 1000;
  wallAheadOfServer = 0;
  performance.now = () => Date.now() - wallAheadOfMonotonic;
  await server.setClock(START);
});
