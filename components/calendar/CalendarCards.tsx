// A month or a week, and beneath it the chosen day's schedules.
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dayInMonth, monthOfDay, shiftDay, shiftMonth, weekAround, weeksCovering } from '@core/days';
import { dayField } from '@core/fields';
import { DayCard } from '@/components/schedule/DayCard';
import { Button, Card, PeriodStepper, useTextRoom } from '@/components/ui';
import { GAP } from '@/constants';
import { useLocalDay } from '@/hooks/useNow';
import { useSchedulesOn } from '@/hooks/useSchedules';
import { dayRangeText, dayText, monthText, onTwoLines } from '@/lib/i18n/format';
import { MonthDays } from './MonthDays';
import { WeekDays } from './WeekDays';

export type CalendarSpan = 'month' | 'week';

interface CalendarCardsProps {
  span: CalendarSpan;
  chosen: string;
  onChoose: (day: string) => void;
  /** One space's id, null for Personal, or undefined for everything. */
  only?: string | null;
  /** Whether an empty day offers to add a schedule. */
  mayAdd?: boolean;
}

export function CalendarCards({ span, chosen, onChoose, only, mayAdd = true }: CalendarCardsProps): ReactNode {
  const { t } = useTranslation();
  const today = useLocalDay();
  const { cramped } = useTextRoom();
  const byMonth = span === 'month';
  const days = byMonth ? weeksCovering(monthOfDay(chosen)) : weekAround(chosen);
  const { data: all, ...status } = useSchedulesOn(days);
  const schedules = useMemo(() => {
    if (!all || only === undefined) return all;
    return Object.fromEntries(
      Object.entries(all).map(([day, list]) => [day, list.filter(({ spaceId }) => spaceId === only)]),
    );
  }, [all, only]);

  function step(by: number): void {
    const month = shiftMonth(monthOfDay(chosen), by);
    const inMonth = month === monthOfDay(today) ? today : dayInMonth(month, 1);
    const day = byMonth ? inMonth : shiftDay(chosen, 7 * by);
    if (dayField.validate(day)) onChoose(day);
  }

  const range = dayRangeText(days[0]!, days[6]!);
  const Days = byMonth ? MonthDays : WeekDays;
  return (
    <>
      <Card>
        <PeriodStepper
          title={byMonth ? monthText(chosen) : cramped ? onTwoLines(range) : range}
          previousLabel={t(byMonth ? 'common.previousMonth' : 'calendar.previousWeek')}
          nextLabel={t(byMonth ? 'common.nextMonth' : 'calendar.nextWeek')}
          onStep={step}
        />
        <Days days={days} schedules={schedules} today={today} chosen={chosen} onChoose={onChoose} />
      </Card>
      <DayCard
        title={dayText(chosen, 'inMonth')}
        day={chosen}
        source={{ data: schedules, ...status }}
        empty={t('calendar.emptyDay')}
        addPath={mayAdd ? `/schedule/new?day=${chosen}${only ? `&space=${only}` : ''}` : undefined}
        action={
          chosen !== today && (
            <Button
              small
              kind="quiet"
              label={t('calendar.backToToday')}
              onPress={() => onChoose(today)}
              style={styles.today}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ today: { margin: -GAP.md } });
