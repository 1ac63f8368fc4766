// Deletes a schedule, after saying who will lose it and, if it repeats, asking how much of it.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Scope } from '@core/schedule';
import { Button, DeleteButton } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/useAction';
import { useOffline, useSpace } from '@/hooks/useHousehold';
import { usePhoneEventNote } from '@/hooks/usePhoneCalendars';
import { useScopeQuestion } from '@/hooks/useScopeQuestion';
import type { LocalOccurrence } from '@/lib/cache/occurrences';
import { deleteOccurrence } from '@/lib/schedule/occurrence-writes';

const OFFERS = [{ scope: 'one' }, { scope: 'following' }, { scope: 'all' }] as const;

interface DeleteScheduleButtonProps {
  schedule: LocalOccurrence;
  onDeleted: () => void;
}

export function DeleteScheduleButton({ schedule, onDeleted }: DeleteScheduleButtonProps): ReactNode {
  const { t } = useTranslation();
  const [account, offline, askScope] = [useAccount(), useOffline(), useScopeQuestion()];
  const { date, title, spaceId, unsent } = schedule;
  const space = useSpace(spaceId)?.name;
  const remove = (scope?: Scope): Promise<void> => deleteOccurrence(account, schedule, scope).then(onDeleted);
  const { run, busy } = useAction(remove);
  const label = t('schedule.form.delete');
  const loss = space ? t('schedule.form.deleteShared', { title, space }) : t('schedule.form.deletePersonal', { title });
  const message = [loss, usePhoneEventNote(schedule)].filter(Boolean).join(' ');

  async function ask(): Promise<void> {
    const question = {
      title: t('schedule.scope.deleteTitle'),
      message,
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    const scope = await askScope(question, OFFERS);
    if (scope) run(scope);
  }

  if (date) return <Button kind="danger" label={label} disabled={(offline && !unsent) || busy} onPress={ask} />;
  return (
    <DeleteButton
      label={label}
      title={t('schedule.form.deleteTitle')}
      message={message}
      unsent={Boolean(unsent)}
      remove={remove}
    />
  );
}
