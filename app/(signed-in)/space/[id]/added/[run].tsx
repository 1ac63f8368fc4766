// The additions that one row of the Inbox stands for.
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxList } from '@/components/inbox/InboxList';
import { EmptyNote, PushedPage } from '@/components/ui';
import { useAccountState, useSpace } from '@/hooks/useHousehold';
import { useRemotePages } from '@/hooks/useRemote';
import { itemsOfRun } from '@/lib/api/inbox';

export default function AdditionsRoute(): ReactNode {
  const { t } = useTranslation();
  const { id, run } = useLocalSearchParams<{ id: string; run: string }>();
  const items = useRemotePages(itemsOfRun(id, Number(run)));
  const [space, loaded] = [useSpace(id), useAccountState((state) => state.loaded)];
  const gone = loaded && !space;
  return (
    <PushedPage scroll={gone} title={t('inbox.run.title')}>
      {gone ? <EmptyNote message={t('space.gone.message')} /> : <InboxList {...items} />}
    </PushedPage>
  );
}
