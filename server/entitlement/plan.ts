import type { Pool } from 'pg';
import type { PlanReply } from '@/domain/api';
import { toTimestamp } from '@/domain/time';

/** Null on the free plan. pg reads Pro without an end as the number `Infinity`. */
export type ProUntil = Date | number | null;

/** SQL for the `ProUntil` of a row of `users`. `now` is the placeholder that holds the time. */
export function proUntilSql(now: `$${number}`): string {
  return `greatest(
    CASE WHEN pro_granted_until > ${now} THEN pro_granted_until END,
    (SELECT max(expires_at) FROM purchases WHERE user_id = users.id AND ends_at > ${now})
  )`;
}

export function planReply(proUntil: ProUntil, now: number): PlanReply {
  return {
    plan: proUntil === null ? 'free' : 'pro',
    proExpiresAt: proUntil === null || proUntil === Infinity ? null : toTimestamp(Number(proUntil)),
    serverTime: toTimestamp(now),
  };
}

export function toSqlTime(epochMs: number): string {
  return epochMs === Infinity ? 'infinity' : toTimestamp(epochMs);
}

/** Sets the operator's grant of Pro, or with null ends it. False when there is no such account. */
export async function setGrant(pool: Pool, email: string, until: number | null): Promise<boolean> {
  const { rowCount } = await pool.query(
    'UPDATE users SET pro_granted_until = $2 WHERE email = $1',
    [email, until === null ? null : toSqlTime(until)],
  );
  return rowCount === 1;
}
