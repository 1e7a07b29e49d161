import type { Library } from '../library';
import { playedPairs, type PlayedPairs } from '../plays';
import type { Track } from '../records';
import { approachTo, bridgeRisk, RISK, type Approach, type Terrain } from './approach';
import { availableTracks, compareIds, nodeOf, trackGraph, type TrackNode } from './graph';
import { unpaced, type Pace } from './request';
import { roughness } from './smoothness';
import { reachFrom, tempoWindows } from './tempoWindows';

export interface RouteRequest {
  from: Track;
  to: Track;
  playedIds: readonly string[];
  tolerance: number;
  pool?: readonly Track[];
  /** Lets a bridge clash in key where no other way exists. */
  anyKey?: boolean;
}

export type NoRouteReason =
  'playing' | 'targetPlayed' | 'keys' | 'bridgesPlayed' | 'outsidePool' | 'noTempo' | 'tempoGap';

/** Each route runs from the playing track to the target, both included. */
export type Routes = { routes: Track[][] } | { reason: NoRouteReason };

/** Enough to cross the wheel, which takes seven steps at most. */
export const MAX_ROUTE_STEPS = 8;
const MAX_ROUTES = 3;
/** How many steps longer than the shortest a route may be, for the sake of proven ones. */
const MAX_DETOUR = 3;

interface Journey extends Terrain {
  from: TrackNode;
  to: TrackNode;
  approach: Approach;
  played: PlayedPairs;
  /** A route must stay under this risk. */
  riskLimit: number;
}

interface Turn {
  node: TrackNode;
  risk: number;
  stepsLeft: number;
  /** Negative for a match, so that of two equal ways the proven step comes first. */
  cost: number;
}

function fewestSteps(approach: Approach, node: TrackNode, riskLimit: number): number {
  let steps = 0;
  while (steps <= MAX_ROUTE_STEPS && approach(node, steps) >= riskLimit) steps++;
  return steps;
}

function compareTurns(a: Turn, b: Turn): number {
  return (
    a.risk - b.risk || a.stepsLeft - b.stepsLeft || a.cost - b.cost || compareIds(a.node, b.node)
  );
}

function bestTurn(
  journey: Journey,
  from: TrackNode,
  steps: number,
  avoid: readonly TrackNode[],
): TrackNode | undefined {
  const { graph, available, approach, played } = journey;
  let best: Turn | undefined;

  function consider(node: TrackNode, stepRisk: number, priority?: number): void {
    const ahead = approach(node, steps - 1);
    const risk = stepRisk + ahead;
    if (risk >= journey.riskLimit || (best && risk > best.risk)) return;
    if ((!available[node.index] && node !== journey.to) || avoid.includes(node)) return;
    const cost = priority ? -1 / priority : roughness(from, node, played);
    const turn = { node, risk, cost, stepsLeft: fewestSteps(approach, node, ahead + RISK.bridge) };
    if (!best || compareTurns(turn, best) < 0) best = turn;
  }

  for (const { to, priority } of from.matches) consider(to, 0, priority);
  const inReach = reachFrom(journey.windows, from.tempo);
  for (const node of graph.nodes) if (inReach(node.tempo)) consider(node, bridgeRisk(from, node));
  return best?.node;
}

/** The least risky route of at most `steps` that opens with none of `takenOpenings`. */
function walk(
  journey: Journey,
  steps: number,
  takenOpenings: readonly TrackNode[],
): TrackNode[] | undefined {
  const route = [journey.from];
  for (let at = journey.from; at !== journey.to;) {
    const avoid = at === journey.from ? takenOpenings : route;
    const left = steps + 1 - route.length;
    const next = left > 0 ? bestTurn(journey, at, left, avoid) : undefined;
    if (!next) return undefined;
    route.push((at = next));
  }
  return route;
}

/** The most proven route, the shortest, and then others that set out differently. */
async function walkRoutes(journey: Journey, pace: Pace): Promise<TrackNode[][]> {
  const shortest = fewestSteps(journey.approach, journey.from, journey.riskLimit);
  const longest = Math.min(shortest + MAX_DETOUR, MAX_ROUTE_STEPS);
  const first = walk(journey, longest, []);
  if (!first) return [];
  const direct = first.length - 1 > shortest && walk(journey, shortest, []);
  const routes = direct ? [first, direct] : [first];
  while (routes.length < MAX_ROUTES) {
    await pace(routes.length / MAX_ROUTES);
    const other = walk(
      journey,
      longest,
      routes.flatMap((route) => route.slice(1, 2)),
    );
    if (!other) break;
    routes.push(other);
  }
  return routes;
}

async function routesFor(library: Library, request: RouteRequest, pace: Pace): Promise<Track[][]> {
  const graph = trackGraph(library);
  const to = nodeOf(graph, request.to);
  const terrain = {
    graph,
    windows: tempoWindows(graph.tempos, request.tolerance),
    available: availableTracks(graph, request.pool, [request.from.id, ...request.playedIds]),
  };
  const journey = {
    ...terrain,
    from: nodeOf(graph, request.from),
    to,
    approach: await approachTo(terrain, to, MAX_ROUTE_STEPS, pace),
    played: playedPairs(library),
    riskLimit: request.anyKey ? Infinity : RISK.clash,
  };
  return (await walkRoutes(journey, pace)).map((route) => route.map(({ track }) => track));
}

/** Builds the indexes that `findRoutes` would otherwise build on its first call. */
export function prepareRoutes(library: Library): void {
  trackGraph(library);
  playedPairs(library);
}

/** Up to three short ways to a track, or the one thing that stands in the way. */
export async function findRoutes(
  library: Library,
  request: RouteRequest,
  pace: Pace = unpaced,
): Promise<Routes> {
  const { from, to, playedIds, pool, anyKey } = request;
  if (from.id === to.id) return { reason: 'playing' };
  if (playedIds.includes(to.id)) return { reason: 'targetPlayed' };

  const routes = await routesFor(library, request, pace);
  if (routes.length > 0) return { routes };

  const opensWith = async (change: Partial<RouteRequest>): Promise<boolean> =>
    (await routesFor(library, { ...request, anyKey: true, ...change }, pace)).length > 0;
  if (!anyKey && (await opensWith({}))) return { reason: 'keys' };
  if (await opensWith({ playedIds: [] })) return { reason: 'bridgesPlayed' };
  if (pool && (await opensWith({ pool: undefined }))) return { reason: 'outsidePool' };
  return { reason: from.bpm && to.bpm ? 'tempoGap' : 'noTempo' };
}
