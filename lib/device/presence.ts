// Whether the app is in front, partly hidden or in the background.
import { AppState, Platform, type AppStateStatus } from 'react-native';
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

export function onPresence(listener: (presence: Presence) => void): () => void {
  const subscriptions = [AppState.addEventListener('change', (status) => listener(toPresence(status)))];
  // Android has no inactive state: under the notification shade or the switcher its window only loses focus.
  if (Platform.OS === 'android') {
    subscriptions.push(
      AppState.addEventListener(
        'blur',
        () => ownDialogs === 0 && currentPresence() === 'active' && listener('inactive'),
      ),
      AppState.addEventListener('focus', () => listener(currentPresence())),
    );
  }
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
