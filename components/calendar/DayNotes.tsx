// A day's public holiday and lunar date, where Korean days are shown.
import type { ReactNode } from 'react';
import { weekdayOf } from '@core/days';
import { Txt } from '@/components/ui';
import type { Tone } from '@/constants';
import { useKoreanDays, type KoreanDays } from '@/hooks/useKoreanDays';
import { lunarDayText } from '@/lib/calendar/wording';

export const SUNDAY = 0;

/** Korean calendars print Sundays and public holidays in red. */
export function dateTone({ shown, holidayOn }: KoreanDays, day: string): Tone {
  return shown && (weekdayOf(day) === SUNDAY || holidayOn(day)) ? 'holiday' : 'text';
}

export function DayNotes({ day, withLunarDate }: { day: string; withLunarDate?: boolean }): ReactNode {
  const { shown, holidayOn } = useKoreanDays();
  const holiday = holidayOn(day);
  const lunar = shown && withLunarDate && lunarDayText(day);
  return (
    <>
      {holiday && (
        <Txt variant="label" tone="holiday">
          {holiday.name}
        </Txt>
      )}
      {lunar && <Txt variant="caption">{lunar}</Txt>}
    </>
  );
}
