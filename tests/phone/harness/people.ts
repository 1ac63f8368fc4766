// People, spaces and schedules made over HTTP, as another phone would make them.
import { randomUUID } from 'node:crypto';
import type { SignedIn } from '@core/account';
import { HOUR_MS } from '@core/days';
import { contentOf, type Schedule, type ScheduleContent } from '@core/schedule';
import type { Space, SpaceType } from '@core/space';
import { admit, callerOn, foundSpace, heldSchedules, signInLocally, type Call } from '../../http';
import { server } from './server';

export interface Person extends SignedIn {
  /** Their subject at the local issuer. */
  subject: string;
  /** Calls the server as this person. A refusal is thrown. */
  call: Call;
}

export const callerWith = (token?: string) => callerOn(() => ({ url: server.url, token, fetch: host.fetch }));

/** A new adult; or, given the `subject` of an earlier one, another session of theirs. */
export async function makePerson(displayName = 'Mina', subject: string = randomUUID()): Promise<Person> {
  const signedIn = await signInLocally(callerWith(), subject, displayName, 1985);
  return { ...signedIn, subject, call: callerWith(signedIn.sessionToken) };
}

export function join(owner: Person, space: Space, guest: Person, role?: 'editor' | 'viewer') {
  return admit(owner.call, guest.call, space.id, role);
}

export function makeSpace(owner: Person, editors: Person[] = [], name = 'Our family', type: SpaceType = 'family') {
  const guests = editors.map(({ call }) => call);
  return foundSpace(owner.call, type, name, guests);
}

/** Mina owns "Our family", and Jun is an editor there. */
export async function makeFamily() {
  const [mina, jun] = await Promise.all([makePerson('Mina'), makePerson('Jun')]);
  return { mina, jun, space: await makeSpace(mina, [jun]) };
}

/** An hour from a local `HH:mm` of today, or from any moment that `new Date` reads. */
export function hourFrom(moment: string | number) {
  const start = new Date(/^\d\d:\d\d$/.test(String(moment)) ? `${new Date().toDateString()} ${moment}` : moment);
  return { allDay: false, start: start.toISOString(), end: new Date(start.getTime() + HOUR_MS).toISOString() };
}

/** By default a personal "Dentist" today at 15:00, with no reminder. */
export function makeSchedule(author: Person, content: Partial<ScheduleContent> = {}) {
  const body = { title: 'Dentist', ...hourFrom('15:00'), ...content, updatedAt: new Date().toISOString() };
  return author.call<Schedule>('PUT', `/schedules/${randomUUID()}`, body);
}

export function editSchedule(author: Person, schedule: Schedule, change: Partial<ScheduleContent>) {
  const times = { updatedAt: new Date().toISOString(), baseUpdatedAt: schedule.updatedAt };
  return author.call<Schedule>('PUT', `/schedules/${schedule.id}`, { ...contentOf(schedule), ...change, ...times });
}

export const schedulesOf = (person: Person) => heldSchedules(person.call);
