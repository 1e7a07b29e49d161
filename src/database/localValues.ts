import type { SqlConnection } from './connection';

/** What one database keeps for itself and never syncs: drafts, the plan, the sync cursor. */
export type LocalValues = Readonly<Record<string, unknown>>;

export async function loadLocalValues(sql: SqlConnection): Promise<LocalValues> {
  const rows = await sql.getAllAsync<{ key: string; value: string }>(
    'SELECT key, value FROM local_values',
    [],
  );
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value) as unknown]));
}

/** A value of `undefined` removes its key. */
export async function saveLocalValues(sql: SqlConnection, values: LocalValues): Promise<void> {
  for (const [key, value] of Object.entries(values)) {
    await (value === undefined
      ? sql.runAsync('DELETE FROM local_values WHERE key = ?', [key])
      : sql.runAsync('REPLACE INTO local_values VALUES (?, ?)', [key, JSON.stringify(value)]));
  }
}
