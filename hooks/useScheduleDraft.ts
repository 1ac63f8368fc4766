// The schedule form's state, from its first value to the save.
import { useState } from 'react';
import { daysApart, localDayOf, shiftDay } from '@core/days';
import { contentOf, scheduleInput, type OccurrenceRef, type ScheduleContent, type ScheduleTimes } from '@core/schedule';
import { nextDates, timesOn } from '@core/series';
import type { LocalOccurrence } from '@/lib/cache/occurrences';
import { offeredReminder } from '@/lib/schedule/draft-reminder';
import {
  formValuesOf,
  resolveRepeat,
  startDayOf,
  startingOn,
  withLunarDate,
  type LunarEntry,
  type RepeatDraft,
  type ResolvedRepeat,
} from '@/lib/schedule/draft-repeat';
import { dayAt, movedToDay } from '@/lib/schedule/draft-times';
import { useAction, type Action } from './useAction';
import { useDraft } from './useDraft';
import { useSpace } from './useHousehold';
import { useLastReminder } from './useLastReminder';
import { useComingOccurrences } from './useOccurrence';
import { useOccurrenceSave } from './useOccurrenceSave';

const DATES_NAMED = 3;

export interface ScheduleDraft extends ResolvedRepeat {
  /** The next few days on which it happens, if it repeats. */
  nextDays: string[];
  /** The start is not the day that was picked, but the first after it that fits the rule. */
  startFitted: boolean;
  /** A ticked schedule will lose its tick with the save. */
  reopen: boolean;
  setReopen(reopen: boolean): void;
  change(part: Partial<ScheduleContent>): void;
  changeTimes(times: ScheduleTimes): void;
  changeRepeat(choice: RepeatDraft | null): void;
  changeLunarDate(lunar: LunarEntry): void;
  dirty: boolean;
  save: Action<[]>;
}

/** `original` is the occurrence's last known version, or null for a new schedule, which starts as `initial`. */
export function useScheduleDraft(
  initial: ScheduleContent,
  original: LocalOccurrence | null,
  onSaved: (place: OccurrenceRef) => void,
): ScheduleDraft {
  const { id, values, base, change, dirty } = useDraft(original?.id, formValuesOf(original ?? initial));
  const [reopen, setReopen] = useState(false);
  const store = useOccurrenceSave(id, original);
  const { remember } = useLastReminder();
  const coming = useComingOccurrences(original);
  const members = useSpace(values.spaceId)?.members ?? [];
  const today = localDayOf(Date.now());

  const assigneeIds = values.assigneeIds.filter((named) => members.some(({ userId }) => userId === named));
  const resolved = resolveRepeat({ ...values, assigneeIds }, base, original?.date);
  const { content, choice, touched, fault } = resolved;
  const { title, spaceId, start, end, memo } = content;

  function changeTimes(times: ScheduleTimes): void {
    const day = startDayOf({ ...values, ...times });
    if (choice && touched && day !== startDayOf(values)) change({ choice: startingOn(choice, day) });
    change(times);
  }

  function changeRepeat(next: RepeatDraft | null): void {
    change({ choice: next, repeat: next && base.repeat });
  }

  function changeLunarDate(lunar: LunarEntry): void {
    // An occurrence goes to the nearest such day, and so stays in its own year.
    const entered = withLunarDate(choice!, lunar, original?.date ? shiftDay(original.date, -182) : today);
    changeRepeat(entered.choice);
    if (entered.day)
      change(movedToDay(values, shiftDay(dayAt(values, 'start'), daysApart(startDayOf(values), entered.day))));
  }

  function nextDays(): string[] {
    if (original?.date && !touched)
      return coming
        .map((each) => startDayOf(each.key === original.key ? content : each))
        .sort()
        .slice(0, DATES_NAMED);
    return choice && !fault ? nextDates({ ...content, ...timesOn(content, resolved.day) }, DATES_NAMED, today) : [];
  }

  const rule = JSON.stringify([choice, start]);
  const save = useAction(
    async () => {
      const clean = contentOf(scheduleInput.parse({ ...content, repeat: null, updatedAt: new Date().toISOString() }));
      if (fault) throw fault;
      const reminderMin = base.allDay ? clean.reminderMin : offeredReminder(clean.reminderMin, clean.allDay);
      const place = await store({
        content: { ...clean, reminderMin, repeat: content.repeat },
        base: contentOf(base),
        ruleTouched: touched,
        reopen,
      });
      if (!place) return;
      if (values.reminderMin !== base.reminderMin) remember(values.reminderMin);
      onSaved(place);
    },
    // Either edge can put the other right.
    {
      title,
      spaceId,
      start: start + end,
      end: start + end,
      memo,
      assigneeIds: assigneeIds.join(),
      'repeat.rule': rule,
      every: rule,
      count: rule,
      month: rule,
      day: rule,
    },
  );

  return {
    ...resolved,
    nextDays: nextDays(),
    startFitted: start !== values.start,
    reopen,
    setReopen,
    change,
    changeTimes,
    changeRepeat,
    changeLunarDate,
    dirty: dirty || reopen,
    save,
  };
}
