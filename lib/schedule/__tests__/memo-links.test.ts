import { memoParts } from '../memo-links';

const urlsIn = (memo: string) => memoParts(memo).flatMap(({ url }) => url ?? []);

test.each([
  ['See https://school.example/trip?day=2&bus=3.', ['https://school.example/trip?day=2&bus=3']],
  ['Https://school.example (or www.club.example/a)', ['https://school.example', 'https://www.club.example/a']],
  [
    'https://school.example에서 신청, http://map.example/x1로 오세요',
    ['https://school.example', 'http://map.example/x1'],
  ],
  ['https://wiki.example/설날_(명절)', ['https://wiki.example/설날_(명절)']],
  ['선생님 010-1234-5678로 연락, 학원 02)123-4567', ['tel:01012345678', 'tel:021234567']],
  ['01012345678 / 031 123 4567 / 1588-1234', ['tel:01012345678', 'tel:0311234567', 'tel:15881234']],
  ['+82 10-1234-5678, +1 (213) 555-0123', ['tel:+821012345678', 'tel:+12135550123']],
  ['(213) 555-0123 or 213.555.0124.', ['tel:2135550123', 'tel:2135550124']],
  ['javascript:alert(1) file:///notes sms:1 familycalendar://settings intent://x', []],
  ['2027-03-02 15:00, 12,000원, 계좌 110-234-567890, 352-0123-4567-89, 012-3456-7890-12, 현관 1234', []],
])('%s', (memo, urls) => {
  expect(urlsIn(memo)).toEqual(urls);
  expect(
    memoParts(memo)
      .map(({ text }) => text)
      .join(''),
  ).toBe(memo);
});
