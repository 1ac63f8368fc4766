// Child links.
import type { Api, Context } from '../context';

export function childRoutes(_app: Api, _context: Context): void {}
