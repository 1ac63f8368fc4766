// Rules and their expansion: the stated cases, and random rules and zones against an independent implementation.
import fc from 'fast-check';
import { RRule } from 'rrule';
import { DAY_MS, dayInMonth, HOUR_MS, MINUTE_MS, shiftDay, shiftMonth, utcDay } from '../days';
import { nextLunarDay } from '../lunar';
import { blankException, expand } from '../occurrences';
import { choiceOf, repeatOf, type RepeatChoice } from '../repeat-choice';
import { repeatInput } from '../repeat-rule';
import type { Series } from '../schedule';
import { datesBetween, fitToRule, nextDates, repeatBefore, repeatFrom, settledTiming, timesOn } from '../series';
import { canonicalZone, instantOf } from '../zone';

const SEEDED = { seed: Number(process.env.FAULT_SEED ?? 2027), numRuns: Number(process.env.FAULT_RUNS ?? 300) };
const [SEOUL, LOS_ANGELES] = ['Asia/Seoul', 'America/Los_Angeles'];
const LUNAR = 'RSCALE=DANGI;FREQ=YEARLY;SKIP=BACKWARD';
const iso = (instant: string | number) => new Date(instant).toISOString();
const allDay = (day: string) => ({ allDay: true, start: day, end: day });
const hours = (start: string, count = 1) => ({
  allDay: false,
  start: iso(start),
  end: iso(Date.parse(start) + count * HOUR_MS),
});

function series(times: ReturnType<typeof allDay>, rule: string, timeZone = SEOUL): Series {
  const repeat = { rule, timeZone };
  return { id: rule, repeat, ...settledTiming({ ...times, repeat }) } as Series;
}

function chosen(day: string, choice: Partial<RepeatChoice>): Series {
  const whole = { unit: 'day', every: 1, weekdays: [], monthlyOn: 'date', ends: null, ...choice } as RepeatChoice;
  return series(allDay(day), repeatOf(whole, allDay(day), SEOUL).rule);
}

const following = (first: Series, count: number) => nextDates(first, count + 1).slice(1);

test('R3: monthly from the 31st falls on the last day of shorter months, and the last Friday is not the fifth', () => {
  expect(following(chosen('2027-01-31', { unit: 'month' }), 3)).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
  const lastFriday = chosen('2027-01-29', { unit: 'month', monthlyOn: 'lastWeekday' });
  expect(following(lastFriday, 3)).toEqual(['2027-02-26', '2027-03-26', '2027-04-30']);
  expect(following(series(allDay('2027-01-31'), 'FREQ=MONTHLY'), 2)).toEqual(['2027-03-31', '2027-05-31']);
});

test('R4: yearly from 29 February falls on the 28th in between', () => {
  expect(following(chosen('2028-02-29', { unit: 'year' }), 4)).toEqual([
    '2029-02-28',
    '2030-02-28',
    '2031-02-28',
    '2032-02-29',
  ]);
});

test('R5: lunar 1/15 follows the Korean table, up to its end', () => {
  const birthday = chosen(nextLunarDay({ month: 1, day: 15 }, '2027-01-07')!, { unit: 'lunarYear' });
  expect(birthday.repeat.rule).toBe(LUNAR);
  expect(nextDates(birthday, 3)).toEqual(['2027-02-21', '2028-02-10', '2029-02-27']);
  expect(nextDates(birthday, 99)).toHaveLength(24);
});

test('R6: a lunar 30th falls on the 29th of a short month, and a leap month gives way to the ordinary one', () => {
  expect(nextDates(series(allDay('2026-05-16'), LUNAR), 3)).toEqual(['2026-05-16', '2027-05-05', '2028-04-24']);
  expect(nextDates(series(allDay('2028-07-02'), LUNAR), 2)).toEqual(['2028-07-02', '2029-06-21']);
});

test('R7: 17:00 in Los Angeles stays 17:00 there across the clock change', () => {
  const saturdays = series(hours('2027-03-06T17:00-08:00'), 'FREQ=WEEKLY', LOS_ANGELES);
  expect(expand([saturdays], [], '2027-03-14', '2027-03-21').map(({ date, start }) => [date, start])).toEqual([
    ['2027-03-13', iso('2027-03-14T10:00+09:00')],
    ['2027-03-20', iso('2027-03-21T09:00+09:00')],
  ]);
});

