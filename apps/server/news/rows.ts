// Reading posts and comments, for those who may.
import type { SelectQueryBuilder } from 'kysely';
import type { Page } from '@core/fields';
import type { Comment, Post, Reader } from '@core/news';
import { ApiError } from '@core/api-error';
import type { SpaceAction } from '@core/roles';
import type { Db } from '../database/store';
import type { Tables } from '../database/tables';
import { cutPage, PAGE_SIZE } from '../http/paging';
import { requireRole } from '../spaces/access';

type PostRow = Omit<Post, 'deleted'>;

function standingPosts(db: Db): SelectQueryBuilder<Tables, 'posts', PostRow> {
  return db
    .selectFrom('posts')
    .select(['id', 'spaceId', 'seq', 'authorId', 'body', 'createdAt', 'editedAt', 'commentCount'])
    .where('deleted', '=', 0);
}

function postOf(row: PostRow): Post {
  return { ...row, deleted: false };
}

/** A post that is deleted, or in a space that this person cannot see, is not found. */
export async function requirePost(
  db: Db,
  userId: string,
  id: string,
  action: SpaceAction = 'read',
): Promise<{ post: Post; reader: Reader }> {
  const row = await standingPosts(db).where('id', '=', id).executeTakeFirst();
  if (!row) throw new ApiError('not_found');
  const { role } = await requireRole(db, userId, row.spaceId, action);
  return { post: postOf(row), reader: { userId, role } };
}

export async function readPosts(db: Db, userId: string, spaceId: string, before?: number): Promise<Page<Post>> {
  await requireRole(db, userId, spaceId, 'read');
  const rows = await standingPosts(db)
    .where('spaceId', '=', spaceId)
    .$if(before !== undefined, (query) => query.where('seq', '<', before!))
    .orderBy('seq', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return cutPage(rows.map(postOf));
}

export async function readComments(db: Db, userId: string, postId: string, before?: number): Promise<Page<Comment>> {
  await requirePost(db, userId, postId);
  const rows = await db
    .selectFrom('comments')
    .selectAll()
    .where('postId', '=', postId)
    .$if(before !== undefined, (query) => query.where('seq', '<', before!))
    .orderBy('seq', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return cutPage(rows);
}
