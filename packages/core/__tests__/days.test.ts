// Day maths, in the zones where it goes wrong.
import fc from 'fast-check';
import * as days from '../days';

declare const setTimeZone: (zone?: string) => void;
afterEach(() => setTimeZone());

const SEEDED = { seed: 2027, numRuns: 200 };
const ZONES = ['Asia/Seoul', 'America/New_York', 'America/Santiago', 'Australia/Lord_Howe', 'Pacific/Kiritimati'];
const anyDay = fc.integer({ min: 0, max: 100_000 }).map((offset) => days.shiftDay('1901-01-01', offset));

function timed(start: string | number, end: string | number, id = 'a') {
  return { id, title: '', allDay: false, start: new Date(start).toISOString(), end: new Date(end).toISOString() };
}
function daysTouched(schedule: ReturnType<typeof timed>, range = days.daysFrom('2027-03-01', 4)) {
  const { first, last } = days.daysTouched(schedule);
  return range.filter((day) => first <= day && day <= last);
}

test('C1: at 07:30 in Seoul today is the local date', () => {
  expect(days.localDayOf(new Date('2027-03-02T07:30+09:00'))).toBe('2027-03-02');
});

test.each(ZONES)('C2: an all-day schedule keeps its days in %s', (zone) => {
  setTimeZone(zone);
  const schedule = { id: 'a', title: '', allDay: true, start: '2027-10-07', end: '2027-10-08' };
  expect(daysTouched(schedule, days.weekAround('2027-10-07'))).toEqual(['2027-10-07', '2027-10-08']);
});

test('C3: 22:00 to 02:00 is on both days, and 23:00 to 00:00 on one', () => {
  expect(daysTouched(timed('2027-03-02T22:00', '2027-03-03T02:00'))).toEqual(['2027-03-02', '2027-03-03']);
  expect(daysTouched(timed('2027-03-02T23:00', '2027-03-03T00:00'))).toEqual(['2027-03-02']);
  expect(daysTouched(timed('2027-03-03T00:00', '2027-03-03T00:00'))).toEqual(['2027-03-03']);
});

test("C4: a day's reminder across the clock change rings 24 real hours earlier", () => {
  setTimeZone('America/New_York');
  const schedule = timed('2027-03-14T09:00', '2027-03-14T10:00');
  expect(days.ringsAt({ ...schedule, reminderMin: 1440 })).toBe(Date.parse('2027-03-13T08:00-05:00'));
  expect(days.ringsAt({ ...schedule, reminderMin: null })).toBeNull();
  // An all-day one keeps to 09:00 on either side of the change.
  const allDay = ([0, 10, 1440] as const).map((reminderMin) =>
    days.ringsAt({ allDay: true, start: '2027-03-14', reminderMin }),
  );
  expect(allDay).toEqual(
    ['2027-03-14T09:00-04:00', '2027-03-14T09:00-04:00', '2027-03-13T09:00-05:00'].map(Date.parse),
  );
});

test('check 9, C23: a day beyond the end of a month is its last day', () => {
  const months = ['2027-01', '2027-02', '2027-03', '2028-02', '2100-02'];
  expect(months.map((month) => days.dayInMonth(month, 30))).toEqual([
    '2027-01-30',
    '2027-02-28',
    '2027-03-30',
    '2028-02-29',
    '2100-02-28',
  ]);
  expect(days.dayInMonth('2027-02', 5)).toBe('2027-02-05');
});

test.each(ZONES)('in %s a schedule is on exactly the local days from its start to its last moment', (zone) => {
  setTimeZone(zone);
  const aroundClockChanges = fc.constantFrom('2027-03-12', '2027-04-02', '2027-09-03', '2027-10-01', '2027-11-05');
  const property = fc.property(aroundClockChanges, fc.nat(144), fc.nat(96), (day, offset, length) => {
    const start = Date.parse(day) + offset * 30 * days.MINUTE_MS;
    const end = start + length * 30 * days.MINUTE_MS;
    const [first, last] = [days.localDayOf(start), days.localDayOf(Math.max(start, end - 1))];
    const range = days.daysFrom(days.shiftDay(day, -2), 10);
    const touched = daysTouched(timed(start, end), range);
    expect(touched).toEqual(days.daysFrom(first, days.daysApart(first, last) + 1));
    const opens = (each: string) => days.localMidnight(each).getTime();
    const overlaps = (each: string) =>
      start < opens(days.shiftDay(each, 1)) && (end > opens(each) || start >= opens(each));
    expect(touched).toEqual(range.filter(overlaps));
  });
  fc.assert(property, SEEDED);
});

test("a month's grid is whole weeks from Sunday, with none to spare", () => {
  const property = fc.property(anyDay.map(days.monthOfDay), (month) => {
    const grid = days.weeksCovering(month);
    expect([new Date(grid[0]).getUTCDay(), grid.length % 7]).toEqual([0, 0]);
    expect(grid.slice(0, 7)).toContain(`${month}-01`);
    expect(grid.slice(-7)).toContain(days.lastDayOf(month));
    expect(days.shiftMonth(days.shiftMonth(month, 13), -13)).toBe(month);
  });
  fc.assert(property, SEEDED);
});
