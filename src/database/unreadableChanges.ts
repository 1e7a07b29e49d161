import type { SqlConnection } from './connection';

/** Keeps pulled changes that this version of the app cannot read, for a later one that can. */
export async function saveUnreadable(sql: SqlConnection, changes: unknown[]): Promise<void> {
  if (changes.length === 0) return;
  await sql.runAsync('INSERT OR IGNORE INTO unreadable_changes SELECT value FROM json_each(?)', [
    JSON.stringify(changes.map((change) => JSON.stringify(change))),
  ]);
}

export async function countUnreadable(sql: SqlConnection): Promise<number> {
  const [row] = await sql.getAllAsync<{ records: number }>(
    `SELECT count(DISTINCT coalesce(change ->> '$.payload.id', change)) AS records
     FROM unreadable_changes`,
    [],
  );
  return row?.records ?? 0;
}

/** Removes them all, and returns them. */
export async function takeUnreadable(sql: SqlConnection): Promise<unknown[]> {
  const rows = await sql.getAllAsync<{ change: string }>(
    'DELETE FROM unreadable_changes RETURNING change',
    [],
  );
  return rows.map(({ change }) => JSON.parse(change) as unknown);
}
