import { FREE_LIMITS, LIMITED_ENTITIES, usage, type LimitedEntity } from '@/domain/limits';
import { findLiveTrack } from '@/domain/tracks';
import type { Archived } from '@/formats/archive/schema';
import type { Choices } from './choices';
import type { TrackItem } from './contents';
import type { Links } from './link';
import type { ListLink } from './linkLists';
import type { Target, TrackLink } from './linkTracks';
import { listStatus, type ListStatus } from './planLists';
import { changesTo, type TrackChanges } from './trackChanges';

/** A `repeat` is the same track as a new row above it. */
export type RowStatus = 'new' | 'known' | 'repeat' | 'unticked';

/** A track to be made or completed, from all its ticked rows. */
export interface PlannedTrack {
  target: Target;
  /** The first row as the file has it, before any edit. */
  item: TrackItem;
  rows: [TrackItem, ...TrackItem[]];
  changes: TrackChanges | undefined;
}

export interface PlannedRow {
  link: TrackLink;
  status: RowStatus;
  planned: PlannedTrack | undefined;
}

export interface PlannedList extends ListLink {
  status: ListStatus;
  ticked: boolean;
  /** Its rows whose tracks are not taken. */
  leftOut: TrackLink[];
}

/** Exactly what an import would write. The preview shows it, and `storeImport` carries it out. */
export interface ImportPlan {
  links: Links;
  choices: Choices;
  rows: PlannedRow[];
  lists: PlannedList[];
  /** Known tracks whose BPM or key differs in the file. */
  changedCount: number;
  /** Known tracks that the file has under another path. */
  movedCount: number;
  writes: {
    newTracks: PlannedTrack[];
    knownTracks: PlannedTrack[];
    lists: PlannedList[];
    deletedLists: PlannedList[];
    matches: Archived<'match'>[];
  };
  /** How much each count that the free plan limits would grow. */
  growth: Record<LimitedEntity, number>;
}

function planRows(links: Links, choices: Choices, taken: Map<Target, PlannedTrack>): PlannedRow[] {
  const chosenLists = links.lists.filter(({ item }) => choices.ticks.get(item));
  const listed = new Set(chosenLists.flatMap(({ item }) => item.tracks));

  return Array.from(links.tracks.rows.values(), (link): PlannedRow => {
    const { item, unedited, track, target, changes } = link;
    const wanted = (choices.everything || listed.has(item)) && !item.factorySample;
    if (!(choices.ticks.get(item) ?? wanted))
      return { link, status: 'unticked', planned: undefined };

    const earlier = taken.get(target);
    const planned = earlier ?? { target, item: unedited, rows: [track], changes };
    if (earlier) earlier.rows.push(track);
    else taken.set(target, planned);
    if (target.stored) return { link, status: 'known', planned };
    return { link, status: earlier ? 'repeat' : 'new', planned };
  });
}

export function planImport(links: Links, choices: Choices): ImportPlan {
  const { library, missing } = links;
  const taken = new Map<Target, PlannedTrack>();
  const rows = planRows(links, choices, taken);
  const tracks = Array.from(taken.values());
  for (const track of tracks) {
    const { stored } = track.target;
    if (stored && track.rows.length > 1) track.changes = changesTo(library, stored, track.rows);
  }

  const absent = new Map<string, TrackLink>();
  for (const { link, planned } of rows) {
    if (!planned && !link.target.stored && !taken.has(link.target))
      absent.set(link.target.id, link);
  }

  function planList(link: ListLink): PlannedList {
    const absentIds = absent.size > 0 ? link.trackIds.filter((id) => absent.has(id)) : [];
    const leftOut = absentIds.map((id) => absent.get(id) as TrackLink);
    const shortened = link.entity === 'playlist' && leftOut.length > 0;
    const list = shortened
      ? { ...link, trackIds: link.trackIds.filter((id) => !absent.has(id)) }
      : link;
    const ticked = choices.ticks.get(link.item);
    // An unticked list is judged whole, as ticking it would bring its tracks.
    const status = listStatus(library, choices.everything || ticked ? list : link);
    const wanted = choices.everything && status !== 'edited' && !link.item.builtIn;
    return { ...list, status, leftOut, ticked: ticked ?? wanted };
  }

  const lists = links.lists.map(planList);
  const matches = missing.matches.filter(
    (match) =>
      choices.takeMatches && !absent.has(match.fromTrackId) && !absent.has(match.toTrackId),
  );
  const { takeChanges, takePaths } = choices;
  const writes = {
    newTracks: tracks.filter(({ target }) => !target.stored),
    knownTracks: tracks.filter(
      ({ changes }) =>
        changes?.fill ?? ((takeChanges && changes?.changed) || (takePaths && changes?.movedTo)),
    ),
    lists: lists.filter(({ ticked, status }) => ticked && status !== 'known'),
    deletedLists: missing.deletedLists.map(planList),
    matches,
  };
  const changedCount = tracks.filter(({ changes }) => changes?.changed).length;
  const movedCount = tracks.filter(({ changes }) => changes?.movedTo).length;
  const growth = growthBy(links, writes);
  return { links, choices, rows, lists, changedCount, movedCount, writes, growth };
}

function growthBy({ library }: Links, writes: ImportPlan['writes']): ImportPlan['growth'] {
  const { newTracks, lists, matches } = writes;
  const newIds = new Set(matches.length > 0 ? newTracks.map(({ target }) => target.id) : []);
  const isLive = (id: string): boolean => newIds.has(id) || !!findLiveTrack(library, id);
  return {
    track: newTracks.length,
    playlist: lists.filter(({ entity, stored }) => entity === 'playlist' && !stored).length,
    transition: matches.filter(
      (match) => !match.deletedAt && isLive(match.fromTrackId) && isLive(match.toTrackId),
    ).length,
  };
}

export function writesNothing({ writes, links }: ImportPlan): boolean {
  const { genres, deletedTracks, removedTracks } = links.missing;
  const parts = [...Object.values(writes), genres, deletedTracks, removedTracks];
  return parts.every((part) => part.length === 0);
}

/** How many more the free plan allows. */
export function freeRoom({ links }: ImportPlan, entity: LimitedEntity): number {
  return Math.max(0, FREE_LIMITS[entity] - usage(links.library)[entity]);
}

/** A free limit that the plan would pass. The write path has the last word. */
export function limitAhead(plan: ImportPlan): LimitedEntity | undefined {
  return LIMITED_ENTITIES.find((entity) => plan.growth[entity] > freeRoom(plan, entity));
}
