// The month and the week on a phone: titles, swiping, and bringing a day's list into view.
import { act } from '@testing-library/react-native';
import { Dimensions, ScrollView, View } from 'react-native';
import {
  app,
  clock,
  control,
  eventually,
  hourFrom,
  makeFamily,
  makeSchedule,
  screen,
  see,
  seeNo,
  settle,
  tap,
  within,
} from './harness';

const PHONE = { width: 360, height: 640, scale: 3, fontScale: 1 };

beforeEach(() => Dimensions.set({ window: PHONE, screen: PHONE }));

/** A screen reader skips what is written in the days, so it is looked for among the hidden. */
function writtenIn(month: string, words: string) {
  return within(screen.getByLabelText(month)).queryAllByText(words, { includeHiddenElements: true });
}

/** Offers one finger's path to the pager as the responder system would, and says whether the pager took it. */
async function drag(right: number, down: number, ms: number): Promise<boolean> {
  const { props } = screen.getByTestId('pager');
  const at = (step: number) => {
    const point = (when: string, share: number) => ({
      [`${when}PageX`]: 180 + right * share,
      [`${when}PageY`]: 300 + down * share,
      [`${when}TimeStamp`]: 1 + ms * share,
    });
    const touch = { touchActive: true, ...point('previous', Math.max(step - 1, 0) / 4), ...point('current', step / 4) };
    const touchHistory = {
      touchBank: [touch],
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: 1 + (ms * step) / 4,
    };
    return { nativeEvent: { touches: [touch] }, touchHistory };
  };
  let taken = false;
  props.onStartShouldSetResponderCapture(at(0));
  for (let step = 1; step <= 4; step++) {
    act(() => {
      if (taken) props.onResponderMove(at(step));
      else if ((taken = props.onMoveShouldSetResponderCapture(at(step)))) props.onResponderGrant(at(step));
    });
  }
  if (taken) act(() => props.onResponderRelease(at(4)));
  await clock.advance(500);
  await settle();
  return taken;
}

test('the month draws titles, turns on a swipe or a flick, and leaves scrolling and a slow nudge alone', async () => {
  const { mina, space } = await makeFamily();
  for (const title of ['A', 'B', 'C', 'D', 'E']) await makeSchedule(mina, { title });
  await makeSchedule(mina, { title: 'Jeju', spaceId: space.id, allDay: true, start: '2027-04-13', end: '2027-04-15' });
  await app.launch({ as: mina, link: '/calendar' });
  await control(/Today, 5 schedules$/);
  expect(['C', 'D', '+2'].map((words) => writtenIn('March 2027', words).length)).toEqual([1, 0, 1]);

  expect(await drag(-40, 200, 200)).toBe(false);
  expect(await drag(-60, 0, 2000)).toBe(true);
  await control('March 2027, choose a month');
  await drag(-200, 10, 2000);
  await control('Wednesday 14 April, 1 schedule');
  expect(writtenIn('April 2027', 'Jeju')).toMatchObject([{ props: { numberOfLines: 1 } }]);
  expect(screen.queryByLabelText('March 2027')).toBeNull();
  await drag(-60, 0, 60);
  await control('May 2027, choose a month');
  await tap('Back to today');
  expect(await control(/Today, 5 schedules$/)).toBeChecked();

  act(() => Dimensions.set({ window: { ...PHONE, fontScale: 2 }, screen: PHONE }));
  expect(['C', '+2'].map((words) => writtenIn('March 2027', words).length)).toEqual([0, 1]);
});

test('a chosen day’s list is scrolled clear of the tabs, and the week lists times and names under Mine too', async () => {
  const { mina, jun, space } = await makeFamily();
  await makeSchedule(mina, { title: 'Pick-up', spaceId: space.id, assigneeIds: [jun.user.id] });
  await makeSchedule(mina, { title: 'Dentist', ...hourFrom('2027-03-04T09:00') });
  await app.launch({ as: mina, link: '/calendar' });
  jest
    .mocked(View.prototype.measureInWindow as View['measureInWindow'])
    .mockImplementationOnce((page) => page(0, 120, 360, 520))
    .mockImplementationOnce((list) => list(16, 660, 328, 110));
  await tap('Thursday 4 March, 1 schedule');
  // The list ends at 770, and the pill begins at 570.
  await eventually(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 208, animated: false }));

  await tap('Week');
  await control('Pick-up, 15:00 – 16:00, Our family, Jun');
  await tap('Mine');
  await seeNo('Pick-up');
  await see('09:00 – 10:00');
  await drag(-200, 0, 300);
  expect(await control('Thursday 11 March, no schedules')).toBeChecked();
});
