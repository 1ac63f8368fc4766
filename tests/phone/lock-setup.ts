// What the lock's tests share: a locked phone with something private on it, and an honest look at its screen.
import { StyleSheet } from 'react-native';
import { ownerPrompt } from './doubles/local-authentication';
import {
  app,
  asyncStorage,
  clock,
  control,
  makePerson,
  makeSchedule,
  screen,
  see,
  settle,
  tap,
  type Person,
} from './harness';
import { nextTurn } from './harness/process';

export { ownerPrompt };
export const ios = host.platform === 'ios';
export const SECRET = 'Divorce lawyer';
export const UNLOCK = ios ? 'Unlock with Face ID' : 'Unlock with fingerprint';
export const UNLOCK_BY_CODE = ios ? 'Unlock with passcode' : 'Unlock with screen lock';
export const [SECOND, MINUTE] = [1000, 60_000];

type Props = Record<string, any>;
type Drawn = string | { props: Props; children: Drawn[] | null } | Drawn[] | null;

function wordsIn(node: Drawn, shutOut: (props: Props) => boolean): string[] {
  if (node === null) return [];
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap((child) => wordsIn(child, shutOut));
  if (shutOut(node.props)) return [];
  const { accessibilityLabel, 'aria-label': label, value, placeholder } = node.props;
  const own = [accessibilityLabel, label, value, placeholder].filter((text) => typeof text === 'string' && text);
  return [...own, ...wordsIn(node.children, shutOut)];
}

const style = (props: Props) => StyleSheet.flatten(props.style) ?? {};
const words = (shutOut: (props: Props) => boolean) => [...new Set(wordsIn(screen.toJSON() as Drawn, shutOut))];

/** Each goes by the properties that this platform obeys, and by no others. */
export const onScreen = {
  mounted: () => words(() => false),
  visible: () => words((props) => style(props).opacity === 0 || style(props).display === 'none'),
  touchable: () => words((props) => (props.pointerEvents ?? style(props).pointerEvents) === 'none'),
  spoken: () =>
    words(
      (props) =>
        props['aria-hidden'] ||
        (ios ? props.accessibilityElementsHidden : props.importantForAccessibility === 'no-hide-descendants'),
    ),
};

function reachable() {
  return [...new Set([...onScreen.visible(), ...onScreen.touchable(), ...onScreen.spoken()])];
}

const leavesOf = (value: unknown): string[] =>
  typeof value === 'string' ? [value] : Object.values(value as object).flatMap(leavesOf);
const {
  settings: _settings,
  offer: _offer,
  turnedOn: _turnedOn,
  gap: _gap,
  ...lockScreenWords
} = require('@/locales/en/lock').default;
const LOCK_WORDS = [...leavesOf(lockScreenWords), 'Open Settings'];

/** The lock screen is up, and nothing else can be seen, touched or heard. */
export function expectLocked() {
  expect(onScreen.visible()).toContain('Locked');
  expect(reachable().filter((text) => !LOCK_WORDS.includes(text))).toEqual([]);
}

export function expectCovered() {
  expect(reachable()).toEqual([]);
  expect(screen.getByTestId('curtain')).toHaveStyle({ backgroundColor: '#EDEAE4' });
}

export function expectOpen(text = SECRET) {
  expect(screen.queryByTestId('curtain')).toBeNull();
  for (const sense of [onScreen.visible, onScreen.touchable, onScreen.spoken])
    expect(sense().join('\n')).toContain(text);
}

/** All that `look` finds in any frame while `action` runs. */
export async function everSeen(look: () => string[], action: () => Promise<unknown>) {
  const seen = new Set<string>();
  let running = true;
  const done = action().finally(() => (running = false));
  do {
    await nextTurn();
    if (app.running) look().forEach((text) => seen.add(text));
  } while (running);
  await done;
  return [...seen].join('\n');
}

export const preferenceKey = ({ user }: Person) => `lock.${user.id}`;
export const storedPreference = (person: Person) => JSON.parse(asyncStorage.values.get(preferenceKey(person))!);

/** Mina, with the secret on today's list and the app closed. */
export async function phoneWithSecret() {
  const mina = await makePerson();
  const schedule = await makeSchedule(mina, { title: SECRET });
  await app.signInAs(mina);
  return { mina, schedule };
}

/** The same, with the lock on, launched and unlocked. No prompt has been counted yet. */
export async function unlockedPhone(delaySeconds = 60) {
  const scene = await phoneWithSecret();
  const preference = { enabled: true, delaySeconds, showText: false, offered: true, unsent: false, offBy: null };
  asyncStorage.values.set(preferenceKey(scene.mina), JSON.stringify(preference));
  await app.launch();
  await ownerPrompt.pass();
  await see(SECRET);
  await clock.advance(3 * SECOND);
  ownerPrompt.asked = [];
  return scene;
}

export async function stayAway(ms: number) {
  await app.leave();
  await clock.advance(ms);
  await app.return();
}

/** Locks by staying away, and cancels the prompt that follows. */
export async function lockByAbsence() {
  await stayAway(2 * MINUTE);
  await ownerPrompt.cancel();
}

export async function unlock() {
  await tap(/^Unlock/);
  await ownerPrompt.pass();
}

/** Opens a new session on the phone, as the sign-in screen would. */
export async function signInAgain(person: Person) {
  const again = await makePerson('Mina', person.subject);
  await app.runtime.session.begin(again);
  await settle();
  return again;
}

export const accountFlag = async (person: Person) => (await person.call('GET', '/me')).user.lockEnabled;

export async function isChecked(name: string) {
  await settle();
  const { props } = await control(name);
  return props['aria-checked'] ?? props.accessibilityState.checked;
}

export const reasonsAsked = () => ownerPrompt.asked.map(({ promptMessage }) => promptMessage);
