import { forEachPaced, type Pacer } from '@/formats/pacer';
import type { TrackItem } from './contents';

/** With its title, what a track is known by. An import can fill in any of them. */
type Marks = Pick<TrackItem, 'artist' | 'durationSeconds' | 'location'>;

/**
 * Gives a track the artist and length that rows with its path will fill in. Compared without them,
 * it would be taken for one track now and for another when the same files are imported again.
 */
export async function createCompleter(
  items: readonly TrackItem[],
  pace: Pacer,
): Promise<<T extends Marks>(track: T) => T> {
  const byPath = new Map<string | undefined, Marks>();

  function filled<T extends Marks>(track: T, from: Marks | undefined): T {
    const { artist = from?.artist, durationSeconds = from?.durationSeconds } = track;
    const same = artist === track.artist && durationSeconds === track.durationSeconds;
    return same ? track : { ...track, artist, durationSeconds };
  }

  await forEachPaced(items, pace, (item) => {
    if (item.location) byPath.set(item.location, filled(byPath.get(item.location) ?? item, item));
  });
  return (track) => filled(track, byPath.get(track.location));
}
