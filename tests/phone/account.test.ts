// A guardian's consent and deleting an account, with the phone's own check and storage.
import { app, asyncStorage, fill, makePerson, makeSchedule, makeSpace, network, notifications } from './harness';
import { hourFrom, ownerPrompt, screen, secureStore, see, settle, sqlite, tap } from './harness';

test('L29: consent asks for its own check with the lock off, and cancelling creates nothing', async () => {
  const mina = await makePerson();
  const space = await makeSpace(mina);
  const links = async () => (await mina.call('GET', `/child-links?spaceId=${space.id}`)).items;
  await app.launch({ as: mina, link: `/space/${space.id}/child/new` });
  await fill('Child’s name', 'Hana');
  await fill('Birth year', String(new Date().getFullYear() - 8));
  for (const statement of [/^I am this child’s/, /^Their name/, /^They may see/, /^I understand/]) await tap(statement);

  await tap('Consent and get a code');
  await ownerPrompt.cancel();
  expect(await links()).toEqual([]);

  network.loseAnswer(/^POST \/child-links$/);
  await tap('Consent and get a code');
  await ownerPrompt.pass();
  await tap('Retry');
  await ownerPrompt.pass();
  await see(/Hana signs in/);
  expect(await links()).toMatchObject([{ childName: 'Hana', state: 'pending' }]);
  expect(ownerPrompt.asked.map(({ promptMessage }) => promptMessage)).toEqual(
    Array(3).fill('Give consent as the guardian'),
  );
});

test.each(['before', 'after'])('deletion wipes the phone, with its answer %s the first 401', async (order) => {
  const mina = await makePerson();
  await makeSchedule(mina, { ...hourFrom(Date.now() + 3_600_000), reminderMin: 0 });
  await app.launch({ as: mina });
  await tap('Not now');
  const { db } = [...sqlite.files.values()][0]!;
  db.prepare(`INSERT INTO outbox VALUES ('refused', ?, 'schedule', '{}', 1, '{"code":"not_found"}')`).run(mina.user.id);
  expect([asyncStorage.values.has(`lock.${mina.user.id}`), notifications.pending.length]).toEqual([true, 1]);

  await tap('Settings');
  await tap('Delete account');
  await tap('Delete my account');
  await tap('Delete');
  const release = network.holdAnswer(order === 'after' ? /^DELETE \/account/ : /^GET \/schedules/);
  await ownerPrompt.pass();
  await see('Look around a sample household');
  release();
  await settle();

  await see('Your account was deleted');
  for (const table of ['outbox', 'schedules', 'documents'])
    expect(db.prepare(`SELECT * FROM ${table}`).all()).toEqual([]);
  expect(JSON.stringify([...asyncStorage.values, ...secureStore.values])).not.toContain(mina.user.id);
  expect(notifications.pending).toEqual([]);
  expect(screen.queryByText('Retry')).toBeNull();
});
