import type { Library } from '../library';
import type { Track } from '../records';
import { branchesOf, type Branch } from './branches';
import { compareFlaws, type Flaws } from './flaws';
import type { TrackNode } from './graph';
import type { Pace, PlanRequest } from './request';
import { openPlaces, progressOf } from './schedule';
import { prepareSearch } from './search';
import { firstSketch, nodesOf, type Sketch } from './sketch';

// A fixed budget, not a clock, so that every device gives the same set. Shared among seven
// steps it keeps every sketch that eight tracks can make, so small libraries are solved exactly.
const SKETCH_BUDGET = 1600;
const SKETCHES_PER_LAST_TRACK = 2;

/** The most promising sketches, spread over many last tracks so that they do not fail alike. */
function narrow(branches: Branch[], width: number): Sketch[] {
  const kept: Sketch[] = [];
  const spare: Sketch[] = [];
  const seen = new Map<TrackNode, Set<number>>();
  for (const { sketch } of branches.sort((a, b) => compareFlaws(a.outlook, b.outlook))) {
    const fingerprints = seen.get(sketch.node) ?? new Set();
    if (fingerprints.has(sketch.fingerprint)) continue;
    seen.set(sketch.node, fingerprints.add(sketch.fingerprint));
    (fingerprints.size <= SKETCHES_PER_LAST_TRACK ? kept : spare).push(sketch);
    if (kept.length === width) break;
  }
  return [...kept, ...spare].slice(0, width);
}

function isEarlierTake({ earlierTakes = [] }: PlanRequest, sketch: Sketch): boolean {
  return earlierTakes.some(
    (ids) =>
      ids.at(-1) === sketch.node.track.id &&
      nodesOf(sketch).every(({ track }, at) => track.id === ids[at]),
  );
}

/** The flaws of a sketch if the set were to end with it. */
function finalFlaws(request: PlanRequest, sketch: Sketch): Flaws {
  const { flaws } = sketch;
  return {
    ...flaws,
    missing: flaws.missing + openPlaces(request.length, sketch),
    unproven: isEarlierTake(request, sketch) ? Number.MAX_VALUE : flaws.unproven,
  };
}

/** A beam search: grows many sets a track at a time, and drops the least promising. */
export async function planLookingAhead(
  library: Library,
  request: PlanRequest,
  pace: Pace,
): Promise<Track[]> {
  const search = await prepareSearch(library, request, pace);
  const first = firstSketch(search);
  const steps = Math.min(openPlaces(request.length, first), search.bridges.length);
  const width = Math.ceil(SKETCH_BUDGET / Math.max(1, steps));

  let best: { sketch: Sketch; flaws: Flaws } | undefined;
  for (let beam = [first]; beam.length > 0;) {
    const growing: Branch[] = [];
    for (const parent of beam) {
      await pace(progressOf(request.length, parent));
      for (const branch of branchesOf(search, parent)) {
        const { sketch } = branch;
        if (sketch.node.track.id !== request.closing?.id) growing.push(branch);
        if (sketch.waypoints.length > 0) continue;
        const flaws = finalFlaws(request, sketch);
        if (!best || compareFlaws(flaws, best.flaws) < 0) best = { sketch, flaws };
      }
    }
    beam = narrow(growing, width);
  }
  return nodesOf(best?.sketch ?? first).map(({ track }) => track);
}
