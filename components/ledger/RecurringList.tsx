// The recurring items, each with its next due day.
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyNote, PendingNote, RowGroup } from '@/components/ui';
import { GAP } from '@/constants';
import { useCategoryNames, useRecurringItems } from '@/hooks/useLedger';
import { dayText, monthText } from '@/lib/i18n/format';
import { titleOf } from '@/lib/ledger/wording';
import { MoneyRow } from './MoneyRow';

export function addRecurring(): void {
  router.push('/ledger/recurring/new');
}

export function RecurringList(): ReactNode {
  const { t } = useTranslation();
  const source = useRecurringItems();
  const nameOf = useCategoryNames();
  if (!source.data) return <PendingNote source={source} />;
  if (source.data.length === 0) {
    const action = { label: t('ledger.recurring.emptyAction'), onPress: addRecurring };
    return <EmptyNote icon={Repeat} message={t('ledger.recurring.empty')} action={action} />;
  }
  return (
    <RowGroup hint={t('ledger.recurring.hint')}>
      {source.data.map((item) => {
        const { id, categoryId, memo, nextDue, overdueOn, endMonth } = item;
        const facts = [
          memo && nameOf(categoryId),
          nextDue ? t('ledger.recurring.nextDue', { day: dayText(nextDue, 'short') }) : t('ledger.recurring.ended'),
          nextDue && endMonth && t('ledger.recurring.until', { month: monthText(endMonth) }),
        ];
        return (
          <View key={id} style={styles.item}>
            <MoneyRow
              title={titleOf(item, nameOf(categoryId))}
              lines={facts.flatMap((fact) => fact || [])}
              warning={overdueOn ? t('ledger.recurring.overdue', { day: dayText(overdueOn) }) : undefined}
              sum={item}
              path={`/ledger/recurring/${id}/edit`}
            />
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ item: { paddingVertical: GAP.md } });
