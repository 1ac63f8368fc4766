// Dates, times, money and failures, as each language shows them. The zone is Seoul.
import { profileInput } from '@core/account';
import { ApiError, API_ERRORS, type ApiErrorCode } from '@core/api-error';
import { NetworkError } from '../api/client';
import { explainError, explainFields, explainProblem } from '../i18n/explain';
import {
  clockText,
  clockValue,
  dayRangeText,
  dayText,
  monthText,
  nearDayText,
  spanText,
  timeRangeText,
  wonText,
} from '../i18n/format';
import { conventions, i18n } from '../i18n/instance';

jest.mock('../device/language', () => ({ deviceLanguage: () => 'en' }));
jest.mock('../device/server-address', () => ({}));

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-06T07:30:00+09:00') });
  conventions.setState(conventions.getInitialState());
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
    ['21 – 27 Feb', '2월 21일 – 27일', () => dayRangeText('2027-02-21', '2027-02-27')],
    ['−₩12,000', '−12,000원', () => wonText(-12_000)],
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

  const at = (clock: string, day = '06') => new Date(`2027-01-${day}T${clock}+09:00`).toISOString();

  test.each([
    ['Wednesday, January 6', '1월 6일 수요일', () => dayText('2027-01-06')],
    ['Tue, Feb 29, 2028', '2028년 2월 29일 (화)', () => dayText('2028-02-29', 'short')],
    ['December 2026', '2026년 12월', () => monthText('2026-12')],
    ['Feb 21 – 27', '2월 21일 – 27일', () => dayRangeText('2027-02-21', '2027-02-27')],
    ['Dec 27, 2026 – Jan 2', '2026년 12월 27일 – 1월 2일', () => dayRangeText('2026-12-27', '2027-01-02')],
    ['12:05 AM', '오전 12:05', () => clockText(at('00:05'))],
    ['12:00 PM', '오후 12:00', () => clockText(at('12:00'))],
    ['15:00', '15:00', () => clockValue(at('15:00'))],
    ['4:30 – 6 PM', '오후 4:30 – 6:00', () => timeRangeText(at('16:30'), at('18:00'))],
    ['11 AM – 12 PM', '오전 11:00 – 오후 12:00', () => timeRangeText(at('11:00'), at('12:00'))],
    ['10 PM – 7 AM', '오후 10:00 – 오전 7:00', () => timeRangeText(at('22:00'), at('07:00', '07'))],
    ['9 AM – 10 AM', '오전 9:00 – 오전 10:00', () => timeRangeText(at('09:00'), at('10:00', '07'))],
    ['8 PM', '오후 8:00', () => timeRangeText(at('20:00'), at('20:00'))],
    ['Wed, Jan 6, 3:00 – 4:00 PM', '1월 6일 (수) 오후 3:00 – 4:00', () => spanText(afternoon)],
  ])('with twelve hours and the month first, %s is %s', async (english, korean, text) => {
    conventions.setState({ hour12: true, monthFirst: true });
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
