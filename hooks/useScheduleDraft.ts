// The schedule form's state, from its first value to the save.
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { contentOf, sameContent, scheduleInput, type ScheduleContent } from '@core/schedule';
import { useAccount } from '@/contexts/AccountContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { LocalSchedule } from '@/lib/cache/schedules';
import { saveSchedule, type ScheduleEdit } from '@/lib/schedule/writes';
import { useAction, type Action } from './useAction';
import { useDraft } from './useDraft';

export interface ScheduleDraft {
  content: ScheduleContent;
  change(part: Partial<ScheduleContent>): void;
  dirty: boolean;
  save: Action<[]>;
}

/** `initial` and `original` count only as they were when the form opened; what others change meanwhile is a conflict. */
export function useScheduleDraft(
  initial: ScheduleContent,
  original: LocalSchedule | null,
  onSaved: () => void,
): ScheduleDraft {
  const { t } = useTranslation();
  const account = useAccount();
  const toast = useShowToast();
  const [opened] = useState(() => ({ original, content: contentOf(initial) }));
  const { id, values: content, change } = useDraft(original?.id, opened.content);
  const { title, spaceId, start, end, memo } = content;
  const tried = useRef<ScheduleEdit | null>(null);

  const save = useAction(
    async () => {
      const savedAt = new Date().toISOString();
      const clean = contentOf(scheduleInput.parse({ ...content, updatedAt: savedAt }));
      const untouched =
        opened.original && !opened.original.unsent && !tried.current && sameContent(clean, opened.content);
      if (!untouched) {
        if (!tried.current || !sameContent(tried.current.content, clean))
          tried.current = { ...opened, id, content: clean, savedAt };
        if (!(await saveSchedule(account, tried.current))) toast(t('schedule.form.lost'));
      }
      onSaved();
    },
    // Either edge can put the other right.
    { title, spaceId, start: start + end, end: start + end, memo },
  );

  return { content, change, dirty: !sameContent(content, opened.content), save };
}
