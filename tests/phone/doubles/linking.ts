// Linking, both Expo's and React Native's: links into the app, and the way out to the system's settings.
import { Linking } from 'react-native';
import { native, nativeEvent } from '../harness/process';

const SCHEME = 'familycalendar';
const opened = nativeEvent<{ url: string }>();
const createURL = (path: string) => `${SCHEME}://${path.replace(/^\//, '')}`;

export const linking = {
  settingsOpened: 0,
  /** The path of the link that launched the app. */
  launchPath: null as string | null,
  /** Hands a link to the running app. */
  open: (path: string) => opened.emit({ url: path.includes('://') ? path : createURL(path) }),
};

beforeEach(() => {
  Object.assign(linking, { settingsOpened: 0, launchPath: null });
});

const getLinkingURL = () => linking.launchPath && createURL(linking.launchPath);
const shared = {
  getInitialURL: native(getLinkingURL),
  addEventListener: (_type: 'url', listener: (event: { url: string }) => void) => opened.listen(listener),
  openSettings: native(() => void (linking.settingsOpened += 1)),
};

Object.assign(Linking, shared);
// The router already holds the stub that its testing library made, so that one is filled in.
Object.assign(require('expo-linking'), shared, { getLinkingURL, createURL, resolveScheme: () => SCHEME });
