// A week as seven rows, each with the first of its schedules in their spaces' colours.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColourTag, Txt } from '@/components/ui';
import { GAP, SIZE } from '@/constants';
import { useSpaceLook } from '@/hooks/useSpaceLook';
import { dayRangeText, weekdayInitials } from '@/lib/format';
import { DayTarget, type DaysProps } from './DayTarget';

const MOST_TITLES = 4;

export function WeekDays({ days, schedules, today, chosen, onChoose }: DaysProps): ReactNode {
  const { t } = useTranslation();
  const lookOf = useSpaceLook();
  return (
    <View role="radiogroup" aria-label={dayRangeText(days[0]!, days[6]!)} style={styles.week}>
      {days.map((day, column) => {
        const onDay = schedules?.[day] ?? [];
        const isToday = day === today;
        return (
          <DayTarget
            key={day}
            day={day}
            count={onDay.length}
            isToday={isToday}
            chosen={day === chosen}
            onChoose={onChoose}
            style={styles.day}
          >
            <View style={styles.date}>
              <Txt variant="caption">{weekdayInitials()[column]}</Txt>
              <Txt variant="strong" tone={isToday ? 'accent' : 'text'}>
                {Number(day.slice(8))}
              </Txt>
            </View>
            <View style={styles.titles}>
              {onDay.slice(0, MOST_TITLES).map(({ id, title, spaceId }) => (
                <ColourTag key={id} colour={lookOf(spaceId).colour} label={title} />
              ))}
              {onDay.length > MOST_TITLES && (
                <Txt variant="caption">{t('schedule.calendar.more', { count: onDay.length - MOST_TITLES })}</Txt>
              )}
            </View>
          </DayTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { marginHorizontal: -GAP.sm, marginBottom: -GAP.sm },
  day: { flexDirection: 'row', alignItems: 'center', gap: GAP.md, paddingHorizontal: GAP.sm, paddingVertical: GAP.xs },
  date: { minWidth: SIZE.avatar, flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: GAP.xs },
});