test('R8: 02:30 is 03:30 on the day that the clocks skip it, also for a series that carries on from that day', () => {
  const nightly = series(hours('2027-03-13T02:30-08:00'), 'FREQ=DAILY', LOS_ANGELES);
  expect(timesOn(nightly, '2027-03-14')).toEqual(hours('2027-03-14T03:30-07:00'));
  const carriedOn = { ...nightly, ...settledTiming({ ...nightly, ...timesOn(nightly, '2027-03-14') }, nightly) };
  for (const each of [nightly, carriedOn]) expect(timesOn(each, '2027-03-15')).toEqual(hours('2027-03-15T02:30-07:00'));
});

test('a night shift keeps both its clock times, and a long occurrence is found from its last day', () => {
  const nights = series(hours('2027-03-06T22:00-08:00', 8), 'FREQ=WEEKLY', LOS_ANGELES);
  expect(timesOn(nights, '2027-03-13').end).toBe(iso('2027-03-14T06:00-07:00'));
  const holiday = series({ allDay: true, start: '2020-07-20', end: '2020-08-20' }, 'FREQ=YEARLY');
  expect(expand([holiday], [], '2027-08-20', '2027-08-20')).toMatchObject([{ start: '2027-07-20' }]);
});

test('R10: an occurrence moved into the next month shows once, there', () => {
  const monthly = series(allDay('2027-01-15'), 'FREQ=MONTHLY');
  const moved = { ...blankException(monthly, '2027-02-15'), changes: allDay('2027-03-10') };
  const startsIn = (first: string, last: string) =>
    expand([monthly], [moved], first, last)
      .map(({ start }) => start)
      .sort();
  expect(startsIn('2027-02-01', '2027-02-28')).toEqual([]);
  for (const first of ['2027-02-01', '2027-03-01'])
    expect(startsIn(first, '2027-03-31')).toEqual(['2027-03-10', '2027-03-15']);
});

test('a series with an unreadable rule or zone shows its first occurrence, and the others are whole', () => {
  const weekly = series(hours('2027-03-02T10:00+09:00'), 'FREQ=WEEKLY');
  const odd = [{ rule: 'FREQ=FORTNIGHTLY' }, { timeZone: 'Mars/Olympus' }].map((part, index) => ({
    ...weekly,
    id: `odd ${index}`,
    repeat: { ...weekly.repeat, ...part },
  }));
  expect(expand([...odd, weekly], [], '2027-03-01', '2027-03-10').map(({ id }) => id)).toEqual([
    'odd 0',
    'odd 1',
    weekly.id,
    weekly.id,
  ]);
});

test.each([
  'FREQ=DAILY;BYHOUR=9',
  'FREQ=MONTHLY;BYDAY=MO;BYSETPOS=1',
  'FREQ=DAILY;COUNT=2;UNTIL=20270301',
  'FREQ=DAILY;COUNT=0',
  'FREQ=DAILY;FREQ=WEEKLY',
  'FREQ=DAILY;UNTIL=20270230',
  'FREQ=WEEKLY;BYDAY=2MO',
  'FREQ=MONTHLY;BYMONTHDAY=32',
  'FREQ=MONTHLY;SKIP=BACKWARD',
  'RSCALE=CHINESE;FREQ=YEARLY',
  'RSCALE=DANGI;FREQ=MONTHLY',
  'INTERVAL=2',
])('%s is refused', (rule) => {
  expect(repeatInput.safeParse({ rule, timeZone: SEOUL }).error?.issues).toMatchObject([
    { path: ['rule'], params: { problem: 'bad_rule' } },
  ]);
});

test('a zone is stored under its current name', () => {
  expect(['US/Pacific', 'asia/seoul', 'Asia/Saigon', 'Asia/Ho_Chi_Minh'].map(canonicalZone)).toEqual([
    LOS_ANGELES,
    SEOUL,
    'Asia/Ho_Chi_Minh',
    'Asia/Ho_Chi_Minh',
  ]);
});

