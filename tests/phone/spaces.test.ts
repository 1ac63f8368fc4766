// A space's news and members on the phone.
import {
  app,
  fill,
  makeFamily,
  makeSchedule,
  network,
  notifications,
  screen,
  see,
  seeNo,
  sqlite,
  tap,
} from './harness';

test('a post and a comment are made once, though their answers are lost', async () => {
  const { mina, jun, space } = await makeFamily();
  await app.launch({ as: jun, link: `/space/${space.id}?tab=news` });
  await tap('New post');
  await fill('Your news', '소풍 가요 🧺');
  network.loseAnswer(/^POST \/posts$/);
  await tap('Save');
  await tap('Retry');
  await tap(/소풍 가요/);
  await fill('Your comment', 'Bring hats');
  network.loseAnswer(/^POST \/comments$/);
  await tap('Send');
  await tap('Retry');
  await see('1 comment');
  expect(screen.queryByDisplayValue('Bring hats')).toBeNull();
  expect((await mina.call('GET', `/posts?spaceId=${space.id}`)).items).toMatchObject([{ commentCount: 1 }]);
});

test('a removed member’s phone drops the space’s schedules, reminders and news', async () => {
  const { mina, jun, space } = await makeFamily();
  await makeSchedule(mina, { spaceId: space.id, title: 'Swimming', reminderMin: 10 });
  await makeSchedule(jun, { title: 'Dentist', reminderMin: 10 });
  await mina.call('POST', '/posts', { spaceId: space.id, body: `${'Hello. '.repeat(20)}The key is under the pot` });
  await app.launch({ as: jun, link: `/space/${space.id}?tab=news` });
  await tap(/under the pot/);
  await see('Your comment');
  const rowsOf = (table: string) =>
    [...sqlite.files.values()].map(({ db }) => db.prepare(`SELECT * FROM ${table}`).all());
  const stored = () => JSON.stringify(['schedules', 'documents'].map(rowsOf));
  const pending = () => notifications.pending.map(({ title }) => title).sort();
  expect(stored()).toMatch(/Swimming.*under the pot/);
  expect(pending()).toEqual(['Dentist', 'Swimming']);

  await mina.call('DELETE', `/spaces/${space.id}/members/${jun.user.id}`);
  await see(/no longer shared with you/);
  await seeNo(/under the pot/);
  expect(stored()).not.toMatch(/Swimming|under the pot/);
  expect(pending()).toEqual(['Dentist']);
});
