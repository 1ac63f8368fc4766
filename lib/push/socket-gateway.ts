// The PushGateway on the backend's own WebSocket. It reconnects by itself until it is unregistered.
import { LIVE_BEAT_MS, LIVE_SIGNED_OUT, type LiveHello, type LiveMessage } from '@core/sync';
import { serverAddress } from '../device/server-address';
import { retryDelay } from './backoff';
import { localGateway, type PushGateway } from './gateway';

export function socketGateway(hello: LiveHello): PushGateway {
  const handlers = localGateway();
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function after(ms: number, work: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(work, ms);
  }

  function hangUp(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function lose(closed?: { code?: number }): void {
    hangUp();
    // The sync that this starts finds out why: no connection, or a session that was revoked.
    if (failures === 0 || closed?.code === LIVE_SIGNED_OUT) handlers.deliver();
    after(retryDelay(failures++), connect);
  }

  function connect(): void {
    const connection = (socket = new WebSocket(`${serverAddress().replace(/^http/, 'ws')}/live`));
    after(2 * LIVE_BEAT_MS, lose);
    connection.onopen = () => connection.send(JSON.stringify(hello));
    connection.onclose = lose;
    connection.onmessage = ({ data }) => {
      failures = 0;
      after(2 * LIVE_BEAT_MS, lose);
      if ((JSON.parse(String(data)) as LiveMessage).type !== 'beat') handlers.deliver();
    };
  }

  return {
    onReceive: handlers.onReceive,
    register(userId) {
      handlers.register(userId);
      hangUp();
      connect();
      return hello.pushToken;
    },
    unregister() {
      handlers.unregister();
      hangUp();
    },
  };
}
