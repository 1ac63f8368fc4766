// What a search found, as a card of coming schedules and one of past ones, or why there is nothing to show.
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, EmptyNote, PendingNote, Txt, useSpokenOnIos } from '@/components/ui';
import { useAccountState } from '@/hooks/useHousehold';
import { useScheduleSearch } from '@/hooks/useScheduleSearch';
import { SECTIONS } from '@/lib/search/results';
import { HitRow } from './HitRow';

function NothingFound(): ReactNode {
  const { t } = useTranslation();
  useSpokenOnIos(t('search.nothing'));
  return (
    <View role="status" aria-live="polite">
      <EmptyNote icon={SearchX} message={t('search.nothing')} />
    </View>
  );
}

export function HitList({ typed }: { typed: string }): ReactNode {
  const { t } = useTranslation();
  const search = useScheduleSearch(typed);
  const loaded = useAccountState((state) => state.loaded);
  const { data } = search;
  if (search.idle) return <EmptyNote icon={Search} message={t('search.idle')} />;
  if (!data) return <PendingNote source={search} />;
  const filled = SECTIONS.filter((section) => data[section].hits.length > 0);
  return (
    <>
      {!loaded && <Txt variant="quiet">{t('search.partial')}</Txt>}
      {filled.length === 0 && <NothingFound />}
      {filled.map((section) => (
        <Card
          key={section}
          title={t(`search.${section}.title`)}
          role="region"
          aria-label={t(`search.${section}.title`)}
        >
          {data[section].hits.map((hit) => (
            <HitRow key={hit.occurrence.id} {...hit} />
          ))}
          {data[section].more && (
            <Button
              small
              kind="secondary"
              label={t('search.more')}
              aria-label={t(`search.${section}.more`)}
              onPress={() => search.showMore(section)}
            />
          )}
        </Card>
      ))}
    </>
  );
}
