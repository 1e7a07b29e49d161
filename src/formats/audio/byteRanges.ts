import type { FileSource } from '../collection';

export type ByteRanges = Pick<FileSource, 'size' | 'read'>;

/** What reading one file's tags may cost. A real file takes a few reads of a few kilobytes. */
export const READ_BUDGET = { requests: 50_000, reads: 500, bytes: 48 * 1024 * 1024 } as const;

const FIRST_WINDOW = 16 * 1024;
const LARGEST_WINDOW = 1024 * 1024;
const WINDOWS_KEPT = 8;
const NOTHING: Uint8Array = new Uint8Array();

interface Window {
  start: number;
  end: number;
  bytes: Uint8Array;
}

export function inMemory(bytes: Uint8Array): ByteRanges {
  return buffered({ size: bytes.length, read: async (at, size) => bytes.subarray(at, at + size) });
}

/**
 * Serves a parser's many small requests from few reads of the file. Once the budget is spent the
 * file seems to end, so no chain of lengths in a garbled file can keep a parser going.
 */
export function buffered(source: ByteRanges): ByteRanges {
  const left: Record<keyof typeof READ_BUDGET, number> = { ...READ_BUDGET };
  // The latest first. Parsers list a file's parts and then go back to some of them.
  let windows: Window[] = [];

  async function openWindow(start: number, length: number): Promise<Window | undefined> {
    // A parser that walks on in small steps, as through Ogg pages, gets ever larger windows.
    const [last] = windows;
    const walking = last && start >= last.start && start < last.end + FIRST_WINDOW;
    const ahead = walking ? Math.min(last.bytes.length * 2, LARGEST_WINDOW) : 0;
    const size = Math.min(Math.max(length, FIRST_WINDOW, ahead), source.size - start);
    if (left.reads === 0 || size > left.bytes) return undefined;
    left.reads -= 1;
    left.bytes -= size;
    const window = { start, end: start + size, bytes: await source.read(start, size) };
    windows = [window, ...windows.slice(0, WINDOWS_KEPT - 1)];
    return window;
  }

  async function read(at: number, length: number): Promise<Uint8Array> {
    const end = Math.min(at + length, source.size);
    left.requests -= 1;
    if (at < 0 || end <= at || left.requests < 0) return NOTHING;
    const window =
      windows.find((kept) => kept.start <= at && end <= kept.end) ??
      (await openWindow(at, end - at));
    return window?.bytes.subarray(at - window.start, end - window.start) ?? NOTHING;
  }

  return { size: source.size, read };
}
