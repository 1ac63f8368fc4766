// The phone's `fetch` and `WebSocket`. Whatever address the app names, they reach the test's own server.
import { appProcess, forThisProcess, onProcessEnd, whileBusy } from './process';
import { server } from './server';

const NodeSocket = host.require('ws');
const never = new Promise<never>(() => {});
const unreachable = () => new TypeError('Network request failed');
const sockets = new Set<any>();
let mode: 'online' | 'offline' | 'hanging' = 'online';
let traps: { pattern: RegExp; spring(): Promise<void> }[] = [];

/** Patterns match the method and path, as in `PUT /schedules/…`. */
export const network = {
  /** Every request that the app has tried. */
  requests: [] as string[],
  count: (pattern = /./) => network.requests.filter((request) => pattern.test(request)).length,
  goOnline() {
    mode = 'online';
  },
  /** Requests fail at once, and open sockets drop. */
  goOffline() {
    mode = 'offline';
    for (const socket of sockets) socket.terminate();
  },
  /** Requests get no answer until the app gives up on them. */
  hang() {
    network.goOffline();
    mode = 'hanging';
  },
  /** The server carries out the next such request, but the app hears only a failure. */
  loseAnswer(pattern: RegExp) {
    traps.push({ pattern, spring: () => Promise.reject(unreachable()) });
  },
  /** The server carries out the next such request; its answer arrives when the returned function is called. */
  holdAnswer(pattern: RegExp) {
    let release!: () => void;
    const held = new Promise<void>((resolve) => (release = resolve));
    traps.push({ pattern, spring: () => held });
    return release;
  },
};

function pathOf(address: unknown) {
  return String(address).replace(/^\w+:\/\/[^/]+/, '');
}

async function exchange(path: string, { signal: _signal, ...init }: RequestInit) {
  const label = `${init.method ?? 'GET'} ${path}`;
  network.requests.push(label);
  if (mode === 'offline') throw unreachable();
  if (mode === 'hanging') return never;
  const trap = traps.find(({ pattern }) => pattern.test(label));
  traps = traps.filter((other) => other !== trap);
  const [{ ok, status, headers }, text] = await whileBusy(
    host.fetch(server.url + path, init).then(async (answer: Response) => [answer, await answer.text()]),
  );
  await trap?.spring();
  return { ok, status, headers, text: async () => text, json: async () => JSON.parse(text) };
}

function phoneFetch(address: unknown, init: RequestInit = {}) {
  if (!appProcess.alive) return never;
  const aborted = new Promise((_, reject) =>
    init.signal?.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
  return forThisProcess(Promise.race([exchange(pathOf(address), init), aborted]));
}

function firstOf(socket: any, ...events: string[]) {
  return new Promise((resolve) => events.forEach((event) => socket.once(event, resolve)));
}

class PhoneSocket extends NodeSocket {
  constructor(address: string) {
    super(server.url.replace('http', 'ws') + pathOf(address));
    sockets.add(this);
    this.on('close', () => sockets.delete(this));
    // Node throws an error event that has no listener; a phone only goes on to `close`.
    this.on('error', () => {});
    void whileBusy(firstOf(this, 'message', 'close'));
    if (mode !== 'online' || !appProcess.alive) this.terminate();
  }

  emit(event: string, ...args: unknown[]) {
    if (event === 'message') appProcess.calls += 1;
    return super.emit(event, ...args);
  }
}

/** Resolves when every frame that the server has sent so far has arrived. */
export async function drainSockets() {
  const open = [...sockets].filter((socket) => socket.readyState === NodeSocket.OPEN);
  await Promise.all(
    open.map(async (socket) => {
      const listening = socket.listeners('close');
      socket.ping();
      await firstOf(socket, 'pong', 'close');
      for (const added of socket.listeners('close')) if (!listening.includes(added)) socket.off('close', added);
    }),
  );
}

onProcessEnd(() => {
  for (const socket of sockets) {
    Object.assign(socket, { onopen: null, onmessage: null, onerror: null, onclose: null }).terminate();
  }
});

beforeEach(() => {
  mode = 'online';
  traps = [];
  network.requests = [];
  Object.assign(globalThis, { fetch: phoneFetch, WebSocket: PhoneSocket });
});
