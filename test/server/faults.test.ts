import { Client } from 'pg';
import { anAddress, call, clientOf, requestCode, signIn } from '../support/serverClient';
import { later, manySaved, saved, titlesOf } from './support/changes';
import { deploy } from './support/deployment';
import { startRelay } from './support/relay';
import { sharedServer, stoppedAfterEach } from './support/servers';
import { until } from './support/until';

const deployment = sharedServer(deploy);
const use = stoppedAfterEach();

describe('two processes on one database', () => {
  const startBoth = () => Promise.all([use(deployment.start()), use(deployment.start())]);

  it('share codes, tokens and rate limits', async () => {
    const [left, right] = await startBoth();
    const email = anAddress();
    const code = await requestCode(left, email);
    const { token } = (await call(right, 'POST /auth/signin', { body: { email, code } })).body;
    expect((await call(left, 'GET /sync/pull', { token })).status).toBe(200);
    await call(right, 'POST /auth/signout', { token });
    expect((await call(left, 'GET /sync/pull', { token })).status).toBe(401);

    for (const server of [right, left, right, left]) await requestCode(server, email);
    await expect(requestCode(right, email)).rejects.toThrow('rate_limited');
  });

  it('never make a reader miss a record while pushes overlap', async () => {
    const servers = await startBoth();
    const { token } = await signIn(servers[0]);
    const through = (turn: number) => clientOf(servers[turn % 2], token);

    const written = new Set<string>();
    let writers = 4;
    // Large and small batches, so that a push which starts first often finishes last.
    const writing = [300, 1, 100, 3].map(async (size, writer) => {
      for (let round = 0; round < 12; round++) {
        const batch = [...manySaved(size, `${writer}.${round}`), saved('Contested', later(round))];
        await through(writer + round).push(writer % 2 ? batch.reverse() : batch);
        for (const title of titlesOf(batch)) written.add(title);
      }
      writers--;
    });
    const reading = [0, 1].map(async (turn) => {
      const seen = new Set<string>();
      for (let cursor = '', isLast = false; !isLast; turn++) {
        isLast = writers === 0;
        const page = await through(turn).pullAll(cursor);
        for (const title of titlesOf(page.changes)) seen.add(title);
        cursor = page.cursor;
      }
      return [...written].filter((title) => !seen.has(title));
    });

    const [missed] = await Promise.all([Promise.all(reading), ...writing]);
    expect(written.size).toBe(404 * 12 + 1);
    expect(missed).toEqual([[], []]);
  });
});

describe('in the middle of a push', () => {
  const BEFORE = [saved('Glue')];
  const BATCH = [...manySaved(200), saved('Glue', later(1))];
  const BLOCKED =
    'SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))';

  /** Starts a push, and holds it at its last record by locking that row. */
  async function stallPush(server) {
    const dj = await signIn(server);
    await dj.push(BEFORE);
    const holder = new Client(deployment.databaseUrl);
    await holder.connect();
    await use({ stop: () => holder.end() });
    await holder.query('BEGIN');
    await holder.query('SELECT FROM records WHERE user_id = $1 FOR UPDATE', [dj.user.id]);

    const changes = BATCH.map((change, n) => ({ id: `${n}`, ...change }));
    const reply = dj.send('POST /sync/push', { changes }).catch(() => 'no reply');
    const { pid } = await until(async () => (await holder.query(BLOCKED)).rows[0]);
    return {
      dj,
      reply,
      release: () => holder.query('ROLLBACK'),
      endItsConnection: () => holder.query('SELECT pg_terminate_backend($1)', [pid]),
    };
  }

  async function expectCleanRetry(dj) {
    const { changes, cursor } = await dj.pull();
    expect(changes).toEqual(BEFORE);
    await dj.push(BATCH);
    expect((await dj.pull(cursor)).changes).toEqual(BATCH);
  }

  it('a killed server leaves nothing half done', async () => {
    const server = await use(deployment.start());
    const { dj, reply, release } = await stallPush(server);
    await server.stop('SIGKILL');
    expect(await reply).toBe('no reply');
    await release();
    await expectCleanRetry(clientOf(await use(deployment.start()), dj.token));
  });

  it('a database that ends the connection costs only that push', async () => {
    const { dj, reply, release, endItsConnection } = await stallPush(await use(deployment.start()));
    await endItsConnection();
    expect(await reply).toMatchObject({ status: 503, code: 'database_unavailable' });
    await release();
    await expectCleanRetry(dj);
  });

  it('a database that goes away is reported, and used again when it is back', async () => {
    const relay = await use(startRelay(deployment.databaseUrl));
    const server = await use(deployment.start({ DATABASE_URL: relay.url }));
    const { dj, reply, release } = await stallPush(server);
    expect((await call(server, 'GET /health')).status).toBe(200);

    relay.stop();
    const outage = { status: 503, code: 'database_unavailable' };
    expect(await reply).toMatchObject(outage);
    expect(await call(server, 'GET /health')).toMatchObject(outage);
    expect(await dj.send('GET /sync/pull')).toMatchObject(outage);

    await Promise.all([release(), relay.resume()]);
    expect((await call(server, 'GET /health')).status).toBe(200);
    await expectCleanRetry(dj);
  });

  it('a server asked to stop finishes it first', async () => {
    const server = await use(deployment.start());
    const { reply, release } = await stallPush(server);
    const ended = server.stop('SIGTERM');
    await until(() => server.output().includes('Stopping'));
    await release();
    expect(await reply).toMatchObject({ body: { results: BATCH.map(() => ({ status: 200 })) } });
    expect((await ended).status).toBe(0);
  });
});
