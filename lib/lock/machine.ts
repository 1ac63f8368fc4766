// The lock's rules as one pure function of state, event and time. runtime.ts connects it to a device.
import type { Stamp, CheckFailure, CheckOutcome, Presence } from '../device/ports/lock';
import { hasRunOut } from './absence';
import type { CheckPurpose, PromptPurpose } from './check';

/** `covered` hides the app with no check owed; `locked` owes one. */
export type LockView = 'loading' | 'open' | 'covered' | 'locked';

export interface Prompt {
  id: number;
  purpose: PromptPurpose;
  openedAt: Stamp;
  /** When the app first went to the background under this prompt. */
  leftAt: Stamp | null;
  /** Whether the app has been anything but active under this prompt. */
  movedApp: boolean;
}

export interface LockState {
  guard: 'unknown' | 'on' | 'off';
  delayMs: number;
  owed: boolean;
  /** Whether the app has been open once. Until then nothing private is mounted. */
  admitted: boolean;
  presence: Presence;
  /** Whether the app has been in the background since it was last active. */
  wentBehind: boolean;
  leftAt: Stamp | null;
  /** iOS stays inactive for a moment after a passed prompt. That is no reason to cover. */
  promptFading: boolean;
  /** The next return from the background may be a passed prompt's own. Only one can be. */
  promptReturning: boolean;
  /** The unlock prompt should open by itself as soon as it can. */
  promptDue: boolean;
  prompt: Prompt | null;
  waiting: { id: number; purpose: CheckPurpose } | null;
  lastId: number;
  answer: { id: number; outcome: CheckOutcome; at: Stamp } | null;
  /** Why the last attempt to unlock failed. */
  failure: CheckFailure | null;
  passcodeFirst: boolean;
}

export type LockEvent =
  /** `byOwner` marks a change made here behind a passed check. */
  | { type: 'configured'; enabled: boolean; delayMs: number; byOwner: boolean }
  | { type: 'moved'; presence: Presence }
  | { type: 'lockNow' }
  | { type: 'unlockPressed' }
  /** The session is over: no prompt of its own may stay open or open later. */
  | { type: 'ended' }
  | { type: 'checkAsked'; purpose: CheckPurpose }
  /** `pausesApp`: this device's prompt can itself send the app to the background. */
  | { type: 'answered'; id: number; outcome: CheckOutcome; pausesApp: boolean };

/** A prompt's own app-state events arrive within this long of its answer. */
export const SETTLE_MS = 2_000;
/** Even at the shortest delay, a system panel or typing the passcode may take this long. */
export const BRIEF_MS = 30_000;
/** Whoever can press a button this long after a prompt opened is not looking at that prompt. */
export const STUCK_MS = 3_000;

const CALLS_FOR_PASSCODE: readonly CheckOutcome[] = ['notRecognised', 'lockedOut', 'passcodeWanted'];

export function launchState(presence: Presence): LockState {
  return {
    guard: 'unknown',
    delayMs: 0,
    owed: true,
    admitted: false,
    presence,
    wentBehind: presence === 'background',
    leftAt: null,
    promptFading: false,
    promptReturning: false,
    promptDue: true,
    prompt: null,
    waiting: null,
    lastId: 0,
    answer: null,
    failure: null,
    passcodeFirst: false,
  };
}

export function viewOf(state: LockState): LockView {
  if (state.guard === 'unknown') return 'loading';
  if (state.owed) return 'locked';
  return state.guard === 'off' || state.presence === 'active' || state.promptFading ? 'open' : 'covered';
}

export function nextLockState(state: LockState, event: LockEvent, now: Stamp): LockState {
  return openNextPrompt(react(state, event, now), now);
}

function react(state: LockState, event: LockEvent, now: Stamp): LockState {
  switch (event.type) {
    case 'configured':
      return configure({ ...state, delayMs: event.delayMs }, event.enabled, event.byOwner);
    case 'moved':
      if (event.presence === state.presence) return state;
      return event.presence === 'active' ? comeBack(state, now) : leave(state, event.presence, now);
    case 'lockNow':
      // No prompt follows, or Face ID would undo the lock while the owner is still looking at it.
      return state.guard === 'on' && !state.owed ? { ...lock(state), prompt: null, promptDue: false } : state;
    case 'unlockPressed':
      if (viewOf(state) !== 'locked' || state.presence === 'background') return state;
      return state.prompt && !isStuck(state.prompt, now) ? state : openUnlockPrompt(state, now);
    case 'ended':
      return { ...state, presence: 'background', prompt: null, waiting: null };
    case 'checkAsked':
      return queueCheck(state, event.purpose, now);
    case 'answered':
      return state.prompt?.id === event.id
        ? takeAnswer(state, state.prompt, event.outcome, event.pausesApp, now)
        : state;
  }
}

