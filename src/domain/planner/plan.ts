import type { Library } from '../library';
import type { Track } from '../records';
import { placeSteps, summarizeSet } from '../sets';
import { liveTracks } from '../tracks';
import { planLookingAhead } from './lookAhead';
import { openingOf, pinsOf, unpaced, type Pace, type PlanRequest } from './request';
import { filledBy, openPlaces } from './schedule';
import { planStepByStep } from './stepByStep';

export const PLAN_MODES = ['stepByStep', 'lookAhead'] as const;

export type PlanMode = (typeof PLAN_MODES)[number];

export const STOP_REASONS = ['length', 'trackLimit', 'allUsed', 'noTempo', 'nothingFits'] as const;

export type StopReason = (typeof STOP_REASONS)[number];

export const CAVEAT_KINDS = ['jump', 'lockMoved', 'closingPlayed'] as const;

/** A locked or closing track that could not be placed as asked. */
export interface Caveat {
  kind: (typeof CAVEAT_KINDS)[number];
  trackId: string;
}

export interface Plan {
  /** The request's start track, and those that follow it. */
  tracks: Track[];
  /** How many of them a saved match leads to. */
  proven: number;
  /** Those that are neither proven nor within the tolerance. */
  jumps: Track[];
  stop: StopReason;
  caveats: Caveat[];
}

function stopReason(library: Library, request: PlanRequest, tracks: readonly Track[]): StopReason {
  const { length, before = [], pool = liveTracks(library) } = request;
  const whole = [...before, ...tracks];
  const filled = filledBy(whole);
  if (openPlaces(length, filled) === 0) {
    return length.unit === 'minutes' && filled.seconds < length.amount * 60
      ? 'trackLimit'
      : 'length';
  }
  const usedIds = new Set(whole.map(({ id }) => id));
  if (pool.every(({ id }) => usedIds.has(id))) return 'allUsed';
  return tracks.at(-1)?.bpm === undefined ? 'noTempo' : 'nothingFits';
}

function caveatsOf(request: PlanRequest, tracks: Track[], jumps: Track[]): Caveat[] {
  const { before = [], closing } = request;
  const caveats: Caveat[] = [];
  for (const { track, position } of pinsOf(request)) {
    const moved = position < Infinity && tracks[position - before.length]?.id !== track.id;
    if (moved) caveats.push({ kind: 'lockMoved', trackId: track.id });
    if (jumps.some(({ id }) => id === track.id)) caveats.push({ kind: 'jump', trackId: track.id });
  }
  if (closing && openingOf(request).some(({ id }) => id === closing.id)) {
    caveats.push({ kind: 'closingPlayed', trackId: closing.id });
  }
  return caveats;
}

function toPlan(library: Library, request: PlanRequest, tracks: Track[]): Plan {
  const steps = placeSteps(
    library,
    tracks.map(({ id }) => ({ trackId: id })),
    request.tolerance,
  );
  const jumps = tracks.filter((_, at) => {
    const arrival = steps[at]?.arrival;
    return arrival?.origin === 'auto' && !arrival.fit.withinTolerance;
  });
  return {
    tracks,
    proven: summarizeSet(steps).proven,
    jumps,
    stop: stopReason(library, request, tracks),
    caveats: caveatsOf(request, tracks, jumps),
  };
}

function hasOptions({ length, locks, closing, shape, earlierTakes }: PlanRequest): boolean {
  return Boolean(
    length.unit === 'minutes' || locks?.length || closing || shape || earlierTakes?.length,
  );
}

export async function planSet(
  library: Library,
  mode: PlanMode,
  request: PlanRequest,
  pace: Pace = unpaced,
): Promise<Plan> {
  if (mode === 'stepByStep') {
    return toPlan(library, request, await planStepByStep(library, request, pace));
  }
  const ahead = toPlan(library, request, await planLookingAhead(library, request, pace));
  const flawless = ahead.stop === 'length' && ahead.proven === ahead.tracks.length - 1;
  if (flawless || hasOptions(request)) return ahead;

  // A beam can miss what the plain rule stumbles on, and looking ahead must never do worse.
  const plain = await planSet(library, 'stepByStep', request, () => pace(1));
  const lead = plain.tracks.length - ahead.tracks.length || plain.proven - ahead.proven;
  return plain.jumps.length === 0 && lead > 0 ? plain : ahead;
}
