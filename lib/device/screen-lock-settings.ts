// The way out to where the system's screen lock is set.
import { openSettings } from 'expo-linking';
import { Linking, Platform } from 'react-native';

export const HAS_SYSTEM_SETTINGS = Platform.OS !== 'web';

/** Android has a page for the screen lock; iOS lets an app open only its own. */
export function openScreenLockSettings(): Promise<void> {
  return Platform.OS === 'android' ? Linking.sendIntent('android.settings.SECURITY_SETTINGS') : openSettings();
}
