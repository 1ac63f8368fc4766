// Korean holidays over HTTP, and the file in which a host adds to them.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { HolidayList } from '@core/holidays';
import { serverForTests } from '../../__tests__/harness';
import { settingsFrom } from '../../settings';
import { loadHolidays } from '../list';

const folder = mkdtempSync(path.join(tmpdir(), 'holidays-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileOf(text: string | Buffer) {
  writeFileSync(path.join(folder, 'holidays.json'), text);
  return path.join(folder, 'holidays.json');
}

const ADDED = {
  '2099-01-01': ['1월 1일'],
  '2099-04-05': ['식목일'],
  '2026-06-03': [],
  '2026-06-04': ['임시공휴일'.normalize('NFD')],
};
const server = serverForTests(() => ({
  holidaysFile: settingsFrom({ HOLIDAYS_FILE: fileOf(`\ufeff${JSON.stringify(ADDED)}`) }).holidaysFile,
}));

async function served(prefix: string) {
  const { years, items }: HolidayList = await (await server.visitor.signIn()).ok('GET', '/holidays');
  return { years, items: items.filter(({ date }) => date.startsWith(prefix)) };
}

test("2027 has the gazette's 24 days, with Seollal, Labour Day and their substitutes", async () => {
  const { items } = await served('2027');
  expect(items).toHaveLength(24);
  expect(
    items.slice(1, 8).map(({ date, name, shortName, substitute }) => [date, shortName.ko, name.en, substitute]),
  ).toEqual([
    ['2027-02-06', '설날 연휴', 'Seollal holiday', false],
    ['2027-02-07', '설날', 'Seollal', false],
    ['2027-02-08', '설날 연휴', 'Seollal holiday', false],
    ['2027-02-09', '대체공휴일', 'Seollal (substitute day)', true],
    ['2027-03-01', '삼일절', 'Independence Movement Day', false],
    ['2027-05-01', '노동절', 'Labour Day', false],
    ['2027-05-03', '대체공휴일', 'Labour Day (substitute day)', true],
  ]);
});

test('every day of the gazette has an English name and short ones, and two on one day are both named', () => {
  const { items } = loadHolidays();
  const unfit = items.filter(
    ({ name, shortName }) => name.en.includes('Public holiday') || shortName.ko.length > 5 || shortName.en.length > 10,
  );
  expect(unfit).toEqual([]);
  expect(items.find(({ date }) => date === '2025-05-05')!.name.ko).toBe('어린이날, 부처님 오신 날');
});

test("the host's file adds a year, and adds or removes a day of a known one", async () => {
  const { years, items } = await served('2099');
  expect([years.includes(2099), years.includes(2098)]).toEqual([true, false]);
  expect(items.map(({ name }) => name)).toEqual([
    { ko: '새해 첫날', en: 'New Year’s Day' },
    { ko: '식목일', en: 'Public holiday' },
  ]);
  expect((await served('2026-06')).items.map(({ name }) => name.en)).toEqual([
    'Temporary public holiday',
    'Memorial Day',
  ]);
});

test.each([
  ['{"2028-02-30": ["설날"]}', /2028-02-30/],
  ['{"2028-01-26": "설날"}', /2028-01-26/],
  ['{"2028', /in JSON/],
  [Buffer.from([0x22, 0xbc, 0xb3, 0x22]), /not valid for encoding/],
])('a bad file is refused with its name and its fault: %s', (text, fault) => {
  const file = fileOf(text);
  expect(() => loadHolidays(file)).toThrow(`HOLIDAYS_FILE ${file}`);
  expect(() => loadHolidays(file)).toThrow(fault);
});
