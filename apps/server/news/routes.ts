// Posts and comments.
import type { Api, Context } from '../context';

export function newsRoutes(_app: Api, _context: Context): void {}
