// Where the backend is: the address that the app was built with. app.config.ts refuses a build without one.
import Constants from 'expo-constants';

export function serverAddress(): string {
  return (Constants.expoConfig!.extra!.apiUrl as string).replace(/\/+$/, '');
}
