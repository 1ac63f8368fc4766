// A person as the HTTP API sees them, for setting a scene without going through the screens.
import { randomUUID } from 'node:crypto';
import type { User } from '@core/account';
import { HOUR_MS } from '@core/days';
import type { Schedule, ScheduleContent } from '@core/schedule';
import type { Invite, InviteInput, Space, SpaceType } from '@core/space';
import { callerOn, foundSpace, heldSchedules, inviteTo, redeemCode, signInLocally } from '../../http';

export interface Backend {
  url: string;
  now(): number;
}

export class Account {
  /** Any route. A refusal throws. */
  readonly call = callerOn(() => ({ url: this.backend.url, token: this.sessionToken }));

  private constructor(
    private readonly backend: Backend,
    readonly sessionToken: string,
    readonly user: User,
  ) {}

  /** Signs in through the local issuer, making the account if it is new. Each call opens a session of its own. */
  static async signIn(backend: Backend, name: string, birthYear?: number): Promise<Account> {
    const visitor = callerOn(() => ({ url: backend.url }));
    const { sessionToken, user } = await signInLocally(visitor, name.toLowerCase(), name, birthYear);
    return new Account(backend, sessionToken, user);
  }

  invite(space: Space, role?: InviteInput['role']): Promise<Invite> {
    return inviteTo(this.call, space.id, role);
  }

  async join(invite: Invite): Promise<void> {
    await redeemCode(this.call, invite.code);
  }

  createSpace(name: string, { type = 'family' as SpaceType, editors = [] as Account[] } = {}): Promise<Space> {
    const guests = editors.map(({ call }) => call);
    return foundSpace(this.call, type, name, guests);
  }

  /** Personal and one hour long, an hour from now, unless the fields say otherwise. */
  addSchedule(fields: Partial<ScheduleContent> & { title: string }): Promise<Schedule> {
    const start = fields.start ?? new Date(this.backend.now() + HOUR_MS).toISOString();
    const end = fields.allDay ? start : new Date(Date.parse(start) + HOUR_MS).toISOString();
    return this.put(randomUUID(), { allDay: false, start, end, ...fields });
  }

  editSchedule(schedule: Schedule, changes: Partial<ScheduleContent>): Promise<Schedule> {
    return this.put(schedule.id, { ...schedule, ...changes, baseUpdatedAt: schedule.updatedAt });
  }

  /** Every schedule that the server holds for this person. */
  schedules(): Promise<Schedule[]> {
    return heldSchedules(this.call);
  }

  private put(id: string, body: object): Promise<Schedule> {
    return this.call('PUT', `/schedules/${id}`, { ...body, updatedAt: new Date(this.backend.now()).toISOString() });
  }
}
