// Inbox items as each language shows them, and where they lead. The zone is Seoul.
import { INBOX_KINDS, type InboxEvent, type InboxItem } from '@core/inbox';
import { i18n } from '../../i18n/instance';
import { describeInboxItem, inboxTarget } from '../wording';

jest.mock('../../device/language', () => ({ deviceLanguage: () => 'en' }));
jest.mock('../../device/server-address', () => ({}));

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-06T07:30:00+09:00') });
  await i18n.changeLanguage('en');
});
afterEach(() => jest.useRealTimers());

const afternoon = { allDay: false, start: '2027-01-06T06:00:00.000Z', end: '2027-01-06T07:00:00.000Z' };
const item = (event: InboxEvent, rest: Partial<InboxItem> = {}) =>
  ({ event, title: 'Dentist', actorName: 'Jun', detail: {}, ...rest }) as InboxItem;

test.each(['en', 'ko'])('every event has a headline of its own in %s', async (language) => {
  await i18n.changeLanguage(language);
  const said = Object.keys(INBOX_KINDS).map((event) => describeInboxItem(item(event as InboxEvent)).headline);
  expect(new Set(said).size).toBe(said.length);
  expect(said.join()).not.toMatch(/inbox\.|{{/);
});

test('a losing edit shows all that was written', () => {
  const detail = { times: afternoon, written: { memo: 'Bring the card', reminderMin: 0 as const } };
  expect(describeInboxItem(item('edit_lost', { detail })).detail).toBe(
    'You wrote: Dentist · Wed 6 Jan, 15:00 – 16:00\nReminder: At start\nMemo: Bring the card',
  );
});

test.each(['<b>$&</b>', '{{actor}}', '$t(common.save)'])('a name such as %s stays text', (actorName) => {
  expect(describeInboxItem(item('post_added', { actorName })).headline).toBe(`${actorName} posted news`);
});

test('each target has its path', () => {
  const paths = (['schedule', 'space', 'post', 'entry'] as const).map((targetType) =>
    inboxTarget(item('post_added', { targetType, targetId: 'x' })),
  );
  expect(paths).toEqual(['/schedule/x', '/space/x?tab=members', '/post/x', '/ledger']);
});

test('a lost ledger edit opens its own month', () => {
  const entry = { type: 'expense', amount: 1000, date: '2026-11-30' } as const;
  expect(inboxTarget(item('entry_edit_lost', { targetType: 'entry', detail: { entry } }))).toBe(
    '/ledger?month=2026-11',
  );
});

test('a move to another day names both days', () => {
  const detail = {
    formerTimes: afternoon,
    times: { allDay: false, start: '2027-01-08T06:00:00.000Z', end: '2027-01-08T07:00:00.000Z' },
  };
  expect(describeInboxItem(item('schedule_moved', { targetType: 'schedule', detail }))).toMatchObject({
    headline: 'Dentist',
    detail: 'Jun moved a schedule · Wed 6 Jan, 15:00 – 16:00 →\u00a0Fri 8 Jan, 15:00 – 16:00',
  });
});

test('a restore names the time that the server went back to, and opens nothing', () => {
  const restored = item('server_restored', {
    title: '',
    spaceId: null,
    targetType: 'none',
    detail: { restoredTo: afternoon.start },
  });
  expect(describeInboxItem(restored).detail).toMatch(/^It went back to Wed 6 Jan, 15:00\./);
  expect(inboxTarget(restored)).toBeNull();
});
