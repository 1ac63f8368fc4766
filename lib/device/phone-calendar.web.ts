// A browser has no phone calendars.
import type { PhoneCalendars } from '../phone-calendar/types';

export const phoneCalendars: PhoneCalendars | null = null;
