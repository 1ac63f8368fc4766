// A person as the HTTP API sees them, for setting a scene without going through the screens.
import { randomUUID } from 'node:crypto';
import type { SignedIn, User } from '@core/account';
import { HOUR_MS } from '@core/days';
import type { Schedule, ScheduleContent } from '@core/schedule';
import type { Invite, InviteInput, Space, SpaceType } from '@core/space';
import type { Changes } from '@core/sync';

export interface Backend {
  url: string;
  now(): number;
}

async function send<Answer>(url: string, method: string, body?: unknown, sessionToken?: string): Promise<Answer> {
  const response = await fetch(url, {
    method,
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(sessionToken && { authorization: `Bearer ${sessionToken}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url}: ${response.status} ${text}`);
  return JSON.parse(text || 'null');
}

export class Account {
  private constructor(
    private readonly backend: Backend,
    readonly sessionToken: string,
    readonly user: User,
  ) {}

  /** Signs in through the local issuer, making the account if it is new. Each call opens a session of its own. */
  static async signIn(backend: Backend, name: string, birthYear = 1988): Promise<Account> {
    const provider = 'kakao';
    const { token } = await send<{ token: string }>(`${backend.url}/local/token`, 'POST', {
      provider,
      subject: name.toLowerCase(),
    });
    const login = { provider, token, profile: { displayName: name, birthYear } };
    const { sessionToken, user } = await send<SignedIn>(`${backend.url}/auth/login`, 'POST', login);
    return new Account(backend, sessionToken, user);
  }

  /** Any route. A refusal throws. */
  call<Answer = any>(method: string, path: string, body?: unknown): Promise<Answer> {
    return send(this.backend.url + path, method, body, this.sessionToken);
  }

  invite(space: Space, role: InviteInput['role'] = 'editor'): Promise<Invite> {
    return this.call('POST', '/invites', { spaceId: space.id, role });
  }

  async join(invite: Invite): Promise<void> {
    await this.call('POST', '/invites/redeem', { code: invite.code });
  }

  async createSpace(name: string, { type = 'family' as SpaceType, editors = [] as Account[] } = {}): Promise<Space> {
    const space = await this.call<Space>('POST', '/spaces', { type, name });
    for (const editor of editors) await editor.join(await this.invite(space));
    return space;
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
  async schedules(): Promise<Schedule[]> {
    const { items } = await this.call<Changes>('GET', '/schedules');
    return items.filter((item) => !item.deleted);
  }

  private put(id: string, body: object): Promise<Schedule> {
    return this.call('PUT', `/schedules/${id}`, { ...body, updatedAt: new Date(this.backend.now()).toISOString() });
  }
}
