// A phone for the property test. It runs the real lock, and keeps its own account of when a check is owed.
import assert from 'node:assert/strict';
import { createAppLock, type AppLock, type LockChange, type LockPorts } from '../app-lock';
import type { CheckOutcome, Presence } from '../../device/ports/lock';
import type { PromptPurpose } from '../check';
import { createHeldLinks } from '../links';
import { viewOf } from '../machine';

export type StorageFault = 'none' | 'unreadable' | 'corrupt' | 'unwritable';

/** What really happened to time since some moment. */
interface Span {
  awake: number;
  asleep: number;
  shifted: number;
}

interface ShownPrompt {
  purpose: PromptPurpose;
  answer(outcome: CheckOutcome): void;
  behind?: Span;
  movedApp?: boolean;
}

/** Sleep hidden by setting the clock back is the lock's stated limit, so only what either clock shows counts. */
const exceeds = ({ awake, asleep, shifted }: Span, ms: number) =>
  awake >= ms || awake + asleep + shifted >= ms || awake + asleep + shifted < 0 || asleep + shifted < -2000;

export class SimulatedPhone {
  private heldLinks = createHeldLinks();
  lock!: AppLock;
  fault: StorageFault = 'none';
  online = true;
  presence: Presence = 'active';
  prompt?: ShownPrompt;
  /** Prompts that were dismissed and may still answer. */
  abandoned: ShownPrompt[] = [];
  pendingLink?: string;

  private clock = { wall: 1e12, monotonic: 0 };
  private spans = new Set<Span>();
  private stored: string | null;
  private copy: boolean | null;
  private accountFlag: boolean;
  private process = 0;
  private links = 0;
  private faults: string[] = [];
  /** Passed checks that no caller has used yet, by purpose. */
  private passes: PromptPurpose[] = [];
  private on: boolean;
  private owed = false;
  private away?: { span: Span; behind: boolean };
  private sincePass?: Span;

  constructor(
    on: boolean,
    delaySeconds: number,
    private pausesApp: boolean,
  ) {
    this.on = this.copy = this.accountFlag = on;
    this.stored = JSON.stringify({ enabled: on, delaySeconds, showText: false, offered: true, unsent: false });
    this.heldLinks = createHeldLinks();
    this.launch();
  }

  get view() {
    return viewOf(this.lock.state.getState());
  }

  private get delayMs() {
    return this.lock.preference.getState().delaySeconds * 1000;
  }

  private span() {
    const span = { awake: 0, asleep: 0, shifted: 0 };
    this.spans.add(span);
    return span;
  }

  private ports(): LockPorts {
    const process = ++this.process;
    const write = async (work: () => void) => {
      if (this.fault === 'unwritable') throw new Error('Disk full');
      if (process === this.process) work();
    };
    return {
      now: () => ({ ...this.clock }),
      ask: (purpose) =>
        new Promise((answer) => {
          if (process !== this.process) return;
          if (this.prompt) this.faults.push('two prompts are open');
          if (this.presence === 'background') this.faults.push('a prompt opened in the background');
          this.prompt = { purpose, answer };
        }),
      pausesApp: this.pausesApp,
      dismiss: async () => this.abandon(),
      report: () => {},
      method: async () => 'faceId',
      forgetCredential: () => {},
      read: async () => {
        if (this.fault === 'unreadable') throw new Error('Read failed');
        return this.fault === 'corrupt' ? '{"enabled":0' : this.stored;
      },
      write: (text) => write(() => (this.stored = text)),
      sessionCopy: () => this.copy,
      writeSessionCopy: (enabled) => write(() => (this.copy = enabled)),
      accountFlag: async () => this.accountFlag,
      tellAccount: async (enabled) => {
        if (this.online) this.accountFlag = enabled;
        return this.online;
      },
    };
  }

  private abandon() {
    if (this.prompt) this.abandoned.push(this.prompt);
    this.prompt = undefined;
  }

