import type { DatabaseFiles } from '@/database/connection';
import { sqliteFiles } from './sqliteFiles';
import { tabOwnership } from './tabOwnership';

const PROBE_EVERY_MS = 50;
const START_TIMEOUT_MS = 60_000;

async function isHeld(file: FileSystemFileHandle): Promise<boolean> {
  try {
    await (await file.createWritable()).abort();
    return false;
  } catch (error) {
    return error instanceof DOMException && error.name === 'NoModificationAllowedError';
  }
}

// The last owner's worker outlives its page, and SQLite cannot start again once it has failed.
async function untilFilesAreFree(signal: AbortSignal): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle('expo-sqlite', { create: true });
  const files = await Array.fromAsync(folder.values());
  while ((await Promise.all((files as FileSystemFileHandle[]).map(isHeld))).includes(true)) {
    signal.throwIfAborted();
    await new Promise((resolve) => setTimeout(resolve, PROBE_EVERY_MS));
  }
}

async function startSqlite(): Promise<void> {
  await tabOwnership.owned;
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  await untilFilesAreFree(signal);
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
