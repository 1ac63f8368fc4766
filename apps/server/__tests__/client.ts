// Talks to a server on loopback as the app would.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';
import { admit, callerOn, exchange, foundSpace, inviteTo, signInLocally, type Answer } from '@/tests/http';

export type { Answer };

export class Client {
  id = '';

  constructor(
    public port: number,
    public token?: string,
    readonly now = () => Date.now(),
  ) {}

  private line() {
    return { url: `http://127.0.0.1:${this.port}`, token: this.token };
  }

  /** It names a content type even with no body, as some clients do. */
  send(method: string, path: string, body?: unknown, headers = {}): Promise<Answer> {
    return exchange(this.line(), method, path, body, { 'content-type': 'application/json', ...headers });
  }

  /** The body of an answer that must be a success. */
  ok = callerOn(() => this.line());

  /** Another client, signed in to this server. The same `subject` is the same person. */
  async signIn(displayName = 'Mum', subject: string = randomUUID()) {
    const { sessionToken, user } = await signInLocally(this.ok, subject, displayName);
    return Object.assign(new Client(this.port, sessionToken, this.now), { id: user.id });
  }

  async makeSpace(type = 'family'): Promise<string> {
    return (await foundSpace(this.ok, type, 'Ours')).id;
  }

  async invite(spaceId: string, role?: string): Promise<string> {
    return (await inviteTo(this.ok, spaceId, role)).code;
  }

  redeem(code: string, headers = {}) {
    return this.send('POST', '/invites/redeem', { code }, headers);
  }

  bringIn(guest: Client, spaceId: string, role?: string) {
    return admit(this.ok, guest.ok, spaceId, role);
  }

  draft(fields = {}) {
    const times = { allDay: false, start: '2027-03-02T06:00:00.000Z', end: '2027-03-02T07:00:00.000Z' };
    const updatedAt = new Date(this.now()).toISOString();
    return { spaceId: null, title: 'Dentist', ...times, reminderMin: null, memo: '', updatedAt, ...fields };
  }

  add(fields = {}) {
    return this.ok('PUT', `/schedules/${randomUUID()}`, this.draft(fields));
  }

  /** An edit made now, on top of `seen`. */
  editOf(seen: any, fields = {}) {
    return { ...seen, updatedAt: new Date(this.now()).toISOString(), baseUpdatedAt: seen.updatedAt, ...fields };
  }

  edit(seen: any, fields = {}) {
    return this.ok('PUT', `/schedules/${seen.id}`, this.editOf(seen, fields));
  }

  sync(since = '') {
    return this.ok('GET', `/schedules?since=${encodeURIComponent(since)}`);
  }

  /** Inbox items about one target, oldest first. */
  async newsOf(targetId: string): Promise<any[]> {
    return (await this.ok('GET', '/inbox')).items.filter((item: any) => item.targetId === targetId).reverse();
  }

  async eventsOf(targetId: string) {
    return (await this.newsOf(targetId)).map((item) => item.event);
  }

  /** Opens /live. `next` is the type of the next frame, and `closed` the close code. */
  async listen(hello: unknown = { sessionToken: this.token, pushToken: randomUUID(), platform: 'ios' }) {
    const socket = new WebSocket(`ws://127.0.0.1:${this.port}/live`);
    const frames: string[] = [];
    socket.on('message', (frame) => frames.push(JSON.parse(String(frame)).type));
    const closed = once(socket, 'close').then(([code]) => code);
    await once(socket, 'open');
    socket.send(JSON.stringify(hello));
    const next = async () => {
      if (frames.length === 0) await once(socket, 'message');
      return frames.shift();
    };
    return { socket, frames, next, closed };
  }
}

export function refused(status: number, code: string, more = {}) {
  return { status, body: expect.objectContaining({ code, ...more }) };
}

export function statusesOf(answers: Answer[]) {
  return answers.map((answer) => answer.status).sort();
}
