// The categories: those for spending, those for income, and the archived ones.
import { router } from 'expo-router';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MONEY_FLOWS } from '@core/ledger';
import { EmptyNote, PendingNote, Row, RowGroup } from '@/components/ui';
import { useCategories } from '@/hooks/useLedger';

export function addCategory(): void {
  router.push('/ledger/categories/new');
}

export function CategoryList(): ReactNode {
  const { t } = useTranslation();
  const source = useCategories();
  const categories = source.data;
  if (!categories) return <PendingNote source={source} />;
  if (categories.length === 0) {
    const action = { label: t('ledger.categories.add'), onPress: addCategory };
    return <EmptyNote icon={Tags} message={t('ledger.categories.none')} action={action} />;
  }
  return [...MONEY_FLOWS, 'archived' as const].map((group) => {
    const shown = categories.filter(({ kind, archived }) => (archived ? 'archived' : kind) === group);
    if (shown.length === 0) return null;
    return (
      <RowGroup key={group} label={t(group === 'archived' ? 'ledger.categories.archived' : `ledger.flow.${group}`)}>
        {shown.map(({ id, name, kind, archived }) => (
          <Row
            key={id}
            label={name}
            value={archived ? t(`ledger.flow.${kind}`) : undefined}
            onPress={() => router.push(`/ledger/categories/${id}/edit`)}
          />
        ))}
      </RowGroup>
    );
  });
}
