import { groupBy } from './groupBy';
import { derived, liveRecords, type Library } from './library';
import type { Session, SessionEntry } from './records';
import { compareText } from './text';
import { HOUR_MS, msBetween, type Timestamp } from './time';

/** A session with its plays in order. It keeps its identity until either changes. */
export interface SessionLog {
  session: Session;
  entries: readonly SessionEntry[];
}

interface EntryIndex {
  records: ReadonlyMap<string, SessionEntry>;
  bySession: ReadonlyMap<string, readonly SessionEntry[]>;
}

const IDLE_LIMIT_MS = 8 * HOUR_MS;
const LONGEST_PLAY_MS = 2 * HOUR_MS;
const NO_ENTRIES: readonly SessionEntry[] = [];

function compareEntries(a: SessionEntry, b: SessionEntry): number {
  return compareText(a.playedAt, b.playedAt) || compareText(a.id, b.id);
}

function versionsOnlyIn(these: EntryIndex['records'], others?: EntryIndex['records']) {
  const versions: SessionEntry[] = [];
  these.forEach((entry, id) => {
    if (others?.get(id) !== entry) versions.push(entry);
  });
  return groupBy(versions, (entry) => entry.sessionId);
}

// Only the sessions that a change touched are sorted again.
const entryIndex = derived<EntryIndex>(['sessionEntry'], (library, previous) => {
  const { records } = library.tables.sessionEntry;
  const arrived = versionsOnlyIn(records, previous?.records);
  const left = previous ? versionsOnlyIn(previous.records, records).keys() : [];
  const bySession = new Map(previous?.bySession);
  for (const sessionId of new Set([...arrived.keys(), ...left])) {
    const entries = [...(bySession.get(sessionId) ?? []), ...(arrived.get(sessionId) ?? [])]
      .filter((entry) => records.get(entry.id) === entry && entry.deletedAt === undefined)
      .sort(compareEntries);
    bySession.set(sessionId, entries);
  }
  return { records, bySession };
});

/** A session's plays in order, even if the session is in Recently Deleted. */
export function sessionEntries(library: Library, sessionId: string): readonly SessionEntry[] {
  return entryIndex(library).bySession.get(sessionId) ?? NO_ENTRIES;
}

/** Every live session by id, newest first. */
export const sessionLogs = derived<ReadonlyMap<string, SessionLog>>(
  ['session', 'sessionEntry'],
  (library, previous) =>
    new Map(
      sessionsByDate(library).map((session) => {
        const entries = sessionEntries(library, session.id);
        const known = previous?.get(session.id);
        const unchanged = known?.session === session && known.entries === entries;
        return [session.id, unchanged ? known : { session, entries }];
      }),
    ),
);

const sessionsByDate = derived<readonly Session[]>(['session'], (library) =>
  liveRecords(library, 'session').sort(
    (a, b) => compareText(b.startedAt, a.startedAt) || compareText(a.id, b.id),
  ),
);

function lastPlayAt({ session, entries }: SessionLog): Timestamp {
  return entries.at(-1)?.playedAt ?? session.startedAt;
}

/**
 * When a session that is not open here ended. One that was never ended, or that an offline
 * device played into afterwards, ends at its last play.
 */
export function sessionEnd(log: SessionLog): Timestamp {
  const { endedAt } = log.session;
  return endedAt !== undefined && endedAt > lastPlayAt(log) ? endedAt : lastPlayAt(log);
}

function latestBy(
  logs: Iterable<SessionLog>,
  timeOf: (log: SessionLog) => Timestamp | undefined,
): SessionLog | undefined {
  let latest: { log: SessionLog; time: Timestamp } | undefined;
  for (const log of logs) {
    const time = timeOf(log);
    if (time !== undefined && (!latest || time > latest.time)) latest = { log, time };
  }
  return latest?.log;
}

const activity = derived(['session', 'sessionEntry'], (library) => {
  const logs = Array.from(sessionLogs(library).values());
  return {
    unended: logs.filter(({ session }) => session.status === 'open'),
    mostRecent: latestBy(logs, sessionEnd),
  };
});

function lastUseBy({ session, entries }: SessionLog, deviceId: string): Timestamp | undefined {
  if (entries.length === 0) return session.deviceId === deviceId ? session.startedAt : undefined;
  return entries.findLast((entry) => entry.deviceId === deviceId)?.playedAt;
}

/**
 * Two offline devices can each start a session, and each keeps its own for the night. A device
 * with none joins the account's most recently active session, unless that one has ended.
 */
export function openSession(
  library: Library,
  deviceId: string,
  now: Timestamp,
): SessionLog | undefined {
  const { unended, mostRecent } = activity(library);
  const own = latestBy(unended, (log) => {
    const usedAt = lastUseBy(log, deviceId);
    return usedAt !== undefined && msBetween(usedAt, now) <= IDLE_LIMIT_MS ? usedAt : undefined;
  });
  return own ?? (mostRecent?.session.status === 'open' ? mostRecent : undefined);
}

/** Nothing has been played for so long that the DJ must have forgotten to end the session. */
export function isForgotten(log: SessionLog, now: Timestamp): boolean {
  return msBetween(lastPlayAt(log), now) > IDLE_LIMIT_MS;
}

/** From its start to `end`. A session imported without times has no length. */
export function sessionLengthMs(log: SessionLog, end = sessionEnd(log)): number | undefined {
  return log.session.untimed ? undefined : Math.max(0, msBetween(log.session.startedAt, end));
}

/** Until the next play or the session's end. Unknown where there is neither, or no times. */
export function entryLengthMs(log: SessionLog, position: number): number | undefined {
  const entry = log.entries[position];
  if (!entry || log.session.untimed) return undefined;
  const end = log.entries[position + 1]?.playedAt ?? sessionEnd(log);
  return msBetween(entry.playedAt, end) || undefined;
}

const playedByLog = new WeakMap<SessionLog, number>();

/** A program that is left open keeps one history for days, so long silences do not count. */
export function playedMs(log: SessionLog): number {
  const ms =
    playedByLog.get(log) ??
    log.entries
      .map((_, position) => entryLengthMs(log, position) ?? 0)
      .filter((length) => length > LONGEST_PLAY_MS)
      .reduce((left, silence) => left - silence, sessionLengthMs(log) ?? 0);
  playedByLog.set(log, ms);
  return ms;
}

export const sessionTotals = derived(['session', 'sessionEntry'], (library) => {
  const logs = Array.from(sessionLogs(library).values());
  const ms = logs.reduce((total, log) => total + playedMs(log), 0);
  return { count: logs.length, ms };
});
