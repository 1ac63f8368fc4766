// Decides when the phone's calendars are synced, and keeps what the screens say about it.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { NetworkError } from '../api/client';
import { phoneCalendars } from '../device/phone-calendar';
import { onWake } from '../device/wake';
import type { Account } from '../sync/types';
import { createMutex } from '../util/mutex';
import { anyChosen, makerTag, NOTHING_CHOSEN, readChoices, writeChoices, type StoredChoices } from './choices';
import { dropAllLinks } from './links';
import { syncCalendars, type Report } from './sync';
import type { Choices, PendingDeletion, DeletionDecision } from './types';

export interface CalendarState extends Omit<Report, 'untidy'> {
  /** Null until they have been read. */
  choices: StoredChoices | null;
  /** Calendars are chosen, but the permission has been taken away. */
  paused: boolean;
  /** Why the last sync stopped, or null. */
  failure: unknown;
  /** Answers that the next sync acts on. */
  decisions: ReadonlyMap<string, DeletionDecision>;
}

const stores = new WeakMap<Account, StoreApi<CalendarState>>();
const mutex = createMutex();

export function calendarStore(account: Account): StoreApi<CalendarState> {
  if (!stores.has(account)) {
    const quiet = { paused: false, failure: null, pendingDeletions: [], skipped: 0, unreadableIds: [] };
    stores.set(
      account,
      createStore<CalendarState>(() => ({ ...quiet, choices: null, decisions: new Map() })),
    );
  }
  return stores.get(account)!;
}

/** The choices, once `change` has been made to them and stored. */
export function loadChoices(
  account: Account,
  change?: (choices: StoredChoices) => Partial<StoredChoices>,
): Promise<StoredChoices> {
  const store = calendarStore(account);
  return mutex(async () => {
    const before = store.getState().choices ?? (await readChoices(account.userId));
    const choices = change ? { ...before, ...change(before) } : before;
    if (change) await writeChoices(account.userId, choices);
    if (choices !== store.getState().choices) store.setState({ choices });
    return choices;
  });
}

/** The choices, if a sync should run. With none made, the phone's calendars are not touched. */
async function choicesToSync(account: Account): Promise<StoredChoices | null> {
  if (!phoneCalendars) return null;
  const choices = await loadChoices(account);
  if (!anyChosen(choices) && !choices.untidy) return null;
  const granted = (await phoneCalendars.permission()) === 'granted';
  calendarStore(account).setState({ paused: !granted && anyChosen(choices) });
  return granted ? choices : null;
}

/** What follows each fetch of changes. Only a lost connection fails the account's sync, which is then tried again. */
export async function syncPhoneCalendars(account: Account): Promise<void> {
  const store = calendarStore(account);
  try {
    const choices = await choicesToSync(account);
    if (!choices || !phoneCalendars?.zoneIsCurrent()) return;
    const { decisions } = store.getState();
    const parts = { ...choices, account, device: phoneCalendars, maker: await makerTag(), decisions };
    const { untidy, ...report } = await syncCalendars(parts);
    const later = [...store.getState().decisions].filter(([id]) => !decisions.has(id));
    store.setState({ ...report, failure: null, decisions: new Map(later) });
    await loadChoices(account, (now) => ({ syncedAt: Date.now(), ...(now === choices && { untidy }) }));
  } catch (failure) {
    if (failure instanceof NetworkError) throw failure;
    store.setState({ failure });
  }
}

export async function choose(account: Account, change: (choices: Choices) => Partial<Choices>): Promise<void> {
  await loadChoices(account, (choices) => ({ ...change(choices), untidy: true }));
  void account.sync();
}

/** For someone who took the permission away on purpose. Both sides stay as they are. */
export async function endPausedSync(account: Account): Promise<void> {
  await dropAllLinks(account.cache);
  await loadChoices(account, () => NOTHING_CHOSEN);
  calendarStore(account).setState({ paused: false, pendingDeletions: [] });
}

export function decideDeletions(
  account: Account,
  pendingDeletions: readonly PendingDeletion[],
  decision: DeletionDecision,
): Promise<void> {
  const given = pendingDeletions.map(({ scheduleId }) => [scheduleId, decision] as const);
  calendarStore(account).setState(({ decisions }) => ({ decisions: new Map([...decisions, ...given]) }));
  return account.sync();
}

export function watchPhoneCalendars(account: Account): () => void {
  const store = calendarStore(account);
  // The pause must show even when no fetch succeeds.
  const check = (): void => void choicesToSync(account).catch((failure: unknown) => store.setState({ failure }));
  const stops = [
    account.afterFetch(syncPhoneCalendars),
    onWake(check),
    // A save or a deletion made here.
    account.onChange((subject) => {
      const { choices } = store.getState();
      if (subject === 'outbox' && choices && anyChosen(choices)) void account.sync();
    }),
  ];
  check();
  return () => stops.forEach((stop) => stop());
}
