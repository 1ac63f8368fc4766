// Says so when calendar sync is paused, or holds deletions that wait for an answer.
import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useCalendarSync } from '@/hooks/usePhoneCalendars';

export function CalendarSyncBanner(): ReactNode {
  const { t } = useTranslation();
  const paused = useCalendarSync((state) => state.paused);
  const waiting = useCalendarSync(({ pendingDeletions }) => pendingDeletions.length > 0);
  const action = { label: t('phoneCalendar.banner.review'), onPress: () => router.push('/settings/calendar') };
  if (paused) {
    const words = { title: t('phoneCalendar.banner.paused'), message: t('phoneCalendar.banner.pausedWhy') };
    return <Banner icon={CalendarOff} {...words} action={action} />;
  }
  return waiting && <Banner icon={CalendarX} message={t('phoneCalendar.banner.waiting')} action={action} />;
}
