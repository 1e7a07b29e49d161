import { playingSeconds } from '../sets';
import { targetEnergy } from './energyShapes';
import { NO_FLAWS, type Flaws } from './flaws';
import { matchPriority, nodeOf, type TrackNode } from './graph';
import { openingOf } from './request';
import { filledBy, progressOf, type Filled } from './schedule';
import type { Search, Waypoint } from './search';
import { roughness } from './smoothness';

/** A set in the making. Sketches share their beginnings, so each holds only its last track. */
export interface Sketch extends Filled {
  node: TrackNode;
  previous: Sketch | undefined;
  /** The locked and closing tracks still to come. */
  waypoints: readonly Waypoint[];
  /** How many tracks running, this one included, are in its key. */
  keyRun: number;
  /** Equal for sketches that hold the same tracks in any order. */
  fingerprint: number;
  flaws: Flaws;
}

export const MAX_KEY_RUN = 4;
const STUCK_IN_KEY = 100;

/** Energy levels by which a track may miss the shape before that costs proven steps. */
export const SHAPE_SLACK = 1;
// Both count in unproven steps. The cost of a miss grows with its square.
const OFF_SHAPE = 1 / 2;
const REPEATED_TRACK = 1 / 2;

export function firstSketch({ graph, request, waypoints }: Search): Sketch {
  const opening = openingOf(request);
  const inKey = opening.map(({ camelotKey }) => camelotKey === request.start.camelotKey);
  return {
    node: nodeOf(graph, request.start),
    previous: undefined,
    waypoints,
    ...filledBy(opening),
    keyRun: opening.length - 1 - inKey.lastIndexOf(false),
    fingerprint: 0,
    flaws: NO_FLAWS,
  };
}

export function nodesOf(sketch: Sketch): TrackNode[] {
  const nodes = [];
  for (let at: Sketch | undefined = sketch; at; at = at.previous) nodes.push(at.node);
  return nodes.reverse();
}

/** How many levels a track would be off the energy shape, were it the next one. */
export function shapeMiss({ request }: Search, sketch: Sketch): (node: TrackNode) => number {
  const { shape, length, before, start } = request;
  if (!shape) return () => 0;
  const target = targetEnergy(shape, progressOf(length, sketch), (before?.[0] ?? start).energy);
  return ({ track }) => (track.energy ? Math.abs(track.energy - target) : SHAPE_SLACK + 1);
}

function scramble(index: number): number {
  const spread = Math.imul(index + 1, 0x9e3779b1);
  return Math.imul(spread ^ (spread >>> 15), 0x85ebca6b) >>> 0;
}

export function extend(search: Search, sketch: Sketch, node: TrackNode): Sketch {
  const from = sketch.node;
  const priority = matchPriority(from, node);
  const sameKey = node.track.camelotKey !== undefined && node.key === from.key;
  const keyRun = sameKey ? sketch.keyRun + 1 : 1;
  const miss = shapeMiss(search, sketch)(node);
  const repeats = search.request.earlierTakes?.filter((ids) => ids.includes(node.track.id));

  const flaws = { ...sketch.flaws };
  if (priority === undefined) {
    flaws.unproven += 1;
    flaws.roughness += roughness(from, node, search.played);
  }
  flaws.priorities += priority ?? 0;
  flaws.unproven += OFF_SHAPE * Math.max(0, Math.round(miss) - SHAPE_SLACK) ** 2;
  flaws.unproven += REPEATED_TRACK * (repeats?.length ?? 0);
  flaws.roughness += miss + (keyRun > MAX_KEY_RUN ? STUCK_IN_KEY : 0);

  return {
    node,
    previous: sketch,
    waypoints: sketch.waypoints[0]?.node === node ? sketch.waypoints.slice(1) : sketch.waypoints,
    count: sketch.count + 1,
    seconds: sketch.seconds + playingSeconds(node.track),
    keyRun,
    fingerprint: sketch.fingerprint + scramble(node.index),
    flaws,
  };
}
