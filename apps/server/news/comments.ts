// Writing and deleting a comment.
import { randomUUID } from 'node:crypto';
import { ApiError } from '@core/api-error';
import { LIMITS } from '@core/limits';
import { mayDeleteWriting, type Comment, type CommentInput } from '@core/news';
import type { Db } from '../database/store';
import { isReplay, type Write } from '../database/write';
import { idInUse } from '../http/input';
import { requote, unquote } from '../inbox/quotes';
import { addNewsToInboxes, retractNews } from './inbox-items';
import { requirePost } from './rows';

function findComment(db: Db, id: string): Promise<Comment | undefined> {
  return db.selectFrom('comments').selectAll().where('id', '=', id).executeTakeFirst();
}

async function countComment(db: Db, postId: string, change: 1 | -1): Promise<void> {
  await db
    .updateTable('posts')
    .set((eb) => ({ commentCount: eb('commentCount', '+', change) }))
    .where('id', '=', postId)
    .execute();
}

/** The post's author and those who have commented on it are told. */
export async function addComment(
  write: Write,
  authorId: string,
  { id = randomUUID(), postId, body }: CommentInput,
): Promise<Comment> {
  const { db } = write;
  const { post } = await requirePost(db, authorId, postId, 'comment');
  const sent = await findComment(db, id);
  if (sent) {
    if (sent.authorId !== authorId || sent.postId !== postId) throw idInUse();
    await db.updateTable('comments').set({ body }).where('id', '=', id).execute();
    await requote(write, id, body);
    await retractNews(write, post);
    return { ...sent, body };
  }
  // A late retry must not bring back a comment that has since been deleted.
  if (await isReplay(write, authorId, ['comment', id])) throw new ApiError('not_found');
  if (post.commentCount >= LIMITS.commentsPerPost)
    throw new ApiError('too_many_comments', { limit: LIMITS.commentsPerPost });

  const voices = await db
    .selectFrom('comments')
    .select((eb) => ['authorId', eb.fn.max('seq').as('last')])
    .where('postId', '=', postId)
    .groupBy('authorId')
    .execute();
  const seq = Math.max(0, ...voices.map(({ last }) => last)) + 1;
  const comment = { id, postId, seq, authorId, body, createdAt: write.at };
  await db.insertInto('comments').values(comment).execute();
  await countComment(db, postId, 1);
  const to = [post, ...voices].map((voice) => voice.authorId);
  await addNewsToInboxes(write, post, { event: 'comment_added', actorId: authorId, text: body, quotedId: id, to });
  return comment;
}

export async function deleteComment(write: Write, userId: string, id: string): Promise<void> {
  const comment = await findComment(write.db, id);
  if (!comment) throw new ApiError('not_found');
  const { post, reader } = await requirePost(write.db, userId, comment.postId);
  if (!mayDeleteWriting(reader, comment)) throw new ApiError('not_allowed');
  await unquote(write, [id]);
  await write.db.deleteFrom('comments').where('id', '=', id).execute();
  await countComment(write.db, post.id, -1);
  await retractNews(write, post);
}
