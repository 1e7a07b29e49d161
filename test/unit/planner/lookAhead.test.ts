import { findGenreByName } from '@/domain/genres';
import { derivedId } from '@/domain/ids';
import { keyAt } from '@/domain/keys';
import { ENERGY_SHAPES, targetEnergy } from '@/domain/planner/energyShapes';
import { planSet } from '@/domain/planner/plan';
import { totalSeconds } from '@/domain/sets';
import { addMs } from '@/domain/time';
import { aRequest, aSong, titles, transitionsOf } from '../../support/planning';
import { aMatch, aTrack, libraryOf, STAMP } from '../../support/records';

const plan = (library, request) => planSet(library, 'lookAhead', request);
const alike = (...names) => names.map((name) => aSong(name, '8A', 124));
const chain = (tracks) => tracks.slice(1).map((to, at) => aMatch(tracks[at], to));

// Every minor key at 30 tempos from 100 to 158, with energies spread evenly.
const crate = Array.from({ length: 360 }, (_, at) => ({
  ...aSong(`T${at}`, keyAt(at, true), 100 + 2 * Math.floor(at / 12), 1 + ((at * 7) % 10)),
  durationSeconds: 180 + (at % 7) * 40,
}));
const crateLibrary = libraryOf({ track: crate });
const smooth = (step) => step.withinTolerance && step.relation !== 'clash';

describe('aims', () => {
  test('it passes over a first choice that is a dead end', async () => {
    const [a, deadEnd, b, c, d] = alike('A', 'Dead end', 'B', 'C', 'D');
    const transition = [aMatch(a, deadEnd, { priority: 1 }), ...chain([a, b, c, d])];
    const library = libraryOf({ track: [a, deadEnd, b, c, d], transition });
    expect(titles((await plan(library, aRequest(a, 4))).tracks)).toEqual(['A', 'B', 'C', 'D']);
  });

  test('reaching the length outranks a match', async () => {
    const [a, b, c] = alike('A', 'B', 'C');
    const island = aSong('Island', '8A', 170);
    const library = libraryOf({ track: [a, b, c, island], transition: [aMatch(a, island)] });
    expect(await plan(library, aRequest(a, 3))).toMatchObject({ proven: 0, stop: 'length' });
  });

  test('it clashes only where nothing else continues the set, even to reach matches', async () => {
    const [a, b, c] = alike('A', 'B', 'C');
    const far = [aSong('X', '2B', 124), aSong('Y', '2B', 124)];
    const library = libraryOf({ track: [a, b, c, ...far], transition: chain(far) });
    expect(titles((await plan(library, aRequest(a, 3))).tracks).sort()).toEqual(['A', 'B', 'C']);
    expect(titles((await plan(library, aRequest(a, 5))).tracks).slice(3)).toEqual(['X', 'Y']);
  });

  test('it prefers the same genre, however rare', async () => {
    const genreId = findGenreByName(crateLibrary, 'Disco').id;
    const [start, kin] = alike('Start', 'Kin').map((track) => ({ ...track, genreId }));
    const library = libraryOf({ track: [...crate, start, kin] });
    expect(titles((await plan(library, aRequest(start, 2))).tracks)).toEqual(['Start', 'Kin']);
  });

  test('it prefers a pair that was played before', async () => {
    const [start, heard] = [crate[120], crate[145]];
    const night = { id: derivedId('night'), status: 'ended', startedAt: STAMP.updatedAt, ...STAMP };
    const sessionEntry = [start, heard].map((track, at) => ({
      id: derivedId(`play ${at}`),
      sessionId: night.id,
      trackId: track.id,
      playedAt: addMs(night.startedAt, at * 60_000),
      ...STAMP,
    }));
    const library = libraryOf({ track: crate, session: [night], sessionEntry });
    expect((await plan(library, aRequest(start, 2))).tracks).toEqual([start, heard]);
  });

  test('it stays in one key for at most four tracks where there is a choice', async () => {
    const track = Array.from({ length: 45 }, (_, at) =>
      aSong(`T${at}`, at < 40 ? '8A' : '9A', at < 40 ? 124 : 128),
    );
    const { tracks } = await plan(libraryOf({ track }), aRequest(track[0], 20));
    expect(tracks).toHaveLength(20);
    expect(tracks.map(({ camelotKey }) => camelotKey).join('')).not.toMatch(/(..)\1{4}/);
  });

  test('it works with tempos and no keys', async () => {
    const track = crate.map(({ title, bpm }) => aTrack(title, { bpm }));
    const result = await plan(libraryOf({ track }), aRequest(track[0], 30));
    expect([result.tracks.length, result.jumps]).toEqual([30, []]);
  });
});

describe('options', () => {
  test.each(ENERGY_SHAPES)('the energy follows the shape %s', async (shape) => {
    const start = crate[182];
    const { tracks } = await plan(crateLibrary, aRequest(start, 11, { shape }));
    const misses = tracks.map(
      ({ energy }, at) => energy - targetEnergy(shape, at / 10, start.energy),
    );
    expect(Math.max(...misses.map(Math.abs))).toBeLessThan(1.5);
  });

  test('it works its way across the wheel and 50 BPM to the closing track', async () => {
    const closing = crate[306];
    const { tracks, caveats } = await plan(crateLibrary, aRequest(crate[0], 12, { closing }));
    expect([tracks.length, tracks.at(-1), caveats]).toEqual([12, closing, []]);
    expect(transitionsOf(crateLibrary, tracks).every(smooth)).toBe(true);
  });

  test('it leads smoothly into and out of a locked step', async () => {
    const locks = [{ track: crate[100], position: 5 }];
    const { tracks } = await plan(crateLibrary, aRequest(crate[0], 10, { locks }));
    expect([tracks.length, tracks[5]]).toEqual([10, crate[100]]);
    expect(transitionsOf(crateLibrary, tracks).every(smooth)).toBe(true);
  });

  test('a closing track that nothing reaches still closes, with a warning', async () => {
    const [a, b, c] = alike('A', 'B', 'C');
    const closing = aSong('Closer', '8A', 170);
    const result = await plan(
      libraryOf({ track: [a, b, c, closing] }),
      aRequest(a, 4, { closing }),
    );
    expect(result.tracks[3]).toBe(closing);
    expect(result.caveats).toEqual([{ kind: 'jump', trackId: closing.id }]);
  });

  test.each([undefined, crate[50]])(
    'a length in minutes ends within a track of it',
    async (closing) => {
      const recording = { ...crate[0], ...aTrack('Recorded mix'), durationSeconds: 3600 };
      const length = { unit: 'minutes', amount: 60 } as const;
      const library = libraryOf({ track: [...crate, recording] });
      const { tracks, stop } = await plan(library, aRequest(crate[0], 0, { length, closing }));
      expect(stop).toBe('length');
      expect(tracks).not.toContain(recording);
      expect(totalSeconds(tracks)).toBeGreaterThanOrEqual(3600);
      expect(totalSeconds(tracks)).toBeLessThan(3600 + 420);
    },
  );

  test('each further take differs from those before it', async () => {
    const library = libraryOf({ track: crate, transition: chain(crate.slice(0, 6)) });
    const earlierTakes = [];
    for (let take = 0; take < 4; take++) {
      const { tracks } = await plan(library, aRequest(crate[0], 6, { earlierTakes }));
      const ids = tracks.map(({ id }) => id);
      expect(ids).toHaveLength(6);
      expect(earlierTakes).not.toContainEqual(ids);
      earlierTakes.push(ids);
    }
  });
});
