// Reads requests: JSON bodies, checked by the routes' zod schemas.
import { z } from 'zod';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '@core/api-error';
import { uuidField } from '@core/fields';
import { failing, problemOf } from '@core/problems';
import type { Api } from '../context';

declare module 'fastify' {
  interface FastifyRequest {
    /** The size of the body as it arrived, whatever its headers said. */
    bodyBytes: number;
  }
}

export const idParams = z.object({ id: uuidField });

/** The response schema of a route that answers 204. */
export const noContent = { 204: z.undefined().describe('Done') };

/** An id that the client made already names something else. */
export function idInUse(): ApiError {
  return new ApiError('invalid_input', { field: 'id', problem: 'invalid', message: 'id is already in use' });
}

const utf8 = new TextDecoder('utf-8', { fatal: true });

export function apiErrorFor(issue: z.core.$ZodIssue, part: string): ApiError {
  const found = problemOf(issue);
  const field = found.field || part;
  const reason =
    found.problem === 'invalid' && issue.code !== 'custom'
      ? `is not valid (${issue.message})`
      : failing(found.problem, found.limit).message;
  return new ApiError('invalid_input', { ...found, field, message: `${field} ${reason}` });
}

export function readJsonInput(app: Api): void {
  app.decorateRequest('bodyBytes', 0);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    async (request: FastifyRequest, bytes: Buffer) => {
      request.bodyBytes = bytes.length;
      try {
        return bytes.length === 0 ? undefined : (JSON.parse(utf8.decode(bytes)) as unknown);
      } catch {
        throw new ApiError('invalid_input', {
          field: 'body',
          problem: 'invalid',
          message: 'body is not JSON in UTF-8',
        });
      }
    },
  );
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart = 'body' }) => (data) => {
    const parsed = schema.safeParse(data, { reportInput: true });
    return parsed.success ? { value: parsed.data } : { error: apiErrorFor(parsed.error.issues[0]!, httpPart) };
  });
}
