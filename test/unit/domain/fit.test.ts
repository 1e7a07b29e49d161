import { compareCandidates, fitBetween } from '@/domain/fit';
import { aTrack } from '../../support/records';

const playing = { camelotKey: '8A', bpm: 120, energy: 1 };

describe('the compatibility score', () => {
  it.each([
    [playing, 6],
    [{ camelotKey: '8A' }, 3],
    [{ camelotKey: '7A' }, 2],
    [{ camelotKey: '8B' }, 2],
    [{ camelotKey: '3B' }, 0],
    [{ bpm: 127.2 }, 2],
    [{ bpm: 60 }, 2],
    [{ bpm: 127.3 }, 0],
    [{ energy: 4 }, 2 / 3],
    [{ energy: 10 }, 0],
    [{}, 0],
  ])('into %j is %d', (next, score) => {
    expect(fitBetween(playing, next, 6).score).toBeCloseTo(score, 8);
  });

  it('follows the tolerance', () => {
    expect(fitBetween(playing, { bpm: 130 }, 10)).toMatchObject({
      withinTolerance: true,
      score: 2,
    });
  });

  it('never calls a missing key a clash', () => {
    expect(fitBetween({}, playing, 6)).toEqual({ withinTolerance: false, score: 0 });
  });

  it('breaks ties by tempo gap, then title, then id', () => {
    const ranked = [
      aTrack('Z', { bpm: 126, camelotKey: '8A' }),
      aTrack('Y', { bpm: 119 }),
      aTrack('Émigré', { bpm: 122 }),
      aTrack('f', { bpm: 118, id: '1' }),
      aTrack('F', { bpm: 122, id: '2' }),
      aTrack('A', { camelotKey: '9A' }),
    ].map((track) => ({ track, fit: fitBetween(playing, track, 6) }));
    expect([...ranked].reverse().sort(compareCandidates)).toEqual(ranked);
  });
});
