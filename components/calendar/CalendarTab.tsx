// Calendar: month and week, filtered by space or by whom a schedule is for. A link can name a `day` and a `space`.
import { router, useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { memo, useCallback, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { shiftDay } from '@core/days';
import { dayField } from '@core/fields';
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
import { CalendarCards } from './CalendarCards';

const ChosenDays = memo(function ChosenDays(): ReactNode {
  const view = useCalendarViewStore();
  const { span, day } = useStore(view);
  const today = useLocalDay();
  const choose = useCallback((chosen?: string) => view.setState({ day: chosen }), [view]);
  return <CalendarCards span={span} chosen={day ?? today} onChoose={choose} only={useCalendarFilter()} />;
});

const HeaderActions = memo(function HeaderActions(): ReactNode {
  const { t } = useTranslation();
  const view = useCalendarViewStore();
  return (
    <>
      <IconButton raised icon={Search} label={t('search.title')} onPress={() => router.navigate('/search')} />
      <SegmentedSwitch
        label={t('calendar.view')}
        options={CALENDAR_SPANS.map((value) => ({ value, label: t(`calendar.${value}`) }))}
        value={useStore(view, ({ span }) => span)}
        onChange={(span) => view.setState({ span })}
      />
    </>
  );
});

const FilterChips = memo(function FilterChips(): ReactNode {
  const { t } = useTranslation();
  const view = useCalendarViewStore();
  const lookOf = useSpaceLook();
  const { spaces } = useHousehold();
  const chosen = useCalendarFilter();
  return (
    <ChipGroup
      scroll
      label={t('calendar.filter')}
      options={[
        { value: 'all', label: t('calendar.all') },
        ...(spaces.length > 0 || chosen === 'mine' ? [{ value: 'mine', label: t('calendar.mine') }] : []),
        { value: 'personal', ...lookOf(null) },
        ...spaces.map(({ id }) => ({ value: id, ...lookOf(id) })),
      ]}
      value={chosen}
      onChange={(filter) => view.setState({ filter })}
    />
  );
});

export function CalendarTab(): ReactNode {
  const { t } = useTranslation();
  const view = useCalendarViewStore();
  const today = useLocalDay();
  // The same days as Home, which has read them already.
  const { data, whole } = useDays(today, shiftDay(today, 1));

  const { day, space } = useLocalSearchParams<{ day?: string; space?: string }>();
  useLayoutEffect(() => {
    if (day || space) view.setState({ day: dayField.safeParse(day).data, filter: space ?? 'all' });
  }, [view, day, space]);

  return (
    <TabPage
      title={t('common.tabs.calendar')}
      line={data && whole ? plansLine(placedOn(data, today).length) : ' '}
      actions={<HeaderActions />}
      toolbar={<FilterChips />}
    >
      <ChosenDays />
    </TabPage>
  );
}
