import { groupBy } from '@/domain/groupBy';
import type { Library } from '@/domain/library';
import type { Track } from '@/domain/records';
import { cleanText } from '@/domain/text';
import { liveTracks, resolveTrackId, trackIdentity } from '@/domain/tracks';
import { forEachPaced, type Pacer } from '@/formats/pacer';
import { stage } from '@/formats/stage';
import type { Corrections } from './choices';
import type { TrackItem, TrackPlace } from './contents';
import { isFreeId, isPlaceholder } from './restoring';
import { createCompleter } from './samePath';
import { changesTo, type TrackChanges } from './trackChanges';

/** Tracks of one name whose lengths differ by more than this are taken for different versions. */
const SAME_LENGTH_SECONDS = 30;

/** The one track that some rows stand for: a live one, or one to be made. */
export interface Target {
  id: string;
  stored?: Track;
  durationSeconds: number | undefined;
}

export interface TrackLink {
  item: TrackItem;
  /** The item with what other rows of its path add. */
  unedited: TrackItem;
  /** The same, or the user's edit of it. */
  track: TrackItem;
  target: Target;
  /** A track with the same title and artist. Both are kept when it is not the target. */
  twin?: Target;
  /** What this row alone does to a known track, worked out once since every tick needs it. */
  changes?: TrackChanges;
}

export interface TrackLinks {
  rows: ReadonlyMap<TrackPlace, TrackLink>;
  /** The id that a row, or an id in one of Blendline's files, has in this library. */
  idOf(place: TrackPlace): string;
}

export interface LinkContext {
  library: Library;
  corrections: Corrections;
  newId(): string;
  pace: Pacer;
}

/** An imported track keeps this as its `sourceKey`, so it is still found once its title is fixed. */
export function nameKey({ title = '', artist }: { title?: string; artist?: string }): string {
  return cleanText(`name:${trackIdentity({ title, artist })}`);
}

/**
 * The track that this row made, else one as long as it, else the first that fits. It is never the
 * closest: a track that a later row adds would then draw this row to itself at the next import.
 */
function sameVersion(twins: readonly Target[], name: string, seconds?: number): Target | undefined {
  const asLong = twins.filter((twin) => twin.durationSeconds === seconds);
  const made = asLong.find(({ stored }) => stored?.sourceKey === name);
  if (seconds === undefined) return made ?? twins[0];
  const gap = (twin: Target): number => Math.abs((twin.durationSeconds ?? seconds) - seconds);
  return (
    made ??
    asLong[0] ??
    twins.find((twin) => gap(twin) <= SAME_LENGTH_SECONDS) ??
    twins.find((twin) => twin.stored?.mergedKeys !== undefined)
  );
}

/** A new track keeps its exported id if that is free, or else takes its placeholder's. */
function createIdSource({
  library,
  newId,
}: LinkContext): (item: TrackItem, name: string) => string {
  const tombstones = Array.from(library.tables.track.tombstones.values());
  const placeholders = groupBy(tombstones.filter(isPlaceholder), nameKey);
  const given = new Set<string>();

  return ({ id: exported }, name) => {
    const keepsId = exported !== undefined && isFreeId(library, 'track', exported);
    const id = keepsId ? exported : placeholders.get(name)?.shift()?.id;
    if (id === undefined || given.has(id)) return newId();
    given.add(id);
    return id;
  };
}

/** Finds what each row is the same as: by id, then by path, then by title and artist. */
export async function linkTracks(
  items: readonly TrackItem[],
  context: LinkContext,
): Promise<TrackLinks> {
  const { library, corrections, pace } = context;
  const idFor = createIdSource(context);
  const complete = await createCompleter(items, stage(pace, 0, 0));
  const targets = new Map<string | undefined, Target[]>();
  const exported = new Set<Target>();
  const rows = new Map<TrackPlace, TrackLink>();

  function index(target: Target, keys: readonly (string | undefined)[]): void {
    for (const key of keys) {
      if (!key) continue;
      const found = targets.get(key);
      if (!found) targets.set(key, [target]);
      else if (!found.includes(target)) found.push(target);
    }
  }

  function findById(exportedId: string): Target | undefined {
    const id = resolveTrackId(library, exportedId);
    const found = targets.get(id) ?? targets.get(exportedId);
    return found?.find((target) => target.id === id) ?? found?.[0];
  }

  // Two tracks that were apart in a Blendline library stay apart, however alike they are.
  function findAll(key: string | undefined, item: TrackItem): Target[] {
    const found = targets.get(key) ?? [];
    return item.id === undefined ? found : found.filter((target) => !exported.has(target));
  }

  let timedNames: Set<string> | undefined;
  function isTimed(name: string): boolean {
    timedNames ??= new Set(
      items
        .map(complete)
        .filter((row) => row.durationSeconds)
        .map(nameKey),
    );
    return timedNames.has(name);
  }

  function link(item: TrackItem, track: TrackItem): Pick<TrackLink, 'target' | 'twin'> {
    const known = (item.id && findById(item.id)) || findAll(item.location, item)[0];
    if (known) return { target: known };

    const name = nameKey(track);
    const twins = findAll(name, item);
    const { durationSeconds } = track;
    const same = sameVersion(twins, name, durationSeconds);
    // Having no length will not single a track out again if another row is about to give it one.
    const fleeting = durationSeconds === undefined && same !== twins[0] && isTimed(name);
    const twin = same && !fleeting ? same : twins[0];
    const keepBoth = corrections.keepBoth.get(item) ?? !same;
    if (twin && !keepBoth) return { target: twin, twin };

    const target = { id: idFor(item, name), durationSeconds };
    index(target, [name]);
    if (item.id !== undefined) exported.add(target);
    return { target, twin };
  }

  await forEachPaced(liveTracks(library), stage(pace, 0, 0), (stored) => {
    const track = complete(stored);
    const { id, location, durationSeconds, sourceKey, mergedKeys = [] } = track;
    const target = { id, stored, durationSeconds };
    const name = nameKey(track);
    index(target, [id, location, name]);
    // A track that was imported under a name comes before those that only bear it now.
    for (const key of [sourceKey, ...mergedKeys]) {
      if (key && key !== name) targets.set(key, [target, ...(targets.get(key) ?? [])]);
    }
  });

  await forEachPaced(items, pace, (item) => {
    const unedited = item.id === undefined ? complete(item) : item;
    const track = corrections.edits.get(item) ?? unedited;
    const { target, twin } = link(item, track);
    target.durationSeconds ??= track.durationSeconds;
    index(target, [item.id, item.location]);
    const changes = target.stored && changesTo(library, target.stored, [track]);
    rows.set(item, { item, unedited, track, target, twin, changes });
  });

  function idOf(place: TrackPlace): string {
    if (typeof place === 'string') return findById(place)?.id ?? resolveTrackId(library, place);
    return (rows.get(place) as TrackLink).target.id;
  }

  return { rows, idOf };
}
