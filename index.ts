// The bundle's entry: the screens, and the task that the system runs without them.
import 'expo-router/entry';
import { syncInBackground } from './lib/notifications/watch';
import { defineBackgroundWork } from './lib/device/background';

defineBackgroundWork(syncInBackground);
