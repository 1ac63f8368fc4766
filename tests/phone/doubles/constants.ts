// expo-constants: the settings that the app was built with.
jest.doMock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'familycalendar', extra: { apiUrl: 'http://localhost' } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
