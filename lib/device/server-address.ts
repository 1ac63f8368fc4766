// Where the backend is: the address that the app was built with.
import Constants from 'expo-constants';

export function serverAddress(): string {
  return String(Constants.expoConfig?.extra?.apiUrl).replace(/\/+$/, '');
}
