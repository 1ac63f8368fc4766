// The account's settings, and a child from registration to being unlinked.
import { button, expect, field, openTab, sheet } from '../harness';
import { addAuthenticator } from '../harness/authenticator';
import type { Tour } from '../harness/tour';
import { callerOn } from '../../http';

export async function show({ world, profile, page, say, inspect, visit }: Tour) {
  const { account, auth, common, calendar, settings, space } = say;
  const visitor = callerOn(() => ({ url: world.url }));
  async function consentFor(name: string) {
    await field(page, say.child.register.name).fill(name);
    await field(page, auth.profile.birthYear).fill('2018');
    for (const box of await sheet(page).getByRole('checkbox').all()) await box.click();
    await button(page, say.child.register.action).click();
    await expect(button(page, say.child.register.done)).toBeVisible();
  }

  await button(page, calendar.home.settings).click();
  await visit('settings-accounts', account.identities.title, common.back);
  await visit('settings-notifications', settings.alerts.title, common.back);
  await visit('settings-delete', account.deletion.title, common.back);
  await button(page, common.back).click();

  await addAuthenticator(await profile.context.newCDPSession(page));
  await openTab(page, common.tabs.spaces);
  await button(page, new RegExp(`${space.role.owner}$`))
    .first()
    .click();
  await page.goto(`${page.url()}?tab=members`);
  await button(page, say.child.children.register).click();
  await inspect('child-new');
  await consentFor('Hana');
  await inspect('child-code');
  await button(page, say.child.register.done).click();
  await button(page, say.child.children.register).scrollIntoViewIfNeeded();
  await inspect('child-links');

  // A second child, whose link is made past the screens, shows what a guardian sees once a code is used.
  await button(page, say.child.children.register).click();
  await consentFor('김두리');
  const { token } = await visitor('POST', '/local/token', { provider: 'kakao', subject: 'duri' });
  await visitor('POST', '/child-links/redeem', {
    provider: 'kakao',
    token,
    code: await sheet(page)
      .getByText(/^[2-9A-Z]{6}$/)
      .innerText(),
  });
  await expect(button(sheet(page), space.code.share)).toHaveCount(0);
  await button(page, say.child.register.done).click();
  await button(page, `${common.edit}, 김두리`).scrollIntoViewIfNeeded();
  await inspect('child-linked');
  await visit('child-edit', `${common.edit}, 김두리`, common.close);

  await page.goto('/settings');
  await button(page, settings.signOut.action).click();
  await button(page.getByRole('alertdialog'), settings.signOut.action).click();
  await field(page, auth.local.name).fill('Hana');
  await button(page, auth.continueWith.kakao).click();
  await field(page, auth.profile.birthYear).fill('2018');
  await button(page, auth.profile.action).click();
  const links = world.server.db.selectFrom('child_links').select('code').where('state', '=', 'pending');
  await field(page, say.child.code.label).fill((await links.executeTakeFirstOrThrow()).code);
  await inspect('child-sign-in');
  await button(page, say.child.code.action).click();
  await button(page, calendar.home.settings).click();
  await inspect('child-settings');
  await visit('child-guardian', say.child.guardians.add, common.close);

  await world.server.db.updateTable('child_links').set({ state: 'revoked' }).execute();
  await world.server.db.updateTable('users').set('householdStamp', -1).execute();
  await page.reload();
  await expect(button(page, say.child.code.action)).toBeVisible();
  await inspect('child-unlinked');
  await visit('child-delete', account.deletion.title, common.back);
}
