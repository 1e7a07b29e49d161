import { ASSUMED_TRACK_SECONDS, SET_LENGTH_RANGE, totalSeconds } from '../sets';
import type { TrackFacts } from '../tracks';
import type { Pin, SetLength } from './request';

/** How much of a set is filled. */
export interface Filled {
  count: number;
  seconds: number;
}

export function filledBy(tracks: readonly TrackFacts[]): Filled {
  return { count: tracks.length, seconds: totalSeconds(tracks) };
}

/** The places still open, beside those kept for `pins`. In minutes it is an estimate. */
export function openPlaces(length: SetLength, filled: Filled, pins: readonly Pin[] = []): number {
  const taken = filled.count + pins.length;
  if (length.unit === 'tracks') return Math.max(0, length.amount - taken);
  const secondsLeft =
    length.amount * 60 - filled.seconds - totalSeconds(pins.map(({ track }) => track));
  const wanted = Math.ceil(secondsLeft / ASSUMED_TRACK_SECONDS);
  return Math.max(0, Math.min(wanted, SET_LENGTH_RANGE.max - taken));
}

/** The places still open ahead of the first of `pins`, or ahead of the end if there is none. */
export function placesBeforePin(length: SetLength, filled: Filled, pins: readonly Pin[]): number {
  const position = pins[0]?.position ?? Infinity;
  return Math.min(openPlaces(length, filled, pins), Math.max(0, position - filled.count));
}

/** How far through the set the next track stands, from 0 for the first to 1 for the last. */
export function progressOf(length: SetLength, filled: Filled): number {
  return filled.count / Math.max(filled.count, filled.count + openPlaces(length, filled) - 1);
}
