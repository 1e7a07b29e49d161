import type { Track } from '@/domain/records';
import { DAY_MS } from '@/domain/time';
import { inventDj, inventMatches, playlistOf } from './history';
import { artistName, plainTitle, trackTitle } from './names';
import { createRandom } from './random';
import type { Sample } from './sample';
import { inventTrack } from './tracks';
import { GENRE_TEMPOS, VENUES } from './words';

/** How many of each a library has for every track. */
const SHARE = { artist: 0.15, played: 0.2, match: 0.3, playlist: 0.004, set: 0.003, night: 0.015 };
const HISTORY_DAYS = 5 * 365;

/** A large collection, as a DJ program would export it, with years of use in proportion. */
export function generatedLibrary(trackCount: number, now: number, seed = 1): Sample {
  const random = createRandom(seed);
  const { chance, int, pick } = random;
  const countOf = (share: number): number => Math.ceil(trackCount * share);
  const some = <T>(share: number, make: () => T): T[] =>
    Array.from({ length: countOf(share) }, make);

  const artists = some(SHARE.artist, () => artistName(random));
  const track = some(1, (): Track => {
    const [genre, tempo] = pick(GENRE_TEMPOS);
    return inventTrack(random, now, {
      title: trackTitle(random, artists),
      artist: pick(artists),
      genre,
      bpm: chance(0.02) ? undefined : tempo + (chance(0.8) ? int(-4, 4) : int(-8, 8) / 2),
      ...(chance(0.04) && { camelotKey: undefined }),
      ...(chance(0.2) && { energy: undefined }),
    });
  });

  const played = track.slice(0, countOf(SHARE.played));
  const transition = inventMatches(random, played, countOf(SHARE.match));
  const dj = inventDj(random, played, transition);
  const nights = some(SHARE.night, () =>
    dj.night(pick(VENUES), now - int(2, HISTORY_DAYS) * DAY_MS, int(10, 45)),
  );

  return {
    track,
    genre: [],
    transition,
    playlist: some(SHARE.playlist, () => {
      const first = int(0, trackCount - 1);
      return playlistOf(random, plainTitle(random), track.slice(first, first + int(20, 300)));
    }),
    set: some(SHARE.set, () => dj.set(plainTitle(random), dj.run(int(8, 30)))),
    session: nights.map(({ session }) => session),
    sessionEntry: nights.flatMap(({ entries }) => entries),
  };
}
