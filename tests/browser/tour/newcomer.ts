// A new account: getting in, every tab while it is empty, refused fields, being offline, and a refused queue.
import { banner, button, expect, field, openTab, sheet } from '../harness';
import { addAuthenticator } from '../harness/authenticator';
import type { Tour } from '../harness/tour';

export const startsSignedOut = true;

export async function show({ profile, page, say, inspect, visit }: Tour) {
  const { auth, common, ledger, lock, calendar, sync, schedule, settings } = say;
  await addAuthenticator(await profile.context.newCDPSession(page));
  await inspect('sign-in');
  await field(page, auth.local.name).fill('Mina');
  await button(page, auth.continueWith.kakao).click();
  await button(page, auth.profile.action).click();
  await expect(page.getByText(auth.profile.birthYearError)).toBeVisible();
  await inspect('profile');
  await field(page, auth.profile.birthYear).fill('2013');
  await button(page, auth.profile.action).click();
  await expect(page.getByText(auth.profile.birthday.error)).toBeVisible();
  await inspect('profile-birthday');
  await field(page, auth.profile.birthYear).fill('1988');
  await button(page, auth.profile.action).click();

  await expect(button(page, lock.offer.accept)).toBeVisible();
  for (const tab of ['home', 'calendar', 'spaces', 'inbox', 'ledger'] as const) {
    await openTab(page, common.tabs[tab]);
    await inspect(`empty-${tab}`);
  }
  await button(page, ledger.recurring.title).click();
  await inspect('empty-recurring');
  await button(page, ledger.recurring.emptyAction).click();
  await button(page, common.save).click();
  await inspect('recurring-refused');
  await button(page, common.close).click();
  await button(page, common.back).click();

  await profile.context.setOffline(true);
  await expect(banner(page, sync.readOnly)).toBeVisible();
  await button(page, common.previousMonth).click();
  await expect(button(page, common.retry)).toBeVisible();
  await inspect('offline-ledger');
  await openTab(page, common.tabs.calendar);
  await button(page, common.add.schedule).click();
  await field(page, schedule.form.title).fill('Call Mum');
  await inspect('offline-schedule-new');
  await button(page, common.save).click();
  await expect(sheet(page)).toHaveCount(0);
  await inspect('offline-calendar');
  await openTab(page, common.tabs.home);
  await button(page, calendar.home.settings).click();
  await visit('sign-out', settings.signOut.action, common.cancel);
  await button(page, common.back).click();

  await page.route('**/schedules/*', (route) =>
    route.fulfill({ status: 403, json: { code: 'not_allowed', message: 'No' } }),
  );
  await profile.context.setOffline(false);
  await expect(button(page, sync.review)).toBeVisible();
  await inspect('refused-home');
  await button(page, sync.review).click();
  await expect(page.getByRole('status')).toHaveText([new RegExp(`^${schedule.refused}`)]);
  await inspect('refused-schedule');
}
