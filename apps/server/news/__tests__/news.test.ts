// Posts and comments.
import { randomUUID } from 'node:crypto';
import { serverForTests } from '../../__tests__/harness';
import { LIMITS } from '@core/limits';
import { refused } from '../../__tests__/client';

const server = serverForTests();

test('a retry makes no second post or comment, and cannot undo a deletion', async () => {
  const { mum, dad, spaceId } = await server.family();
  const post = { id: randomUUID(), spaceId, body: '<script>Picnic</script>' };
  const comment = { id: randomUUID(), postId: post.id, body: 'Yes' };
  for (let round = 0; round < 2; round++) {
    await dad.ok('POST', '/posts', post);
    await mum.ok('POST', '/comments', comment);
  }
  expect((await mum.ok('GET', `/posts?spaceId=${spaceId}`)).items).toMatchObject([{ ...post, commentCount: 1 }]);
  expect((await mum.send('PATCH', `/posts/${post.id}`, { body: 'Reworded' })).status).toBe(403);
  expect((await dad.send('DELETE', `/comments/${comment.id}`)).status).toBe(403);
  await mum.ok('DELETE', `/comments/${comment.id}`);
  expect(await mum.ok('GET', `/posts/${post.id}`)).toMatchObject({ commentCount: 0 });
  expect((await mum.send('POST', '/comments', comment)).status).toBe(404);
  await mum.ok('DELETE', `/posts/${post.id}`);
  expect((await dad.send('POST', '/posts', post)).status).toBe(404);
  expect(await mum.eventsOf(post.id)).toEqual(['post_added']);
  expect(await dad.eventsOf(post.id)).toEqual(['comment_added', 'post_deleted']);
});

test('news is paged, and closed to a removed member', async () => {
  const { mum, dad, spaceId } = await server.family();
  for (let n = 1; n <= 31; n++) await mum.ok('POST', '/posts', { spaceId, body: `Post ${n}` });
  const { items, next } = await dad.ok('GET', `/posts?spaceId=${spaceId}`);
  expect(await dad.ok('GET', `/posts?spaceId=${spaceId}&before=${next}`)).toMatchObject({
    items: [{ body: 'Post 1' }],
    next: null,
  });
  await mum.ok('DELETE', `/spaces/${spaceId}/members/${dad.id}`);
  for (const path of [`/posts?spaceId=${spaceId}`, `/posts/${items[0].id}`, `/comments?postId=${items[0].id}`]) {
    expect((await dad.send('GET', path)).status).toBe(404);
  }
});

test('Inboxes follow an edit, and keep nothing of what is deleted', async () => {
  const { mum, dad, spaceId } = await server.family();
  const aunt = await server.visitor.signIn('Aunt');
  await mum.bringIn(aunt, spaceId);
  const post = await mum.ok('POST', '/posts', { spaceId, body: 'The door code is 1234' });
  const comment = (body: string) => dad.ok('POST', '/comments', { postId: post.id, body });
  const [rude] = [await comment('Rude'), await comment('Kind')];
  const titles = async (reader: typeof mum, id = post.id) => (await reader.newsOf(id)).map(({ title }) => title);
  const stampOf = async (reader: typeof mum) => (await reader.sync()).stamps.inbox;
  await mum.ok('DELETE', `/spaces/${spaceId}/members/${aunt.id}`);

  const before = await stampOf(dad);
  await mum.ok('PATCH', `/posts/${post.id}`, { body: 'The new code is 5678' });
  expect(await titles(dad)).toEqual(['The new code is 5678']);
  expect(await stampOf(dad)).not.toBe(before);
  expect(await titles(aunt)).toEqual([]);

  await dad.ok('DELETE', `/comments/${rude.id}`);
  expect(await titles(mum)).toEqual(['', 'Kind']);
  const other = await mum.ok('POST', '/posts', { spaceId, body: 'Picnic' });
  await mum.ok('DELETE', `/posts/${post.id}`);
  expect([await titles(mum), await titles(dad), await titles(dad, other.id)]).toEqual([['', ''], [''], ['Picnic']]);
  await mum.ok('DELETE', `/spaces/${spaceId}`);
  expect(await titles(dad, other.id)).toEqual([]);
});

test('an author who is now a viewer can delete their post, but not reword it or delete another’s', async () => {
  const { mum, dad, spaceId } = await server.family();
  const [hers, his] = await Promise.all(
    [mum, dad].map((author) => author.ok('POST', '/posts', { spaceId, body: 'Hi' })),
  );
  await mum.ok('PATCH', `/spaces/${spaceId}/members/${dad.id}`, { role: 'viewer' });
  expect((await dad.send('PATCH', `/posts/${his.id}`, { body: 'Hello' })).status).toBe(403);
  expect((await dad.send('DELETE', `/posts/${hers.id}`)).status).toBe(403);
  expect((await dad.send('DELETE', `/posts/${his.id}`)).status).toBe(204);
});

test('a post at its limit takes no further comment, but still answers a retry', async () => {
  const { mum, spaceId } = await server.family();
  const post = await mum.ok('POST', '/posts', { spaceId, body: 'Hi' });
  await server.db
    .updateTable('posts')
    .set({ commentCount: LIMITS.commentsPerPost - 1 })
    .where('id', '=', post.id)
    .execute();
  const last = { id: randomUUID(), postId: post.id, body: 'Last' };
  await mum.ok('POST', '/comments', last);
  expect(await mum.send('POST', '/comments', { ...last, id: randomUUID() })).toEqual(refused(409, 'too_many_comments'));
  expect(await mum.ok('POST', '/comments', last)).toMatchObject(last);
});
