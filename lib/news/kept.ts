// Keeps the words of edited and deleted posts and comments out of the cache, whether or not the news is opened again.
import { postsOf } from '../api/news';
import { readDocument, writeDocument } from '../cache/documents';
import { fetchAndKeep } from '../sync/answers';
import { readPosition } from '../sync/pull';
import type { Account } from '../sync/types';

const RECONCILED_AT = 'news retraction';

/** A step of each sync. Single posts and their comments go. Each kept list of posts is fetched again, for use offline. */
export async function reconcileKeptNews(account: Account): Promise<void> {
  const { cache } = account;
  const { stamps, spaceIds } = (await readPosition(cache))!;
  if (stamps.retraction === (await readDocument(cache, RECONCILED_AT))) return;
  await cache.run(`DELETE FROM documents WHERE key LIKE '/posts/%' OR key LIKE '/comments?%'`);
  for (const posts of spaceIds.map(postsOf)) {
    if (await readDocument(cache, posts.path)) await fetchAndKeep(account, posts);
  }
  await writeDocument(cache, RECONCILED_AT, stamps.retraction);
}
