import fc from 'fast-check';
import { discover } from '@/domain/discovered';
import { compareCandidates } from '@/domain/fit';
import { derivedId } from '@/domain/ids';
import { CAMELOT_KEYS } from '@/domain/keys';
import { sessionLogs } from '@/domain/sessions';
import { suggestions, unsavedLastPair } from '@/domain/suggestions';
import { aNight } from '../../support/nights';
import { aMatch, aTrack, libraryOf, STAMP } from '../../support/records';

const TIME = STAMP.updatedAt;
const house = (title, fields) => aTrack(title, { camelotKey: '8A', bpm: 120, ...fields });
const titles = (list) => list.map(({ track }) => track.title);
const options = { tolerance: 6, anyKey: false, limit: 20 };

describe('Discovered', () => {
  it.each([
    ['9A', 127.2, true, true],
    ['8B', 240, true, true],
    ['8A', undefined, true, true],
    [undefined, 121, true, true],
    ['3A', 120, false, true],
    ['8A', 127.3, false, false],
    ['3A', undefined, false, false],
    [undefined, undefined, false, false],
  ])('from 8A at 120, lists %s at %s: %s, and in any key: %s', (camelotKey, bpm, ...expected) => {
    const pool = [aTrack('B', { camelotKey, bpm })];
    const listed = (anyKey) => discover(house('A'), pool, new Set(), { ...options, anyKey });
    expect([false, true].map((anyKey) => listed(anyKey).length === 1)).toEqual(expected);
  });

  it('gives the head of the fully sorted list, whatever the limit', () => {
    const fields = fc.record(
      {
        camelotKey: fc.constantFrom(...CAMELOT_KEYS),
        bpm: fc.integer({ min: 112, max: 128 }),
        energy: fc.integer({ min: 1, max: 10 }),
      },
      { requiredKeys: [] },
    );
    const pools = fc.array(fields, { size: 'large', maxLength: 120 });
    fc.assert(
      fc.property(pools, fc.integer({ min: 1, max: 9 }), fc.boolean(), (all, limit, anyKey) => {
        const pool = all.map((track, at) => aTrack(`T${at}`, track));
        const best = (limit) =>
          discover(house('A', { energy: 5 }), pool, new Set(), { ...options, anyKey, limit });
        expect(best(limit)).toEqual(best(Infinity).sort(compareCandidates).slice(0, limit));
      }),
    );
  });
});

describe('the lists of the Mix Assistant', () => {
  const track = [...'ABCDEFG'].map((title) => house(title, title === 'B' && { camelotKey: '9A' }));
  const [a, b, c, d, e, f, g] = track;
  const crate = { id: derivedId('crate'), name: 'USB', trackIds: [g.id], ...STAMP };
  const library = libraryOf({
    track: [...track, house('Deleted', { deletedAt: TIME })],
    playlist: [crate],
    transition: [
      aMatch(a, b, { priority: 2 }),
      aMatch(a, c, { priority: 2 }),
      aMatch(a, d, { priority: 1 }),
      aMatch(d, a),
      aMatch(d, c),
      aMatch(d, g),
    ],
    ...aNight(TIME, [a, e, a, d]),
  });
  const after = (tracks, choice) => {
    const played = new Map(tracks.map(({ id }) => [id, TIME]));
    return suggestions({ library, playing: a, played, tolerance: 6 }, { ...options, ...choice });
  };

  it('hold each track once: matches by priority then score, history, then the rest', () => {
    const { matches, playedAfter, discovered } = after([a]);
    expect([matches, playedAfter, discovered].map(titles)).toEqual([
      ['D', 'C', 'B'],
      ['E'],
      ['F', 'G'],
    ]);
    expect(matches.map(({ nights }) => nights)).toEqual([1, 0, 0]);
  });

  it('keep a played match in its place, and drop a played discovery', () => {
    const { matches, discovered } = after([c, f, a]);
    expect(matches.map(({ playedAt }) => playedAt)).toEqual([undefined, TIME, undefined]);
    expect(titles(discovered)).toEqual(['G']);
  });

  it('count only unplayed matches as ways on', () => {
    expect(after([a]).matches.map(({ onward }) => onward)).toEqual([2, 0, 0]);
    expect(after([c, a]).matches[0].onward).toBe(1);
  });

  it('limit Discovered alone to the chosen playlist', () => {
    const { matches, discovered } = after([a], { playlistId: crate.id });
    expect(matches).toHaveLength(3);
    expect(titles(discovered)).toEqual(['G']);
  });

  it.each([
    ['an unsaved pair', [a, e], { from: a, to: e }],
    ['a saved pair', [e, a, b], undefined],
    ['one play', [a], undefined],
    ['a track that is gone', [house('Gone'), a], undefined],
  ])('offer “That worked” rightly after %s', (_, plays, expected) => {
    const tonight = libraryOf({ track, transition: [aMatch(a, b)], ...aNight(TIME, plays) });
    const [log] = sessionLogs(tonight).values();
    expect(unsavedLastPair(tonight, log)).toEqual(expected);
  });
});
