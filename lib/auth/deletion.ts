// Deletes the account on the server, then everything that this device holds of it.
import { createStore } from 'zustand/vanilla';
import { forgetOwnerCredential } from '../device/owner-check';
import { preferences } from '../device/preferences';
import { forgetAccount } from '../sync/current';
import type { Account } from '../sync/types';

/** True from a deletion until Sign-in has said so. No toast outlives its session. */
export const justDeleted = createStore<boolean>(() => false);

export async function deleteAccount({ request, userId }: Account): Promise<void> {
  await request('DELETE', '/account');
  justDeleted.setState(true);
  try {
    await forgetAccount(userId);
  } finally {
    forgetOwnerCredential();
    await preferences.eraseAllOf(userId);
  }
}
