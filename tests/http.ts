// Calling a test's own server, and the calls that set a scene. The server, phone and browser suites share these.
import type { SignedIn } from '@core/account';
import type { Schedule } from '@core/schedule';
import type { Invite, Space } from '@core/space';
import type { Changes } from '@core/sync';

export interface Line {
  url: string;
  token?: string;
  /** For where the global one is the phone's. */
  fetch?: typeof fetch;
}

export interface Answer {
  status: number;
  body: any;
}

/** Gives the body of a success, and throws a refusal. */
export type Call = <Body = any>(method: string, path: string, body?: unknown) => Promise<Body>;

/** Text and bytes are sent as they are. */
export async function exchange(
  line: Line,
  method: string,
  path: string,
  body?: unknown,
  headers = {},
): Promise<Answer> {
  const response = await (line.fetch ?? fetch)(line.url + path, {
    method,
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(line.token && { authorization: `Bearer ${line.token}` }),
      ...headers,
    },
    body: typeof body === 'string' || Buffer.isBuffer(body) ? (body as BodyInit) : JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, body: text ? JSON.parse(text) : undefined };
}

/** The line is read at each call, since a restarted server has another address. */
export function callerOn(line: () => Line): Call {
  return async (method, path, body) => {
    const answer = await exchange(line(), method, path, body);
    if (answer.status >= 300) throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  };
}

/** Opens a session through the local issuer, making the account if the subject is new. */
export async function signInLocally(
  call: Call,
  subject: string,
  displayName: string,
  birthYear = 1988,
): Promise<SignedIn> {
  const { token } = await call('POST', '/local/token', { provider: 'kakao', subject });
  return call('POST', '/auth/login', { provider: 'kakao', token, profile: { displayName, birthYear } });
}

export function inviteTo(owner: Call, spaceId: string, role = 'editor'): Promise<Invite> {
  return owner('POST', '/invites', { spaceId, role });
}

export function redeemCode(guest: Call, code: string): Promise<Space> {
  return guest('POST', '/invites/redeem', { code });
}

export async function admit(owner: Call, guest: Call, spaceId: string, role?: string): Promise<Space> {
  return redeemCode(guest, (await inviteTo(owner, spaceId, role)).code);
}

export async function foundSpace(owner: Call, type: string, name: string, editors: Call[] = []): Promise<Space> {
  const space = await owner<Space>('POST', '/spaces', { type, name });
  for (const editor of editors) await admit(owner, editor, space.id);
  return space;
}

/** What the server holds for this person. */
export async function heldSchedules(call: Call): Promise<Schedule[]> {
  const pages = [await call<Changes>('GET', '/schedules')];
  while (pages.at(-1)!.more) pages.push(await call<Changes>('GET', `/schedules?since=${pages.at(-1)!.cursor}`));
  return pages.flatMap(({ items }) => items.filter((item) => !item.deleted));
}
