import { groupBy } from '@/domain/groupBy';
import { derivedId } from '@/domain/ids';
import { liveRecords, type Library } from '@/domain/library';
import type { Records } from '@/domain/records';
import { foldName } from '@/domain/text';
import { HOUR_MS, msBetween, type Timestamp } from '@/domain/time';
import { LIST_ENTITIES, listedTrackIds, sameOrder, type ListEntity } from '@/domain/trackLists';
import { forEachPaced } from '@/formats/pacer';
import { stage } from '@/formats/stage';
import type { ListItem } from './contents';
import { nameKey, type LinkContext, type TrackLinks } from './linkTracks';

// A file with no time zone reads differently abroad, but not by as much as the next night does.
const SAME_NIGHT_MS = 20 * HOUR_MS;

/** What tells one playlist, set or night from another. */
interface Outline {
  entity: ListEntity;
  name: string | undefined;
  date: Timestamp | undefined;
  trackIds: string[];
}

export interface StoredList extends Outline {
  record: Records[ListEntity];
}

export interface ListLink extends Outline {
  item: ListItem;
  sourceKey: string;
  stored?: StoredList;
}

const sameNight = (a: Outline, b: Outline): boolean =>
  !a.date || !b.date || Math.abs(msBetween(a.date, b.date)) < SAME_NIGHT_MS;

const alike = (a: Outline, b: Outline): boolean =>
  sameNight(a, b) && sameOrder(a.trackIds, b.trackIds);

// Programs name one night differently, so a night's name does not count.
const shelfOf = ({ entity, name = '', trackIds }: Outline): string =>
  [entity, entity === 'session' ? '' : foldName(name), trackIds.length, trackIds[0]].join();

function storedLists(library: Library): StoredList[] {
  return LIST_ENTITIES.flatMap((entity) =>
    liveRecords(library, entity).map((record) => ({
      entity,
      record,
      name: record.name,
      date: 'startedAt' in record ? record.startedAt : undefined,
      trackIds: listedTrackIds(library, record),
    })),
  );
}

export function outlineOf(item: ListItem, { idOf }: TrackLinks): ListLink {
  const { entity, name, date, sourceKey, tracks } = item;
  return { item, entity, name, date, sourceKey, trackIds: tracks.map(idOf) };
}

// Every week's file may be "history.txt". A dated night is known by its opening, as it may grow.
function nightKey({ sourceKey, date, tracks }: ListItem): string {
  const opening = tracks.slice(0, date === undefined ? undefined : 1);
  const names = opening.map((place) => (typeof place === 'string' ? place : nameKey(place)));
  return `night:${derivedId([sourceKey, ...names].join())}`;
}

/** Leaves out a list that an earlier file has too, and numbers those that share a key. */
function distinct(files: readonly ListLink[][]): ListLink[] {
  const shelves = new Map<string, ListLink[]>();
  const links = files.flatMap((lists) => {
    const fresh = lists.filter((a) => !shelves.get(shelfOf(a))?.some((b) => alike(a, b)));
    for (const [shelf, added] of groupBy(fresh, shelfOf)) {
      shelves.set(shelf, added.concat(shelves.get(shelf) ?? []));
    }
    return fresh;
  });

  for (const [key, sharing] of groupBy(links, (link) => link.sourceKey)) {
    sharing.forEach((link, at) => {
      const before = sharing.slice(0, at).filter((other) => sameNight(link, other)).length;
      if (before > 0) link.sourceKey = `${before + 1}:${key}`;
    });
  }
  return links;
}

/** Finds what each file's lists are the same as: by id, then by `sourceKey`, then by content. */
export async function linkLists(
  files: readonly ListItem[][],
  tracks: TrackLinks,
  { library, corrections, pace }: LinkContext,
): Promise<ListLink[]> {
  const stored = storedLists(library);
  const byId = groupBy(stored, ({ record }) => record.id);
  const byKey = groupBy(stored, ({ record }) => record.sourceKey);
  const shelves = groupBy(stored, shelfOf);

  const keyed = (link: ListLink, key = link.sourceKey): StoredList[] =>
    (byId.get(key) ?? byKey.get(key) ?? []).filter(
      (list) => list.entity === link.entity && sameNight(list, link),
    );

  function classify(item: ListItem): ListLink {
    const link = outlineOf(item, tracks);
    if (item.original) return link;
    const playlist = { ...link, date: undefined };
    if (item.entity === 'playlist' && !item.maybeHistory) return playlist;
    const night: ListLink = { ...link, entity: 'session', sourceKey: nightKey(item) };
    const isNight =
      item.entity === 'session' ||
      keyed(night).length > 0 ||
      (/\bhistory\b/i.test(item.name ?? '') && keyed(playlist).length === 0);
    return (corrections.asHistory.get(item) ?? isNight) ? night : playlist;
  }

  const classified: ListLink[][] = [];
  for (const items of files) {
    const lists: ListLink[] = [];
    await forEachPaced(items, stage(pace, 1, 1), (item) => lists.push(classify(item)));
    classified.push(lists);
  }

  const links = distinct(classified);
  for (const link of links) [link.stored] = keyed(link);

  const claimed = new Set(links.map((link) => link.stored));
  for (const link of links.filter(({ stored }) => !stored)) {
    const lookalikes = shelves.get(shelfOf(link))?.filter((list) => alike(list, link)) ?? [];
    const candidates = [...keyed(link, link.item.original?.sourceKey), ...lookalikes];
    link.stored = candidates.find((list) => !claimed.has(list));
    claimed.add(link.stored);
  }
  return links;
}
