// The open account with every feature's part in it: what it queues, what follows a sync, and what it watches.
import { Platform } from 'react-native';
import type { LiveHello } from '@core/sync';
import { freshId } from '../device/ids';
import { keepHolidays } from '../holidays/kept';
import { reconcileLedger } from '../ledger/lists';
import { reconcileKeptNews } from '../news/kept';
import { createCalendarSync, type CalendarSync } from '../phone-calendar/calendar-sync';
import { socketGateway } from '../push/socket-gateway';
import { buildAccount, type AccountParts } from '../sync/account';
import type { Account, SyncStep } from '../sync/types';
import { keepReconciled } from '../sync/watch';
import { SENDERS } from './senders';

export interface OpenAccount extends Account {
  calendarSync: CalendarSync;
  /** Keeps it up to date for as long as the screens are there. */
  watch(): () => void;
}

/** What outlives an account, and has work to do for whichever is open. */
export interface AccountFollower {
  afterFetch: SyncStep;
  watchAccount(account: Account): () => void;
}

export async function openAccount(
  sessionToken: string,
  parts: Omit<AccountParts, 'senders'>,
  notifications: AccountFollower,
): Promise<OpenAccount> {
  const account = await buildAccount({ ...parts, senders: SENDERS });
  const calendarSync = createCalendarSync(account);
  account.afterFetch(notifications.afterFetch);
  account.afterFetch(calendarSync.run);
  account.afterFetch(reconcileKeptNews);

  function watch(): () => void {
    const platform = Platform.OS as LiveHello['platform'];
    const stops = [
      notifications.watchAccount(account),
      // The background task has no use for the ledger or the holidays.
      account.afterFetch(reconcileLedger),
      account.afterFetch(keepHolidays),
      calendarSync.watch(),
      keepReconciled(account, socketGateway({ sessionToken, pushToken: freshId(), platform })),
    ];
    return () => stops.forEach((stop) => stop());
  }

  return Object.assign(account, { calendarSync, watch });
}
