// Calendar: month and week, filtered by space. The chosen day and space are in the route, where the + reads them.
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dayField } from '@core/fields';
import { CalendarCards, type CalendarSpan } from '@/components/calendar/CalendarCards';
import { ChipGroup, SegmentedSwitch, TabPage } from '@/components/ui';
import { useHousehold } from '@/hooks/useHousehold';
import { useLocalDay } from '@/hooks/useNow';
import { useSchedulesOn } from '@/hooks/useSchedules';
import { useSpaceLook } from '@/hooks/useSpaceLook';
import { counted } from '@/lib/schedule/wording';

const SPANS: readonly CalendarSpan[] = ['month', 'week'];
const PERSONAL = 'personal';

function chooseDay(day: string): void {
  router.setParams({ day });
}

export default function CalendarRoute(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ day?: string; space?: string }>();
  const [span, setSpan] = useState<CalendarSpan>('month');
  const today = useLocalDay();
  const lookOf = useSpaceLook();
  const plans = useSchedulesOn([today]).data?.[today]?.length;
  const filters = [null, ...useHousehold().spaces.map(({ id }) => id)];
  const only = filters.find((id) => (id ?? PERSONAL) === params.space);

  return (
    <TabPage
      title={t('common.tabs.calendar')}
      line={plans ? t('calendar.plans', counted(plans)) : plans === 0 ? t('calendar.noPlans') : ' '}
      actions={
        <SegmentedSwitch
          label={t('calendar.view')}
          options={SPANS.map((value) => ({ value, label: t(`calendar.${value}`) }))}
          value={span}
          onChange={setSpan}
        />
      }
      toolbar={
        <ChipGroup
          scroll
          label={t('calendar.filter')}
          options={[
            { value: undefined, label: t('calendar.all') },
            ...filters.map((value) => ({ value, ...lookOf(value) })),
          ]}
          value={only}
          onChange={(id) => router.setParams({ space: id === null ? PERSONAL : id })}
        />
      }
    >
      <CalendarCards
        span={span}
        chosen={dayField.safeParse(params.day).data ?? today}
        onChoose={chooseDay}
        only={only}
      />
    </TabPage>
  );
}
