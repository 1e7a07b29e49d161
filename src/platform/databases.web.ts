import type { DatabaseFiles } from '@/database/connection';
import { sqliteFiles } from './sqliteFiles';
import { prepareSqlitePool } from './sqlitePool';
import { tabOwnership } from './tabOwnership';

const START_TIMEOUT_MS = 60_000;

async function startSqlite(): Promise<void> {
  if (!isSecureContext)
    throw new Error('A browser stores the library only over HTTPS or on localhost.');
  await tabOwnership.claim();
  // Otherwise a browser that is short of space may erase the library.
  navigator.storage.persist().catch(() => undefined);

  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  await prepareSqlitePool(signal);
  // A worker that fails to load never answers.
  await new Promise((resolve, reject) => {
    signal.onabort = () => reject(signal.reason);
    sqliteFiles.open(':memory:').then((connection) => resolve(connection.closeAsync()), reject);
  });
}

let started: Promise<void> | undefined;
const start = (): Promise<void> => (started ??= startSqlite());

export const databases: DatabaseFiles = {
  open: (name) => start().then(() => sqliteFiles.open(name)),
  remove: (name) => start().then(() => sqliteFiles.remove(name)),
};
