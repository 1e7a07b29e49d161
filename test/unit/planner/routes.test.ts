import fc from 'fast-check';
import { findRoutes, MAX_ROUTE_STEPS } from '@/domain/planner/routes';
import { anyLibrary, aSong, titles, transitionsOf } from '../../support/planning';
import { aMatch, libraryOf } from '../../support/records';

const now = aSong('Now', '8A', 120);
const bridge = aSong('Bridge', '9A', 126);
const target = aSong('Target', '10A', 132);

async function routes(records, request = {}) {
  const base = { from: now, to: target, playedIds: [], tolerance: 6 };
  const found = await findRoutes(libraryOf(records), { ...base, ...request });
  return 'routes' in found ? found.routes.map((route) => titles(route).join(' ')) : found.reason;
}

test('the proven route comes first, and the shortest after it', async () => {
  const [x, y] = [aSong('X', '2B', 100), aSong('Y')];
  const transition = [aMatch(now, x), aMatch(x, y), aMatch(y, target)];
  expect(await routes({ track: [now, bridge, x, y, target], transition })).toEqual([
    'Now X Y Target',
    'Now Bridge Target',
  ]);
});

test('of many ways it offers three, each setting out differently', async () => {
  const bridges = [125, 125.5, 126.5, 127].map((bpm) => aSong(`B${bpm}`, '9A', bpm));
  const found = await routes({ track: [now, target, ...bridges] });
  expect(new Set(found).size).toBe(3);
  for (const route of found) expect(route).toMatch(/^Now B\S+ Target$/);
});

test('with no route it names what stands in the way', async () => {
  const track = [now, bridge, target];
  const [clashing, bare] = [aSong('Clashing', '3A', 126), aSong('Bare')];
  expect(await routes({ track }, { to: now })).toBe('playing');
  expect(await routes({ track }, { playedIds: [target.id] })).toBe('targetPlayed');
  expect(await routes({ track }, { playedIds: [bridge.id] })).toBe('bridgesPlayed');
  expect(await routes({ track }, { pool: [now] })).toBe('outsidePool');
  expect(await routes({ track: [now, target] })).toBe('tempoGap');
  expect(await routes({ track: [now, bare] }, { to: bare })).toBe('noTempo');
  expect(await routes({ track: [now, clashing, target] })).toBe('keys');
  expect(await routes({ track: [now, clashing, target] }, { anyKey: true })).toEqual([
    'Now Clashing Target',
  ]);
});

const playable = (step) => step.priority || (step.withinTolerance && step.relation !== 'clash');

/** For each number of steps, the fewest unproven ones in a route of at most that many. */
function fewestBridges(library, from, to, usable) {
  let reached = new Map([[from, 0]]);
  return Array.from({ length: MAX_ROUTE_STEPS + 1 }, () => {
    const before = reached;
    reached = new Map(before);
    for (const [track, bridges] of before) {
      for (const step of usable.flatMap((next) => transitionsOf(library, [track, next]))) {
        const total = bridges + (step.priority ? 0 : 1);
        if (playable(step) && !(reached.get(step.to) <= total)) reached.set(step.to, total);
      }
    }
    return before.get(to);
  });
}

test('routes are playable and unplayed, and include the shortest and the most proven', () =>
  fc.assert(
    fc.asyncProperty(anyLibrary(16), fc.nat(3), async ({ library, start, live }, playedCount) => {
      const to = live.at(-1);
      fc.pre(to !== start);
      const played = live.slice(0, -1).slice(0, playedCount + 1);
      const usable = live.filter((track) => !played.includes(track));
      const playedIds = played.map(({ id }) => id);
      const found = await findRoutes(library, { from: start, to, playedIds, tolerance: 6 });

      const fewest = fewestBridges(library, start, to, usable);
      const shortest = fewest.findIndex((bridges) => bridges !== undefined);
      expect('routes' in found).toBe(shortest > 0);
      if (!('routes' in found)) return;

      for (const route of found.routes) {
        expect([route[0], route.at(-1), new Set(route).size]).toEqual([start, to, route.length]);
        expect(usable).toEqual(expect.arrayContaining(route.slice(1)));
        expect(transitionsOf(library, route).every(playable)).toBe(true);
      }
      expect(new Set(found.routes.map((route) => titles(route).join())).size).toBe(
        found.routes.length,
      );
      expect(found.routes.map((route) => route.length - 1)).toContain(shortest);
      const unproven = transitionsOf(library, found.routes[0]).filter((step) => !step.priority);
      expect(unproven).toHaveLength(fewest[Math.min(shortest + 3, MAX_ROUTE_STEPS)]);
    }),
    { numRuns: 300 },
  ));
