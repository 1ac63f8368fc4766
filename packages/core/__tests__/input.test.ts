// What people type: cleaned, counted and refused the same way in the form and on the server.
import fc from 'fast-check';
import type { z } from 'zod';
import { needsGuardian } from '../account';
import { CODE_ALPHABET, typedCode } from '../codes';
import { dayField, instantField, monthField, wholeNumber } from '../fields';
import { problemOf } from '../problems';
import { scheduleInput } from '../schedule';
import { lineOf, paragraphsOf, shortenTo } from '../text';

const SEEDED = { seed: 2027, numRuns: 500 };
const FAMILY = '👨‍👩‍👧‍👦';
const awkwardText = fc.string({
  unit: fc.constantFrom(
    'a',
    ' ',
    '\n',
    '\r',
    '\t',
    '가',
    '\u1100',
    '\u1161',
    '\u0301',
    '\u200b',
    '\u3000',
    '\ufeff',
    '\0',
    '\ud83d',
    FAMILY,
    '🇰🇷',
  ),
  maxLength: 14,
});

function problemWith(schema: z.ZodType, value: unknown) {
  const { error } = schema.safeParse(value);
  return error && problemOf(error.issues[0]).problem;
}

describe('text', () => {
  test('lengths count characters as a person sees them', () => {
    for (const character of ['a', '한', '한'.normalize('NFD'), FAMILY]) {
      expect(problemWith(lineOf(3), ` ${character.repeat(3)} `)).toBeUndefined();
      expect(problemWith(lineOf(3), character.repeat(4))).toBe('too_long');
    }
    expect(problemWith(lineOf(3), `a${'\u0301'.repeat(100)}`)).toBe('too_long');
  });

  test('spacing and Hangul composition do not matter, and markup stays text', () => {
    expect(lineOf(30).parse(`\u3000${'치과'.normalize('NFD')} \n <b>예약</b> `)).toBe('치과 <b>예약</b>');
    expect(paragraphsOf(30).parse(' one\r\n\r\ntwo ')).toBe('one\n\ntwo');
  });

  test.each([
    ['', 'required'],
    [' \u200b\u3164', 'required'],
    ['a\0', 'bad_characters'],
    ['\ud83d', 'bad_characters'],
  ])('%j is refused as %s', (text, problem) => {
    expect(problemWith(lineOf(30), text)).toBe(problem);
  });

  test('what the form accepts, the server accepts unchanged', () => {
    const property = fc.property(awkwardText, fc.constantFrom(lineOf(8), paragraphsOf(8)), (text, schema) => {
      const { success, data } = schema.safeParse(text);
      fc.pre(success);
      expect(schema.parse(data)).toBe(data);
    });
    fc.assert(property, SEEDED);
  });

  test('shortened text is always accepted', () => {
    expect(shortenTo(FAMILY.repeat(5), 3)).toBe(`${FAMILY}${FAMILY}…`);
    const property = fc.property(awkwardText, fc.integer({ min: 1, max: 6 }), (text, max) => {
      expect(problemWith(paragraphsOf(max), shortenTo(text, max))).toBeUndefined();
    });
    fc.assert(property, SEEDED);
  });
});

test('a code reads the same in any case, width or spacing', () => {
  const typedCharacter = fc.record({
    character: fc.constantFrom(...CODE_ALPHABET),
    lower: fc.boolean(),
    wide: fc.boolean(),
    gap: fc.constantFrom('', ' ', '-', '–', '\u3000', '\u200b'),
  });
  const property = fc.property(fc.array(typedCharacter, { minLength: 6, maxLength: 6 }), (characters) => {
    const typed = characters.map(({ character, lower, wide, gap }) => {
      return (
        String.fromCharCode((lower ? character.toLowerCase() : character).charCodeAt(0) + (wide ? 0xfee0 : 0)) + gap
      );
    });
    expect(typedCode.parse(typed.join(''))).toBe(characters.map(({ character }) => character).join(''));
  });
  fc.assert(property, SEEDED);
  expect(problemWith(typedCode, ' - ')).toBe('required');
});

test('dates must exist and lie from 1900 to 2200', () => {
  for (const day of ['1900-01-01', '2028-02-29', '2200-12-31']) expect(dayField.parse(day)).toBe(day);
  for (const day of ['1899-12-31', '2027-02-29', '2201-01-01', '2027-3-2'])
    expect(problemWith(dayField, day)).toBe('bad_date');
  expect([problemWith(monthField, '2027-12'), problemWith(monthField, '2027-13')]).toEqual([undefined, 'bad_date']);
});

test('an instant needs its offset, and is kept in UTC', () => {
  expect(instantField.parse('2027-03-02T07:30:00+09:00')).toBe('2027-03-01T22:30:00.000Z');
  for (const instant of ['2027-03-02T07:30:00', '2027-02-30T00:00:00Z', '1900-01-01T00:00:00+09:00']) {
    expect(problemWith(instantField, instant)).toBe('bad_date');
  }
});

test('a number is refused with its reason', () => {
  expect([0, 1, 1.5, 31, 32].map((value) => problemWith(wholeNumber(1, 31), value))).toEqual([
    'too_small',
    undefined,
    'not_whole',
    undefined,
    'too_large',
  ]);
});

test("a schedule's end is compared with its start as instants, whatever their offsets", () => {
  const schedule = {
    title: 'Call',
    allDay: false,
    start: '2027-03-02T09:00:00+09:00',
    updatedAt: '2027-03-01T00:00:00Z',
  };
  expect(scheduleInput.parse({ ...schedule, end: '2027-03-01T20:00:00-05:00' })).toMatchObject({
    spaceId: null,
    memo: '',
    reminderMin: null,
  });
  expect(problemWith(scheduleInput, { ...schedule, end: '2027-03-02T10:00:00+11:00' })).toBe('before_start');
});

test('under 14 goes by birth year', () => {
  expect([needsGuardian(2013, 2027, true), needsGuardian(2014, 2027)]).toEqual([false, true]);
});
