// The month with the chosen day's schedules beneath it, or the week.
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { monthOfDay } from '@core/days';
import { DayCard } from '@/components/schedule/DayCard';
import { Card, Txt, useTextRoom } from '@/components/ui';
import { useReveal } from '@/components/ui/PageBody';
import { GAP, SIZE } from '@/constants';
import { useConventions } from '@/hooks/useConventions';
import { useDays } from '@/hooks/useDays';
import { useKoreanDays } from '@/hooks/useKoreanDays';
import { useLocalDay } from '@/hooks/useNow';
import { newSchedulePath, type ScheduleFilter } from '@/lib/calendar/filter';
import { dayAfterStep, daysOfPage, openingDay, pageNumber, type CalendarSpan } from '@/lib/calendar/periods';
import { dayRangeText, dayText, monthText, onTwoLines } from '@/lib/i18n/format';
import { MonthDays, WeekdayHeads } from './MonthDays';
import { MonthPicker } from './MonthPicker';
import { Pager } from './Pager';
import { PeriodBar } from './PeriodBar';
import { WeekDays } from './WeekDays';

/** So much of a chosen day's list is brought into view: its heading and first rows. The month stays in sight above it. */
const ROWS_IN_SIGHT = 3;
const LIST_IN_SIGHT = (ROWS_IN_SIGHT + 1) * SIZE.touch;

interface CalendarCardsProps {
  span: CalendarSpan;
  chosen: string;
  /** Is given undefined for today, so that the choice moves on at midnight. */
  onChoose: (day: string | undefined) => void;
  only: ScheduleFilter;
  /** Whether an empty day offers to add a schedule. */
  mayAdd?: boolean;
}

export function CalendarCards({ span, chosen, onChoose, only, mayAdd = true }: CalendarCardsProps): ReactNode {
  const { t } = useTranslation();
  const today = useLocalDay();
  const { firstWeekday } = useConventions();
  const { scale, cramped } = useTextRoom();
  const holidayNote = useKoreanDays().noteFor(chosen);
  const [picking, setPicking] = useState(false);
  const byMonth = span === 'month';
  const days = daysOfPage(span, chosen, firstWeekday);
  const source = useDays(days[0]!, days.at(-1)!, only);

  const go = useCallback((day: string) => onChoose(day === today ? undefined : day), [onChoose, today]);
  const [taps, setTaps] = useState(0);
  const choose = useCallback(
    (day: string) => {
      go(day);
      setPicking(false);
      setTaps((count) => count + 1);
    },
    [go],
  );

  // The month answers a tap at once, and the list beneath it follows.
  const listed = useDeferredValue(useMemo(() => ({ day: chosen, source, taps }), [chosen, source, taps]));
  const list = useRef<View>(null);
  const reveal = useReveal();
  useEffect(() => {
    if (listed.taps > 0 && list.current) reveal(list.current, LIST_IN_SIGHT * scale);
  }, [listed.taps, reveal, scale]);

  function turnTo(day: string | undefined): void {
    if (day) go(day);
    setPicking(false);
  }
  const step = (by: number): void => turnTo(dayAfterStep(span, chosen, by, today));

  function pageAt(offset: number): ReactNode {
    const day = dayAfterStep(span, chosen, offset, today);
    if (!day) return null;
    const page = { chosen: day, today, filter: only, onChoose: choose };
    return byMonth ? <MonthDays {...page} /> : <WeekDays {...page} chosenList={offset === 0 ? list : undefined} />;
  }

  const range = dayRangeText(days[0]!, days[6]!);
  const weekTitle = cramped && monthOfDay(days[0]!) !== monthOfDay(days[6]!) ? onTwoLines(range) : range;
  return (
    <>
      <Card style={styles.wide}>
        <PeriodBar
          span={span}
          title={byMonth ? monthText(chosen) : weekTitle}
          picking={picking}
          onTitle={() => setPicking(!picking)}
          onStep={step}
          onToday={chosen === today ? undefined : () => choose(today)}
        />
        {picking ? (
          <MonthPicker
            month={monthOfDay(chosen)}
            onPick={(month) => turnTo(openingDay(month, today))}
            onClose={() => setPicking(false)}
          />
        ) : (
          <>
            {byMonth && <WeekdayHeads />}
            <Pager key={span} page={pageNumber(span, chosen, firstWeekday)} prepare={byMonth} onStep={step}>
              {pageAt}
            </Pager>
          </>
        )}
        {holidayNote && (
          <Txt variant="caption" centred style={styles.note}>
            {holidayNote}
          </Txt>
        )}
      </Card>
      {byMonth && (
        <View ref={list} collapsable={false}>
          <DayCard
            withLunarDate
            title={dayText(listed.day, 'inMonth')}
            day={listed.day}
            source={listed.source}
            inSight={ROWS_IN_SIGHT}
            empty={t('calendar.emptyDay')}
            addPath={mayAdd ? newSchedulePath(listed.day, only) : undefined}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Every point of width is a part of a letter in each of seven columns.
  wide: { marginHorizontal: -GAP.md, padding: GAP.xs, paddingTop: 0, gap: 0 },
  note: { padding: GAP.sm },
});
