import type { SqlConnection } from './connection';

// Migration n takes `user_version` from n − 1 to n. A released one is never edited.
const MIGRATIONS = [
  `CREATE TABLE records (
     row     INTEGER PRIMARY KEY,
     entity  TEXT NOT NULL,
     id      TEXT NOT NULL,
     op      TEXT NOT NULL,
     payload TEXT NOT NULL,
     UNIQUE (id, entity)
   );
   CREATE TABLE pending_changes (
     id        INTEGER PRIMARY KEY AUTOINCREMENT,
     record    INTEGER NOT NULL UNIQUE REFERENCES records (row),
     queued_at TEXT NOT NULL,
     failure   TEXT,
     resent    INTEGER NOT NULL DEFAULT 0
   );
   CREATE INDEX failed_changes ON pending_changes (id) WHERE failure IS NOT NULL;
   CREATE TABLE replaced_edits (
     id          INTEGER PRIMARY KEY AUTOINCREMENT,
     entity      TEXT NOT NULL,
     op          TEXT NOT NULL,
     payload     TEXT NOT NULL,
     replaced_at TEXT NOT NULL
   );
   CREATE TABLE unreadable_changes (
     change TEXT PRIMARY KEY
   );
   CREATE TABLE local_values (
     key   TEXT PRIMARY KEY,
     value TEXT NOT NULL
   );`,
];

/** The database was written by a later version of the app, and is left untouched. */
export class NewerDatabaseError extends Error {}

export async function migrate(sql: SqlConnection): Promise<void> {
  const [header] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = header?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`Database version ${version}`);
  for (const [done, migration] of MIGRATIONS.entries()) {
    if (done >= version) await sql.execAsync(`${migration} PRAGMA user_version = ${done + 1};`);
  }
}
