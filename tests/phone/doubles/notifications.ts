// expo-notifications: the system's list of pending notifications, its tray, the permission and Android's channels.
import { appProcess, native, nativeEvent, onProcessEnd } from '../harness/process';
import { appState } from './app-state';

interface LocalNotification {
  id: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
  at: number;
  channelId?: string;
  /** Only iOS has one. */
  interruptionLevel?: string;
  /** Still listed, but its alarm is gone. */
  dropped?: true;
}
type Permission = 'granted' | 'denied' | 'undetermined';

export const IMPORTANCE = { UNKNOWN: 0, UNSPECIFIED: 1, NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
const INTERRUPTION_LEVELS = [undefined, 'passive', 'active', 'timeSensitive', 'critical'];

const ios = host.platform === 'ios';
const received = nativeEvent<object>();
const tapped = nativeEvent<object>();
let handler: { handleNotification(notification: object): Promise<{ shouldShowList: boolean }> } | null = null;
let lastResponse: object | null = null;

const fresh = () => ({
  /** Soonest first. */
  pending: [] as LocalNotification[],
  tray: [] as LocalNotification[],
  /** Everything that ever reached the tray. */
  shown: [] as LocalNotification[],
  channels: new Map<string, { name: string; importance: number }>(),
  permission: 'granted' as Permission,
  /** What the person answers when the system asks. */
  answer: 'granted' as Permission,
  asked: 0,
  /** A Focus is on, which on iOS lets only time-sensitive notifications through. */
  focus: false,
  /** Calls that schedule, cancel or dismiss. */
  writes: 0,
});

export const notifications = {
  ...fresh(),
  /** Delivers what is due by the wall clock. The harness's clock calls this. */
  deliverDue() {
    const due = this.pending.filter(({ at, dropped }) => at <= Date.now() && !dropped);
    this.pending = this.pending.filter((notice) => !due.includes(notice));
    due.forEach(deliver);
  },
  /** What Android's force stop does, besides ending the process. iOS has none. */
  dropAlarms() {
    if (!ios) for (const notice of this.pending) notice.dropped = true;
  },
  /** Taps a notification. With the app killed, the next launch is the one that the tap caused. */
  tap(notice: LocalNotification) {
    this.tray = without(this.tray, notice.id);
    lastResponse = { actionIdentifier: 'expo.modules.notifications.actions.DEFAULT', notification: delivered(notice) };
    tapped.emit(lastResponse);
  },
};

beforeEach(() => {
  Object.assign(notifications, fresh());
  lastResponse = null;
});

onProcessEnd(() => {
  handler = null;
  lastResponse = null;
});

const without = (notices: LocalNotification[], id: string) => notices.filter((notice) => notice.id !== id);

// iOS turns a date into an interval, so a request read back does not say when it is due.
function request({ id, title, body, data, at }: LocalNotification) {
  return { identifier: id, content: { title, body, data }, trigger: ios ? { type: 'timeInterval' } : { value: at } };
}

const delivered = (notice: LocalNotification) => ({ date: notice.at, request: request(notice) });

function show(notice: LocalNotification) {
  notifications.tray = [...without(notifications.tray, notice.id), notice];
  notifications.shown.push(notice);
}

// In front, a notification is the app's to show; otherwise the app does not hear of it.
function deliver(notice: LocalNotification) {
  if (
    notifications.permission !== 'granted' ||
    notifications.channels.get(notice.channelId!)?.importance === IMPORTANCE.NONE
  )
    return;
  if (ios && notifications.focus && notice.interruptionLevel !== 'timeSensitive') return;
  if (!appProcess.alive || appState.current !== 'active') return show(notice);
  received.emit(delivered(notice));
  void handler?.handleNotification(delivered(notice)).then(({ shouldShowList }) => shouldShowList && show(notice));
}

function schedule({ identifier: id, content, trigger }: any) {
  const { title, body, data, interruptionLevel } = JSON.parse(JSON.stringify(content));
  if (ios && !INTERRUPTION_LEVELS.includes(interruptionLevel)) throw new Error('Not a case of InterruptionLevelEnum');
  const notice = {
    id,
    title,
    body,
    data,
    at: trigger?.date ?? Date.now(),
    channelId: trigger?.channelId,
    ...(ios && { interruptionLevel }),
  };
  notifications.writes += 1;
  if (trigger?.type !== 'date') return deliver(notice);
  const past = notice.at <= Date.now();
  if (past && ios) throw new Error('Failed to schedule notification: time interval must be greater than 0');
  const others = without(notifications.pending, id);
  if (!ios && others.length >= 500) throw new Error('Maximum limit of concurrent alarms 500 reached');
  notifications.pending = (past ? others : [...others, notice]).sort((a, b) => a.at - b.at).slice(0, ios ? 64 : 500);
}

// Android 13 reports a permission that was never asked for as denied, with `canAskAgain`.
function permission() {
  const state = notifications.permission;
  const status = !ios && state === 'undetermined' ? 'denied' : state;
  return { status, granted: state === 'granted', canAskAgain: state !== 'denied' };
}

// Setting a channel that exists renames it, but never raises its importance.
function setChannel(id: string, { name, importance }: { name: string; importance: number }) {
  const held = notifications.channels.get(id)?.importance ?? importance;
  if (!ios) notifications.channels.set(id, { name, importance: Math.min(held, importance) });
}

function remove(list: 'pending' | 'tray') {
  return native((id: string) => {
    notifications.writes += 1;
    notifications[list] = without(notifications[list], id);
  });
}

jest.doMock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: IMPORTANCE,
  scheduleNotificationAsync: native(schedule),
  cancelScheduledNotificationAsync: remove('pending'),
  dismissNotificationAsync: remove('tray'),
  getAllScheduledNotificationsAsync: native(() => notifications.pending.map(request)),
  getPresentedNotificationsAsync: native(() => notifications.tray.map(delivered)),
  setNotificationChannelAsync: native(setChannel),
  getNotificationChannelAsync: native((id: string) => notifications.channels.get(id) ?? null),
  getPermissionsAsync: native(permission),
  requestPermissionsAsync: native(() => {
    // Android shows its question only once the app has a channel.
    if (notifications.permission === 'undetermined' && (ios || notifications.channels.size > 0)) {
      notifications.asked += 1;
      notifications.permission = notifications.answer;
    }
    return permission();
  }),
  setNotificationHandler: (given: typeof handler) => void (handler = given),
  addNotificationReceivedListener: received.listen,
  addNotificationResponseReceivedListener: tapped.listen,
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => void (lastResponse = null),
}));
