// Runs the state machine: opens and dismisses the device's prompt, and gives each caller the answer to its own check.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Stamp, CheckOutcome, Presence } from '../device/ports/lock';
import type { CheckPurpose, PromptPurpose } from './check';
import { launchState, nextLockState, type LockEvent, type LockState, type Prompt } from './machine';

export interface PromptPorts {
  now(): Stamp;
  ask(purpose: PromptPurpose): Promise<CheckOutcome>;
  /** Whether the prompt can itself send the app to the background. */
  pausesApp: boolean;
  /** Closes a prompt whose answer is no longer wanted. */
  dismiss(): Promise<void>;
  report(error: unknown): void;
}

export interface LockRuntime {
  state: StoreApi<LockState>;
  send(event: LockEvent): void;
  /** A fresh check for this purpose alone. Never rejects. */
  check(purpose: CheckPurpose): Promise<CheckOutcome>;
}

export function createLockRuntime(ports: PromptPorts, presence: Presence): LockRuntime {
  const state = createStore<LockState>(() => launchState(presence));
  const callers = new Map<number, (outcome: CheckOutcome) => void>();
  let dismissal: Promise<void> = Promise.resolve();

  async function show({ id, purpose }: Prompt): Promise<void> {
    await dismissal;
    if (state.getState().prompt?.id !== id) return;
    const outcome = await ports.ask(purpose).catch((error: unknown): CheckOutcome => {
      ports.report(error);
      return 'broken';
    });
    send({ type: 'answered', id, outcome, pausesApp: ports.pausesApp });
  }

  function send(event: LockEvent): void {
    const before = state.getState();
    const after = nextLockState(before, event, ports.now());
    const { prompt, waiting, answer } = after;

    if (prompt?.id !== before.prompt?.id) {
      if (before.prompt && answer?.id !== before.prompt.id) dismissal = ports.dismiss().catch(ports.report);
      if (prompt) void show(prompt);
    }
    for (const [id, resolve] of callers) {
      if (id === prompt?.id || id === waiting?.id) continue;
      callers.delete(id);
      if (id === answer?.id) resolve(answer.outcome);
      else resolve(event.type === 'checkAsked' && id === after.lastId ? 'duplicate' : 'interrupted');
    }
    state.setState(after, true);
  }

  function check(purpose: CheckPurpose): Promise<CheckOutcome> {
    return new Promise((resolve) => {
      callers.set(state.getState().lastId + 1, resolve);
      send({ type: 'checkAsked', purpose });
    });
  }

  return { state, send, check };
}
