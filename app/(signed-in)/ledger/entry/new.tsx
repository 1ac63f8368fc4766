// A new ledger entry, in the month that the link names.
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { monthOfDay } from '@core/days';
import { monthField } from '@core/fields';
import { EntrySheet } from '@/components/ledger/EntrySheet';
import { AdultsOnly } from '@/components/space/AdultsOnly';
import { useLocalDay } from '@/hooks/useNow';
import { dayNearest } from '@/lib/ledger/wording';

export default function NewEntryRoute(): ReactNode {
  const today = useLocalDay();
  const month = monthField.safeParse(useLocalSearchParams().month).data ?? monthOfDay(today);
  return (
    <AdultsOnly>
      <EntrySheet original={null} date={dayNearest(today, month)} />
    </AdultsOnly>
  );
}
