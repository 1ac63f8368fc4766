// Home: today's personal and shared schedules in one timeline, and a look at tomorrow.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { shiftDay } from '@core/days';
import { SettingsButton } from '@/components/home/SettingsButton';
import { SpaceOffer } from '@/components/home/SpaceOffer';
import { LedgerNetCard } from '@/components/ledger/LedgerNetCard';
import { LockOffer } from '@/components/lock/LockOffer';
import { NotifyBanner } from '@/components/reminders/NotifyBanner';
import { DayCard } from '@/components/schedule/DayCard';
import { TabPage, useTextRoom } from '@/components/ui';
import { GAP, SIZE, TYPE_SCALE } from '@/constants';
import { useDays } from '@/hooks/useDays';
import { useLocalDay, useMinute } from '@/hooks/useNow';
import { usePreparedCalendar } from '@/hooks/usePreparedCalendar';
import { placedOn } from '@/lib/calendar/placed';
import { homeLine } from '@/lib/calendar/wording';
import { dayText } from '@/lib/i18n/format';

// Wednesday 30 September would take two lines on most phones, and is shortened.
const LETTER_WIDTH = 0.52 * TYPE_SCALE.title.fontSize;
const BESIDE_TITLE = 2 * GAP.lg + GAP.sm + SIZE.touch;
const ROW_HEIGHT = SIZE.touch + GAP.lg;

export default function HomeRoute(): ReactNode {
  const { t } = useTranslation();
  const today = useLocalDay();
  const tomorrow = shiftDay(today, 1);
  const source = useDays(today, tomorrow);
  const todays = source.data && placedOn(source.data, today);
  usePreparedCalendar(source.whole);
  const inSight = Math.ceil(useWindowDimensions().height / ROW_HEIGHT);
  const { width, scale } = useTextRoom();
  const needed = dayText(today).length * LETTER_WIDTH * Math.min(scale, TYPE_SCALE.title.maxScale) + BESIDE_TITLE;
  return (
    <TabPage
      title={dayText(today, width >= Math.max(needed, SIZE.narrow) ? 'long' : 'short')}
      line={homeLine(useMinute(), source.whole ? todays : undefined)}
      actions={<SettingsButton />}
    >
      <NotifyBanner />
      <LedgerNetCard />
      <DayCard
        title={t('common.today')}
        day={today}
        source={source}
        inSight={inSight}
        empty={t('calendar.home.emptyToday')}
        addPath="/schedule/new"
      />
      {todays && (
        <DayCard
          title={t('common.tomorrow')}
          day={tomorrow}
          source={source}
          inSight={Math.max(0, inSight - todays.length)}
          empty={t('calendar.home.emptyTomorrow')}
        />
      )}
      <SpaceOffer />
      <LockOffer />
    </TabPage>
  );
}
