import { derived } from './library';
import type { Transition } from './records';
import { resolveTrackId } from './tracks';

export function pairKey(pair: Pick<Transition, 'fromTrackId' | 'toTrackId'>): string {
  return pair.fromTrackId + pair.toTrackId;
}

const standing = ({ deletedAt, updatedAt, id }: Transition): string =>
  (deletedAt === undefined ? '1' : '0') + updatedAt + id;

/**
 * One transition for each pair of tracks, merges followed. Unlike the match index, it also holds
 * deleted matches and those that a deleted track hides.
 */
export const storedPairs = derived<ReadonlyMap<string, Transition>>(
  ['track', 'transition'],
  (library) => {
    const pairs = new Map<string, Transition>();
    for (const record of library.tables.transition.records.values()) {
      const fromTrackId = resolveTrackId(library, record.fromTrackId);
      const toTrackId = resolveTrackId(library, record.toTrackId);
      const transition = { ...record, fromTrackId, toTrackId };
      const rival = pairs.get(pairKey(transition));
      if (fromTrackId === toTrackId || (rival && standing(rival) > standing(record))) continue;
      pairs.set(pairKey(transition), transition);
    }
    return pairs;
  },
);
