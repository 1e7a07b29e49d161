import fc from 'fast-check';
import { librarySpread, tempoBands, usualTempo } from '@/domain/insights/spread';
import { searchTracks } from '@/domain/search';
import { PLAYED_RECORDS } from '../../support/playedLibrary';
import { aTrack, libraryOf, STAMP } from '../../support/records';

const libraryAt = (tempos: number[]) =>
  libraryOf({ track: tempos.map((bpm, at) => aTrack(`Track ${at}`, { bpm })) });

it('counts the live tracks by key and energy, and those that lack one', () => {
  const deleted = aTrack('Gone', { camelotKey: '1A', deletedAt: STAMP.updatedAt });
  const { keys, energies } = librarySpread(
    libraryOf({ track: [...PLAYED_RECORDS.track, deleted] }),
  );
  expect(Object.fromEntries(keys.counts)).toEqual({ '8A': 2, '9A': 1 });
  expect(keys).toMatchObject({ commonest: '8A', known: 3, missing: 1 });
  expect(energies).toMatchObject({ commonest: 7, missing: 1 });
});

it('keeps bands narrow by leaving a few stray tempos to the ends', () => {
  const { tempos } = librarySpread(
    libraryAt([70, ...Array(60).fill(124), ...Array(40).fill(127.5), 174]),
  );
  expect(tempoBands(tempos)).toEqual([
    { range: { max: 123.9 }, count: 1 },
    { range: { min: 124, max: 125.9 }, count: 60 },
    { range: { min: 126, max: 127.9 }, count: 40 },
    { range: { min: 128 }, count: 1 },
  ]);
  expect(usualTempo(tempos)).toEqual({ min: 124, max: 128 });
});

it('puts every track in one of a few bands, each of which finds just its tracks', () => {
  const tempo = fc.integer({ min: 200, max: 3000 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(fc.array(tempo, { maxLength: 120, size: 'max' }), (tempos) => {
      const library = libraryAt(tempos);
      const bands = tempoBands(librarySpread(library).tempos);
      expect(bands.length).toBeLessThanOrEqual(9);
      expect(bands.reduce((sum, { count }) => sum + count, 0)).toBe(tempos.length);
      for (const { range, count } of bands) {
        expect(searchTracks(library, { filters: { bpm: range } })).toHaveLength(count);
      }
    }),
  );
});
