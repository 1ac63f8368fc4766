// People, spaces and schedules made over HTTP, as another phone would make them.
import { randomUUID } from 'node:crypto';
import type { SignedIn } from '@core/account';
import { HOUR_MS } from '@core/days';
import { contentOf, type Schedule, type ScheduleContent } from '@core/schedule';
import type { Space, SpaceType } from '@core/space';
import { server } from './server';

export interface Person extends SignedIn {
  /** Their subject at the local issuer. */
  subject: string;
  /** Calls the server as this person. A refusal is thrown. */
  call<Answer = any>(method: string, path: string, body?: unknown): Promise<Answer>;
}

async function callServer(method: string, path: string, body?: unknown, token?: string) {
  const headers = {
    ...(body !== undefined && { 'content-type': 'application/json' }),
    ...(token && { authorization: `Bearer ${token}` }),
  };
  const answer = await host.fetch(server.url + path, { method, headers, body: JSON.stringify(body) });
  const text = await answer.text();
  if (!answer.ok) throw new Error(`${method} ${path} answered ${answer.status} ${text}`);
  return text ? JSON.parse(text) : undefined;
}

/** A new adult; or, given the `subject` of an earlier one, another session of theirs. */
export async function makePerson(displayName = 'Mina', subject: string = randomUUID()): Promise<Person> {
  const { token } = await callServer('POST', '/local/token', { provider: 'kakao', subject });
  const profile = { displayName, birthYear: 1985 };
  const signedIn = await callServer('POST', '/auth/login', { provider: 'kakao', token, profile });
  return { ...signedIn, subject, call: (method, path, body) => callServer(method, path, body, signedIn.sessionToken) };
}

export async function join(owner: Person, space: Space, guest: Person, role: 'editor' | 'viewer' = 'editor') {
  const { code } = await owner.call('POST', '/invites', { spaceId: space.id, role });
  await guest.call('POST', '/invites/redeem', { code });
}

export async function makeSpace(
  owner: Person,
  editors: Person[] = [],
  name = 'Our family',
  type: SpaceType = 'family',
) {
  const space = await owner.call<Space>('POST', '/spaces', { type, name });
  for (const editor of editors) await join(owner, space, editor);
  return space;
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

/** What the server holds for this person, up to one page. */
export async function schedulesOf(person: Person): Promise<Schedule[]> {
  return (await person.call('GET', '/schedules')).items.filter((item: Schedule) => !item.deleted);
}
