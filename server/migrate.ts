import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { Client } from 'pg';

/** Brings the database up to date, and returns the names of the migrations that ran. */
export async function migrate(databaseUrl: string): Promise<string[]> {
  // A connection of its own, free of the pool's time limits. Closing it releases the lock.
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    // The runner's own lock fails a second server. This one makes it wait.
    await client.query(`SELECT pg_advisory_lock(hashtext('blendline migrations'))`);
    const migrations = await runner({
      dbClient: client,
      dir: path.join(__dirname, 'migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      checkOrder: true,
      noLock: true,
      log: () => undefined,
    });
    return migrations.map(({ name }) => name);
  } finally {
    await client.end();
  }
}
