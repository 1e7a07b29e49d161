import { derived, type Library } from '../library';
import { findMatch, matchIndex } from '../matches';
import { playCounts, playedPairs } from '../plays';
import type { Entity, Track } from '../records';
import { compareText } from '../text';
import { findLiveTrack } from '../tracks';

export interface CountedTrack {
  track: Track;
  count: number;
}

export interface CountedPair {
  from: Track;
  to: Track;
  nights: number;
  isMatch: boolean;
}

const HISTORY: Entity[] = ['track', 'session', 'sessionEntry'];
const OFTEN = 2;

function compareTracks(a: Track, b: Track): number {
  return compareText(a.title, b.title) || compareText(a.id, b.id);
}

/** The live tracks among `counts`, highest count first. */
export function rankTracks(library: Library, counts: ReadonlyMap<string, number>): CountedTrack[] {
  const ranked: CountedTrack[] = [];
  counts.forEach((count, id) => {
    const track = findLiveTrack(library, id);
    if (track) ranked.push({ track, count });
  });
  return ranked.sort((a, b) => b.count - a.count || compareTracks(a.track, b.track));
}

export const mostPlayedTracks = derived<readonly CountedTrack[]>(HISTORY, (library) =>
  rankTracks(library, playCounts(library)),
);

/** Tracks that the DJ keeps playing, and from which no saved match leads on. */
export const playedDeadEnds = derived<readonly CountedTrack[]>(
  [...HISTORY, 'transition'],
  (library) => {
    const { outgoing } = matchIndex(library);
    return mostPlayedTracks(library).filter(
      ({ track, count }) => count >= OFTEN && !outgoing.has(track.id),
    );
  },
);

export const mostPlayedPairs = derived<readonly CountedPair[]>(
  [...HISTORY, 'transition'],
  (library) => {
    const pairs: CountedPair[] = [];
    const followers = playedPairs(library);
    // Pairs played equally often come in the order of their first track's own rank.
    for (const { track: from } of mostPlayedTracks(library)) {
      for (const { track: to, count } of rankTracks(library, followers.get(from.id) ?? new Map())) {
        pairs.push({ from, to, nights: count, isMatch: !!findMatch(library, from.id, to.id) });
      }
    }
    return pairs.sort((a, b) => b.nights - a.nights);
  },
);
