// Creating and joining spaces, and inviting to them. Each checks its input as the server will.
import { codeInput, inviteInput, spaceInput } from '@core/space';
import type { Invite, InviteInput, Space, SpaceInput } from '@core/space';
import { useSend } from './useSend';

export interface SpaceWrites {
  create(input: SpaceInput): Promise<Space>;
  join(code: string): Promise<Space>;
  invite(input: InviteInput): Promise<Invite>;
  revoke(inviteId: string): Promise<void>;
}

export function useSpaceWrites(): SpaceWrites {
  const send = useSend();
  return {
    create: async (input) => send('POST', '/spaces', spaceInput.parse(input)),
    join: async (code) => send('POST', '/invites/redeem', codeInput.parse({ code })),
    invite: async (input) => send('POST', '/invites', inviteInput.parse(input)),
    revoke: (inviteId) => send('POST', `/invites/${inviteId}/revoke`),
  };
}
