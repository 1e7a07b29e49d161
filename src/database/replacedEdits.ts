import type { Change } from '@/domain/changes';
import type { Timestamp } from '@/domain/time';
import type { SqlConnection } from './connection';
import { toChange, type StoredVersion } from './pendingChanges';

/** The version that lost when two devices had changed one record. */
export interface ReplacedEdit {
  id: number;
  change: Change;
  replacedAt: Timestamp;
}

export async function saveReplaced(
  sql: SqlConnection,
  losers: readonly Change[],
  replacedAt: Timestamp,
): Promise<void> {
  if (losers.length === 0) return;
  await sql.runAsync(
    `INSERT INTO replaced_edits (entity, op, payload, replaced_at)
     SELECT value ->> 'entity', value ->> 'op', value -> 'payload', ? FROM json_each(?)`,
    [replacedAt, JSON.stringify(losers)],
  );
}

/** The latest first. */
export async function loadReplaced(sql: SqlConnection, limit: number): Promise<ReplacedEdit[]> {
  const rows = await sql.getAllAsync<StoredVersion & { id: number; replaced_at: Timestamp }>(
    'SELECT * FROM replaced_edits ORDER BY id DESC LIMIT ?',
    [limit],
  );
  return rows.map((row) => ({ id: row.id, change: toChange(row), replacedAt: row.replaced_at }));
}

export async function removeReplaced(sql: SqlConnection, id: number): Promise<void> {
  await sql.runAsync('DELETE FROM replaced_edits WHERE id = ?', [id]);
}

export async function removeReplacedUntil(sql: SqlConnection, until: Timestamp): Promise<void> {
  await sql.runAsync('DELETE FROM replaced_edits WHERE replaced_at <= ?', [until]);
}
