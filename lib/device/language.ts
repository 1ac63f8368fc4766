// The app's language: the first of the person's preferred languages that the app speaks.
import { getLocales } from 'expo-localization';

export type AppLanguage = 'en' | 'ko';

export function deviceLanguage(): AppLanguage {
  const spoken = getLocales().find(({ languageCode }) => languageCode === 'ko' || languageCode === 'en');
  return spoken?.languageCode === 'ko' ? 'ko' : 'en';
}
