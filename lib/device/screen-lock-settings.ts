// The way out to where the system's screen lock is set. Android has a page for it; iOS lets an app open only its own.
import { Linking, Platform } from 'react-native';
import { openSystemSettings } from './system-settings';

export const openScreenLockSettings: typeof openSystemSettings =
  Platform.OS === 'android' ? () => Linking.sendIntent('android.settings.SECURITY_SETTINGS') : openSystemSettings;
