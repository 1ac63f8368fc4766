// The phone's own date and time pickers: a view on iOS, a dialog on Android.
import { DateTimePickerAndroid, type AndroidNativeProps } from '@react-native-community/datetimepicker';
import { AppState } from 'react-native';
import type { RegionSettings } from './ports/region';
import { expectFocusLoss } from './presence';

export { default as InlinePicker } from '@react-native-community/datetimepicker';

export type PickerMode = 'date' | 'time';

interface DialogOptions extends Pick<RegionSettings, 'hour12' | 'firstWeekday'> {
  mode: PickerMode;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onPick: (picked: Date) => void;
  onClose: () => void;
}

/**
 * Opens Android's dialog and returns a function that dismisses it. The dialog is a window above the app, which no
 * cover can hide, so it also goes whenever the app leaves the foreground.
 */
export function openPickerDialog({ onPick, onClose, hour12, firstWeekday, ...shown }: DialogOptions): () => void {
  let open = true;
  const focusDue = expectFocusLoss();
  const closed = (): void => {
    if (!open) return;
    open = false;
    watcher.remove();
    focusDue();
    onClose();
  };
  const dismiss = (): void => {
    if (open) DateTimePickerAndroid.dismiss(shown.mode).catch(console.warn);
    closed();
  };
  const watcher = AppState.addEventListener('change', (state) => state !== 'active' && dismiss());
  DateTimePickerAndroid.open({
    ...shown,
    is24Hour: !hour12,
    firstDayOfWeek: firstWeekday as AndroidNativeProps['firstDayOfWeek'],
    onValueChange: (_event, picked) => {
      if (open) onPick(picked);
      closed();
    },
    onDismiss: closed,
    onError: (error) => {
      console.warn(error);
      closed();
    },
  });
  return dismiss;
}
