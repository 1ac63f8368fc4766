// Dates, money, failures and Inbox items, as each language shows them. The zone is Seoul.
import { profileInput } from '@core/account';
import { INBOX_KINDS, type InboxEvent, type InboxItem } from '@core/inbox';
import { ApiError, API_ERRORS, type ApiErrorCode } from '@core/api-error';
import { NetworkError } from '../api/client';
import { explainError, explainFields, explainProblem } from '../i18n/explain';
import { clockText, dayText, monthText, nearDayText, spanText, wonText } from '../i18n/format';
import { describeInboxItem, inboxTarget } from '../inbox/wording';
import { i18n } from '../i18n/instance';

jest.mock('../device/language', () => ({ deviceLanguage: () => 'en' }));
jest.mock('../device/server-address', () => ({}));

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-06T07:30:00+09:00') });
  await i18n.changeLanguage('en');
});
afterEach(() => jest.useRealTimers());

const afternoon = { allDay: false, start: '2027-01-06T06:00:00.000Z', end: '2027-01-06T07:00:00.000Z' };

describe('format', () => {
  test.each([
    ['Wednesday 6 January', '1월 6일 수요일', () => dayText('2027-01-06')],
    ['Wed 6 Jan', '1월 6일 (수)', () => dayText('2027-01-06', 'short')],
    ['Tue 29 Feb 2028', '2028년 2월 29일 (화)', () => dayText('2028-02-29', 'short')],
    ['Monday 25', '25일 월요일', () => dayText('2027-01-25', 'inMonth')],
    ['December 2026', '2026년 12월', () => monthText('2026-12')],
    ['Today', '오늘', () => nearDayText('2027-01-06')],
    ['Yesterday', '어제', () => nearDayText('2027-01-05')],
    ['Wed 6 Jan, 15:00 – 16:00', '1월 6일 (수) 15:00 – 16:00', () => spanText(afternoon)],
    [
      'Wed 6 Jan, 15:00 – Thu 7 Jan, 02:00',
      '1월 6일 (수) 15:00 – 1월 7일 (목) 02:00',
      () => spanText({ ...afternoon, end: '2027-01-06T17:00:00.000Z' }),
    ],
  ])('%s is %s', async (english, korean, text) => {
    expect(text()).toBe(english);
    await i18n.changeLanguage('ko');
    expect(text()).toBe(korean);
  });

  test('C2: a plain date does not move with the zone, and a time does', () => {
    setTimeZone('America/New_York');
    const seen = [spanText({ allDay: true, start: '2027-10-07', end: '2027-10-07' }), clockText(afternoon.start)];
    setTimeZone('Asia/Seoul');
    expect(seen).toEqual(['Thu 7 Oct, All day', '01:00']);
  });

  test('won are grouped and signed', () => {
    expect([0, 999, 1000, -84_000].map((amount) => wonText(amount))).toEqual(['₩0', '₩999', '₩1,000', '−₩84,000']);
    expect([0, 12e9].map((amount) => wonText(amount, { signed: true }))).toEqual(['₩0', '+₩12,000,000,000']);
  });
});

describe('explain', () => {
  test.each(['en', 'ko'])('every refusal has words of its own in %s', async (language) => {
    await i18n.changeLanguage(language);
    const errors = [
      ...Object.keys(API_ERRORS).map((code) => new ApiError(code as ApiErrorCode)),
      new NetworkError(),
      null,
    ];
    const said = errors.map(explainError);
    expect(new Set(said).size).toBe(errors.length);
    expect(said.join()).not.toMatch(/errors\.|{{/);
  });

  test('the form and the server name a field in the same words', () => {
    const local = explainFields(profileInput.safeParse({ displayName: '가'.repeat(31), birthYear: 85 }).error);
    expect(local).toEqual({ displayName: 'Use 30 characters or fewer.', birthYear: 'Enter 1900 or more.' });
    const refused = new ApiError('invalid_input', { field: 'displayName', problem: 'too_long', limit: 30 });
    expect(explainFields(refused)).toEqual({ displayName: local.displayName });
    expect(explainProblem({ field: 'amount', problem: 'too_large', limit: 1e9 })).toBe('Enter 1,000,000,000 or less.');
  });
});

describe('inbox words', () => {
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
      'You wrote: Dentist · Wed 6 Jan, 15:00 – 16:00\nReminder at the start\nMemo: Bring the card',
    );
  });

  test.each(['<b>$&</b>', '{{actor}}', '$t(common.save)'])('a name such as %s stays text', (actorName) => {
    expect(describeInboxItem(item('post_added', { actorName })).headline).toBe(`${actorName} posted news`);
  });

  test('each target has its path', () => {
    const paths = (['schedule', 'space', 'post', 'entry'] as const).map((targetType) =>
      inboxTarget({ targetType, targetId: 'x' }),
    );
    expect(paths).toEqual(['/schedule/x', '/space/x?tab=members', '/post/x', '/ledger']);
  });
});
