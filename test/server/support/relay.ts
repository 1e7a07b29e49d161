import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP relay in front of PostgreSQL, so that a test can take the database from one server. */
export async function startRelay(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets: Socket[] = [];
  const relay = createServer((near) => {
    const far = connect(Number(target.port || 5432), target.hostname);
    sockets.push(near, far);
    pipeline(near, far, near, () => undefined);
  });
  const open = (port: number) => once(relay.listen(port, '127.0.0.1'), 'listening');
  await open(0);
  const { port } = relay.address() as AddressInfo;

  return {
    url: Object.assign(new URL(databaseUrl), { hostname: '127.0.0.1', port }).href,
    resume: () => open(port),
    stop() {
      relay.close();
      for (const socket of sockets.splice(0)) socket.destroy();
    },
  };
}
