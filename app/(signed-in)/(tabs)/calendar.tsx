// Calendar: month and week, filtered by space or by whom a schedule is for. A link can name a `day` and a `space`.
import { router, useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { memo, useCallback, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { shiftDay } from '@core/days';
import { dayField } from '@core/fields';
import { CalendarCards } from '@/components/calendar/CalendarCards';
import { ChipGroup, IconButton, SegmentedSwitch, TabPage } from '@/components/ui';
import { useCalendarViewStore } from '@/contexts/CalendarViewContext';
import { useCalendarFilter } from '@/hooks/useCalendarView';
import { useDays } from '@/hooks/useDays';
import { useHousehold } from '@/hooks/useHousehold';
import { useLocalDay } from '@/hooks/useNow';
import { useSpaceLook } from '@/hooks/useSpaceLook';
import { CALENDAR_SPANS } from '@/lib/calendar/periods';
import { placedOn } from '@/lib/calendar/placed';
import { plansLine } from '@/lib/calendar/wording';

/** Apart from the page, so that choosing a day leaves the header alone. */
const ChosenDays = memo(function ChosenDays(): ReactNode {
  const view = useCalendarViewStore();
  const { span, day } = useStore(view);
  const today = useLocalDay();
  const choose = useCallback((chosen?: string) => view.setState({ day: chosen }), [view]);
  return <CalendarCards span={span} chosen={day ?? today} onChoose={choose} only={useCalendarFilter()} />;
});

export default function CalendarRoute(): ReactNode {
  const { t } = useTranslation();
  const view = useCalendarViewStore();
  const today = useLocalDay();
  const lookOf = useSpaceLook();
  const { spaces } = useHousehold();
  // The same days as Home, which has read them already.
  const { data } = useDays(today, shiftDay(today, 1));

  const { day, space } = useLocalSearchParams<{ day?: string; space?: string }>();
  useLayoutEffect(() => {
    if (day || space) view.setState({ day: dayField.safeParse(day).data, filter: space ?? 'all' });
  }, [view, day, space]);

  return (
    <TabPage
      title={t('common.tabs.calendar')}
      line={data ? plansLine(placedOn(data, today).length) : ' '}
      actions={
        <>
          <IconButton raised icon={Search} label={t('search.title')} onPress={() => router.navigate('/search')} />
          <SegmentedSwitch
            label={t('calendar.view')}
            options={CALENDAR_SPANS.map((value) => ({ value, label: t(`calendar.${value}`) }))}
            value={useStore(view, ({ span }) => span)}
            onChange={(span) => view.setState({ span })}
          />
        </>
      }
      toolbar={
        <ChipGroup
          scroll
          label={t('calendar.filter')}
          options={[
            { value: 'all', label: t('calendar.all') },
            ...(spaces.length > 0 ? [{ value: 'mine', label: t('calendar.mine') }] : []),
            { value: 'personal', ...lookOf(null) },
            ...spaces.map(({ id }) => ({ value: id, ...lookOf(id) })),
          ]}
          value={useCalendarFilter()}
          onChange={(filter) => view.setState({ filter })}
        />
      }
    >
      <ChosenDays />
    </TabPage>
  );
}
