// Small settings of this device, in AsyncStorage. An uninstall removes them.
import AsyncStorage from '@react-native-async-storage/async-storage';

export const preferences = {
  read: (key: string): Promise<string | null> => AsyncStorage.getItem(key),
  write: (key: string, value: string): Promise<void> => AsyncStorage.setItem(key, value),
  /** Removes every setting whose key names this person. */
  async eraseAllOf(userId: string): Promise<void> {
    await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => key.includes(userId)));
  },
};
