import { findVersion } from '@/domain/library';
import type { Session } from '@/domain/records';
import type { ListEntity } from '@/domain/trackLists';
import type { Archived } from '@/formats/archive/schema';
import type { Edit, Fields } from '../notebook';
import type { PlannedList } from './plan';
import { digestOf, laterPlays, playsOf, type Play } from './planLists';
import { asCopy, isFreeId, storePlaceholder } from './restoring';

/** An exported list keeps its id, unless a deleted list has it: that one is never revived. */
function createList<E extends ListEntity>(
  edit: Edit,
  entity: E,
  { item: { original }, sourceKey }: PlannedList,
  fields: Fields<E>,
): string {
  if (original?.id !== sourceKey || !isFreeId(edit.library, entity, original.id)) {
    return edit.create(entity, { ...fields, sourceKey }).id;
  }
  const { id, updatedAt, deletedAt } = original;
  const list = { ...fields, id, updatedAt, deletedAt, sourceKey: original.sourceKey };
  edit.restore(entity, 'upsert', asCopy(list));
  return id;
}

function storePlaylist(edit: Edit, list: PlannedList, original?: Archived<'playlist'>): string {
  const { name = '', trackIds, stored } = list;
  const sourceDigest = original ? original.sourceDigest : digestOf(trackIds);
  if (stored) return edit.update('playlist', stored.record.id, { trackIds, sourceDigest }).id;
  return createList(edit, 'playlist', list, { name, trackIds, sourceDigest });
}

function storeSet(edit: Edit, list: PlannedList, original: Archived<'set'>): string {
  const { name, bpmTolerance } = original;
  const steps = original.steps.map((step, at) => ({
    ...step,
    trackId: list.trackIds[at] as string,
  }));
  const content = { steps, bpmTolerance, startTrackId: steps[0]?.trackId ?? original.startTrackId };
  if (list.stored) return edit.update('set', list.stored.record.id, content).id;
  return createList(edit, 'set', list, { name, ...content });
}

function storePlays(edit: Edit, list: PlannedList, sessionId: string, plays: Play[]): void {
  const keepsIds = sessionId === list.item.original?.id;
  for (const { trackId, playedAt, original } of plays) {
    const entry = { sessionId, trackId, playedAt };
    if (keepsIds && original && isFreeId(edit.library, 'sessionEntry', original.id)) {
      edit.restore('sessionEntry', 'upsert', asCopy({ ...original, ...entry }));
    } else {
      edit.create('sessionEntry', entry);
    }
  }
}

function extendSession(edit: Edit, list: PlannedList, session: Session): string {
  const plays = laterPlays(edit.library, list, session);
  storePlays(edit, list, session.id, plays);
  return edit.update('session', session.id, { endedAt: plays.at(-1)?.playedAt }).id;
}

/** Always an ended one, even if it was exported while open: an import never starts a night. */
function createSession(edit: Edit, list: PlannedList, original?: Archived<'session'>): string {
  const startedAt = list.date ?? edit.now;
  const plays = playsOf(list, startedAt);
  const id = createList(edit, 'session', list, {
    name: list.name,
    status: 'ended',
    startedAt,
    endedAt: original?.endedAt ?? plays.at(-1)?.playedAt ?? startedAt,
    untimed: list.item.times ? original?.untimed : true,
  });
  storePlays(edit, list, id, plays);
  return id;
}

/** Creates the playlist, set or session, or brings it up to date. Returns its id. */
export function storeList(edit: Edit, list: PlannedList): string {
  const { entity, item, stored, leftOut } = list;
  if (entity === 'playlist' && item.entity === 'playlist') {
    return storePlaylist(edit, list, item.original);
  }

  for (const { track, target } of leftOut) {
    if (!findVersion(edit.library, 'track', target.id))
      storePlaceholder(edit, { ...track, id: target.id });
  }
  if (item.entity === 'set' && item.original) return storeSet(edit, list, item.original);
  if (stored && 'startedAt' in stored.record) return extendSession(edit, list, stored.record);
  return createSession(edit, list, item.entity === 'session' ? item.original : undefined);
}
