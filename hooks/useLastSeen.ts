// Keeps a form's record on screen after it is deleted or goes out of reach, so that nothing typed is lost with it.
import { useState } from 'react';

export function useLastSeen<Value extends object>(value: Value | null | undefined | false): Value | undefined {
  const [seen, setSeen] = useState<Value>();
  if (value && value !== seen) setSeen(value);
  return value || seen;
}
