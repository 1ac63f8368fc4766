// Posts and comments.
import { randomUUID } from 'node:crypto';
import { serverForTests } from '../../__tests__/harness';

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
