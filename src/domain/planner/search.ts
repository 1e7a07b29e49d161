import { groupBy } from '../groupBy';
import type { Library } from '../library';
import { playedPairs, type PlayedPairs } from '../plays';
import { playingSeconds, SET_LENGTH_RANGE } from '../sets';
import { approachTo, type Approach, type Terrain } from './approach';
import { chainLength } from './chains';
import {
  availableTracks,
  compareIds,
  keysClash,
  nodeOf,
  trackGraph,
  type TrackNode,
} from './graph';
import { openingOf, pinsOf, type Pace, type Pin, type PlanRequest } from './request';
import { tempoWindows } from './tempoWindows';

export interface Waypoint extends Pin {
  node: TrackNode;
  approach: Approach;
}

/** What a look-ahead works out once, before it tries any set. */
export interface Search extends Terrain {
  request: PlanRequest;
  played: PlayedPairs;
  waypoints: readonly Waypoint[];
  /** The tracks that an auto step may lead to, those that open the longest chains first. */
  bridges: readonly TrackNode[];
  /** The `bridges` that do not clash with a key. */
  bridgesFitting(key: number): readonly TrackNode[];
  longestChain: number;
}

// Anything longer is a recorded mix, which would fill a length in minutes all by itself.
const LONGEST_BRIDGE_SECONDS = 20 * 60;
const TRACKS_PER_PAUSE = 2000;

async function rankBridges(
  { graph, available }: Terrain,
  pace: Pace,
): Promise<Pick<Search, 'bridges' | 'longestChain'>> {
  const byChain: TrackNode[][] = [];
  for (const node of graph.nodes) {
    if (node.index % TRACKS_PER_PAUSE === 0) await pace(0);
    if (!available[node.index] || playingSeconds(node.track) > LONGEST_BRIDGE_SECONDS) continue;
    (byChain[chainLength(node, available, SET_LENGTH_RANGE.max)] ??= []).push(node);
  }

  // Ties are ordered by id, a first character at a time: one big sort would stall the screen.
  const sorted: TrackNode[][] = [];
  for (const nodes of Object.values(byChain).reverse()) {
    const batches = Array.from(groupBy(nodes, ({ track }) => track.id.charCodeAt(0)));
    for (const [, batch] of batches.sort(([a], [b]) => a - b)) {
      await pace(0);
      sorted.push(batch.sort(compareIds));
    }
  }
  return { bridges: sorted.flat(), longestChain: Math.max(0, byChain.length - 1) };
}

export async function prepareSearch(
  library: Library,
  request: PlanRequest,
  pace: Pace,
): Promise<Search> {
  const graph = trackGraph(library);
  const opening = openingOf(request);
  const pins = pinsOf(request);
  const spokenFor = [...opening, ...pins.map(({ track }) => track)].map(({ id }) => id);
  const terrain = {
    graph,
    windows: tempoWindows(graph.tempos, request.tolerance),
    available: availableTracks(graph, request.pool, spokenFor),
  };

  const waypoints: Waypoint[] = [];
  for (const pin of pins) {
    const node = nodeOf(graph, pin.track);
    const gap = pin.position - (waypoints.at(-1)?.position ?? opening.length - 1);
    const steps = Math.max(1, Math.min(gap, SET_LENGTH_RANGE.max));
    waypoints.push({ ...pin, node, approach: await approachTo(terrain, node, steps, pace) });
  }

  const { bridges, longestChain } = await rankBridges(terrain, pace);
  const byKey: TrackNode[][] = [];
  return {
    ...terrain,
    request,
    played: playedPairs(library),
    waypoints,
    bridges,
    bridgesFitting: (key) => (byKey[key] ??= bridges.filter((node) => !keysClash(key, node.key))),
    longestChain,
  };
}
