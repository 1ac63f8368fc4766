// What a row says of a schedule on one day, on Home and in the Calendar alike.
import type { TFunction } from 'i18next';
import { givenNameOf } from '@core/names';
import { reminderFor } from '@core/reminder';
import type { ReminderMinutes } from '@core/schedule';
import { useAccount } from '@/contexts/AccountContext';
import { usePalette } from '@/contexts/ThemeContext';
import type { PlacedSchedule } from '@/lib/calendar/placed';
import { timesOnDay, type TimesOnDay } from '@/lib/calendar/wording';
import { reminderPhrase, unsentText } from '@/lib/schedule/wording';
import { useSpace } from './useHousehold';
import { spaceLook, type SpaceLook } from './useSpaceLook';

export interface RowFacts {
  times: TimesOnDay;
  look: SpaceLook;
  /** The given names of those whom it is for. */
  names: string[];
  /** The reminder that rings for this person. */
  reminder: ReminderMinutes | null;
  /** All of it, for a screen reader. */
  spoken: string;
}

export function useRowFacts(placed: PlacedSchedule, day: string, t: TFunction): RowFacts {
  const { title, spaceId, allDay, assigneeIds, unsent } = placed.schedule;
  const space = useSpace(spaceId);
  const look = spaceLook(space, usePalette(), t);
  const reminder = reminderFor(placed.schedule, useAccount().userId, Boolean(space?.muted));
  const times = timesOnDay(placed, day);
  const named = space?.members.filter(({ userId }) => assigneeIds.includes(userId)) ?? [];
  const names = named.map(({ displayName }) => givenNameOf(displayName));
  const parts = [
    title,
    times.range,
    look.label,
    ...names,
    reminder !== null && reminderPhrase(reminder, allDay),
    unsentText(unsent),
  ];
  return { times, look, names, reminder, spoken: parts.filter(Boolean).join(', ') };
}
