// react-native-share's native module: what was put in the share sheet, and how the sheet ends.
import { NativeModules } from 'react-native';
import { native } from '../harness/process';

export const shareSheet = { messages: [] as string[], ending: 'sent' as 'sent' | 'dismissed' | 'broken' };

beforeEach(() => void Object.assign(shareSheet, { messages: [], ending: 'sent' }));

NativeModules.RNShare = {
  getConstants: () => ({}),
  open: native(({ message }: { message: string }) => {
    if (shareSheet.ending === 'broken') throw new Error('not_available');
    shareSheet.messages.push(message);
    return shareSheet.ending === 'sent' ? { success: true, message: 'OK' } : { success: false, message: 'CANCELED' };
  }),
};
