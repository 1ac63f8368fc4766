// expo-localization: the system's preferred language, which a test can change.
export const language = { tag: 'en-GB' };

/** Set `name` for a zone that the system is in but `Date` has not followed, as on Hermes. */
export const systemZone = { name: null as string | null };

beforeEach(() => {
  systemZone.name = null;
  language.tag = 'en-GB';
});

jest.doMock('expo-localization', () => ({
  getLocales: () => [{ languageTag: language.tag, languageCode: language.tag.split('-')[0] }],
  getCalendars: () => [
    { timeZone: systemZone.name ?? Intl.DateTimeFormat().resolvedOptions().timeZone, uses24hourClock: true },
  ],
}));
