// A month of the ledger as one virtualised list: the totals, the chart, then a card for each day.
import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, EmptyNote, ErrorNote, PageList } from '@/components/ui';
import { GAP } from '@/constants';
import { useOffline } from '@/hooks/useHousehold';
import { useCategoryNames, useLedgerMonth } from '@/hooks/useLedger';
import { dayText } from '@/lib/i18n/format';
import type { LocalEntry } from '@/lib/ledger/stored-entries';
import { CategoryBars } from './CategoryBars';
import { EntryRow } from './EntryRow';
import { MonthTotalsCard } from './MonthTotalsCard';

const DAYS_FIRST_DRAWN = 6;

function daysOf(entries: readonly LocalEntry[] = []): [string, LocalEntry[]][] {
  const days = new Map<string, LocalEntry[]>();
  for (const entry of entries) {
    if (!days.has(entry.date)) days.set(entry.date, []);
    days.get(entry.date)!.push(entry);
  }
  return [...days];
}

export function MonthLedger({ month, onChoose }: { month: string; onChoose: (month: string) => void }): ReactNode {
  const { t } = useTranslation();
  const source = useLedgerMonth(month);
  const { data, error, retry } = source;
  const nameOf = useCategoryNames();
  const days = useMemo(() => daysOf(data?.entries), [data]);
  // Offline, the banner already says why what is shown may be old.
  const outdated = !useOffline() && data && Boolean(error);
  const add = (): void => router.push({ pathname: '/ledger/entry/new', params: { month } });

  return (
    <PageList
      data={days}
      keyExtractor={([day]) => day}
      initialNumToRender={DAYS_FIRST_DRAWN}
      contentContainerStyle={styles.spaced}
      ListHeaderComponent={
        <View style={styles.spaced}>
          <MonthTotalsCard month={month} onChoose={onChoose} source={source} />
          {outdated && <ErrorNote compact error={error} onRetry={retry} />}
          {data && <CategoryBars totals={data.totals} nameOf={nameOf} />}
        </View>
      }
      ListEmptyComponent={
        data && (
          <EmptyNote
            icon={Wallet}
            message={t('ledger.empty')}
            action={{ label: t('ledger.emptyAction'), onPress: add }}
          />
        )
      }
      renderItem={({ item: [day, entries] }) => (
        <Card title={dayText(day, 'inMonth')} role="region" aria-label={dayText(day)}>
          {entries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} category={nameOf(entry.categoryId)} />
          ))}
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({ spaced: { gap: GAP.md } });
