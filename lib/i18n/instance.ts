// The i18next instance and the conventions in force. Screens use them through `useTranslation` and `useConventions`.
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import en from '@/locales/en';
import ko from '@/locales/ko';
import { deviceConventions, deviceLanguage, type Conventions } from '../device/language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ko: { translation: ko } },
  lng: deviceLanguage(),
  initAsync: false,
  // Text is drawn by React Native or the notification tray, never parsed as HTML.
  interpolation: { escapeValue: false },
});

/** The device's, from the moment that the runtime starts. */
export const conventions = createStore<Conventions>(() => ({
  region: null,
  hour12: false,
  firstWeekday: 1,
  monthFirst: false,
}));

/** Follows the system's language and region settings. Any change is announced as `languageChanged`, so all text is redone. */
export async function followDeviceLanguage(): Promise<void> {
  const [language, found] = [deviceLanguage(), deviceConventions()];
  if (language === i18n.language && shallow(found, conventions.getState())) return;
  conventions.setState(found);
  await i18n.changeLanguage(language);
}
