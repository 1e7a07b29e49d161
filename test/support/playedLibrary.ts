import { derivedId } from '@/domain/ids';
import type { Session, Track } from '@/domain/records';
import { addMs, MINUTE_MS } from '@/domain/time';
import { aMatch, aTrack, STAMP } from './records';

export const kiln = aTrack('Kiln', { camelotKey: '8A', bpm: 124, energy: 7 });
export const ferry = aTrack('Ferry', { camelotKey: '8A', bpm: 125.9, energy: 7 });
export const juniper = aTrack('Juniper', { camelotKey: '9A', bpm: 128, energy: 4 });
export const dubplate = aTrack('Dubplate');

/** Ended sessions that begin at local times, with a play every 20 minutes. */
export function nightsOf(...nights: [start: string, played: Track[], fields?: Partial<Session>][]) {
  const logs = nights.map(([start, played, fields]) => {
    const sessionId = derivedId(start);
    const at = (place: number) => addMs(new Date(start).toISOString(), place * 20 * MINUTE_MS);
    const times = { startedAt: at(0), endedAt: at(played.length) };
    return {
      session: { id: sessionId, status: 'ended' as const, ...times, ...STAMP, ...fields },
      entries: played.map(({ id: trackId }, place) => {
        return { id: derivedId(start + place), sessionId, trackId, playedAt: at(place), ...STAMP };
      }),
    };
  });
  return {
    session: logs.map((log) => log.session),
    sessionEntry: logs.flatMap((log) => log.entries),
  };
}

/** Kiln into Ferry is a match, played on three nights. Nothing leads on from Ferry. */
export const PLAYED_RECORDS = {
  track: [kiln, ferry, juniper, dubplate],
  transition: [aMatch(kiln, ferry)],
  ...nightsOf(
    ['2026-12-31T23:30', [kiln, ferry, juniper, kiln]],
    ['2026-12-05T22:00', [kiln, ferry]],
    ['2024-03-09T22:00', [dubplate, kiln, ferry]],
  ),
};
