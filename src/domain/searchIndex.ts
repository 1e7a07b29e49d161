import { genreIndex } from './genres';
import { derived, type Library } from './library';
import type { Track } from './records';
import { compareText, foldForSearch } from './text';

/** A live track with its text folded once, for searching and sorting. */
export interface SearchEntry {
  readonly track: Track;
  readonly title: string;
  readonly artist: string;
  readonly genre: string;
}

interface SearchIndex {
  records: ReadonlyMap<string, Track>;
  entries: readonly SearchEntry[];
}

function entryOf(track: Track, genre: string): SearchEntry {
  const { title, artist = '' } = track;
  return { track, title: foldForSearch(title), artist: foldForSearch(artist), genre };
}

function byTitle(a: SearchEntry, b: SearchEntry): number {
  return compareText(a.title, b.title) || compareText(a.track.id, b.track.id);
}

const searchIndex = derived<SearchIndex>(['track', 'genre'], (library, previous) => {
  const { records } = library.tables.track;
  const genreNames = new Map<string | undefined, string>(
    Array.from(genreIndex(library).byId, ([id, { name }]) => [id, foldForSearch(name)]),
  );
  const genreOf = (track: Track): string => genreNames.get(track.genreId) ?? '';

  const entries: SearchEntry[] = [];
  for (const entry of previous?.entries ?? []) {
    const { track } = entry;
    if (records.get(track.id) !== track) continue;
    entries.push(entry.genre === genreOf(track) ? entry : entryOf(track, genreOf(track)));
  }
  for (const track of records.values()) {
    if (track.deletedAt !== undefined || previous?.records.get(track.id) === track) continue;
    entries.push(entryOf(track, genreOf(track)));
  }
  // The entries that were kept are still in order, so the sort has only the new ones to merge in.
  return { records, entries: entries.sort(byTitle) };
});

/** Every live track, by title. */
export function searchEntries(library: Library): readonly SearchEntry[] {
  return searchIndex(library).entries;
}
