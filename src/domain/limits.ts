import type { Change } from './changes';
import { derived, liveRecords, withChanges, type Library } from './library';
import { matchIndex } from './matches';
import { liveTracks } from './tracks';

export const FREE_LIMITS = { track: 100, transition: 200, playlist: 3 } as const;

export type LimitedEntity = keyof typeof FREE_LIMITS;

export const LIMITED_ENTITIES = Object.keys(FREE_LIMITS) as LimitedEntity[];

export const usage = derived<Record<LimitedEntity, number>>(LIMITED_ENTITIES, (library) => ({
  track: liveTracks(library).length,
  transition: matchIndex(library).count,
  playlist: liveRecords(library, 'playlist').length,
}));

/**
 * The free limit that `changes` would pass. Only growth counts, so a library left over a limit
 * by a downgrade stays editable; and only in the kinds written, so a restored track may bring
 * its matches back.
 */
export function limitPassed(
  library: Library,
  changes: readonly Change[],
): LimitedEntity | undefined {
  const written = LIMITED_ENTITIES.filter((kind) => changes.some(({ entity }) => entity === kind));
  if (written.length === 0) return undefined;
  const had = usage(library);
  const has = usage(withChanges(library, changes));
  return written.find((kind) => has[kind] > FREE_LIMITS[kind] && has[kind] > had[kind]);
}
