// A new category, of the kind that the link names.
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CategorySheet } from '@/components/ledger/CategorySheet';
import { AdultsOnly } from '@/components/space/AdultsOnly';

export default function NewCategoryRoute(): ReactNode {
  const kind = useLocalSearchParams().kind === 'income' ? 'income' : 'expense';
  return (
    <AdultsOnly>
      <CategorySheet kind={kind} />
    </AdultsOnly>
  );
}
