// A browser tells only its language, so the rest is what is usual for that. expo-localization gives null for it here.
import type { RegionSettings } from './ports/region';

/** Older browsers have the property, newer ones the method, and some neither. It counts from 1 for Monday. */
interface WithWeekInfo {
  weekInfo?: { firstDay: number };
  getWeekInfo?(): { firstDay: number };
}

export function regionSettings(): RegionSettings {
  const locale = new Intl.Locale(navigator.language).maximize();
  const week = (locale as WithWeekInfo).getWeekInfo?.() ?? (locale as WithWeekInfo).weekInfo;
  return {
    region: locale.region ?? null,
    hour12: Boolean(new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12),
    firstWeekday: (week?.firstDay ?? 0) % 7,
  };
}
