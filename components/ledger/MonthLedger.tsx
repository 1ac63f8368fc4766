// A month of the ledger as one virtualised list: the totals, the chart, then a card for each day.
import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyNote, ErrorNote, PageList } from '@/components/ui';
import { GAP } from '@/constants';
import { useOffline } from '@/hooks/useHousehold';
import { useCategoryNames, useLedgerMonth } from '@/hooks/useLedger';
import { useLocalDay } from '@/hooks/useNow';
import { blocksOf, type EntryBlock } from '@/lib/ledger/blocks';
import { CategoryBars } from './CategoryBars';
import { EntryCard } from './EntryCard';
import { MonthTotalsCard } from './MonthTotalsCard';

// Enough to fill a screen under the totals; the rest follow as the list is scrolled.
const ROWS_FIRST_DRAWN = 10;
const SCREENS_KEPT = 5;

function blocksFirstDrawn(blocks: readonly EntryBlock[]): number {
  let rows = 0;
  return blocks.findIndex(({ entries }) => (rows += entries.length) >= ROWS_FIRST_DRAWN) + 1 || ROWS_FIRST_DRAWN;
}

export function MonthLedger({ month, onChoose }: { month: string; onChoose: (month: string) => void }): ReactNode {
  const { t } = useTranslation();
  const source = useLedgerMonth(month);
  const { data, error, retry } = source;
  const nameOf = useCategoryNames();
  const today = useLocalDay();
  const blocks = useMemo(() => blocksOf(data?.entries ?? [], today), [data, today]);
  const screenful = blocksFirstDrawn(blocks);
  // Offline, the banner already says why what is shown may be old.
  const outdated = !useOffline() && data && Boolean(error);
  const add = (): void => router.push({ pathname: '/ledger/entry/new', params: { month } });

  return (
    <PageList
      data={blocks}
      renderItem={({ item }) => <EntryCard block={item} nameOf={nameOf} />}
      initialNumToRender={screenful}
      maxToRenderPerBatch={screenful}
      windowSize={SCREENS_KEPT}
      contentContainerStyle={styles.joined}
      ListHeaderComponent={
        <View style={styles.head}>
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
    />
  );
}

const styles = StyleSheet.create({ joined: { gap: 0 }, head: { gap: GAP.md, paddingBottom: GAP.md - GAP.hair } });
