// Asks whether a change to a repeating schedule is for only this occurrence, this and the following, or all.
import { useTranslation } from 'react-i18next';
import type { Scope } from '@core/schedule';
import { useConfirm, type Question, type QuestionChoice } from '@/contexts/ConfirmContext';

export interface ScopeOffer extends Pick<QuestionChoice, 'note' | 'warning'> {
  scope: Scope;
}

/** The answer is null if the person backs out. */
export function useScopeQuestion(): (question: Question, offers: readonly ScopeOffer[]) => Promise<Scope | null> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async (question, offers) => {
    let chosen: Scope | null = null;
    const choices = offers.map(({ scope, ...said }) => ({
      ...said,
      label: t(`schedule.scope.${scope}`),
      onChosen: () => (chosen = scope),
    }));
    await confirm({ ...question, choices });
    return chosen;
  };
}
