// Schedules imported from a phone's calendars.
import type { Api, Context } from '../context';

export function importRoutes(_app: Api, _context: Context): void {}
