import { tappedBpm, withTap } from '@/domain/tapTempo';

const beats = (bpm, count, start = 0) =>
  Array.from({ length: count }, (_, beat) => start + (beat * 60_000) / bpm);
const tap = (times) => tappedBpm(times.reduce(withTap, []));

describe('tap tempo', () => {
  it.each([60, 87.5, 124, 174, 300])('reads steady taps at %d BPM', (bpm) => {
    expect(tap(beats(bpm, 8, Date.UTC(2027, 0)))).toBe(bpm);
  });

  it('waits for the fourth tap', () => {
    expect(tap(beats(124, 3))).toBeUndefined();
    expect(tap(beats(124, 4))).toBe(124);
  });

  it('is moved little by a late last tap', () => {
    const times = beats(124, 16);
    times[15] += 60;
    expect(tap(times)).toBeCloseTo(124, 0);
  });

  it('starts again after a pause', () => {
    expect(tap([...beats(90, 8), ...beats(128, 4, 10_000)])).toBe(128);
  });

  it('gives no tempo for taps faster than any track', () => {
    expect(tap(beats(400, 8))).toBeUndefined();
    expect(tap([5, 5, 5, 5])).toBeUndefined();
  });
});
