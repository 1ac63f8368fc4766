// The signed-in person: their household, name and preferences, and the end of their account.
import { accountPatch, userSchema, type AccountPatch, type User } from '@core/account';
import { ApiError } from '@core/api-error';
import { householdSchema, type Household } from '@core/sync';
import { rememberDeletion } from '../auth/ending';
import type { Caller } from '../auth/sessions';
import type { Api, Context } from '../context';
import { flag } from '../database/flag';
import { continueDeletion } from '../database/steps';
import { inSnapshot, type Db } from '../database/store';
import { transact, type Write } from '../database/write';
import { ACCOUNT_DELETION } from '../erasure/deletions';
import { noContent } from '../http/input';
import { mutedSpaceIds } from '../schedules/own-reminders';
import { membersOf, spacesOf } from '../spaces/access';
import { eraseAccount } from './deletion';
import { setDeviceLock } from './lock';
import { renameUser } from './rename';
import { guardedSpaceIds, identitiesOf, readUser } from './users';

async function readHousehold(db: Db, userId: string): Promise<Household> {
  const user = await readUser(db, userId);
  const identities = (await identitiesOf(db, userId)).map(({ provider, linkedAt }) => ({ provider, linkedAt }));
  const prefs = await db.selectFrom('alert_prefs').selectAll().where('userId', '=', userId).executeTakeFirstOrThrow();
  const spaces = await spacesOf(db, userId);
  const members = await membersOf(
    db,
    spaces.map((space) => space.id),
  );
  const muted = await mutedSpaceIds(db, userId);
  const guarded = await guardedSpaceIds(db, userId);
  return {
    user,
    childSpaceIds: guarded.length > 0 ? guarded : undefined,
    identities,
    prefs: { reminders: prefs.reminders === 1, invites: prefs.invites === 1, activity: prefs.activity === 1 },
    spaces: spaces.map((space) => ({
      ...space,
      muted: muted.includes(space.id) || undefined,
      members: members.filter((member) => member.spaceId === space.id),
    })),
  };
}

async function patchAccount(
  write: Write,
  { id: userId, kind, sessionId }: Caller,
  { displayName, lockEnabled, prefs = {} }: AccountPatch,
): Promise<User> {
  if (displayName !== undefined && kind === 'child') {
    throw new ApiError('not_allowed', { message: 'A guardian corrects a child’s name' });
  }
  if (lockEnabled !== undefined) await setDeviceLock(write, userId, sessionId, lockEnabled);
  if (displayName !== undefined) await renameUser(write, userId, displayName);
  const toggles = Object.entries(prefs).map(([kind, on]) => [kind, flag(on)] as const);
  if (toggles.length > 0) {
    await write.db.updateTable('alert_prefs').set(Object.fromEntries(toggles)).where('userId', '=', userId).execute();
  }
  write.stamp('household', [userId]);
  return readUser(write.db, userId);
}

export function accountRoutes(app: Api, context: Context): void {
  app.get('/me', { schema: { response: { 200: householdSchema } } }, ({ caller }) =>
    inSnapshot(context.store.db, (view) => readHousehold(view, caller.id)),
  );

  app.patch(
    '/me',
    { config: { access: 'account' }, schema: { body: accountPatch, response: { 200: userSchema } } },
    ({ caller, body }) => transact(context, (write) => patchAccount(write, caller, body)),
  );

  app.delete(
    '/account',
    { config: { access: 'account' }, schema: { response: noContent } },
    async ({ caller }, reply) => {
      const identities = await transact(context, async (write) => {
        await rememberDeletion(write, caller.id);
        return eraseAccount(write, caller.id);
      });
      context.grants.release(identities);
      await continueDeletion(context, ACCOUNT_DELETION, caller.id);
      return reply.code(204).send();
    },
  );
}
