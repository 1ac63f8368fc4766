// Creating and joining spaces, and inviting to them. Each checks its input as the server will.
import { codeInput, inviteInput, spaceInput } from '@core/space';
import type { Invite, InviteInput, Space, SpaceInput } from '@core/space';
import { useAccount } from '@/contexts/AccountContext';

export interface SpaceWrites {
  create(input: SpaceInput): Promise<Space>;
  join(code: string): Promise<Space>;
  invite(input: InviteInput): Promise<Invite>;
}

export function useSpaceWrites(): SpaceWrites {
  const account = useAccount();

  async function enter(path: string, body: object): Promise<Space> {
    const space = await account.request<Space>('POST', path, body);
    await account.sync();
    return space;
  }

  return {
    create: async (input) => enter('/spaces', spaceInput.parse(input)),
    join: async (code) => enter('/invites/redeem', codeInput.parse({ code })),
    invite: async (input) => account.request('POST', '/invites', inviteInput.parse(input)),
  };
}
