import { MAX_LENGTH } from '@/domain/records';
import { cleanText, cutText } from '@/domain/text';
import type { Collection, IncomingHistory, IncomingPlaylist, IncomingTrack } from './collection';
import { dateInName } from './dates';
import { FileError } from './fileError';
import { FILE_LIMITS } from './limits';
import type { FileFormat, ReadResult } from './reading';

export function emptyCollection(): Collection {
  return { tracks: [], playlists: [], histories: [] };
}

/** Gives the track's place in the collection. An entry that made no track is counted as skipped. */
export function addTrack(
  collection: Collection,
  track: IncomingTrack | undefined,
): number | undefined {
  if (collection.tracks.length + (collection.skipped ?? 0) >= FILE_LIMITS.tracks) {
    throw new FileError('tooManyTracks');
  }
  if (track) return collection.tracks.push(track) - 1;
  collection.skipped = (collection.skipped ?? 0) + 1;
  return undefined;
}

/** Makes all the tracks one playlist, for a file that holds nothing else. */
export function addFileList(
  collection: Collection,
  name: string,
  { maybeHistory }: { maybeHistory: boolean },
): void {
  const tracks = collection.tracks.map((_, at) => at);
  const night = maybeHistory && { maybeHistory, date: dateInName(name) };
  collection.playlists.push({ name, sourceKey: name, tracks, ...night });
}

/** A playlist inside folders. `path` ends with its own name. */
export function playlistAt(path: readonly string[], tracks: number[]): IncomingPlaylist {
  const names = path.map((name) => cutText(name, MAX_LENGTH.name));
  return { name: names.join(' / '), sourceKey: JSON.stringify(names), tracks };
}

// Leaves room in a key for its format and a number.
const MAX_KEY_LENGTH = MAX_LENGTH.path - 100;
const NO_NAME = '—';

function withStorableNames<List extends { name: string; sourceKey: string }>(
  lists: readonly List[],
  format: FileFormat,
): List[] {
  const uses = new Map<string, number>();
  return lists.map((list) => {
    const key = `${format}:${cutText(cleanText(list.sourceKey), MAX_KEY_LENGTH)}`;
    // One folder can hold two lists of the same name.
    const use = (uses.get(key) ?? 0) + 1;
    uses.set(key, use);
    const name = cutText(cleanText(list.name), MAX_LENGTH.name) || NO_NAME;
    return { ...list, name, sourceKey: use === 1 ? key : `${key}#${use}` };
  });
}

/** No time is invented for a play that lacks one, so its whole night goes without. */
function withAllTimesOrNone(history: IncomingHistory): IncomingHistory {
  const date = history.date ?? history.plays.find((play) => play.playedAt)?.playedAt;
  const timed = history.plays.every((play) => play.playedAt);
  const plays = timed ? history.plays : history.plays.map(({ track }) => ({ track }));
  return { ...history, date, plays };
}

/** Every reader ends here, so that what it gives keeps the promises of `Collection`. */
export function finishCollection(format: FileFormat, read: Collection): ReadResult {
  if (read.tracks.length + read.playlists.length === 0) {
    throw new FileError(read.skipped ? 'noTitles' : 'noTracks');
  }
  const nights = read.histories.filter(({ plays }) => plays.length > 0).map(withAllTimesOrNone);
  const collection = {
    ...read,
    playlists: withStorableNames(read.playlists, format),
    histories: withStorableNames(nights, format),
  };
  return { kind: 'collection', format, collection };
}
