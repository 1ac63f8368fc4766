// A form's values, from the first to the save, and the id of the record that it writes.
import { useState } from 'react';
import { freshId } from '@/lib/device/ids';

export interface Draft<Values> {
  id: string;
  values: Values;
  change(part: Partial<Values>): void;
  dirty: boolean;
}

/** `initial` counts only as it was when the form opened. */
export function useDraft<Values extends object>(existingId: string | undefined, initial: Values): Draft<Values> {
  const [opened] = useState(() => ({ id: existingId ?? freshId(), values: initial }));
  const [values, setValues] = useState(initial);
  return {
    id: opened.id,
    values,
    change: (part) => setValues((before) => ({ ...before, ...part })),
    dirty: JSON.stringify(values) !== JSON.stringify(opened.values),
  };
}
