import { fitBetween, type Fit } from '../fit';
import type { Library } from '../library';
import { matchIndex } from '../matches';
import type { Track } from '../records';
import { compareText } from '../text';
import type { TrackFacts } from '../tracks';

export interface SwapRequest {
  /** The step's neighbours. The first and last steps have only one. */
  previous: TrackFacts | undefined;
  next: TrackFacts | undefined;
  pool: readonly Track[];
  usedIds: readonly string[];
  tolerance: number;
}

export interface Side {
  proven: boolean;
  fit: Fit;
}

export interface SwapCandidate {
  track: Track;
  /** How it follows the step before, and how the step after follows it. */
  into: Side | undefined;
  outOf: Side | undefined;
}

function holds(side: Side | undefined): boolean {
  return !side || side.proven || (side.fit.withinTolerance && side.fit.relation !== 'clash');
}

// A saved match outweighs any two scores, which reach 6 each.
const PROVEN_MERIT = 100;

function merit(side: Side | undefined): number {
  return side ? (side.proven ? PROVEN_MERIT : 0) + side.fit.score : 0;
}

/** The unused tracks that fit both neighbours of a step: proven ones first, then by score. */
export function swapCandidates(library: Library, request: SwapRequest): SwapCandidate[] {
  const { previous, next, pool, tolerance } = request;
  const { outgoing, incoming } = matchIndex(library);
  const provenAfter = new Set(previous && outgoing.get(previous.id)?.map(({ to }) => to));
  const provenBefore = new Set(next && incoming.get(next.id)?.map(({ from }) => from));
  const usedIds = new Set(request.usedIds);

  const candidates: (SwapCandidate & { merit: number })[] = [];
  for (const track of pool) {
    const into = previous && {
      proven: provenAfter.has(track),
      fit: fitBetween(previous, track, tolerance),
    };
    if (!holds(into)) continue;
    const outOf = next && {
      proven: provenBefore.has(track),
      fit: fitBetween(track, next, tolerance),
    };
    if (!holds(outOf) || usedIds.has(track.id)) continue;
    candidates.push({ track, into, outOf, merit: merit(into) + merit(outOf) });
  }
  return candidates.sort((a, b) => b.merit - a.merit || compareText(a.track.id, b.track.id));
}
