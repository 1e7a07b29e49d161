import { compareFits, fitBetween, type Mixable } from './fit';
import { groupBy } from './groupBy';
import { keyOrder } from './keys';
import { derived, type Library } from './library';
import { searchEntries, type SearchEntry } from './searchIndex';

export const SORT_FIELDS = ['title', 'artist', 'bpm', 'key', 'energy', 'newest'] as const;

export type SortField = (typeof SORT_FIELDS)[number];

export interface TrackSort {
  by: SortField;
  reversed?: boolean;
}

type Rank = string | number;
type Order = (library: Library) => readonly SearchEntry[];

/** Ties stay in title order, and tracks with no rank come last in either direction. */
function orderBy(rankOf: (entry: SearchEntry) => Rank | undefined, direction: 1 | -1): Order {
  return derived(['track', 'genre'], (library) => {
    // Tracks share few tempos, keys and artists, so it is those that are sorted.
    const groups = groupBy(searchEntries(library), rankOf);
    const ranks = Array.from(groups.keys())
      .filter((rank) => rank !== undefined)
      .sort((a, b) => (a < b ? -direction : direction));
    return [...ranks, undefined].flatMap((rank) => groups.get(rank) ?? []);
  });
}

function bothWays(
  rankOf: (entry: SearchEntry) => Rank | undefined,
): Record<'rising' | 'falling', Order> {
  return { rising: orderBy(rankOf, 1), falling: orderBy(rankOf, -1) };
}

const ORDERS = {
  title: { ...bothWays(({ title }) => title), rising: searchEntries },
  artist: bothWays(({ artist }) => artist || undefined),
  bpm: bothWays(({ track }) => track.bpm),
  key: bothWays(({ track }) => track.camelotKey && keyOrder(track.camelotKey)),
  energy: bothWays(({ track }) => track.energy),
  newest: bothWays(({ track }) => -Date.parse(track.createdAt ?? track.updatedAt)),
} satisfies Record<SortField, unknown>;

export function sortedEntries(library: Library, sort: TrackSort): readonly SearchEntry[] {
  return ORDERS[sort.by][sort.reversed ? 'falling' : 'rising'](library);
}

/** Every live track, those that best follow `from` first. */
export function entriesByFit(library: Library, from: Mixable, tolerance: number): SearchEntry[] {
  // The entries come by title and id, so a stable sort breaks ties as `compareCandidates` does.
  return searchEntries(library)
    .map((entry) => ({ entry, fit: fitBetween(from, entry.track, tolerance) }))
    .sort((a, b) => compareFits(a.fit, b.fit))
    .map(({ entry }) => entry);
}
