import fc from 'fast-check';
import { leastInReach, reachFrom, tempoWindows } from '@/domain/planner/tempoWindows';
import { bpmDelta, isWithinTolerance } from '@/domain/tempo';

const anyTempos = fc
  .uniqueArray(fc.integer({ min: 200, max: 3000 }), { maxLength: 40, size: 'max' })
  .map((tenths) => [...new Set([1200, 1272, ...tenths])].sort((a, b) => a - b).map((n) => n / 10));

test('windows agree with the tolerance for every pair of tempos', () =>
  fc.assert(
    fc.property(anyTempos, fc.constantFrom(0, 1, 6, 33, 50), (tempos, tolerance) => {
      const windows = tempoWindows(tempos, tolerance);
      const values = Float32Array.from(tempos, (bpm) => Math.round(bpm * 10) % 17);
      const least = leastInReach(windows, values);

      tempos.forEach((from, at) => {
        const fits = tempos.map((to) => isWithinTolerance(bpmDelta(from, to), tolerance));
        expect(tempos.map((_, to) => reachFrom(windows, at)(to))).toEqual(fits);
        expect(least[at]).toBe(Math.min(...values.filter((_, to) => fits[to])));
      });
    }),
  ));
