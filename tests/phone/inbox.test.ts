// The Inbox on the phone: what the cache and the tray keep, and items that only a newer server knows.
import { markersIn, plantMarkers } from '../markers';
import {
  app,
  control,
  eventually,
  makeFamily,
  makeSchedule,
  network,
  notifications,
  see,
  seeNo,
  sqlite,
  tap,
} from './harness';

function everyCachedRow() {
  return [...sqlite.files.values()].map(({ db }) => {
    const tables = db.prepare(`SELECT name FROM sqlite_master WHERE type = 'table'`).pluck().all();
    return tables.map((name) => db.prepare(`SELECT * FROM "${name}"`).all());
  });
}

test.each(['is removed', 'leaves on another device', 'sees the space deleted'])(
  'C25: when someone %s, a background sync clears the cache, the tray and the reminders',
  async (way) => {
    const { mina, jun, space } = await makeFamily();
    await app.launch({ as: jun, link: '/inbox' });
    const ids = await plantMarkers(mina.call, space.id, Date.now());
    await tap(/Marked post/);
    await see('Marked comment');
    expect(app.path).toBe(`/post/${ids.at(-1)}`);
    await eventually(() => expect(markersIn(notifications.tray)).toContain('post'));
    await app.kill();
    expect(markersIn(everyCachedRow())).toEqual(
      expect.arrayContaining(['comment', 'deleted', 'memo', 'occurrence', 'owner', 'post', 'time']),
    );
    expect(markersIn(notifications.pending)).toContain('title');

    const seat = `/spaces/${space.id}/members/${jun.user.id}`;
    await (way.startsWith('leaves') ? jun : mina).call(
      'DELETE',
      way.endsWith('deleted') ? `/spaces/${space.id}` : seat,
    );
    await app.runBackgroundTask();
    expect(markersIn([everyCachedRow(), notifications.tray, notifications.pending])).toEqual([]);
  },
);

test('C26: a deleted post’s words leave the tray and the kept Inbox, though the tab is never opened', async () => {
  const { mina, jun, space } = await makeFamily();
  await app.launch({ as: jun });
  const post = await mina.call('POST', '/posts', { spaceId: space.id, body: 'Marked post' });
  await mina.call('POST', '/posts', { spaceId: space.id, body: 'Marked other' });
  const held = () => [markersIn(notifications.tray), markersIn(everyCachedRow())];
  await eventually(() =>
    expect(held()).toEqual([
      ['other', 'post'],
      ['other', 'post'],
    ]),
  );
  await mina.call('DELETE', `/posts/${post.id}`);
  await eventually(() => expect(held()).toEqual([['other'], ['other']]));
});

test('C26: deleted or edited words leave the news that was opened earlier, and the rest still opens offline', async () => {
  const { mina, jun, space } = await makeFamily();
  const post = await mina.call('POST', '/posts', { spaceId: space.id, body: 'Marked post' });
  const comment = await mina.call('POST', '/comments', { postId: post.id, body: 'Marked comment' });
  const other = await mina.call('POST', '/posts', { spaceId: space.id, body: 'Marked draft' });
  const link = `/space/${space.id}?tab=news`;
  await app.launch({ as: jun, link });
  await tap(/Marked post/);
  await see('Marked comment');
  await app.kill();
  const heldAfterSync = () => app.runBackgroundTask().then(() => markersIn(everyCachedRow()));

  await mina.call('POST', '/posts', { spaceId: space.id, body: 'Picnic' });
  expect(await heldAfterSync()).toEqual(['comment', 'draft', 'post']);
  await mina.call('DELETE', `/comments/${comment.id}`);
  expect(await heldAfterSync()).toEqual(['draft', 'post']);
  await mina.call('PATCH', `/posts/${other.id}`, { body: 'Marked final' });
  expect(await heldAfterSync()).toEqual(['final', 'post']);
  await mina.call('DELETE', `/posts/${post.id}`);
  expect(await heldAfterSync()).toEqual(['final']);

  network.goOffline();
  await app.launch({ link });
  await see('Marked final');
});

test('a run of additions is one notification, and opens offline though the Inbox was never opened', async () => {
  const { mina, jun, space } = await makeFamily();
  await app.launch({ as: jun });
  await app.kill();
  for (const title of ['Piano', 'Swimming', 'Ballet', 'Judo']) await makeSchedule(mina, { spaceId: space.id, title });
  await app.runBackgroundTask();
  expect(notifications.tray).toMatchObject([{ title: 'Judo and 3 more', body: 'Mina added 4 schedules' }]);

  network.goOffline();
  await app.launch({ link: '/inbox' });
  await tap(/^Unread, Judo and 3 more/);
  await control(/Piano, Mina added a schedule/);
});

test('C39: an event, kind and target that only a newer server knows are shown, announced and opened', async () => {
  const { mina, jun, space } = await makeFamily();
  const phoneFetch = globalThis.fetch;
  globalThis.fetch = async (...request) => {
    const answer = await phoneFetch(...request);
    const text = (await answer.text())
      .replace('"activity","event":"post_added"', '"vote","event":"poll_opened"')
      .replace('"targetType":"post"', '"targetType":"poll"');
    return Object.assign(answer, { text: async () => text, json: async () => JSON.parse(text) });
  };
  await app.launch({ as: jun, link: '/inbox' });
  await mina.call('POST', '/posts', { spaceId: space.id, body: 'Where to?' });
  const title = 'Something changed. Update the app to see more.';
  await eventually(() => expect(notifications.tray).toMatchObject([{ title, body: 'Where to?' }]));

  await makeSchedule(mina, { spaceId: space.id, title: 'Swimming' });
  await see('Swimming');
  await seeNo(/Offline/);
  await tap(new RegExp(`^Unread, ${title}, Where to`));
  expect(app.path).toBe(`/space/${space.id}`);
});
