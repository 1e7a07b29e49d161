import fc from 'fast-check';
import { compareCandidates, fitBetween } from '@/domain/fit';
import { findGenre, findGenreByName } from '@/domain/genres';
import { derivedId } from '@/domain/ids';
import { CAMELOT_KEYS } from '@/domain/keys';
import { createLibrary, withChanges } from '@/domain/library';
import { rangeBetween, searchTracks } from '@/domain/search';
import { searchEntries } from '@/domain/searchIndex';
import { foldForSearch } from '@/domain/text';
import { entriesByFit, SORT_FIELDS } from '@/domain/trackOrder';
import { aTrack, libraryOf, STAMP } from '../../support/records';

const genreId = (name) => findGenreByName(createLibrary(), name).id;
const titles = (library, query) => searchTracks(library, query).map(({ title }) => title);
const upsert = (entity, payload) => ({ entity, op: 'upsert', payload });

describe('searching', () => {
  const library = libraryOf({
    track: [
      aTrack('Amber Static', { artist: 'Lowtide Unit', genreId: genreId('Deep House') }),
      aTrack('Don’t Wait', { artist: 'ØTTA' }),
      aTrack('Männer'),
      aTrack('夜の電車', { artist: 'Ночь' }),
      aTrack('Amber Deleted', { deletedAt: STAMP.updatedAt }),
    ],
  });

  it.each([
    ['amber', ['Amber Static']],
    ['TATI', ['Amber Static']],
    ['  unit   house amb ', ['Amber Static']],
    ['amber wait', []],
    ['staticlow', []],
    ['otta', ['Don’t Wait']],
    ["don't", ['Don’t Wait']],
    ['manner', ['Männer']],
    ['Ma\u0308nner', ['Männer']],
    ['電車 ночь', ['夜の電車']],
    ['.*', []],
    ['   ', ['Amber Static', 'Don’t Wait', 'Männer', '夜の電車']],
  ])('for %j finds %j', (text, found) => {
    expect(titles(library, { text })).toEqual(found);
  });
});

describe('filters and orders', () => {
  const house = genreId('House');
  const library = libraryOf({
    track: [
      aTrack('d', { createdAt: '2027-01-03T00:00:00.000Z' }),
      aTrack('Ç', { artist: 'Ann', bpm: 126, camelotKey: '2B', energy: 5, genreId: house }),
      aTrack('B', { artist: 'zed', bpm: 98, camelotKey: '10A', energy: 10, genreId: house }),
      aTrack('a', { artist: 'Émile', bpm: 126, camelotKey: '2A', energy: 7 }),
    ],
  });

  it.each([
    [{ genreIds: [house] }, 'BÇ'],
    [{ genreIds: [derivedId('a genre that is gone')] }, 'aBÇd'],
    [{ genreIds: [], keys: [] }, 'aBÇd'],
    [{ keys: ['2A', '10A'] }, 'aB'],
    [{ bpm: { min: 98, max: 125.9 } }, 'B'],
    [{ bpm: { min: 126 } }, 'aÇ'],
    [{ bpm: { max: 126 }, genreIds: [house], keys: ['2B'] }, 'Ç'],
    [{ energy: 7 }, 'a'],
    [{ missing: 'key' }, 'd'],
    [{ missing: 'bpm' }, 'd'],
    [{ missing: 'energy' }, 'd'],
  ])('%j keeps %j', (filters, kept) => {
    expect(titles(library, { filters }).join('')).toBe(kept);
  });

  it('takes the ends of a range in either order', () => {
    expect(rangeBetween(128, 120)).toEqual({ min: 120, max: 128 });
    expect(rangeBetween(undefined, 120)).toEqual({ max: 120 });
    expect(rangeBetween()).toBeUndefined();
  });

  it.each([
    ['title', 'aBÇd', 'dÇBa'],
    ['artist', 'ÇaBd', 'BaÇd'],
    ['bpm', 'BaÇd', 'aÇBd'],
    ['key', 'aÇBd', 'BÇad'],
    ['energy', 'ÇaBd', 'BaÇd'],
    ['newest', 'aBÇd', 'daBÇ'],
  ])('by %s gives %s, and reversed %s', (by, rising, falling) => {
    expect(titles(library, { sort: { by } }).join('')).toBe(rising);
    expect(titles(library, { sort: { by, reversed: true } }).join('')).toBe(falling);
  });
});

describe('the index', () => {
  it('keeps the entries of the tracks that an edit left alone', () => {
    const before = libraryOf({ track: [aTrack('A'), aTrack('B'), aTrack('C')] });
    const [a, b, c] = searchEntries(before);
    const after = searchEntries(withChanges(before, [upsert('track', { ...a.track, title: 'Z' })]));
    expect(after[0]).toBe(b);
    expect(after[1]).toBe(c);
    expect(after[2].title).toBe('z');
  });

  const maybe = (values) => fc.option(values, { nil: undefined });
  const text = fc.string({ unit: fc.constantFrom(...'abÄø ’'), minLength: 1, maxLength: 5 });
  const idAmong = (kind, count) => fc.nat(count).map((at) => derivedId(kind + at));
  const deletedAt = fc.constantFrom(undefined, undefined, STAMP.updatedAt);
  const change = fc.oneof(
    fc
      .record({
        id: idAmong('track', 6),
        title: text,
        artist: maybe(text),
        genreId: maybe(idAmong('genre', 2)),
        bpm: maybe(fc.integer({ min: 120, max: 122 })),
        camelotKey: maybe(fc.constantFrom(...CAMELOT_KEYS)),
        deletedAt,
      })
      .map((fields) => upsert('track', aTrack('', fields))),
    fc
      .record({ id: idAmong('genre', 2), name: text, deletedAt })
      .map((fields) => upsert('genre', { ...STAMP, ...fields })),
    idAmong('track', 6).map((id) => ({ entity: 'track', op: 'delete', payload: { id, ...STAMP } })),
  );
  const changes = fc.array(change, { maxLength: 30, size: 'max' });

  it('gives after any edits what a fresh one gives', () => {
    fc.assert(
      fc.property(changes, fc.constantFrom(...SORT_FIELDS), text, (history, by, typed) => {
        let followed = createLibrary();
        history.forEach((next, at) => {
          followed = withChanges(followed, [next]);
          const fresh = createLibrary(history.slice(0, at + 1));
          for (const query of [{ sort: { by } }, { sort: { by }, text: typed[0] }]) {
            expect(searchTracks(followed, query)).toEqual(searchTracks(fresh, query));
          }
        });
      }),
    );
  });

  it('ranks by fit as the Mix Assistant does', () => {
    const from = { bpm: 121, camelotKey: '8A' };
    fc.assert(
      fc.property(changes, (history) => {
        const ranked = entriesByFit(createLibrary(history), from, 6).map(({ track }) => ({
          track,
          fit: fitBetween(from, track, 6),
        }));
        expect([...ranked].reverse().sort(compareCandidates)).toEqual(ranked);
      }),
    );
  });

  it('finds exactly the tracks that hold every word', () => {
    fc.assert(
      fc.property(changes, text, (history, typed) => {
        const library = createLibrary(history);
        const holds = ({ title, artist = '', genreId }, word) =>
          [title, artist, findGenre(library, genreId)?.name ?? ''].some((field) =>
            foldForSearch(field).includes(foldForSearch(word)),
          );
        expect(searchTracks(library, { text: typed })).toEqual(
          searchTracks(library, {}).filter((track) =>
            typed.split(' ').every((word) => holds(track, word)),
          ),
        );
      }),
      { numRuns: 500 },
    );
  });
});
