import type { Change } from '@/domain/changes';
import type { Context } from '../context';
import { inTransaction } from '../database';
import { Refusal, signedOut } from '../refusal';
import type { Stored } from './batch';
import { CHANGE_JSON } from './changeJson';

// Held until the commit, so an account's versions become visible in order and no reader skips one.
const LOCK_ACCOUNT = 'SELECT version, stored_bytes FROM users WHERE id = $1 FOR NO KEY UPDATE';

// The row comparisons are `supersedes` in SQL. LIMIT keeps the join a look-up per change, whose
// cost does not grow with the account.
const MERGE = `
  WITH sent (entity, id, updated_at, device_id, is_tombstone, is_deleted, payload, place) AS (
    SELECT * FROM unnest(
      $6::text[], $7::uuid[], $8::text[], $9::text[], $10::bool[], $11::bool[],
      string_to_array($12, chr(10))
    ) WITH ORDINALITY
  ),
  judged AS (
    SELECT sent.*, coalesce(held.bytes, 0) AS held_bytes,
      CASE
        WHEN (sent.updated_at, sent.device_id, sent.is_tombstone)
           < (held.updated_at, held.device_id, held.is_tombstone) THEN 'older'
        WHEN (sent.updated_at, sent.device_id, sent.is_tombstone)
           = (held.updated_at, held.device_id, held.is_tombstone) THEN 'repeated'
        WHEN $3 AND octet_length(sent.payload) > coalesce(held.bytes, 0) THEN 'no room'
        ELSE 'newer'
      END AS verdict
    FROM sent LEFT JOIN LATERAL (
      SELECT updated_at, device_id, is_tombstone, octet_length(payload) AS bytes
      FROM records WHERE (user_id, entity, id) = ($1, sent.entity, sent.id) LIMIT 1
    ) AS held ON true
  ),
  accepted AS (
    SELECT *, $2::bigint + row_number() OVER () AS version FROM judged WHERE verdict = 'newer'
  ),
  written AS (
    INSERT INTO records
      (user_id, entity, id, version, updated_at, device_id, is_tombstone, deletion_received_at, payload)
    SELECT $1, entity, id, version, updated_at, device_id, is_tombstone,
           CASE WHEN is_deleted THEN $4::timestamptz END, payload
    FROM accepted
    ON CONFLICT (user_id, entity, id) DO UPDATE SET
      version = excluded.version,
      updated_at = excluded.updated_at,
      device_id = excluded.device_id,
      is_tombstone = excluded.is_tombstone,
      deletion_received_at = excluded.deletion_received_at,
      payload = excluded.payload
  ),
  counted AS (
    UPDATE users SET version = total.version, stored_bytes = stored_bytes + total.growth
    FROM (
      SELECT max(version) AS version, sum(octet_length(payload) - held_bytes) AS growth FROM accepted
    ) AS total
    WHERE id = $1 AND total.version IS NOT NULL
  )
  SELECT place::integer, verdict,
    CASE WHEN verdict = 'older' AND sum(held_bytes) OVER so_far - held_bytes < $5 THEN (
      SELECT ${CHANGE_JSON} FROM records WHERE (user_id, entity, id) = ($1, judged.entity, judged.id)
    ) END AS winner
  FROM judged WHERE verdict <> 'newer'
  WINDOW so_far AS (PARTITION BY verdict ORDER BY place)`;

interface UnwrittenRow {
  /** In the batch, from 1. */
  place: number;
  verdict: 'older' | 'repeated' | 'no room';
  /** Left out once the reply is full. */
  winner: string | null;
}

function toSetback({ verdict, winner }: UnwrittenRow): Change | Refusal {
  if (verdict === 'no room') {
    return new Refusal(
      'quota_exceeded',
      'The account is full. Delete something forever to make room.',
    );
  }
  return winner === null
    ? new Refusal('superseded', 'Another device has a newer version. Sync to fetch it.')
    : (JSON.parse(winner) as Change);
}

/** Merges changes, one per record, into an account. A full account takes none that grow it. */
export async function storeChanges(
  { pool, clock, limits }: Context,
  userId: string,
  changes: readonly Change[],
): Promise<Stored> {
  const columns = [
    changes.map(({ entity }) => entity),
    changes.map(({ payload }) => payload.id),
    changes.map(({ payload }) => payload.updatedAt),
    changes.map(({ payload }) => payload.deviceId),
    changes.map(({ op }) => op === 'delete'),
    changes.map(({ op, payload }) => op === 'upsert' && payload.deletedAt !== undefined),
    // This escapes NUL and lone surrogates, which unknown fields may hold and PostgreSQL may not.
    // Lines are much quicker to send than an array, in which every quote needs escaping again.
    changes.map(({ payload }) => JSON.stringify(payload)).join('\n'),
  ];

  const { unwritten, before } = await inTransaction(pool, async (client) => {
    const locked = await client.query<{ version: string; stored_bytes: string }>(LOCK_ACCOUNT, [
      userId,
    ]);
    const [account] = locked.rows;
    if (!account) throw signedOut();
    const isFull = Number(account.stored_bytes) >= limits.storageBytes;
    const terms = [userId, account.version, isFull, new Date(clock()), limits.replyBytes];
    const { rows } = await client.query<UnwrittenRow>(MERGE, [...terms, ...columns]);
    return { unwritten: rows, before: Number(account.version) };
  });

  const turnedDown = unwritten.filter(({ verdict }) => verdict !== 'repeated');
  return {
    setbacks: new Map(turnedDown.map((row) => [changes[row.place - 1] as Change, toSetback(row)])),
    before,
    after: before + changes.length - unwritten.length,
  };
}
