// Secrets, in the keychain or keystore: readable by the background task, and never copied to another device.
import * as SecureStore from 'expo-secure-store';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  read: (key: string): Promise<string | null> => SecureStore.getItemAsync(key, OPTIONS),
  write: (key: string, value: string): Promise<void> => SecureStore.setItemAsync(key, value, OPTIONS),
  erase: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, OPTIONS),
};
