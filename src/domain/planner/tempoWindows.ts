import { bpmDelta, isWithinTolerance, type BpmDelta } from '../tempo';

/** A run of places in an ascending list of tempos: from `start` up to, but not including, `end`. */
export interface TempoWindow {
  start: number;
  end: number;
}

/**
 * For half, equal and double time, the window of tempos that each tempo mixes into.
 * A search asks that question millions of times, and this answers it by comparing integers.
 */
export type TempoWindows = readonly (readonly TempoWindow[])[];

const RATIOS: readonly BpmDelta['ratio'][] = [1, 2, 0.5];

export function tempoWindows(tempos: readonly number[], tolerance: number): TempoWindows {
  return RATIOS.map((ratio) => {
    let start = 0;
    let end = 0;
    return tempos.map((from) => {
      // Negative below the window, zero inside it, positive above it.
      const side = (at: number): number => {
        const to = tempos[at];
        if (to === undefined) return 1;
        const delta = bpmDelta(from, to);
        return delta.ratio - ratio || (isWithinTolerance(delta, tolerance) ? 0 : delta.percent);
      };
      while (side(start) < 0) start++;
      while (side(end) <= 0) end++;
      return { start, end };
    });
  });
}

/** A test of whether the tempo at place `from` mixes into the one at another place. */
export function reachFrom(windows: TempoWindows, from: number): (to: number) => boolean {
  const [equal, double, half] = windows.map((byTempo) => byTempo[from]);
  return (to) => holds(equal, to) || holds(double, to) || holds(half, to);
}

function holds(window: TempoWindow | undefined, at: number): boolean {
  return window !== undefined && at >= window.start && at < window.end;
}

/** For each tempo, the least of `values` among the tempos that it mixes into. */
export function leastInReach(windows: TempoWindows, values: Float32Array): Float32Array {
  const least = new Float32Array(values.length).fill(Infinity);
  const queue = new Int32Array(values.length);
  const queued = (at: number): number => values[queue[at] ?? 0] ?? Infinity;

  // A sliding minimum: windows only move up, and the queue holds places of ascending value.
  for (const byTempo of windows) {
    let [front, back, next] = [0, 0, 0];
    byTempo.forEach(({ start, end }, from) => {
      for (; next < end; next++) {
        while (back > front && queued(back - 1) >= (values[next] ?? Infinity)) back--;
        queue[back++] = next;
      }
      while (front < back && (queue[front] ?? 0) < start) front++;
      if (front < back) least[from] = Math.min(least[from] ?? Infinity, queued(front));
    });
  }
  return least;
}
