import { asAllDay, asTimed, suggestedTimes, untouchedDraft, withEndClock, withEndDay, withStart } from '../draft-times';

const seoul = (text) => new Date(`${text}+09:00`).toISOString();
const timed = (start, end) => ({ allDay: false, start: seoul(start), end: seoul(end) });
const evening = timed('2027-03-02T22:00', '2027-03-02T23:00');

const days = (start, end) => ({ allDay: true, start, end });
const draft = untouchedDraft(evening);

test('C44: a new schedule starts at the next hour, even if that is tomorrow, and in the morning on another day', () => {
  const at = (now, day) => suggestedTimes(day, Date.parse(seoul(now))).start;
  expect(at('2027-03-02T07:30', '2027-03-02')).toBe(seoul('2027-03-02T08:00'));
  expect(at('2027-03-02T07:30', '2027-03-09')).toBe(seoul('2027-03-09T09:00'));
  expect(at('2027-03-02T23:40', '2027-03-02')).toBe(seoul('2027-03-03T00:00'));
});

test('moving the start keeps the length', () => {
  expect(withStart(draft, '2027-03-05', '15:30').times).toEqual(timed('2027-03-05T15:30', '2027-03-05T16:30'));
  expect(withStart(untouchedDraft(days('2027-02-01', '2027-02-03')), '2027-02-27').times.end).toBe('2027-03-01');
});

test('an earlier clock time for the end runs overnight, and a later one comes back', () => {
  const overnight = withEndClock(draft, '02:00');
  expect(overnight.times.end).toBe(seoul('2027-03-03T02:00'));
  expect(withEndClock(overnight, '23:30').times.end).toBe(seoul('2027-03-02T23:30'));
  expect(withEndClock(withEndDay(draft, '2027-03-06'), '10:00').times.end).toBe(seoul('2027-03-06T10:00'));
});

test('a picked end time goes along to another day, and stays until the start passes it', () => {
  const picked = withEndClock(draft, '22:30');
  expect(withStart(picked, '2027-02-22').times).toEqual(timed('2027-02-22T22:00', '2027-02-22T22:30'));
  expect(withStart(picked, '2027-03-02', '20:00').times).toEqual(timed('2027-03-02T20:00', '2027-03-02T22:30'));
  expect(withStart(picked, '2027-03-02', '23:00').times).toEqual(timed('2027-03-02T23:00', '2027-03-02T23:30'));
});

test('a picked end day stays, even while it is before the start, until the start passes it', () => {
  const early = withEndDay(untouchedDraft(days('2027-01-25', '2027-01-25')), '2027-01-22');
  const trip = withStart(withStart(early, '2027-01-24'), '2027-01-20');
  expect(trip.times).toEqual(days('2027-01-20', '2027-01-22'));
  expect(withStart(trip, '2027-02-01').times).toEqual(days('2027-02-01', '2027-02-03'));
});

test('all day covers the days touched, and switching back restores the times', () => {
  const untilMidnight = timed('2027-03-02T23:00', '2027-03-03T00:00');
  expect(asAllDay(untilMidnight)).toEqual({ allDay: true, start: '2027-03-02', end: '2027-03-02' });
  expect(asTimed(asAllDay(untilMidnight), untilMidnight)).toEqual(untilMidnight);
  const longer = { allDay: true, start: '2027-04-01', end: '2027-04-03' };
  expect(asTimed(longer, evening)).toEqual(timed('2027-04-01T22:00', '2027-04-03T23:00'));
});
