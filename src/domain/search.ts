import { findGenre, type Genre } from './genres';
import { groupBy } from './groupBy';
import type { CamelotKey } from './keys';
import { derived, type Library } from './library';
import type { Track } from './records';
import { tracksMatching } from './searchText';
import { sortedEntries, type TrackSort } from './trackOrder';
import { liveTracks } from './tracks';

/** Inclusive, and open at an end that is left out. */
export interface NumberRange {
  min?: number;
  max?: number;
}

/** Takes the ends in either order. With neither, there is no range. */
export function rangeBetween(min?: number, max?: number): NumberRange | undefined {
  if (min === undefined && max === undefined) return undefined;
  return min !== undefined && max !== undefined && min > max
    ? { min: max, max: min }
    : { min, max };
}

const OPTIONAL_FIELDS = { key: 'camelotKey', bpm: 'bpm', energy: 'energy' } as const;

/** A track must pass every filter that is set, and may have any one of the values in a list. */
export interface TrackFilters {
  genreIds?: readonly string[];
  keys?: readonly CamelotKey[];
  bpm?: NumberRange;
  energy?: number;
  missing?: keyof typeof OPTIONAL_FIELDS;
}

export interface TrackQuery {
  text?: string;
  filters?: TrackFilters;
  sort?: TrackSort;
}

type Condition = (track: Track) => boolean;

function conditionsOf(library: Library, filters: TrackFilters): Condition[] {
  const { genreIds, keys, bpm: range, energy, missing } = filters;
  const conditions: Condition[] = [];
  // A genre that was deleted has no chip left to say why the list is empty, so it filters nothing.
  const genres = new Set(genreIds?.map((id) => findGenre(library, id)).filter(Boolean));
  if (genres.size > 0) {
    conditions.push((track) => genres.has(findGenre(library, track.genreId)));
  }
  if (keys?.length) conditions.push(({ camelotKey }) => !!camelotKey && keys.includes(camelotKey));
  if (range) {
    const { min = 0, max = Infinity } = range;
    conditions.push(({ bpm }) => bpm !== undefined && bpm >= min && bpm <= max);
  }
  if (energy !== undefined) conditions.push((track) => track.energy === energy);
  if (missing) conditions.push((track) => track[OPTIONAL_FIELDS[missing]] === undefined);
  return conditions;
}

/** The snapshot as of the last change that a search can see, so that a Play repeats none. */
export const searchableLibrary = derived<Library>(['track', 'genre'], (library) => library);

export function searchTracks(library: Library, query: TrackQuery): readonly Track[] {
  const { text = '', filters = {}, sort = { by: 'title' } } = query;
  return conditionsOf(library, filters).reduce(
    (tracks, condition) => tracks.filter(condition),
    tracksMatching(sortedEntries(library, sort), text),
  );
}

export const tracksByGenre = derived<ReadonlyMap<Genre | undefined, readonly Track[]>>(
  ['track', 'genre'],
  (library) => groupBy(liveTracks(library), (track) => findGenre(library, track.genreId)),
);
