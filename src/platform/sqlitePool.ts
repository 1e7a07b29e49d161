// In a browser, SQLite keeps each database and journal in one of a fixed pool of files.
const FOLDER = 'expo-sqlite';
const HEADER_BYTES = 4096;
// Signing in takes a new database, and a journal for it and for the one that it empties.
const SPARES_NEEDED = 3;
const PROBE_EVERY_MS = 50;

async function isHeld(file: FileSystemFileHandle): Promise<boolean> {
  try {
    await (await file.createWritable()).abort();
    return false;
  } catch (error) {
    return error instanceof DOMException && error.name === 'NoModificationAllowedError';
  }
}

async function isSpare(file: FileSystemFileHandle): Promise<boolean> {
  return (await file.getFile()).size <= HEADER_BYTES;
}

/** SQLite takes its files once, as it starts, and after a failure cannot start again. */
export async function prepareSqlitePool(signal: AbortSignal): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(FOLDER, { create: true });
  const files = (await Array.fromAsync(folder.values())) as FileSystemFileHandle[];
  if (files.length === 0) return;

  // The last page's worker outlives it for a moment.
  while ((await Promise.all(files.map(isHeld))).includes(true)) {
    signal.throwIfAborted();
    await new Promise((resolve) => setTimeout(resolve, PROBE_EVERY_MS));
  }

  // SQLite makes six and never more, which the copies kept on a shared device can use up.
  const spares = (await Promise.all(files.map(isSpare))).filter(Boolean).length;
  for (let count = spares; count < SPARES_NEEDED; count++) {
    await folder.getFileHandle(crypto.randomUUID(), { create: true });
  }
}
