import { findGenre } from './genres';
import type { CamelotKey } from './keys';
import type { Library } from './library';
import type { Track } from './records';
import { tracksMatching } from './searchText';
import { sortedEntries, type TrackSort } from './trackOrder';

/** Inclusive, and open at an end that is left out. */
export interface NumberRange {
  min?: number;
  max?: number;
}

/** A track must pass every filter that is set, and may have any one of the values in a list. */
export interface TrackFilters {
  genreIds?: readonly string[];
  keys?: readonly CamelotKey[];
  bpm?: NumberRange;
  energy?: number;
  missing?: 'key' | 'bpm';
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
  if (genreIds?.length) {
    const genres = new Set(genreIds.map((id) => findGenre(library, id)));
    genres.delete(undefined);
    conditions.push((track) => genres.has(findGenre(library, track.genreId)));
  }
  if (keys?.length) conditions.push(({ camelotKey }) => !!camelotKey && keys.includes(camelotKey));
  if (range) {
    const { min = 0, max = Infinity } = range;
    conditions.push(({ bpm }) => bpm !== undefined && bpm >= min && bpm <= max);
  }
  if (energy !== undefined) conditions.push((track) => track.energy === energy);
  if (missing === 'key') conditions.push((track) => track.camelotKey === undefined);
  if (missing === 'bpm') conditions.push((track) => track.bpm === undefined);
  return conditions;
}

export function searchTracks(library: Library, query: TrackQuery): readonly Track[] {
  const { text = '', filters = {}, sort = { by: 'title' } } = query;
  return conditionsOf(library, filters).reduce(
    (tracks, condition) => tracks.filter(condition),
    tracksMatching(sortedEntries(library, sort), text),
  );
}
