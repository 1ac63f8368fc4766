// A space's schedule, news and members. The chosen tab is in the route, so a link can name it.
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { may } from '@core/roles';
import type { HouseholdSpace } from '@core/sync';
import { CalendarCards } from '@/components/calendar/CalendarCards';
import { ChildLinks } from '@/components/child/ChildLinks';
import { NewsList } from '@/components/news/NewsList';
import { MuteSpaceRow } from '@/components/reminders/MuteSpaceRow';
import { IconButton, PushedPage, RowGroup, SegmentedSwitch } from '@/components/ui';
import { useOffline } from '@/hooks/useHousehold';
import { useLocalDay } from '@/hooks/useNow';
import { InviteCard } from './InviteCard';
import { MemberList } from './MemberList';
import { SpaceActions } from './SpaceActions';

const TABS = ['schedule', 'news', 'members'] as const;

export function SpaceHome({ space, asked }: { space: HouseholdSpace; asked?: string }): ReactNode {
  const { t } = useTranslation();
  const { id, role } = space;
  const tab = TABS.find((name) => name === asked) ?? 'schedule';
  const today = useLocalDay();
  // Until another day is chosen, it follows midnight.
  const [day = today, setDay] = useState<string>();
  const offline = useOffline();
  const mayAdd = may(role, 'editSchedules');
  const adding = {
    schedule: mayAdd && { label: t('space.addSchedule'), path: `/schedule/new?day=${day}&space=${id}` },
    news: may(role, 'post') && { label: t('news.add'), path: `/post/new?space=${id}` },
    members: undefined,
  }[tab];

  return (
    <PushedPage
      typedTitle
      title={space.name}
      scroll={tab !== 'news'}
      actions={
        adding && (
          <IconButton
            raised
            icon={Plus}
            tone="accent"
            label={adding.label}
            disabled={offline}
            onPress={() => router.navigate(adding.path)}
          />
        )
      }
      toolbar={
        <SegmentedSwitch
          label={t('space.tabs.label')}
          options={TABS.map((value) => ({ value, label: t(`space.tabs.${value}`) }))}
          value={tab}
          onChange={(value) => router.setParams({ tab: value })}
        />
      }
    >
      {tab === 'schedule' && (
        <CalendarCards span="month" chosen={day} onChoose={setDay} only={id} mayAdd={mayAdd && !offline} />
      )}
      {tab === 'news' && <NewsList space={space} />}
      {tab === 'members' && (
        <>
          <MemberList space={space} />
          {may(role, 'manage') && <InviteCard space={space} />}
          <ChildLinks space={space} />
          <RowGroup hint={t('reminders.mute.hint')}>
            <MuteSpaceRow space={space} />
          </RowGroup>
          {may(role, 'leave') && <SpaceActions space={space} />}
        </>
      )}
    </PushedPage>
  );
}
