// The display typefaces: one weight each, and only those of the language in use are loaded.
import { Caveat_600SemiBold } from '@expo-google-fonts/caveat/600SemiBold';
import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { Gaegu_700Bold } from '@expo-google-fonts/gaegu/700Bold';
import { SongMyung_400Regular } from '@expo-google-fonts/song-myung/400Regular';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';
import type { AppLanguage } from './language';

export interface Typefaces {
  serif: Pick<TextStyle, 'fontFamily'>;
  hand: Pick<TextStyle, 'fontFamily' | 'letterSpacing'>;
}

const FILES = {
  en: { serif: DMSerifDisplay_400Regular, hand: Caveat_600SemiBold },
  ko: { serif: SongMyung_400Regular, hand: Gaegu_700Bold },
};

export async function loadTypefaces(language: AppLanguage): Promise<Typefaces> {
  const [serif, hand] = [`serif-${language}`, `hand-${language}`];
  await loadAsync({ [serif]: FILES[language].serif, [hand]: FILES[language].hand });
  // Gaegu is drawn wide, and would wrap a greeting on a small phone.
  return { serif: { fontFamily: serif }, hand: { fontFamily: hand, letterSpacing: language === 'ko' ? -1.5 : 0 } };
}
