// The last answer of a query is kept in the cache, for as long as the person may see it.
import { isApiError } from '@core/api-error';
import type { Query } from '../api/types';
import { dropDocument, writeDocument } from '../cache/documents';
import type { Account } from './types';

export function isWithdrawn(error: unknown): boolean {
  return isApiError(error, 'not_found', 'not_allowed');
}

/** Keeps `answer` as the query's last answer. */
export async function keepAnswer<Data>(account: Account, { path, spaceId }: Query<Data>, answer: Data): Promise<void> {
  // One record, such as a post opened by a link, names its own space.
  const home = spaceId ?? (answer as { spaceId?: string }).spaceId;
  // An answer that arrives after its space was lost must not bring the space's data back.
  const held = !home || account.state.getState().household.spaces.some(({ id }) => id === home);
  if (held) await writeDocument(account.cache, path, answer, home);
}

export async function fetchAndKeep<Data>(account: Account, query: Query<Data>): Promise<Data> {
  const { path } = query;
  try {
    const answer = await account.request<Data>('GET', path);
    await keepAnswer(account, query, answer);
    return answer;
  } catch (error) {
    if (isWithdrawn(error)) await dropDocument(account.cache, path);
    throw error;
  }
}
