// Local mode signs in whoever asks, so it answers only to its own names: a web page cannot reach it by DNS rebinding.
import { hostname, networkInterfaces } from 'node:os';
import { ApiError } from '@core/api-error';
import type { Api } from '../context';

const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]'];

function lanNames(): string[] {
  const addresses = Object.values(networkInterfaces()).flatMap((entries = []) => entries.map((entry) => entry.address));
  const name = hostname().toLowerCase();
  return [...addresses, name, `${name}.local`];
}

export function answerOwnNamesOnly(app: Api, lan: boolean): void {
  app.addHook('onRequest', async (request) => {
    const name = request.hostname.toLowerCase();
    if (LOOPBACK_NAMES.includes(name) || (lan && lanNames().includes(name))) return;
    throw new ApiError('not_allowed', { message: 'Local mode answers only to its own host names' });
  });
}
