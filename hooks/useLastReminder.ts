// The reminder that this person last chose in a form on this device.
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReminderMinutes } from '@core/schedule';
import { useAccount } from '@/contexts/AccountContext';
import { readLastReminder, writeLastReminder } from '@/lib/schedule/draft-reminder';

export interface LastReminder {
  /** Undefined while it is being read. One that cannot be read counts as none, so that the form still opens. */
  minutes: ReminderMinutes | null | undefined;
  remember(minutes: ReminderMinutes | null): void;
}

export function useLastReminder(): LastReminder {
  const { userId } = useAccount();
  const queries = useQueryClient();
  const queryKey = ['last-reminder', userId];
  const { data, isError } = useQuery({ queryKey, queryFn: () => readLastReminder(userId) });
  const { mutate } = useMutation({
    mutationFn: (minutes: ReminderMinutes | null) => writeLastReminder(userId, minutes),
    onMutate: (minutes) => queries.setQueryData(queryKey, minutes),
  });
  return { minutes: isError ? null : data, remember: mutate };
}
