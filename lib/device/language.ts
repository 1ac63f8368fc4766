// The app's language, and the conventions in which this device writes dates and times.
import { getLocales } from 'expo-localization';
import type { RegionSettings } from './ports/region';
import { regionSettings } from './region';

export type AppLanguage = 'en' | 'ko';

export interface Conventions extends RegionSettings {
  /** Whether English puts the month before the day. Korean always does. */
  monthFirst: boolean;
}

// No system says the order outright. These are CLDR's month-first English regions, and East Asia's.
const MONTH_FIRST = 'US AS BI CA GU MH MP PH PR UM VI KR JP CN TW'.split(' ');

/** The first of the person's preferred languages that the app speaks. */
export function deviceLanguage(): AppLanguage {
  const spoken = getLocales().find(({ languageCode }) => languageCode === 'ko' || languageCode === 'en');
  return spoken?.languageCode === 'ko' ? 'ko' : 'en';
}

export function deviceConventions(): Conventions {
  const settings = regionSettings();
  return { ...settings, monthFirst: MONTH_FIRST.includes(settings.region ?? 'US') };
}
