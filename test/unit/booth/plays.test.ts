import fc from 'fast-check';
import { tombstoneOf } from '@/domain/changes';
import { createLibrary, withChanges } from '@/domain/library';
import {
  hasProposals,
  playCounts,
  playedAfter,
  playedPairs,
  proposedMatches,
} from '@/domain/plays';
import { sessionLogs } from '@/domain/sessions';
import { aNight, historyOf } from '../../support/nights';
import { aMatch, aTrack, libraryOf, STAMP } from '../../support/records';

const track = ['a', 'b', 'c', 'd'].map((letter) =>
  aTrack(letter.toUpperCase(), { id: `${letter.repeat(8)}-0000-4000-8000-000000000000` }),
);
const [a, b, c, d] = track;
const day = (date) => `2027-01-0${date}T22:00:00.000Z`;
const deletedAt = STAMP.updatedAt;
const played = (...nights) => historyOf(...nights.map((plays, at) => aNight(day(at + 1), plays)));
const spell = (pairs) => pairs.map((pair) => `${pair.from.title}${pair.track.title}${pair.nights}`);
const proposals = (records) => spell(proposedMatches(libraryOf({ track, ...records }), 6));

describe('proposed matches', () => {
  it('are ranked by nights, and a pair counts once a night', () => {
    const history = played([a, b, a, b], [c, d], [c, d]);
    expect(proposals(history)).toEqual(['CD2', 'BA1', 'AB1']);
  });

  it('take a track loaded twice for one play, while the session keeps both rows', () => {
    const library = libraryOf({ track, ...played([a, [a, 20], [b, 45], b]) });
    expect(spell(proposedMatches(library, 6))).toEqual(['AB1']);
    expect(playCounts(library).get(a.id)).toBe(1);
    expect([...sessionLogs(library).values()][0].entries).toHaveLength(4);
  });

  it('break at a gap of over 30 minutes', () => {
    expect(proposals(played([a, [b, 30], [c, 60.01], d]))).toEqual(['AB1', 'CD1']);
  });

  it('leave out saved pairs, deleted tracks and deleted sessions', () => {
    const library = libraryOf({
      track: [a, b, { ...c, deletedAt }, d],
      transition: [aMatch(a, b)],
      ...historyOf(aNight(day(1), [a, b, c, d]), aNight(day(2), [d, a], { deletedAt })),
    });
    expect(proposedMatches(library, 6)).toEqual([]);
    expect(hasProposals(library)).toBe(false);
  });

  it('count a merged track as its survivor', () => {
    const merged = [a, b, c, { ...d, mergedInto: b.id, deletedAt }];
    const library = libraryOf({ track: merged, ...played([a, b, d], [a, d], [a, c]) });
    expect(spell(playedAfter(library, a.id, 6))).toEqual(['AB2', 'AC1']);
    expect(playCounts(library).get(b.id)).toBe(2);
    expect(hasProposals(library)).toBe(true);
  });
});

it('keeps the same totals change by change as when counted afresh', () => {
  const history = played([a, b, c, a, b], [a, b, b, d], [d, c, [a, 60], b]);
  const upsert = (entity, payload) => ({ entity, op: 'upsert', payload });
  const versions = Object.entries(history).flatMap(([entity, records]) =>
    records.flatMap((record) => [
      upsert(entity, record),
      upsert(entity, { ...record }),
      upsert(entity, { ...record, deletedAt }),
      tombstoneOf(upsert(entity, record)),
    ]),
  );
  const merge = upsert('track', { ...d, mergedInto: b.id, deletedAt });
  const write = fc.array(fc.constantFrom(merge, ...versions), { minLength: 1, maxLength: 4 });
  const read = (library) => [sessionLogs(library), playCounts(library), playedPairs(library)];

  fc.assert(
    fc.property(fc.array(write, { maxLength: 15 }), (writes) => {
      let library = libraryOf({ track, ...history });
      for (const changes of writes) {
        read(library);
        library = withChanges(library, changes);
        expect(read(library)).toEqual(read({ ...createLibrary(), tables: library.tables }));
      }
    }),
  );
});
