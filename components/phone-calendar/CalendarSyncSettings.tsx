// What Calendar sync shows: why there is nothing to choose from, or the choices.
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyNote, ErrorNote, LoadingNote } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/useAction';
import { useCalendarSync, usePhoneCalendars } from '@/hooks/usePhoneCalendars';
import { phoneCalendars } from '@/lib/device/phone-calendar';
import type { PhoneCalendars } from '@/lib/device/ports/calendars';
import { openSystemSettings } from '@/lib/device/system-settings';
import { anyChosen } from '@/lib/phone-calendar/choices';
import { CalendarChoices } from './CalendarChoices';
import { CalendarSyncStatus } from './CalendarSyncStatus';
import { DeletionQuestions } from './DeletionQuestions';

function PhoneSettings({ device }: { device: PhoneCalendars }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { data, error, refetch } = usePhoneCalendars(device);
  const choices = useCalendarSync((state) => state.choices);
  const asking = useAction(async () => {
    await device.ask();
    await refetch();
    void account.sync();
  });
  const ending = useAction(account.calendarSync.endPaused);

  if (error) return <ErrorNote error={error} onRetry={() => void refetch()} />;
  if (!data || !choices) return <LoadingNote />;
  const { permission, calendars } = data;
  if (permission !== 'granted') {
    const unasked = permission === 'unasked';
    const toSettings = openSystemSettings && { label: t('common.openSettings'), onPress: openSystemSettings };
    return (
      <>
        <EmptyNote
          icon={unasked ? CalendarSync : CalendarOff}
          title={t(`phoneCalendar.${permission}.title`)}
          message={t(`phoneCalendar.${permission}.message`)}
          action={
            unasked ? { label: t('phoneCalendar.unasked.allow'), onPress: asking.run } : (toSettings ?? undefined)
          }
        />
        {anyChosen(choices) && (
          <Button kind="quiet" label={t('phoneCalendar.endPaused')} onPress={() => ending.run()} />
        )}
      </>
    );
  }
  if (calendars.length === 0 && !anyChosen(choices)) {
    return <EmptyNote icon={CalendarOff} message={t('phoneCalendar.none')} />;
  }
  return (
    <>
      <DeletionQuestions />
      <CalendarChoices calendars={calendars} choices={choices} />
      {anyChosen(choices) && <CalendarSyncStatus syncedAt={choices.syncedAt} />}
    </>
  );
}

export function CalendarSyncSettings(): ReactNode {
  const { t } = useTranslation();
  if (phoneCalendars) return <PhoneSettings device={phoneCalendars} />;
  const words = { title: t('phoneCalendar.browser.title'), message: t('phoneCalendar.browser.message') };
  return <EmptyNote icon={Smartphone} {...words} />;
}
