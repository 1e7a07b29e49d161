import { KEY_SLOTS, keysClash, type Available, type Graph, type TrackNode } from './graph';
import type { Pace } from './request';
import { leastInReach, type TempoWindows } from './tempoWindows';

/** The risk of an unproven step. A saved match has none, and one clash outweighs any other way. */
export const RISK = { bridge: 1, clash: 100 } as const;

/**
 * The least risk of getting from a track to the target in at most `steps`.
 * It is infinite where there is no way.
 */
export type Approach = (from: TrackNode, steps: number) => number;

export interface Terrain {
  graph: Graph;
  windows: TempoWindows;
  /** The tracks that a way may pass through. */
  available: Available;
}

// Once a step reaches no new track, only longer chains of matches are left to find.
const CHAIN_HORIZON = 8;

export function bridgeRisk(from: TrackNode, to: TrackNode): number {
  return keysClash(from.key, to.key) ? RISK.clash : RISK.bridge;
}

function lower(values: Float32Array | undefined, at: number, value: number): void {
  if (values && value < (values[at] ?? Infinity)) values[at] = value;
}

/** The risks with one more step allowed. Bridges are taken a key and tempo at a time. */
function stepBack(terrain: Terrain, target: TrackNode, risks: Float32Array): Float32Array {
  const { graph, windows, available } = terrain;
  const riskVia = (node: TrackNode): number =>
    node === target || available[node.index] ? (risks[node.index] ?? Infinity) : Infinity;

  const byTempo = (): Float32Array => new Float32Array(graph.tempos.length + 1).fill(Infinity);
  const inAnyKey = byTempo();
  const inKey: (Float32Array | undefined)[] = KEY_SLOTS.map(() => undefined);
  for (const node of graph.nodes) {
    const risk = riskVia(node);
    if (risk === Infinity) continue;
    lower(inAnyKey, node.tempo, risk);
    lower((inKey[node.key] ??= byTempo()), node.tempo, risk);
  }

  const viaAnyKey = leastInReach(windows, inAnyKey);
  const viaKey = inKey.map((values) => values && leastInReach(windows, values));
  const viaFittingKeys = KEY_SLOTS.map((_, from) =>
    viaKey.flatMap((values, to) => (values && !keysClash(from, to) ? [values] : [])),
  );

  const next = risks.slice();
  for (const { index, key, tempo, matches } of graph.nodes) {
    for (const { to } of matches) lower(next, index, riskVia(to));
    for (const via of viaFittingKeys[key] ?? []) {
      lower(next, index, RISK.bridge + (via[tempo] ?? Infinity));
    }
    lower(next, index, RISK.clash + (viaAnyKey[tempo] ?? Infinity));
  }
  return next;
}

/** Works backward from the target, one step at a time, over every track at once. */
export async function approachTo(
  terrain: Terrain,
  target: TrackNode,
  maxSteps: number,
  pace: Pace,
): Promise<Approach> {
  let risks: Float32Array = new Float32Array(terrain.graph.nodes.length).fill(Infinity);
  risks[target.index] = 0;
  const bySteps = [risks];

  for (let steps = 1; steps <= maxSteps; steps++) {
    await pace(0);
    const before = risks;
    risks = stepBack(terrain, target, before);
    bySteps.push(risks);
    const worthwhile = steps < CHAIN_HORIZON ? RISK.bridge : RISK.clash / 2;
    if (!risks.some((risk, at) => (before[at] ?? Infinity) - risk >= worthwhile)) break;
  }
  return (from, steps) => (bySteps[steps] ?? risks)[from.index] ?? Infinity;
}
