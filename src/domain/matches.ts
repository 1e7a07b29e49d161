import { compareCandidates, fitBetween, type Candidate } from './fit';
import { groupBy } from './groupBy';
import { derived, liveRecords, type Library } from './library';
import type { Track, Transition } from './records';
import { compareText } from './text';
import { findLiveTrack, resolveTrackId } from './tracks';

/** A saved transition between two live tracks. */
export interface Match {
  transition: Transition;
  from: Track;
  to: Track;
  /** Every record for this pair. There are several only after tracks were merged. */
  recordIds: string[];
}

export interface MatchIndex {
  count: number;
  outgoing: ReadonlyMap<string, readonly Match[]>;
  incoming: ReadonlyMap<string, readonly Match[]>;
}

/** A match seen from one of its tracks: `track` is the other. */
export interface RankedMatch extends Candidate {
  transition: Transition;
}

function isNewer(a: Transition, b: Transition): boolean {
  return (compareText(a.updatedAt, b.updatedAt) || compareText(a.id, b.id)) > 0;
}

export const matchIndex = derived<MatchIndex>(['track', 'transition'], (library) => {
  const byPair = new Map<string, Match>();
  for (const transition of liveRecords(library, 'transition')) {
    const from = findLiveTrack(library, transition.fromTrackId);
    const to = findLiveTrack(library, transition.toTrackId);
    if (!from || !to || from === to) continue;
    const pair = from.id + to.id;
    const match = byPair.get(pair) ?? { transition, from, to, recordIds: [] };
    if (isNewer(transition, match.transition)) match.transition = transition;
    match.recordIds.push(transition.id);
    byPair.set(pair, match);
  }
  return {
    count: byPair.size,
    outgoing: groupBy(byPair.values(), (match) => match.from.id),
    incoming: groupBy(byPair.values(), (match) => match.to.id),
  };
});

export function findMatch(library: Library, fromId: string, toId: string): Match | undefined {
  const target = resolveTrackId(library, toId);
  return matchIndex(library)
    .outgoing.get(resolveTrackId(library, fromId))
    ?.find((match) => match.to.id === target);
}

function rank(matches: readonly Match[], other: 'from' | 'to', tolerance: number): RankedMatch[] {
  return matches
    .map((match) => ({
      transition: match.transition,
      track: match[other],
      fit: fitBetween(match.from, match.to, tolerance),
    }))
    .sort((a, b) => a.transition.priority - b.transition.priority || compareCandidates(a, b));
}

/** What a track mixes into, by priority and then by fit. */
export function matchesFrom(library: Library, trackId: string, tolerance: number): RankedMatch[] {
  const matches = matchIndex(library).outgoing.get(resolveTrackId(library, trackId));
  return rank(matches ?? [], 'to', tolerance);
}

export function matchesInto(library: Library, trackId: string, tolerance: number): RankedMatch[] {
  const matches = matchIndex(library).incoming.get(resolveTrackId(library, trackId));
  return rank(matches ?? [], 'from', tolerance);
}
