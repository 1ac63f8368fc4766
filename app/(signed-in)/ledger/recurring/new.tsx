// A new recurring item.
import type { ReactNode } from 'react';
import { RecurringSheet } from '@/components/ledger/RecurringSheet';
import { AdultsOnly } from '@/components/space/AdultsOnly';

export default function NewRecurringRoute(): ReactNode {
  return (
    <AdultsOnly>
      <RecurringSheet />
    </AdultsOnly>
  );
}
