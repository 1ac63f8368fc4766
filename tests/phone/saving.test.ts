// What a phone adds to saving: touches that land on a spot, links from other apps, and a disk that fills.
import {
  app,
  clock,
  control,
  fill,
  fireEvent,
  linking,
  makeFamily,
  network,
  screen,
  see,
  seeNo,
  settle,
  sqlite,
  tap,
} from './harness';

test('C37: a second touch on the same spot makes no second invite, and a later one does', async () => {
  const { mina, space } = await makeFamily();
  await app.launch({ as: mina, link: `/space/${space.id}?tab=members` });
  async function touchAfter(ms: number) {
    await clock.advance(ms);
    fireEvent.press(await control('Create invite'), { nativeEvent: { pageX: 200, pageY: 400, timestamp: Date.now() } });
    await settle();
    return (await mina.call('GET', `/invites?spaceId=${space.id}`)).items.length;
  }
  expect([await touchAfter(0), await touchAfter(800), await touchAfter(200)]).toEqual([1, 1, 2]);
});

test('C38: a half-typed comment outlives a link to another post', async () => {
  const { mina, jun, space } = await makeFamily();
  const post = (body: string) => jun.call('POST', '/posts', { spaceId: space.id, body });
  const [first, second] = [await post('Picnic on Sunday'), await post('New school term')];
  await app.launch({ as: mina, link: `/post/${first.id}` });
  await fill('Your comment', 'What time shall');
  linking.open(`/post/${second.id}`);
  await see('New school term');
  await app.back();
  expect(screen.getByDisplayValue('What time shall')).toBeTruthy();
});

test('a half-filled form outlives a link that leads nowhere', async () => {
  const { mina } = await makeFamily();
  await app.launch({ as: mina, link: '/schedule/new' });
  await fill('Title', 'Swimming');
  linking.open('/no/such/screen');
  await see(/That link leads nowhere/);
  expect(screen.queryByDisplayValue('Swimming')).toBeNull();
  await tap('Back');
  expect(screen.getByDisplayValue('Swimming')).toBeTruthy();
});

test('a save that the server took counts as saved though the cache fails, and a later sync stores it', async () => {
  const { mina } = await makeFamily();
  await app.launch({ as: mina });
  await tap('Add schedule');
  await tap('Our family');
  await fill('Title', 'Swimming');
  sqlite.failing = /^REPLACE INTO schedules/;
  await tap('Save');
  await seeNo('New schedule');
  await control('Retry');

  sqlite.failing = null;
  await tap('Retry');
  await app.kill();
  network.goOffline();
  await app.launch();
  await control(/^Swimming,.*Our family/);
});
