import fc from 'fast-check';
import { compareCandidates, fitBetween } from '@/domain/fit';
import { findMatch } from '@/domain/matches';
import { planSet } from '@/domain/planner/plan';
import { anyLibrary, aRequest, aSong, titles } from '../../support/planning';
import { aMatch, libraryOf } from '../../support/records';

const plan = (library, request) => planSet(library, 'stepByStep', request);

const a = aSong('A', '8A', 124);
const b = aSong('B', '3A', 126);
const c = aSong('C', '4A', 127);

test('a saved match comes first, and a compatible track fills the gap', async () => {
  const twin = aSong('Twin', '8A', 124);
  const library = libraryOf({ track: [a, b, c, twin], transition: [aMatch(a, b)] });
  const { tracks, proven, stop } = await plan(library, aRequest(a, 3));
  expect([titles(tracks), proven, stop]).toEqual([['A', 'B', 'C'], 1, 'length']);
});

test('a score of exactly 2 is not enough, and the least above it is', async () => {
  const level = await plan(libraryOf({ track: [a, b] }), aRequest(a, 2));
  expect([titles(level.tracks), level.stop]).toEqual([['A'], 'nothingFits']);

  const track = [aSong('A', '8A', 124, 1), aSong('B', '3A', 126, 9)];
  expect((await plan(libraryOf({ track }), aRequest(track[0], 2))).tracks).toEqual(track);
});

test('the same key carries a step far outside the tolerance, which is reported', async () => {
  const fast = aSong('Fast', '8A', 150);
  expect((await plan(libraryOf({ track: [a, fast] }), aRequest(a, 2))).jumps).toEqual([fast]);
});

test('it says why it stopped short', async () => {
  const bare = aSong('Bare');
  expect((await plan(libraryOf({ track: [b, c] }), aRequest(b, 5))).stop).toBe('allUsed');
  expect((await plan(libraryOf({ track: [bare, c] }), aRequest(bare, 5))).stop).toBe('noTempo');
});

test('it keeps to the pool, the steps before the start and the locks', async () => {
  const [d, e, f] = ['D', 'E', 'F'].map((title) => aSong(title, '8A', 124));
  const library = libraryOf({ track: [a, b, d, e, f], transition: [aMatch(a, b), aMatch(a, e)] });
  const options = { before: [d], pool: [d, e, f], locks: [{ track: e, position: 3 }] };
  expect(titles((await plan(library, aRequest(a, 4, options))).tracks)).toEqual(['A', 'F', 'E']);
});

test('every step is the one that the rule names, whatever order the records are in', () =>
  fc.assert(
    fc.asyncProperty(
      anyLibrary(25),
      fc.integer({ min: 2, max: 20 }),
      fc.constantFrom(0, 3, 6, 50),
      async ({ library, reversed, start, live }, length, tolerance) => {
        const expected = [start];
        while (expected.length < length) {
          const from = expected.at(-1);
          const [next] = live
            .filter((track) => !expected.includes(track))
            .map((track) => ({
              track,
              fit: fitBetween(from, track, tolerance),
              rank: findMatch(library, from.id, track.id)?.transition.priority ?? 6,
            }))
            .filter(({ rank, fit }) => rank <= 5 || fit.score > 2)
            .sort((x, y) => x.rank - y.rank || compareCandidates(x, y));
          if (!next) break;
          expected.push(next.track);
        }

        const request = aRequest(start, length, { tolerance });
        const { tracks, stop } = await plan(library, request);
        expect(titles(tracks)).toEqual(titles(expected));
        expect(stop === 'length').toBe(tracks.length === length);
        expect((await plan(reversed, request)).tracks).toEqual(tracks);
      },
    ),
  ));
