// A row that opens a ledger record: its words, and its sum at the right or, when that is too long, on the next line.
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EntryContent } from '@core/ledger';
import { Tappable, Txt, useTextRoom } from '@/components/ui';
import { GAP, SIZE } from '@/constants';
import { flowText } from '@/lib/ledger/wording';

interface MoneyRowProps {
  title: string;
  /** Quiet lines under the title. */
  lines: string[];
  /** A last line, in the colour of danger. */
  warning?: string;
  sum?: Pick<EntryContent, 'type' | 'amount'>;
  path: string;
}

export function MoneyRow({ title, lines, warning, sum, path }: MoneyRowProps): ReactNode {
  const { cramped } = useTextRoom();
  return (
    <Tappable
      aria-label={[title, ...lines, warning, sum && flowText(sum)].filter(Boolean).join(', ')}
      onPress={() => router.navigate(path)}
      style={[styles.row, cramped && styles.apart]}
    >
      <View style={[styles.words, cramped && styles.ownLine]}>
        <Txt numberOfLines={cramped ? 4 : 2}>{title}</Txt>
        {lines.map((line, index) => (
          <Txt key={index} variant="quiet">
            {line}
          </Txt>
        ))}
        {warning && (
          <Txt variant="quiet" tone="danger">
            {warning}
          </Txt>
        )}
      </View>
      {sum && (
        <Txt variant="sum" tone={sum.type === 'income' ? 'good' : 'text'} style={styles.sum}>
          {flowText(sum)}
        </Txt>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: GAP.sm,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  apart: { paddingVertical: GAP.sm },
  ownLine: { flexBasis: '100%' },
  sum: { marginLeft: 'auto' },
});
