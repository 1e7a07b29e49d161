import type { Change } from '@/domain/changes';
import type { Entity } from '@/domain/records';
import type { Timestamp } from '@/domain/time';
import type { SqlConnection } from './connection';

export interface PendingChange {
  id: number;
  /** Queued again for a server that lost it, and not because the DJ edited it. */
  resent: boolean;
}

/** The pending change of each record that has one, by the record's place in `records`. */
export async function findPending(
  sql: SqlConnection,
  records: readonly Change[],
): Promise<Map<number, PendingChange>> {
  const [row] = await sql.getAllAsync<{ found: string }>(
    `SELECT json_group_array(json_array(wanted.key, pending.id, pending.resent)) AS found
     FROM json_each(?) AS wanted
     CROSS JOIN records ON records.id = wanted.value ->> 0 AND records.entity = wanted.value ->> 1
     CROSS JOIN pending_changes AS pending ON pending.record = records.row`,
    [JSON.stringify(records.map(({ entity, payload }) => [payload.id, entity]))],
  );
  const found = JSON.parse(row?.found ?? '[]') as [at: number, id: number, resent: number][];
  return new Map(found.map(([at, id, resent]) => [at, { id, resent: resent === 1 }]));
}

/** A pending change as the JSON text that a push carries. */
export interface OutgoingChange {
  id: number;
  json: string;
  bytes: number;
}

/** The next changes that have not failed. Payloads go from disk to wire without being parsed. */
export async function readOutgoing(
  sql: SqlConnection,
  afterId: number,
  limit: number,
): Promise<OutgoingChange[]> {
  const [page] = await sql.getAllAsync<{ sizes: string; lines: string | null }>(
    `WITH outgoing AS MATERIALIZED (
       SELECT pending.id,
              printf('{"id":"%d","entity":"%s","op":"%s","payload":%s}',
                     pending.id, entity, op, payload) AS json
       FROM pending_changes AS pending CROSS JOIN records ON records.row = pending.record
       WHERE pending.id > ? AND failure IS NULL ORDER BY pending.id LIMIT ?)
     SELECT json_group_array(json_array(id, length(CAST(json AS BLOB)))) AS sizes,
            group_concat(json, char(10)) AS lines
     FROM outgoing`,
    [afterId, limit],
  );
  if (!page?.lines) return [];
  const lines = page.lines.split('\n');
  const sizes = JSON.parse(page.sizes) as [id: number, bytes: number][];
  return sizes.map(([id, bytes], at) => ({ id, bytes, json: lines[at] as string }));
}

export async function clearPending(sql: SqlConnection, ids: readonly number[]): Promise<void> {
  if (ids.length === 0) return;
  await sql.runAsync('DELETE FROM pending_changes WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}

export async function resendAll(sql: SqlConnection, queuedAt: Timestamp): Promise<void> {
  await sql.runAsync(
    'INSERT OR IGNORE INTO pending_changes (record, queued_at, resent) SELECT row, ?, 1 FROM records',
    [queuedAt],
  );
}

export interface Failure {
  code: string;
  message?: string;
}

export async function markFailed(
  sql: SqlConnection,
  failures: ReadonlyMap<number, Failure>,
): Promise<void> {
  if (failures.size === 0) return;
  await sql.runAsync(
    `UPDATE pending_changes SET failure = failures.value FROM json_each(?) AS failures
     WHERE pending_changes.id = CAST(failures.key AS INTEGER)`,
    [JSON.stringify(Object.fromEntries(failures))],
  );
}

export async function clearFailures(sql: SqlConnection): Promise<void> {
  await sql.runAsync('UPDATE pending_changes SET failure = NULL WHERE failure IS NOT NULL', []);
}

export interface StoredVersion {
  entity: Entity;
  op: Change['op'];
  payload: string;
}

export function toChange({ entity, op, payload }: StoredVersion): Change {
  return { entity, op, payload: JSON.parse(payload) as unknown } as Change;
}

export interface FailedChange {
  id: number;
  change: Change;
  failure: Failure;
}

export async function loadFailed(sql: SqlConnection, limit: number): Promise<FailedChange[]> {
  const rows = await sql.getAllAsync<StoredVersion & { id: number; failure: string }>(
    `SELECT pending.id, failure, entity, op, payload
     FROM pending_changes AS pending CROSS JOIN records ON records.row = pending.record
     WHERE failure IS NOT NULL ORDER BY pending.id DESC LIMIT ?`,
    [limit],
  );
  return rows.map((row) => ({
    id: row.id,
    change: toChange(row),
    failure: JSON.parse(row.failure) as Failure,
  }));
}
