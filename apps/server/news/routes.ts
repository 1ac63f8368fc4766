// A space's posts and their comments.
import { pageOf } from '@core/fields';
import { commentInput, commentSchema, postEdit, postInput, postSchema } from '@core/news';
import type { Api, Context } from '../context';
import { transact } from '../database/write';
import { idParams, noContent } from '../http/input';
import { seqParam } from '../http/paging';
import { addComment, deleteComment } from './comments';
import { addPost, deletePost, editPost } from './posts';
import { readComments, readPosts, requirePost } from './rows';

const postsQuery = postInput.pick({ spaceId: true }).extend({ before: seqParam });
const commentsQuery = commentInput.pick({ postId: true }).extend({ before: seqParam });

export function newsRoutes(app: Api, context: Context): void {
  const { db } = context.store;

  app.get(
    '/posts',
    { schema: { querystring: postsQuery, response: { 200: pageOf(postSchema) } } },
    ({ caller, query }) => readPosts(db, caller.id, query.spaceId, query.before),
  );

  app.post('/posts', { schema: { body: postInput, response: { 200: postSchema } } }, ({ caller, body }) =>
    transact(context, (write) => addPost(write, caller.id, body)),
  );

  app.get(
    '/posts/:id',
    { schema: { params: idParams, response: { 200: postSchema } } },
    async ({ caller, params }) => (await requirePost(db, caller.id, params.id)).post,
  );

  app.patch(
    '/posts/:id',
    { schema: { params: idParams, body: postEdit, response: { 200: postSchema } } },
    ({ caller, params, body }) => transact(context, (write) => editPost(write, caller.id, params.id, body.body)),
  );

  app.get(
    '/comments',
    { schema: { querystring: commentsQuery, response: { 200: pageOf(commentSchema) } } },
    ({ caller, query }) => readComments(db, caller.id, query.postId, query.before),
  );

  app.post('/comments', { schema: { body: commentInput, response: { 200: commentSchema } } }, ({ caller, body }) =>
    transact(context, (write) => addComment(write, caller.id, body)),
  );

  for (const [path, erase] of [
    ['/posts/:id', deletePost],
    ['/comments/:id', deleteComment],
  ] as const) {
    app.delete(path, { schema: { params: idParams, response: noContent } }, async ({ caller, params }, reply) => {
      await transact(context, (write) => erase(write, caller.id, params.id));
      return reply.code(204).send();
    });
  }
}
