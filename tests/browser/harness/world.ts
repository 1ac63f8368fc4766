// The real server on an in-memory database, the browser profiles that use it, and the clock that they share.
import type { Browser } from '@playwright/test';
import path from 'node:path';
import { startServer, type RunningServer, type ServerOptions } from '@/apps/server/start';
import { Account, type Backend } from './account';
import { contextOptions, Profile, type ProfileOptions } from './profile';

export class World implements Backend {
  /** Uncaught errors of every page. A test fails unless this ends empty. */
  readonly pageErrors: string[] = [];
  server!: RunningServer;
  private readonly profiles: Profile[] = [];
  private aheadMs: number;

  constructor(
    private readonly browser: Browser,
    startsAt: string,
  ) {
    this.aheadMs = Date.parse(startsAt) - Date.now();
  }

  /** WebAuthn and the browser's storage need the name `localhost`. */
  get url(): string {
    return `http://localhost:${this.server.port}`;
  }

  /** The clock runs at its usual speed between moves. */
  now(): number {
    return Date.now() + this.aheadMs;
  }

  async start(options: ServerOptions = {}): Promise<void> {
    this.server = await startServer({
      local: true,
      port: 0,
      databaseUrl: ':memory:',
      webDir: path.resolve('dist/web'),
      now: () => this.now(),
      ...options,
    });
  }

  /** Replaces the server by another at the same address. */
  async restart(options: ServerOptions): Promise<void> {
    await this.server.close();
    await this.start({ ...options, port: this.server.port });
  }

  async stop(): Promise<void> {
    await Promise.all(this.profiles.map(({ context }) => context.close()));
    await this.server.close();
  }

  advance(ms: number): Promise<void> {
    return this.jump(() => ms);
  }

  advanceTo(instant: string | number): Promise<void> {
    return this.jump(() => new Date(instant).getTime() - this.now());
  }

  /**
   * Moves the server's clock and every profile's. Timers that fall due on the way fire once, at the end.
   * Each app first ends the work that it has begun, as it would in real minutes. Otherwise, on a slow machine, a request
   * would time out, or a reminder's time would pass before it was set.
   */
  private async jump(length: () => number): Promise<void> {
    await Promise.all(this.profiles.map((profile) => profile.settled()));
    const ms = length();
    this.aheadMs += ms;
    await Promise.all(this.profiles.map(({ context }) => context.clock.fastForward(ms)));
  }

  account(name: string, birthYear?: number): Promise<Account> {
    return Account.signIn(this, name, birthYear);
  }

  /** Mina owns "Our family", and Jun is an editor there. */
  async family() {
    const [mina, jun] = [await this.account('Mina'), await this.account('Jun')];
    return { mina, jun, space: await mina.createSpace('Our family', { editors: [jun] }) };
  }

  /** A new profile on a blank page, for setting it up before the app first loads. */
  async blank(account?: Account, options: ProfileOptions = {}): Promise<Profile> {
    const context = await this.browser.newContext(contextOptions(this.url, account, options));
    context.on('weberror', (failure) => this.pageErrors.push(failure.error().stack ?? failure.error().message));
    await context.clock.install({ time: this.now() + (options.clockAheadMs ?? 0) });
    const profile = await Profile.in(context);
    if (options.textScale) await profile.setTextScale(options.textScale);
    this.profiles.push(profile);
    return profile;
  }

  /** A new profile at Sign-in or, given an account, already signed in to it. */
  async open(account?: Account, options: ProfileOptions = {}): Promise<Profile> {
    const profile = await this.blank(account, options);
    await profile.page.goto(options.path ?? '/');
    return profile;
  }
}
