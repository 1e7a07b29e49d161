import fc from 'fast-check';
import { fitBetween } from '@/domain/fit';
import { derivedId } from '@/domain/ids';
import type { CamelotKey } from '@/domain/keys';
import type { Library } from '@/domain/library';
import { findMatch } from '@/domain/matches';
import type { PlanRequest } from '@/domain/planner/request';
import type { DjSet, Track } from '@/domain/records';
import { liveTracks } from '@/domain/tracks';
import { aMatch, aTrack, libraryOf, STAMP } from './records';

export function aSong(title: string, camelotKey?: CamelotKey, bpm?: number, energy?: number) {
  return aTrack(title, { camelotKey, bpm, energy });
}

export function aSet(name: string, tracks: readonly Track[]): DjSet {
  const steps = tracks.map(({ id }, at) => ({
    id: derivedId(`test:${name}:${at}`),
    trackId: id,
    origin: 'auto' as const,
  }));
  return {
    id: derivedId(`test:${name}`),
    name,
    startTrackId: tracks[0].id,
    bpmTolerance: 6,
    steps,
    ...STAMP,
  };
}

export function aRequest(start: Track, tracks: number, more: Partial<PlanRequest> = {}) {
  return { start, length: { unit: 'tracks', amount: tracks }, tolerance: 6, ...more } as const;
}

export const titles = (tracks: readonly Track[]) => tracks.map(({ title }) => title);

/** Each transition of a sequence, judged by the library's own rules. */
export function transitionsOf(library: Library, tracks: readonly Track[], tolerance = 6) {
  return tracks.slice(1).map((to, at) => ({
    to,
    priority: findMatch(library, tracks[at].id, to.id)?.transition.priority,
    ...fitBetween(tracks[at], to, tolerance),
  }));
}

const mostly = <T>(value: fc.Arbitrary<T>) => fc.option(value, { nil: undefined, freq: 8 });
const deletedAt = fc.nat(9).map((roll) => (roll === 5 ? STAMP.updatedAt : undefined));

// Few keys and tempos, so that fits, clashes, ties, half time and the tolerance's edge all occur.
const facts = fc.record({
  camelotKey: mostly(fc.constantFrom<CamelotKey>('8A', '9A', '8B', '10A', '12A', '1A')),
  bpm: mostly(fc.constantFrom(62, 118, 120, 122, 124, 127.2, 130, 136, 174)),
  energy: mostly(fc.integer({ min: 1, max: 10 })),
  deletedAt,
});

/** A library of up to `maxTracks` with random matches, some of both deleted. `start` is live. */
export function anyLibrary(maxTracks: number) {
  const match = fc.record({
    from: fc.nat(999),
    to: fc.nat(999),
    priority: fc.integer({ min: 1, max: 5 }),
    deletedAt,
  });
  return fc
    .tuple(
      fc.array(facts, { minLength: 2, maxLength: maxTracks, size: 'max' }),
      fc.array(match, { maxLength: 2 * maxTracks, size: 'max' }),
    )
    .map(([allFacts, pairs]) => {
      const track = allFacts.map((fields, at) =>
        aTrack(`T${at}`, at === 0 ? { ...fields, deletedAt: undefined } : fields),
      );
      const transition = pairs
        .map(({ from, to, ...fields }) =>
          aMatch(track[from % track.length], track[to % track.length], fields),
        )
        .filter(({ fromTrackId, toTrackId }) => fromTrackId !== toTrackId);
      const library = libraryOf({ track, transition });
      const reversed = libraryOf({
        track: [...track].reverse(),
        transition: [...library.tables.transition.records.values()].reverse(),
      });
      return { library, reversed, start: track[0], live: liveTracks(library) };
    });
}
