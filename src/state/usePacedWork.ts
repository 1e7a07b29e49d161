import { useEffect, useRef, useState } from 'react';
import { createPacer, type Pacer } from '@/formats/pacer';
import { CancelledError } from '@/services/notebook';

export interface PacedWork {
  /** Rejects with `CancelledError` if cancelled, overtaken by later work, or left behind. */
  start<T>(work: (pace: Pacer) => Promise<T>): Promise<T>;
  cancel(): void;
  /** From 0 to 1, and only once the work has run long enough to need showing. */
  progress: number | undefined;
}

const QUIET_MS = 300;

/** Runs a long computation in slices, between which the screen stays alive. */
export function usePacedWork(): PacedWork {
  const running = useRef<AbortController>(undefined);
  const [progress, setProgress] = useState<number>();
  const cancel = (): void => running.current?.abort();
  useEffect(() => () => running.current?.abort(), []);

  function start<T>(work: (pace: Pacer) => Promise<T>): Promise<T> {
    cancel();
    running.current = new AbortController();
    const { signal } = running.current;
    const showFrom = performance.now() + QUIET_MS;
    const onProgress = (fraction: number): void => {
      if (performance.now() >= showFrom) setProgress(fraction);
    };
    return work(createPacer({ signal, onProgress }))
      .catch((error: unknown) => Promise.reject(signal.aborted ? new CancelledError() : error))
      .finally(() => setProgress(undefined));
  }

  return { start, cancel, progress };
}