function configure(state: LockState, enabled: boolean, byOwner: boolean): LockState {
  if (!enabled) return { ...(state.guard === 'unknown' ? admit(state) : state), guard: 'off' };
  if (state.guard === 'on' || (state.guard === 'off' && byOwner)) return { ...state, guard: 'on' };
  return { ...lock(state), guard: 'on', prompt: null };
}

function lock(state: LockState): LockState {
  return { ...state, owed: true, leftAt: null, promptFading: false, promptDue: true, waiting: null };
}

function admit(state: LockState): LockState {
  return { ...state, owed: false, admitted: true, promptDue: false, failure: null, passcodeFirst: false };
}

function leave(state: LockState, presence: Presence, now: Stamp): LockState {
  const behind = presence === 'background';
  return {
    ...state,
    presence,
    wentBehind: state.wentBehind || behind,
    leftAt: state.owed ? null : (state.leftAt ?? now),
    promptFading: false,
    prompt: state.prompt && { ...state.prompt, movedApp: true, leftAt: state.prompt.leftAt ?? (behind ? now : null) },
  };
}

function comeBack(state: LockState, now: Stamp): LockState {
  const { answer, leftAt, wentBehind } = state;
  const prompt = state.prompt && !isStale(state, state.prompt, now) ? state.prompt : null;
  const back: LockState = {
    ...state,
    presence: 'active',
    wentBehind: false,
    leftAt: null,
    promptFading: false,
    promptReturning: false,
    prompt,
  };
  const fromPrompt = answer !== null && !hasRunOut(answer.at, now, SETTLE_MS);

  if (state.owed) {
    const asksAgain = !prompt && !fromPrompt && (wentBehind || state.failure === 'interrupted');
    return { ...back, promptDue: state.promptDue || asksAgain };
  }
  if (state.guard === 'off' || (fromPrompt && state.promptReturning)) return back;
  const limitMs = wentBehind ? state.delayMs : Math.max(state.delayMs, BRIEF_MS);
  return leftAt === null || hasRunOut(leftAt, now, limitMs) ? lock(back) : back;
}

/** A suspended app hears a prompt's answer only when it is next opened, perhaps by someone else. */
function isStale(state: LockState, prompt: Prompt, now: Stamp): boolean {
  return prompt.leftAt !== null && hasRunOut(prompt.leftAt, now, Math.max(state.delayMs, BRIEF_MS));
}

function isStuck(prompt: Prompt, now: Stamp): boolean {
  return hasRunOut(prompt.openedAt, now, STUCK_MS);
}

function takeAnswer(state: LockState, prompt: Prompt, heard: CheckOutcome, pausesApp: boolean, now: Stamp): LockState {
  const outcome = isStale(state, prompt, now) ? 'interrupted' : heard;
  const closed: LockState = {
    ...state,
    prompt: null,
    promptReturning: false,
    answer: { id: prompt.id, outcome, at: now },
  };

  if (outcome === 'passed') {
    // Other purposes open only while unlocked, so the only lock they can lift is one that their own prompt caused
    // by sending the app to the background, as Android's passcode screen does.
    const leftAt = state.presence === 'active' ? null : now;
    const promptFading = state.presence === 'inactive' && !state.wentBehind;
    const promptReturning = pausesApp && (state.wentBehind || !prompt.movedApp);
    return { ...admit(closed), leftAt, promptFading, promptReturning };
  }
  if (prompt.purpose !== 'unlock') return closed;
  return {
    ...closed,
    failure: outcome,
    passcodeFirst: state.passcodeFirst || CALLS_FOR_PASSCODE.includes(outcome),
    promptDue: outcome === 'interrupted' && prompt.leftAt !== null,
  };
}

function queueCheck(state: LockState, purpose: CheckPurpose, now: Stamp): LockState {
  const id = state.lastId + 1;
  const givesWay = state.prompt && !state.owed && state.presence === 'active' && isStuck(state.prompt, now);
  const prompt = givesWay ? null : state.prompt;
  if (prompt?.purpose === purpose) return { ...state, lastId: id };
  return { ...state, lastId: id, prompt, waiting: { id, purpose } };
}

function newPrompt(asked: Pick<Prompt, 'id' | 'purpose'>, now: Stamp): Prompt {
  return { ...asked, openedAt: now, leftAt: null, movedApp: false };
}

function openUnlockPrompt(state: LockState, now: Stamp): LockState {
  const id = state.lastId + 1;
  return { ...state, lastId: id, promptDue: false, prompt: newPrompt({ id, purpose: 'unlock' }, now) };
}

function openNextPrompt(state: LockState, now: Stamp): LockState {
  if (state.prompt || state.presence !== 'active' || state.guard === 'unknown') return state;
  if (state.owed) return state.promptDue ? openUnlockPrompt(state, now) : state;
  return state.waiting ? { ...state, waiting: null, prompt: newPrompt(state.waiting, now) } : state;
}
