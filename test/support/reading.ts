import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { FileSource } from '@/formats/collection';
import { FileError } from '@/formats/fileError';
import { readFile } from '@/formats/readFile';
import type { Answers } from '@/formats/reading';
import { fileOf } from './files';

// The decoder that phones use. Node 20's own takes Windows-1252 for Latin-1.
Object.assign(globalThis, { TextDecoder });

type Content = string | Uint8Array;

export async function collectionIn(content: Content, name = 'Friday.dat', answers?: Answers) {
  const result = await readFile(fileOf(name, content), { answers });
  if (result.kind !== 'collection') throw new Error(`Read as ${JSON.stringify(result)}`);
  return result.collection;
}

export const tracksIn = async (content: Content, name?: string) =>
  (await collectionIn(content, name)).tracks;

export const trackIn = async (content: Content, name?: string) =>
  (await tracksIn(content, name))[0];

/** The code and place with which a file is refused. */
export async function refusalOf(content: Content, name = 'Friday.dat') {
  const outcome = await readFile(fileOf(name, content)).catch((error: unknown) => error);
  return outcome instanceof FileError ? { code: outcome.code, ...outcome.place } : outcome;
}

/** Counts what is read from a file. */
export function metered(file: FileSource) {
  const cost = { reads: 0, bytes: 0 };
  const read = async (offset: number, length: number) => {
    const bytes = await file.read(offset, length);
    cost.reads += 1;
    cost.bytes += bytes.length;
    return bytes;
  };
  return { ...file, read, cost };
}

/** The instant at which this machine's clock shows the given time. */
export const local = (time: string) => new Date(time).toISOString();
