import { CODE_LENGTH, emailSchema } from '@/domain/api';
import { runSql } from '../../dev/server/postgres';
import { createApp, type AppOptions } from '../../server/app';
import type { Context } from '../../server/context';
import { createPool, inTransaction } from '../../server/database';
import { setGrant } from '../../server/entitlement/plan';
import { listen } from '../../server/http/listen';
import { DEFAULT_LIMITS, type Limits } from '../../server/limits';
import { createLogger } from '../../server/logger';
import type { Mail } from '../../server/mail/mailer';
import { migrate } from '../../server/migrate';
import { startNewEpoch } from '../../server/sync/epoch';
import { purgeDeleted } from '../../server/sync/purge';
import { createTestDatabase } from './serverDatabase';

export interface ServerOptions
  extends AppOptions, Partial<Pick<Context, 'clock' | 'verifiers' | 'mailer' | 'logger'>> {
  port?: number;
  limits?: Partial<Limits>;
  /** SQL to restore before the migrations run. */
  dump?: string;
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

// Every test comes from one IP address, and far faster than a person.
const LIFTED_RATES = Object.fromEntries(
  Object.keys(DEFAULT_LIMITS.rates).map((name) => [name, { requests: 1e9, minutes: 1 }]),
) as Limits['rates'];

const BACKED_UP_TABLES = ['users', 'tokens', 'records', 'purchases'];

export function codeIn(mails: readonly Pick<Mail, 'to' | 'text'>[], email: string) {
  const text = mails.filter(({ to }) => to === emailSchema.parse(email)).at(-1)?.text;
  const code = text?.match(new RegExp(`code is (\\d{${CODE_LENGTH}})`))?.[1];
  if (!code) throw new Error(`No code has been mailed to ${email}`);
  return code;
}

/** The real server in this process, on a free loopback port and a database of its own. */
export async function startServer(options: ServerOptions = {}) {
  const database = await createTestDatabase();
  if (options.dump) await runSql(database.url, options.dump);
  await migrate(database.url);

  const mails: Mail[] = [];
  const logger = options.logger ?? createLogger('error');
  const pool = createPool(database.url, logger, 5);
  const context: Context = {
    pool,
    logger,
    mailer: options.mailer ?? { send: async (mail) => void mails.push(mail) },
    verifiers: options.verifiers ?? [],
    clock: options.clock ?? Date.now,
    authSecret: 'a secret that only the tests use',
    limits: { ...DEFAULT_LIMITS, rates: LIFTED_RATES, ...options.limits },
  };
  const app = createApp(context, options);
  let listener = await listen(app, '127.0.0.1', options.port ?? 0);

  return {
    url: `http://127.0.0.1:${listener.port}`,
    fetch: (url: string, init?: RequestInit) => fetch(url, init),
    databaseUrl: database.url,
    context,
    mails,
    codeFor: (email: string) => codeIn(mails, email),
    grantPro: (email: string) => setGrant(pool, email, Infinity),
    revokePro: (email: string) => setGrant(pool, email, null),
    purge: () => purgeDeleted(context),
    newEpoch: () => startNewEpoch(pool),

    /** Returns a function that puts the data back as it is now, under a new epoch. */
    async backup() {
      const copies = new Map<string, string>();
      for (const table of BACKED_UP_TABLES) {
        const { rows } = await pool.query(`SELECT json_agg(t)::text AS copy FROM ${table} t`);
        copies.set(table, rows[0].copy);
      }
      return async function restore() {
        await inTransaction(pool, async (client) => {
          await client.query('DELETE FROM purchases; DELETE FROM users');
          for (const [table, copy] of copies) {
            const rows = `json_populate_recordset(null::${table}, $1)`;
            await client.query(`INSERT INTO ${table} SELECT * FROM ${rows}`, [copy]);
          }
        });
        await startNewEpoch(pool);
      };
    },

    /** Stops answering, and keeps its data and its port for `resume`. */
    pause: () => listener.close(0),
    async resume() {
      listener = await listen(app, '127.0.0.1', listener.port);
    },
    async stop() {
      await listener.close(0);
      if (!pool.ending) await pool.end();
      await database.drop();
    },
  };
}
