// The sockets that this process holds, by person, and what signals do to them.
import type { WebSocket } from 'ws';
import { LIMITS } from '@core/limits';
import { LIVE_SIGNED_OUT, type LiveMessage } from '@core/sync';
import type { Caller } from '../auth/sessions';
import type { Db, Signal } from '../database/store';

/** The standard close code for "try again later". */
export const TRY_AGAIN = 1013;
const SESSIONS_PER_QUERY = 1000;

interface Connection {
  socket: WebSocket;
  sessionId: string;
}

export function sendFrame(socket: WebSocket, type: LiveMessage['type']): void {
  socket.send(JSON.stringify({ type } satisfies LiveMessage));
}

export class Connections {
  private readonly byUser = new Map<string, Set<Connection>>();

  constructor(private readonly db: Db) {}

  hasRoomFor({ id, sessionId }: Caller): boolean {
    const held = [...(this.byUser.get(id) ?? [])].filter((connection) => connection.sessionId === sessionId);
    return held.length < LIMITS.socketsPerSession;
  }

  /** Keeps the socket until it closes. */
  add({ id, sessionId }: Caller, socket: WebSocket): void {
    if (socket.readyState !== socket.OPEN) return;
    const connection = { socket, sessionId };
    const connections = this.byUser.get(id) ?? new Set<Connection>();
    this.byUser.set(id, connections.add(connection));
    socket.once('close', () => {
      connections.delete(connection);
      if (connections.size === 0) this.byUser.delete(id);
    });
  }

  async deliver({ type, userIds }: Signal): Promise<void> {
    const people = userIds === 'everyone' ? [...this.byUser.keys()] : userIds;
    const connections = people.flatMap((id) => [...(this.byUser.get(id) ?? [])]);
    if (type === 'changed') return connections.forEach(({ socket }) => sendFrame(socket, 'changed'));
    try {
      for (let from = 0; from < connections.length; from += SESSIONS_PER_QUERY) {
        await this.closeSignedOut(connections.slice(from, from + SESSIONS_PER_QUERY));
      }
    } catch (error) {
      // Unchecked sessions prove themselves again by reconnecting.
      for (const { socket } of connections) socket.close(TRY_AGAIN);
      throw error;
    }
  }

  private async closeSignedOut(connections: Connection[]): Promise<void> {
    const sessions = await this.db
      .selectFrom('sessions')
      .select('id')
      .where(
        'id',
        'in',
        connections.map((connection) => connection.sessionId),
      )
      .execute();
    const valid = new Set(sessions.map((session) => session.id));
    for (const { socket, sessionId } of connections) if (!valid.has(sessionId)) socket.close(LIVE_SIGNED_OUT);
  }
}
