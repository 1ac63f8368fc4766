// The lock of one signed-in session: its runtime, its settings, and the guard on changing them.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { CheckMethod, CheckOutcome, Presence } from '../device/ports/lock';
import { coalesced, createMutex } from '../util/mutex';
import type { CheckPurpose } from './check';
import {
  comesOn,
  turnedOn,
  decidePreference,
  DEFAULT_PREFERENCE,
  type LockPreference,
  type PreferenceSources,
} from './preference';
import { createLockRuntime, type LockRuntime, type PromptPorts } from './runtime';

export interface LockPorts extends PromptPorts, PreferenceSources {
  write(text: string): Promise<void>;
  writeSessionCopy(enabled: boolean): Promise<void>;
  /** Resolves with whether the account heard. */
  tellAccount(enabled: boolean): Promise<boolean>;
  forgetCredential(): void;
}

export type LockChange = Partial<Pick<LockPreference, 'enabled' | 'delaySeconds' | 'showText' | 'offered'>>;
export type ChangeOutcome = CheckOutcome | 'notSaved';

export interface AppLock extends LockRuntime {
  preference: StoreApi<LockPreference>;
  /** Null until the device has said. */
  method: StoreApi<CheckMethod | null>;
  load(): Promise<void>;
  refreshMethod(): Promise<void>;
  /** Saves a change, after a fresh check if it turns the lock on or weakens it. Never rejects. */
  change(change: LockChange): Promise<ChangeOutcome>;
  /** Turns the lock on if it is wanted and now possible, and tells the account of any change here. */
  matchAccount(): Promise<void>;
}

function purposeOf(current: LockPreference, next: LockPreference): CheckPurpose | null {
  if (next.enabled !== current.enabled) return next.enabled ? 'turnOn' : 'turnOff';
  if (next.delaySeconds > current.delaySeconds) return 'lengthenDelay';
  return next.showText && !current.showText ? 'showText' : null;
}

export function createAppLock(ports: LockPorts, presence: Presence): AppLock {
  const runtime = createLockRuntime(ports, presence);
  const preference = createStore<LockPreference>(() => DEFAULT_PREFERENCE);
  const method = createStore<CheckMethod | null>(() => null);
  const mutex = createMutex();

  function obey(next: LockPreference, byOwner: boolean): void {
    runtime.send({ type: 'configured', enabled: next.enabled, delayMs: next.delaySeconds * 1000, byOwner });
    preference.setState(next, true);
  }

  async function copyToSession(enabled: boolean): Promise<void> {
    if (ports.sessionCopy() !== enabled) await ports.writeSessionCopy(enabled);
  }

  /** Rejects only if the next launch would still find the old choice. */
  async function save(next: LockPreference): Promise<void> {
    if (!next.enabled) await copyToSession(false);
    await ports.write(JSON.stringify(next));
    if (next.enabled) await copyToSession(true).catch(ports.report);
  }

  function load(): Promise<void> {
    return mutex(async () => {
      const fresh = ports.sessionCopy() === null;
      const { preference: decided, stored } = await decidePreference(ports);
      if (fresh) ports.forgetCredential();
      obey(decided, false);
      // A failed read locks this launch, but must not overwrite what it could not see.
      if (stored === null && !fresh) return;
      await copyToSession(decided.enabled).catch(ports.report);
      if (!shallow(decided, stored)) await save(decided).catch(ports.report);
    });
  }

  function apply(change: LockChange): Promise<void> {
    return mutex(async () => {
      const current = preference.getState();
      const next = { ...current, ...change };
      if (next.enabled !== current.enabled) {
        Object.assign(next, { unsent: true, offered: true, showText: false, offBy: next.enabled ? null : 'owner' });
      }
      await save(next);
      obey(next, true);
    });
  }

  async function change(wanted: LockChange): Promise<ChangeOutcome> {
    const current = preference.getState();
    const purpose = purposeOf(current, { ...current, ...wanted });
    const outcome = purpose ? await runtime.check(purpose) : 'passed';
    if (outcome !== 'passed') return outcome;
    try {
      await apply(wanted);
    } catch (error) {
      ports.report(error);
      return 'notSaved';
    }
    void matchAccount();
    return 'passed';
  }

  function turnOnIfWanted(): Promise<void> {
    return mutex(async () => {
      const current = preference.getState();
      if (current.enabled || !(await comesOn(ports, current))) return;
      const next = turnedOn(current);
      obey(next, false);
      await save(next);
    });
  }

  // The request is made out of turn, so a hanging server holds up no setting.
  const tellAccount = coalesced(async () => {
    const told = preference.getState();
    if (!told.unsent || !(await ports.tellAccount(told.enabled))) return;
    await mutex(async () => {
      const next = { ...preference.getState(), unsent: false };
      if (next.enabled !== told.enabled) return;
      await save(next);
      preference.setState(next, true);
    });
  });

  function matchAccount(): Promise<void> {
    return turnOnIfWanted().then(tellAccount).catch(ports.report);
  }

  function refreshMethod(): Promise<void> {
    return ports.method().then((found) => method.setState(found, true), ports.report);
  }

  method.subscribe((_now, before) => void (before === 'none' && matchAccount()));

  return { ...runtime, preference, method, load, refreshMethod, change, matchAccount };
}
