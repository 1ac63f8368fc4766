// The bundle's entry: the screens, and the task that the system runs without them.
import 'expo-router/entry';
import { catchUpUnseen } from './lib/alerts/upkeep';
import { defineBackgroundWork } from './lib/device/background';

defineBackgroundWork(catchUpUnseen);
