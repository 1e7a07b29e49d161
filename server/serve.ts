import type { RequestListener } from 'node:http';
import type { Context } from './context';
import { startHousekeeping } from './housekeeping';
import { listen, type Listener } from './http/listen';

/** Listens and keeps house. Closing lets both finish, then releases the database. */
export async function serve(
  app: RequestListener,
  context: Context,
  host: string,
  port: number,
): Promise<Listener> {
  const listener = await listen(app, host, port);
  const stopHousekeeping = startHousekeeping(context);
  return {
    port: listener.port,
    async close(graceMs) {
      await Promise.all([listener.close(graceMs), stopHousekeeping()]);
      await context.pool.end();
    },
  };
}
