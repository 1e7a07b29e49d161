import { DAY_MS } from '@/domain/time';
import { keyedHash } from '../auth/keyedHash';
import type { Account } from '../auth/tokens';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { toSqlTime } from './plan';
import type { Purchase } from './verifier';

/** A renewal reaches the server only when the buyer next opens the app that sold it. */
export const GRACE_MS = 14 * DAY_MS;

const INSERT = `
  INSERT INTO purchases (store, original_transaction_id, user_id, address_hash,
                         purchased_at, signed_at, expires_at, ends_at)
  VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
  ON CONFLICT DO NOTHING`;

// A deleted account's purchase goes to the same address, or to the account that the store names.
const CLAIM = `
  UPDATE purchases SET user_id = $3, address_hash = $4
  WHERE (store, original_transaction_id) = ($1, $2)
    AND (user_id = $3 OR user_id IS NULL AND (address_hash = $4 OR $5))`;

// The latest period counts, and of that the latest word, in whatever order receipts arrive.
const ADVANCE = `
  UPDATE purchases SET purchased_at = $3, signed_at = $4, expires_at = $5, ends_at = $6
  WHERE (store, original_transaction_id) = ($1, $2) AND (purchased_at, signed_at) < ($3, $4)`;

function endOf({ expiresAt = Infinity, revokedAt }: Purchase, now: number): number {
  if (revokedAt !== undefined) return Math.min(revokedAt, now);
  // A receipt that arrives expired is the store's word that no renewal is on its way.
  return expiresAt > now ? expiresAt + GRACE_MS : expiresAt;
}

/** Stores a verified purchase for `account`, unless it is another account's. Safe to repeat. */
export async function recordPurchase(
  context: Context,
  account: Account,
  store: string,
  purchase: Purchase,
): Promise<void> {
  const { pool, clock } = context;
  const { accountId, purchasedAt, signedAt, expiresAt = Infinity } = purchase;
  const key = [store, purchase.originalTransactionId];
  const owner = [account.id, keyedHash(context, account.email)];
  const times = [purchasedAt, signedAt, expiresAt, endOf(purchase, clock())].map(toSqlTime);
  const isNamed = accountId === account.id;

  if (isNamed || accountId === undefined) await pool.query(INSERT, [...key, ...owner, ...times]);
  const claim = await pool.query(CLAIM, [...key, ...owner, isNamed]);
  if (claim.rowCount === 0) {
    throw new Refusal('other_account', 'This purchase belongs to another Blendline account.');
  }
  await pool.query(ADVANCE, [...key, ...times]);
}
