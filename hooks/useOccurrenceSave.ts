// Saves what the schedule form holds. For a series it first asks how far the change reaches, and says what would go.
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { sameContent, type OccurrenceRef, type ScheduleContent, type Scope } from '@core/schedule';
import { useAccount } from '@/contexts/AccountContext';
import { isUnconfirmed } from '@/lib/api/client';
import { findOccurrence, type LocalOccurrence } from '@/lib/cache/occurrences';
import { startDayOf } from '@/lib/schedule/draft-repeat';
import { saveOccurrence, tickOccurrence } from '@/lib/schedule/occurrence-writes';
import { droppedText, ruleText } from '@/lib/schedule/repeat-wording';
import { rightsOver } from '@/lib/schedule/rights';
import { droppedBy, scopesFor } from '@/lib/schedule/scopes';
import { useRecordSave } from './useRecordSave';
import { useScopeQuestion, type ScopeOffer } from './useScopeQuestion';

export interface OccurrenceChange {
  content: ScheduleContent;
  /** The occurrence as the person saw it before changing it. */
  base: ScheduleContent;
  /** The person changed the rule. Otherwise `content` has another only because it follows a move to another day. */
  ruleTouched: boolean;
  /** Take the tick off too. */
  reopen: boolean;
}

/** The result gives where the occurrence now is, or null if the person chose not to save. */
export function useOccurrenceSave(
  id: string,
  latest: LocalOccurrence | null,
): (change: OccurrenceChange) => Promise<OccurrenceRef | null> {
  const { t } = useTranslation();
  const account = useAccount();
  const askScope = useScopeQuestion();
  const attempt = useRef<{ scope: Scope; content: ScheduleContent; place?: OccurrenceRef }>(undefined);
  // A try that got no answer may itself be what took the occurrence out of its series.
  const unanswered = useRef(false);

  // Read from the cache each time, since a deletion can arrive while the question about the scope is open.
  async function isGone(): Promise<boolean> {
    if (!latest || !rightsOver(latest, account.state.getState().household).edit) return false;
    return !(await findOccurrence(account.cache, id, latest.date));
  }

  const store = useRecordSave<LocalOccurrence, ScheduleContent>({
    id,
    latest,
    isDeleted: () => !unanswered.current && isGone(),
    lostMessage: t('schedule.form.lost'),
    async save(_, edit) {
      const { won, ...place } = await saveOccurrence(account, edit, attempt.current!.scope);
      attempt.current!.place = place;
      return won;
    },
  });

  async function chooseScope({ content, base, ruleTouched }: OccurrenceChange): Promise<Scope | null> {
    const [tried, deleted] = [attempt.current, await isGone()];
    if (tried && ((deleted && unanswered.current) || sameContent(tried.content, content))) return tried.scope;
    if (!latest?.date || (!deleted && !tried && sameContent(content, base))) return 'one';
    const original = { ...latest, ...base };
    const rule = ruleTouched || startDayOf(content) === startDayOf(base) ? null : ruleText(content);

    async function offer(scope: Scope): Promise<ScopeOffer> {
      const warning = droppedText(await droppedBy(account.cache, { id, original, content }, scope));
      const rewords = scope !== 'one' && rule !== null && rule !== ruleText(original);
      return { scope, warning, note: rewords ? t('schedule.scope.becomes', { rule }) : undefined };
    }
    const scopes = scopesFor(original, { ...content, repeat: base.repeat }).filter(
      (scope) => scope !== 'one' || !ruleTouched,
    );
    return askScope(
      { title: t('schedule.scope.editTitle'), confirmLabel: t('common.save') },
      await Promise.all(scopes.map(offer)),
    );
  }

  return async (change) => {
    const { content, base, reopen } = change;
    const scope = await chooseScope(change);
    if (!scope) return null;
    attempt.current = { scope, content };
    try {
      if (reopen && latest && !(await isGone())) await tickOccurrence(account, latest, false);
      const alone = latest?.date && scope === 'one';
      const place = (await store(alone ? { ...content, repeat: base.repeat } : content, base))
        ? attempt.current.place!
        : null;
      attempt.current = undefined;
      return place;
    } catch (error) {
      if (!isUnconfirmed(error)) attempt.current = undefined;
      else if (scope !== 'one') unanswered.current = true;
      throw error;
    }
  };
}
