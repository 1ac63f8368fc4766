// A block of entries, drawn as its share of a day's card: the blocks of one day join into one card.
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Txt } from '@/components/ui';
import { CORNER, GAP } from '@/constants';
import { dayText } from '@/lib/i18n/format';
import type { EntryBlock } from '@/lib/ledger/blocks';
import { EntryRow } from './EntryRow';

interface EntryCardProps {
  block: EntryBlock;
  nameOf: (categoryId: string) => string;
}

export const EntryCard = memo(function EntryCard({ block, nameOf }: EntryCardProps): ReactNode {
  const { t } = useTranslation();
  const { day, entries, opens, closes, turns } = block;
  const [title, name] = day ? [dayText(day, 'inMonth'), dayText(day)] : [t('ledger.overdue'), t('ledger.overdue')];
  return (
    <View style={[styles.window, opens && styles.first, closes && styles.last]}>
      {turns && (
        <Txt variant="label" role="heading" aria-level={2} style={styles.turn}>
          {t('ledger.later')}
        </Txt>
      )}
      <Card
        {...(opens && { title, role: 'region', 'aria-label': name })}
        style={[!opens && styles.continued, !closes && styles.continuing]}
      >
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} category={nameOf(entry.categoryId)} dated={!day} />
        ))}
      </Card>
    </View>
  );
});

// Where two blocks meet, each runs on past its window, which cuts off the corners and the shadow of that edge.
const OVERHANG = 2 * CORNER.lg;

const styles = StyleSheet.create({
  window: { overflow: 'hidden', marginHorizontal: -GAP.lg, paddingHorizontal: GAP.lg },
  first: { paddingTop: GAP.hair },
  last: { paddingBottom: GAP.md - GAP.hair },
  continued: { marginTop: -OVERHANG, paddingTop: OVERHANG },
  continuing: { marginBottom: -OVERHANG, paddingBottom: OVERHANG + GAP.sm },
  turn: { paddingVertical: GAP.sm },
});
