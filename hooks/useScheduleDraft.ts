// The schedule form's state, from its first value to the save.
import { useTranslation } from 'react-i18next';
import { contentOf, scheduleInput, type ScheduleContent } from '@core/schedule';
import type { LocalSchedule } from '@/lib/cache/schedules';
import { saveSchedule } from '@/lib/schedule/writes';
import { useAction, type Action } from './useAction';
import { useDraft } from './useDraft';
import { useRecordSave } from './useRecordSave';

export interface ScheduleDraft {
  content: ScheduleContent;
  change(part: Partial<ScheduleContent>): void;
  dirty: boolean;
  save: Action<[]>;
}

/** `original` is the schedule's last known version, or null for a new one, which starts as `initial`. */
export function useScheduleDraft(
  initial: ScheduleContent,
  original: LocalSchedule | null,
  deleted: boolean,
  onSaved: () => void,
): ScheduleDraft {
  const { t } = useTranslation();
  const { id, values: content, base, change, dirty } = useDraft(original?.id, contentOf(original ?? initial));
  const { title, spaceId, start, end, memo } = content;
  const lostMessage = t('schedule.form.lost');
  const store = useRecordSave({ id, latest: original, deleted, save: saveSchedule, lostMessage });

  const save = useAction(
    async () => {
      const clean = contentOf(scheduleInput.parse({ ...content, updatedAt: new Date().toISOString() }));
      if (await store(clean, base)) onSaved();
    },
    // Either edge can put the other right.
    { title, spaceId, start: start + end, end: start + end, memo },
  );

  return { content, change, dirty, save };
}
