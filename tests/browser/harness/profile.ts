// One person's own browser profile, with what it has shown them outside the page.
import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import type { SessionRecord } from '@/lib/session/session';
import type { Account } from './account';
import { paceTaps } from './taps';

export interface ProfileOptions {
  /** The screen to open at. */
  path?: string;
  language?: 'en' | 'ko';
  /** The browser's language tag; by default en-GB, or ko-KR for Korean. */
  locale?: string;
  scheme?: 'light' | 'dark';
  zone?: string;
  viewport?: { width: number; height: number };
  /** The browser's font size setting, as a multiple of the usual one. */
  textScale?: number;
  notifications?: 'granted' | 'denied';
  /** How far this device's clock is ahead of the server's. */
  clockAheadMs?: number;
}

export interface ShownNotification {
  title: string;
  body: string;
  tag: string;
  /** By the device's clock. */
  shownAt: number;
  closed: boolean;
}

/** What the app keeps in localStorage once it is signed in. */
export function sessionEntry({ sessionToken, user }: Account): { name: string; value: string } {
  const record: SessionRecord = { token: sessionToken, user, lockEnabled: user.lockEnabled };
  return { name: 'session', value: JSON.stringify(record) };
}

export function contextOptions(url: string, account?: Account, options: ProfileOptions = {}): BrowserContextOptions {
  return {
    baseURL: url,
    ...(account && {
      storageState: { cookies: [], origins: [{ origin: url, localStorage: [sessionEntry(account)] }] },
    }),
    locale: options.locale ?? (options.language === 'ko' ? 'ko-KR' : 'en-GB'),
    colorScheme: options.scheme ?? 'light',
    timezoneId: options.zone ?? 'Asia/Seoul',
    viewport: options.viewport ?? { width: 390, height: 844 },
    // An empty list denies every permission.
    permissions: options.notifications === 'denied' ? [] : ['notifications'],
    reducedMotion: 'reduce',
  };
}

/** Runs in the page: the browser's own Notification, with a record of each one made. */
function recordNotifications() {
  const tray: Notification[] = [];
  window.Notification = class extends Notification {
    shownAt = Date.now();
    closed = false;
    constructor(title: string, options?: NotificationOptions) {
      super(title, options);
      tray.push(this);
    }
    override close() {
      this.closed = true;
      super.close();
    }
  };
  Object.assign(window, { tray });
}

/** Runs in the page: counts the requests and the questions to the cache's worker that still await an answer. */
function countOpenWork() {
  const work = { open: 0, begun: 0 };
  const begin = () => void (work.open++, work.begun++);
  const end = () => void work.open--;
  const { fetch } = window;
  window.fetch = async (...request) => {
    begin();
    try {
      const response = await fetch(...request);
      await response.clone().arrayBuffer();
      return response;
    } finally {
      end();
    }
  };
  window.Worker = class extends Worker {
    constructor(...source: ConstructorParameters<typeof Worker>) {
      super(...source);
      this.addEventListener('message', end);
    }
    override postMessage(message: unknown) {
      begin();
      super.postMessage(message);
    }
  };
  Object.assign(window, { work });
}

export class Profile {
  private constructor(
    readonly context: BrowserContext,
    readonly page: Page,
  ) {}

  static async in(context: BrowserContext): Promise<Profile> {
    await context.addInitScript(recordNotifications);
    await context.addInitScript(countOpenWork);
    await context.addInitScript(paceTaps);
    return new Profile(context, await context.newPage());
  }

  async setTextScale(scale: number): Promise<void> {
    const devtools = await this.context.newCDPSession(this.page);
    await devtools.send('Page.enable');
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: Math.round(16 * scale) } });
  }

  /** Waits until the app has done what it does unseen after a change, such as setting reminders. */
  async settled(): Promise<void> {
    await this.page.evaluate(async () => {
      const { work } = window as any;
      for (let seen = -1; work.open > 0 || work.begun !== seen;) {
        seen = work.begun;
        await new Promise((resolve) => setTimeout(resolve, 100));
      }
    });
  }

  /** Every notification that the page has raised since it loaded, oldest first. */
  notifications(): Promise<ShownNotification[]> {
    return this.page.evaluate(() =>
      (window as any).tray.map(({ title, body, tag, shownAt, closed }: any) => ({ title, body, tag, shownAt, closed })),
    );
  }

  async tapNotification(title: string): Promise<void> {
    await this.page.evaluate((wanted) => {
      (window as any).tray.findLast((shown: Notification) => shown.title === wanted).dispatchEvent(new Event('click'));
    }, title);
  }

  /** Writes `<name>.png` into SCREENSHOT_DIR, and does nothing when that is not set. */
  async screenshot(name: string): Promise<void> {
    if (!process.env.SCREENSHOT_DIR) return;
    await this.page.evaluate(() => document.fonts.ready);
    await this.page.screenshot({ path: `${process.env.SCREENSHOT_DIR}/${name}.png` });
  }
}
