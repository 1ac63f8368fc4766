// The i18next instance. Screens use it through `useTranslation`; code with no screen imports `words`.
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from '@/locales/en';
import ko from '@/locales/ko';
import { deviceLanguage } from '../device/language';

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

/** Follows a change of the system's language. */
export async function followDeviceLanguage(): Promise<void> {
  if (i18n.language !== deviceLanguage()) await i18n.changeLanguage(deviceLanguage());
}