test.each([
  ['h12', 'Europe/Paris'],
  ['h11', 'Europe/Rome'],
  ['h23', 'Europe/Madrid'],
  ['h24', 'Europe/Vienna'],
] as const)(
  'with an Intl that has only `format`, in the %s hour cycle, a month of a daily series takes few calls',
  (hourCycle, timeZone) => {
    const { DateTimeFormat } = Intl;
    const format = jest.fn(
      new DateTimeFormat('en-US', {
        timeZone,
        hourCycle,
        year: 'numeric',
        month: 'numeric',
        day: 'numeric',
        hour: 'numeric',
        minute: 'numeric',
        second: 'numeric',
      }).format,
    );
    const made = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => ({ format }) as never);
    try {
      const daily = series(hours('2017-01-01T00:30+01:00'), 'FREQ=DAILY', timeZone);
      const clocks = expand([daily], [], '2027-07-01', '2027-07-31').map(({ start }) => start.slice(11, 16));
      expect([new Set(clocks), made.mock.calls.length]).toEqual([new Set(['22:30']), 1]);
      expect(format.mock.calls.length).toBeLessThan(15);
      // Enough readings to meet every hour of the clock, midnight and noon among them.
      for (let year = 2000; year < 2100; year++)
        expect(instantOf(Date.UTC(year, 0, 15), timeZone)).toBe(Date.UTC(year, 0, 14, 23));
    } finally {
      made.mockRestore();
    }
  },
);

const ZONES = [
  SEOUL,
  LOS_ANGELES,
  'Europe/London',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
  'Africa/Casablanca',
];
const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const anyDay = fc.nat(3000).map((offset) => shiftDay('2020-01-01', offset));
const someOf = (...values: (string | number)[]) =>
  fc.oneof(fc.constant(''), fc.subarray(values, { minLength: 1, maxLength: 3 }).map(String));

const anyRule = fc.constantFrom('DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY').chain((FREQ) =>
  fc
    .record({
      INTERVAL: fc.constantFrom('', '', 2, 3, 5, 99),
      BYDAY: /MONTH|YEAR/.test(FREQ)
        ? fc.oneof(someOf(...WEEKDAYS), someOf('1MO', '2FR', '5SU', '-1FR', '-2WE'))
        : someOf(...WEEKDAYS),
      BYMONTHDAY: FREQ === 'WEEKLY' ? fc.constant('') : someOf(1, 13, 29, 30, 31, -1, -3),
      BYMONTH: someOf(1, 2, 3, 4, 10, 11, 12),
      WKST: fc.constantFrom('', ...WEEKDAYS),
    })
    .map((parts) =>
      Object.entries({ FREQ, ...parts })
        .flatMap(([name, value]) => (value ? `${name}=${value}` : []))
        .join(';'),
    ),
);

/** RFC 5545's reading of a wall time, by trying the offsets that Intl names on either side of it. */
function referenceConverter(timeZone: string) {
  const { format } = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  const offsetAt = (instant: number) => -Date.parse(`1970-01-01T00:00${format(instant).split('GMT')[1] || 'Z'}`);
  return (wall: number) => {
    const candidates = [wall - 2 * DAY_MS, wall + 2 * DAY_MS].map((near) => wall - offsetAt(near));
    const valid = candidates.filter((instant) => instant + offsetAt(instant) === wall);
    return { instant: valid.length > 0 ? Math.min(...valid) : candidates[0]!, exists: valid.length > 0 };
  };
}

/** The `rrule` package would search an empty rule up to the year 9999, so it is given the same calendar 7,600 years on. */
function referenceWallTimes(rule: string, first: number, last: number): number[] {
  const shift = Date.UTC(9600, 0) - Date.UTC(2000, 0);
  const reference = new RRule({ ...RRule.parseString(rule), dtstart: new Date(first + shift) });
  return reference.between(new Date(first + shift), new Date(last + shift), true).map((date) => date.getTime() - shift);
}

