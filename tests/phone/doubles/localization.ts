// expo-localization: the system's preferred language, which a test can change.
export const language = { tag: 'en-GB' };

beforeEach(() => {
  language.tag = 'en-GB';
});

jest.doMock('expo-localization', () => ({
  getLocales: () => [{ languageTag: language.tag, languageCode: language.tag.split('-')[0] }],
  getCalendars: () => [{ timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone, uses24hourClock: true }],
}));
