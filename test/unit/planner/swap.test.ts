import { swapCandidates } from '@/domain/planner/swap';
import { aSong } from '../../support/planning';
import { aMatch, libraryOf } from '../../support/records';

const previous = aSong('Previous', '8A', 120);
const current = aSong('Current', '9A', 124);
const next = aSong('Next', '10A', 128);
const proven = aSong('Proven', '3B', 90);
const track = [
  previous,
  current,
  next,
  aSong('Fits both', '9A', 125),
  aSong('Fits before', '7A', 122),
  aSong('Fits after', '10A', 130),
  aSong('Too slow', '9A', 110),
  proven,
];
const library = libraryOf({ track, transition: [aMatch(previous, proven), aMatch(proven, next)] });

function candidates(neighbours) {
  const usedIds = [previous.id, current.id, next.id];
  return swapCandidates(library, { ...neighbours, pool: track, usedIds, tolerance: 6 }).map(
    (candidate) => candidate.track.title,
  );
}

test('lists unused tracks that fit both neighbours, proven first', () => {
  expect(candidates({ previous, next })).toEqual(['Proven', 'Fits both']);
});

test('the first and last steps have one neighbour to fit', () => {
  expect(candidates({ previous }).sort()).toEqual(['Fits before', 'Fits both', 'Proven']);
  expect(candidates({ next })).toEqual(['Proven', 'Fits after', 'Fits both']);
});
