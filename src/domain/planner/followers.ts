import { bridgeRisk, RISK } from './approach';
import { keysClash, type TrackNode } from './graph';
import { placesBeforePin } from './schedule';
import type { Search } from './search';
import { MAX_KEY_RUN, SHAPE_SLACK, shapeMiss, type Sketch } from './sketch';
import { reachFrom } from './tempoWindows';

const SHORTLIST = 8;
const PER_WISH = 3;

export interface Followers {
  nodes: ReadonlySet<TrackNode>;
  /** A match or a track in a fitting key could follow, so there is no call for a clash. */
  canAvoidClash: boolean;
}

type Wish = (node: TrackNode) => boolean;

/**
 * The tracks worth trying after a sketch: all its matches, and of the thousands that may be
 * within the tolerance, the few most promising overall and for each thing that is wished for.
 */
export function followersOf(search: Search, sketch: Sketch): Followers {
  const { graph, available, request, bridges } = search;
  const from = sketch.node;
  const fitting = search.bridgesFitting(from.key);
  const inReach = reachFrom(search.windows, from.tempo);
  const canBridge: Wish = (node) => inReach(node.tempo) && available[node.index] === 1;

  const nodes = new Set(from.matches.map(({ to }) => to).filter(({ index }) => available[index]));
  const canAvoidClash =
    nodes.size > 0 || fitting.some((node) => canBridge(node) && node.track.camelotKey);

  function shortlist(among: readonly TrackNode[], count: number, wish: Wish = () => true): void {
    let left = count;
    for (const node of among) {
      if (!canBridge(node) || !wish(node)) continue;
      nodes.add(node);
      if (--left === 0) return;
    }
  }

  shortlist(fitting, SHORTLIST);
  if (nodes.size < SHORTLIST) {
    shortlist(bridges, SHORTLIST, (node) => keysClash(from.key, node.key));
  } else {
    if (from.genre) shortlist(fitting, PER_WISH, (node) => node.genre === from.genre);
    if (sketch.keyRun >= MAX_KEY_RUN - 1)
      shortlist(fitting, PER_WISH, ({ key }) => key !== from.key);
    if (request.shape) {
      const miss = shapeMiss(search, sketch);
      shortlist(fitting, SHORTLIST, (node) => miss(node) <= SHAPE_SLACK);
    }
    const playedNext = Array.from(search.played.get(from.track.id)?.keys() ?? []);
    shortlist(
      playedNext.flatMap((id) => graph.byId.get(id) ?? []),
      SHORTLIST,
    );
  }

  const [waypoint] = sketch.waypoints;
  if (waypoint) {
    const places = placesBeforePin(request.length, sketch, sketch.waypoints);
    const risk = waypoint.approach(from, places + 1);
    // The best way may be too short for the places left, so a detour of two bridges will do.
    const onCourse: Wish = (node) =>
      bridgeRisk(from, node) + waypoint.approach(node, places) <= Math.max(risk, 2 * RISK.bridge);
    if (risk < Infinity) shortlist(risk < RISK.clash ? fitting : bridges, SHORTLIST, onCourse);
  }
  return { nodes, canAvoidClash };
}
