// An occurrence's completion state. It shows the person's choice at once, and goes back if the server does not take it.
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { LocalSchedule } from '@/lib/cache/schedules';
import { explainError } from '@/lib/i18n/explain';
import { tickOccurrence } from '@/lib/schedule/occurrence-writes';
import { rightsOver } from '@/lib/schedule/rights';
import { useAccountState } from './useHousehold';

export interface Tick {
  done: boolean;
  disabled: boolean;
  setDone(done: boolean): void;
}

export function useTick(schedule: LocalSchedule & { date?: string | null }): Tick {
  const account = useAccount();
  const toast = useShowToast();
  const queries = useQueryClient();
  const disabled = useAccountState(
    ({ household, offline }) => !rightsOver(schedule, household).tick || (offline && !schedule.unsent),
  );
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (done: boolean) => tickOccurrence(account, { id: schedule.id, date: schedule.date ?? null }, done),
    // Stays pending until the lists have been read again, or the old state would show in between.
    onSuccess: () => queries.refetchQueries({ queryKey: ['schedules'], type: 'active' }, { cancelRefetch: false }),
    onError: (error, done): void => void toast(explainError(error), { retry: () => mutate(done) }),
  });
  return { done: isPending ? variables : schedule.done, disabled, setDone: mutate };
}
