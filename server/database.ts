import { DatabaseError, Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

export function createPool(databaseUrl: string, logger: Logger, size = 10): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    application_name: 'blendline',
    max: size,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    statement_timeout: 60_000,
    query_timeout: 65_000,
    // Frees an account's lock when the server that held it has vanished.
    idle_in_transaction_session_timeout: 30_000,
  });
  // Unheard, these events would end the process whenever the database restarts. A connection in
  // use also rejects its query, which is where its failure is reported.
  pool.on('error', (err) => logger.warn({ err }, 'An idle database connection was lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export async function inTransaction<Result>(
  pool: Pool,
  work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, whatever state it is in.
    client.release(true);
    throw error;
  }
}

/** Whether the database is away or overloaded, as opposed to refusing a statement. */
export function isOutage(error: unknown): boolean {
  if (error instanceof DatabaseError) return /^(08|53|57)/.test(error.code ?? '');
  const { code = '', message = '' } = Object(error) as Partial<NodeJS.ErrnoException>;
  // pg gives its own connection errors no code.
  return /^E(?!RR_)/.test(code) || /connect|timeout/i.test(message);
}
