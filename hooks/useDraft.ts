// A form's values, from the first to the save, and the id of the record that it writes.
import { useState } from 'react';
import { freshId } from '@/lib/device/ids';

export interface Draft<Values> {
  id: string;
  values: Values;
  /** Each value as the person saw it before changing it. */
  base: Values;
  /** Fields that are given together stop following the record together. */
  change(part: Partial<Values>): void;
  dirty: boolean;
}

interface Edits<Values> {
  before: Partial<Values>;
  after: Partial<Values>;
}

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

function withChange<Values>(edits: Edits<Values>, source: Values, part: Partial<Values>): Edits<Values> {
  const base = { ...source, ...edits.before };
  const [before, after] = [{ ...edits.before }, { ...edits.after, ...part }];
  const fields = Object.keys(part) as (keyof Values)[];
  const undone = fields.every((field) => same(part[field], base[field]));
  for (const field of fields) {
    before[field] = base[field];
    if (undone) for (const side of [before, after]) delete side[field];
  }
  return { before, after };
}

/** The form of an existing record follows `latest` in the fields that the person has not changed. A new one keeps the first. */
export function useDraft<Values extends object>(existingId: string | undefined, latest: Values): Draft<Values> {
  const [opened] = useState(() => ({ id: existingId ?? freshId(), values: latest }));
  const [edits, setEdits] = useState<Edits<Values>>({ before: {}, after: {} });
  const source = existingId ? latest : opened.values;
  return {
    id: opened.id,
    values: { ...source, ...edits.after },
    base: { ...source, ...edits.before },
    change: (part) => setEdits((earlier) => withChange(earlier, source, part)),
    dirty: !same({ ...source, ...edits.after }, { ...source, ...edits.before }),
  };
}
