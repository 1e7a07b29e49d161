import type { Track } from '../records';
import type { TrackFacts } from '../tracks';
import type { EnergyShape } from './energyShapes';

export const LENGTH_UNITS = ['tracks', 'minutes'] as const;

export interface SetLength {
  unit: (typeof LENGTH_UNITS)[number];
  amount: number;
}

/** A track that must stand at a place in the set, counted from 0. */
export interface Pin {
  track: Track;
  position: number;
}

export interface PlanRequest {
  start: Track;
  /** The steps kept ahead of `start`. They count toward the length and are not repeated. */
  before?: readonly TrackFacts[];
  length: SetLength;
  tolerance: number;
  /** The tracks to choose among, if not the whole library. */
  pool?: readonly Track[];
  locks?: readonly Pin[];
  closing?: Track;
  shape?: EnergyShape;
  /** Track ids of the plans already offered for this request, which the next should differ from. */
  earlierTakes?: readonly (readonly string[])[];
}

/** Awaited often during a search, so that the caller can let the screen paint, or cancel. */
export type Pace = (fraction: number) => Promise<void>;

export const unpaced: Pace = () => Promise.resolve();

export function openingOf({ before = [], start }: PlanRequest): TrackFacts[] {
  return [...before, start];
}

/** The locks and then the closing track, in playing order, less any that would be a repeat. */
export function pinsOf(request: PlanRequest): Pin[] {
  const { locks = [], closing } = request;
  const pins = locks
    .filter(({ track }) => track.id !== closing?.id)
    .sort((a, b) => a.position - b.position);
  if (closing) pins.push({ track: closing, position: Infinity });
  const seen = new Set(openingOf(request).map(({ id }) => id));
  return pins.filter(({ track }) => !seen.has(track.id) && seen.add(track.id));
}
