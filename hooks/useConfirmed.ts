// A button that asks before it does something grave. It is off while offline.
import { useConfirm, type Question } from '@/contexts/ConfirmContext';
import { useAction } from './useAction';
import { useOffline } from './useHousehold';

export interface Confirmed {
  disabled: boolean;
  onPress(): void;
}

/** With no `question` it acts at once. `local` work needs no server, and stays on while offline. */
export function useConfirmed(question: Question | undefined, work: () => Promise<unknown>, local = false): Confirmed {
  const confirm = useConfirm();
  const { run, busy } = useAction(work);
  async function ask(): Promise<void> {
    if (!question || (await confirm({ destructive: true, ...question }))) run();
  }
  return { disabled: (useOffline() && !local) || busy, onPress: () => void ask() };
}
