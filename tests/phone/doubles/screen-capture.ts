// expo-screen-capture. What it switches on goes with the process.
import { native, onProcessEnd } from '../harness/process';

export const screenCapture = {
  /** FLAG_SECURE on Android. */
  prevented: false,
  /** The blur over an iOS app's card in the switcher. */
  switcherBlur: false,
};

onProcessEnd(() => Object.assign(screenCapture, { prevented: false, switcherBlur: false }));

const setBlur = (on: boolean) =>
  native(() => {
    if (host.platform !== 'ios') throw new Error('App switcher protection is not available on android');
    screenCapture.switcherBlur = on;
  });

jest.doMock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: native(() => void (screenCapture.prevented = true)),
  allowScreenCaptureAsync: native(() => void (screenCapture.prevented = false)),
  enableAppSwitcherProtectionAsync: setBlur(true),
  disableAppSwitcherProtectionAsync: setBlur(false),
}));
