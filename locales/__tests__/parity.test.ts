// Korean and English say the same things with the same placeholders.
import en from '../en';
import ko from '../ko';

function flatten(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const placeholders = (tree: object) =>
  Object.fromEntries(flatten(tree).map(([key, text]) => [key, [...new Set(text.match(/{{.+?}}/g))].sort()]));

const keysWhere = (tree: object, pattern: RegExp) =>
  flatten(tree).flatMap(([key, text]) => (pattern.test(text) ? key : []));

test('both languages have the same keys and placeholders', () => {
  expect(placeholders(ko)).toEqual(placeholders(en));
});

test('no string is empty, and no English one is in Korean', () => {
  expect(keysWhere({ en, ko }, /^\s*$/)).toEqual([]);
  expect(keysWhere(en, /[가-힣]/)).toEqual([]);
});

test('no Korean particle depends on the last letter of a placeholder', () => {
  expect(keysWhere(ko, /}}[’”'"]?(이|가|은|는|을|를|과|와|로|으로|이에요|예요)(?![가-힣])/)).toEqual([]);
});
