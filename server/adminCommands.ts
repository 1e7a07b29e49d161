import type { Pool } from 'pg';
import * as z from 'zod';
import { emailSchema } from '@/domain/api';
import { DAY_MS } from '@/domain/time';
import { setGrant } from './entitlement/plan';
import { startNewEpoch } from './sync/epoch';

const USAGE = `Usage: npm run admin -- COMMAND

  new-epoch                     After restoring a backup: every device uploads all it has
  grant-pro EMAIL [YYYY-MM-DD]  Give Pro, for good or to the end of that day (UTC)
  revoke-pro EMAIL              Take a grant back`;

/** Does its work, and says what it did. */
type Command = (pool: Pool) => Promise<string>;

function endOfDay(date: string, now: number): number {
  if (!z.iso.date().safeParse(date).success)
    throw new Error(`"${date}" is not a date as YYYY-MM-DD.`);
  const end = Date.parse(date) + DAY_MS - 1;
  if (end <= now) throw new Error(`${date} has already passed.`);
  return end;
}

function grant(address: string, until: number | null, outcome: string): Command {
  const { data: email } = emailSchema.safeParse(address);
  if (email === undefined) throw new Error(`"${address}" is not an e-mail address.`);
  return async (pool) => {
    if (await setGrant(pool, email, until)) return `${email} ${outcome}`;
    throw new Error(`${email} has no account. Signing in once creates it.`);
  };
}

export function parseCommand([name, ...rest]: readonly string[], now: number): Command {
  const [email, date] = rest;
  if (name === 'new-epoch' && rest.length === 0) {
    return async (pool) => {
      await startNewEpoch(pool);
      return 'A new epoch has begun. Each device uploads all its records at its next sync.';
    };
  }
  if (name === 'grant-pro' && email !== undefined && rest.length <= 2) {
    return date === undefined
      ? grant(email, Infinity, 'has Pro with no end date.')
      : grant(email, endOfDay(date, now), `has Pro to the end of ${date} (UTC).`);
  }
  if (name === 'revoke-pro' && email !== undefined && rest.length === 1) {
    return grant(email, null, 'has no grant of Pro now. Pro bought in a store is not affected.');
  }
  throw new Error(USAGE);
}
