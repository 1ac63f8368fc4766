// The recurring items, each with its next due day.
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNote, Row, RowGroup } from '@/components/ui';
import { useCategoryNames, useRecurringItems } from '@/hooks/useLedger';
import { dayText, monthText } from '@/lib/format';
import { flowText } from '@/lib/ledger/wording';
import { LedgerStandIn } from './LedgerStandIn';

export function addRecurring(): void {
  router.push('/ledger/recurring/new');
}

export function RecurringList(): ReactNode {
  const { t } = useTranslation();
  const source = useRecurringItems();
  const nameOf = useCategoryNames();
  if (!source.data) return <LedgerStandIn source={source} />;
  if (source.data.length === 0) {
    const action = { label: t('ledger.recurring.emptyAction'), onPress: addRecurring };
    return <EmptyNote icon={Repeat} message={t('ledger.recurring.empty')} action={action} />;
  }
  return (
    <RowGroup hint={t('ledger.recurring.hint')}>
      {source.data.map((item) => {
        const { id, categoryId, nextDue, endMonth } = item;
        const facts = [
          nextDue ? t('ledger.recurring.nextDue', { day: dayText(nextDue, 'short') }) : t('ledger.recurring.ended'),
          nextDue && endMonth && t('ledger.recurring.until', { month: monthText(endMonth) }),
        ];
        return (
          <Row
            key={id}
            label={`${nameOf(categoryId)} · ${flowText(item)}`}
            detail={facts.filter(Boolean).join('\n')}
            tone={nextDue ? 'text' : 'quiet'}
            onPress={() => router.push(`/ledger/recurring/${id}/edit`)}
          />
        );
      })}
    </RowGroup>
  );
}
