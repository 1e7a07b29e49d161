import type { FileSource } from '../collection';

export type ByteRanges = Pick<FileSource, 'size' | 'read'>;

/** What reading one file's tags may cost. A real file takes a few reads of a few kilobytes. */
export const READ_BUDGET = { requests: 50_000, reads: 500, bytes: 48 * 1024 * 1024 } as const;

const FIRST_WINDOW = 16 * 1024;
const LARGEST_WINDOW = 1024 * 1024;
const NOTHING: Uint8Array = new Uint8Array();

export function inMemory(bytes: Uint8Array): ByteRanges {
  return buffered({ size: bytes.length, read: async (at, size) => bytes.subarray(at, at + size) });
}

/**
 * Serves a parser's many small requests from few reads of the file. Once the budget is spent the
 * file seems to end, so no chain of lengths in a garbled file can keep a parser going.
 */
export function buffered(source: ByteRanges): ByteRanges {
  const left: Record<keyof typeof READ_BUDGET, number> = { ...READ_BUDGET };
  let head = NOTHING;
  let window = NOTHING;
  let windowStart = 0;

  async function read(at: number, length: number): Promise<Uint8Array> {
    const end = Math.min(at + length, source.size);
    left.requests -= 1;
    if (at < 0 || end <= at || left.requests < 0) return NOTHING;
    if (end <= head.length) return head.subarray(at, end);

    const windowEnd = windowStart + window.length;
    if (at < windowStart || end > windowEnd) {
      // A parser that walks on in small steps, as through Ogg pages, gets ever larger windows.
      const walking = at >= windowStart && at < windowEnd + FIRST_WINDOW;
      const ahead = walking ? Math.min(window.length * 2, LARGEST_WINDOW) : 0;
      const size = Math.min(Math.max(end - at, FIRST_WINDOW, ahead), source.size - at);
      if (left.reads === 0 || size > left.bytes) return NOTHING;
      left.reads -= 1;
      left.bytes -= size;
      window = await source.read(at, size);
      windowStart = at;
      if (at === 0) head = window;
    }
    return window.subarray(at - windowStart, end - windowStart);
  }

  return { size: source.size, read };
}
