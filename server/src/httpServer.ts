import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { StartupError } from './config';
import { MINUTE_MS } from './utils/time';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_POLL_INTERVAL_MS = 100;

/** Starts `server` and returns its port. */
export async function startListening(
  server: Server,
  port: number,
  host?: string,
): Promise<number> {
  // Longer than the 60 s idle timeout of common load balancers, which otherwise reuse a closing socket.
  server.keepAliveTimeout = 65_000;
  // A 4 MB upload chunk takes this long at 20 kbit/s.
  server.requestTimeout = 30 * MINUTE_MS;
  await once(server.listen(port, host), 'listening').catch((error: Error) => {
    throw new StartupError(
      `Cannot listen on port ${port} (${error.message}). Set PORT to another.`,
    );
  });
  return (server.address() as AddressInfo).port;
}

/** Stops accepting connections, and waits a bounded time for the requests in progress. */
export async function stopListening(server: Server): Promise<void> {
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_POLL_INTERVAL_MS,
  );
  const deadlineTimer = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}
