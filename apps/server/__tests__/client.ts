// Talks to a server on loopback as the app would.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';

export interface Answer {
  status: number;
  body: any;
}

export class Client {
  id = '';

  constructor(
    public port: number,
    public token?: string,
    readonly now = () => Date.now(),
  ) {}

  async send(method: string, path: string, body?: unknown, headers = {}): Promise<Answer> {
    const response = await fetch(`http://127.0.0.1:${this.port}${path}`, {
      method,
      headers: { 'content-type': 'application/json', authorization: `Bearer ${this.token}`, ...headers },
      body: body === undefined || typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
  }

  /** The body of an answer that must be a success. */
  async ok(method: string, path: string, body?: unknown) {
    const answer = await this.send(method, path, body);
    if (answer.status >= 300) throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  /** Another client, signed in to this server. The same `subject` is the same person. */
  async signIn(displayName = 'Mum', subject: string = randomUUID()) {
    const { token } = await this.ok('POST', '/local/token', { provider: 'kakao', subject });
    const profile = { displayName, birthYear: 1988 };
    const { sessionToken, user } = await this.ok('POST', '/auth/login', { provider: 'kakao', token, profile });
    return Object.assign(new Client(this.port, sessionToken, this.now), { id: user.id });
  }

  async makeSpace(type = 'family'): Promise<string> {
    return (await this.ok('POST', '/spaces', { type, name: 'Ours' })).id;
  }

  async invite(spaceId: string, role = 'editor'): Promise<string> {
    return (await this.ok('POST', '/invites', { spaceId, role })).code;
  }

  redeem(code: string, headers = {}) {
    return this.send('POST', '/invites/redeem', { code }, headers);
  }

  async bringIn(guest: Client, spaceId: string, role = 'editor') {
    return guest.ok('POST', '/invites/redeem', { code: await this.invite(spaceId, role) });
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
