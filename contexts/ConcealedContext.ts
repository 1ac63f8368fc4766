// Tells what can act from behind the lock's cover (speech, key handlers, timers, system dialogs) to hold still.
import { createContext, useContext } from 'react';

export const ConcealedContext = createContext(false);

export function useConcealed(): boolean {
  return useContext(ConcealedContext);
}
