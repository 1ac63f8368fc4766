// A code that arrives inside its share message, and how many codes may wait.
import { randomUUID } from 'node:crypto';
import { typedCode } from '@core/codes';
import { HOUR_MS } from '@core/days';
import { LIMITS } from '@core/limits';
import en from '@/locales/en';
import ko from '@/locales/ko';
import { refused } from '../../__tests__/client';
import { serverForTests } from '../../__tests__/harness';
import { consentFor, register } from '../../children/__tests__/linking';
import { WRONG_GUESSES } from '../../codes/guesses';

const server = serverForTests();

function shared(message: string, code: string, name = 'FAMILY') {
  return message.replace('{{name}}', name).replace('{{code}}', code).replace('{{until}}', 'Thu, Mar 4, 3:00 PM');
}

describe.each(Object.entries({ English: en, Korean: ko }))('C56: a pasted share message in %s', (_language, say) => {
  test('gives its code, whatever the space is called', () => {
    for (const message of [say.space.invite.message, say.child.code.message])
      for (const name of ['FAMILY', 'SUMMER', 'K7M2PQ 가족', '👨‍👩‍👧‍👦'.repeat(LIMITS.spaceName)])
        for (const code of ['ABCDEF', '234567'])
          expect(typedCode.parse(`${shared(message, code, name)}\nthanks`)).toBe(code);
  });

  test('joins, and a dead one costs one guess', async () => {
    const { mum, spaceId } = await server.family();
    const guest = await server.visitor.signIn('Guest');
    for (let guess = 1; guess < WRONG_GUESSES.account; guess++) {
      expect(await guest.redeem(shared(say.space.invite.message, '222222'))).toEqual(refused(410, 'invite_invalid'));
    }
    expect((await guest.redeem(shared(say.space.invite.message, await mum.invite(spaceId)))).body.id).toBe(spaceId);
  });
});

test('a space’s open codes are limited; a retry passes, and one that has ended makes room', async () => {
  const { mum, spaceId } = await server.family();
  const invite = (id = randomUUID()) => mum.send('POST', '/invites', { id, spaceId, role: 'viewer' });
  const first = (await invite()).body;
  for (let made = 1; made < LIMITS.openCodesPerSpace; made++) await invite();
  for (let made = 0; made < LIMITS.openCodesPerSpace; made++) await register(mum, spaceId);
  const full = refused(409, 'too_many_invites', { limit: LIMITS.openCodesPerSpace });
  expect([await invite(), await mum.send('POST', '/child-links', consentFor(spaceId))]).toEqual([full, full]);
  expect((await invite(first.id)).body).toEqual(first);

  await mum.ok('POST', `/invites/${first.id}/revoke`);
  expect([(await invite()).status, await invite()]).toEqual([200, full]);
  server.pass(LIMITS.inviteHours * HOUR_MS);
  expect((await invite()).status).toBe(200);
});
