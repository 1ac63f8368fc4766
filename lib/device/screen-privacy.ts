// The system's own protection for the app switcher, which works even while JavaScript is busy.
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** iOS blurs the app's card. Android blanks it with FLAG_SECURE, which also stops screenshots. */
export function setScreenPrivacy(on: boolean): Promise<void> {
  if (Platform.OS === 'ios')
    return on ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
  return on ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}
