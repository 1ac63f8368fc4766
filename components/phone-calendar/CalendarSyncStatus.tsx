// When the calendars were last synced, and what did not go through.
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { localDayOf } from '@core/days';
import { Banner, Button, Row, RowGroup } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/useAction';
import { useMinute } from '@/hooks/useNow';
import { useCalendarSync } from '@/hooks/usePhoneCalendars';
import { explainError } from '@/lib/i18n/explain';
import { momentText } from '@/lib/i18n/format';

export function CalendarSyncStatus({ syncedAt }: { syncedAt: number | null }): ReactNode {
  const { t } = useTranslation();
  const syncing = useAction(useAccount().sync);
  const failure = useCalendarSync((state) => state.failure);
  const skipped = useCalendarSync((state) => state.skipped);
  const today = localDayOf(useMinute());
  return (
    <>
      {failure !== null && (
        <Banner tone="danger" title={t('phoneCalendar.status.failed')} message={explainError(failure)} />
      )}
      <RowGroup hint={skipped > 0 ? t('phoneCalendar.status.skipped', { total: skipped }) : undefined}>
        <Row
          label={t('phoneCalendar.status.last')}
          value={syncedAt ? momentText(syncedAt, today) : t('phoneCalendar.status.never')}
        />
      </RowGroup>
      <Button
        kind="secondary"
        icon={RefreshCw}
        label={t('phoneCalendar.status.now')}
        busy={syncing.busy}
        onPress={() => syncing.run()}
      />
    </>
  );
}
