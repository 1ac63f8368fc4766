// A space's posts and their comments.
import type { Page } from '@core/fields';
import { commentInput, postEdit, postInput, type Comment, type Post, type PostInput } from '@core/news';
import { submit, submitNew } from './submit';
import type { Api, Query } from './types';

const postPath = (id: string): string => `/posts/${encodeURIComponent(id)}`;

export function postsOf(spaceId: string): Query<Page<Post>> {
  return { topic: 'news', path: `/posts?spaceId=${spaceId}`, spaceId };
}

export function postById(id: string): Query<Post> {
  return { topic: 'news', path: postPath(id) };
}

export function commentsOn({ id, spaceId }: Post): Query<Page<Comment>> {
  return { topic: 'news', path: `/comments?postId=${id}`, spaceId };
}

/** Sent again with the same `id`, it corrects the post that was made. */
export async function addPost(api: Api, input: Required<PostInput>): Promise<Post> {
  return submit(api, 'POST', '/posts', postInput.parse(input));
}

export async function editPost(api: Api, id: string, body: string): Promise<Post> {
  return submit(api, 'PATCH', postPath(id), postEdit.parse({ body }));
}

export function deletePost(api: Api, id: string): Promise<void> {
  return submit(api, 'DELETE', postPath(id));
}

export async function addComment(api: Api, postId: string, body: string): Promise<Comment> {
  return submitNew(api, '/comments', postId, commentInput.parse({ postId, body }));
}

export function deleteComment(api: Api, id: string): Promise<void> {
  return submit(api, 'DELETE', `/comments/${id}`);
}