test('random rules in random zones give the instants that the rrule package and Intl give', () => {
  const ending = fc.oneof(
    fc.constant({}),
    fc.record({ count: fc.integer({ min: 1, max: 60 }) }),
    fc.record({ untilHours: fc.nat(24 * 900) }),
  ) as fc.Arbitrary<{ count?: number; untilHours?: number }>;
  const halfHours = fc.oneof(fc.nat(6), fc.nat(47));
  let compared = 0;
  const property = fc.property(
    anyRule,
    fc.constantFrom(...ZONES),
    anyDay,
    halfHours,
    ending,
    fc.nat(500),
    (pattern, zone, day, clock, { count, untilHours }, skipped) => {
      const convert = referenceConverter(zone);
      const wall = Date.parse(day) + clock * 30 * MINUTE_MS;
      fc.pre(convert(wall).exists);
      const until = untilHours === undefined ? Infinity : convert(wall).instant + untilHours * HOUR_MS;
      const counted = count ? `${pattern};COUNT=${count}` : pattern;
      const rule = until === Infinity ? counted : `${pattern};UNTIL=${iso(until).replace(/[-:]|\.000/g, '')}`;
      const [from, to] = [shiftDay(day, skipped - 100), shiftDay(day, skipped + 400)];

      const expected = referenceWallTimes(counted, wall, Date.parse(to) + DAY_MS - 1)
        .filter((time) => utcDay(time) >= from)
        .map((time) => convert(time).instant)
        .filter((instant) => instant <= until);
      const times = hours(iso(convert(wall).instant));
      const stored = fitToRule({ ...times, repeat: { rule, timeZone: zone } }) ? [series(times, rule, zone)] : [];
      const found = expand(stored, [], from, to).filter(({ date }) => from <= date! && date! <= to);
      expect(found.map(({ start }) => start)).toEqual(expected.map(iso));
      compared += expected.length;
    },
  );
  fc.assert(property, SEEDED);
  expect(compared).toBeGreaterThan(2000);
});

const anyChoice = fc.record({
  unit: fc.constantFrom('day', 'week', 'month', 'year', 'lunarYear'),
  every: fc.integer({ min: 1, max: 4 }),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
  monthlyOn: fc.constantFrom('date', 'nthWeekday', 'lastWeekday'),
  ends: fc.constantFrom(null, { after: 8 }, { on: '2049-06-30' }),
});
const anyStart = fc.oneof(
  anyDay,
  anyDay.map((day) => dayInMonth(day.slice(0, 7), 31)),
);

test('a date that a month lacks falls on its last day, at any interval', () => {
  const property = fc.property(anyStart, fc.integer({ min: 1, max: 13 }), (day, every) => {
    const expected = Array.from({ length: 30 }, (_, index) =>
      dayInMonth(shiftMonth(day.slice(0, 7), index * every), Number(day.slice(8))),
    );
    expect(nextDates(chosen(day, { unit: 'month', every }), 30)).toEqual(expected);
  });
  fc.assert(property, SEEDED);
});

test('whatever the form can say reads back, and split at any date keeps exactly its dates', () => {
  const datesOf = (each: Series) => datesBetween(each, '2020-01-01', '2034-12-31');
  const property = fc.property(anyStart, anyChoice, fc.integer({ min: 1, max: 7 }), (day, choice, index) => {
    const times = fitToRule({ ...allDay(day), repeat: repeatOf(choice, allDay(day), SEOUL) })!;
    const whole = chosen(times.start, choice);
    expect(repeatOf(choiceOf(whole)!, whole, SEOUL)).toEqual(whole.repeat);

    const date = nextDates(whole, 8)[index];
    fc.pre(date !== undefined);
    const [before, after] = [
      series(times, repeatBefore(whole, date).rule),
      series(allDay(date), repeatFrom(whole, date, date).rule),
    ];
    expect([...datesOf(before), ...datesOf(after)]).toEqual(datesOf(whole));
    expect(choiceOf(after)).toMatchObject({ unit: choice.unit });
  });
  fc.assert(property, { ...SEEDED, numRuns: SEEDED.numRuns / 2 });
});
