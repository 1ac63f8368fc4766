// The device's clock, order of day and month, and first day of the week. They follow the system's settings.
import { useStore } from 'zustand';
import type { Conventions } from '@/lib/device/language';
import { conventions } from '@/lib/i18n/instance';

export function useConventions(): Conventions {
  return useStore(conventions);
}
