import { readFileSync } from 'node:fs';
import { parseChange } from '@/domain/api';
import { accounts, takenAt } from '../fixtures/v1/server.json';
import { startServer } from '../support/server';
import { clientOf, signIn } from '../support/serverClient';
import { saved } from './support/changes';
import { aClock, sharedServer } from './support/servers';

const dump = readFileSync(require.resolve('../fixtures/v1/server.sql'), 'utf8');
const server = sharedServer(() => startServer({ dump, clock: aClock(takenAt).now }));

describe.each(accounts)('in a database from version 1.0, $user.email', (account) => {
  const { user, token, cursor, proExpiresAt, changes } = account;

  it('finds the same account, plan and records', async () => {
    const dj = await signIn(server, user.email);
    const pulled = await dj.pullAll();
    expect(dj.user).toEqual(user);
    expect(pulled.proExpiresAt).toBe(proExpiresAt);
    expect(pulled.changes.map(parseChange)).toEqual(changes);
  });

  it("syncs on with a device's old token and cursor", async () => {
    const device = clientOf(server, token);
    await device.push([saved('After the upgrade')]);
    expect(await device.pull(cursor)).toMatchObject({
      reset: false,
      changes: [saved('After the upgrade')],
    });
  });
});
