const SLICE_MS = 50;

export interface Progress {
  signal?: AbortSignal;
  /** Called with a fraction from 0 to 1 while long work goes on. */
  onProgress?: (fraction: number) => void;
}

export type Pacer = (fraction: number) => Promise<void>;

/**
 * Long work awaits its pacer often. Once per slice of time it reports progress and lets the
 * screen paint, and it throws as soon as the work is cancelled.
 */
export function createPacer({ signal, onProgress }: Progress): Pacer {
  let sliceStart = performance.now();
  return async (fraction) => {
    if (performance.now() - sliceStart >= SLICE_MS) {
      onProgress?.(fraction);
      await new Promise((resolve) => setTimeout(resolve));
      sliceStart = performance.now();
    }
    // React Native's AbortSignal has no `throwIfAborted`.
    if (signal?.aborted) throw Object.assign(new Error('Cancelled'), { name: 'AbortError' });
  };
}

const BATCH = 256;

export async function forEachPaced<T>(
  items: readonly T[],
  pace: Pacer,
  visit: (item: T) => void,
): Promise<void> {
  for (let at = 0; at < items.length; at += BATCH) {
    await pace(at / items.length);
    items.slice(at, at + BATCH).forEach(visit);
  }
}
