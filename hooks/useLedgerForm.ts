// A ledger form's values, from the first to the save, and the id of the record that it writes.
import { useState } from 'react';
import type { MoneyFlow } from '@core/ledger';
import { freshId } from '@/lib/device/ids';

/** What an entry and a recurring item share. The amount stays as typed until the save. */
export interface MoneyValues {
  type: MoneyFlow;
  amount: string;
  categoryId: string | undefined;
}

export const NO_MONEY: MoneyValues = { type: 'expense', amount: '', categoryId: undefined };

export interface LedgerForm<Values> {
  id: string;
  values: Values;
  change(part: Partial<Values>): void;
  dirty: boolean;
}

/** `initial` counts only as it was when the form opened. */
export function useLedgerForm<Values extends object>(
  existingId: string | undefined,
  initial: Values,
): LedgerForm<Values> {
  const [opened] = useState(() => ({ id: existingId ?? freshId(), values: initial }));
  const [values, setValues] = useState(initial);
  return {
    id: opened.id,
    values,
    change: (part) => setValues((before) => ({ ...before, ...part })),
    dirty: JSON.stringify(values) !== JSON.stringify(opened.values),
  };
}
