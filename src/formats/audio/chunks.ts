import { ensureString } from 'ensure-string';
import type { ByteRanges } from './byteRanges';
import { codeAt, type bigEndian } from './bytes';
import { readId3v2 } from './id3v2';
import { addValues, isWanted, MAX_VALUE_BYTES, type Tag } from './tag';

/** WAV and AIFF open with a signature, a size and a type, and go on in chunks. */
export const FORM_HEADER_BYTES = 12;

const HEADER_BYTES = 8;
const CHUNK_ID = /^[\w(][ -~]{3}$/;

export interface Chunk {
  id: string;
  start: number;
  size: number;
}

interface ChunkRun {
  start: number;
  end: number;
  byteOrder: typeof bigEndian;
  /** The size of the `data` chunk, where its own 32 bits cannot hold it. */
  dataSize?: number;
}

export async function listChunks(file: ByteRanges, run: ChunkRun): Promise<Chunk[]> {
  const chunks: Chunk[] = [];
  for (let at = run.start; at + HEADER_BYTES <= run.end;) {
    const header = await file.read(at, HEADER_BYTES);
    const id = codeAt(header, 0, 4);
    if (!CHUNK_ID.test(id)) break;
    const size = (id === 'data' ? run.dataSize : undefined) ?? run.byteOrder(header, 4, 4);
    chunks.push({ id, start: at + HEADER_BYTES, size });
    at += HEADER_BYTES + size;
    // An odd size calls for a byte of padding, which some writers leave out.
    if (size % 2 === 1 && !CHUNK_ID.test(codeAt(await file.read(at, 4), 0, 4))) at += 1;
  }
  return chunks;
}

/** The opening bytes of the first chunk with this id, if there is one. */
export async function readChunk(
  file: ByteRanges,
  chunks: readonly Chunk[],
  id: string,
): Promise<Uint8Array | undefined> {
  const chunk = chunks.find((candidate) => candidate.id === id);
  return chunk && file.read(chunk.start, Math.min(chunk.size, MAX_VALUE_BYTES));
}

export async function readTextChunks(file: ByteRanges, chunks: readonly Chunk[]): Promise<Tag> {
  const tag: Tag = new Map();
  for (const { id, start, size } of chunks.filter((chunk) => isWanted(chunk.id))) {
    addValues(tag, id, ensureString(await file.read(start, Math.min(size, MAX_VALUE_BYTES))));
  }
  return tag;
}

export async function readId3Chunks(file: ByteRanges, chunks: readonly Chunk[]): Promise<Tag[]> {
  const tags: Tag[][] = [];
  for (const { start } of chunks.filter(({ id }) => /^id3/i.test(id))) {
    tags.push((await readId3v2(file, start)).tags);
  }
  return tags.flat();
}
