import { readdirSync } from 'node:fs';
import { migrate } from '../../server/migrate';
import { createTestDatabase } from '../support/serverDatabase';

it('runs each migration once when several servers start together', async () => {
  const { url, drop } = await createTestDatabase();
  const ran = await Promise.all([migrate(url), migrate(url), migrate(url)]).finally(drop);
  expect(ran.flat().map((name) => `${name}.sql`)).toEqual(readdirSync('server/migrations').sort());
});
