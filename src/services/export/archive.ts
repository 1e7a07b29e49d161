import { EARLIEST_STAMP, tombstoneOf } from '@/domain/changes';
import { findGenre, genreIndex } from '@/domain/genres';
import { findRecord, findVersion, type Library } from '@/domain/library';
import type { DjSet, Playlist, Session, Tombstone, Transition } from '@/domain/records';
import { sessionEntries } from '@/domain/sessions';
import { storedPairs } from '@/domain/storedPairs';
import type { Timestamp } from '@/domain/time';
import type { TrackList } from '@/domain/trackLists';
import { resolveTrackId } from '@/domain/tracks';
import { visitTrackIds } from '@/formats/archive/references';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  PARTS,
  type Archive,
  type Archived,
} from '@/formats/archive/schema';
import { createPacer, forEachPaced, type Pacer } from '@/formats/pacer';

interface Selection {
  matches?: Transition[];
  playlists?: Playlist[];
  sets?: DjSet[];
  sessions?: Session[];
}

/** Only the fields that the format names leave the device. */
function archived<Part extends keyof typeof PARTS>(
  part: Part,
  record: Archived<Part>,
): Archived<Part> {
  const fields = {} as Archived<Part>;
  for (const field of Object.keys(PARTS[part].shape) as (keyof Archived<Part>)[]) {
    if (record[field] !== undefined) fields[field] = record[field];
  }
  return fields;
}

function archiveLists(
  library: Library,
  { matches = [], playlists = [], sets = [], sessions = [] }: Selection,
): Pick<Archive, keyof Selection> {
  const resolve = (id: string): string => resolveTrackId(library, id);
  return {
    matches: matches.map((match) => archived('match', match)),
    playlists: playlists.map((playlist) =>
      archived('playlist', { ...playlist, trackIds: playlist.trackIds.map(resolve) }),
    ),
    sets: sets.map((set) =>
      archived('set', {
        ...set,
        startTrackId: resolve(set.startTrackId),
        steps: set.steps.map((step) =>
          archived('step', { ...step, trackId: resolve(step.trackId) }),
        ),
      }),
    ),
    sessions: sessions.map((session) =>
      archived('session', {
        ...session,
        entries: sessionEntries(library, session.id).map((entry) =>
          archived('entry', { ...entry, trackId: resolve(entry.trackId) }),
        ),
      }),
    ),
  };
}

/** A track that has not synced yet is written with a stamp that its arrival will outrank. */
function remainsOf(library: Library, id: string): Omit<Tombstone, 'deviceId'> {
  const version = findVersion(library, 'track', id);
  if (!version) return { id, updatedAt: EARLIEST_STAMP };
  return (version.op === 'delete' ? version : tombstoneOf(version)).payload;
}

async function archiveTracks(
  library: Library,
  ids: readonly string[],
  pace: Pacer,
): Promise<Pick<Archive, 'tracks' | 'removedTracks'>> {
  const tracks: Archive['tracks'] = [];
  const removedTracks: Archive['removedTracks'] = [];
  await forEachPaced(ids, pace, (id) => {
    const track = findRecord(library, 'track', id);
    if (track && resolveTrackId(library, id) === id) {
      tracks.push(archived('track', { ...track, genre: findGenre(library, track.genreId)?.name }));
    } else {
      removedTracks.push(archived('removedTrack', remainsOf(library, id)));
    }
  });
  return { tracks, removedTracks };
}

async function assemble(
  library: Library,
  header: Pick<Archive, 'kind' | 'exportedAt'>,
  selection: Selection,
  trackIds = new Set<string>(),
  pace = createPacer({}),
): Promise<Archive> {
  const lists = archiveLists(library, selection);
  visitTrackIds(lists, (id) => trackIds.add(id));
  const { tracks, removedTracks } = await archiveTracks(library, Array.from(trackIds), pace);

  const used = new Set(tracks.map((track) => track.genre));
  const genres = genreIndex(library)
    .all.filter(({ name }) => header.kind === 'backup' || used.has(name))
    .flatMap(({ id }) => findRecord(library, 'genre', id) ?? [])
    .map((genre) => archived('genre', genre));

  const signature = { format: ARCHIVE_FORMAT, version: ARCHIVE_VERSION } as const;
  return { ...signature, ...header, genres, tracks, removedTracks, ...lists };
}

export function archiveOfList(
  library: Library,
  list: TrackList,
  exportedAt: Timestamp,
): Promise<Archive> {
  if ('trackIds' in list)
    return assemble(library, { kind: 'playlist', exportedAt }, { playlists: [list] });
  if ('steps' in list) return assemble(library, { kind: 'set', exportedAt }, { sets: [list] });
  return assemble(library, { kind: 'session', exportedAt }, { sessions: [list] });
}

/** Everything, Recently Deleted included. */
export function backupOf(library: Library, exportedAt: Timestamp, pace?: Pacer): Promise<Archive> {
  const { track, playlist, set, session } = library.tables;
  const merged = Array.from(track.tombstones.values()).filter(({ mergedInto }) => mergedInto);
  const selection = {
    matches: Array.from(storedPairs(library).values()),
    playlists: Array.from(playlist.records.values()),
    sets: Array.from(set.records.values()),
    sessions: Array.from(session.records.values()),
  };
  const trackIds = new Set([
    ...track.records.keys(),
    ...merged.flatMap(({ id }) => [id, resolveTrackId(library, id)]),
  ]);
  return assemble(library, { kind: 'backup', exportedAt }, selection, trackIds, pace);
}
