// One entry in its day. A tap opens it, and a planned one can be confirmed in place.
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { writtenIn } from '@core/ledger';
import { Button, Tappable, Txt } from '@/components/ui';
import { GAP, SIZE } from '@/constants';
import { useAction } from '@/hooks/useAction';
import { useEntrySave } from '@/hooks/useEntrySave';
import { useOffline } from '@/hooks/useHousehold';
import type { LocalEntry } from '@/lib/ledger/stored-entries';
import { flowText } from '@/lib/ledger/wording';

function ConfirmButton({ entry, title }: { entry: LocalEntry; title: string }): ReactNode {
  const { t } = useTranslation();
  const save = useEntrySave(entry.id, entry);
  const confirming = useAction(() => save({ ...writtenIn(entry), status: 'actual' }));
  return (
    <Button
      small
      kind="secondary"
      label={t('ledger.entry.confirm')}
      aria-label={t('ledger.entry.confirmNamed', { title })}
      busy={confirming.busy}
      disabled={useOffline() && !entry.unsent}
      onPress={confirming.run}
    />
  );
}

export const EntryRow = memo(function EntryRow({
  entry,
  category,
}: {
  entry: LocalEntry;
  category: string;
}): ReactNode {
  const { t } = useTranslation();
  const { id, type, memo: note, unsent } = entry;
  const planned = entry.status === 'planned';
  const title = note.split('\n')[0] || category;
  const amount = flowText(entry);
  const facts = [planned && t('ledger.status.planned'), note && category].filter(Boolean);
  const standing = unsent && t(unsent.refusal ? 'schedule.refused' : 'schedule.unsent');
  return (
    <View style={styles.row}>
      <Tappable
        aria-label={[title, ...facts, amount, standing].filter(Boolean).join(', ')}
        onPress={() => router.push(`/ledger/entry/${id}/edit`)}
        style={styles.target}
      >
        <View style={styles.words}>
          <Txt numberOfLines={2}>{title}</Txt>
          {facts.length > 0 && <Txt variant="quiet">{(planned ? [...facts, amount] : facts).join(' · ')}</Txt>}
          {unsent && (
            <Txt variant="caption" tone={unsent.refusal ? 'danger' : 'quiet'}>
              {standing}
            </Txt>
          )}
        </View>
        {!planned && (
          <Txt variant="strong" tone={type === 'income' ? 'good' : 'text'} style={styles.amount}>
            {amount}
          </Txt>
        )}
      </Tappable>
      {planned && <ConfirmButton entry={entry} title={title} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  target: {
    flex: 1,
    minHeight: SIZE.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: GAP.sm,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '35%' },
  amount: { marginLeft: 'auto' },
});
