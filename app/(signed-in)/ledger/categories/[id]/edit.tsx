// Renames or archives a category.
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CategorySheet } from '@/components/ledger/CategorySheet';
import { OnceFound, oneOf } from '@/components/ledger/OnceFound';
import { AdultsOnly } from '@/components/space/AdultsOnly';
import { useCategories } from '@/hooks/useLedger';

function Editor(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OnceFound title={t('ledger.categories.edit')} source={oneOf(useCategories(), id)}>
      {(category) => <CategorySheet original={category} kind={category.kind} />}
    </OnceFound>
  );
}

export default function EditCategoryRoute(): ReactNode {
  return (
    <AdultsOnly>
      <Editor />
    </AdultsOnly>
  );
}
