// The month's layout, and the Calendar's pages and filters.
import fc from 'fast-check';
import { daysFrom, shiftDay } from '@core/days';
import type { LocalOccurrence } from '../../cache/occurrences';
import { passesFilter } from '../filter';
import { layOutWeek } from '../month-layout';
import { dayAfterStep, pageNumber } from '../periods';
import { placedOn, placeOnDays } from '../placed';

const WEEK = daysFrom('2027-02-07', 7);
const LINES = 4;
const WEEKLY = { rule: 'FREQ=WEEKLY', timeZone: 'Asia/Seoul' };

/** All day, on these columns of the week, which may lie outside it. */
function over(title: string, from: number, to = from, routine = false) {
  const [start, end] = [from, to].map((column) => shiftDay(WEEK[0]!, column));
  return { key: title, title, allDay: true, start, end, repeat: routine ? WEEKLY : null } as LocalOccurrence;
}

function layOut(schedules: LocalOccurrence[], holidays: string[] = []) {
  const placed = placeOnDays(schedules, WEEK[0]!, WEEK[6]!);
  const layout = layOutWeek(placed, WEEK, LINES, (day) => holidays.includes(day));
  const barsIn = (at: number) =>
    layout.bars.filter(({ column, length }) => column <= at && at < column + length).sort((a, b) => a.line - b.line);
  return { ...layout, placed, barsIn, titlesIn: (at: number) => barsIn(at).map((bar) => bar.placed.schedule.title) };
}

test('a day lists all-day schedules first, then the rest by start', () => {
  const timed = (key: string, start: string, end: string) => ({
    key,
    title: '',
    allDay: false,
    start: new Date(start).toISOString(),
    end: new Date(end).toISOString(),
  });
  const list = [
    timed('late', '2027-03-02T15:00', '2027-03-02T16:00'),
    timed('early', '2027-03-01T22:00', '2027-03-02T02:00'),
    { key: 'all', title: '', allDay: true, start: '2027-03-02', end: '2027-03-02' },
  ] as LocalOccurrence[];
  const placed = placeOnDays(list, '2027-03-02', '2027-03-02');
  expect(placed.map(({ schedule }) => schedule.key)).toEqual(['all', 'early', 'late']);
});

test('a trip is one bar, cut at the week’s edge and set under a holiday’s name', () => {
  expect(layOut([over('Busan', -2, 2)], [WEEK[1]!]).bars).toMatchObject([{ line: 1, column: 0, length: 3 }]);
});

test('a full day shows its one-off schedules and counts the routines that it leaves out', () => {
  const routines = ['A', 'B', 'C', 'D'].flatMap((name) => [over(`${name}3`, 3, 3, true), over(`${name}4`, 4, 4, true)]);
  const { titlesIn, hidden } = layOut([...routines, over('Dentist', 3)]);
  expect(titlesIn(3)).toEqual(['Dentist', 'A3', 'B3']);
  expect(titlesIn(4)).toEqual(['A4', 'B4', 'C4', 'D4']);
  expect(hidden).toEqual([0, 0, 0, 2, 0, 0, 0]);
});

test('a yearly birthday is not hidden behind a full day’s appointments', () => {
  const birthday = { ...over('Birthday', 3), repeat: { ...WEEKLY, rule: 'RSCALE=DANGI;FREQ=YEARLY;SKIP=BACKWARD' } };
  const appointments = ['Dentist', 'Haircut', 'Lunch', 'Vet'].map((title) => over(title, 3));
  expect(layOut([...appointments, birthday]).titlesIn(3)).toEqual(['Birthday', 'Dentist', 'Haircut']);
});

test('in any week nothing overlaps, no room is wasted, and every schedule is drawn or counted on each of its days', () => {
  const shapes = fc.array(fc.tuple(fc.integer({ min: -3, max: 8 }), fc.nat(5), fc.boolean()), {
    maxLength: 25,
    size: 'max',
  });
  const holds = fc.property(shapes, fc.subarray(WEEK), (spans, holidays) => {
    const schedules = spans.map(([from, more, routine], index) => over(`S${index}`, from, from + more, routine));
    const { placed, barsIn, counts, hidden } = layOut(schedules, holidays);
    WEEK.forEach((day, column) => {
      const [onDay, bars, top] = [placedOn(placed, day), barsIn(column), Number(holidays.includes(day))];
      const fits = onDay.length <= LINES - top;
      const left = onDay.filter((one) => !bars.some((bar) => bar.placed === one));
      expect(bars).toHaveLength(fits ? onDay.length : LINES - top - 1);
      expect([counts[column], hidden[column]]).toEqual([onDay.length, left.length]);
      expect(new Set(bars.map(({ line }) => line)).size).toBe(bars.length);
      expect(bars.filter(({ line }) => line < top || line >= (fits ? LINES : LINES - 1))).toEqual([]);
      const routineShown = bars.some((bar) => bar.placed.schedule.repeat);
      expect(left.filter(({ schedule }) => routineShown && !schedule.repeat)).toEqual([]);
    });
  });
  fc.assert(holds, { seed: 2027, numRuns: 300 });
});

test('C3: a night is on both of its days, and one that ends at midnight or takes no time on one', () => {
  const timed = (start: string, end: string) =>
    ({ start: new Date(start).toISOString(), end: new Date(end).toISOString(), allDay: false }) as LocalOccurrence;
  const schedules = [
    timed('2027-02-08T22:00', '2027-02-09T02:00'),
    timed('2027-02-08T23:00', '2027-02-09T00:00'),
    timed('2027-02-09T00:00', '2027-02-09T00:00'),
  ];
  expect(placeOnDays(schedules, WEEK[0]!, WEEK[6]!)).toMatchObject([
    { first: '2027-02-08', last: '2027-02-09' },
    { first: '2027-02-08', last: '2027-02-08' },
    { first: '2027-02-09', last: '2027-02-09' },
  ]);
});

test('Mine is what is personal, names me or names nobody', () => {
  const mine = (spaceId: string | null, ...assigneeIds: string[]) =>
    passesFilter({ spaceId, assigneeIds }, 'mine', 'me');
  expect([mine(null), mine('family'), mine('family', 'you', 'me'), mine('family', 'you')]).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test.each(['month', 'week'] as const)('a step is one %s on, and none leads out of the allowed years', (span) => {
  for (const day of ['1999-12-31', '2027-01-31', '2027-12-26']) {
    const next = dayAfterStep(span, day, 1, '2027-02-10')!;
    for (const first of [0, 1, 6]) expect(pageNumber(span, next, first) - pageNumber(span, day, first)).toBe(1);
  }
  expect(dayAfterStep(span, '1900-01-01', -1, '2027-02-10')).toBeUndefined();
  expect(dayAfterStep(span, '2200-12-31', 1, '2027-02-10')).toBeUndefined();
});
