// What the editor starts with for a new schedule: a blank with the reminder last chosen, or a copy of another.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { localDayOf } from '@core/days';
import { contentOf, parseOccurrenceKey, type ScheduleContent } from '@core/schedule';
import { SheetPage } from '@/components/ui';
import { useFirstSeen } from '@/hooks/useFirstSeen';
import { useHousehold, useSpace } from '@/hooks/useHousehold';
import { useLastReminder } from '@/hooks/useLastReminder';
import { useOccurrence } from '@/hooks/useOccurrence';
import { suggestedTimes } from '@/lib/schedule/draft-times';
import { writableSpaces } from '@/lib/schedule/rights';
import { ScheduleSheet } from './ScheduleSheet';
import { ScheduleStandIn } from './ScheduleStandIn';

/** One that is meant for a space which the person may only read is personal instead, and the form says so. */
function NewScheduleSheet({ wanted }: { wanted: ScheduleContent }): ReactNode {
  const space = useSpace(wanted.spaceId);
  const writable = writableSpaces(useHousehold()).some(({ id }) => id === wanted.spaceId);
  const initial = writable ? wanted : { ...wanted, spaceId: null };
  return <ScheduleSheet original={null} initial={initial} readOnlySpace={writable ? undefined : space?.name} />;
}

export function BlankScheduleSheet({ day, spaceId }: { day?: string; spaceId: string | null }): ReactNode {
  const { minutes: reminderMin } = useLastReminder();
  if (reminderMin === undefined) return null;
  const times = suggestedTimes(day ?? localDayOf(Date.now()), Date.now());
  return <NewScheduleSheet wanted={contentOf({ ...times, spaceId, title: '', reminderMin, memo: '' })} />;
}

export function CopiedScheduleSheet({ occurrenceKey }: { occurrenceKey: string }): ReactNode {
  const { t } = useTranslation();
  const { id, date } = parseOccurrenceKey(occurrenceKey);
  const source = useOccurrence(id, date ?? undefined);
  const model = useFirstSeen(source.data);
  if (model) return <NewScheduleSheet wanted={contentOf(model)} />;
  return (
    <SheetPage title={t('schedule.form.new')}>
      <ScheduleStandIn source={source} />
    </SheetPage>
  );
}
