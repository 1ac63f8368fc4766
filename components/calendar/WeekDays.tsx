// A week as seven rows, each with the first of its schedules in their spaces' colours.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColourTag, Txt, useTextRoom } from '@/components/ui';
import { GAP } from '@/constants';
import { useSpaceLook } from '@/hooks/useSpaceLook';
import { dayRangeText, weekdayNames } from '@/lib/i18n/format';
import { DayTarget, type DaysProps } from './DayTarget';

const MOST_TITLES = 4;

export function WeekDays({ days, schedules, today, chosen, onChoose }: DaysProps): ReactNode {
  const { t } = useTranslation();
  const lookOf = useSpaceLook();
  const { scale, cramped } = useTextRoom();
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
            style={[styles.day, cramped ? styles.stacked : styles.abreast]}
          >
            <View style={[styles.date, { minWidth: GAP.hero * scale }]}>
              <Txt variant="caption">{weekdayNames('weekdaysShort')[column]}</Txt>
              <Txt variant="strong" tone={isToday ? 'accent' : 'text'}>
                {Number(day.slice(8))}
              </Txt>
            </View>
            <View style={[styles.titles, cramped ? styles.below : styles.beside]}>
              {onDay.slice(0, MOST_TITLES).map(({ id, title, spaceId }) => (
                <ColourTag key={id} colour={lookOf(spaceId).colour} label={title} />
              ))}
              {onDay.length > MOST_TITLES && (
                <Txt variant="caption">{t('calendar.more', { count: onDay.length - MOST_TITLES })}</Txt>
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
  day: { paddingHorizontal: GAP.sm, paddingVertical: GAP.xs },
  abreast: { flexDirection: 'row', alignItems: 'center', gap: GAP.md },
  stacked: { alignItems: 'flex-start' },
  date: { flexDirection: 'row', gap: GAP.hair, alignItems: 'baseline', justifyContent: 'space-between' },
  titles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.xs },
  beside: { flex: 1 },
  below: { alignSelf: 'stretch' },
});
