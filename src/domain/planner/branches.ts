import { RISK } from './approach';
import { chainLength } from './chains';
import type { Flaws } from './flaws';
import { followersOf } from './followers';
import { keysClash, matchPriority, type TrackNode } from './graph';
import { openPlaces, placesBeforePin } from './schedule';
import type { Search } from './search';
import { extend, nodesOf, type Sketch } from './sketch';
import { reachFrom } from './tempoWindows';

/** A sketch, with the flaws that it is expected to have once it is finished. */
export interface Branch {
  sketch: Sketch;
  outlook: Flaws;
}

function outlookOf(search: Search, sketch: Sketch): Flaws {
  const { length } = search.request;
  const { node, waypoints, flaws } = sketch;
  const outlook = { ...flaws };

  // Past the matches that lead on from here, each bridge opens at best the longest chain.
  const open = openPlaces(length, sketch, waypoints);
  let bridges = (open - chainLength(node, search.available, open)) / (search.longestChain + 1);

  const risk = waypoints[0]?.approach(node, placesBeforePin(length, sketch, waypoints) + 1) ?? 0;
  if (risk === Infinity) {
    outlook.jumps += 1;
  } else {
    outlook.needlessClashes += Math.floor(risk / RISK.clash);
    bridges += risk % RISK.clash;
  }
  outlook.unproven += bridges;
  return outlook;
}

function successorsOf(search: Search, sketch: Sketch): Sketch[] {
  const from = sketch.node;
  const { nodes, canAvoidClash } = followersOf(search, sketch);

  function stepTo(node: TrackNode): Sketch {
    const next = extend(search, sketch, node);
    const clashes = keysClash(from.key, node.key) && matchPriority(from, node) === undefined;
    if (clashes && canAvoidClash) next.flaws.needlessClashes += 1;
    return next;
  }

  const places = placesBeforePin(search.request.length, sketch, sketch.waypoints);
  const successors = places > 0 ? Array.from(nodes, stepTo) : [];

  // A locked or closing track is always played, even early or after a jump in tempo.
  const [waypoint] = sketch.waypoints;
  if (waypoint) {
    const next = stepTo(waypoint.node);
    const inReach = reachFrom(search.windows, from.tempo)(waypoint.node.tempo);
    if (!inReach && matchPriority(from, waypoint.node) === undefined) next.flaws.jumps += 1;
    next.flaws.missing += places;
    successors.push(next);
  }
  return successors;
}

/** Each way of adding one track to a sketch. */
export function branchesOf(search: Search, sketch: Sketch): Branch[] {
  const { available } = search;
  const taken = nodesOf(sketch).filter(({ index }) => available[index]);
  for (const { index } of taken) available[index] = 0;
  const branches = successorsOf(search, sketch).map((next) => ({
    sketch: next,
    outlook: outlookOf(search, next),
  }));
  for (const { index } of taken) available[index] = 1;
  return branches;
}
