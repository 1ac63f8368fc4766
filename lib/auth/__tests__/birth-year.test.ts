import { readBirthYear } from '../birth-year';

test.each(['1985', ' 1985 ', '１９８５', '1985년', '1985 년생'])('"%s" is 1985', (typed) => {
  expect(readBirthYear(typed, 2027)).toBe(1985);
});

test.each(['', '85', '1899', '2028', '19850', '1985.5', '2e03', 'abcd'])('"%s" is no birth year', (typed) => {
  expect(readBirthYear(typed, 2027)).toBeNull();
});
