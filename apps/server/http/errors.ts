// Turns whatever was thrown into a refusal, and logs faults without anything that a person wrote.
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isRefusal, Refusal } from '@core/refusal';
import type { Store } from '../database/store';

/** A database's message can quote the values of a query, so only the error's kind and call stack are kept. */
export function loggedError(error: Error & { code?: string }): { type: string; message: string; stack: string } {
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  return { type: error.name, message: error.code ?? '', stack: frames.join('\n') };
}

function refusalOf(error: FastifyError, store: Store | undefined): Refusal {
  if (isRefusal(error)) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('too_large');
  if (status === 403 || status === 404) return new Refusal('not_found');
  if (status === 415) return new Refusal('invalid_input', { message: 'Content-Type must be application/json' });
  if (status < 500) return new Refusal('invalid_input');
  return new Refusal(store?.isOutage(error) ? 'unavailable' : 'server_error');
}

export function refuse(error: FastifyError, request: FastifyRequest, reply: FastifyReply, store?: Store): void {
  const refusal = refusalOf(error, store);
  if (refusal.status >= 500) {
    request.log.error({ err: error, route: `${request.method} ${request.routeOptions.url}` }, refusal.message);
  }
  void reply
    .code(refusal.status)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(JSON.stringify(refusal.body));
}
