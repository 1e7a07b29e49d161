import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { Database } from 'node-sqlite3-wasm';
import type { DatabaseFiles, SqlConnection } from '@/database/connection';

/** Real SQLite behind the app's connection interface. */
export function connect(path = ':memory:'): SqlConnection {
  // This driver locks with a folder, which a test that simulates a crash leaves behind.
  if (path !== ':memory:') rmSync(`${path}.lock`, { recursive: true, force: true });
  const database = new Database(path);
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, params) => database.run(sql, params),
    getAllAsync: async (sql, params) => database.all(sql, params) as never,
    closeAsync: async () => database.close(),
  };
}

export function databaseFilesIn(folder: string): DatabaseFiles {
  return {
    open: async (name) => connect(join(folder, name)),
    remove: async (name) => rmSync(join(folder, name), { force: true }),
  };
}

/** Databases in memory that outlive their connections, as files do. */
export function memoryDatabaseFiles(): DatabaseFiles & { names(): string[] } {
  const files = new Map<string, SqlConnection>();
  return {
    async open(name) {
      const file = files.get(name) ?? connect();
      files.set(name, file);
      return { ...file, closeAsync: async () => undefined };
    },
    async remove(name) {
      await files.get(name)?.closeAsync();
      files.delete(name);
    },
    names: () => [...files.keys()],
  };
}
