// The palette, which follows the system's light or dark setting, and the display typefaces once they have loaded.
import { createContext, use, useContext, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PALETTES, type Colours } from '@/constants';
import { loadTypefaces, type Typefaces } from '@/lib/device/fonts';
import { paintSystemBars } from '@/lib/device/system-bars';
import '@/lib/i18n/instance';

const PaletteContext = createContext<Colours>(PALETTES.light);
const TypefacesContext = createContext<Typefaces | null>(null);

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const language = useTranslation().i18n.language === 'ko' ? 'ko' : 'en';
  const [loaded, setLoaded] = useState<Partial<Record<typeof language, Typefaces>>>({});

  useEffect(() => void paintSystemBars(palette).catch(console.warn), [palette]);
  useEffect(() => {
    loadTypefaces(language).then((faces) => setLoaded((before) => ({ ...before, [language]: faces })), console.warn);
  }, [language]);

  return (
    <PaletteContext value={palette}>
      <TypefacesContext value={loaded[language] ?? null}>{children}</TypefacesContext>
    </PaletteContext>
  );
}

export function usePalette(): Colours {
  return useContext(PaletteContext);
}

/** Text is drawn in the system font until its face has loaded. Text that has none is not drawn again then. */
export function useTypeface(face?: keyof Typefaces): Typefaces[keyof Typefaces] | undefined {
  return face && use(TypefacesContext)?.[face];
}
