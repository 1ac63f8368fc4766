// Hermes reads the time zone once, and React Native never tells it of a change. After a flight every local time would be
// wrong for as long as the app stayed in memory, and only starting the bundle again puts that right.
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { MINUTE_MS } from '@core/days';
import { onWake } from './wake';

export const systemZone = (): string | undefined => getCalendars()[0].timeZone ?? undefined;
const zoneAtStart = systemZone();

export function isBehindSystem(): boolean {
  const timeZone = systemZone();
  if (timeZone === zoneAtStart) return false;
  const now = new Date();
  const shown = now.toLocaleTimeString('en-GB', { timeZone, hour12: false });
  const [hours, minutes] = shown.split(':').map(Number);
  return hours !== now.getHours() || minutes !== now.getMinutes();
}

/** Starts the app again in the system's zone, at a moment when `mayRestart` says that nothing would be lost. */
export function followSystemZone(mayRestart: () => boolean): () => void {
  const check = (): void => void (isBehindSystem() && mayRestart() && reloadAppAsync('The time zone changed'));
  const timer = setInterval(check, MINUTE_MS);
  const stopWaking = onWake(check);
  return () => {
    clearInterval(timer);
    stopWaking();
  };
}
