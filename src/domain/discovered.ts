import { compareCandidates, fitBetween, type Candidate, type Fit, type Mixable } from './fit';
import { groupBy } from './groupBy';
import type { Track } from './records';

export interface Discovery {
  tolerance: number;
  /** A clash no longer rules a track out. */
  anyKey: boolean;
  limit: number;
}

/** Key or tempo is known to fit, and neither is known not to. */
function mixes({ relation, delta, withinTolerance }: Fit, anyKey: boolean): boolean {
  if (delta === undefined) return relation !== undefined && relation !== 'clash';
  return withinTolerance && (anyKey || relation !== 'clash');
}

const keyedPools = new WeakMap<readonly Track[], Map<Track['camelotKey'], Track[]>>();

/** The pool key by key, each with the best fit that a track in that key could have, best first. */
function keysByPromise(from: Mixable, pool: readonly Track[], tolerance: number) {
  const byKey = keyedPools.get(pool) ?? groupBy(pool, (track) => track.camelotKey);
  keyedPools.set(pool, byKey);
  return Array.from(byKey, ([camelotKey, tracks]) => ({
    tracks,
    ceiling: fitBetween(from, { bpm: from.bpm, energy: from.energy, camelotKey }, tolerance),
  })).sort((a, b) => b.ceiling.score - a.ceiling.score);
}

/** The best fits for `from`. A key that cannot beat those found so far is never looked at. */
export function discover(
  from: Mixable,
  pool: readonly Track[],
  excluded: ReadonlySet<string>,
  { tolerance, anyKey, limit }: Discovery,
): Candidate[] {
  const leaders: Candidate[] = [];
  for (const { tracks, ceiling } of keysByPromise(from, pool, tolerance)) {
    if (ceiling.score < (leaders[limit - 1]?.fit.score ?? 0)) break;
    if (!mixes(ceiling, anyKey)) continue;
    for (const track of tracks) {
      const candidate = { track, fit: fitBetween(from, track, tolerance) };
      if (!mixes(candidate.fit, anyKey) || excluded.has(track.id)) continue;
      const place = leaders.findLastIndex((leader) => compareCandidates(leader, candidate) < 0) + 1;
      if (place >= limit) continue;
      leaders.splice(place, 0, candidate);
      if (leaders.length > limit) leaders.pop();
    }
  }
  return leaders;
}
