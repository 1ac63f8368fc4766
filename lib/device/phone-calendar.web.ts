// A browser has no phone calendars.
import type { PhoneCalendars } from './ports/calendars';

export const phoneCalendars: PhoneCalendars | null = null;
