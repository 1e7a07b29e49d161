import { discover, type Discovery } from './discovered';
import { fitBetween, type Candidate } from './fit';
import type { Library } from './library';
import { findMatch, matchesFrom, matchIndex } from './matches';
import { tracksInPool } from './playlists';
import { nightsPlayed, playedAfter } from './plays';
import type { Track, Transition } from './records';
import type { SessionLog } from './sessions';
import type { Timestamp } from './time';
import { findLiveTrack, type TrackFacts } from './tracks';

/** Where the night stands. */
export interface Moment {
  library: Library;
  playing: TrackFacts;
  /** Tonight's tracks, the playing one among them, and when each was last played. */
  played: ReadonlyMap<string, Timestamp>;
  tolerance: number;
}

/** A track that could be played next. */
export interface Suggestion extends Candidate {
  fromId: string;
  /** The saved match that leads to it. */
  transition: Transition | undefined;
  nights: number;
  /** How many of its own matches are still unplayed: at 0 it is a dead end. */
  onward: number;
  playedAt: Timestamp | undefined;
}

export type Suggestions = Record<'matches' | 'playedAfter' | 'discovered', Suggestion[]>;

export function suggest({ library, playing, played, tolerance }: Moment, track: Track): Suggestion {
  const ownMatches = matchIndex(library).outgoing.get(track.id) ?? [];
  return {
    fromId: playing.id,
    track,
    fit: fitBetween(playing, track, tolerance),
    transition: findMatch(library, playing.id, track.id)?.transition,
    nights: nightsPlayed(library, playing.id, track.id),
    onward: ownMatches.filter(({ to }) => !played.has(to.id)).length,
    playedAt: played.get(track.id),
  };
}

/** The three lists of the Mix Assistant. A track is in one of them at most. */
export function suggestions(
  moment: Moment,
  { playlistId, ...discovery }: Omit<Discovery, 'tolerance'> & { playlistId?: string },
): Suggestions {
  const { library, playing, played, tolerance } = moment;
  const describe = ({ track }: Candidate): Suggestion => suggest(moment, track);
  const matches = matchesFrom(library, playing.id, tolerance);
  const followers = playedAfter(library, playing.id, tolerance);
  const listed = [...matches, ...followers].map(({ track }) => track.id);
  const excluded = new Set([...played.keys(), ...listed]);
  const pool = tracksInPool(library, playlistId);
  return {
    matches: matches.map(describe),
    playedAfter: followers.map(describe),
    discovered: discover(playing, pool, excluded, { ...discovery, tolerance }).map(describe),
  };
}

/** The last two plays, if they could be a match and are not one yet. */
export function unsavedLastPair(
  library: Library,
  { entries }: SessionLog,
): { from: Track; to: Track } | undefined {
  const [from, to] = entries.slice(-2).map(({ trackId }) => findLiveTrack(library, trackId));
  if (!from || !to || from === to || findMatch(library, from.id, to.id)) return undefined;
  return { from, to };
}
