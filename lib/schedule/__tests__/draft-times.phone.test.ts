import { asAllDay, asTimed, suggestedTimes, withEndClock, withEndDay, withStart } from '../draft-times';

const seoul = (text) => new Date(`${text}+09:00`).toISOString();
const timed = (start, end) => ({ allDay: false, start: seoul(start), end: seoul(end) });
const evening = timed('2027-03-02T22:00', '2027-03-02T23:00');

test('a new schedule starts at the next hour today, in the morning on another day, and never slips into tomorrow', () => {
  const at = (now, day) => suggestedTimes(day, Date.parse(seoul(now))).start;
  expect(at('2027-03-02T07:30', '2027-03-02')).toBe(seoul('2027-03-02T08:00'));
  expect(at('2027-03-02T07:30', '2027-03-09')).toBe(seoul('2027-03-09T09:00'));
  expect(at('2027-03-02T23:30', '2027-03-02')).toBe(seoul('2027-03-02T23:00'));
});

test('moving the start keeps the length', () => {
  expect(withStart(evening, '2027-03-05', '15:30')).toEqual(timed('2027-03-05T15:30', '2027-03-05T16:30'));
  expect(withStart({ allDay: true, start: '2027-02-01', end: '2027-02-03' }, '2027-02-27').end).toBe('2027-03-01');
});

test('an earlier clock time for the end runs overnight, and a later one comes back', () => {
  const overnight = withEndClock(evening, '02:00');
  expect(overnight.end).toBe(seoul('2027-03-03T02:00'));
  expect(withEndClock(overnight, '23:30').end).toBe(seoul('2027-03-02T23:30'));
  expect(withEndClock(withEndDay(evening, '2027-03-06'), '10:00').end).toBe(seoul('2027-03-06T10:00'));
});

test('all day covers the days touched, and switching back restores the times', () => {
  const untilMidnight = timed('2027-03-02T23:00', '2027-03-03T00:00');
  expect(asAllDay(untilMidnight)).toEqual({ allDay: true, start: '2027-03-02', end: '2027-03-02' });
  expect(asTimed(asAllDay(untilMidnight), untilMidnight)).toEqual(untilMidnight);
  const longer = { allDay: true, start: '2027-04-01', end: '2027-04-03' };
  expect(asTimed(longer, evening)).toEqual(timed('2027-04-01T22:00', '2027-04-03T23:00'));
});
