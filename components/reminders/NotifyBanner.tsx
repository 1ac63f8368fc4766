// Warns on Home when a reminder is coming, perhaps set by another member, and this device would stay silent.
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { useHasUpcomingReminder, useRemindersOn, useSilence, type Silence } from '@/hooks/useReminders';

export function NotifyBanner(): ReactNode {
  const [switchedOn, silence] = [useRemindersOn(), useSilence()];
  return switchedOn && silence && <WhenUpcoming {...silence} />;
}

// Apart, so that Home reads no reminders while all is well.
function WhenUpcoming(silence: Silence): ReactNode {
  return useHasUpcomingReminder() && <SilenceBanner {...silence} />;
}

export function SilenceBanner(silence: Silence): ReactNode {
  return <Banner icon={BellOff} {...silence} />;
}
