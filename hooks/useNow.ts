// The present minute and the local day. Both move on by themselves, at midnight and in a new zone too.
import { useSyncExternalStore } from 'react';
import { localDayOf, MINUTE_MS } from '@core/days';
import { onWake } from '@/lib/device/wake';

function eachMinute(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const turn = (): void => {
    clearTimeout(timer);
    timer = setTimeout(turn, MINUTE_MS - (Date.now() % MINUTE_MS));
    listener();
  };
  const stopWaking = onWake(turn);
  turn();
  return () => {
    stopWaking();
    clearTimeout(timer);
  };
}

/** The start of the present minute, in milliseconds. */
export function useMinute(): number {
  return useSyncExternalStore(eachMinute, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}

export function useLocalDay(): string {
  return useSyncExternalStore(eachMinute, () => localDayOf(Date.now()));
}

/** Changes when the device's zone or daylight saving does. */
export function useZoneOffset(): number {
  return useSyncExternalStore(eachMinute, () => new Date().getTimezoneOffset());
}
