// The phone's region, clock and first day of the week, with the person's own choices in the system's settings.
import { getCalendars, getLocales } from 'expo-localization';
import type { RegionSettings } from './ports/region';

const WEEKDAY_KEYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

export function regionSettings(): RegionSettings {
  const locales = getLocales();
  // Both are null only in a browser. Both phones count the weekdays from 1 for Sunday.
  const { uses24hourClock, firstWeekday } = getCalendars()[0];
  // From Android 14 a chosen first day travels in the language tag: en-US-u-fw-mon.
  const chosen = WEEKDAY_KEYS.findIndex((key) => locales[0].languageTag.includes(`-fw-${key}`));
  return {
    // A language that was chosen for this app alone may come with no region; the system's follows it in the list.
    region: locales.find(({ regionCode }) => regionCode)?.regionCode ?? null,
    hour12: !uses24hourClock,
    firstWeekday: chosen >= 0 ? chosen : firstWeekday! - 1,
  };
}
