// Spaces and their members. Each write checks its input as the server will.
import { renameInput, spaceInput, type Member, type RoleInput, type Space, type SpaceInput } from '@core/space';
import { submit } from './submit';
import type { Api } from './types';

type Membership = Pick<Member, 'spaceId' | 'userId'>;

const memberPath = ({ spaceId, userId }: Membership): string => `/spaces/${spaceId}/members/${userId}`;

/** Sent again with the same `id`, it corrects the space that was made. */
export async function createSpace(api: Api, input: Required<SpaceInput>): Promise<Space> {
  return submit(api, 'POST', '/spaces', spaceInput.parse(input));
}

export async function renameSpace(api: Api, id: string, name: string): Promise<Space> {
  return submit(api, 'PATCH', `/spaces/${id}`, renameInput.parse({ name }));
}

export function deleteSpace(api: Api, id: string): Promise<void> {
  return submit(api, 'DELETE', `/spaces/${id}`);
}

/** The role `owner` transfers ownership. */
export function changeRole(api: Api, member: Membership, role: RoleInput['role']): Promise<Member> {
  return submit(api, 'PATCH', memberPath(member), { role });
}

/** Removing oneself is leaving. */
export function removeMember(api: Api, member: Membership): Promise<void> {
  return submit(api, 'DELETE', memberPath(member));
}
