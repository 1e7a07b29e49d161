import { derivedId } from '@/domain/ids';
import type { Library } from '@/domain/library';
import type { Session } from '@/domain/records';
import { addMs, msBetween, type Timestamp } from '@/domain/time';
import { sameOrder } from '@/domain/trackLists';
import type { Archived } from '@/formats/archive/schema';
import type { ListLink } from './linkLists';
import { isFreeId } from './restoring';

/** `outdated`: the file has a later state. `edited`: taking the file's would undo work done here. */
export type ListStatus = 'new' | 'known' | 'outdated' | 'edited';

export interface Play {
  trackId: string;
  playedAt: Timestamp;
  original: Archived<'entry'> | undefined;
}

export function digestOf(trackIds: readonly string[]): string {
  return derivedId(`playlist:${trackIds.join()}`);
}

/** A night's plays, counted from `start`. Where the file has no times they are 1 ms apart. */
export function playsOf({ item, trackIds }: ListLink, start: Timestamp): Play[] {
  return trackIds.map((trackId, at) => {
    const time = item.times?.[at];
    return {
      trackId,
      playedAt: addMs(start, time && item.date ? msBetween(item.date, time) : at),
      original: item.entity === 'session' ? item.original?.entries[at] : undefined,
    };
  });
}

/** What a history has gained since it was imported. A play removed here stays removed. */
export function laterPlays(library: Library, link: ListLink, session: Session): Play[] {
  const { startedAt, endedAt, untimed } = session;
  if (endedAt === undefined || (untimed && link.item.times && !link.item.original)) return [];
  return playsOf(link, startedAt).filter(
    ({ playedAt, original }) =>
      playedAt > endedAt && (!original || isFreeId(library, 'sessionEntry', original.id)),
  );
}

export function listStatus(library: Library, link: ListLink): ListStatus {
  if (!link.stored) return 'new';
  const { item } = link;
  const { record, trackIds } = link.stored;
  const sameTracks = sameOrder(trackIds, link.trackIds);

  if ('steps' in record) {
    const steps = item.entity === 'set' ? item.original?.steps : undefined;
    const sameNotes = record.steps.every(
      (step, at) => (step.note ?? '') === (steps?.[at]?.note ?? ''),
    );
    return sameTracks && sameNotes ? 'known' : 'edited';
  }
  if (sameTracks) return 'known';
  if ('startedAt' in record)
    return laterPlays(library, link, record).length > 0 ? 'outdated' : 'known';

  // An export of our own may be older than what is here, so it never replaces a list unasked.
  const untouched = !item.original && record.sourceDigest === digestOf(record.trackIds);
  return untouched ? 'outdated' : 'edited';
}
