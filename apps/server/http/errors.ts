// Turns whatever was thrown into a refusal, and logs faults without anything that a person wrote.
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isApiError, ApiError } from '@core/api-error';
import type { Store } from '../database/store';
import { RateLimited } from '../limits/rate';

/** A database's message can quote the values of a query, so only the error's kind and call stack are kept. */
export function loggedError(error: Error & { code?: string }): { type: string; message: string; stack: string } {
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  return { type: error.name, message: error.code ?? '', stack: frames.join('\n') };
}

function apiErrorOf(error: FastifyError, store: Store | undefined): ApiError {
  if (isApiError(error)) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return new ApiError('too_large');
  if (status === 403 || status === 404) return new ApiError('not_found');
  if (status === 415) return new ApiError('invalid_input', { message: 'Content-Type must be application/json' });
  if (status < 500) return new ApiError('invalid_input');
  return new ApiError(store?.isOutage(error) ? 'unavailable' : 'server_error');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply, store?: Store): void {
  const apiError = apiErrorOf(error, store);
  if (apiError.status >= 500) {
    request.log.error({ err: error, route: `${request.method} ${request.routeOptions.url}` }, apiError.message);
  }
  if (error instanceof RateLimited) void reply.header('retry-after', error.retryAfterSeconds);
  void reply
    .code(apiError.status)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(JSON.stringify(apiError.body));
}
