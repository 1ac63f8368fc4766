// The providers' sign-in belongs to the phone app. A browser has only a local server's.
import type * as Phone from './sign-in';

export const deviceProviders: typeof Phone.deviceProviders = () => [];

export const askProvider: typeof Phone.askProvider = (provider) =>
  Promise.reject(new Error(`A browser cannot sign in with ${provider}`));
