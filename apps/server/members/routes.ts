// Roles, leaving and ownership.
import type { Api, Context } from '../context';

export function memberRoutes(_app: Api, _context: Context): void {}
