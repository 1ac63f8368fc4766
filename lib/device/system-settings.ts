// The way to this app's page in the system's settings. Null where there is none, as in a browser.
import { openSettings } from 'expo-linking';

export const openSystemSettings: (() => Promise<void>) | null = openSettings;
