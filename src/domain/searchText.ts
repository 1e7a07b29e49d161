import type { Track } from './records';
import type { SearchEntry } from './searchIndex';
import { foldForSearch } from './text';

/**
 * The text of all entries as one string, which the engine scans many times faster than it can
 * visit as many short ones. Each field is a line, so no word matches across two of them.
 */
interface Haystack {
  text: string;
  tracks: readonly Track[];
  /** Where in `text` each track's lines end. */
  ends: Uint32Array;
}

// Made at the first search, so that opening the app does not wait for it.
const haystacks = new WeakMap<readonly SearchEntry[], Haystack>();

function haystackOf(entries: readonly SearchEntry[]): Haystack {
  const known = haystacks.get(entries);
  if (known) return known;
  const lines: string[] = [];
  const ends = new Uint32Array(entries.length);
  let length = 0;
  const tracks = entries.map(({ track, title, artist, genre }, row) => {
    lines.push(title, artist, genre);
    ends[row] = length += title.length + artist.length + genre.length + 3;
    return track;
  });
  const haystack = { text: lines.join('\n'), tracks, ends };
  haystacks.set(entries, haystack);
  return haystack;
}

/** Does ahead of the first keystroke what that keystroke would have to. */
export function prepareSearch(entries: readonly SearchEntry[]): void {
  haystackOf(entries);
}

/** The tracks in whose title, artist or genre every word occurs, in the order given. */
export function tracksMatching(entries: readonly SearchEntry[], query: string): readonly Track[] {
  const words = foldForSearch(query).match(/\S+/g);
  if (!words) return haystacks.get(entries)?.tracks ?? entries.map((entry) => entry.track);

  const { text, tracks, ends } = haystackOf(entries);
  const cursors = Array.from(new Set(words), (word) => ({ word, next: -1 }));
  return tracks.filter((_, row) => {
    const start = row === 0 ? 0 : (ends[row - 1] as number);
    for (const cursor of cursors) {
      if (cursor.next < start) {
        const found = text.indexOf(cursor.word, start);
        cursor.next = found < 0 ? Infinity : found;
      }
      if (cursor.next >= (ends[row] as number)) return false;
    }
    return true;
  });
}
