// Edits a ledger entry.
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntrySheet } from '@/components/ledger/EntrySheet';
import { OnceFound } from '@/components/ledger/OnceFound';
import { AdultsOnly } from '@/components/space/AdultsOnly';
import { useEntry } from '@/hooks/useLedger';

function Editor(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OnceFound title={t('ledger.entry.edit')} source={useEntry(id)}>
      {(entry, deleted) => <EntrySheet original={entry} deleted={deleted} date={entry.date} />}
    </OnceFound>
  );
}

export default function EditEntryRoute(): ReactNode {
  return (
    <AdultsOnly>
      <Editor />
    </AdultsOnly>
  );
}
