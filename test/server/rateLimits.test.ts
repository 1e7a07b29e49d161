import { networkOf } from '../../server/http/rateLimit';
import { DEFAULT_LIMITS, type RateName } from '../../server/limits';
import { startServer, type TestServer } from '../support/server';
import { anAddress, call, signIn } from '../support/serverClient';
import { saved } from './support/changes';
import { stoppedAfterEach } from './support/servers';

const use = stoppedAfterEach();

function allowingTwo(rate: RateName, trustedProxies?: number) {
  const rates = { ...DEFAULT_LIMITS.rates, [rate]: { requests: 2, minutes: 10 } };
  return use(startServer({ limits: { rates }, trustedProxies }));
}

async function statusesOf<Input>(
  inputs: Input[],
  send: (input: Input) => Promise<{ status: number }>,
) {
  const statuses = [];
  for (const input of inputs) statuses.push((await send(input)).status);
  return statuses;
}

const askFrom = (server: TestServer) => (ip: string) =>
  call(server, 'POST /auth/code', {
    body: { email: anAddress() },
    headers: { 'X-Forwarded-For': ip },
  });

it('limits codes per address, says how long for, and then allows them again', async () => {
  const server = await allowingTwo('codesPerAddress');
  const ask = (name: string) =>
    call(server, 'POST /auth/code', { body: { email: `${name}@example.com` } });
  expect(await statusesOf(['nina', 'Nina', 'NINA', 'ben'], ask)).toEqual([204, 204, 429, 204]);
  expect(server.mails).toHaveLength(3);

  const refused = await ask('nina');
  expect(refused.code).toBe('rate_limited');
  expect(Number(refused.headers.get('Retry-After'))).toBeCloseTo(600, -2);

  await server.context.pool.query('UPDATE rate_limits SET expire = expire - 600000');
  expect((await ask('nina')).status).toBe(204);
});

it('limits codes per IP address, whatever address a client claims', async () => {
  const server = await allowingTwo('codesPerIp');
  const claims = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];
  expect(await statusesOf(claims, askFrom(server))).toEqual([204, 204, 429]);
});

it('believes a trusted proxy, and not the client behind it', async () => {
  const server = await allowingTwo('codesPerIp', 1);
  const chains = ['192.0.2.1', '192.0.2.8, 192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2'];
  expect(await statusesOf(chains, askFrom(server))).toEqual([204, 204, 429, 204]);
});

it('limits guesses from one IP address at many accounts', async () => {
  const server = await allowingTwo('signInsPerIp');
  const guess = () =>
    call(server, 'POST /auth/signin', { body: { email: anAddress(), code: '12345678' } });
  expect(await statusesOf([1, 2, 3], guess)).toEqual([403, 403, 429]);
});

it('limits receipts per account', async () => {
  const dj = await signIn(await allowingTwo('receiptsPerAccount'));
  const verify = (receipt: string) => dj.send('POST /entitlement/verify', { receipt });
  expect(await statusesOf(['a', 'b', 'c'], verify)).toEqual([501, 501, 429]);
});

it('limits transfers per account, and never an idle poll', async () => {
  const server = await allowingTwo('transfersPerAccount');
  const dj = await signIn(server);
  await dj.push([saved('Glue')]);
  const { cursor } = await dj.pull();
  const routes = ['GET /sync/pull', 'POST /sync/push', `GET /sync/pull?since=${cursor}`];
  expect(await statusesOf(routes, dj.send)).toEqual([429, 429, 200]);
  expect(await (await signIn(server)).push([saved('Glue')])).toMatchObject([{ status: 200 }]);
});

it.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:0:7:a:b:c:d', '2001:db8:0:7'],
  ['2001:0DB8::7:0:0:0:1', '2001:db8:0:7'],
  ['2001:db8::', '2001:db8:0:0'],
  ['::1', '0:0:0:0'],
])('counts %s as the network %s', (ip, network) => expect(networkOf(ip)).toBe(network));
