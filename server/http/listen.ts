import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface Listener {
  port: number;
  /** Takes no more requests, and gives those under way `graceMs` to finish. */
  close(graceMs?: number): Promise<void>;
}

export async function listen(app: RequestListener, host: string, port: number): Promise<Listener> {
  // Longer than a proxy's idle time and the app's poll, so that neither meets a closing socket.
  const server = createServer({ keepAliveTimeout: 125_000 }, app).listen(port, host);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close(graceMs = 10_000) {
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
      await new Promise((resolve) => server.close(resolve));
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
