import { compareCandidates, fitBetween, type Candidate } from '../fit';
import { groupBy } from '../groupBy';
import type { Library } from '../library';
import { matchesFrom } from '../matches';
import type { Track } from '../records';
import { playingSeconds } from '../sets';
import { liveTracks } from '../tracks';
import { openingOf, pinsOf, type Pace, type PlanRequest } from './request';
import { filledBy, placesBeforePin, progressOf } from './schedule';

/** An auto step must score above this. */
const AUTO_SCORE_FLOOR = 2;

type TracksByKey = ReadonlyMap<Track['camelotKey'], readonly Track[]>;

function bestScoring(
  from: Track,
  byKey: TracksByKey,
  usedIds: ReadonlySet<string>,
  tolerance: number,
): Track | undefined {
  // No track in a key outscores a twin of `from` in that key, so most keys are never opened.
  const shelves = Array.from(byKey, ([camelotKey, tracks]) => ({
    tracks,
    ceiling: fitBetween(from, { ...from, camelotKey }, tolerance).score,
  })).sort((a, b) => b.ceiling - a.ceiling);

  let best: Candidate | undefined;
  for (const { tracks, ceiling } of shelves) {
    if (ceiling <= AUTO_SCORE_FLOOR || (best && ceiling < best.fit.score)) break;
    for (const track of tracks) {
      const candidate = { track, fit: fitBetween(from, track, tolerance) };
      const better = best
        ? compareCandidates(candidate, best) < 0
        : candidate.fit.score > AUTO_SCORE_FLOOR;
      if (better && !usedIds.has(track.id)) best = candidate;
    }
  }
  return best?.track;
}

/** From each track, its best unused match; failing that, the unused track that scores highest. */
export async function planStepByStep(
  library: Library,
  request: PlanRequest,
  pace: Pace,
): Promise<Track[]> {
  const { start, length, tolerance, pool } = request;
  const byKey = groupBy(pool ?? liveTracks(library), (track) => track.camelotKey);
  const poolIds = pool && new Set(pool.map(({ id }) => id));
  const opening = openingOf(request);
  const pins = pinsOf(request);
  const usedIds = new Set([...opening, ...pins.map(({ track }) => track)].map(({ id }) => id));

  const follower = (from: Track): Track | undefined =>
    matchesFrom(library, from.id, tolerance).find(
      ({ track }) => !usedIds.has(track.id) && (poolIds?.has(track.id) ?? true),
    )?.track ?? bestScoring(from, byKey, usedIds, tolerance);

  const tracks = [start];
  const filled = filledBy(opening);
  for (let current = start; ;) {
    await pace(progressOf(length, filled));
    const chosen = placesBeforePin(length, filled, pins) > 0 ? follower(current) : undefined;
    const next = chosen ?? pins.shift()?.track;
    if (!next) return tracks;
    tracks.push(next);
    if (next.id === request.closing?.id) return tracks;
    usedIds.add(next.id);
    filled.count += 1;
    filled.seconds += playingSeconds(next);
    current = next;
  }
}
