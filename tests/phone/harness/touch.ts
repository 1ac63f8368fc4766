// What a person does on the screen. Each action waits for its target to appear, then for the app to come to rest.
import { fireEvent, screen } from '@testing-library/react-native';
import { eventually, settle } from './settle';

type Name = string | RegExp;

const CONTROLS = /^(button|link|tab|checkbox|switch|radio|togglebutton|menuitem)$/;

/** The topmost control of that name that a screen reader could reach. */
export function control(name: Name) {
  return eventually(() => {
    // Testing Library also matches any text inside a control, so one that is labelled so comes first.
    const found = screen.getAllByRole(CONTROLS, { name });
    const labels = ({ props }: (typeof found)[0]) => String(props['aria-label'] ?? props.accessibilityLabel);
    const isLabelled = (each: (typeof found)[0]) =>
      typeof name === 'string' ? labels(each) === name : name.test(labels(each));
    return found.findLast(isLabelled) ?? found.at(-1)!;
  });
}

export async function tap(name: Name) {
  const target = await control(name);
  if (target.type === 'RCTSwitch') fireEvent(target, 'valueChange', !target.props.value);
  else fireEvent.press(target);
  await settle();
}

/** Replaces the text of the field with that label. */
export async function fill(label: Name, text: string) {
  const isField = ({ type }: { type: unknown }) => type === 'TextInput';
  fireEvent.changeText(await eventually(() => screen.getAllByLabelText(label).findLast(isField)!), text);
  await settle();
}

export function see(text: Name) {
  return eventually(() => screen.getAllByText(text));
}

export function seeNo(text: Name) {
  return eventually(() => expect(screen.queryAllByText(text)).toHaveLength(0));
}
