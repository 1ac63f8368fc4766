// expo-secure-store. On iOS it outlives an uninstall.
import { deviceStore } from '../harness/store';

const ACCESSIBLE = { AFTER_FIRST_UNLOCK: 0, AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, WHEN_UNLOCKED: 5 };

export const secureStore = Object.assign(deviceStore('SecureStore'), {
  /** While the screen is locked, iOS refuses entries that were not saved as readable after the first unlock. */
  screenLocked: false,
});
const needsUnlock = new Set<string>();

beforeEach(() => {
  secureStore.screenLocked = false;
  needsUnlock.clear();
});

function usable(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  if (host.platform === 'ios' && secureStore.screenLocked && needsUnlock.has(key)) {
    throw new Error('User interaction is not allowed');
  }
  return key;
}

jest.doMock('expo-secure-store', () => ({
  ...ACCESSIBLE,
  getItemAsync: secureStore.call((key: string) => secureStore.read(usable(key))),
  deleteItemAsync: secureStore.call((key: string) => secureStore.remove(usable(key))),
  setItemAsync: secureStore.call((key: string, value: string, options?: { keychainAccessible?: number }) => {
    secureStore.write(usable(key), value);
    if ((options?.keychainAccessible ?? ACCESSIBLE.WHEN_UNLOCKED) === ACCESSIBLE.WHEN_UNLOCKED) needsUnlock.add(key);
  }),
}));
