// React Native's AppState.
import { AppState, type AppStateStatus } from 'react-native';
import { nativeEvent } from '../harness/process';

const events = { change: nativeEvent<AppStateStatus>(), focus: nativeEvent<void>(), blur: nativeEvent<void>() };

export const appState = {
  get current() {
    return AppState.currentState;
  },
  /** Reports a state to the app, at once. */
  set(state: AppStateStatus) {
    if (state === AppState.currentState) return;
    AppState.currentState = state;
    events.change.emit(state);
  },
  /** Android only: the window loses or regains focus with no change of state, as under the notification shade. */
  focus(focused: boolean) {
    events[focused ? 'focus' : 'blur'].emit();
  },
};

beforeEach(() => {
  AppState.currentState = 'active';
});

Object.assign(AppState, {
  addEventListener: (type: keyof typeof events, listener: () => void) =>
    (events[type] ?? nativeEvent()).listen(listener),
});
