// Invites to a space, and joining with one.
import { codeInput, inviteInput, type Invite, type InviteInput, type Space } from '@core/space';
import { submit, submitNew } from './submit';
import type { Api, Query } from './types';

export function openInvitesOf(spaceId: string): Query<{ items: Invite[] }> {
  return { topic: 'household', path: `/invites?spaceId=${spaceId}`, spaceId };
}

export async function createInvite(api: Api, input: InviteInput): Promise<Invite> {
  return submitNew(api, '/invites', input.spaceId, inviteInput.parse(input));
}

export function revokeInvite(api: Api, id: string): Promise<void> {
  return submit(api, 'POST', `/invites/${id}/revoke`);
}

export async function joinSpace(api: Api, code: string): Promise<Space> {
  const input = codeInput.parse({ code });
  return submitNew(api, '/invites/redeem', input.code, input);
}
