// The display typefaces: one weight each, and only those of the language in use are loaded.
import { Caveat_600SemiBold } from '@expo-google-fonts/caveat/600SemiBold';
import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { Gaegu_400Regular } from '@expo-google-fonts/gaegu/400Regular';
import { SongMyung_400Regular } from '@expo-google-fonts/song-myung/400Regular';
import { loadAsync } from 'expo-font';
import type { AppLanguage } from './language';

export interface Typefaces {
  serif: string;
  hand: string;
}

const FILES = {
  en: { serif: DMSerifDisplay_400Regular, hand: Caveat_600SemiBold },
  ko: { serif: SongMyung_400Regular, hand: Gaegu_400Regular },
};

export async function loadTypefaces(language: AppLanguage): Promise<Typefaces> {
  const [serif, hand] = [`serif-${language}`, `hand-${language}`];
  await loadAsync({ [serif]: FILES[language].serif, [hand]: FILES[language].hand });
  return { serif, hand };
}
