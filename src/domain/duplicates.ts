import { findGenre } from './genres';
import { groupBy } from './groupBy';
import { derived, type Library } from './library';
import type { Track } from './records';
import { compareText } from './text';
import { liveTracks, trackIdentity } from './tracks';

/** The facts by which an edit or a remix can be told from a second copy of the same recording. */
const TELLING_FIELDS = [
  'camelotKey',
  'bpm',
  'durationSeconds',
  'energy',
  'genreId',
  'mood',
] as const;

export type TellingField = (typeof TELLING_FIELDS)[number];

/** Encoders pad a recording differently. */
const SAME_LENGTH_SECONDS = 2;

/** Tracks whose title and artist agree. */
export interface DuplicateGroup {
  identity: string;
  /** By id, so the first of any that are merged is the one that survives. */
  tracks: readonly Track[];
  /** Where two of them have different values. An empty field conflicts with nothing. */
  conflicts: readonly TellingField[];
}

function conflictsOn(library: Library, tracks: readonly Track[], field: TellingField): boolean {
  if (field === 'durationSeconds') {
    const lengths = tracks.flatMap((track) => track.durationSeconds ?? []);
    return Math.max(...lengths) - Math.min(...lengths) > SAME_LENGTH_SECONDS;
  }
  const values = tracks.map((track) =>
    field === 'genreId' ? findGenre(library, track.genreId) : track[field],
  );
  return new Set(values.filter((value) => value !== undefined)).size > 1;
}

export const duplicateGroups = derived<readonly DuplicateGroup[]>(['track', 'genre'], (library) =>
  Array.from(groupBy(liveTracks(library), trackIdentity))
    .filter(([, tracks]) => tracks.length > 1)
    .sort(([a], [b]) => compareText(a, b))
    .map(([identity, tracks]) => ({
      identity,
      tracks: tracks.sort((a, b) => compareText(a.id, b.id)),
      conflicts: TELLING_FIELDS.filter((field) => conflictsOn(library, tracks, field)),
    })),
);
