import { findMonth, monthPages, playedMonths, tracksOfMonth } from '@/domain/insights/months';
import {
  mostPlayedPairs,
  mostPlayedTracks,
  playedDeadEnds,
  type CountedTrack,
} from '@/domain/insights/rankings';
import { HOUR_MS } from '@/domain/time';
import { ferry, juniper, kiln, nightsOf, PLAYED_RECORDS } from '../../support/playedLibrary';
import { libraryOf, STAMP } from '../../support/records';

const library = libraryOf(PLAYED_RECORDS);
const deletedAt = STAMP.updatedAt;

const listed = (tracks: readonly CountedTrack[]) =>
  tracks.map(({ track, count }) => `${track.title} ${count}`);

it('ranks tracks by plays, and then by title', () => {
  expect(listed(mostPlayedTracks(library))).toEqual([
    'Kiln 4',
    'Ferry 3',
    'Dubplate 1',
    'Juniper 1',
  ]);
});

it('ranks transitions by nights, and knows which are matches', () => {
  expect(mostPlayedPairs(library).slice(0, 2)).toEqual([
    { from: kiln, to: ferry, nights: 3, isMatch: true },
    { from: ferry, to: juniper, nights: 1, isMatch: false },
  ]);
});

it('calls a track a dead end once it has been played twice with no match out', () => {
  expect(listed(playedDeadEnds(library))).toEqual(['Ferry 3']);
});

it('leaves out a deleted track, and no longer counts a match into it', () => {
  const after = libraryOf({ ...PLAYED_RECORDS, track: [kiln, { ...ferry, deletedAt }] });
  expect(listed(mostPlayedTracks(after))).toEqual(['Kiln 4']);
  expect(listed(playedDeadEnds(after))).toEqual(['Kiln 4']);
  expect(mostPlayedPairs(after)).toEqual([]);
});

it('gives a night’s hours and tracks to the month in which it began', () => {
  const months = playedMonths(library).map((month) => [
    month.id,
    month.ms / HOUR_MS,
    ...listed(tracksOfMonth(library, month)),
  ]);
  expect(months).toEqual([
    ['2026-12', 2, 'Ferry 2', 'Kiln 2', 'Juniper 1'],
    ['2024-03', 1, 'Dubplate 1', 'Ferry 1', 'Kiln 1'],
  ]);
});

it('leaves out the days for which a session was left open', () => {
  const endedAt = '2026-05-07T00:00:00.000Z';
  const nights = nightsOf(['2026-05-01T22:00', [kiln, ferry, juniper, kiln], { endedAt }]);
  expect(findMonth(libraryOf(nights), '2026-05')?.ms).toBe(HOUR_MS);
});

it('pages through the months, passing over years off', () => {
  expect(monthPages(library, 4).map((page) => page.map(({ id }) => id))).toEqual([
    ['2026-09', '2026-10', '2026-11', '2026-12'],
    ['2023-12', '2024-01', '2024-02', '2024-03'],
  ]);
});

it('invents no hours for a night without times, and ignores a deleted one', () => {
  const nights = nightsOf(
    ['2026-05-01T22:00', [kiln], { untimed: true }],
    ['2026-05-02T22:00', [kiln], { deletedAt }],
  );
  const may = findMonth(libraryOf({ track: [kiln], ...nights }), '2026-05');
  expect([may?.nights.length, may?.ms]).toEqual([1, 0]);
  expect(findMonth(library, '2026-13')).toBeUndefined();
});
