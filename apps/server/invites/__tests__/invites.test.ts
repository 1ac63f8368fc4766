// Invite codes: their life, their races and the limit on guessing.
import { HOUR_MS } from '@core/days';
import { refused, statusesOf } from '../../__tests__/client';
import { serverForTests } from '../../__tests__/harness';
import { GUESS_WINDOW_MS, WRONG_GUESSES } from '../../codes/guesses';

const server = serverForTests();
const people = (count: number) => Promise.all(Array.from({ length: count }, () => server.visitor.signIn('Guest')));
const NO_LONGER_VALID = refused(410, 'invite_invalid', { message: 'Invite no longer valid' });

test('a code works once, however it is typed, and tells the joiner and the inviter', async () => {
  const { mum, dad, spaceId } = await server.family();
  const [guest, late] = await people(2);
  const code = await mum.invite(spaceId, 'viewer');
  const wide = String.fromCharCode(code.charCodeAt(0) + 0xfee0);
  const { body } = await guest.redeem(` ${wide}${code.slice(1, 3).toLowerCase()}-${code.slice(3)} `);
  expect(body).toMatchObject({ id: spaceId, role: 'viewer', ownerId: mum.id });
  expect(await late.redeem(code)).toEqual(NO_LONGER_VALID);

  expect(await guest.newsOf(spaceId)).toMatchObject([{ kind: 'invite', event: 'you_joined', title: 'Ours' }]);
  expect((await mum.newsOf(spaceId)).at(-1)).toMatchObject({
    kind: 'invite',
    event: 'member_joined',
    actorName: 'Guest',
  });
  expect(await dad.eventsOf(spaceId)).toEqual(['you_joined']);
});

test('check 4: an invite is no longer valid after 72 hours', async () => {
  const [owner, early, late] = await people(3);
  const spaceId = await owner.makeSpace();
  const codes = [await owner.invite(spaceId), await owner.invite(spaceId)];
  server.pass(72 * HOUR_MS - 1);
  expect((await early.redeem(codes[0])).status).toBe(200);
  server.pass(1);
  expect(await late.redeem(codes[1])).toEqual(NO_LONGER_VALID);
});

test('unknown and revoked codes, and those of a deleted space, get the same answer', async () => {
  const [owner, guest] = await people(2);
  const [kept, deleted] = [await owner.makeSpace(), await owner.makeSpace()];
  const [revoked, orphan] = [await owner.invite(kept), await owner.invite(deleted)];
  await server.db.updateTable('invites').set({ state: 'revoked' }).where('code', '=', revoked).execute();
  await server.db.updateTable('spaces').set({ deletedAt: server.instant() }).where('id', '=', deleted).execute();
  for (const code of ['000000', '초대', revoked, orphan]) expect(await guest.redeem(code)).toEqual(NO_LONGER_VALID);
});

test('check 5: a couple refuses a third, and a refusal does not use the code up', async () => {
  const [owner, partner, third] = await people(3);
  const spaceId = await owner.makeSpace('couple');
  await owner.bringIn(partner, spaceId);
  const code = await owner.invite(spaceId);
  expect(await third.redeem(code)).toEqual(refused(409, 'couple_full'));
  expect(await partner.redeem(code)).toEqual(refused(409, 'already_member'));
  await server.removeMember(partner, spaceId);
  expect((await third.redeem(code)).status).toBe(200);
});

test("a race for one code, or for a couple's last place, has one winner", async () => {
  const [owner, ...guests] = await people(7);
  const code = await owner.invite(await owner.makeSpace());
  expect(statusesOf(await Promise.all(guests.map((guest) => guest.redeem(code))))).toEqual([
    200, 410, 410, 410, 410, 410,
  ]);

  const couple = await owner.makeSpace('couple');
  const codes = await Promise.all(guests.map(() => owner.invite(couple)));
  const answers = await Promise.all(guests.map((guest, index) => guest.redeem(codes[index])));
  expect(statusesOf(answers)).toEqual([200, 409, 409, 409, 409, 409]);
});

test("parallel guesses cannot outrun an account's limit, which then holds back even the right code for a while", async () => {
  const [owner, guesser, other] = await people(3);
  const code = await owner.invite(await owner.makeSpace());
  const answers = await Promise.all(Array.from({ length: 25 }, () => guesser.redeem('000000')));
  expect(statusesOf(answers)).toEqual([...Array(WRONG_GUESSES.account).fill(410), ...Array(15).fill(429)]);
  expect(await guesser.redeem(code)).toEqual(refused(429, 'too_many_tries'));
  expect((await other.redeem('000000')).status).toBe(410);
  server.pass(GUESS_WINDOW_MS);
  expect((await guesser.redeem(code)).status).toBe(200);
});

test('many accounts at one address share a limit, whatever address they claim', async () => {
  const guessers = await people(5);
  const answers = await Promise.all(
    Array.from({ length: 35 }, (_, turn) =>
      guessers[turn % 5].redeem('000000', { 'x-forwarded-for': `192.0.2.${turn}` }),
    ),
  );
  expect(statusesOf(answers)).toEqual([...Array(WRONG_GUESSES.address).fill(410), ...Array(5).fill(429)]);
});
