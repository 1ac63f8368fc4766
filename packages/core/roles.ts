// Who may do what in a space. The server enforces this table; the app reads it to decide what to offer.
import type { Role } from './space';

const ALLOWED = {
  read: ['owner', 'editor', 'viewer', 'child'],
  editSchedules: ['owner', 'editor'],
  tickSchedules: ['owner', 'editor', 'child'],
  post: ['owner', 'editor'],
  comment: ['owner', 'editor', 'viewer'],
  leave: ['owner', 'editor', 'viewer'],
  becomeGuardian: ['owner', 'editor'],
  manage: ['owner'],
} as const satisfies Record<string, readonly Role[]>;

export type SpaceAction = keyof typeof ALLOWED;

export function may(role: Role | undefined, action: SpaceAction): boolean {
  return (ALLOWED[action] as readonly (Role | undefined)[]).includes(role);
}
