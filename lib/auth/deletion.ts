// Deletes the account on the server, then everything that this device holds of it.
import { forgetOwnerCredential } from '../device/owner-check';
import { preferences } from '../device/preferences';
import { forgetAccount } from '../sync/current';
import type { Account } from '../sync/types';

export async function deleteAccount({ request, userId }: Account): Promise<void> {
  await request('DELETE', '/account');
  try {
    await forgetAccount(userId);
  } finally {
    forgetOwnerCredential();
    await preferences.eraseAllOf(userId);
  }
}
