// One HTTP call to the backend. It gives the answer, or throws a Refusal or Unreachable.
import { Refusal, REFUSALS, type RefusalBody } from '@core/refusal';
import { serverAddress } from '../device/server-address';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

const PATIENCE_MS = 15_000;

/** No answer came from our server. The request may or may not have been carried out. */
export class Unreachable extends Error {
  constructor(cause?: unknown) {
    super('The server cannot be reached', { cause });
  }
}

export async function callApi<Answer = void>(
  method: Method,
  path: string,
  body?: unknown,
  sessionToken?: string,
): Promise<Answer> {
  const headers: Record<string, string> = { accept: 'application/json' };
  if (body !== undefined) headers['content-type'] = 'application/json';
  if (sessionToken) headers.authorization = `Bearer ${sessionToken}`;
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), PATIENCE_MS);
  let response: Response;
  let answer: unknown;
  try {
    const request = { method, headers, body: JSON.stringify(body), signal: deadline.signal };
    response = await fetch(serverAddress() + path, request);
    answer = response.status === 204 ? undefined : await response.json();
  } catch (error) {
    throw new Unreachable(error);
  } finally {
    clearTimeout(timer);
  }
  if (response.ok) return answer as Answer;
  const refusal = answer as RefusalBody | null;
  // An error in any other shape is a proxy's or a captive portal's, not ours.
  throw refusal && refusal.code in REFUSALS ? new Refusal(refusal.code, refusal) : new Unreachable(answer);
}
