// A browser profile with Chromium's virtual platform authenticator, and the ways of leaving and returning to the page.
import type { CDPSession, Page } from '@playwright/test';
import { expect, type Account, type Profile, type World } from './harness';
import { addAuthenticator } from './harness/authenticator';
import type { ProfileOptions } from './harness/profile';

export const SECRET = 'Divorce lawyer';

/** Runs in the page: counts the browser's own prompts, and notes if the secret is ever drawn while it is watched for. */
function watchPage(secret: string) {
  // A new page starts blank, with no WebAuthn.
  if (!isSecureContext) return;
  const watch = { prompts: 0, mounted: false, hidden: false };
  for (const method of ['create', 'get'] as const) {
    const original = navigator.credentials[method].bind(navigator.credentials);
    navigator.credentials[method] = (options: any) => ((watch.prompts += 1), original(options));
  }
  new MutationObserver(() => (watch.mounted ||= document.body?.textContent.includes(secret))).observe(document, {
    childList: true,
    subtree: true,
  });
  // A headless page is never hidden, so the two properties that report it are set by hand.
  Object.defineProperties(document, {
    hidden: { get: () => watch.hidden },
    visibilityState: { get: () => (watch.hidden ? 'hidden' : 'visible') },
  });
  Object.assign(window, { watch });
}

export class LockDevice {
  readonly page: Page;
  private authenticatorId = '';

  private constructor(
    private readonly world: World,
    readonly profile: Profile,
    readonly cdp: CDPSession,
  ) {
    this.page = profile.page;
  }

  static async blank(world: World, account?: Account, options?: ProfileOptions) {
    const profile = await world.blank(account, options);
    await profile.context.addInitScript(watchPage, SECRET);
    const device = new LockDevice(world, profile, await profile.context.newCDPSession(profile.page));
    await device.addAuthenticator();
    return device;
  }

  async addAuthenticator() {
    this.authenticatorId = await addAuthenticator(this.cdp);
  }

  removeAuthenticator() {
    return this.cdp.send('WebAuthn.removeVirtualAuthenticator', { authenticatorId: this.authenticatorId });
  }

  loseCredential() {
    return this.cdp.send('WebAuthn.clearCredentials', { authenticatorId: this.authenticatorId });
  }

  /** Who answers the browser's prompts from now on. `unverified` signs for anyone, and says that it checked no one. */
  async heldBy(who: 'owner' | 'stranger' | 'nobody' | 'unverified') {
    const { authenticatorId, cdp } = this;
    await cdp.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified: who !== 'stranger' });
    await cdp.send('WebAuthn.setResponseOverrideBits', { authenticatorId, isBadUV: who === 'unverified' });
    await cdp.send('WebAuthn.setAutomaticPresenceSimulation', { authenticatorId, enabled: who !== 'nobody' });
  }

  watched(): Promise<{ prompts: number; mounted: boolean }> {
    return this.page.evaluate(() => (window as any).watch);
  }

  async expectPrompts(count: number) {
    await expect.poll(async () => (await this.watched()).prompts).toBe(count);
  }

  setHidden(hidden: boolean) {
    return this.page.evaluate((value) => {
      (window as any).watch.hidden = value;
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, hidden);
  }

  async stayAway(ms: number, meanwhile?: () => Promise<unknown>) {
    await this.setHidden(true);
    await this.world.advance(ms);
    await meanwhile?.();
    await this.setHidden(false);
  }

  /** A stranger picks it up two minutes after it was put down, and fails the check. */
  async lockByAbsence() {
    await this.heldBy('stranger');
    await this.stayAway(120_000);
    await expect(this.page.getByText(/did not confirm/)).toBeVisible();
  }

  press(name: string | RegExp, role: 'button' | 'switch' | 'radio' = 'button') {
    return this.page.getByRole(role, { name, exact: true }).click();
  }

  async unlock() {
    await this.heldBy('owner');
    await this.press(/^Unlock/);
    await this.expectOpen();
    await this.world.advance(3000);
  }

  async expectOpen() {
    await expect(this.page.getByTestId('curtain')).toHaveCount(0);
  }

  /** All that is drawn, and all that Chromium gives a screen reader. */
  async exposed() {
    const { nodes } = await this.cdp.send('Accessibility.getFullAXTree');
    const spoken = nodes
      .filter((node) => !node.ignored && node.role?.value !== 'RootWebArea')
      .flatMap((node) => [node.name?.value, node.value?.value]);
    const drawn = (await this.page.locator('body').innerText()).split('\n');
    return [...new Set([...spoken, ...drawn].filter(Boolean))] as string[];
  }

  async expectLocked() {
    await expect(this.page.getByRole('heading', { name: 'Locked' })).toBeVisible();
    const exposed = await this.exposed();
    const own = (await this.page.getByTestId('curtain').textContent())!;
    expect(exposed.filter((text) => !own.includes(text.trim()))).toEqual([]);
  }
}

/** Mina's browser on Home, with the secret on today's list and the lock turned on through its offer. */
export async function deviceWithLock(world: World, options?: ProfileOptions) {
  const mina = await world.account('Mina');
  const schedule = await mina.addSchedule({ title: SECRET });
  const device = await LockDevice.blank(world, mina, options);
  await device.page.goto('/');
  await device.press('Turn on lock');
  await expect(device.page.getByText('App lock is on')).toBeVisible();
  await world.advance(6000);
  return { mina, schedule, device, page: device.page };
}
