// A form stays open on the record that it began with, even if that record changes or goes meanwhile.
import { useState } from 'react';

export function useFirstSeen<Value>(value: Value | undefined | null | false): Value | undefined {
  const [first, setFirst] = useState<Value>();
  if (!first && value) setFirst(value);
  return first;
}
