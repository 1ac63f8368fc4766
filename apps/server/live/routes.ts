// The /live WebSocket, which tells a device when to sync.
import fastifyWebsocket from '@fastify/websocket';
import type { WebSocket } from 'ws';
import { isApiError } from '@core/api-error';
import { LIMITS } from '@core/limits';
import { LIVE_BEAT_MS, LIVE_SIGNED_OUT, liveHello, type LiveHello } from '@core/sync';
import { findCaller, sessionExists, type Caller } from '../auth/sessions';
import type { Api, Context } from '../context';
import { transact, type Write } from '../database/write';
import { Connections, sendFrame, TRY_AGAIN } from './connections';

const HELLO_WITHIN_MS = 10_000;
const BAD_FRAME = 1008;

function helloIn(frame: string): LiveHello | undefined {
  try {
    return liveHello.parse(JSON.parse(frame));
  } catch {
    return undefined;
  }
}

/** False when the session has ended. */
async function storePushToken({ db, at }: Write, caller: Caller, { pushToken, platform }: LiveHello): Promise<boolean> {
  if (!(await sessionExists(db, caller))) return false;
  const { id: userId, sessionId } = caller;
  await db
    .deleteFrom('push_tokens')
    .where((eb) => eb('token', '=', pushToken).or('sessionId', '=', sessionId))
    .execute();
  await db.insertInto('push_tokens').values({ token: pushToken, sessionId, userId, platform, updatedAt: at }).execute();
  return true;
}

/** Apps cannot see pings, so they get a `beat`; the server drops a socket that has not answered the last ping. */
function keepBeating(socket: WebSocket): void {
  let answered = true;
  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
    sendFrame(socket, 'beat');
  }, LIVE_BEAT_MS);
  socket.on('pong', () => (answered = true)).once('close', () => clearInterval(timer));
}

export function liveRoutes(app: Api, context: Context): void {
  const connections = new Connections(context.store.db);
  context.store.onSignal((signal) => {
    connections.deliver(signal).catch((err: unknown) => app.log.error({ err }, 'Live sessions could not be checked'));
  });

  async function greet(socket: WebSocket, hello: LiveHello | undefined): Promise<void> {
    if (!hello) return socket.close(BAD_FRAME, 'The first frame must be {sessionToken, pushToken, platform}');
    const caller = await findCaller(context, hello.sessionToken);
    if (!caller) return socket.close(LIVE_SIGNED_OUT);
    context.limiter.take(caller.id);
    if (!connections.hasRoomFor(caller))
      return socket.close(TRY_AGAIN, `A session may hold ${LIMITS.socketsPerSession} sockets`);
    // The line is added before the session is checked again, so no sign-out can fall between the two.
    connections.add(caller, socket);
    if (await transact(context, (write) => storePushToken(write, caller, hello))) sendFrame(socket, 'ready');
    else socket.close(LIVE_SIGNED_OUT);
  }

  app.get('/live', { websocket: true, config: { access: 'public' } }, (socket) => {
    const silence = setTimeout(() => socket.close(BAD_FRAME, 'No first frame'), HELLO_WITHIN_MS);
    keepBeating(socket);
    socket.once('close', () => clearTimeout(silence));
    socket.once('message', (frame) => {
      clearTimeout(silence);
      greet(socket, helloIn(String(frame))).catch((err: unknown) => {
        if (isApiError(err)) return socket.close(TRY_AGAIN, err.message);
        app.log.error({ err }, 'A live connection could not be opened');
        socket.close(TRY_AGAIN);
      });
    });
  });
}

/** Comes before every hook that can refuse a request, so that a refused upgrade is cleaned up. */
export async function acceptSockets(app: Api): Promise<void> {
  await app.register(fastifyWebsocket, {
    options: { maxPayload: 4096 },
    // A polite close would wait half a minute for each phone that has gone out of range.
    preClose: async () => app.websocketServer.clients.forEach((socket) => socket.terminate()),
  });
}
