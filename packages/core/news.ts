// A space's news: posts and their comments, and who may change which.
import { z } from 'zod';
import { uuidField } from './fields';
import { LIMITS } from './limits';
import { failing } from './problems';
import { may } from './roles';
import type { Role } from './space';
import { paragraphsOf } from './text';

export const commentSchema = z.object({
  id: z.string(),
  postId: z.string(),
  /** Rises within a post, or for a post within its space; pages are cut by it. */
  seq: z.number(),
  /** Null once that account is deleted. */
  authorId: z.string().nullable(),
  body: z.string(),
  createdAt: z.string(),
});
export type Comment = z.infer<typeof commentSchema>;

export const postSchema = commentSchema.omit({ postId: true }).extend({
  spaceId: z.string(),
  editedAt: z.string().nullable(),
  deleted: z.literal(false),
  commentCount: z.number(),
});
export type Post = z.infer<typeof postSchema>;

function bodyOf(max: number): z.ZodString {
  return paragraphsOf(max).refine(Boolean, failing('required'));
}

/** With an `id` made by the client, sending it twice makes one post, which holds the later text. */
export const postInput = z.object({ id: uuidField.optional(), spaceId: uuidField, body: bodyOf(LIMITS.post) });
export type PostInput = z.infer<typeof postInput>;

export const postEdit = postInput.pick({ body: true });

/** `id` works as it does for a post. */
export const commentInput = z.object({ id: uuidField.optional(), postId: uuidField, body: bodyOf(LIMITS.comment) });
export type CommentInput = z.infer<typeof commentInput>;

export interface Reader {
  userId: string;
  role: Role;
}

type Authored = Pick<Comment, 'authorId'>;

/** A post carries its author's name, so nobody else may reword it. */
export function mayEditPost({ userId, role }: Reader, { authorId }: Authored): boolean {
  return authorId === userId && may(role, 'post');
}

/** Whatever their role has become, people can take back their own post or comment. */
export function mayDeleteWriting({ userId, role }: Reader, { authorId }: Authored): boolean {
  return authorId === userId || may(role, 'manage');
}
