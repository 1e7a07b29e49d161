import { Database } from 'node-sqlite3-wasm';
import type { DatabaseFiles, SqlConnection } from '@/database/connection';

/** Real SQLite behind the app's connection interface. */
export function connect(path = ':memory:'): SqlConnection {
  const database = new Database(path);
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, params) => database.run(sql, params),
    getAllAsync: async (sql, params) => database.all(sql, params) as never,
    closeAsync: async () => database.close(),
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
