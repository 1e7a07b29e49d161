import { DAY_MS } from '@/domain/time';
import { keepHouse } from '../../server/housekeeping';
import { STAMP } from '../support/records';
import { startServer, type TestServer } from '../support/server';
import { requestCode, signIn } from '../support/serverClient';
import { erased, later, manySaved, saved } from './support/changes';
import { aClock, stoppedAfterEach } from './support/servers';

const use = stoppedAfterEach();
const LONG = { notes: 'n'.repeat(2000) };
const TABLES = ['users', 'tokens', 'records', 'sign_in_codes', 'rate_limits'];

async function contentsOf({ context }: TestServer) {
  const columns = TABLES.map((table) => `(SELECT json_agg(t) FROM ${table} t) AS ${table}`);
  return (await context.pool.query(`SELECT ${columns}`)).rows[0];
}

it('ends a page at its size in bytes, and still sends a record that is larger', async () => {
  const dj = await signIn(await use(startServer({ limits: { replyBytes: 5000 } })));
  const tracks = [
    ...manySaved(3, 'Long', LONG),
    saved('Huge', { art: 'a'.repeat(1e5) }),
    saved('Last'),
  ];
  await dj.push(tracks);
  const first = await dj.pull();
  const second = await dj.pull(first.cursor);
  expect([first.changes, second.changes]).toEqual([tracks.slice(0, 3), [tracks[3]]]);
  expect((await dj.pullAll()).changes).toEqual(tracks);
});

it('bounds the winners in a reply, and passes off no loser as stored', async () => {
  const dj = await signIn(await use(startServer({ limits: { replyBytes: 3000 } })));
  const winners = manySaved(3, 'Long', { ...LONG, ...later(1) });
  await dj.push(winners);
  expect(await dj.push(manySaved(3, 'Long'))).toMatchObject([
    { status: 200, winner: winners[0] },
    { status: 200, winner: winners[1] },
    { status: 409, error: { code: 'superseded' } },
  ]);
});

it('lets a full account read, shrink and erase, but not grow', async () => {
  const server = await use(startServer({ limits: { storageBytes: 6000 } }));
  const dj = await signIn(server);
  await dj.push(manySaved(3, 'Long', LONG));

  const sameSize = saved('Long 0', { notes: 'm'.repeat(2000), ...later(1) });
  expect(await dj.push([saved('New'), sameSize, saved('Long 1', LONG)])).toMatchObject([
    { status: 413, error: { code: 'quota_exceeded' } },
    { status: 200 },
    { status: 200 },
  ]);
  expect((await dj.pull()).changes).toEqual([...manySaved(3, 'Long', LONG).slice(1), sameSize]);
  expect(await (await signIn(server)).push([saved('New')])).toMatchObject([{ status: 200 }]);

  await dj.push([erased('Long 2')]);
  expect(await dj.push([saved('New')])).toMatchObject([{ status: 200 }]);
  const { rows } = await server.context.pool.query(`
    SELECT stored_bytes = sum(octet_length(payload)) AS exact
    FROM users JOIN records ON user_id = users.id GROUP BY users.id`);
  expect(rows).toEqual([{ exact: true }, { exact: true }]);
});

it('stores no code, token or IP address, nor an address that never signed in', async () => {
  const server = await use(startServer());
  const { token, user } = await signIn(server);
  const code = await requestCode(server, 'passer-by@example.com');
  const stored = JSON.stringify(await contentsOf(server));
  expect(stored).toContain(user.email);
  for (const secret of [
    token,
    Buffer.from(token).toString('hex'),
    code,
    'passer-by',
    '127.0.0.1',
  ]) {
    expect(stored).not.toContain(secret);
  }
});

it("erases a deleted account's rows", async () => {
  const server = await use(startServer());
  const dj = await signIn(server);
  await dj.push([saved('Glue')]);
  await dj.send('DELETE /account', { code: await requestCode(server, dj.user.email) });
  expect(await contentsOf(server)).toMatchObject({ users: null, tokens: null, records: null });
});

it('clears out what has expired and nothing else, also from two processes at once', async () => {
  const clock = aClock(new Date().toISOString());
  const server = await use(startServer({ clock: clock.now }));
  await (await signIn(server)).push([saved('Glue', { deletedAt: STAMP.updatedAt })]);
  const fresh = await contentsOf(server);
  await keepHouse(server.context);
  expect(await contentsOf(server)).toEqual(fresh);

  clock.advance(90 * DAY_MS);
  await Promise.all([keepHouse(server.context), keepHouse(server.context)]);
  expect(await contentsOf(server)).toMatchObject({
    users: [{ version: 2 }],
    records: [{ is_tombstone: true }],
    tokens: null,
    sign_in_codes: null,
    rate_limits: null,
  });
});
