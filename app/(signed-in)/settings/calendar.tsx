// Settings → Calendar sync.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CalendarSyncSettings } from '@/components/phone-calendar/CalendarSyncSettings';
import { BannerSlot, PushedPage } from '@/components/ui';
import { SyncBanner } from '@/components/shell/SyncBanner';

export default function CalendarSyncRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    // The calendar's own banner would only repeat this page.
    <BannerSlot value={<SyncBanner />}>
      <PushedPage title={t('phoneCalendar.title')}>
        <CalendarSyncSettings />
      </PushedPage>
    </BannerSlot>
  );
}
