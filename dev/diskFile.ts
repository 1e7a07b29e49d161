import { open } from 'node:fs/promises';
import { basename } from 'node:path';
import { readFile } from '@/formats/readFile';
import type { ReadOptions, ReadResult } from '@/formats/reading';

/** Runs the app's own readers on a file on disk, by byte ranges as on a device. */
export async function readDiskFile(path: string, options?: ReadOptions): Promise<ReadResult> {
  const handle = await open(path);
  try {
    const { size } = await handle.stat();
    const read = async (offset: number, length: number): Promise<Uint8Array> => {
      const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    };
    return await readFile({ name: basename(path), size, read }, options);
  } finally {
    await handle.close();
  }
}
