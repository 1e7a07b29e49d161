import { compareCandidates, fitBetween, type Candidate } from './fit';
import { derived, type Library } from './library';
import { findMatch } from './matches';
import type { Track } from './records';
import { sessionLogs, type SessionLog } from './sessions';
import { compareText } from './text';
import { MINUTE_MS, type Timestamp } from './time';
import { findLiveTrack, resolveTrackId } from './tracks';

/** From → to → the number of nights on which one followed the other. */
export type PlayedPairs = ReadonlyMap<string, ReadonlyMap<string, number>>;

/** Two live tracks that were played one after the other: `track` followed `from`. */
export interface PlayedPair extends Candidate {
  from: Track;
  nights: number;
}

interface History {
  tracks: unknown;
  logs: ReadonlyMap<string, SessionLog>;
  counts: ReadonlyMap<string, number>;
  pairs: PlayedPairs;
}

interface Night {
  trackIds: string[];
  pairs: [fromId: string, toId: string][];
}

const LONGEST_GAP_MS = 30 * MINUTE_MS;

/** A track loaded twice in a row is one play, a long gap breaks a pair, and a pair counts once. */
function readNight(library: Library, { entries }: SessionLog): Night {
  const trackIds: string[] = [];
  const pairs = new Map<string, [string, string]>();
  let previousTime = 0;
  for (const entry of entries) {
    const fromId = trackIds.at(-1);
    const toId = resolveTrackId(library, entry.trackId);
    const time = Date.parse(entry.playedAt);
    if (toId !== fromId) {
      trackIds.push(toId);
      if (fromId && time - previousTime <= LONGEST_GAP_MS) pairs.set(fromId + toId, [fromId, toId]);
    }
    previousTime = time;
  }
  return { trackIds, pairs: Array.from(pairs.values()) };
}

function tally(totals: Map<string, number>, id: string, change: number): void {
  const total = (totals.get(id) ?? 0) + change;
  if (total === 0) totals.delete(id);
  else totals.set(id, total);
}

// A Play takes tonight out of the totals and puts it back; the other nights are not read again.
const history = derived<History>(['track', 'session', 'sessionEntry'], (library, previous) => {
  const tracks = library.tables.track;
  const logs = sessionLogs(library);
  const known = previous?.tracks === tracks ? previous : undefined;
  const counts = new Map(known?.counts);
  const changed = new Map<string, Map<string, number>>();

  function count(log: SessionLog, change: 1 | -1): void {
    const night = readNight(library, log);
    for (const id of night.trackIds) tally(counts, id, change);
    for (const [fromId, toId] of night.pairs) {
      const followers = changed.get(fromId) ?? new Map(known?.pairs.get(fromId));
      changed.set(fromId, followers);
      tally(followers, toId, change);
    }
  }

  for (const [id, log] of known?.logs ?? []) if (logs.get(id) !== log) count(log, -1);
  for (const [id, log] of logs) if (known?.logs.get(id) !== log) count(log, 1);

  const pairs = new Map(known?.pairs);
  for (const [fromId, followers] of changed) {
    if (followers.size === 0) pairs.delete(fromId);
    else pairs.set(fromId, followers);
  }
  return { tracks, logs, counts, pairs };
});

/** Plays by track id. Merged tracks count as their survivor; deleted ones are included. */
export function playCounts(library: Library): ReadonlyMap<string, number> {
  return history(library).counts;
}

/** Merged tracks count as their survivor; deleted ones are included. */
export function playedPairs(library: Library): PlayedPairs {
  return history(library).pairs;
}

export function nightsPlayed(library: Library, fromId: string, toId: string): number {
  return playedPairs(library).get(fromId)?.get(toId) ?? 0;
}

/** When each track was last played in a session. */
export function playTimes(library: Library, log: SessionLog | undefined): Map<string, Timestamp> {
  return new Map(
    log?.entries.map(({ trackId, playedAt }) => [resolveTrackId(library, trackId), playedAt]),
  );
}

export function pairKey({ from, track }: PlayedPair): string {
  return from.id + track.id;
}

function livePairs(library: Library, ids: Night['pairs'], tolerance: number): PlayedPair[] {
  return ids.flatMap(([fromId, toId]) => {
    const from = findLiveTrack(library, fromId);
    const track = findLiveTrack(library, toId);
    if (!from || !track) return [];
    const nights = nightsPlayed(library, fromId, toId);
    return { from, track, nights, fit: fitBetween(from, track, tolerance) };
  });
}

function unsavedPairs(library: Library, fromIds: string[], tolerance: number): PlayedPair[] {
  const ids = fromIds.flatMap((fromId) =>
    Array.from(playedPairs(library).get(fromId)?.keys() ?? [])
      .filter((toId) => !findMatch(library, fromId, toId))
      .map((toId): [string, string] => [fromId, toId]),
  );
  return livePairs(library, ids, tolerance).sort(
    (a, b) => b.nights - a.nights || compareCandidates(a, b) || compareText(a.from.id, b.from.id),
  );
}

/** What has followed a track without being saved as its match, most nights first. */
export function playedAfter(library: Library, trackId: string, tolerance: number): PlayedPair[] {
  return unsavedPairs(library, [resolveTrackId(library, trackId)], tolerance);
}

/** Every played pair that is not a match yet, most nights first. */
export function proposedMatches(library: Library, tolerance: number): PlayedPair[] {
  return unsavedPairs(library, Array.from(playedPairs(library).keys()), tolerance);
}

/** Stops at the first proposal, so it is cheap enough to ask after every play. */
export function hasProposals(library: Library): boolean {
  for (const fromId of playedPairs(library).keys()) {
    if (unsavedPairs(library, [fromId], 0).length > 0) return true;
  }
  return false;
}

/** The pairs of one session in the order played, saved or not. */
export function sessionPairs(library: Library, log: SessionLog, tolerance: number): PlayedPair[] {
  return livePairs(library, readNight(library, log).pairs, tolerance);
}

/** A session's tracks in order, without the double loads. */
export function sessionTrackIds(library: Library, log: SessionLog): string[] {
  return readNight(library, log).trackIds;
}
