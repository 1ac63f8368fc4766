// What keeps a form usable under a phone's keyboard.
import { app, makePerson, screen } from './harness';

test('a multiline field grows rather than scrolls, so that iOS scrolls its page clear of the keyboard', async () => {
  await app.launch({ as: await makePerson(), link: '/schedule/new' });
  expect(screen.getByLabelText('Memo').props).toMatchObject({ multiline: true, scrollEnabled: false });
});
