// The sockets that this process holds, by person, and what signals do to them.
import type { WebSocket } from 'ws';
import { LIVE_SIGNED_OUT, type LiveMessage } from '@core/sync';
import type { Caller } from '../auth/sessions';
import type { Db, Signal } from '../database/store';

/** The standard close code for "try again later". */
export const TRY_AGAIN = 1013;
const SESSIONS_PER_QUERY = 1000;

interface Line {
  socket: WebSocket;
  sessionId: string;
}

export function sendFrame(socket: WebSocket, type: LiveMessage['type']): void {
  socket.send(JSON.stringify({ type } satisfies LiveMessage));
}

export class Lines {
  private readonly byUser = new Map<string, Set<Line>>();

  constructor(private readonly db: Db) {}

  /** Keeps the socket until it closes. */
  add({ id, sessionId }: Caller, socket: WebSocket): void {
    if (socket.readyState !== socket.OPEN) return;
    const line = { socket, sessionId };
    const lines = this.byUser.get(id) ?? new Set<Line>();
    this.byUser.set(id, lines.add(line));
    socket.once('close', () => {
      lines.delete(line);
      if (lines.size === 0) this.byUser.delete(id);
    });
  }

  async deliver({ type, userIds }: Signal): Promise<void> {
    const people = userIds === 'everyone' ? [...this.byUser.keys()] : userIds;
    const lines = people.flatMap((id) => [...(this.byUser.get(id) ?? [])]);
    if (type === 'changed') return lines.forEach(({ socket }) => sendFrame(socket, 'changed'));
    try {
      for (let from = 0; from < lines.length; from += SESSIONS_PER_QUERY) {
        await this.closeSignedOut(lines.slice(from, from + SESSIONS_PER_QUERY));
      }
    } catch (error) {
      // Unchecked sessions prove themselves again by reconnecting.
      for (const { socket } of lines) socket.close(TRY_AGAIN);
      throw error;
    }
  }

  private async closeSignedOut(lines: Line[]): Promise<void> {
    const sessions = await this.db
      .selectFrom('sessions')
      .select('id')
      .where(
        'id',
        'in',
        lines.map((line) => line.sessionId),
      )
      .execute();
    const valid = new Set(sessions.map((session) => session.id));
    for (const { socket, sessionId } of lines) if (!valid.has(sessionId)) socket.close(LIVE_SIGNED_OUT);
  }
}
