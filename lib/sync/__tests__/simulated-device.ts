// A device in plain Node: the real cache, queue, sync and reminders over SQLite, with a network that fails on cue.
import Database from 'better-sqlite3';
import type { SignedIn } from '@core/account';
import { signInLocally, type Call } from '@/tests/http';
import type { LocalNotification, Notifier } from '../../device/ports/notifier';
import { callApi, NetworkError, type Method } from '../../api/client';
import { prepareCacheFile } from '../../cache/cache';
import type { Connection } from '../../device/ports/database';
import { reconcileReminders } from '../../reminders/pending';
import { coalesced } from '../../util/mutex';
import { buildAccount } from '../account';
import type { Account } from '../types';
import { SENDERS } from '../../runtime/senders';

export const FAULTS = ['loseRequest', 'loseAnswer', 'repeat'] as const;

type Send = (method: Method, path: string, body?: unknown) => Promise<any>;

export interface Device {
  account: Account;
  /** What befalls its next requests, in order. */
  faults: ((typeof FAULTS)[number] | 'none')[];
  /** Calls the server as this person, past the faults. */
  ask: Send;
  /** Kills the app wherever it is, and starts it again on the same file. */
  restart(): Promise<void>;
  pending(): Promise<LocalNotification[]>;
}

export const signIn = (subject: string) => signInLocally(callApi as Call, subject, 'Someone');

export async function simulatedDevice({ user, sessionToken }: SignedIn, send?: Send): Promise<Device> {
  const ask: Send = (method, path, body) => callApi(method, path, body, sessionToken);
  const deliver = send ?? ask;
  const file = new Database(':memory:');
  const notices = new Map<string, LocalNotification>();
  const underWay = new Set<Promise<unknown>>();
  let running = 0;
  let lastReconcile: Promise<void>;

  async function overNetwork(...request: Parameters<Send>) {
    const fault = device.faults.shift();
    if (fault === 'loseRequest') throw new NetworkError();
    if (fault === 'repeat') await deliver(...request);
    const answer = await deliver(...request);
    if (fault === 'loseAnswer') throw new NetworkError();
    return answer;
  }

  async function restart() {
    const own = ++running;
    // What a killed process asks is neither done nor answered. What it had already sent still arrives.
    const live =
      <Args extends unknown[], Result>(work: (...args: Args) => Result) =>
      async (...args: Args): Promise<any> =>
        own === running ? work(...args) : new Promise(() => {});
    if (file.inTransaction) file.exec('ROLLBACK');
    await Promise.allSettled(underWay);

    const execAsync = live((source: string) => void file.exec(source));
    const connection: Connection = {
      execAsync,
      runAsync: live((source: string, values: unknown[]) => file.prepare(source).run(values)),
      getAllAsync: live((source: string, values: unknown[]) => file.prepare(source).all(values)),
      async withTransactionAsync(task) {
        await execAsync('BEGIN');
        await task();
        await execAsync('COMMIT');
      },
    };
    const notifier: Partial<Notifier> = {
      permission: async () => 'granted',
      pending: live(() => [...notices.values()]),
      isArmed: () => true,
      post: live((notice: LocalNotification) => notices.set(notice.id, notice)),
      cancel: live((id: string) => notices.delete(id)),
    };
    const call = live((...request: Parameters<Send>) => {
      const answer = overNetwork(...request);
      underWay.add(answer);
      return answer;
    });
    const cache = await (await prepareCacheFile(connection)).openFor(user.id);
    const account = await buildAccount({ user, cache, call, senders: SENDERS, onSignedOut() {} });
    const reconcile = coalesced(() => reconcileReminders(account, notifier as Notifier, true));
    account.onChange((subject) => subject === 'schedules' && own === running && (lastReconcile = reconcile()));
    lastReconcile = reconcile();
    device.account = account;
  }

  const pending = () => lastReconcile.then(() => [...notices.values()]);
  const device = { faults: [], ask, restart, pending } as unknown as Device;
  await restart();
  return device;
}
