// The app's process as the doubles see it. Once it is killed, nothing that it asked for is done or answered.
const never = new Promise<never>(() => {});
const endings = new Set<() => void>();
let generation = 0;

export const appProcess = {
  alive: true,
  /** Calls that are on their way and will be answered with no help from the test. */
  busy: 0,
  /** Rises with every call, so that a quiet spell can be told from a gap between two calls. */
  calls: 0,
  /** What the screens threw, if they did. */
  crash: null as unknown,
  start() {
    this.crash = null;
    this.alive = true;
  },
  end() {
    this.alive = false;
    generation += 1;
    for (const ending of endings) ending();
  },
};

beforeEach(() => appProcess.start());

export function onProcessEnd(ending: () => void) {
  endings.add(ending);
}

export function nextTurn() {
  return new Promise<void>((resolve) => host.setImmediate(resolve));
}

/** Gives the outcome to the process that is running now, and to no later one. */
export function forThisProcess<T>(outcome: Promise<T>): Promise<T> {
  const asker = generation;
  return outcome.finally(() => (asker === generation ? undefined : never));
}

export function whileBusy<T>(work: Promise<T>): Promise<T> {
  appProcess.busy += 1;
  appProcess.calls += 1;
  return work.finally(() => (appProcess.busy -= 1));
}

/** Makes an asynchronous native method: it runs on a later turn, after `gate` if there is one. */
export function native<Args extends unknown[], T>(work: (...args: Args) => T, gate?: () => Promise<void> | undefined) {
  return async (...args: Args): Promise<Awaited<T>> => {
    if (!appProcess.alive) return never;
    await forThisProcess(whileBusy(nextTurn()).then(gate));
    return await forThisProcess(Promise.resolve(work(...args)));
  };
}

/** Listeners to a native event, which go with the process. */
export function nativeEvent<Event>() {
  const listeners = new Set<(event: Event) => void>();
  onProcessEnd(() => listeners.clear());
  return {
    listen(listener: (event: Event) => void) {
      const own = (event: Event) => listener(event);
      listeners.add(own);
      return { remove: () => void listeners.delete(own) };
    },
    emit(event: Event) {
      for (const listener of [...listeners]) listener(event);
    },
  };
}
