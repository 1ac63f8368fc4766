import assert from 'node:assert/strict';
import fc from 'fast-check';
import { LOCK_DELAYS } from '../preference';
import { SimulatedPhone } from './simulated-phone';

type Step = (phone: SimulatedPhone) => unknown;

/** Named, so that a failing sequence can be read. */
function step<Value>(
  weight: number,
  name: string,
  values: readonly Value[],
  run: (phone: SimulatedPhone, value: Value) => unknown,
) {
  const named = values.map((value) =>
    Object.assign((phone: SimulatedPhone) => run(phone, value), {
      [fc.toStringMethod]: () => `${name} ${JSON.stringify(value)}`,
    }),
  );
  return { weight, arbitrary: fc.constantFrom<Step>(...named) };
}

const once = [''];
const durations = [1, 1_999, 2_000, 5_000, 29_999, 30_000, 59_999, 60_000, 120_000, 300_000, 3_600_000];
const failures = ['cancelled', 'interrupted', 'notRecognised', 'lockedOut', 'noScreenLock', 'broken'] as const;
const changes = [
  { enabled: true },
  { enabled: false },
  { showText: true },
  ...LOCK_DELAYS.map((delaySeconds) => ({ delaySeconds })),
];

const anyStep = fc.oneof(
  step(12, 'move', ['active', 'active', 'inactive', 'background'] as const, (phone, to) => phone.move(to)),
  step(6, 'wait', durations, (phone, ms) => phone.pass('awake', ms)),
  step(2, 'sleep', durations, (phone, ms) => (phone.move('background'), phone.pass('asleep', ms))),
  step(2, 'set clock', [...durations, ...durations.map((ms) => -ms)], (phone, ms) => phone.pass('shifted', ms)),
  step(7, 'pass', once, (phone) => phone.answer('passed')),
  step(3, 'fail', failures, (phone, outcome) => phone.answer(outcome)),
  step(3, 'late pass', once, (phone) => phone.abandoned.pop()?.answer('passed')),
  step(4, 'press unlock', once, (phone) => phone.lock.send({ type: 'unlockPressed' })),
  step(1, 'lock now', once, (phone) => phone.lockNow()),
  step(2, 'consent', once, (phone) => phone.consent()),
  step(4, 'change', changes, (phone, change) => phone.change(change)),
  step(
    2,
    'storage',
    ['none', 'none', 'unreadable', 'corrupt', 'unwritable'] as const,
    (phone, fault) => (phone.fault = fault),
  ),
  step(1, 'online', [true, false], (phone, online) => (phone.online = online)),
  step(1, 'account', once, (phone) => phone.hearFromAccount()),
  step(2, 'restart by', ['launch', 'launch', 'reinstall', 'signInAfresh'] as const, (phone, way) => phone[way]()),
  step(2, 'link', once, (phone) => phone.openLink()),
);

test('in 10,000 random sequences nothing shows while a check is owed, prompts never overlap and the owner gets in', async () => {
  const seen = { locked: 0, open: 0, covered: 0, loading: 0 };
  const steps = fc.array(anyStep, { minLength: 10, maxLength: 40, size: 'max' });
  const start = fc.tuple(fc.constantFrom(true, true, true, false), fc.constantFrom(...LOCK_DELAYS), fc.boolean());

  const holds = fc.asyncProperty(start, steps, async ([on, delaySeconds, pausesApp], sequence) => {
    const phone = new SimulatedPhone(on, delaySeconds, pausesApp);
    await phone.rest();
    for (const run of sequence) {
      void run(phone);
      await phone.rest();
      seen[phone.view] += 1;
    }

    // Whatever went before, and with storage still as broken as it was, one press and one passed check are enough.
    phone.move('active');
    await phone.rest();
    phone.pass('awake', 5_000);
    phone.lock.send({ type: 'unlockPressed' });
    await phone.rest();
    if (phone.view !== 'open') phone.answer('passed');
    await phone.rest();
    assert.equal(phone.view, 'open');
    assert.equal(phone.pendingLink, undefined);
  });
  await fc.assert(holds, { seed: 20270302, numRuns: 10_000 });

  expect(Math.min(seen.locked, seen.open, seen.covered)).toBeGreaterThan(10_000);
}, 120_000);
