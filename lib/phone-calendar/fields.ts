// Puts events and schedules in the same terms, so that they can be compared.
import { LIMITS } from '@core/limits';
import type { Schedule, ScheduleTimes } from '@core/schedule';
import { shortenTo, tidyLine, tidyParagraphs } from '@core/text';
import en from '@/locales/en/phoneCalendar';
import ko from '@/locales/ko/phoneCalendar';
import type { PhoneEvent } from '../device/ports/calendars';
import type { Fields, Marker, SeenEvent } from './types';

export const FIELD_NAMES = ['title', 'when', 'memo'] as const;

const MARKERS = /\s*\[family-calendar:([0-9a-f-]{36}(?:_[\d-]{10})?):([0-9a-f]{8}):([0-9a-f]{8})\]/g;
const STAND_IN_TITLES = [en.untitled, ko.untitled];

export function tagOf(uuid: string): string {
  return uuid.slice(0, 8);
}

function withoutMarkers(text: string): string {
  return text.includes('[family-calendar:') ? text.replace(MARKERS, '') : text;
}

export function notesWith(memo: string, marker: Marker | null): string {
  const line = marker && `[family-calendar:${marker.scheduleId}:${marker.person}:${marker.maker}]`;
  return [withoutMarkers(memo), line].filter(Boolean).join('\n\n');
}

function markerIn(notes: string): Marker | null {
  const found = notes.includes('[family-calendar:') && [...notes.matchAll(MARKERS)].pop();
  return found ? { scheduleId: found[1]!, person: found[2]!, maker: found[3]! } : null;
}

/** Calendars keep whole seconds. */
function whenOf({ start, end }: ScheduleTimes): string {
  return `${start}/${end < start ? start : end}`.replace(/\.\d{3}Z/g, '.000Z');
}

export function timesIn(when: string): ScheduleTimes {
  const [start, end] = when.split('/') as [string, string];
  return { start, end, allDay: !start.includes('T') };
}

export function fieldsOf(schedule: Schedule): Fields {
  const untitled = schedule.externalEventId !== null && STAND_IN_TITLES.includes(schedule.title);
  return { title: untitled ? '' : schedule.title, when: whenOf(schedule), memo: withoutMarkers(schedule.memo) };
}

export function seeEvent(event: PhoneEvent): SeenEvent {
  const title = tidyLine(shortenTo(event.title, Infinity));
  const memo = tidyParagraphs(shortenTo(withoutMarkers(event.notes), Infinity));
  const whole = { title, when: whenOf(event), memo };
  const fields = { title: shortenTo(title, LIMITS.title), when: whole.when, memo: shortenTo(memo, LIMITS.memo) };
  const shortened = FIELD_NAMES.filter((name) => fields[name] !== whole[name]);
  return { ...event, fields, shortened, marker: markerIn(event.notes) };
}

export function sameFields(a: Fields, b: Fields): boolean {
  return FIELD_NAMES.every((name) => a[name] === b[name]);
}

/** Equal for two things that a person would call the same event. */
export function likenessOf({ title, when }: Fields): string {
  return `${when} ${title}`;
}

/** One may be the other, moved or renamed. */
export function isAkin(a: Fields, b: Fields): boolean {
  return a.title === b.title || a.when === b.when;
}
