import { findGenreByName } from '@/domain/genres';
import { keyAt } from '@/domain/keys';
import { createLibrary } from '@/domain/library';
import type { Track } from '@/domain/records';
import { DAY_MS, toTimestamp } from '@/domain/time';
import type { Random } from './random';
import { SAMPLE_STAMP } from './sample';
import { MOODS } from './words';

const EMPTY_LIBRARY = createLibrary();

export interface TrackOutline extends Partial<Track> {
  title: string;
  artist: string;
  genre: string;
}

/** A track as if imported from a tagged file, with whatever the outline leaves open invented. */
export function inventTrack(random: Random, now: number, outline: TrackOutline): Track {
  const { chance, int, pick } = random;
  const { genre, ...given } = outline;
  const file = `${given.artist} - ${given.title}.${pick(['mp3', 'mp3', 'aiff', 'flac', 'm4a'])}`;
  return {
    id: random.id(),
    camelotKey: keyAt(int(1, 12), chance(0.8)),
    energy: int(3, 9),
    genreId: findGenreByName(EMPTY_LIBRARY, genre)?.id,
    mood: chance(0.4) ? pick(MOODS) : undefined,
    durationSeconds: int(270, 460),
    location: `/Users/dj/Music/${genre}/${file}`,
    source: 'import',
    createdAt: toTimestamp(now - int(1, 900) * DAY_MS),
    ...SAMPLE_STAMP,
    ...given,
  };
}
