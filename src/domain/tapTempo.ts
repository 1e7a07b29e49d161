import { BPM_RANGE, roundBpm } from './tempo';
import { MINUTE_MS } from './time';

const LONGEST_BEAT_MS = 2000;
const TAPS_NEEDED = 4;
const TAPS_KEPT = 32;

/** Adds a tap to the times of those before it. A pause starts the count again. */
export function withTap(taps: readonly number[], nowMs: number): number[] {
  const paused = nowMs - (taps.at(-1) ?? nowMs) > LONGEST_BEAT_MS;
  return paused ? [nowMs] : [...taps, nowMs].slice(-TAPS_KEPT);
}

export function tappedBpm(taps: readonly number[]): number | undefined {
  if (taps.length < TAPS_NEEDED) return undefined;
  // A least-squares line through all the taps, so that a late first or last one counts for little.
  const [first = 0] = taps;
  const middle = (taps.length - 1) / 2;
  const spread = taps.reduce((sum, _, beat) => sum + (beat - middle) ** 2, 0);
  const rise = taps.reduce((sum, time, beat) => sum + (beat - middle) * (time - first), 0);
  const bpm = roundBpm((MINUTE_MS * spread) / rise);
  return bpm >= BPM_RANGE.min && bpm <= BPM_RANGE.max ? bpm : undefined;
}
