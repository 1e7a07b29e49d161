import { set as atTime } from 'date-fns/set';
import { fitBetween } from '@/domain/fit';
import { groupBy } from '@/domain/groupBy';
import { transitionId } from '@/domain/ids';
import type { DjSet, Playlist, Session, SessionEntry, Track, Transition } from '@/domain/records';
import { DEFAULT_TOLERANCE } from '@/domain/tempo';
import { toTimestamp } from '@/domain/time';
import type { Random } from './random';
import { SAMPLE_STAMP } from './sample';
import { MATCH_NOTES } from './words';

const TRIES = 200;

export function matchOf(from: Track, to: Track, priority: number, note?: string): Transition {
  const pair = { id: transitionId(from.id, to.id), fromTrackId: from.id, toTrackId: to.id };
  return { ...pair, priority, note, createdAt: SAMPLE_STAMP.updatedAt, ...SAMPLE_STAMP };
}

/** A track that a DJ might play next: close in tempo, and more often than not in key. */
function follower(
  random: Random,
  from: Track,
  pool: readonly Track[],
  used: readonly Track[],
): Track | undefined {
  for (let tries = 0; tries < TRIES; tries++) {
    const to = random.pick(pool);
    const { withinTolerance, relation = 'clash' } = fitBetween(from, to, DEFAULT_TOLERANCE);
    const suits = withinTolerance && (relation !== 'clash' || random.chance(0.06));
    if (suits && !used.includes(to)) return to;
  }
  return undefined;
}

export function inventMatches(random: Random, pool: readonly Track[], count: number): Transition[] {
  const matches = new Map<string, Transition>();
  for (let tries = 0; matches.size < count && tries < count * 2; tries++) {
    const from = random.pick(pool);
    const to = follower(random, from, pool, [from]);
    if (!to) continue;
    const note = random.chance(0.4) ? random.pick(MATCH_NOTES) : undefined;
    const match = matchOf(from, to, random.int(1, 5), note);
    matches.set(match.id, match);
  }
  return [...matches.values()];
}

export function playlistOf(random: Random, name: string, tracks: readonly Track[]): Playlist {
  return { id: random.id(), name, trackIds: tracks.map(({ id }) => id), ...SAMPLE_STAMP };
}

export interface Night {
  session: Session;
  entries: SessionEntry[];
}

/** An invented DJ, who plays from `pool` and mostly follows `matches`. */
export interface Dj {
  run(length: number): Track[];
  set(name: string, tracks: readonly Track[], notes?: Record<string, string>): DjSet;
  night(name: string, day: number, length: number): Night;
}

export function inventDj(
  random: Random,
  pool: readonly Track[],
  matches: readonly Transition[],
): Dj {
  const byId = new Map(pool.map((track) => [track.id, track]));
  const outgoing = groupBy(matches, (match) => match.fromTrackId);
  const provenAfter = (from: Track | undefined): Track[] =>
    (outgoing.get(from?.id ?? '') ?? []).flatMap(({ toTrackId }) => byId.get(toTrackId) ?? []);

  function run(length: number): Track[] {
    const played: Track[] = [];
    let next: Track | undefined = random.pick(pool);
    while (next && played.length < length) {
      played.push(next);
      const proven: Track[] = provenAfter(next).filter((track) => !played.includes(track));
      next =
        proven.length > 0 && random.chance(0.8)
          ? random.pick(proven)
          : follower(random, next, pool, played);
    }
    return played;
  }

  return {
    run,
    set: (name, tracks, notes) => ({
      id: random.id(),
      name,
      startTrackId: (tracks[0] as Track).id,
      bpmTolerance: DEFAULT_TOLERANCE,
      steps: tracks.map((track, at) => ({
        id: random.id(),
        trackId: track.id,
        origin: provenAfter(tracks[at - 1]).includes(track) ? 'manual' : 'auto',
        note: notes?.[track.title],
      })),
      ...SAMPLE_STAMP,
    }),
    night(name, day, length) {
      const id = random.id();
      const start = atTime(day, {
        hours: random.int(20, 23),
        minutes: random.int(0, 59),
      }).getTime();
      let time = start;
      const entries = run(length).map((track) => {
        const playedAt = toTimestamp(time);
        time += random.int(200, 340) * 1000;
        return { id: random.id(), sessionId: id, trackId: track.id, playedAt, ...SAMPLE_STAMP };
      });
      const times = { startedAt: toTimestamp(start), endedAt: toTimestamp(time) };
      return { session: { id, name, status: 'ended', ...times, ...SAMPLE_STAMP }, entries };
    },
  };
}
