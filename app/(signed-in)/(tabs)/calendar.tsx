// Calendar. When it is loaded ahead of a visit, it is drawn in the background, where a tap can interrupt it.
import { useNavigation } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';
import { CalendarTab } from '@/components/calendar/CalendarTab';

export default function CalendarRoute(): ReactNode {
  return useDeferredValue(true, useNavigation().isFocused()) && <CalendarTab />;
}
