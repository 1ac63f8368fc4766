// Short forms of names.
import { givenNameOf, initialsOf } from '../names';

test.each([
  ['김민준', '민준', '민준'],
  ['김 민서', '민서', '민서'],
  ['남궁하늘', '하늘', '하늘'],
  ['하나', '하나', '하나'],
  ['할머니', '할머니', '할'],
  ['이모부', '이모부', '이'],
  ['서준맘', '서준맘', '서'],
  ['mina', 'mina', 'M'],
  ['Kim Minjun', 'Kim Minjun', 'KM'],
  ['👩‍👧 Mum', '👩‍👧 Mum', '👩‍👧'],
])('%s is %s for short, and %s on an avatar', (name, given, initials) => {
  expect([givenNameOf(name), initialsOf(name)]).toEqual([given, initials]);
});
