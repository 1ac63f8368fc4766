// Edits a recurring item.
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OnceFound, oneOf } from '@/components/ledger/OnceFound';
import { RecurringSheet } from '@/components/ledger/RecurringSheet';
import { AdultsOnly } from '@/components/space/AdultsOnly';
import { useRecurringItems } from '@/hooks/useLedger';

function Editor(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OnceFound title={t('ledger.recurring.edit')} source={oneOf(useRecurringItems(), id)}>
      {(item) => <RecurringSheet original={item} />}
    </OnceFound>
  );
}

export default function EditRecurringRoute(): ReactNode {
  return (
    <AdultsOnly>
      <Editor />
    </AdultsOnly>
  );
}