  launch() {
    this.prompt = undefined;
    this.abandoned = [];
    this.passes = [];
    this.owed = this.on || this.fault === 'unreadable' || this.fault === 'corrupt';
    this.sincePass = undefined;
    this.away = this.presence === 'background' ? { span: this.span(), behind: true } : undefined;
    const lock = (this.lock = createAppLock(this.ports(), this.presence));
    lock.state.subscribe(() => lock === this.lock && this.inspect());
    void lock.load();
  }

  reinstall() {
    this.stored = null;
    this.launch();
  }

  signInAfresh() {
    this.copy = null;
    this.launch();
  }

  pass(kind: keyof Span, ms: number) {
    this.clock.wall += ms;
    if (kind === 'awake') this.clock.monotonic += ms;
    for (const span of this.spans) span[kind] += ms;
  }

  move(presence: Presence) {
    if (presence === this.presence) return;
    if (presence === 'active') {
      const { away, sincePass } = this;
      const justPassed = sincePass && !exceeds(sincePass, 2000);
      const limit = away?.behind ? this.delayMs : Math.max(this.delayMs, 30_000);
      if (this.on && away && !justPassed && exceeds(away.span, limit)) this.owed = true;
      this.away = this.sincePass = undefined;
    } else {
      if (this.prompt) this.prompt.movedApp = true;
      this.away ??= { span: this.span(), behind: false };
      if (presence === 'background') this.away.behind = true;
      if (presence === 'background' && this.prompt) this.prompt.behind ??= this.span();
    }
    this.presence = presence;
    this.lock.send({ type: 'moved', presence });
  }

  answer(outcome: CheckOutcome) {
    const { prompt } = this;
    if (!prompt) return;
    this.prompt = undefined;
    if (outcome === 'passed' && !(prompt.behind && exceeds(prompt.behind, Math.max(this.delayMs, 30_000)))) {
      this.passes.push(prompt.purpose);
      this.owed = false;
      // Only the one absence that the prompt itself can have caused is forgiven.
      this.sincePass = this.pausesApp && (this.away?.behind || !prompt.movedApp) ? this.span() : undefined;
      if (this.away) this.away.span = this.span();
      if (prompt.purpose === 'turnOff') this.on = false;
    }
    prompt.answer(outcome);
  }

  lockNow() {
    if (this.on && this.view !== 'loading') this.owed = true;
    this.lock.send({ type: 'lockNow' });
  }

  private spend(purpose: PromptPurpose) {
    const index = this.passes.indexOf(purpose);
    if (index < 0) this.faults.push(`${purpose} went through with no check of its own`);
    else this.passes.splice(index, 1);
  }

  async consent() {
    if ((await this.lock.check('guardianConsent')) === 'passed') this.spend('guardianConsent');
  }

  async change(change: LockChange) {
    if (this.view !== 'open') return;
    const before = this.lock.preference.getState();
    if ((await this.lock.change(change)) !== 'passed') return;
    if (change.enabled === false && before.enabled) this.spend('turnOff');
    if ((change.delaySeconds ?? 0) > before.delaySeconds) this.spend('lengthenDelay');
    if (change.showText && !before.showText) this.spend('showText');
    if (change.enabled && !before.enabled) {
      this.spend('turnOn');
      this.on = true;
    }
  }

  /** Another device turns the lock on for the account. */
  hearFromAccount() {
    this.accountFlag = true;
    void this.lock.matchAccount();
  }

  openLink() {
    this.pendingLink = `/link/${++this.links}`;
    this.heldLinks.open(this.pendingLink);
  }

  /** Runs on every change of the lock's state, so that not even a passing frame goes unseen. */
  private inspect() {
    if (this.view === 'open' && this.owed) this.faults.push('content is shown while a check is owed');
    if (this.view === 'open' && this.on && this.presence === 'background')
      this.faults.push('no cover in the background');
    this.heldLinks.follow(this.view, (path) => {
      if (this.owed) this.faults.push('a link was followed while a check is owed');
      if (path !== this.pendingLink) this.faults.push('a link was followed twice, or out of turn');
      this.pendingLink = undefined;
    });
  }

  async rest() {
    await new Promise(setImmediate);
    this.inspect();
    assert.deepEqual(this.faults, []);
  }
}
