// One HTTP call to the backend. It gives the answer, or throws an ApiError or a NetworkError.
import { ApiError, type ApiErrorBody, isApiError } from '@core/api-error';
import { PROTOCOL, PROTOCOL_HEADER } from '@core/protocol';
import { serverAddress } from '../device/server-address';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export type ApiCall = <Answer = void>(method: Method, path: string, body?: unknown) => Promise<Answer>;

const TIMEOUT_MS = 15_000;

/** No answer came from our server. The request may or may not have been carried out. */
export class NetworkError extends Error {
  constructor(cause?: unknown) {
    super('The server cannot be reached', { cause });
  }
}

/**
 * The server has another database than the one that this device synced with, as after a mistyped DATA_DIR. That says
 * nothing about the session, so the device carries on as it does offline.
 */
export class OtherDatabaseError extends NetworkError {}

export async function callApi<Answer = void>(
  method: Method,
  path: string,
  body?: unknown,
  sessionToken?: string,
): Promise<Answer> {
  const headers: Record<string, string> = { accept: 'application/json', [PROTOCOL_HEADER]: String(PROTOCOL) };
  if (body !== undefined) headers['content-type'] = 'application/json';
  if (sessionToken) headers.authorization = `Bearer ${sessionToken}`;
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
  let response: Response;
  let answer: unknown;
  try {
    const request = { method, headers, body: JSON.stringify(body), signal: deadline.signal };
    response = await fetch(serverAddress() + path, request);
    answer = response.status === 204 ? undefined : await response.json();
  } catch (error) {
    throw new NetworkError(error);
  } finally {
    clearTimeout(timer);
  }
  if (response.ok) return answer as Answer;
  const error = answer as Partial<ApiErrorBody> | null;
  // An error in any other shape is a proxy's or a captive portal's, not ours.
  if (typeof error?.code !== 'string' || typeof error.message !== 'string') throw new NetworkError(answer);
  throw new ApiError(error as ApiErrorBody, response.status);
}

/** The request failed in a way that does not say whether it was carried out. */
export function isUnconfirmed(error: unknown): boolean {
  return error instanceof NetworkError || (isApiError(error) && error.status >= 500);
}
