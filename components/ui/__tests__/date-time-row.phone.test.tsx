// The date row with each phone's own picker.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ConcealedContext } from '@/contexts/ConcealedContext';
import { appState } from '@/tests/phone/doubles/app-state';
import { pickerDialog } from '@/tests/phone/doubles/date-picker';
import { DateTimeRow } from '../DateTimeRow';
import { followDeviceLanguage } from '@/lib/i18n/instance';
import { language } from '@/tests/phone/doubles/localization';

const ios = host.platform === 'ios';
const [onDayChange, onTimeChange] = [jest.fn(), jest.fn()];

function row({ concealed = false, day = '2027-03-14', timed = true } = {}) {
  return (
    <ConcealedContext value={concealed}>
      <DateTimeRow label="Starts" day={day} time={timed ? '02:30' : undefined} {...{ onDayChange, onTimeChange }} />
    </ConcealedContext>
  );
}

const inlinePicker = () =>
  screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && props.displayIOS)[0];
const isOpen = () => Boolean(ios ? inlinePicker() : pickerDialog.shown);
const shown = () => new Date(ios ? inlinePicker()!.props.date : pickerDialog.shown!.options.value);
const open = (name: string) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function pick(moment: Date) {
  if (ios) fireEvent(inlinePicker()!, 'change', { nativeEvent: { timestamp: moment.getTime() } });
  else await act(async () => pickerDialog.pick(moment));
}

// On 14 March 2027 New York's clocks skip 02:30.
beforeEach(() => {
  setTimeZone('America/New_York');
  onDayChange.mockClear();
  onTimeChange.mockClear();
  render(row());
});

test('the date opens on its day, and gives back the local day that was picked', async () => {
  await open('Starts date');
  expect(shown().toDateString()).toBe('Sun Mar 14 2027');
  await pick(new Date(2027, 9, 7, 23, 30));
  expect([onDayChange.mock.calls, onTimeChange.mock.calls]).toEqual([[['2027-10-07']], []]);
});

test('the time opens on its minute, even one that the clocks skip, and gives back HH:mm', async () => {
  await open('Starts time');
  expect(shown().toTimeString()).toMatch(/^02:30/);
  await pick(new Date(2001, 0, 15, 9, 5));
  expect([onDayChange.mock.calls, onTimeChange.mock.calls]).toEqual([[], [['09:05']]]);
});

test.each([
  ['en-US', 'Sun, Mar 14', '2:30 AM', { firstDayOfWeek: 0 }, { is24Hour: false }],
  ['en-GB', 'Sun 14 Mar', '02:30', { firstDayOfWeek: 1 }, { is24Hour: true }],
])("in %s the row and its pickers follow the phone's conventions", async (tag, day, time, dateOptions, timeOptions) => {
  language.tag = tag;
  await act(followDeviceLanguage);
  expect(screen.getByRole('button', { name: 'Starts date' })).toHaveAccessibilityValue({ text: new RegExp(`^${day}`) });
  expect(screen.getByRole('button', { name: 'Starts time' })).toHaveAccessibilityValue({ text: time });
  for (const [name, options] of [
    ['Starts date', dateOptions],
    ['Starts time', timeOptions],
  ] as const) {
    await act(async () => pickerDialog.close());
    await open(name);
    if (ios) expect(inlinePicker()!.props.locale).toBeUndefined();
    else expect(pickerDialog.shown!.options).toMatchObject(options);
  }
  await pick(new Date(2001, 0, 15, 21, 5));
  expect(onTimeChange.mock.calls).toEqual([['21:05']]);
});

test.each([
  ['L18: the lock covers the app', { concealed: true }],
  ['the row loses its time', { timed: false }],
])('the picker closes for good when %s', async (_when, change) => {
  await open('Starts time');
  expect(isOpen()).toBe(true);
  screen.rerender(row(change));
  screen.rerender(row());
  expect(isOpen()).toBe(false);
});

if (ios) {
  test('L18: neither picker is the compact popover, which would float above the lock', async () => {
    await open('Starts date');
    expect(inlinePicker()!.props.displayIOS).toBe('inline');
    await open('Starts time');
    expect(inlinePicker()!.props.displayIOS).toBe('spinner');
  });
} else {
  test.each([
    ['is cancelled', () => pickerDialog.close()],
    ['L18: goes to the background', () => appState.set('background')],
  ])('a dialog that %s changes nothing, and can be opened again', async (_how, end) => {
    await open('Starts date');
    await act(async () => end());
    expect([isOpen(), onDayChange.mock.calls]).toEqual([false, []]);
    appState.set('active');
    await open('Starts date');
    expect(isOpen()).toBe(true);
  });

  test('the dialog outlasts a redraw, but not its row', async () => {
    await open('Starts date');
    const first = pickerDialog.shown;
    screen.rerender(row({ day: '2027-03-15' }));
    expect(pickerDialog.shown).toBe(first);
    screen.unmount();
    expect(isOpen()).toBe(false);
  });
}
