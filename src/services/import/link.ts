import { findGenreByName } from '@/domain/genres';
import { transitionId } from '@/domain/ids';
import { findVersion, type Library } from '@/domain/library';
import { pairKey, storedPairs } from '@/domain/storedPairs';
import type { Archived } from '@/formats/archive/schema';
import type { Corrections } from './choices';
import type { Contents } from './contents';
import { linkLists, outlineOf, type ListLink } from './linkLists';
import { linkTracks, type LinkContext, type TrackLinks } from './linkTracks';
import { isFreeId } from './restoring';

/** The picked files, matched against one snapshot of the library. */
export interface Links {
  library: Library;
  files: readonly Contents[];
  corrections: Corrections;
  tracks: TrackLinks;
  lists: ListLink[];
  /** What Blendline's own files hold besides, as far as the library lacks it. */
  missing: {
    matches: Archived<'match'>[];
    genres: Archived<'genre'>[];
    deletedTracks: Archived<'track'>[];
    deletedLists: ListLink[];
    removedTracks: Archived<'removedTrack'>[];
  };
}

function uniqueBy<T>(items: readonly T[], keyOf: (item: T) => string): T[] {
  return Array.from(new Map(items.map((item) => [keyOf(item), item])).values());
}

function missingMatches(
  library: Library,
  files: readonly Contents[],
  { idOf }: TrackLinks,
): Archived<'match'>[] {
  const missing = new Map<string, Archived<'match'>>();
  for (const archived of files.flatMap((file) => file.matches)) {
    const [fromTrackId, toTrackId] = [idOf(archived.fromTrackId), idOf(archived.toTrackId)];
    const match = { ...archived, fromTrackId, toTrackId };
    const held = missing.get(pairKey(match)) ?? storedPairs(library).get(pairKey(match));
    const lacking =
      match.deletedAt === undefined
        ? !held || held.deletedAt !== undefined
        : !held && isFreeId(library, 'transition', transitionId(fromTrackId, toTrackId));
    if (lacking && fromTrackId !== toTrackId) missing.set(pairKey(match), match);
  }
  return Array.from(missing.values());
}

function findMissing(
  library: Library,
  files: readonly Contents[],
  tracks: TrackLinks,
): Links['missing'] {
  // What one file lists as deleted, another may list as live.
  const live = new Set([
    ...files.flatMap((file) => file.tracks).map((track) => track.id),
    ...files.flatMap((file) => file.lists).map((list) => list.original?.id),
  ]);
  const deletedTracks = files
    .flatMap((file) => file.deletedTracks)
    .filter(({ id }) => !live.has(id) && isFreeId(library, 'track', id));
  const deletedLists = files
    .flatMap((file) => file.deletedLists)
    .filter(({ entity, sourceKey: id }) => !live.has(id) && isFreeId(library, entity, id))
    .map((item) => outlineOf(item, tracks));

  return {
    matches: missingMatches(library, files, tracks),
    genres: files
      .flatMap((file) => file.genres)
      .filter(({ name }) => !findGenreByName(library, name)),
    deletedTracks: uniqueBy(deletedTracks, ({ id }) => id),
    deletedLists: uniqueBy(deletedLists, ({ sourceKey }) => sourceKey),
    removedTracks: files
      .flatMap((file) => file.removedTracks)
      .filter(({ id }) => !live.has(id) && !findVersion(library, 'track', id)),
  };
}

export async function linkFiles(picked: readonly Contents[], context: LinkContext): Promise<Links> {
  const { library, corrections } = context;
  // The first row of a track names it, and a collection knows its tracks better than a playlist.
  const files = [...picked].sort(
    (a, b) => Number(b.ownFormat) - Number(a.ownFormat) || b.tracks.length - a.tracks.length,
  );
  // Samples start unticked, so they go last, where they cannot decide what another row is.
  const items = files
    .flatMap((file) => file.tracks)
    .sort((a, b) => Number(!!a.factorySample) - Number(!!b.factorySample));
  const tracks = await linkTracks(items, context);
  const listsByFile = files.map((file) => file.lists);
  const ownFiles = files.filter((file) => file.ownFormat);

  return {
    library,
    files: picked,
    corrections,
    tracks,
    lists: await linkLists(listsByFile, tracks, context),
    missing: findMissing(library, ownFiles, tracks),
  };
}
