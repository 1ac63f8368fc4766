// Writing, editing and deleting a post.
import { randomUUID } from 'node:crypto';
import { ApiError } from '@core/api-error';
import { mayDeleteWriting, mayEditPost, type Post, type PostInput } from '@core/news';
import type { Write } from '../database/write';
import { idInUse } from '../http/input';
import { requote, unquote } from '../inbox/quotes';
import { requireRole } from '../spaces/access';
import { addNewsToInboxes, retractNews } from './inbox-items';
import { requirePost } from './rows';

export async function editPost(write: Write, userId: string, id: string, body: string): Promise<Post> {
  const { post, reader } = await requirePost(write.db, userId, id);
  if (!mayEditPost(reader, post)) throw new ApiError('not_allowed');
  if (body === post.body) return post;
  const edit = { body, editedAt: write.at };
  await write.db.updateTable('posts').set(edit).where('id', '=', id).execute();
  await requote(write, id, body);
  await retractNews(write, post);
  return { ...post, ...edit };
}

export async function addPost(
  write: Write,
  authorId: string,
  { id = randomUUID(), spaceId, body }: PostInput,
): Promise<Post> {
  const { db } = write;
  await requireRole(db, authorId, spaceId, 'post');
  const sent = await db.selectFrom('posts').select(['authorId', 'spaceId']).where('id', '=', id).executeTakeFirst();
  if (sent && (sent.authorId !== authorId || sent.spaceId !== spaceId)) throw idInUse();
  if (sent) return editPost(write, authorId, id, body);

  const { last } = await db
    .selectFrom('posts')
    .select((eb) => eb.fn.max<number | null>('seq').as('last'))
    .where('spaceId', '=', spaceId)
    .executeTakeFirstOrThrow();
  const row = { id, spaceId, seq: (last ?? 0) + 1, authorId, body, createdAt: write.at, editedAt: null };
  await db.insertInto('posts').values(row).execute();
  await addNewsToInboxes(write, row, { event: 'post_added', actorId: authorId, text: body, quotedId: id });
  return { ...row, deleted: false, commentCount: 0 };
}

/** The text and the comments go. The row stays, so that a late retry cannot bring the post back. */
export async function deletePost(write: Write, userId: string, id: string): Promise<void> {
  const { post, reader } = await requirePost(write.db, userId, id);
  if (!mayDeleteWriting(reader, post)) throw new ApiError('not_allowed');
  await unquote(write, [id]);
  await unquote(write, write.db.selectFrom('comments').select('id').where('postId', '=', id));
  await write.db.deleteFrom('comments').where('postId', '=', id).execute();
  await write.db.updateTable('posts').set({ body: '', commentCount: 0, deleted: 1 }).where('id', '=', id).execute();
  await retractNews(write, post);
  await addNewsToInboxes(write, post, { event: 'post_deleted', actorId: userId, text: '', to: [post.authorId] });
}
