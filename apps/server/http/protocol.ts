// Refuses an app that is too old to be safe, before its request can change anything.
import { ApiError } from '@core/api-error';
import { OLDEST_PROTOCOL, PROTOCOL_HEADER } from '@core/protocol';
import type { Api } from '../context';

export function requireProtocol(app: Api): void {
  app.addHook('onRequest', async ({ headers }) => {
    const named = headers[PROTOCOL_HEADER];
    if (named === undefined) return;
    if (!/^\d+$/.test(String(named))) {
      const message = `${PROTOCOL_HEADER} is not a whole number`;
      throw new ApiError('invalid_input', { field: PROTOCOL_HEADER, problem: 'not_whole', message });
    }
    if (Number(named) < OLDEST_PROTOCOL) throw new ApiError('upgrade_required');
  });
}
