import fc from 'fast-check';
import { ENERGY_SHAPES } from '@/domain/planner/energyShapes';
import { planSet } from '@/domain/planner/plan';
import { anyLibrary, aRequest, transitionsOf } from '../../support/planning';

const plan = (library, request) => planSet(library, 'lookAhead', request);
const anyLength = fc.integer({ min: 2, max: 14 });

/** Tries every order of tracks: longest, then fewest needless clashes, most proven, best priorities. */
function exhaustive(library, live, from, length) {
  let best = { length: 1, clashes: 0, proven: 0, priorities: 0 };
  if (length === 1) return best;
  const unused = live.filter((track) => track !== from);
  const steps = unused
    .flatMap((to) => transitionsOf(library, [from, to]))
    .filter((step) => step.priority || step.withinTolerance);
  const avoidable = steps.some(
    (step) => step.priority || (step.relation && step.relation !== 'clash'),
  );
  for (const { to, priority, relation } of steps) {
    const rest = exhaustive(library, unused, to, length - 1);
    const set = {
      length: rest.length + 1,
      clashes: rest.clashes + Number(!priority && relation === 'clash' && avoidable),
      proven: rest.proven + Number(Boolean(priority)),
      priorities: rest.priorities + (priority ?? 0),
    };
    const lead =
      set.length - best.length ||
      best.clashes - set.clashes ||
      set.proven - best.proven ||
      best.priorities - set.priorities;
    if (lead > 0) best = set;
  }
  return best;
}

test('on up to 8 tracks it equals an exhaustive search', () =>
  fc.assert(
    fc.asyncProperty(anyLibrary(8), anyLength, async ({ library, start, live }, length) => {
      const { tracks, proven } = await plan(library, aRequest(start, length));
      const priorities = transitionsOf(library, tracks).reduce(
        (sum, { priority = 0 }) => sum + priority,
        0,
      );
      expect(exhaustive(library, live, start, length)).toMatchObject({
        length: tracks.length,
        proven,
        priorities,
      });
    }),
    { numRuns: 400 },
  ));

test('it never proves less than the plain rule, where that is as long and within tolerance', () =>
  fc.assert(
    fc.asyncProperty(anyLibrary(40), anyLength, async ({ library, start }, length) => {
      const plain = await planSet(library, 'stepByStep', aRequest(start, length));
      fc.pre(plain.jumps.length === 0);
      const ahead = await plan(library, aRequest(start, length));
      expect(ahead.tracks.length).toBeGreaterThanOrEqual(plain.tracks.length);
      if (ahead.tracks.length > plain.tracks.length) return;
      expect(ahead.proven).toBeGreaterThanOrEqual(plain.proven);
    }),
    { numRuns: 60 },
  ));

test('it gives the same set whatever order the records are in', () =>
  fc.assert(
    fc.asyncProperty(anyLibrary(30), anyLength, async ({ library, reversed, start }, length) => {
      const request = aRequest(start, length);
      expect(await plan(reversed, request)).toEqual(await plan(library, request));
    }),
    { numRuns: 30 },
  ));

const anyOptions = anyLibrary(24).chain((made) => {
  const track = fc.constantFrom(...made.live);
  const lock = fc.record({ track, position: fc.integer({ min: 1, max: 14 }) });
  const options = fc.record(
    {
      pool: fc.subarray([...made.live]),
      locks: fc.uniqueArray(lock, { maxLength: 3, selector: (pin) => pin.track }),
      closing: track,
      shape: fc.constantFrom(...ENERGY_SHAPES),
    },
    { requiredKeys: [] },
  );
  return options.map((chosen) => ({ ...made, options: chosen }));
});

test.each(['lookAhead', 'stepByStep'] as const)(
  '%s honours the pool, locks and closing track or says why not, and repeats nothing',
  (mode) =>
    fc.assert(
      fc.asyncProperty(anyOptions, anyLength, async ({ library, start, live, options }, length) => {
        const { pool = live, closing } = options;
        const locks = options.locks?.filter(({ track }) => ![start, closing].includes(track)) ?? [];
        const pinned = [closing, ...locks.map(({ track }) => track)];
        const request = aRequest(start, length, { ...options, locks });
        const { tracks, caveats, jumps, stop } = await planSet(library, mode, request);
        const says = (kind, track) =>
          caveats.some((caveat) => caveat.kind === kind && caveat.trackId === track.id);

        expect(tracks[0]).toBe(start);
        expect(new Set(tracks).size).toBe(tracks.length);
        expect([start, ...pool, ...pinned]).toEqual(expect.arrayContaining(tracks));
        expect(stop === 'length').toBe(tracks.length >= length);
        expect(tracks.length).toBeLessThanOrEqual(Math.max(length, pinned.length + 1));
        for (const { track, position } of locks) {
          expect(tracks).toContain(track);
          expect(says('lockMoved', track)).toBe(tracks[position] !== track);
        }
        if (closing === start) expect(says('closingPlayed', closing)).toBe(true);
        else if (closing) expect(tracks.at(-1)).toBe(closing);
        if (mode === 'lookAhead') expect(jumps.every((track) => says('jump', track))).toBe(true);
      }),
      { numRuns: 150 },
    ),
);
