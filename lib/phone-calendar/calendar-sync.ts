// Decides when the phone's calendars are synced, and keeps what the screens say about it.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isApiError } from '@core/api-error';
import { NetworkError } from '../api/client';
import { phoneCalendars } from '../device/phone-calendar';
import { onWake } from '../device/wake';
import type { Account } from '../sync/types';
import { createMutex } from '../util/mutex';
import { anyChosen, makerTag, NOTHING_CHOSEN, readChoices, writeChoices, type StoredChoices } from './choices';
import { dropAllLinks } from './links';
import { releaseLinkedImports } from './read-only';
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

export interface CalendarSync {
  state: StoreApi<CalendarState>;
  /** The choices, once `change` has been made to them and stored. */
  loadChoices(change?: (choices: StoredChoices) => Partial<StoredChoices>): Promise<StoredChoices>;
  /** What follows each fetch of changes. Only a lost connection or a 429 fails the account's sync, which is then retried. */
  run(): Promise<void>;
  choose(change: (choices: Choices) => Partial<Choices>): Promise<void>;
  /** For someone who took the permission away on purpose. Nothing is deleted, and read-only imports become editable. */
  endPaused(): Promise<void>;
  decideDeletions(pendingDeletions: readonly PendingDeletion[], decision: DeletionDecision): Promise<void>;
  watch(): () => void;
}

export function createCalendarSync(account: Account): CalendarSync {
  const quiet = { paused: false, failure: null, pendingDeletions: [], skipped: 0, unreadableIds: [] };
  const state = createStore<CalendarState>(() => ({ ...quiet, choices: null, decisions: new Map() }));
  const mutex = createMutex();

  function loadChoices(change?: (choices: StoredChoices) => Partial<StoredChoices>): Promise<StoredChoices> {
    return mutex(async () => {
      const before = state.getState().choices ?? (await readChoices(account.userId));
      const choices = change ? { ...before, ...change(before) } : before;
      if (change) await writeChoices(account.userId, choices);
      if (choices !== state.getState().choices) state.setState({ choices });
      return choices;
    });
  }

  /** The choices, if a sync should run. With none made, the phone's calendars are not touched. */
  async function choicesToSync(): Promise<StoredChoices | null> {
    if (!phoneCalendars) return null;
    const choices = await loadChoices();
    if (!anyChosen(choices) && !choices.untidy) return null;
    const granted = (await phoneCalendars.permission()) === 'granted';
    state.setState({ paused: !granted && anyChosen(choices) });
    return granted ? choices : null;
  }

  async function run(): Promise<void> {
    try {
      const choices = await choicesToSync();
      if (!choices || !phoneCalendars?.zoneIsCurrent()) return;
      const { decisions } = state.getState();
      const parts = { ...choices, account, device: phoneCalendars, maker: await makerTag(), decisions };
      const { untidy, ...report } = await syncCalendars(parts);
      const later = [...state.getState().decisions].filter(([id]) => !decisions.has(id));
      state.setState({ ...report, failure: null, decisions: new Map(later) });
      await loadChoices((now) => ({ syncedAt: Date.now(), ...(now === choices && { untidy }) }));
    } catch (failure) {
      if (failure instanceof NetworkError || (isApiError(failure) && failure.status === 429)) throw failure;
      state.setState({ failure });
    }
  }

  async function choose(change: (choices: Choices) => Partial<Choices>): Promise<void> {
    await loadChoices((choices) => ({ ...change(choices), untidy: true }));
    void account.sync();
  }

  async function endPaused(): Promise<void> {
    await releaseLinkedImports(account);
    await dropAllLinks(account.cache);
    await loadChoices(() => NOTHING_CHOSEN);
    state.setState({ paused: false, pendingDeletions: [] });
  }

  function decideDeletions(pendingDeletions: readonly PendingDeletion[], decision: DeletionDecision): Promise<void> {
    const given = pendingDeletions.map(({ scheduleId }) => [scheduleId, decision] as const);
    state.setState(({ decisions }) => ({ decisions: new Map([...decisions, ...given]) }));
    return account.sync();
  }

  function watch(): () => void {
    // The pause must show even when no fetch succeeds.
    const check = (): void => void choicesToSync().catch((failure: unknown) => state.setState({ failure }));
    const stops = [
      onWake(check),
      // A save or a deletion made here.
      account.onChange((subject) => {
        const { choices } = state.getState();
        if (subject === 'outbox' && choices && anyChosen(choices)) void account.sync();
      }),
    ];
    check();
    return () => stops.forEach((stop) => stop());
  }

  return { state, loadChoices, run, choose, endPaused, decideDeletions, watch };
}
