import { createHash, randomBytes } from 'node:crypto';
import type { PlanReply } from '@/domain/api';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import type { Context } from '../context';
import { planReply, proUntilSql, type ProUntil } from '../entitlement/plan';
import { signedOut } from '../refusal';
import type { Position } from '../sync/cursor';

export const TOKEN_IDLE_MS = 90 * DAY_MS;

/** An account as it stood when a request came in. */
export interface Account {
  id: string;
  email: string;
  plan: PlanReply;
  /** Its latest change. */
  head: Position;
}

interface AccountRow {
  id: string;
  email: string;
  version: string;
  epoch: string;
  last_used_at: Date;
  pro_until: ProUntil;
}

// All that a poll needs when nothing has changed, so that it costs one query.
const FIND_ACCOUNT = `
  SELECT users.id, email, version, last_used_at,
         (SELECT epoch FROM sync_epoch), ${proUntilSql('$2')} AS pro_until
  FROM tokens JOIN users ON users.id = tokens.user_id
  WHERE token_hash = $1`;

// The idle update makes an existing row come back too.
const ISSUE_TOKEN = `
  WITH account AS (
    INSERT INTO users (email, created_at) VALUES ($1, $3)
    ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
    RETURNING id
  )
  INSERT INTO tokens (token_hash, user_id, last_used_at) SELECT $2, id, $3 FROM account`;

function hashOf(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Signs an address in, creating its account the first time. */
export async function issueToken(
  { pool, clock }: Pick<Context, 'pool' | 'clock'>,
  email: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await pool.query(ISSUE_TOKEN, [email, hashOf(token), new Date(clock())]);
  return token;
}

export async function accountOf({ pool, clock }: Context, token: string): Promise<Account> {
  // Taken before the read, so that a slow reply cannot pass for a newer word on the plan.
  const now = clock();
  const values = [hashOf(token), new Date(now)];
  const { rows } = await pool.query<AccountRow>({ name: 'account', text: FIND_ACCOUNT, values });
  const [row] = rows;
  if (!row) throw signedOut();

  const idleMs = now - row.last_used_at.getTime();
  if (idleMs >= TOKEN_IDLE_MS) throw signedOut();
  // Noting every use would turn each poll into a write.
  if (idleMs >= HOUR_MS) {
    await pool.query('UPDATE tokens SET last_used_at = $2 WHERE token_hash = $1', values);
  }
  return {
    id: row.id,
    email: row.email,
    plan: planReply(row.pro_until, now),
    head: { epoch: row.epoch, version: Number(row.version) },
  };
}

export async function revokeToken({ pool }: Context, token: string): Promise<void> {
  await pool.query('DELETE FROM tokens WHERE token_hash = $1', [hashOf(token)]);
}

export async function forgetOldTokens({ pool, clock }: Context): Promise<void> {
  await pool.query('DELETE FROM tokens WHERE last_used_at <= $1', [
    new Date(clock() - TOKEN_IDLE_MS),
  ]);
}
