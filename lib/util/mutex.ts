// Ways of keeping asynchronous work from overlapping.
export type Mutex = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs each piece of work after those handed in before it, whether they succeeded or not. */
export function createMutex(): Mutex {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => (last = last.then(work, work)) as ReturnType<typeof work>;
}

const named = new WeakMap<object, Record<string, Mutex>>();

/** The same mutex for every call with this owner and name. It goes when the owner does. */
export function mutexOf(owner: object, name: string): Mutex {
  const own = named.get(owner) ?? {};
  named.set(owner, own);
  return (own[name] ??= createMutex());
}

/** Each call is answered by a run that starts after it; calls made while one is waiting share that run. */
export function coalesced<Result>(work: () => Promise<Result>): () => Promise<Result> {
  const mutex = createMutex();
  let waiting: Promise<Result> | null = null;
  return () =>
    (waiting ??= mutex(() => {
      waiting = null;
      return work();
    }));
}
