// Search on a phone, over its own cache file.
import { app, control, fill, hourFrom, makeFamily, makeSchedule, see, tap } from './harness';

test("a search opens what it finds, and loses a space's schedules with the space", async () => {
  const { mina, jun, space } = await makeFamily();
  const { id } = await makeSchedule(mina, {
    spaceId: space.id,
    title: '도윤 치과검진',
    ...hourFrom('2026-10-07T11:00'),
  });
  await app.launch({ as: jun, link: '/search' });
  await fill('Title or memo', '치과');
  await tap('도윤 치과검진, Wed 7 Oct 2026, 11:00 – 12:00, Our family');
  expect(app.path).toBe(`/schedule/${id}`);
  await app.back();
  await makeSchedule(mina, { spaceId: space.id, title: 'Check-up', memo: '새 치과' });
  await control(/^Check-up, .*, 새 치과$/);
  await mina.call('DELETE', `/spaces/${space.id}/members/${jun.user.id}`);
  await see(/^No schedule matches/);
});
