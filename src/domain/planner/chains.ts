import type { Available, TrackNode } from './graph';

// Finding the longest path is NP-hard, so the walk gives up after this many tracks.
const MAX_VISITS = 80;

/** How many saved matches, up to `limit`, can be played in a row from a track with no repeat. */
export function chainLength(from: TrackNode, available: Available, limit: number): number {
  if (from.matches.length === 0) return 0;
  let visits = 0;
  let longest = 0;

  function walk(node: TrackNode, depth: number): void {
    visits += 1;
    longest = Math.max(longest, depth);
    const was = available[node.index] ?? 0;
    available[node.index] = 0;
    for (const { to } of node.matches) {
      if (longest >= limit || visits >= MAX_VISITS) break;
      if (available[to.index]) walk(to, depth + 1);
    }
    available[node.index] = was;
  }

  walk(from, 0);
  return longest;
}
