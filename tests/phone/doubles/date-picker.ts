// Android's date and time dialogs. `open` resolves when the dialog is answered or dismissed.
import { NativeModules } from 'react-native';

export const pickerDialog = {
  shown: null as null | { mode: string; options: any; resolve(result: object): void },
  close(result: object = { action: 'dismissedAction' }) {
    pickerDialog.shown?.resolve(result);
    pickerDialog.shown = null;
  },
  pick(moment: Date) {
    const utcOffset = -moment.getTimezoneOffset();
    pickerDialog.close({ action: `${pickerDialog.shown!.mode}SetAction`, timestamp: moment.getTime(), utcOffset });
  },
};

beforeEach(() => {
  pickerDialog.shown = null;
});

const dialog = (mode: string) => ({
  open: (options: object) => new Promise((resolve) => (pickerDialog.shown = { mode, options, resolve })),
  async dismiss() {
    const found = pickerDialog.shown?.mode === mode;
    if (found) pickerDialog.close();
    return found;
  },
});

Object.assign(NativeModules, {
  RNCDatePicker: dialog('date'),
  RNCTimePicker: dialog('time'),
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
