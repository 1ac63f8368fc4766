// What an edit of one occurrence means for its whole series, or for the part from there on.
import { daysApart, shiftDay } from '@core/days';
import { changesBetween, occurrenceOn } from '@core/occurrences';
import { spelledOut } from '@core/repeat-dates';
import { formatRule, parseRule, type Repeat } from '@core/repeat-rule';
import { contentOf, type OccurrenceChanges, type ScheduleContent, type Series } from '@core/schedule';
import { countBefore, firstDayOf, firstRuleDates, repeatFrom, timesOn, type Timing } from '@core/series';

export interface SeriesEdit {
  series: Series;
  /** The edited occurrence's original date. */
  date: string;
  /** The occurrence as the person saw it, and as they left it. */
  original: ScheduleContent;
  content: ScheduleContent;
}

/** Months and years differ in length, so a move of so many days lands only this near the new first date. */
const SLACK_DAYS = { DAILY: 0, WEEKLY: 0, MONTHLY: 14, YEARLY: 182 } as const;

/** Enough of a rule's dates to hold one that is no stand-in: 29 February comes within eight years. */
const CANDIDATES = 9;

export function changesRepeat(original: ScheduleContent, content: ScheduleContent): boolean {
  return original.repeat?.rule !== content.repeat?.rule || original.repeat?.timeZone !== content.repeat?.timeZone;
}

/** Which days a rule picks when it starts on `day`, whatever its end. */
function patternOf({ rule }: Repeat, day: string): string {
  return formatRule({ ...spelledOut(parseRule(rule), day), count: undefined, until: undefined });
}

/** The series' date on which the edited occurrence now stands. Changing only the hour of a moved one moves no day. */
function editedDay({ series, date, original, content }: SeriesEdit, repeat: Repeat): string {
  const day = firstDayOf(contentOf(content));
  return day !== firstDayOf(contentOf(original)) || patternOf(repeat, day) !== patternOf(series.repeat, day)
    ? day
    : date;
}

/** Only what the person changed passes to the series; what the occurrence already had of its own does not. */
function withEdit({ series, original, content }: SeriesEdit, repeat: Repeat, firstDay: string): ScheduleContent {
  const changes = changesBetween(original, content);
  const clock: Timing = changes.start ? contentOf(content) : series;
  const spaceId = content.spaceId === original.spaceId ? series.spaceId : content.spaceId;
  return contentOf({ ...series, ...changes, ...timesOn(clock, firstDay), spaceId, repeat });
}

/** The day near the old first one from which the new rule reaches `day`. */
function newFirstDay({ series, date }: SeriesEdit, repeat: Repeat, day: string, firstDay: string): string {
  if (date === firstDay) return day;
  const samePattern = patternOf(repeat, day) === patternOf(series.repeat, day);
  if (samePattern && day === date) return firstDay;
  const rule = parseRule(repeat.rule);
  const shift = samePattern ? daysApart(date, day) : Math.min(daysApart(date, day), 0);
  const slack = rule.frequency === parseRule(series.repeat.rule).frequency ? SLACK_DAYS[rule.frequency] : 0;
  const candidates = firstRuleDates(rule, day, CANDIDATES, shiftDay(firstDay, shift - slack), day);
  return candidates.find((candidate) => patternOf(repeat, candidate) === patternOf(repeat, day)) ?? day;
}

/** The series after an edit of all. `firstDay` is where it began when the edit was first tried. */
export function editOfAll(edit: SeriesEdit, firstDay = firstDayOf(edit.series)): ScheduleContent {
  const { series, original, content } = edit;
  const repeat = changesRepeat(original, content) ? content.repeat : series.repeat;
  return repeat ? withEdit(edit, repeat, newFirstDay(edit, repeat, editedDay(edit, repeat), firstDay)) : content;
}

/** A number of times that the person left alone goes on counting from the series' start. */
function withTimesLeft({ series, date }: SeriesEdit, repeat: Repeat): Repeat {
  const rule = parseRule(repeat.rule);
  if (!rule.count || rule.count !== parseRule(series.repeat.rule).count) return repeat;
  return { ...repeat, rule: formatRule({ ...rule, count: rule.count - countBefore(series, date) }) };
}

/** The new schedule that an edit of this and following starts. */
export function editOfFollowing(edit: SeriesEdit): ScheduleContent {
  const { date, original, content } = edit;
  if (!content.repeat) return content;
  // An earlier try may already have cut the stored rule short.
  const series = { ...edit.series, repeat: original.repeat ?? edit.series.repeat };
  const day = editedDay(edit, content.repeat);
  const repeat = changesRepeat(original, content)
    ? withTimesLeft({ ...edit, series }, content.repeat)
    : repeatFrom(series, date, day);
  return withEdit(edit, repeat, day);
}

/**
 * The series as the person saw it through the occurrence. Where that differs from the stored one, and the occurrence had no
 * value of its `own`, someone else has changed it since.
 */
export function seriesAsSeen({ series, date, original, content }: SeriesEdit, own: OccurrenceChanges): ScheduleContent {
  const touched = changesBetween(original, content);
  const since = Object.entries(changesBetween(occurrenceOn(series, date), original));
  const seen = Object.fromEntries(since.filter(([field]) => field in touched && !(field in own)));
  return contentOf({ ...series, ...seen, repeat: changesRepeat(original, content) ? original.repeat : series.repeat });
}
