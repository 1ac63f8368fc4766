// Whether the app is in front, partly hidden or in the background.
import { AppState, Dimensions, Platform, type AppStateStatus } from 'react-native';
import type { Presence } from './ports/lock';

let ownDialogs = 0;

/** An Android dialog of our own takes the focus as a system panel does. Call the result when it has closed. */
export function expectFocusLoss(): () => void {
  ownDialogs += 1;
  return () => void (ownDialogs -= 1);
}

function toPresence(status: AppStateStatus): Presence {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function currentPresence(): Presence {
  return toPresence(AppState.currentState);
}

/** The system's bars take less of the screen than the rest of this. */
const FULL_SCREEN_SHARE = 0.8;

/** Whether the app is in a split screen or a floating window. React Native tells only the two sizes. */
function sharesScreen(): boolean {
  const [window, screen] = [Dimensions.get('window'), Dimensions.get('screen')];
  return window.width * window.height < FULL_SCREEN_SHARE * screen.width * screen.height;
}

/**
 * Android has no inactive state: under the notification shade or the switcher its window only loses focus. It also does
 * when another app on the same screen is touched, and then it stays in view.
 */
function onAndroidFocus(listener: (presence: Presence) => void): { remove(): void }[] {
  let blurred = false;
  const report = (): void => {
    const presence = currentPresence();
    listener(presence === 'active' && blurred && !sharesScreen() ? 'inactive' : presence);
  };
  const onFocus = (focused: boolean) => (): void => {
    blurred = !focused && ownDialogs === 0;
    report();
  };
  return [
    AppState.addEventListener('blur', onFocus(false)),
    AppState.addEventListener('focus', onFocus(true)),
    Dimensions.addEventListener('change', report),
  ];
}

export function onPresence(listener: (presence: Presence) => void): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (status) => listener(toPresence(status))),
    ...(Platform.OS === 'android' ? onAndroidFocus(listener) : []),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
