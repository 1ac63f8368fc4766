// Publishes the routes' own schemas as an OpenAPI document.
import fastifySwagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { API_ERRORS } from '@core/api-error';
import type { Api } from '../context';

const apiErrorSchema = z
  .object({
    code: z.enum(Object.keys(API_ERRORS)),
    message: z.string(),
    field: z.string().optional(),
    problem: z.string().optional(),
    limit: z.number().optional(),
  })
  .describe('A refusal');

export async function publishOpenApi(app: Api): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Shared Family Calendar', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) => {
      const { schema, route } = document;
      const security = route.config?.access === 'public' ? [] : [{ session: [] }];
      const response = { ...(schema?.response as object), default: apiErrorSchema };
      return jsonSchemaTransform({ ...document, schema: { ...schema, security, response } });
    },
  });
  app.get('/openapi.json', { schema: { hide: true }, config: { access: 'public' } }, async () => app.swagger());
}
