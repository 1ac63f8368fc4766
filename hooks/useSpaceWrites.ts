// Creating and joining spaces, and inviting to them. Each checks its input as the server will.
import { codeInput, inviteInput, spaceInput } from '@core/space';
import type { Invite, InviteInput, Space, SpaceInput } from '@core/space';
import { usePostAndSync } from './usePostAndSync';

export interface SpaceWrites {
  create(input: SpaceInput): Promise<Space>;
  join(code: string): Promise<Space>;
  invite(input: InviteInput): Promise<Invite>;
  revoke(inviteId: string): Promise<void>;
}

export function useSpaceWrites(): SpaceWrites {
  const post = usePostAndSync();
  return {
    create: async (input) => post('/spaces', spaceInput.parse(input)),
    join: async (code) => post('/invites/redeem', codeInput.parse({ code })),
    invite: async (input) => post('/invites', inviteInput.parse(input)),
    revoke: (inviteId) => post(`/invites/${inviteId}/revoke`),
  };
}
