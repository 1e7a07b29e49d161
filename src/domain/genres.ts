import { groupBy } from './groupBy';
import { derivedId } from './ids';
import { derived, liveRecords, type Library } from './library';
import { compareText, foldForSearch, foldName } from './text';
import { liveTracks } from './tracks';

/** A genre as it is shown: all the records whose names agree, as one. */
export interface Genre {
  /** The id to give a track. */
  id: string;
  name: string;
  builtIn: boolean;
  /** The custom records behind it, which are renamed and deleted together. */
  recordIds: string[];
}

// A built-in genre's id comes from its name: add to this list, but never respell an entry.
const BUILT_IN = [
  'Afro House',
  'Afrobeats',
  'Amapiano',
  'Ambient',
  'Breaks',
  'Dancehall',
  'Deep House',
  'Disco',
  'Downtempo',
  'Drum & Bass',
  'Dubstep',
  'Electro',
  'Funk',
  'Hard Dance',
  'Hip-Hop',
  'House',
  'Indie Dance',
  'Jungle',
  'Latin',
  'Melodic Techno',
  'Minimal',
  'Pop',
  'Progressive House',
  'Psytrance',
  'R&B',
  'Reggae',
  'Reggaeton',
  'Rock',
  'Soul',
  'Tech House',
  'Techno',
  'Trance',
  'UK Garage',
].map((name) => ({ id: derivedId(`genre:${name}`), name }));

export interface GenreIndex {
  all: readonly Genre[];
  byId: ReadonlyMap<string, Genre>;
  byFoldedName: ReadonlyMap<string, Genre>;
}

export const genreIndex = derived<GenreIndex>(['genre'], (library) => {
  const builtIn = BUILT_IN.map((genre): Genre => ({ ...genre, builtIn: true, recordIds: [] }));
  const byId = new Map(builtIn.map((genre) => [genre.id, genre]));
  const byFoldedName = new Map(builtIn.map((genre) => [foldName(genre.name), genre]));

  const custom = liveRecords(library, 'genre').sort((a, b) => compareText(a.id, b.id));
  for (const { id, name } of custom) {
    const genre = byFoldedName.get(foldName(name)) ?? { id, name, builtIn: false, recordIds: [] };
    genre.recordIds.push(id);
    byFoldedName.set(foldName(name), genre);
    byId.set(id, genre);
  }

  const all = Array.from(byFoldedName.values()).sort((a, b) =>
    compareText(foldForSearch(a.name), foldForSearch(b.name)),
  );
  return { all, byId, byFoldedName };
});

export function findGenre(library: Library, id: string | undefined): Genre | undefined {
  return id === undefined ? undefined : genreIndex(library).byId.get(id);
}

export function findGenreByName(library: Library, name: string): Genre | undefined {
  return genreIndex(library).byFoldedName.get(foldName(name));
}

/** The DJ's own genres, each with how many live tracks have it. */
export const customGenres = derived<readonly (Genre & { trackCount: number })[]>(
  ['genre', 'track'],
  (library) => {
    const { all, byId } = genreIndex(library);
    const tracks = groupBy(liveTracks(library), ({ genreId = '' }) => byId.get(genreId));
    return all
      .filter((genre) => !genre.builtIn)
      .map((genre) => ({ ...genre, trackCount: tracks.get(genre)?.length ?? 0 }));
  },
);
