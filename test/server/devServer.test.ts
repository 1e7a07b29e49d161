import { freePort } from '../../dev/server/network';
import { startDevServer } from '../../dev/server/start';
import { DEV_RECEIPT_PREFIX } from '../../dev/store/receipt';
import { signIn } from '../support/serverClient';
import { createTestDatabase } from '../support/serverDatabase';
import { sharedServer } from './support/servers';

const METRO = 'http://localhost:8081';

const server = sharedServer(async () => {
  // It has to create its database.
  const database = await createTestDatabase();
  await database.drop();
  process.env.DATABASE_URL = database.url;

  const terminal = jest.spyOn(console, 'log').mockImplementation();
  const { port, close } = await startDevServer('127.0.0.1', 0, [METRO]);
  return {
    port,
    url: `http://127.0.0.1:${port}`,
    fetch,
    codeFor: (email: string) => terminal.mock.lastCall?.[0].match(`${email}: (\\d{8})`)[1],
    stop: () => close().then(database.drop),
  };
});

it('prints each code in the terminal, and lets the dev store sell Pro', async () => {
  const dj = await signIn(server);
  const reply = await dj.send('POST /entitlement/verify', {
    receipt: DEV_RECEIPT_PREFIX + dj.user.id,
  });
  expect(reply.body.plan).toBe('pro');
});

it.each([
  [METRO, METRO],
  ['https://example.com', null],
])('answers a page from %s with the allowed origin %s', async (origin, allowed) => {
  const { headers } = await fetch(`${server.url}/sync/push`, {
    method: 'OPTIONS',
    headers: { origin },
  });
  expect(headers.get('Access-Control-Allow-Origin')).toBe(allowed);
});

it('moves on from a port that is busy or spoken for', async () => {
  expect(await freePort('127.0.0.1', server.port, server.port + 1)).toBeGreaterThan(
    server.port + 1,
  );
});
