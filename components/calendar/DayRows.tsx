// A day's rows, a portion at a time, so that a day with hundreds costs what an ordinary one does.
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import type { PlacedSchedule } from '@/lib/calendar/placed';

const PORTION = 20;

interface DayRowsProps {
  schedules: readonly PlacedSchedule[];
  /** How many rows can be on screen at first. The rest of the portion follows the first paint. */
  inSight: number;
  children: (shown: readonly PlacedSchedule[]) => ReactNode;
}

export function DayRows({ schedules, inSight, children }: DayRowsProps): ReactNode {
  const { t } = useTranslation();
  const [asked, setAsked] = useState(PORTION);
  const drawn = useDeferredValue(asked, schedules.length > inSight ? inSight : asked);
  const count = schedules.length - asked;
  return (
    <>
      {children(schedules.slice(0, drawn))}
      {count > 0 && (
        <Button
          small
          kind="quiet"
          guarded={false}
          label={t('calendar.showMore', { count })}
          onPress={() => setAsked(2 * asked)}
        />
      )}
    </>
  );
}
