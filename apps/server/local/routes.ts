// Routes that exist only in local mode.
import { z } from 'zod';
import { proofInput, signedInSchema } from '@core/account';
import { lineOf } from '@core/text';
import type { Api, Context } from '../context';
import { transact } from '../database/write';
import type { LocalIssuer } from './issuer';
import { createSampleHousehold, sampleInput } from './sample';

const tokenInput = proofInput.pick({ provider: true, nonce: true }).extend({ subject: lineOf(100) });

export function localRoutes(app: Api, context: Context, issuer: LocalIssuer): void {
  app.post(
    '/local/token',
    { config: { access: 'public' }, schema: { body: tokenInput, response: { 200: z.object({ token: z.string() }) } } },
    async ({ body }) => ({ token: await issuer.sign(body) }),
  );

  app.post(
    '/local/sample',
    { config: { access: 'public' }, schema: { body: sampleInput, response: { 200: signedInSchema } } },
    ({ body }) => transact(context, (write) => createSampleHousehold(write, body)),
  );
}
