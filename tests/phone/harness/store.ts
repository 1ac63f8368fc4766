// A key-value store of the device that outlives the process, and can be made slow or broken.
import { native } from './process';

export function deviceStore(name: string) {
  let held: Promise<void> | undefined;
  const store = {
    values: new Map<string, string>(),
    /** Keys whose reads or writes reject: `true` for all of them. */
    failing: { reads: false as boolean | RegExp, writes: false as boolean | RegExp },
    /** Holds every call until the returned function is called. */
    hold() {
      let release!: () => void;
      held = new Promise((resolve) => (release = resolve));
      return () => {
        held = undefined;
        release();
      };
    },
    call: <Args extends unknown[], T>(work: (...args: Args) => T) => native(work, () => held),
    read(key: string) {
      check('reads', key);
      return store.values.get(key) ?? null;
    },
    write(key: string, value: string) {
      check('writes', key);
      if (typeof value !== 'string') throw new Error(`${name} holds only strings`);
      store.values.set(key, value);
    },
    remove(key: string) {
      check('writes', key);
      store.values.delete(key);
    },
  };

  function check(kind: 'reads' | 'writes', key: string) {
    const rule = store.failing[kind];
    if (rule === true || (rule && rule.test(key))) throw new Error(`${name} ${kind} are failing`);
  }

  beforeEach(() => {
    held = undefined;
    store.values.clear();
    store.failing = { reads: false, writes: false };
  });
  return store;
}
