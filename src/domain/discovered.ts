import { compareCandidates, fitBetween, type Candidate, type Fit, type Mixable } from './fit';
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

/** The best fits for `from`. Thousands may qualify, so only the leaders are ever kept in order. */
export function discover(
  from: Mixable,
  pool: readonly Track[],
  excluded: ReadonlySet<string>,
  { tolerance, anyKey, limit }: Discovery,
): Candidate[] {
  let leaders: Candidate[] = [];
  let weakest: Candidate | undefined;
  const best = (): Candidate[] => leaders.sort(compareCandidates).slice(0, limit);

  for (const track of pool) {
    const fit = fitBetween(from, track, tolerance);
    if (!mixes(fit, anyKey) || excluded.has(track.id)) continue;
    const candidate = { track, fit };
    if (weakest && compareCandidates(candidate, weakest) > 0) continue;
    if (leaders.push(candidate) < 2 * limit) continue;
    leaders = best();
    weakest = leaders.at(-1);
  }
  return best();
}
