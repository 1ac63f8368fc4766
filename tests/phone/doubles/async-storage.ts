// AsyncStorage. An uninstall removes it.
import { deviceStore } from '../harness/store';

export const asyncStorage = deviceStore('AsyncStorage');
const { call, read, write, remove, values } = asyncStorage;

jest.doMock('@react-native-async-storage/async-storage', () => ({
  __esModule: true,
  default: {
    getItem: call(read),
    setItem: call(write),
    removeItem: call(remove),
    multiGet: call((keys: string[]) => keys.map((key) => [key, read(key)])),
    multiRemove: call((keys: string[]) => keys.forEach(remove)),
    getAllKeys: call(() => [...values.keys()]),
    clear: call(() => [...values.keys()].forEach(remove)),
  },
}));
