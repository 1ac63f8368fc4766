// expo-localization: the system's language and region settings, which a test can change.
export const language = { tag: 'en-GB' };

/** The person's own choices. What is null follows the language tag, as on a phone. `firstWeekday` is 1 for Sunday. */
export const regional = {
  regionCode: null as string | null,
  uses24hourClock: null as boolean | null,
  firstWeekday: null as number | null,
};

/** Set `name` for a zone that the system is in but `Date` has not followed, as on Hermes. */
export const systemZone = { name: null as string | null };

beforeEach(() => {
  systemZone.name = null;
  language.tag = 'en-GB';
  Object.assign(regional, { regionCode: null, uses24hourClock: null, firstWeekday: null });
});

const region = () => regional.regionCode ?? language.tag.split('-')[1] ?? null;
const twelveHoursFromSunday = () => region() === 'US' || region() === 'KR';

jest.doMock('expo-localization', () => ({
  getLocales: () => [{ languageTag: language.tag, languageCode: language.tag.split('-')[0], regionCode: region() }],
  getCalendars: () => [
    {
      timeZone: systemZone.name ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
      uses24hourClock: regional.uses24hourClock ?? !twelveHoursFromSunday(),
      firstWeekday: regional.firstWeekday ?? (twelveHoursFromSunday() ? 1 : 2),
    },
  ],
}));
