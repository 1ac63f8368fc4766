// Closing the server lets open requests finish, but no client can hold it up.
import type { Api } from '../context';

export const GRACE_MS = 5000;
const SWEEP_MS = 50;

export async function shutDown(app: Api): Promise<void> {
  // A connection that is kept alive becomes idle only once its answer has gone out.
  const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  try {
    await app.close();
  } finally {
    clearInterval(sweep);
    clearTimeout(deadline);
  }
}
