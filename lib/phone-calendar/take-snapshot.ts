// Reads both sides for one pass, and looks further for any linked event that the window does not hold.
import { DAY_MS, localDayOf } from '@core/days';
import { findOccurrences, occurrencesNear } from '../cache/occurrences';
import type { PhoneCalendars } from '../device/ports/calendars';
import type { Account } from '../sync/types';
import { findDeletions } from './deletions';
import { seeEvent, tagOf } from './fields';
import { readLinks } from './links';
import { matchEvents, type MatchedSnapshot } from './match';
import { AHEAD_MS, BACK_MS, isLeaving, isResting, type Snapshot } from './snapshot';
import type { Choices, Link, DeletionDecision } from './types';

export interface SyncParts extends Choices {
  account: Account;
  device: PhoneCalendars;
  /** This phone's tag. */
  maker: string;
  decisions: ReadonlyMap<string, DeletionDecision>;
}

// All-day events begin up to a day from where UTC puts them.
const MARGIN_MS = 2 * DAY_MS;
// iOS cuts a query at four years.
const [SEARCH_BACK_MS, SEARCH_AHEAD_MS] = [365 * DAY_MS, 3 * 365 * DAY_MS];

function unfoundIn(snapshot: MatchedSnapshot): Link[] {
  const { linked } = snapshot.matches;
  return snapshot.links.filter((link) => {
    if (linked.has(link) || isResting(snapshot, link) || (!link.maker && isLeaving(snapshot, link))) return false;
    const asked = link.doubted && !snapshot.decisions.has(link.scheduleId);
    return !asked && snapshot.calendars.get(link.calendarId)?.visible;
  });
}

/** An event may have been moved out of the window or to another calendar, and may have a new id there. */
async function lookFurther(snapshot: MatchedSnapshot, device: PhoneCalendars): Promise<void> {
  const unfound = unfoundIn(snapshot);
  if (unfound.length === 0) return;
  const listed = new Set(snapshot.events.map(({ id }) => id));
  for (const { scheduleId, eventId, repeats } of unfound) {
    if (repeats || !eventId || listed.has(eventId)) continue;
    const event = await device.find(eventId).catch(() => void snapshot.unsearched.add(scheduleId));
    if (event) snapshot.events.push(seeEvent(event));
    listed.add(eventId);
  }
  snapshot.matches = matchEvents(snapshot);

  const exported = new Set(unfoundIn(snapshot).flatMap(({ maker, scheduleId }) => (maker ? scheduleId : [])));
  if (exported.size === 0) return;
  for (const { id, visible } of snapshot.calendars.values()) {
    if (!visible) continue;
    const events = await device
      .events(id, snapshot.now - SEARCH_BACK_MS, snapshot.now + SEARCH_AHEAD_MS)
      .catch(() => exported.forEach((scheduleId) => snapshot.unsearched.add(scheduleId)));
    for (const event of (events ?? []).map(seeEvent)) {
      if (event.marker?.person === snapshot.person && exported.has(event.marker.scheduleId))
        snapshot.events.push(event);
    }
  }
  snapshot.matches = matchEvents(snapshot);
}

export async function takeSnapshot({ account, device, ...settings }: SyncParts): Promise<MatchedSnapshot> {
  const now = Date.now();
  const [fromMs, toMs] = [now - BACK_MS - MARGIN_MS, now + AHEAD_MS + MARGIN_MS];
  const calendars = new Map((await device.list()).map((calendar) => [calendar.id, calendar]));
  const chosenIds = [...new Set([...settings.importIds, settings.exportId ?? []].flat())];
  const lists = [];
  for (const id of chosenIds) {
    const calendar = calendars.get(id);
    if (!calendar?.visible) continue;
    const unreadable = (): [] => (calendars.set(id, { ...calendar, visible: false }), []);
    lists.push(await device.events(id, fromMs, toMs).catch(unreadable));
  }
  const events = lists.flat().map(seeEvent);

  const markedIds = events.flatMap(({ marker }) => marker?.scheduleId ?? []);
  const eventIds = events.flatMap(({ id, repeats }) => (repeats ? [] : id));
  const near = await occurrencesNear(account.cache, localDayOf(fromMs), localDayOf(toMs));
  const scheduleIds = [...markedIds, ...near.flatMap(({ key, date }) => (date ? key : []))];
  const links = await readLinks(account.cache, { fromMs, chosenIds, eventIds, scheduleIds });
  const schedules = new Map(near.map((schedule) => [schedule.key, schedule]));
  const farKeys = [...markedIds, ...links.map(({ scheduleId }) => scheduleId)].filter((key) => !schedules.has(key));
  for (const far of await findOccurrences(account.cache, farKeys)) schedules.set(far.key, far);

  const { household } = account.state.getState();
  const sides = {
    calendars,
    events,
    links,
    schedules,
    unsearched: new Set<string>(),
    deletions: new Map(),
  };
  const found: Snapshot = { ...settings, ...sides, now, household, person: tagOf(account.userId) };
  const snapshot = { ...found, matches: matchEvents(found) };
  await lookFurther(snapshot, device);
  snapshot.deletions = await findDeletions(account, snapshot);
  return snapshot;
}
