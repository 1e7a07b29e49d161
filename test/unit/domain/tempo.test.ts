import fc from 'fast-check';
import { bpmDelta, isWithinTolerance, readDecimal, roundBpm } from '@/domain/tempo';

describe('the BPM delta', () => {
  it.each([
    [124, 126, 1.6, 1],
    [126, 124, -1.6, 1],
    [124, 124, 0, 1],
    [87, 176, 1.1, 2],
    [174, 86, -1.1, 0.5],
    [90, 120, 33.3, 1],
  ])('from %d to %d is %d%% at ×%d', (from, to, percent, ratio) => {
    expect(bpmDelta(from, to)).toEqual({ percent: expect.closeTo(percent, 1), ratio });
  });

  it('is the smallest of those to the tempo, its half and its double', () => {
    const bpm = fc.integer({ min: 200, max: 3000 }).map((tenths) => tenths / 10);
    fc.assert(
      fc.property(bpm, bpm, (from, to) => {
        const deltas = [from, from / 2, from * 2].map((base) => (Math.abs(to - base) / base) * 100);
        expect(Math.abs(bpmDelta(from, to).percent)).toBeCloseTo(Math.min(...deltas), 6);
      }),
    );
  });

  it.each([
    [127.2, true],
    [127.3, false],
    [112.8, true],
    [112.7, false],
    [254.4, true],
  ])('from 120 to %d is within 6%%: %s', (to, within) => {
    expect(isWithinTolerance(bpmDelta(120, to), 6)).toBe(within);
  });
});

describe('a typed tempo', () => {
  it.each([
    ['124', 124],
    [' 122,5 ', 122.5],
    ['122.', 122],
    ['', undefined],
    ['1e2', undefined],
    ['-120', undefined],
    ['1,2,3', undefined],
  ])('%j is read as %s', (text, number) => {
    expect(readDecimal(text)).toBe(number);
  });

  it('is rounded to one decimal, halves upward', () => {
    expect([123.94, 123.95, 128.05].map(roundBpm)).toEqual([123.9, 124, 128.1]);
  });
});
