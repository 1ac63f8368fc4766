// Amounts as people type them.
import { entryContent } from '../ledger';
import { typedNumber } from '../ledger-rules';
import { problemOf } from '../problems';

function judged(typed: string) {
  const { data, error } = entryContent.shape.amount.safeParse(typedNumber(typed), { reportInput: true });
  return data ?? problemOf(error!.issues[0]!).problem;
}

test.each([
  '12000',
  '12,000',
  '₩12,000',
  '￦ 12,000',
  '\\12000',
  '12000원',
  ' 12 000 원 ',
  '１２，０００',
  '012000',
  '12000.00',
])('%j is 12000', (typed) => expect(judged(typed)).toBe(12000));

test.each([
  ['1', 1],
  ['1,000,000,000', 1_000_000_000],
  [' ', 'required'],
  ['0', 'too_small'],
  ['-5', 'too_small'],
  ['−5,000', 'too_small'],
  ['12.5', 'not_whole'],
  ['1,000,000,001', 'too_large'],
  ['9'.repeat(400), 'too_large'],
  ...['12,50', '12.000', '1e3', '0x10', '1만', '$12', '원', '1²', '①'].map((typed) => [typed, 'invalid']),
])('%j gives %s', (typed, outcome) => expect(judged(typed as string)).toBe(outcome));
