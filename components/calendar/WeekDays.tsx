// A week as an agenda: each day beside all of its schedules.
import { memo, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { weekAround, weekdayOf } from '@core/days';
import { PendingNote, Txt, useTextRoom } from '@/components/ui';
import { GAP, SIZE } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { useConventions } from '@/hooks/useConventions';
import { useDays } from '@/hooks/useDays';
import { useKoreanDays } from '@/hooks/useKoreanDays';
import { placedOn } from '@/lib/calendar/placed';
import { spokenDay } from '@/lib/calendar/wording';
import { dayRangeText, weekdayNames } from '@/lib/i18n/format';
import { dateTone, DayNotes } from './DayNotes';
import { DayRows } from './DayRows';
import { DayTarget, type PageProps } from './DayTarget';
import { WeekRow } from './WeekRow';

interface WeekDaysProps extends PageProps {
  /** Is given the chosen day's part of the agenda. */
  chosenList?: Ref<View>;
}

export const WeekDays = memo(function WeekDays({
  chosen,
  today,
  filter,
  onChoose,
  chosenList,
}: WeekDaysProps): ReactNode {
  const { t } = useTranslation();
  const { line } = usePalette();
  const { firstWeekday } = useConventions();
  const { cramped } = useTextRoom();
  const korean = useKoreanDays();
  const days = weekAround(chosen, firstWeekday);
  const source = useDays(days[0]!, days[6]!, filter);
  let room = Math.ceil(useWindowDimensions().height / SIZE.touch);
  const { data, whole } = source;
  if (!data) return <PendingNote compact source={source} />;

  return (
    <View role="radiogroup" aria-label={dayRangeText(days[0]!, days[6]!)}>
      {days.map((day) => {
        const schedules = placedOn(data, day);
        const holiday = korean.holidayOn(day);
        const inSight = Math.max(0, room);
        room -= schedules.length;
        return (
          <View
            key={day}
            ref={day === chosen ? chosenList : undefined}
            style={[styles.day, !cramped && styles.abreast, { borderTopColor: line }]}
          >
            <DayTarget
              day={day}
              spoken={spokenDay(day, today, holiday?.name, whole ? schedules.length : undefined)}
              weekday={weekdayNames('weekdaysShort')[weekdayOf(day)]}
              tone={dateTone(korean, day)}
              isToday={day === today}
              chosen={day === chosen}
              onChoose={onChoose}
              style={cramped ? styles.dateAbove : styles.dateBeside}
            />
            <View style={!cramped && styles.list}>
              {(holiday || (korean.shown && day === chosen)) && (
                <View style={styles.notes}>
                  <DayNotes day={day} withLunarDate={day === chosen} />
                </View>
              )}
              <DayRows schedules={schedules} inSight={inSight}>
                {(shown) => shown.map((placed) => <WeekRow key={placed.schedule.key} placed={placed} day={day} />)}
              </DayRows>
              {whole && schedules.length === 0 && (
                <Txt variant="quiet" style={styles.free}>
                  {t('calendar.free')}
                </Txt>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  day: { marginHorizontal: GAP.sm, paddingVertical: GAP.xs, borderTopWidth: SIZE.border },
  abreast: { flexDirection: 'row', gap: GAP.xs },
  dateBeside: { width: SIZE.touch, alignSelf: 'flex-start', justifyContent: 'center' },
  dateAbove: { flexDirection: 'row', justifyContent: 'center', gap: GAP.sm },
  list: { flex: 1, justifyContent: 'center' },
  notes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP.sm, padding: GAP.hair },
  free: { paddingHorizontal: GAP.hair },
});
