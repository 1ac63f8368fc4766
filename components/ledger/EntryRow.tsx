// One entry in its day. A tap opens it, and a planned one can be confirmed in place.
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { writtenIn } from '@core/ledger';
import { Button, useTextRoom } from '@/components/ui';
import { GAP } from '@/constants';
import { useAction } from '@/hooks/useAction';
import { useOffline } from '@/hooks/useHousehold';
import { useRecordSave } from '@/hooks/useRecordSave';
import { dayText, wonText } from '@/lib/i18n/format';
import { saveEntry } from '@/lib/ledger/entry-writes';
import type { LocalEntry } from '@/lib/ledger/stored-entries';
import { titleOf } from '@/lib/ledger/wording';
import { MoneyRow } from './MoneyRow';

function ConfirmButton({ entry, title }: { entry: LocalEntry; title: string }): ReactNode {
  const { t } = useTranslation();
  const save = useRecordSave({ id: entry.id, latest: entry, save: saveEntry, lostMessage: t('ledger.entry.lost') });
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
  dated,
}: {
  entry: LocalEntry;
  category: string;
  /** Says its day, since it is listed outside it. */
  dated: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { id, type, amount, memo: note, unsent } = entry;
  const { cramped } = useTextRoom();
  const planned = entry.status === 'planned';
  const title = titleOf(entry, category);
  const lines = [
    [dated && dayText(entry.date, 'short'), note && category].filter(Boolean).join(' · '),
    planned && t(`ledger.entry.planned.${type}`, { amount: wonText(amount) }),
    unsent && !unsent.refusal && t('schedule.unsent'),
  ];
  return (
    <View style={cramped ? styles.stacked : styles.row}>
      <View style={cramped ? styles.whole : styles.fill}>
        <MoneyRow
          title={title}
          lines={lines.flatMap((line) => line || [])}
          warning={unsent?.refusal ? t('schedule.refused') : undefined}
          sum={planned ? undefined : entry}
          path={`/ledger/entry/${id}/edit`}
        />
      </View>
      {planned && <ConfirmButton entry={entry} title={title} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  stacked: { alignItems: 'flex-end' },
  whole: { alignSelf: 'stretch' },
  fill: { flex: 1 },
});
